import { getWeekday } from '../../../schedule/dates';
import { findDate, MAX_MONTH_LENGTH } from '../../days/calendar';
import type { CountableUnit } from '../../mentions';
import type { Chart, Item, Values } from '../chart';
import { defineRule, defineUnion, type Rule } from './defineRule';

/** No month has more of one weekday. */
export const MAX_WEEKLY_ORDINAL = 5;

/** "الثلاثاء الثاني من فبراير" is 2 February when that is a Tuesday, and otherwise the second Tuesday. */
function startsDateOnWeekday({ start }: Item, weekday: CountableUnit, chart: Chart): boolean {
  return (
    chart.hasItemAt('ordinal', start) &&
    chart.listItemsAt('date', start).some(({ value }) => {
      const date = value.month !== undefined && findDate(value, chart.today);
      return date && getWeekday(date) === weekday;
    })
  );
}

/** The first `count` units when `edge` is 1, and the last when it is -1. */
export function createEdgeRun(
  edge: number,
  count: number,
  unit: CountableUnit | 'month',
): Values['nthUnit'] | null {
  if (Math.abs(edge) !== 1 || unit === 'month' || count < 2 || count > MAX_MONTH_LENGTH) return null;
  return {
    ordinals: Array.from({ length: count }, (_, index) => (edge === 1 ? index + 1 : index - count)),
    unit,
  };
}

function appendPosition(positions: readonly number[], position: number): number[] | null {
  const isLater = positions.every((other) => other > 0 && (position < 0 || position > other));
  const list = [...positions, position];
  return isLater && Math.max(...list) <= MAX_WEEKLY_ORDINAL ? list : null;
}

/** "first and third", "primeiro e no terceiro", "第1、3" */
const POSITION_LIST_RULES: readonly Rule[] = [
  defineRule(
    'positionList',
    ['position', 'counter?', 'and?', 'on?', 'article?', 'position'],
    ([first, , , , , second], chart) =>
      chart.findItem('weekday', first) ? null : appendPosition([first.value], second.value),
    // "Second last" is one position.
    { score: -0.1 },
  ),
  defineRule('positionList', ['ordinalPrefix', 'number', 'and', 'number'], ([, first, , second]) =>
    appendPosition([first.value], second.value),
  ),
  defineRule(
    'positionList',
    ['positionList', 'counter?', 'and', 'article?', 'position'],
    ([list, , , , position]) => appendPosition(list.value, position.value),
  ),
];

/** Units with their positions, as yet without the week or month that they are counted in. */
export const NTH_UNIT_RULES: readonly Rule[] = [
  defineUnion('position', ['ordinal', 'dottedNumber']),
  defineRule('position', ['ordinalPrefix', 'number'], ([, number]) => number.value),
  ...POSITION_LIST_RULES,
  // The 日 of 最後の日 is no Sunday.
  defineRule('countableUnit', ['weekday'], ([weekday], chart) =>
    chart.findItem('dayUnit', weekday) ? null : weekday.value,
  ),
  defineRule('countableUnit', ['dayUnit'], () => 'day'),
  defineRule('countableUnit', ['dayPrefix'], () => 'day', { followedBy: 'trailingPosition' }),
  defineRule('countableUnit', ['workdayUnit'], () => 'workday'),
  defineRule(
    'countableUnit',
    ['workdays'],
    ([{ start }], chart) =>
      chart.listOffsetsBefore(['counter'], start).some((offset) => chart.hasItemBefore('position', offset))
        ? 'workday'
        : null,
    { score: -0.1 },
  ),
  defineRule('countableUnit', ['weekUnit'], () => 'week'),
  defineRule('countableUnit', ['weekend'], () => 'weekend'),
  // "first Monday", "第1月曜"
  defineRule('nthUnit', ['position', 'counter?', 'countableUnit'], ([position, , unit]) =>
    position.value <= MAX_WEEKLY_ORDINAL || unit.value === 'day' || unit.value === 'workday'
      ? { ordinals: [position.value], unit: unit.value }
      : null,
  ),
  // "2週目"
  defineRule('nthUnit', ['number', 'nthWeekSuffix'], ([{ value }]) =>
    value <= MAX_WEEKLY_ORDINAL ? { ordinals: [value], unit: 'week' } : null,
  ),
  // "3日目", which is no date without its week or month
  defineRule('nthUnit', ['number', 'nthDaySuffix'], ([{ value }]) => ({ ordinals: [value], unit: 'day' })),
  defineRule('ignored', ['number', 'nthDaySuffix'], () => true, { score: -0.6 }),
  // "الاثنين الأول"
  defineRule(
    'nthUnit',
    ['countableUnit', 'trailingPosition'],
    ([unit, position]) => ({ ordinals: [position.value], unit: unit.value }),
    { score: ([unit, position], chart) => (startsDateOnWeekday(position, unit.value, chart) ? 0.2 : 0.9) },
  ),
  defineRule(
    'nthUnit',
    ['countableUnit', 'trailingPosition', 'and', 'trailingPosition'],
    ([unit, first, , second]) => {
      const ordinals = appendPosition([first.value], second.value);
      return ordinals && { ordinals, unit: unit.value };
    },
  ),

  // From here on the unit may be in the plural: "first and third Saturdays".
  defineUnion('countableUnit', ['pluralWeekday']),
  defineRule('countableUnit', ['weekends'], () => 'weekend'),
  defineRule('nthUnit', ['positionList', 'counter?', 'countableUnit'], ([list, , unit]) => ({
    ordinals: list.value,
    unit: unit.value,
  })),
  // "trois premiers jours"
  defineRule('nthUnit', ['number', 'pluralPosition', 'countableUnit'], ([count, edge, unit], chart) =>
    chart.hasItemBefore('hours', count.next) ? null : createEdgeRun(edge.value, count.value, unit.value),
  ),
  // "first three days", "last two Fridays", "마지막 이틀"
  ...(['position', 'pluralPosition'] as const).flatMap((category) => [
    defineRule(
      'nthUnit',
      [category, 'counter?', 'number', 'counter?', 'countableUnit'],
      ([edge, , count, , unit]) => createEdgeRun(edge.value, count.value, unit.value),
    ),
    defineRule(
      'nthUnit',
      [category, 'dayCount'],
      ([edge, count]) => createEdgeRun(edge.value, count.value, 'day'),
      { score: -0.1 },
    ),
  ]),
  // "الأيام الثلاثة الأولى", "اليومين الأخيرين"
  defineRule('nthUnit', ['countableUnit', 'number', 'trailingPosition'], ([unit, count, edge]) =>
    createEdgeRun(edge.value, count.value, unit.value),
  ),
  defineRule('nthUnit', ['dayCount', 'trailingPosition'], ([count, edge]) =>
    createEdgeRun(edge.value, count.value, 'day'),
  ),
];
