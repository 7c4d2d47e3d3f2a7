import { splitDate } from '../../days/calendar';
import type { Chart, Item } from '../chart';
import { defineRule, type Rule } from './defineRule';

/** "27" is a year only when it is the current or the next one. */
export function readShortYear({ value }: Item<number>, { today }: Chart): number | null {
  const yearOffset = 2000 + value - splitDate(today).year;
  return yearOffset === 0 || yearOffset === 1 ? 2000 + value : null;
}

export const YEAR_RULES: readonly Rule[] = [
  // "'27", "twenty twenty-seven"
  defineRule('year', ['number'], ([{ start, end, value }], { text }) =>
    /^[\s/.-]?'\d\d$/.test(text.folded.slice(Math.max(0, start - 2), end)) ? 2000 + value : null,
  ),
  defineRule('year', ['centuryPrefix', 'and?', 'dash?', 'number'], ([, link, , { value }]) =>
    link?.text !== ',' && value > 20 && value < 100 ? 2000 + value : null,
  ),
  defineRule(
    'year',
    ['centuryPrefix', 'number', 'number'],
    ([, tens, unit]) => 2000 + tens.value * 10 + unit.value,
    { followedBy: 'yearSuffix' },
  ),
  defineRule('year', ['centuryPrefix', 'ordinal'], ([, { value, next }], chart) =>
    chart.hasItemAt('yearSuffix', next) || value > 20 ? 2000 + value : null,
  ),
  defineRule('year', ['year', 'yearSuffix'], ([year]) => year.value),
  // "27년", "令和9年", "عام 2027"
  defineRule('year', ['number', 'yearSuffix'], ([year], chart) => readShortYear(year, chart)),
  defineRule('year', ['ordinal', 'yearSuffix'], ([year], chart) => readShortYear(year, chart)),
  defineRule('year', ['era', 'number', 'yearSuffix'], ([era, year]) => era.value + year.value),
  defineRule('year', ['yearUnit', 'year'], ([, year]) => year.value),
];
