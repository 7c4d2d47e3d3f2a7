import { DAYS_PER_WEEK, getWeekday } from '../../../schedule/dates';
import type { IsoDate, Weekday } from '../../../schedule/types';
import { createWeekday, isBareWeekday, isWeekFrame, removeFrame } from '../../days/expressions';
import { getWeekendDays } from '../../days/regions';
import { resolveExpression } from '../../days/resolveExpression';
import type { DayExpression } from '../../mentions';
import type { Chart, Item } from '../chart';
import { precedesHours } from './bareNumberRules';
import { readWeekdayInWeeks } from './dayRules';
import { defineRule, type Rule } from './defineRule';
import { endsClause } from './endsClause';

/** A long weekend included. */
const MAX_WEEKEND_LENGTH = 3;

function createWeekdayInWeek(weekday: Weekday, frame: DayExpression): DayExpression | null {
  return isWeekFrame(frame) ? { kind: 'within', days: createWeekday(weekday), frame } : null;
}

/** True when hours follow `last`, and nothing before `first` has hours or an absence of its own. */
function precedesFirstHours(first: Item, last: Item, chart: Chart): boolean {
  return (
    precedesHours(last, chart) &&
    [...chart.listItems('hours'), ...chart.listItems('absence')].every(({ end }) => end > first.start)
  );
}

/** Empty unless `days` is a range of calendar dates. */
function listRangeDates(days: DayExpression, chart: Chart): IsoDate[] {
  return days.kind === 'range' && days.from.kind === 'date' ? resolveExpression(days, chart) : [];
}

/** True for "16-17 January", and for the 16 of "16 and 17 January". */
function startsAdjacentDates({ value, next }: Item<DayExpression>, chart: Chart): boolean {
  if (value.kind !== 'date') {
    const dayCount = listRangeDates(value, chart).length;
    return dayCount > 0 && dayCount <= MAX_WEEKEND_LENGTH;
  }
  return [...chart.listItemsAt('and', next), ...chart.listItemsAt('to', next)]
    .flatMap((link) => chart.listOffsetsAfter(['article'], link.next))
    .flatMap((offset) => chart.listItemsAt('date', offset))
    .some((date) => date.value.day === value.day + 1 && date.value.weekday === undefined);
}

/** True when `weekdays` is a range from the weekday of the first of `dates` to that of the last. */
function spansWeekdaysOf(weekdays: DayExpression, dates: readonly IsoDate[]): boolean {
  const [first, last] = [dates[0], dates.at(-1)];
  if (weekdays.kind !== 'range' || !first || !last || dates.length > DAYS_PER_WEEK) return false;
  const { from, to } = weekdays;
  return (
    isBareWeekday(from) &&
    isBareWeekday(to) &&
    from.weekday === getWeekday(first) &&
    to.weekday === getWeekday(last)
  );
}

/** Two phrases side by side, of which one only narrows or repeats the other, are one mention. */
export const APPOSITION_RULES: readonly Rule[] = [
  // "来週(木)", "Friday (next week)"
  ...(['weekday', 'weekdayNumeral'] as const).map((category) =>
    defineRule('day', ['frame', 'openBracket', category, 'closeBracket'], ([frame, , weekday]) =>
      createWeekdayInWeek(weekday.value, frame.value),
    ),
  ),
  defineRule('day', ['weekday', 'openBracket', 'article?', 'frame', 'closeBracket'], ([weekday, , , frame]) =>
    createWeekdayInWeek(weekday.value, frame.value),
  ),
  // "next week, on Friday", "Friday, next week", "in two weeks, on Friday".
  // Before more words, the comma may start a clause.
  defineRule('day', ['frame', 'comma', 'on?', 'article?', 'weekday'], ([frame, , , , weekday], chart) =>
    endsClause(weekday, chart) ? createWeekdayInWeek(weekday.value, frame.value) : null,
  ),
  defineRule('day', ['weekday', 'comma', 'of?', 'article?', 'frame'], ([weekday, , , , frame], chart) =>
    endsClause(frame, chart) ? createWeekdayInWeek(weekday.value, frame.value) : null,
  ),
  defineRule('day', ['delay', 'comma', 'on?', 'article?', 'weekday'], ([delay, , , , weekday], chart) =>
    endsClause(weekday, chart) || precedesFirstHours(delay, weekday, chart)
      ? readWeekdayInWeeks(weekday.value, delay.value)
      : null,
  ),
  defineRule('day', ['weekday', 'comma', 'delay'], ([weekday, , delay], chart) =>
    endsClause(delay, chart) ? readWeekdayInWeeks(weekday.value, delay.value) : null,
  ),
  // "今週末の土曜", "next weekend on Sunday"
  ...(['possessive', 'on'] as const).map((link) =>
    defineRule('day', ['day', link, 'weekday'], ([weekend, , weekday], chart) =>
      removeFrame(weekend.value).kind === 'weekend' && getWeekendDays(chart).includes(weekday.value)
        ? { kind: 'within', days: createWeekday(weekday.value), frame: weekend.value }
        : null,
    ),
  ),
  // "the weekend of 16-17 January", "am Wochenende vom 16. und 17."
  ...(['of?', 'dateCue', 'dateListCue'] as const).map((link) =>
    defineRule(
      'day',
      ['weekend', link, 'article?', 'day'],
      ([, , , day], chart) => (startsAdjacentDates(day, chart) ? day.value : null),
      { score: 0.1 },
    ),
  ),
  // Before a list of dates, the Russian "выходные" means days off and not the weekend.
  defineRule('day', ['daysOff', 'day'], ([, day]) => (day.value.kind === 'date' ? day.value : null), {
    followedBy: 'and',
  }),
  // "16-17 Ocak hafta sonu"
  defineRule('day', ['day', 'possessive?', 'weekend'], ([day], chart) =>
    startsAdjacentDates(day, chart) ? day.value : null,
  ),
  // "Friday and Saturday, 12 and 13 March"
  defineRule(
    'day',
    ['weekday', 'and', 'weekday', 'comma?', 'article?', 'day'],
    ([first, , second, , , day], chart) =>
      second.value === (first.value + 1) % DAYS_PER_WEEK && startsAdjacentDates(day, chart)
        ? day.value
        : null,
  ),
  // "Fri-Mon, March 12-15", "March 12-15 (Fri-Mon)"
  defineRule('day', ['day', 'comma?', 'day'], ([weekdays, , dates], chart) =>
    spansWeekdaysOf(weekdays.value, listRangeDates(dates.value, chart)) ? dates.value : null,
  ),
  defineRule('day', ['day', 'openBracket', 'day', 'closeBracket'], ([dates, , weekdays], chart) =>
    spansWeekdaysOf(weekdays.value, listRangeDates(dates.value, chart)) ? dates.value : null,
  ),
];
