import type { SpokenTime } from '../../mentions';
import { type Chart, type Item, startsWithDigit, type Values } from '../chart';
import { defineRule, defineUnion, type Rule } from './defineRule';

const RANGE_SCORE = 0.5;
/** "925" and "1026": dictation wrote "to" as a digit. */
const DICTATED_RANGE = /\b(1[0-2]|[1-9])2(1[0-2]|[1-9])\b(?![:./-]\d)/g;

function joinTimes(from: Item<SpokenTime>, to: Item<SpokenTime>): Values['hours'] | null {
  return from.value.hour > 24 && from.isWeak ? null : { from: from.value, to: to.value };
}

/** "9h 17h", "9 17", "nine five": both ends are in the same notation and nothing joins them. */
function joinAdjacentTimes(from: Item<SpokenTime>, to: Item<SpokenTime>): Values['hours'] | null {
  if (from.isWeak && to.isWeak && (startsWithDigit(from) !== startsWithDigit(to) || from.end === to.start))
    return null;
  return from.isWeak === to.isWeak ? joinTimes(from, to) : null;
}

function addDictatedRanges(chart: Chart): void {
  for (const { 0: digits, 1: from, 2: to, index: start } of chart.text.folded.matchAll(DICTATED_RANGE)) {
    if (chart.hasItemBefore('label', start) || chart.hasItemBefore('timeCue', start)) continue;
    const value = { from: { hour: Number(from), minute: 0 }, to: { hour: Number(to), minute: 0 } };
    chart.addItem('hours', { start, end: start + digits.length, value, score: RANGE_SCORE, isWeak: true });
  }
}

export const HOURS_RULES: readonly Rule[] = [
  defineUnion('timeLink', ['dash', 'to', 'through', 'timeTo']),
  // "9 -> 5", "9 -- 5"
  defineRule('timeLink', ['dash', 'timeLink'], ([, link]) => (link.text.length === 1 ? true : null)),
  defineRule('hours', ['time', 'timeLink', 'time'], ([from, , to]) => joinTimes(from, to), {
    score: RANGE_SCORE,
    isWeak: false,
  }),
  defineRule('hours', ['time', 'and', 'article?', 'time'], ([from, , , to]) => joinTimes(from, to), {
    score: RANGE_SCORE,
    precededBy: 'between',
  }),
  defineRule('hours', ['time', 'and', 'time'], ([from, , to]) => joinTimes(from, to), {
    score: RANGE_SCORE,
    followedBy: 'trailingBetween',
  }),
  // "9h/17h"
  defineRule('hours', ['time', 'slash', 'time'], ([from, , to]) => (to.isWeak ? null : joinTimes(from, to)), {
    score: -0.5,
  }),
  // "9 2 5"
  defineRule('hours', ['time', 'misheardTo', 'time'], ([from, , to]) => joinTimes(from, to)),
  defineRule('hours', ['time', 'time'], ([from, to]) => joinAdjacentTimes(from, to), { score: 0.1 }),
  addDictatedRanges,
];
