import { DAYS_PER_WEEK } from '../../../schedule/dates';
import type { DayExpression } from '../../mentions';
import type { Chart, Item } from '../chart';
import { addDayCount } from './dayRules';
import { defineRule, type Rule } from './defineRule';

const HALF_WEEK = Math.floor(DAYS_PER_WEEK / 2);

function createFollowingDay(day: DayExpression, base: DayExpression, dayCount: number): DayExpression | null {
  return base.kind === 'date' ? { kind: 'following', day, earliest: addDayCount(base, dayCount) } : null;
}

/** False for "a week after Easter", which is one day. */
function isCalendarWeek({ start, next }: Item, chart: Chart): boolean {
  return !chart.hasItemBefore('quantity', start) && !chart.hasItemBefore('delay', next);
}

/** The weekday, weekend or week that is nearest to a date on one side of it. */
export const NEAREST_WEEKDAY_RULES: readonly Rule[] = [
  // "the Monday after Christmas", "the weekend of the 23rd"
  defineRule('day', ['weeklyDay', 'after', 'article?', 'day'], ([day, , , base]) =>
    createFollowingDay(day.value, base.value, 1),
  ),
  defineRule('day', ['weeklyDay', 'before', 'article?', 'day'], ([day, , , base]) =>
    createFollowingDay(day.value, base.value, -DAYS_PER_WEEK),
  ),
  defineRule('day', ['weekend', 'of', 'article?', 'day'], ([, , , base]) =>
    createFollowingDay({ kind: 'weekend' }, base.value, -1),
  ),
  defineRule('day', ['weekendOf', 'day'], ([, base]) =>
    createFollowingDay({ kind: 'weekend' }, base.value, -1),
  ),
  // "the Monday closest to the 10th", "the closest Monday to the 10th"
  defineRule('day', ['weeklyDay', 'closest', 'to?', 'article?', 'day'], ([day, , , , base]) =>
    createFollowingDay(day.value, base.value, -HALF_WEEK),
  ),
  defineRule('day', ['closest', 'weeklyDay', 'to', 'article?', 'day'], ([, day, , , base]) =>
    createFollowingDay(day.value, base.value, -HALF_WEEK),
  ),
  // "the week after Easter"
  defineRule(
    'day',
    ['weekUnit', 'after', 'article?', 'day'],
    ([week, , , base], chart) =>
      base.value.kind === 'date' && isCalendarWeek(week, chart)
        ? { kind: 'weekOf', day: addDayCount(base.value, DAYS_PER_WEEK) }
        : null,
    { score: -0.1 },
  ),
  // "Easter weekend"
  defineRule('day', ['day', 'weekend'], ([base], chart) =>
    chart.findItem('movableHoliday', base) ? createFollowingDay({ kind: 'weekend' }, base.value, -2) : null,
  ),
  // "the first Monday after Christmas", "the last Friday before the 20th"
  defineRule('day', ['position', 'day'], ([position, day]) =>
    Math.abs(position.value) === 1 && day.value.kind === 'following' ? day.value : null,
  ),
  // "クリスマスの次の月曜", "圣诞节前的最后一个周一"
  ...(
    [
      ['trailingAfter', 1],
      ['trailingBefore', -DAYS_PER_WEEK],
    ] as const
  ).map(([category, dayCount]) =>
    defineRule(
      'day',
      ['day', category, 'position?', 'counter?', 'weeklyDay'],
      ([base, , position, , day]) =>
        day.isWeak || Math.abs(position?.value ?? 1) !== 1
          ? null
          : createFollowingDay(day.value, base.value, dayCount),
      // It must outscore the past day that "前の月曜" is alone.
      { score: 0.6 },
    ),
  ),
];
