import { DAYS_PER_WEEK } from '../../../schedule/dates';
import type { DayExpression } from '../../mentions';
import { addDayCount } from './dayRules';
import { defineRule, type Rule } from './defineRule';

function createFollowingDay(day: DayExpression, base: DayExpression, dayCount: number): DayExpression | null {
  return base.kind === 'date' ? { kind: 'following', day, earliest: addDayCount(base, dayCount) } : null;
}

/** The weekday or weekend that is nearest to a date on one side of it. */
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
