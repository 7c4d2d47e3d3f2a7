import { type Item, startsWithDigit } from '../chart';
import { defineRule, defineUnion, type Rule } from './defineRule';

function addUnit(tens: Item<number>, unit: Item<number>): number | null {
  return unit.value >= 1 && unit.value <= 9 && !startsWithDigit(unit) ? tens.value + unit.value : null;
}

export const NUMBER_RULES: readonly Rule[] = [
  // "twenty-one", "treinta y uno", "十二", "خمسة وعشرين"
  defineRule('number', ['tens', 'dash?', 'number'], ([tens, , unit]) => addUnit(tens, unit), { score: 0.2 }),
  defineRule('number', ['tens', 'numberLink', 'number'], ([tens, , unit]) => addUnit(tens, unit), {
    score: 0.2,
  }),
  defineRule('number', ['number', 'trailingTens'], ([unit, tens]) => addUnit(tens, unit)),
  defineRule('ordinal', ['tens', 'dash?', 'ordinal'], ([tens, , unit]) => addUnit(tens, unit)),
  defineRule('ordinal', ['ordinal', 'trailingTens'], ([unit, tens]) => addUnit(tens, unit)),
  defineUnion('number', ['tens']),

  // "14th", "14-го", "第2"
  defineRule('ordinal', ['number', 'dash?', 'ordinalSuffix'], ([number, , suffix], { text }) =>
    suffix.isWeak && (text.folded[suffix.start - 1] === ' ' || /\d/.test(text.folded.charAt(suffix.end)))
      ? null
      : number.value,
  ),

  defineUnion('quantity', ['number']),
  // "two and a half", "zweieinhalb"
  defineRule('quantity', ['quantity', 'andHalf'], ([whole]) => whole.value + 0.5),
  // "साढ़े तीन" is 3.5 as well as 3:30.
  defineRule('quantity', ['leadingFraction', 'number'], ([fraction, whole]) => whole.value + fraction.value),

  // "table 12"
  defineRule('ignored', ['number'], () => true, { precededBy: 'label', score: -0.5 }),
];
