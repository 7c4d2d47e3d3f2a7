import { countDaysBetween } from '../../../schedule/dates';
import { splitDate } from '../../days/calendar';
import { resolveExpression } from '../../days/resolveExpression';
import type { DayExpression } from '../../mentions';
import { type Category, type Chart, type Item, startsWithDigit, type Values } from '../chart';
import { defineRule, defineUnion, type Rule } from './defineRule';

const MAX_WEEK_NUMBER = 53;
/** A bare "week 2", or a week that is far ahead, is more likely a week of a rotation than of the year. */
const MAX_ROTATION_WEEKS = 4;
const MAX_DAYS_TO_NUMBERED_WEEK = 84;
/** These show that "week" belongs to the words before it: "next week 9", "fin de semana 16". */
const WEEK_MODIFIERS: Category[] = ['this', 'next', 'afterNext', 'previous', 'whole', 'every', 'quantity'];
const PHRASES_ENDING_IN_WEEK: Category[] = ['weekend', 'weekends', 'workdays', 'weekOffset'];
const PHRASES_STARTING_WITH_NUMBER: Category[] = ['hours', 'time', 'date', 'length', 'duration'];

export function createPeriod(unit: Values['periodUnit'], offset: number): DayExpression {
  return { kind: 'period', unit, offset };
}

function createIsoWeek(week: number): DayExpression | null {
  return week >= 1 && week <= MAX_WEEK_NUMBER ? { kind: 'isoWeek', week } : null;
}

function readMonthInYear(month: Item<number>, frame: DayExpression, { today }: Chart): DayExpression | null {
  return frame.kind === 'period' && frame.unit === 'year'
    ? { kind: 'month', month: month.value, year: splitDate(today).year + frame.offset }
    : null;
}

function hasOtherUse(prefix: Item, number: Item, chart: Chart): boolean {
  return (
    chart.text.folded[prefix.start - 1] === "'" ||
    WEEK_MODIFIERS.some((category) => chart.hasItemBefore(category, prefix.start)) ||
    PHRASES_ENDING_IN_WEEK.some((category) => chart.hasItemBefore(category, prefix.next)) ||
    // "Tuesday week"
    (chart.hasItemAt('trailingDayOffset', prefix.start) && chart.hasItemBefore('weekday', prefix.start)) ||
    PHRASES_STARTING_WITH_NUMBER.some((category) =>
      chart.listItemsAt(category, number.start).some((item) => item.end > number.end),
    )
  );
}

function readWeekNumber(prefix: Item, number: Item<number>, chart: Chart): DayExpression | null {
  const week = createIsoWeek(number.value);
  if (!week || !prefix.isWeak) return week;
  if (hasOtherUse(prefix, number, chart)) return null;
  // "Wednesday of week 11"
  const followsWeekday = chart
    .listOffsetsBefore(['article'], prefix.start)
    .flatMap((offset) => chart.listItemsBefore('of', offset))
    .some((link) => chart.hasItemBefore('weekday', link.start));
  if (followsWeekday) return week;
  const [firstDate] = resolveExpression(week, chart);
  const isNear = firstDate && countDaysBetween(chart.today, firstDate) <= MAX_DAYS_TO_NUMBERED_WEEK;
  return isNear && startsWithDigit(number) && number.value > MAX_ROTATION_WEEKS ? week : null;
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
  // "October next year", "来年10月"
  defineRule('frame', ['month', 'of?', 'article?', 'frame'], ([month, , , year], chart) =>
    readMonthInYear(month, year.value, chart),
  ),
  defineRule('frame', ['frame', 'possessive?', 'month'], ([year, , month], chart) =>
    readMonthInYear(month, year.value, chart),
  ),
  // "the week of 15 March", "3月15日の週"
  defineRule('frame', ['weekOf', 'article?', 'date'], ([week, , date], chart) =>
    // "For a week beginning 7 April" is a run of seven days.
    chart
      .listItemsBefore('quantity', week.start)
      .some((count) => chart.hasItemBefore('lengthCue', count.start))
      ? null
      : { kind: 'weekOf', day: { kind: 'date', ...date.value } },
  ),
  defineRule('frame', ['date', 'trailingWeekOf'], ([date]) => ({
    kind: 'weekOf',
    day: { kind: 'date', ...date.value },
  })),

  // "KW 3", "semaine 11", "3. KW"
  defineRule('frame', ['weekNumberPrefix', 'number'], ([prefix, number], chart) =>
    readWeekNumber(prefix, number, chart),
  ),
  ...(['ordinal', 'dottedNumber'] as const).map((category) =>
    defineRule(
      'frame',
      [category, 'weekNumberPrefix'],
      ([week, word]) => (word.isWeak ? null : createIsoWeek(week.value)),
      { score: -0.1 },
    ),
  ),

  defineUnion('scope', ['frame']),
  defineRule('scope', ['periodUnit'], ([unit]) => ({
    kind: 'period',
    unit: unit.value,
    offset: 0,
    isImplied: true,
  })),
  // "all week", "the whole of next week", "来週いっぱい"
  defineRule('frame', ['whole', 'of?', 'article?', 'scope'], ([, , , scope]) => scope.value),
  defineRule(
    'frame',
    ['scope', 'trailingWhole'],
    ([scope, { end }], chart) =>
      // "हफ़्ते भर" is any seven days.
      chart.findItem('dayCount', { start: scope.start, end }) ? null : scope.value,
    { score: 0.1 },
  ),
];
