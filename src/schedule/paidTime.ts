import { isWork, listBreaks, toDatedBreak } from './shifts';
import { getElapsedMinutes, MINUTES_PER_HOUR, toInterval } from './times';
import type { Employee, Shift, TimedShift } from './types';

/** Elapsed minutes of the breaks in `work`. Minutes in two overlapping breaks count once. */
export function getBreakMinutes(work: TimedShift, shifts: readonly Shift[]): number {
  const ranges = listBreaks(work, shifts)
    .map((breakShift) => toDatedBreak(breakShift, work))
    .sort((first, second) => toInterval(first).start - toInterval(second).start);

  const mergedRanges: typeof ranges = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (!previous || toInterval(range).start >= toInterval(previous).end) mergedRanges.push(range);
    else if (toInterval(range).end > toInterval(previous).end) previous.end = range.end;
  }
  return mergedRanges.reduce((total, range) => total + getElapsedMinutes(range), 0);
}

/** Elapsed minutes of `work`, less its breaks among `shifts`. */
export function getPaidMinutes(work: TimedShift, shifts: readonly Shift[]): number {
  return getElapsedMinutes(work) - getBreakMinutes(work, shifts);
}

/** The total for one person's shifts. */
export function sumPaidMinutes(shifts: readonly Shift[]): number {
  return shifts.filter(isWork).reduce((total, work) => total + getPaidMinutes(work, shifts), 0);
}

/** Null for a person without a pay rate. */
export function getLabourCost({ hourlyRate }: Employee, paidMinutes: number): number | null {
  return hourlyRate === null ? null : (hourlyRate * paidMinutes) / MINUTES_PER_HOUR;
}
