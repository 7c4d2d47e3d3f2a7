import { getFirstDateOfMonth, getLastDateOfMonth, splitDate } from '../../days/calendar';
import type { DayExpression } from '../../mentions';
import type { Chart } from '../chart';
import { defineRule, type Rule } from './defineRule';

const MONTHS_PER_QUARTER = 3;
const QUARTERS_PER_YEAR = 4;

function getCurrentQuarter({ today }: Chart): number {
  return Math.ceil(splitDate(today).month / MONTHS_PER_QUARTER);
}

/** The quarter that is `offset` quarters after the current one. */
function createQuarter(offset: number, chart: Chart): DayExpression {
  const { year } = splitDate(chart.today);
  const lastMonth = (getCurrentQuarter(chart) + offset) * MONTHS_PER_QUARTER;
  return {
    kind: 'range',
    from: { kind: 'date', ...splitDate(getFirstDateOfMonth(year, lastMonth - MONTHS_PER_QUARTER + 1)) },
    to: { kind: 'date', ...splitDate(getLastDateOfMonth(year, lastMonth)) },
  };
}

/** The first quarter with the number `quarter` that is not over. */
function createNumberedQuarter(quarter: number, chart: Chart): DayExpression | null {
  if (quarter < 1 || quarter > QUARTERS_PER_YEAR) return null;
  return createQuarter((quarter - getCurrentQuarter(chart) + QUARTERS_PER_YEAR) % QUARTERS_PER_YEAR, chart);
}

/** A quarter is no mention by itself, but days are counted in it: "the last day of next quarter". */
export const QUARTER_RULES: readonly Rule[] = [
  defineRule('scope', ['quarterUnit'], (_, chart) => createQuarter(0, chart)),
  defineRule('scope', ['this', 'quarterUnit'], (_, chart) => createQuarter(0, chart)),
  defineRule('scope', ['next', 'quarterUnit'], (_, chart) => createQuarter(1, chart)),
  defineRule('scope', ['quarterUnit', 'trailingNext'], (_, chart) => createQuarter(1, chart)),
  // "Q2", "the second quarter", "第2四半期"
  ...(['position', 'ordinal'] as const).map((category) =>
    defineRule('scope', [category, 'quarterUnit'], ([quarter], chart) =>
      createNumberedQuarter(quarter.value, chart),
    ),
  ),
  defineRule('scope', ['quarterPrefix', 'number'], ([, quarter], chart) =>
    createNumberedQuarter(quarter.value, chart),
  ),
  defineRule('scope', ['ordinalPrefix', 'number', 'quarterUnit'], ([, quarter], chart) =>
    createNumberedQuarter(quarter.value, chart),
  ),
];
