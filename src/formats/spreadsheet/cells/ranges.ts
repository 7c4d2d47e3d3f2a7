import { isBreakInside } from '../../../schedule/shifts';
import { getWallClockMinutes, type Interval, intervalsOverlap, toMinutes } from '../../../schedule/times';
import type { TimeRange } from '../../../schedule/types';

const ANY_DATE = '2000-01-01';

function toDayInterval(range: TimeRange): Interval {
  const start = toMinutes(range.start);
  return { start, end: start + getWallClockMinutes(range) };
}

/** For two ranges that start on the same date. */
export function areRangesOverlapping(first: TimeRange, second: TimeRange): boolean {
  return intervalsOverlap(toDayInterval(first), toDayInterval(second));
}

export function containsRange(outer: TimeRange, inner: TimeRange): boolean {
  return isBreakInside({ ...inner, date: ANY_DATE }, { ...outer, date: ANY_DATE });
}
