import { toEpochDay } from './dates';
import { groupBy } from './groupBy';
import { isWork, listBreaks, toDatedBreak } from './shifts';
import { type DatedTimeRange, type Interval, intervalsOverlap, MINUTES_PER_DAY, toInterval } from './times';
import type { IsoDate, Shift, TimedShift } from './types';

/** Times are minutes since the timeline's midnight. They pass 1440 in a night, and the previous night starts at 0. */
export interface TimelineBar extends Interval {
  work: TimedShift;
  breaks: Interval[];
}

/** The work among `shifts` that touches `date`, by start. */
export function buildTimeline(date: IsoDate, shifts: readonly Shift[]): TimelineBar[] {
  const midnight = toEpochDay(date) * MINUTES_PER_DAY;
  const toDayInterval = (range: DatedTimeRange): Interval => {
    const { start, end } = toInterval(range);
    return { start: Math.max(0, start - midnight), end: end - midnight };
  };
  const shiftsByEmployee = groupBy(shifts, (shift) => shift.employeeId);
  return shifts
    .filter(isWork)
    .filter((work) => intervalsOverlap(toDayInterval(work), { start: 0, end: MINUTES_PER_DAY }))
    .map((work) => ({
      ...toDayInterval(work),
      work,
      breaks: listBreaks(work, shiftsByEmployee.get(work.employeeId) ?? [])
        .map((breakShift) => toDayInterval(toDatedBreak(breakShift, work)))
        .filter(({ end }) => end > 0),
    }))
    .sort((first, second) => first.start - second.start || first.end - second.end);
}

export function getActivityAt(bar: TimelineBar, minute: number): 'working' | 'onBreak' | null {
  const containsMinute = ({ start, end }: Interval): boolean => start <= minute && minute < end;
  if (bar.work.employeeId === null || !containsMinute(bar)) return null;
  return bar.breaks.some(containsMinute) ? 'onBreak' : 'working';
}
