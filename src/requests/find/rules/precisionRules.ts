import type { Item } from '../chart';
import { cancelCoverage, defineRule, type Rule } from './defineRule';

/** Only breaks a tie, so that any other use of `word` wins. */
export function scorePrecision(word: Item): number {
  return 0.02 + cancelCoverage(word);
}

/** "Sharp" and "roughly" belong to their time, but do not make a time of a bare number or of a length. */
export const PRECISION_RULES: readonly Rule[] = [
  defineRule('time', ['time', 'trailingPrecision'], ([time]) => (time.isWeak ? null : time.value), {
    // In "19h00 em ponto" it competes with the hour "00 em ponto".
    score: ([, word], chart) => (chart.findItem('clockSuffix', word) ? 0 : scorePrecision(word)),
  }),
  defineRule(
    'time',
    ['precision', 'time'],
    ([, time], chart) => (time.isWeak || chart.hasItemBefore('timeCue', time.start) ? null : time.value),
    { score: ([word]) => scorePrecision(word) },
  ),
];
