import { addDays } from './dates';
import { type DatedTimeRange, MINUTES_PER_DAY, toInterval } from './times';
import type { Shift, ShiftSummary, TimeRange } from './types';

type ShiftTiming = Pick<Shift, 'kind' | 'start' | 'end'>;
type PlacedShift = ShiftTiming & Pick<Shift, 'employeeId' | 'date'>;

export function isTimed<Entry extends ShiftTiming>(shift: Entry): shift is Entry & TimeRange {
  return shift.start !== null && shift.end !== null;
}

export function isWork<Entry extends ShiftTiming>(
  shift: Entry,
): shift is Entry & TimeRange & { kind: 'work' } {
  return shift.kind === 'work' && isTimed(shift);
}

export function isBreak<Entry extends ShiftTiming>(
  shift: Entry,
): shift is Entry & TimeRange & { kind: 'break' } {
  return shift.kind === 'break' && isTimed(shift);
}

export function isConfirmedOff(shift: Pick<Shift, 'kind' | 'status'>): boolean {
  return shift.kind === 'off' && shift.status === 'confirmed';
}

/** A break after midnight is inside a night shift under either of that shift's two dates. */
export function isBreakInside(breakRange: DatedTimeRange, work: DatedTimeRange): boolean {
  const offset = breakRange.date === work.date && breakRange.start < work.start ? MINUTES_PER_DAY : 0;
  const breakInterval = toInterval(breakRange);
  const workInterval = toInterval(work);
  return breakInterval.start + offset >= workInterval.start && breakInterval.end + offset <= workInterval.end;
}

/** The break with the calendar date on which it starts, which after midnight is the day after its work's. */
export function toDatedBreak({ start, end }: TimeRange, work: DatedTimeRange): DatedTimeRange {
  return { date: start < work.start ? addDays(work.date, 1) : work.date, start, end };
}

/** The breaks among `shifts` that belong to `work`. */
export function listBreaks<Entry extends PlacedShift>(
  work: PlacedShift & TimeRange,
  shifts: readonly Entry[],
): (Entry & TimeRange)[] {
  const breaks = shifts
    .filter(isBreak)
    .filter(
      (shift) =>
        shift.employeeId === work.employeeId && shift.date === work.date && isBreakInside(shift, work),
    );
  if (work.employeeId !== null) return breaks;
  // Open shifts may share their hours, and then each owns one of the equal breaks.
  return breaks.filter((shift, index) => breaks.findIndex((other) => other.start === shift.start) === index);
}

/** Drops the note and every other field that a coworker does not see. */
export function toShiftSummary(shift: ShiftSummary): ShiftSummary {
  const { id, employeeId, date, start, end, kind, status } = shift;
  return { id, employeeId, date, start, end, kind, status };
}

const KIND_ORDER = { off: 0, work: 1, break: 2 } as const;

/** By date; within a date Off, then work, then breaks, each by start. */
export function compareShifts(first: ShiftSummary, second: ShiftSummary): number {
  return (
    compareText(first.date, second.date) ||
    KIND_ORDER[first.kind] - KIND_ORDER[second.kind] ||
    compareText(first.start ?? '', second.start ?? '') ||
    compareText(first.id, second.id)
  );
}

/** By code unit, which is chronological for dates and times. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
