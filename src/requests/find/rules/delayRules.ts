import { DAYS_PER_WEEK } from '../../../schedule/dates';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../schedule/times';
import { MONTHS_PER_YEAR } from '../../days/calendar';
import type { DayDuration } from '../../mentions';
import { type Chart, startsWithDigit, type Values } from '../chart';
import { hasPlainDay } from './bareNumberRules';
import { cancelCoverage, defineRule, type Rule } from './defineRule';
import { endsClause } from './endsClause';
import { isCount } from './numberRules';

const MAX_DELAY_YEARS = 3;
/** A higher number is more often a date: 20日后 is "after the 20th". */
const MAX_SUFFIXED_DAY_COUNT = 10;

function createDelay(count: number, unit: Values['delayUnit']): DayDuration {
  return unit === 'week' ? { count: count * DAYS_PER_WEEK, unit: 'day' } : { count, unit };
}

function convertYearsToMonths(years: number): DayDuration | null {
  const count = years * MONTHS_PER_YEAR;
  return Number.isInteger(count) && count > 0 && years <= MAX_DELAY_YEARS ? { count, unit: 'month' } : null;
}

function convertHoursToDays(hours: number): DayDuration | null {
  const count = (hours * MINUTES_PER_HOUR) / MINUTES_PER_DAY;
  return Number.isInteger(count) && count > 0 ? { count, unit: 'day' } : null;
}

/** Beside another day it would count from that day and not from today. */
function readNextWorkday(chart: Chart): DayDuration | null {
  return hasPlainDay(chart) ? null : { count: 1, unit: 'workday' };
}

/** Durations that count from today to a later day. */
export const DELAY_RULES: readonly Rule[] = [
  // "in three days", "3日後"
  defineRule('delay', ['in', 'precision?', 'duration'], ([word, , duration], chart) =>
    word.isWeak && hasPlainDay(chart) ? null : duration.value,
  ),
  defineRule('delay', ['duration', 'fromNow'], ([duration, word], chart) =>
    word.isWeak && hasPlainDay(chart) ? null : duration.value,
  ),
  // "あと3日で", "3日以内"
  defineRule('delay', ['delayStart', 'duration', 'delayEnd'], ([, duration, word], chart) =>
    // The で of "あと3日です" is no particle.
    /[すし]/.test(chart.text.folded.charAt(word.end)) ? null : duration.value,
  ),
  defineRule('delay', ['duration', 'trailingWithin'], ([duration]) => duration.value),
  defineRule('delay', ['in', 'duration', 'fromNow'], ([, duration]) => duration.value),
  // "in 3d", "in 2 mo."
  defineRule('delay', ['in', 'number', 'delayUnit'], ([, count, unit], chart) =>
    startsWithDigit(count) && !isCount(unit, chart) ? createDelay(count.value, unit.value) : null,
  ),
  // "خلال يومين". With the article, "خلال اليومين القادمين" is a run of days.
  defineRule('delay', ['within', 'duration'], ([, duration], chart) =>
    duration.text.startsWith('ال') || chart.hasItemBefore('trailingNext', duration.next)
      ? null
      : duration.value,
  ),
  // The Chinese "3日後" and the Korean "3일 이후", which otherwise hold a date. "3일 이후로" starts on the 3rd.
  defineRule('delay', ['number', 'dateSuffix', 'fromNow'], ([count, suffix, word], chart) =>
    (suffix.text === '日' || (suffix.text === '일' && !chart.text.wordAt[word.end])) &&
    count.value <= MAX_SUFFIXED_DAY_COUNT &&
    !chart.hasItemBefore('month', count.start) &&
    !chart.hasItemBefore('frame', count.start)
      ? createDelay(count.value, 'day')
      : null,
  ),
  // "今から3日後"
  defineRule('delay', ['now', 'trailingFrom', 'delay'], ([, , delay]) => delay.value),
  // "in 48 hours", "48時間後"
  defineRule('delay', ['in', 'number', 'hourUnit'], ([, hours]) => convertHoursToDays(hours.value)),
  defineRule('delay', ['number', 'hourUnit', 'fromNow'], ([hours, , word]) =>
    word.isWeak ? null : convertHoursToDays(hours.value),
  ),
  // "дня через три", "недели через две"
  ...(
    [
      ['dayUnit', 'day'],
      ['weekUnit', 'week'],
    ] as const
  ).map(([category, delayUnit]) =>
    defineRule('delay', [category, 'in', 'number'], ([unit, , count], chart) =>
      chart.text.wordAt[unit.start]?.script === 'cyrillic' && !isCount(count, chart)
        ? createDelay(count.value, delayUnit)
        : null,
    ),
  ),
  // "بعد يوم"
  defineRule('delay', ['in', 'dayPrefix'], ([, unit], chart) =>
    chart.findItem('dayUnit', unit) && (chart.hasItemAt('of', unit.next) || endsClause(unit, chart))
      ? { count: 1, unit: 'day' }
      : null,
  ),
  // "через месяц"
  defineRule('delay', ['in', 'monthUnit'], ([word]) => (word.isWeak ? null : { count: 1, unit: 'month' }), {
    score: ([word]) => cancelCoverage(word),
  }),
  // "the next working day", "يوم العمل القادم"
  defineRule('delay', ['next', 'workdayUnit'], (_, chart) => readNextWorkday(chart), { score: 0.1 }),
  defineRule('delay', ['workdayUnit', 'trailingNext'], (_, chart) => readNextWorkday(chart)),
  // "in half a year", "1年後", "a year from today"
  defineRule('delay', ['in', 'quantity', 'yearUnit'], ([word, years, unit]) =>
    word.isWeak || unit.isWeak ? null : convertYearsToMonths(years.value),
  ),
  defineRule('delay', ['quantity', 'yearUnit', 'fromNow'], ([years, , word]) =>
    word.isWeak ? null : convertYearsToMonths(years.value),
  ),
  defineRule('delay', ['quantity', 'yearUnit', 'from', 'dayOffset'], ([years, , , day]) =>
    day.value === 0 ? convertYearsToMonths(years.value) : null,
  ),
  // "через год"
  defineRule('delay', ['in', 'yearUnit'], ([word, unit], chart) =>
    word.isWeak || unit.isWeak || chart.hasItemAt('year', unit.start) ? null : convertYearsToMonths(1),
  ),
];
