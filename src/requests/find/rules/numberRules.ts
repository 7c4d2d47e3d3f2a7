import { type Category, type Chart, type Item, startsWithDigit } from '../chart';
import { defineRule, defineUnion, type Rule } from './defineRule';

const ATTACHED_UNITS: Category[] = ['minuteUnit', 'hourUnit', 'dayUnit', 'dateSuffix', 'monthSuffix'];

const NON_NOUNS: Category[] = [
  'weekday',
  'dayOffset',
  'todayPart',
  'this',
  'next',
  'every',
  'article',
  'and',
  'of',
  'dayCue',
  'timeCue',
  'weakTimeCue',
  'lengthCue',
  'absence',
  'timeLink',
  'correction',
];

function addUnit(tens: Item<number>, unit: Item<number>): number | null {
  return unit.value >= 1 && unit.value <= 9 && !startsWithDigit(unit) ? tens.value + unit.value : null;
}

/** True for a number that belongs to the unit after it: "20分", "30 minutes". */
export function hasUnit({ end, next }: Item, chart: Chart): boolean {
  const hasSpacedUnit = chart.listItemsAt('minuteUnit', next).some((unit) => !unit.isWeak);
  return hasSpacedUnit || ATTACHED_UNITS.some((unit) => chart.hasItemAt(unit, end));
}

/** True for "3 trucks", but not for "9 on Monday". */
export function isCount({ next }: Item, chart: Chart): boolean {
  const word = chart.text.wordAt[next];
  // The Arabic و (and) is attached to the word after it.
  return (
    word !== undefined &&
    !word.text.startsWith('و') &&
    !NON_NOUNS.some((category) => chart.hasItemAt(category, next))
  );
}

/** False for a preposition that also precedes dates: "في 1 و15 مارس". */
export function followsTimePreposition({ start }: Item, chart: Chart): boolean {
  const startsDates =
    chart.hasItemBefore('dateListCue', start) ||
    (chart.hasItemBefore('on', start) && !chart.hasItemBefore('clockCue', start));
  return chart.hasItemBefore('timeCue', start) && !startsDates;
}

/** The 一 of 周一, and the 二十 of 周二十点. */
export function startsInsideWeekday({ start }: Item, chart: Chart): boolean {
  return chart.listItemsBefore('weekday', start + 1).some((weekday) => weekday.start < start);
}

/** "الساعة سبعة وثلاثين" and "السابعة وثلاثون دقيقة" are 7:30, and not 37. */
function isHourBeforeMinutes(unit: Item, tens: Item, chart: Chart): boolean {
  return (
    chart.hasItemBefore('clockPrefix', unit.start) ||
    (unit.text.startsWith('ال') && chart.hasItemAt('minuteUnit', tens.next))
  );
}

function isOrdinalSuffix({ isWeak, start, end }: Item, chart: Chart): boolean {
  const { folded } = chart.text;
  // The "su" of the Turkish "2 sularında" (around 2)
  if (chart.listItemsAt('trailingPrecision', start).some((word) => word.end > end)) return false;
  return !isWeak || (folded[start - 1] !== ' ' && !/\d/.test(folded.charAt(end)));
}

/** Keeps "dix-sept" from being read as 10 to 7. */
function penalizePartialNumbers(chart: Chart): void {
  for (const number of chart.listItems('number')) {
    const others = (['number', 'ordinal'] as const).flatMap((category) => [
      ...chart.listItemsAt(category, number.start),
      ...chart.listItemsBefore(category, number.next),
    ]);
    // The Korean 십일 is "the 10th" as well as 11.
    const isPartial = others.some(
      (other) =>
        other.text.length > number.text.length &&
        !startsInsideWeekday(other, chart) &&
        !(
          other.start === number.start && chart.findItem('dateSuffix', { start: number.next, end: other.end })
        ),
    );
    if (isPartial || startsInsideWeekday(number, chart)) number.score -= 0.9;
  }
}

export const NUMBER_RULES: readonly Rule[] = [
  // "twenty-one", "treinta y uno", "十二", "خمسة وعشرين"
  defineRule('number', ['tens', 'dash?', 'number'], ([tens, , unit]) => addUnit(tens, unit)),
  defineRule('number', ['tens', 'numberLink', 'number'], ([tens, , unit]) => addUnit(tens, unit)),
  defineRule('number', ['number', 'trailingTens'], ([unit, tens], chart) =>
    isHourBeforeMinutes(unit, tens, chart) ? null : addUnit(tens, unit),
  ),
  defineRule('ordinal', ['tens', 'dash?', 'ordinal'], ([tens, , unit]) => addUnit(tens, unit)),
  defineRule('ordinal', ['ordinal', 'trailingTens'], ([unit, tens]) => addUnit(tens, unit)),
  defineUnion('number', ['tens']),
  penalizePartialNumbers,
  // "9-ти"
  defineRule('number', ['number', 'dash?', 'numberSuffix'], ([number]) =>
    startsWithDigit(number) ? number.value : null,
  ),

  // "14th", "14-го", "第2"
  defineRule('ordinal', ['number', 'dash?', 'ordinalSuffix'], ([number, , suffix], chart) =>
    isOrdinalSuffix(suffix, chart) ? number.value : null,
  ),

  // "the 23d of March"
  defineRule(
    'ordinal',
    ['number', 'delayUnit'],
    ([number, suffix]) => (/^2?[23]d$/.test(number.text + suffix.text) ? number.value : null),
    { precededBy: 'article', followedBy: 'of' },
  ),

  defineUnion('quantity', ['number']),
  // "two and a half", "zweieinhalb"
  defineRule(
    'quantity',
    ['quantity', 'trailingFraction'],
    // In "a ½ hour" the article is no whole number.
    ([whole, fraction]) =>
      startsWithDigit(fraction) && !startsWithDigit(whole) ? null : whole.value + fraction.value,
  ),
  // "seven point five"
  defineRule('quantity', ['number', 'decimalPoint', 'number'], ([whole, , decimals]) =>
    Number(`${whole.value}.${decimals.value}`),
  ),
  // "साढ़े तीन" is 3.5 as well as 3:30.
  defineRule('quantity', ['leadingFraction', 'number'], ([fraction, whole]) => whole.value + fraction.value),

  // "table 12"
  defineRule('ignored', ['number'], () => true, { precededBy: 'label', score: -0.5 }),
];
