import { checkDate } from '../../days/expressions';
import type { SpokenDate } from '../../mentions';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { defineRule, defineUnion, type Rule } from './defineRule';

function addUnitPosition(tens: Item<number>, unit: Item<number>): number | null {
  return unit.value >= 1 && unit.value <= 9 ? tens.value + unit.value : null;
}

/** The Portuguese "quarta de março" is a Wednesday, and the Spanish "segundo mar" a Tuesday. */
function readPositionAndMonth(day: Item<number>, month: Item<number>, chart: Chart): SpokenDate | null {
  if (chart.findItem('weekday', day) || month.isWeak || day.value < 2) return null;
  return checkDate({ day: day.value, month: month.value });
}

/** Ordinal words in the languages whose dates usually take a cardinal number. */
export const POSITION_RULES: readonly Rule[] = [
  // "vigésimo segundo", "двадцать первый", "vingt et unième"
  ...(['position', 'ordinal'] as const).map((category) =>
    defineRule('position', ['positionTens', category], ([tens, unit]) => addUnitPosition(tens, unit)),
  ),
  defineRule('position', ['tens', 'dash?', 'numberLink?', 'position'], ([tens, , , unit], chart) =>
    chart.findItem('weekday', unit) ? null : addUnitPosition(tens, unit),
  ),
  defineUnion('position', ['positionTens']),
  defineRule('position', ['number', 'positionSuffix'], ([number]) => number.value),
  // "el vigésimo segundo de marzo", "14वें मार्च"
  defineRule('date', ['position', 'of?', 'month'], ([day, link, month], chart) =>
    link?.isWeak || startsWithDigit(month) ? null : readPositionAndMonth(day, month, chart),
  ),
];
