import { addDays } from './dates';
import { groupBy } from './groupBy';
import { type DatedTimeRange, hasSameTimes, MINUTES_PER_DAY, toInterval } from './times';
import type { Shift, ShiftSummary, TimeRange } from './types';

type ShiftTiming = Pick<Shift, 'kind' | 'start' | 'end'>;
type PlacedShift = ShiftTiming & Pick<Shift, 'employeeId' | 'date'> & { id?: string };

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

function getMinutesFromMiddle(breakRange: TimeRange, work: DatedTimeRange): number {
  const breakInterval = toInterval(toDatedBreak(breakRange, work));
  const workInterval = toInterval(work);
  return Math.abs(breakInterval.start + breakInterval.end - workInterval.start - workInterval.end) / 2;
}

/**
 * Open shifts and the two sides of an import conflict overlap, so a break can lie inside several. It goes to
 * the hours with the fewest breaks per shift so far, then the nearest middle. Equal hours share round-robin.
 */
function listAllocatedBreaks<Entry extends PlacedShift>(
  work: PlacedShift & TimeRange,
  cellShifts: readonly Entry[],
): (Entry & TimeRange)[] {
  const groups = [...groupBy(cellShifts.filter(isWork), ({ start, end }) => start + end).values()]
    .flatMap((workShifts) =>
      workShifts.slice(0, 1).map((hours) => ({ hours, workShifts, breaks: [] as (Entry & TimeRange)[] })),
    )
    .sort((first, second) => compareTimes(first.hours, second.hours));
  const claims = cellShifts
    .filter(isBreak)
    .sort(compareTimes)
    .map((breakShift) => ({
      breakShift,
      owners: groups.filter(({ hours }) => isBreakInside(breakShift, hours)),
    }))
    .sort((first, second) => first.owners.length - second.owners.length);
  const countBreaksPerShift = ({ breaks, workShifts }: (typeof groups)[number]): number =>
    Math.floor(breaks.length / workShifts.length);

  for (const { breakShift, owners } of claims) {
    const [owner] = owners.sort(
      (first, second) =>
        countBreaksPerShift(first) - countBreaksPerShift(second) ||
        getMinutesFromMiddle(breakShift, first.hours) - getMinutesFromMiddle(breakShift, second.hours),
    );
    owner?.breaks.push(breakShift);
  }

  const { workShifts = [], breaks = [] } = groups.find(({ hours }) => hasSameTimes(hours, work)) ?? {};
  const workIndex = workShifts
    .sort(compareTimes)
    .findIndex((other) => (work.id === undefined ? other === work : other.id === work.id));
  return breaks.sort(compareTimes).filter((_, index) => index % workShifts.length === workIndex);
}

function compareTimes(first: PlacedShift & TimeRange, second: PlacedShift & TimeRange): number {
  return (
    compareText(first.start, second.start) ||
    compareText(first.end, second.end) ||
    compareText(first.id ?? '', second.id ?? '')
  );
}

/** The breaks among `shifts` that belong to `work`. No break belongs to two. */
export function listBreaks<Entry extends PlacedShift>(
  work: PlacedShift & TimeRange,
  shifts: readonly Entry[],
): (Entry & TimeRange)[] {
  const cellShifts = shifts.filter(
    (shift) => shift.date === work.date && shift.employeeId === work.employeeId,
  );
  const breaks = cellShifts.filter(isBreak).filter((shift) => isBreakInside(shift, work));
  const cellWork = cellShifts.filter(isWork);
  const hasSharedBreak = breaks.some(
    (shift) => cellWork.filter((other) => isBreakInside(shift, other)).length > 1,
  );
  return hasSharedBreak ? listAllocatedBreaks(work, cellShifts) : breaks;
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
