import { getWeekday } from '../../../schedule/dates';
import { findDate } from '../../days/calendar';
import type { DayExpression } from '../../mentions';
import { type Chart, type Item, startsWithDigit, type Values } from '../chart';
import { defineRule, defineUnion, type Rule } from './defineRule';

export function createPeriod(unit: Values['periodUnit'], offset: number): DayExpression {
  return { kind: 'period', unit, offset };
}

function createEdgeDay(frame: DayExpression, ordinal: 1 | -1): DayExpression {
  return { kind: 'nth', ordinal, unit: 'day', frame };
}

function isMonth(frame: DayExpression): boolean {
  return frame.kind === 'month' || (frame.kind === 'period' && frame.unit === 'month');
}

function createMonthHalf(half: number, frame: DayExpression): DayExpression | null {
  const [firstDay, length] = half === 1 ? [1, 15] : [16, 16];
  const items = Array.from({ length }, (_, index): DayExpression => ({
    kind: 'date',
    day: firstDay + index,
  }));
  return isMonth(frame) ? { kind: 'within', days: { kind: 'list', items }, frame } : null;
}

function createMiddleDay(frame: DayExpression): DayExpression | null {
  return isMonth(frame) ? { kind: 'within', days: { kind: 'date', day: 15 }, frame } : null;
}

/** "الثلاثاء الثاني من فبراير" is 2 February when that is a Tuesday, and otherwise the second Tuesday. */
function startsDateOnWeekday({ start }: Item, weekday: Values['countableUnit'], chart: Chart): boolean {
  return (
    chart.hasItemAt('ordinal', start) &&
    chart.listItemsAt('date', start).some(({ value }) => {
      const date = value.month !== undefined && findDate(value, chart.today);
      return date && getWeekday(date) === weekday;
    })
  );
}

/** Weeks, months and years. */
export const FRAME_RULES: readonly Rule[] = [
  defineRule('periodUnit', ['weekUnit'], () => 'week'),
  defineRule('periodUnit', ['monthUnit'], () => 'month'),
  defineRule('periodUnit', ['yearUnit'], () => 'year'),
  defineRule('frame', ['weekOffset'], ([offset]) => createPeriod('week', offset.value)),
  defineRule('frame', ['monthOffset'], ([offset]) => createPeriod('month', offset.value)),
  defineRule('frame', ['yearOffset'], ([offset]) => createPeriod('year', offset.value)),
  defineRule('frame', ['this', 'whole?', 'periodUnit'], ([, , unit]) => createPeriod(unit.value, 0)),
  defineRule('frame', ['next', 'whole?', 'periodUnit'], ([, , unit]) => createPeriod(unit.value, 1)),
  defineRule('frame', ['afterNext', 'periodUnit'], ([, unit]) => createPeriod(unit.value, 2)),
  defineRule('frame', ['periodUnit', 'trailingThis'], ([unit]) => createPeriod(unit.value, 0)),
  defineRule('frame', ['periodUnit', 'trailingNext'], ([unit]) => createPeriod(unit.value, 1)),
  defineRule('frame', ['periodUnit', 'trailingAfterNext'], ([unit]) => createPeriod(unit.value, 2)),

  // A month alone gives way to one with its dates: "12-15 March".
  defineRule('frame', ['month'], ([month]) => ({ kind: 'month', month: month.value }), { score: -0.6 }),
  // "the month of March", "mart ayı", "next March"
  defineRule('frame', ['monthUnit', 'of?', 'month'], ([, , month]) => ({
    kind: 'month',
    month: month.value,
  })),
  defineRule('frame', ['month', 'monthUnit'], ([month]) => ({ kind: 'month', month: month.value }), {
    score: -0.5,
  }),
  defineRule('frame', ['next', 'month'], ([, month]) => ({ kind: 'month', month: month.value })),
  defineRule('frame', ['month', 'dateSeparator?', 'year'], ([month, , year]) => ({
    kind: 'month',
    month: month.value,
    year: year.value,
  })),
  defineRule('frame', ['year', 'month'], ([year, month]) => ({
    kind: 'month',
    month: month.value,
    year: year.value,
  })),
  // "the week of 15 March", "3月15日の週"
  defineRule('frame', ['weekOf', 'article?', 'date'], ([, , date]) => ({
    kind: 'weekOf',
    day: { kind: 'date', ...date.value },
  })),
  defineRule('frame', ['date', 'trailingWeekOf'], ([date]) => ({
    kind: 'weekOf',
    day: { kind: 'date', ...date.value },
  })),

  // "KW 3"
  defineRule('frame', ['weekNumberPrefix', 'number'], ([, { value }]) =>
    value >= 1 && value <= 53 ? { kind: 'isoWeek', week: value } : null,
  ),

  defineUnion('scope', ['frame']),
  defineRule('scope', ['periodUnit'], ([unit]) => createPeriod(unit.value, 0)),
  // "all week", "the whole of next week", "来週いっぱい"
  defineRule('frame', ['whole', 'of?', 'article?', 'scope'], ([, , , scope]) => scope.value),
  defineRule('frame', ['scope', 'trailingWhole'], ([scope]) => scope.value, { score: 0.1 }),
];

