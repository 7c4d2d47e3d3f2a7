import { DAYS_PER_WEEK } from '../../../schedule/dates';
import type { Weekday } from '../../../schedule/types';
import {
  inheritFrame,
  isAscending,
  isBareDate,
  isBareWeekday,
  isPossibleDate,
  isWeekFrame,
  listWeekdaysBetween,
  removeFrame,
} from '../../days/expressions';
import type { DayExpression, SpokenDate } from '../../mentions';
import type { Chart, Item } from '../chart';
import { createRelativeDay } from './dayRules';
import { cancelCoverage, defineLink, defineRule, defineUnion, type Rule } from './defineRule';

function createWeekday(weekday: Weekday): DayExpression {
  return { kind: 'weekday', weekday };
}

function createRange(from: DayExpression, to: DayExpression): DayExpression | null {
  if (from.kind === 'repeat' || from.kind === 'range' || from.kind === 'list' || to.kind === 'range')
    return null;
  // "the 12th to the 15th of March". A week is shared by the rules for frames, which know the word order.
  const start = to.kind === 'date' && isAscending(from, to) ? inheritFrame(from, to) : from;
  return { kind: 'range', from: start, to };
}

/** A range of dates of which one end is a bare number, so that the other must show that it is no time. */
function createDateRange(from: SpokenDate, to: SpokenDate): DayExpression | null {
  const crossesMonthEnd = from.day > 24 && from.month === undefined;
  if (!isPossibleDate(from) || !isPossibleDate(to) || (from.day >= to.day && !crossesMonthEnd)) return null;
  return createRange({ kind: 'date', ...from }, { kind: 'date', ...to });
}

function isFollowedByRangeEnd({ next }: Item, chart: Chart): boolean {
  const offsets = [next, ...chart.listItemsAt('suffix', next).map((suffix) => suffix.next)];
  return offsets.some((offset) => chart.hasItemAt('rangeEnd', offset));
}

/** In "Ana is off 12-15" the numbers are dates, since an absence has no hours and no other day is said. */
function isAbsenceWithoutDay(chart: Chart): boolean {
  return (
    chart.listItems('absence').length > 0 &&
    chart.listItems('hours').every(({ start }, _, [first]) => start === first?.start) &&
    chart.listItems('frame').length === 0 &&
    chart.listItems('todayPart').length === 0 &&
    chart.listItems('day').every((day) => day.isWeak)
  );
}

function fitsFrame(days: DayExpression, frame: DayExpression): boolean {
  if (days.kind === 'repeat' || days.kind === 'list') return true;
  if (days.kind === 'range')
    return fitsFrame(days.from, frame) && isAscending(days.from, days.to) && days.to.kind !== 'within';
  if (isWeekFrame(frame)) return (days.kind === 'weekday' || days.kind === 'weekend') && !days.modifier;
  if (frame.kind === 'period' && frame.unit === 'year') return days.kind === 'date' && !isBareDate(days);
  return frame.kind === 'period' && isBareDate(days);
}

function createWithin(days: DayExpression, frame: DayExpression): DayExpression | null {
  return fitsFrame(days, frame) ? { kind: 'within', days, frame } : null;
}

/** "周一三五" and "下周六日": further weekdays that share the first one's 周 and its week. */
function appendWeekdayNumeral(day: DayExpression, weekday: Weekday): DayExpression | null {
  const days = removeFrame(day);
  const items = days.kind === 'list' ? days.items : [days];
  const added = createWeekday(weekday);
  if (!items.every((item) => isBareWeekday(item) && isAscending(item, added))) return null;
  const list: DayExpression = { kind: 'list', items: [...items, added] };
  return day.kind === 'within' ? { ...day, days: list } : list;
}

/** Applies a rule that makes a list one item longer until it can hold a whole week. */
function repeatForWeek(createRule: (itemCount: number) => Rule): Rule[] {
  return Array.from({ length: DAYS_PER_WEEK - 1 }, (_, index) => createRule(index + 1));
}

function countItems(expression: DayExpression): number {
  const days = removeFrame(expression);
  return days.kind === 'list' ? days.items.length : 1;
}

