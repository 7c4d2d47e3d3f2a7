import type { TFunction } from 'i18next';

import { addDays } from '../schedule/dates';
import type { Language } from '../schedule/languages';
import { memoize } from '../schedule/memoize';
import { endsNextDay, MINUTES_PER_HOUR } from '../schedule/times';
import type { ClockTime, DateRange, IsoDate, TimeRange, Timestamp, Weekday } from '../schedule/types';
import { createInstantFormatter } from './instantFormatter';
import { type Direction, getDirection, getLocaleTag } from './languageInfo';

const DATE_STYLES = {
  /** Mon 11 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Monday 11 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Mon 11 Jan 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  day: { day: 'numeric' },
  weekdayLong: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** A Sunday without a clock change in any time zone. */
export const REFERENCE_SUNDAY = '2017-01-08';

export interface FormatOptions {
  language: Language;
  region: string | null;
  currency: string | null;
  clock24: boolean;
}

/** Text for dates, times and amounts in one language. It is plain data, so exports use it too. */
export interface Formatter {
  t: TFunction;
  language: Language;
  locale: string;
  direction: Direction;
  clock24: boolean;
  formatDate: (date: IsoDate, style?: DateStyle) => string;
  formatDateRange: (range: DateRange, options?: { withYear?: boolean }) => string;
  formatWeekday: (weekday: Weekday, style?: Extract<DateStyle, `weekday${string}`>) => string;
  formatTime: (time: ClockTime) => string;
  /** For a grid cell: "9am" and "9:30am" on a 12-hour clock. */
  formatCompactTime: (time: ClockTime) => string;
  /** "22:00–06:00 +1" */
  formatTimeRange: (range: TimeRange) => string;
  formatCompactTimeRange: (range: TimeRange) => string;
  /** For a screen reader: "22:00 to 06:00". */
  formatSpokenTimeRange: (range: TimeRange) => string;
  formatTimestamp: (timestamp: Timestamp) => string;
  /** "7.5 h", or "30 min" below an hour. */
  formatDuration: (minutes: number) => string;
  formatNumber: (value: number) => string;
  formatMoney: (amount: number) => string;
  formatList: (items: readonly string[]) => string;
}

const MINUTES_PER_QUARTER_HOUR = 15;

/** Digits have no direction of their own: without these marks their order in Arabic would depend on the preceding word. */
const DIRECTION_MARKS = { ltr: '', rtl: '\u200f' };
const NEXT_DAY_SUFFIXES = { ltr: ' +1', rtl: ' \u200e+1\u200f' };

/** Looks up a text without options only once. A week's grid asks for hundreds. */
function memoizePlainTexts(t: TFunction): TFunction {
  const translate = t as (key: string, options?: object) => string;
  const getPlainText = memoize((key: string) => translate(key));
  return ((key: string, options?: object) =>
    options ? translate(key, options) : getPlainText(key)) as TFunction;
}

/** What the grid repeats is memoised, since on Hermes each Intl call crosses into platform code. */
export function createFormatter(
  translate: TFunction,
  { language, region, currency, clock24 }: FormatOptions,
): Formatter {
  const t = memoizePlainTexts(translate);
  const locale = getLocaleTag(language, region);
  const direction = getDirection(language);
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: clock24 ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: clock24 ? 'h23' : 'h12',
  };
  // Dates and times have no zone. UTC keeps a cached format right after the device changes its own.
  const formatUtcTime = createInstantFormatter(locale, { ...timeOptions, timeZone: 'UTC' });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const moneyFormat = currency
    ? new Intl.NumberFormat(locale, { style: 'currency', currency })
    : numberFormat;
  const getDateFormatter = memoize((style: DateStyle) => {
    const formatUtcDate = createInstantFormatter(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return memoize((date: IsoDate) => formatUtcDate(new Date(date)));
  });

  const formatDate: Formatter['formatDate'] = (date, style = 'short') => getDateFormatter(style)(date);
  const formatTime = memoize((time: ClockTime) => formatUtcTime(new Date(`${REFERENCE_SUNDAY}T${time}Z`)));
  const formatCompactTime = memoize((time: ClockTime) =>
    formatTime(time).replace(
      /(?::00)?\s*([ap])\.?\s?m\.?$/i,
      (_match, period: string) => `${period.toLowerCase()}m`,
    ),
  );
  const joinTimes = (startText: string, endText: string): string =>
    ['', startText, '–', endText].join(DIRECTION_MARKS[direction]);
  const getSpokenRangeFormatter = memoize((start: ClockTime) =>
    memoize((end: ClockTime) => t('shift.spoken.hours', { start: formatTime(start), end: formatTime(end) })),
  );

  return {
    t,
    language,
    locale,
    direction,
    clock24,
    formatDate,
    formatTime,
    formatDateRange({ from, to }, { withYear = false } = {}) {
      if (withYear) return `${formatDate(from, 'dayMonthYear')} – ${formatDate(to, 'dayMonthYear')}`;
      const [fromText, toText] = [formatDate(from, 'dayMonth'), formatDate(to, 'dayMonth')];
      if (from.slice(0, 7) !== to.slice(0, 7)) return `${fromText} – ${toText}`;
      const isDayFirst = formatDate(REFERENCE_SUNDAY, 'dayMonth').startsWith('8');
      return isDayFirst ? `${formatDate(from, 'day')} – ${toText}` : `${fromText} – ${formatDate(to, 'day')}`;
    },
    formatWeekday: (weekday, style = 'weekdayLong') => formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    formatCompactTime,
    formatTimeRange: (range) =>
      joinTimes(formatTime(range.start), formatTime(range.end)) +
      (endsNextDay(range) ? NEXT_DAY_SUFFIXES[direction] : ''),
    formatCompactTimeRange: ({ start, end }) => joinTimes(formatCompactTime(start), formatCompactTime(end)),
    formatSpokenTimeRange: ({ start, end }) => getSpokenRangeFormatter(start)(end),
    formatTimestamp(timestamp) {
      const formatLocalTime = createInstantFormatter(locale, { ...DATE_STYLES.dayMonthYear, ...timeOptions });
      return formatLocalTime(new Date(timestamp));
    },
    formatDuration: memoize((minutes: number) => {
      const formatPart = (unit: 'hours' | 'minutes', value: number): string =>
        t(`common.${unit}`, { value: numberFormat.format(value) });
      const hours = minutes / MINUTES_PER_HOUR;
      if (minutes > 0 && hours < 1) return formatPart('minutes', minutes);
      if (minutes % MINUTES_PER_QUARTER_HOUR === 0) return formatPart('hours', hours);
      return `${formatPart('hours', Math.floor(hours))} ${formatPart('minutes', minutes % MINUTES_PER_HOUR)}`;
    }),
    formatNumber: memoize((value: number) => numberFormat.format(value)),
    formatMoney: (amount) => moneyFormat.format(amount),
    formatList: (items) => items.join(t('common.listSeparator')),
  };
}
