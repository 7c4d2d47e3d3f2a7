import { countDaysBetween } from './dates';
import type { Cell } from './edits/shiftEdits';
import { groupBy } from './groupBy';
import { compareText, isWork } from './shifts';
import { getWallClockMinutes, MINUTES_PER_HOUR, toClockTime, toMinutes } from './times';
import type { Shift, TimeRange } from './types';

export const DEFAULT_HOURS: TimeRange = { start: '09:00', end: '17:00' };
const DEFAULT_BREAK_MINUTES = 30;
const SECOND_SHIFT_GAP_MINUTES = MINUTES_PER_HOUR;
const SECOND_SHIFT_MINUTES = 4 * MINUTES_PER_HOUR;

function createRange(startMinutes: number, lengthMinutes: number): TimeRange {
  return { start: toClockTime(startMinutes), end: toClockTime(startMinutes + lengthMinutes) };
}

/** The distinct hours of the work among `shifts`, most frequent first. */
export function listFrequentHours(shifts: readonly Shift[]): TimeRange[] {
  return [...groupBy(shifts.filter(isWork), (work) => work.start + work.end).values()]
    .sort((first, second) => second.length - first.length)
    .flatMap((group) => group.slice(0, 1).map(({ start, end }) => ({ start, end })));
}

/** The person's hours on the nearest date, or a time range after their work when the cell has some. Null without any. */
export function guessWorkHours({ employeeId, date }: Cell, shifts: readonly Shift[]): TimeRange | null {
  // Of two equally near dates the earlier one wins, and on one date the later shift.
  const getDistance = (shift: Shift): number => Math.abs(countDaysBetween(date, shift.date));
  const [nearest] = shifts
    .filter((shift) => shift.employeeId === employeeId)
    .filter(isWork)
    .sort(
      (first, second) =>
        getDistance(first) - getDistance(second) ||
        compareText(first.date, second.date) ||
        toMinutes(second.start) - toMinutes(first.start),
    );
  if (!nearest) return null;
  if (nearest.date !== date || employeeId === null) return { start: nearest.start, end: nearest.end };
  return createRange(toMinutes(nearest.end) + SECOND_SHIFT_GAP_MINUTES, SECOND_SHIFT_MINUTES);
}

/** Half an hour in the middle of `work`. */
export function guessBreakHours(work: TimeRange): TimeRange {
  const offset = Math.floor(getWallClockMinutes(work) / 2 / DEFAULT_BREAK_MINUTES) * DEFAULT_BREAK_MINUTES;
  return createRange(toMinutes(work.start) + offset, DEFAULT_BREAK_MINUTES);
}
