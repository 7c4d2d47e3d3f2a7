import type { Weekday } from '../../../schedule/types';
import type { DayExpression } from '../../mentions';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { defineRule, type Rule } from './defineRule';

function createRepeat(days: Weekday[] | 'weekends', count: number | null): DayExpression | null {
  return count === null ? null : { kind: 'repeat', days, count };
}

/** Null for the 5 of "9 to 5" and "at 5". */
function readCount({ value, start }: Item<number>, chart: Chart): number | null {
  const isTime = chart.hasItemBefore('timeLink', start) || chart.hasItemBefore('timeCue', start);
  return isTime || value < 2 ? null : value;
}

/** False for the weekdays of "Monday to Friday", "from Monday" and "月曜から". */
function isOutsideRange({ start, next }: Item, chart: Chart): boolean {
  const followsLink = chart
    .listOffsetsBefore(['article'], start)
    .some((offset) =>
      (['dayLink', 'from', 'timeCue'] as const).some((link) => chart.hasItemBefore(link, offset)),
    );
  return !followsLink && !chart.hasItemAt('dayLink', next);
}

/** Repeats that end after a number of weeks. */
export const COUNTED_REPEAT_RULES: readonly Rule[] = [
  // "the next four Fridays", "les quatre prochains vendredis", "three consecutive Fridays"
  ...(['next', 'consecutive'] as const).map((prefix) =>
    defineRule('repeatCount', [prefix, 'quantity', 'counter?'], ([, count]) =>
      Number.isInteger(count.value) && count.value > 1 ? count.value : null,
    ),
  ),
  defineRule('repeatCount', ['number', 'next'], ([count], chart) =>
    startsWithDigit(count) && !chart.hasItemBefore('article', count.start) ? null : readCount(count, chart),
  ),
  defineRule('day', ['repeatCount', 'consecutive?', 'anyWeekday'], ([count, , weekday]) =>
    createRepeat([weekday.value], count.value),
  ),
  defineRule('day', ['number', 'consecutive', 'pluralWeekday'], ([count, , weekday], chart) =>
    createRepeat([weekday.value], readCount(count, chart)),
  ),
  // "three Fridays in a row"
  defineRule('day', ['number', 'anyWeekday', 'consecutive'], ([count, weekday], chart) =>
    createRepeat([weekday.value], readCount(count, chart)),
  ),
  ...(['weekends', 'weekend'] as const).flatMap((weekends) => [
    defineRule('day', ['repeatCount', weekends], ([count]) => createRepeat('weekends', count.value)),
    defineRule('day', ['number', weekends, 'consecutive'], ([count], chart) =>
      createRepeat('weekends', readCount(count, chart)),
    ),
  ]),
  // "3週連続で金曜", "连续三周的周五", "Friday three weeks in a row"
  defineRule(
    'day',
    ['number', 'weekUnit', 'consecutive', 'possessive?', 'on?', 'weekdayList'],
    ([count, , , , , list], chart) =>
      isOutsideRange(list, chart) ? createRepeat(list.value, readCount(count, chart)) : null,
  ),
  defineRule(
    'day',
    ['consecutive', 'number', 'weekUnit', 'possessive?', 'weekdayList'],
    ([, count, , , list], chart) =>
      isOutsideRange(list, chart) ? createRepeat(list.value, count.value) : null,
  ),
  defineRule('day', ['weekdayList', 'number', 'weekUnit', 'consecutive'], ([list, count], chart) =>
    isOutsideRange(list, chart) && !chart.hasItemBefore('every', list.start)
      ? createRepeat(list.value, count.value)
      : null,
  ),
  // "الجمع الثلاثة الجايين", "أيام الخميس الأربعة الجايين"
  defineRule('day', ['pluralWeekday', 'number', 'trailingNext'], ([weekday, count]) =>
    createRepeat([weekday.value], count.value),
  ),
  defineRule('day', ['every', 'weekday', 'number', 'trailingNext'], ([, weekday, count]) =>
    createRepeat([weekday.value], count.value),
  ),
  // "毎週火曜を4回", "앞으로 화요일 네 번"
  ...(['every', 'next'] as const).map((prefix) =>
    defineRule('day', [prefix, 'weekday', 'trailingWeekdayCue?', 'number', 'times'], ([, weekday, , count]) =>
      createRepeat([weekday.value], count.value),
    ),
  ),
];
