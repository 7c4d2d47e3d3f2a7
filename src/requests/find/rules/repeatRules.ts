import { DAYS_PER_WEEK } from '../../../schedule/dates';
import type { Weekday } from '../../../schedule/types';
import {
  createWeekday,
  isAscending,
  isBareWeekday,
  listWeekdaysBetween,
  removeFrame,
} from '../../days/expressions';
import type { DayExpression } from '../../mentions';
import type { Chart, Item } from '../chart';
import { defineRule, defineUnion, type Rule } from './defineRule';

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

/** The "s" of the German "Sonntagsschicht" joins a compound, and is no plural. */
function endsInLinkingLetter({ start, end }: Item, chart: Chart): boolean {
  return chart.hasItemAt('suffix', end) && chart.findItem('weekday', { start, end: end - 1 }) !== undefined;
}

export const REPEAT_RULES: readonly Rule[] = [
  defineUnion('anyWeekday', ['weekday', 'pluralWeekday']),
  defineUnion('listedWeekday', ['anyWeekday', 'weekdayNumeral']),
  defineRule('weekdayList', ['anyWeekday'], ([weekday]) => [weekday.value]),
  ...repeatForWeek((itemCount) =>
    defineRule('weekdayList', ['weekdayList', 'and?', 'listedWeekday'], ([list, , weekday]) =>
      list.value.length === itemCount && !list.value.includes(weekday.value)
        ? [...list.value, weekday.value]
        : null,
    ),
  ),
  // "Mon-Wed-Fri"
  defineRule('day', ['weekday', 'dash', 'weekday', 'dash', 'weekday'], ([first, , second, , third]) => ({
    kind: 'list',
    items: [first, second, third].map(({ value }) => createWeekday(value)),
  })),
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
        countItems(day.value) === itemCount &&
        (!chart.hasItemAt('numeralCompound', weekday.next) || chart.hasItemAt('hours', weekday.next))
          ? appendWeekdayNumeral(day.value, weekday.value)
          : null,
      { score: -0.8 },
    ),
  ),

  defineRule('day', ['everyDay'], () => ({ kind: 'repeat', days: 'all' })),
  defineRule('day', ['workdays'], () => ({ kind: 'repeat', days: 'workdays' })),
  defineRule('day', ['weekends'], () => ({ kind: 'repeat', days: 'weekends' })),
  defineRule('day', ['pluralWeekday'], ([weekday], chart) =>
    endsInLinkingLetter(weekday, chart) ? null : { kind: 'repeat', days: [weekday.value] },
  ),
  defineRule('day', ['every', 'weekdayList'], ([, list]) => ({ kind: 'repeat', days: list.value })),
  defineRule('day', ['weekdayList', 'trailingEvery'], ([list]) => ({ kind: 'repeat', days: list.value })),
  defineRule('day', ['every', 'anyWeekday', 'dayLink', 'anyWeekday'], ([, from, , to]) => ({
    kind: 'repeat',
    days: listWeekdaysBetween(from.value, to.value),
  })),
  defineRule('day', ['pluralWeekday', 'dayRangeLink', 'pluralWeekday'], ([from, , to]) => ({
    kind: 'range',
    from: createWeekday(from.value),
    to: createWeekday(to.value),
  })),
  defineRule('day', ['every', 'weekend'], () => ({ kind: 'repeat', days: 'weekends' }), {
    score: ([every]) => (every.isWeak ? -0.1 : 0.1),
  }),
  defineRule('day', ['every', 'workdayUnit'], () => ({ kind: 'repeat', days: 'workdays' })),
  defineRule('day', ['everyOther', 'on?', 'article?', 'weekdayList'], ([, , , list]) => ({
    kind: 'repeat',
    days: list.value,
    interval: 2,
  })),
  defineRule('day', ['weekdayList', 'trailingEveryOther'], ([list]) => ({
    kind: 'repeat',
    days: list.value,
    interval: 2,
  })),
  defineRule('day', ['everyOther', 'weekend'], () => ({ kind: 'repeat', days: 'weekends', interval: 2 })),
  defineRule('day', ['everyOther', 'dayUnit'], () => ({ kind: 'repeat', days: 'all', interval: 2 })),
];
