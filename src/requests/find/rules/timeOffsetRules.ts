import { MINUTES_PER_HOUR } from '../../../schedule/times';
import type { SpokenTime } from '../../mentions';
import type { Category, Chart, Item } from '../chart';
import { defineRule, type Rule } from './defineRule';

const MAX_OFFSET_MINUTES = 2 * MINUTES_PER_HOUR;
const TIME_CUES: Category[] = ['timeCue', 'weakTimeCue', 'timeLink'];

/** False for "a break of 30 minutes after 2", where the length and the time are separate mentions. */
function isTimeExpected(first: Item, last: Item, chart: Chart): boolean {
  if (chart.hasItemAt('timeLink', last.next)) return true;
  return (
    !chart.hasItemBefore('lengthCue', first.start) &&
    TIME_CUES.some((category) => chart.hasItemBefore(category, first.start))
  );
}

function addOffset(time: SpokenTime, minutes: number): SpokenTime | null {
  return Math.abs(minutes) <= MAX_OFFSET_MINUTES ? { ...time, minute: time.minute + minutes } : null;
}

/** Times that are counted from another time. */
export const TIME_OFFSET_RULES: readonly Rule[] = [
  // "half an hour before noon", "diez minutos después de las nueve"
  ...(
    [
      ['after', 1],
      ['before', -1],
    ] as const
  ).map(([direction, sign]) =>
    defineRule('time', ['length', direction, 'time'], ([length, , time], chart) =>
      !length.isWeak && isTimeExpected(length, time, chart)
        ? addOffset(time.value, sign * length.value)
        : null,
    ),
  ),
  // "नौ बजे से दस मिनट पहले से"
  defineRule(
    'time',
    ['time', 'trailingFrom', 'length', 'trailingAgo'],
    ([time, , length]) => (time.isWeak ? null : addOffset(time.value, -length.value)),
    { followedBy: 'trailingTimeCue' },
  ),
];