export const REPEAT_RULES: readonly Rule[] = [
  defineUnion('anyWeekday', ['weekday', 'pluralWeekday']),
  defineRule('weekdayList', ['anyWeekday'], ([weekday]) => [weekday.value]),
  ...repeatForWeek((itemCount) =>
    defineRule('weekdayList', ['weekdayList', 'and?', 'anyWeekday'], ([list, , weekday]) =>
      list.value.length === itemCount && !list.value.includes(weekday.value)
        ? [...list.value, weekday.value]
        : null,
    ),
  ),
  // "月水金", "월수금"
  defineRule(
    'day',
    ['weekdayList'],
    ([{ value, text }]) =>
      value.length > 1 && value.length === text.length
        ? { kind: 'list', items: value.map(createWeekday) }
        : null,
    { isWeak: false },
  ),
  ...repeatForWeek((itemCount) =>
    defineRule(
      'day',
      ['day', 'comma?', 'weekdayNumeral'],
      ([day, , weekday], chart) =>
        countItems(day.value) === itemCount && !chart.hasItemAt('counter', weekday.next)
          ? appendWeekdayNumeral(day.value, weekday.value)
          : null,
      { score: -0.8 },
    ),
  ),

  defineRule('day', ['everyDay'], () => ({ kind: 'repeat', days: 'all' })),
  defineRule('day', ['workdays'], () => ({ kind: 'repeat', days: 'workdays' })),
  defineRule('day', ['weekends'], () => ({ kind: 'repeat', days: 'weekends' })),
  defineRule('day', ['pluralWeekday'], ([weekday]) => ({ kind: 'repeat', days: [weekday.value] })),
  defineRule('day', ['every', 'weekdayList'], ([, list]) => ({ kind: 'repeat', days: list.value })),
  defineRule('day', ['weekdayList', 'trailingEvery'], ([list]) => ({ kind: 'repeat', days: list.value })),
  defineRule('day', ['every', 'anyWeekday', 'dayLink', 'anyWeekday'], ([, from, , to]) => ({
    kind: 'repeat',
    days: listWeekdaysBetween(from.value, to.value),
  })),
  defineRule('day', ['pluralWeekday', 'dayRangeLink', 'pluralWeekday'], ([from, , to]) =>
    createRange(createWeekday(from.value), createWeekday(to.value)),
  ),
  defineRule('day', ['every', 'weekend'], () => ({ kind: 'repeat', days: 'weekends' })),
  defineRule('day', ['every', 'workdayUnit'], () => ({ kind: 'repeat', days: 'workdays' })),
  defineRule('day', ['everyOther', 'weekdayList'], ([, list]) => ({
    kind: 'repeat',
    days: list.value,
    interval: 2,
  })),
  defineRule('day', ['weekday', 'trailingEveryOther'], ([weekday]) => ({
    kind: 'repeat',
    days: [weekday.value],
    interval: 2,
  })),
  defineRule('day', ['everyOther', 'weekend'], () => ({ kind: 'repeat', days: 'weekends', interval: 2 })),
  defineRule('day', ['everyOther', 'dayUnit'], () => ({ kind: 'repeat', days: 'all', interval: 2 })),

  // "the next four Fridays", "les quatre prochains vendredis"
  defineRule('repeatCount', ['next', 'quantity', 'counter?'], ([, count]) =>
    Number.isInteger(count.value) && count.value > 1 ? count.value : null,
  ),
  defineRule('repeatCount', ['number', 'next'], ([count]) => count.value, { precededBy: 'article' }),
  defineRule('day', ['repeatCount', 'anyWeekday'], ([count, weekday]) => ({
    kind: 'repeat',
    days: [weekday.value],
    count: count.value,
  })),
  defineRule('day', ['repeatCount', 'weekends'], ([count]) => ({
    kind: 'repeat',
    days: 'weekends',
    count: count.value,
  })),
  defineRule('day', ['repeatCount', 'weekend'], ([count]) => ({
    kind: 'repeat',
    days: 'weekends',
    count: count.value,
  })),
];

export const DAY_LINK_RULES: readonly Rule[] = [
  defineLink('dayRangeLink', ['dash', 'through', 'dayTo']),
  defineLink('dayLink', ['dayRangeLink', 'to']),
];

const WITHIN_RULES: readonly Rule[] = [
  // "Friday next week", "the 3rd of next month", "every Monday in March"
  defineRule(
    'day',
    ['day', 'of?', 'article?', 'frame'],
    ([days, , , frame]) => createWithin(days.value, frame.value),
    { score: 0.1 },
  ),
  // "next week on Friday", "来週の金曜"
  defineRule(
    'day',
    ['frame', 'possessive?', 'dayCue?', 'article?', 'day'],
    ([frame, , , , days]) => createWithin(days.value, frame.value),
    { score: 0.1 },
  ),
];

