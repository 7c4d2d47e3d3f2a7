import { getWallClockMinutes, type Interval, intervalsOverlap, toMinutes } from '../../../schedule/times';
import type { TimeRange } from '../../../schedule/types';

function toDayInterval(range: TimeRange): Interval {
  const start = toMinutes(range.start);
  return { start, end: start + getWallClockMinutes(range) };
}

/** For two ranges that start on the same date. */
export function areRangesOverlapping(first: TimeRange, second: TimeRange): boolean {
  return intervalsOverlap(toDayInterval(first), toDayInterval(second));
}