/** Parts of a week, month or year. */
export const FRAME_PART_RULES: readonly Rule[] = [
  // "the rest of the week", "haftanın geri kalanı"
  defineRule(
    'frame',
    ['rest', 'of?', 'article?', 'scope'],
    ([, , , scope]) => ({
      kind: 'rest',
      frame: scope.value,
    }),
    { score: 0.6 },
  ),
  defineRule('frame', ['scope', 'possessive?', 'trailingRest'], ([scope]) => ({
    kind: 'rest',
    frame: scope.value,
  })),

  // "the end of March", "来月末"
  defineRule('day', ['startOf', 'of?', 'article?', 'scope'], ([, , , scope]) =>
    createEdgeDay(scope.value, 1),
  ),
  defineRule('day', ['middleOf', 'dateSeparator?', 'article?', 'scope'], ([, , , scope]) =>
    createMiddleDay(scope.value),
  ),
  defineRule(
    'day',
    ['endOf', 'of?', 'article?', 'scope'],
    ([, , , scope]) => createEdgeDay(scope.value, -1),
    { score: -0.1 },
  ),
  defineRule('day', ['scope', 'possessive?', 'trailingStartOf'], ([scope]) => createEdgeDay(scope.value, 1)),
  defineRule(
    'day',
    ['scope', 'possessive?', 'trailingEndOf'],
    ([scope, , end]) => (end.isWeak && scope.end < end.start ? null : createEdgeDay(scope.value, -1)),
    { score: -0.1 },
  ),

  // "the first half of July", "7月前半"
  defineRule('day', ['monthHalf', 'of?', 'article?', 'scope'], ([half, , , scope]) =>
    createMonthHalf(half.value, scope.value),
  ),
  defineRule('day', ['scope', 'possessive?', 'monthHalf'], ([scope, , half]) =>
    createMonthHalf(half.value, scope.value),
  ),

  // "the first Monday of March", "3月の第1月曜"
  defineUnion('position', ['ordinal', 'dottedNumber']),
  defineRule('position', ['ordinalPrefix', 'number'], ([, number]) => number.value),
  defineRule('position', ['number', 'positionSuffix'], ([number]) => number.value),
  // The 日 of 最後の日 is no Sunday.
  defineRule('countableUnit', ['weekday'], ([weekday], chart) =>
    chart.findItem('dayUnit', weekday) ? null : weekday.value,
  ),
  defineRule('countableUnit', ['dayUnit'], () => 'day'),
  defineRule('countableUnit', ['workdayUnit'], () => 'workday'),
  defineRule('countableUnit', ['weekUnit'], () => 'week'),
  defineRule('countableUnit', ['weekend'], () => 'weekend'),
  defineRule('nthUnit', ['position', 'counter?', 'countableUnit'], ([position, , unit]) =>
    position.value <= 5 || unit.value === 'day' ? { ordinal: position.value, unit: unit.value } : null,
  ),
  // "الاثنين الأول"
  defineRule(
    'nthUnit',
    ['countableUnit', 'trailingPosition'],
    ([unit, position]) => ({ ordinal: position.value, unit: unit.value }),
    { score: ([unit, position], chart) => (startsDateOnWeekday(position, unit.value, chart) ? 0.2 : 0.9) },
  ),
  defineRule('day', ['nthUnit', 'of?', 'article?', 'scope'], ([nth, , , scope]) => ({
    kind: 'nth',
    ...nth.value,
    frame: scope.value,
  })),
  defineRule(
    'day',
    ['scope', 'possessive?', 'nthUnit'],
    ([scope, , nth], chart) =>
      // "March 1st Monday" is a date with its weekday, but "martın 2. salısı" is not.
      !chart.hasItemAt('dottedNumber', nth.start) &&
      chart.listItemsAt('date', scope.start).some((date) => date.end === nth.end && startsWithDigit(nth))
        ? null
        : { kind: 'nth', ...nth.value, frame: scope.value },
    { score: 0.2 },
  ),
  // "第2火曜"
  defineRule('day', ['ordinalPrefix', 'number', 'counter?', 'weekday'], ([, number, , weekday]) => ({
    kind: 'nth',
    ordinal: number.value,
    unit: weekday.value,
    frame: createPeriod('month', 0),
  })),
];
