import { isPossibleDate } from '../../days/expressions';
import { MAX_MONTH_LENGTH } from '../../days/calendar';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { defineRule, type Rule } from './defineRule';
import { MAX_WEEKLY_ORDINAL } from './nthUnitRules';
import { isComingDate } from './weekdayRules';

function exceedsMonthLength(day: Item<number>, month: Item<number>): boolean {
  return (
    !month.isWeak &&
    day.value > 0 &&
    day.value <= MAX_MONTH_LENGTH &&
    !isPossibleDate({ day: day.value, month: month.value })
  );
}

/** True for an ordinal word that counts weekdays or days: "the third" Friday. */
function isCountingOrdinal(ordinal: Item<number>, chart: Chart): boolean {
  return (
    !startsWithDigit(ordinal) &&
    ordinal.value > 1 &&
    ordinal.value <= MAX_WEEKLY_ORDINAL &&
    chart.hasItemBefore('article', ordinal.start)
  );
}

/** Phrases that name no date although their parts do. They are no mentions, so that the day is asked for. */
export const UNREADABLE_DAY_RULES: readonly Rule[] = [
  // "the 31st of April", "February 30"
  defineRule('ignored', ['dayNumber', 'of?', 'month'], ([day, link, month]) =>
    !link?.isWeak && exceedsMonthLength(day, month) ? true : null,
  ),
  defineRule('ignored', ['month', 'dayNumber'], ([month, day], chart) =>
    exceedsMonthLength(day, month) &&
    !chart.hasItemAt('length', day.start) &&
    !chart.hasItemAt('duration', day.start)
      ? true
      : null,
  ),
  // "the third Friday" without a month
  defineRule('ignored', ['ordinal', 'weekday'], ([ordinal, weekday], chart) =>
    isCountingOrdinal(ordinal, chart) && !isComingDate(ordinal.value, weekday.value, chart) ? true : null,
  ),
  // "the second day after Easter"
  defineRule('ignored', ['ordinal', 'leadingDayOffset', 'article?', 'day'], ([ordinal], chart) =>
    isCountingOrdinal(ordinal, chart) ? true : null,
  ),
];
