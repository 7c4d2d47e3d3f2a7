import { splitDate } from '../../../requests/days/calendar';
import { spansOverlap } from '../../../requests/find/candidates';
import { foldText } from '../../../requests/words/foldText';
import { isValidDate } from '../../../schedule/dates';
import { formatDateSerial, isDateSerial } from '../grid/serials';
import type { DateOrder, DateParts, DayLabel, ParseContext } from '../types';
import { listWeekdaysOfInitial, matchWords } from '../words/sheetWords';
import { getRemainder, normalizeDates, parseCell, selectLongest } from './parseCell';
import { isCircledNumber, splitTimestamp } from './readTime';

const MAX_LABEL_LENGTH = 60;
const MAX_DAY_OF_MONTH = 31;
/** A number without a date format is a date serial only within this many years of today. */
const MAX_SERIAL_YEAR_DISTANCE = 5;
const NUMERIC_DATE = /(?:^|[^\d./-])(\d\d?)[./-]\d\d?(?!\d)/;

type Reading = Pick<DayLabel, 'weekdays' | 'isWeak' | 'remainder' | 'monthAsWeekday'> & { parts: DateParts };

function createLabel(parts: DateParts, isWeak: boolean): DayLabel {
  return { dayFirst: parts, monthFirst: parts, weekdays: [], isWeak, remainder: '' };
}

function readNumber(value: number, { today }: ParseContext): DayLabel | null {
  if (value >= 1 && value <= MAX_DAY_OF_MONTH) return createLabel({ day: value }, true);
  const date = isDateSerial(value)
    ? formatDateSerial(value, false)
    : String(value).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (!isValidDate(date)) return null;
  const parts = splitDate(date);
  return Math.abs(parts.year - splitDate(today).year) <= MAX_SERIAL_YEAR_DISTANCE
    ? createLabel(parts, false)
    : null;
}

function readInOrder(text: string, context: ParseContext, order: DateOrder): Reading | null {
  const chart = parseCell(text, context, order);
  const dates = selectLongest(
    [...chart.listItems('date'), ...chart.listItems('dashedDate')].filter(
      (item) => item.value.month !== undefined && /\d/.test(item.text),
    ),
  );
  if (dates.length > 1) return null;
  const date =
    dates[0] ??
    selectLongest(chart.listItems('date')).find(
      (item) => /\d/.test(item.text) && !chart.findItem('weekday', item),
    );
  const weekday = selectLongest(chart.listItems('weekday')).find(
    (item) => !date || !spansOverlap(item, date),
  );
  const { weekday: weekdayOfDate = weekday?.value, ...dateParts } = date?.value ?? {};
  const parts: DateParts = dateParts;

  const rest = getRemainder(chart, [date, weekday]);
  const [number, ...otherNumbers] = (rest.match(/\d+/g) ?? []).map(Number);
  if (otherNumbers.length > 0) return null;
  // "Mon 12"
  if (number !== undefined && (parts.day !== undefined || number < 1 || number > MAX_DAY_OF_MONTH))
    return null;
  if (number !== undefined) parts.day = number;

  const words = rest.replace(/\d+/, '').trim();
  const initialWeekdays = weekdayOfDate === undefined ? listWeekdaysOfInitial(words, context.languages) : [];
  const weekdays = weekdayOfDate === undefined ? initialWeekdays : [weekdayOfDate];
  const remainder = initialWeekdays.length > 0 ? '' : words;
  const isFullDate = parts.month !== undefined || (parts.day !== undefined && weekdayOfDate !== undefined);
  if (parts.day === undefined && weekdays.length === 0) return null;
  // "Week of 8 March" is a title.
  const weekWords = [...chart.listItems('weekOf'), ...chart.listItems('weekUnit')];
  if (
    remainder !== '' &&
    weekWords.some((word) => ![date, weekday].some((item) => item && spansOverlap(item, word)))
  )
    return null;
  // "Mon start" and "Mon am" are days, but "Sun Li" and "Patio 2" are not.
  if (remainder !== '' && !isFullDate) {
    const { exactRole } = matchWords(remainder, context.languages);
    const isQualifier =
      (exactRole !== undefined && exactRole !== 'name') ||
      /^[ap]m$/.test(remainder) ||
      chart.listItems('dayPart').some((item) => item.text === remainder);
    if (weekdays.length === 0 || !isQualifier) return null;
  }
  const mayBeHours = /^\d\d?[.-]\d\d?$/.test(date?.text ?? '') && weekdays.length === 0 && !/\.$/.test(text);
  return {
    parts,
    weekdays,
    remainder,
    monthAsWeekday:
      weekdays.length === 0
        ? chart.listItems('weekday').find((item) => chart.findItem('month', item))?.value
        : undefined,
    isWeak: mayBeHours || (!date && weekdayOfDate === undefined) || text.length === 1,
  };
}

/** Null unless the whole text names one day. */
export function readDayLabel(cellText: string, context: ParseContext): DayLabel | null {
  if (cellText.length > MAX_LABEL_LENGTH || isCircledNumber(cellText)) return null;
  const text = foldText(normalizeDates(splitTimestamp(cellText)?.date ?? cellText, context))
    .folded.replace(/\s+/g, ' ')
    .replace('.ª', 'ª')
    // "1 Mar 27", "01. Mrz 27" and "1/mar./27" end in a year.
    .replace(/(\d)[./ ]*(\p{L}{3,})[./ ]*([2-4]\d)$/u, '$1-$2-$3');
  // The header "曜日" contains the initial of Sunday.
  if (text.length > 1 && matchWords(text, context.languages).exact.includes('date')) return null;
  if (isValidDate(text)) return createLabel(splitDate(text), false);
  if (/^(\d+|\d{5}\.\d+)$/.test(text)) return readNumber(Number(text), context);

  const dayFirst = readInOrder(text, context, 'dayFirst');
  if (!dayFirst) return null;
  const { parts, ...common } = dayFirst;
  const firstNumber = NUMERIC_DATE.exec(text)?.[1];
  if (firstNumber === undefined) return { ...common, dayFirst: parts, monthFirst: parts };

  const monthFirst = readInOrder(text, context, 'monthFirst')?.parts ?? parts;
  const hasOneReading = monthFirst.day === parts.day && parts.day !== parts.month;
  const writtenOrder = Number(firstNumber) === parts.day ? 'dayFirst' : 'monthFirst';
  return { ...common, dayFirst: parts, monthFirst, provenOrder: hasOneReading ? writtenOrder : undefined };
}

/** One label from the cells that describe the same day, such as a weekday over a date. The first prevails. */
export function mergeDayLabels(first: DayLabel, second: DayLabel): DayLabel {
  return {
    dayFirst: { ...second.dayFirst, ...first.dayFirst },
    monthFirst: { ...second.monthFirst, ...first.monthFirst },
    weekdays: first.weekdays.length > 0 ? first.weekdays : second.weekdays,
    provenOrder: first.provenOrder ?? second.provenOrder,
    monthAsWeekday: first.monthAsWeekday,
    isWeak: first.isWeak && second.isWeak,
    remainder: first.remainder || second.remainder,
  };
}

/** Equal for labels that name the same day in the same way. */
export function getDayKey({ dayFirst: { year, month, day }, weekdays }: DayLabel): string {
  return [year, month, day, ...weekdays].join();
}
