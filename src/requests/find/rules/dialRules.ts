import type { SpokenTime } from '../../mentions';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { defineRule, type Rule } from './defineRule';
import { addMinutes } from './minuteRules';

function addDialMinutes(hour: Item<SpokenTime>, numeral: number): SpokenTime | null {
  return !hour.isWeak && numeral < 12 ? addMinutes(hour, numeral * 5) : null;
}

/** True for the 三 of 九點三返工, but not for that of 九點三樓. */
function isBareDialNumeral({ start, next, text }: Item, chart: Chart): boolean {
  const endsTime =
    !chart.text.wordAt[next] || chart.hasItemAt('timeLink', next) || chart.hasItemAt('trailingTimeCue', next);
  return endsTime && /^\D$/.test(text) && chart.hasItemBefore('dialClockSuffix', start);
}

/** Cantonese gives the minutes as the numeral that the minute hand points to. */
export const DIAL_RULES: readonly Rule[] = [
  // "九點三個字", "九點搭三"
  defineRule('clock', ['hour', 'number', 'fiveMinuteUnit'], ([hour, numeral]) =>
    addDialMinutes(hour, numeral.value),
  ),
  defineRule('clock', ['hour', 'fiveMinuteLink', 'number'], ([hour, , numeral]) =>
    // "九点搭3号线" takes a train.
    startsWithDigit(numeral) ? null : addDialMinutes(hour, numeral.value),
  ),
  // "九點三"
  defineRule('clock', ['hour', 'number'], ([hour, numeral], chart) =>
    numeral.value < 10 && isBareDialNumeral(numeral, chart) ? addDialMinutes(hour, numeral.value) : null,
  ),
];
