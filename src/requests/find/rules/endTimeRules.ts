import { MINUTES_PER_HOUR } from '../../../schedule/times';
import { HALF_DAY, subtractMinutes } from '../../hours/clockReadings';
import type { SpokenTime } from '../../mentions';
import { spansOverlap } from '../candidates';
import type { Chart, Item, Values } from '../chart';
import { defineRule, type Rule } from './defineRule';

/** A shorter length before an end is more often an extension: "stays two hours, until 8". */
const MIN_SHIFT_MINUTES = 3 * MINUTES_PER_HOUR;
/** In characters. */
const MAX_START_DISTANCE = 8;

function readLengthAndEnd(length: Item<number>, end: Item<SpokenTime>, chart: Chart): Values['hours'] | null {
  if (length.value < MIN_SHIFT_MINUTES || length.value > HALF_DAY) return null;
  const isExtension = chart
    .listItems('extra')
    .some((word) => spansOverlap(word, length) || word.next === length.start);
  // "8 hours until 15 March"
  const isEndDate =
    end.isWeak && (chart.hasItemAt('month', end.next) || chart.hasItemAt('ordinal', end.start));
  return isExtension || isEndDate ? null : { from: subtractMinutes(end.value, length.value), to: end.value };
}

/** "9 horas e sai às 17h" starts at 9, unless a cue makes it a length. */
function mayBeStartTime({ start, next }: Item, chart: Chart): boolean {
  return (
    chart.listItemsBefore('time', next).some((time) => !time.isWeak) &&
    !chart.hasItemBefore('lengthCue', start)
  );
}

function endsHours({ start, next }: Item, chart: Chart): boolean {
  return chart.listItemsBefore('hours', next).some((hours) => hours.start < start);
}

/** In "from 3 for six hours, until 9" the start is said already. */
function followsStartTime({ start }: Item, chart: Chart): boolean {
  return chart
    .listItems('time')
    .some(
      (time) =>
        time.end <= start &&
        start - time.end <= MAX_START_DISTANCE &&
        (!time.isWeak ||
          chart.hasItemBefore('timeCue', time.start) ||
          chart.hasItemBefore('weakTimeCue', time.start)),
    );
}

/** Hours that are given by their length and their end. */
export const END_TIME_RULES: readonly Rule[] = [
  // "six hours ending at 9", "six hours until 9"
  ...(['endingAt', 'through'] as const).map((link) =>
    defineRule('hours', ['length', 'comma?', link, 'time'], ([length, , , end], chart) =>
      mayBeStartTime(length, chart) || endsHours(end, chart) || followsStartTime(length, chart)
        ? null
        : readLengthAndEnd(length, end, chart),
    ),
  ),
  // "21時までの6時間"
  ...(['rangeEnd', 'trailingEndingAt'] as const).map((link) =>
    defineRule('hours', ['time', 'suffix?', link, 'possessive?', 'length'], ([end, , , , length], chart) =>
      endsHours(end, chart) || followsStartTime(end, chart) ? null : readLengthAndEnd(length, end, chart),
    ),
  ),
];