export const RANGE_RULES: readonly Rule[] = [
  ...WITHIN_RULES,
  defineRule(
    'day',
    ['number', 'of', 'article?', 'frame'],
    ([day, , , frame], chart) =>
      chart.hasItemBefore('timeCue', day.start) || day.value > 31
        ? null
        : createWithin({ kind: 'date', day: day.value }, frame.value),
    { score: ([, link]) => cancelCoverage(link) },
  ),
  // "Mon-Thu". "Monday to Thursday" may be a move, so it stays two days unless a closing word follows.
  defineRule('day', ['day', 'dayRangeLink', 'article?', 'day'], ([from, , , to]) =>
    createRange(from.value, to.value),
  ),
  defineRule('day', ['day', 'to', 'article?', 'day'], ([from, , , to], chart) =>
    isFollowedByRangeEnd(to, chart) ? createRange(from.value, to.value) : null,
  ),
  defineRule(
    'day',
    ['day', 'and', 'article?', 'day'],
    ([from, , , to]) => createRange(from.value, to.value),
    { precededBy: 'between' },
  ),
  defineRule('day', ['day', 'and', 'day'], ([from, , to]) => createRange(from.value, to.value), {
    followedBy: 'trailingBetween',
  }),
  // "周一到五"
  defineRule(
    'day',
    ['day', 'dayRangeLink', 'weekdayNumeral'],
    ([from, , to]) =>
      removeFrame(from.value).kind === 'weekday' ? createRange(from.value, createWeekday(to.value)) : null,
    { score: -0.8 },
  ),
  // "12 to 15 March", "April 2-10", "с 12 по 15", "20-27"
  defineRule(
    'day',
    ['dayNumber', 'dayLink', 'article?', 'date'],
    ([from, link, , to], chart) =>
      chart.hasItemAt('date', from.start) && !chart.hasItemAt('dayRangeLink', link.start)
        ? null
        : createDateRange({ day: from.value }, to.value),
    { score: 0.1 },
  ),
  defineRule(
    'day',
    ['date', 'dayLink', 'number'],
    ([from, link, to], chart) => {
      const isSpacedDash = link.text === '-' && from.end < link.start;
      const isMarked = from.value.month !== undefined || chart.hasItemAt('datePrefix', from.start);
      return isMarked &&
        !chart.hasItemAt('duration', to.start) &&
        !chart.hasItemAt('length', to.start) &&
        !(isSpacedDash && chart.hasItemAt('timeLink', to.next))
        ? createDateRange(from.value, { day: to.value })
        : null;
    },
    { score: 0.3 },
  ),
  defineRule(
    'day',
    ['dayNumber', 'dayTo', 'dayNumber'],
    ([from, , to]) => createDateRange({ day: from.value }, { day: to.value }),
    { score: ([, link]) => 1 + cancelCoverage(link) },
  ),
  defineRule('day', ['dottedNumber', 'dayRangeLink', 'dottedNumber'], ([from, , to]) =>
    createDateRange({ day: from.value }, { day: to.value }),
  ),
  defineRule(
    'day',
    ['number', 'dayLink', 'number'],
    ([from, , to]) => (to.value > 24 ? createDateRange({ day: from.value }, { day: to.value }) : null),
    { score: -1 },
  ),
  defineRule(
    'day',
    ['number', 'dayLink', 'number'],
    ([from, , to], chart) =>
      isAbsenceWithoutDay(chart) ? createDateRange({ day: from.value }, { day: to.value }) : null,
    { score: 1 },
  ),
  // A second pass frames the ranges: "Mon-Thu next week".
  ...WITHIN_RULES,
  // A month alone gives way to one with its dates: "12-15 March".
  defineRule('day', ['frame'], ([frame]) => frame.value, {
    score: ([frame]) => (frame.value.kind === 'month' ? -0.6 : 0),
  }),
];

export const DAY_PART_RULES: readonly Rule[] = [
  defineRule('dayWithPart', ['todayPart'], ([part]) => ({
    expression: createRelativeDay(0),
    dayPart: part.value,
  })),
  defineRule('dayWithPart', ['tomorrowPart'], ([part]) => ({
    expression: createRelativeDay(1),
    dayPart: part.value,
  })),
  defineRule(
    'dayWithPart',
    ['day', 'possessive?', 'dayPart'],
    ([day, , part]) => (part.isWeak ? null : { expression: day.value, dayPart: part.value }),
    { score: ([, link]) => cancelCoverage(link) },
  ),
];
