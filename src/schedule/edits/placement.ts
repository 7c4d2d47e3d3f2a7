import { addDays } from '../dates';
import type { Draft } from '../draft';
import { createFinding } from '../rules/finding';
import { isBreak, isBreakInside, isConfirmedOff, isWork, listBreaks } from '../shifts';
import type { DatedTimeRange } from '../times';
import type { Shift, TimedShift } from '../types';
import { insertShiftRow, type NewShift, type ShiftPatch, updateShiftRow } from './shiftRows';

/** The breaks inside `shift`; none unless it is work. */
export function listOwnBreaks(draft: Draft, shift: Shift): TimedShift[] {
  return isWork(shift) ? listBreaks(shift, draft.listShifts(shift.employeeId, shift.date)) : [];
}

/** The person's work around a break: on the break's date, or in the night before it. */
export function findContainingWork(
  draft: Draft,
  employeeId: string | null,
  breakRange: DatedTimeRange,
): TimedShift | undefined {
  return [breakRange.date, addDays(breakRange.date, -1)]
    .flatMap((date) => draft.listShifts(employeeId, date).filter(isWork))
    .find((candidate) => isBreakInside(breakRange, candidate));
}

/** Gives a break the date of the work that contains it, or makes it pending when no work does. */
function attachBreakToWork(draft: Draft, breakShift: TimedShift): void {
  const work = findContainingWork(draft, breakShift.employeeId, breakShift);
  updateShiftRow(draft, breakShift.id, work ? { date: work.date } : { status: 'pending' });
}

/** A break after midnight that was entered before its night moves to that night's date. */
function adoptNextDayBreaks(draft: Draft, work: TimedShift): void {
  for (const breakShift of draft.listShifts(work.employeeId, addDays(work.date, 1)).filter(isBreak)) {
    if (isBreakInside(breakShift, work)) attachBreakToWork(draft, breakShift);
  }
}

/** A pending Off is a request, and stays beside the work until it is decided. */
function removeDayOff(draft: Draft, work: Shift): void {
  for (const dayOff of draft.listShifts(work.employeeId, work.date).filter(isConfirmedOff)) {
    draft.deleteRow('shifts', dayOff.id);
    draft.sideEffects.push(createFinding('workReplacesOff', work, { related: [dayOff] }));
  }
}

function removeWorkAndBreaks(draft: Draft, dayOff: Shift): void {
  const related = draft.listShifts(dayOff.employeeId, dayOff.date).filter((shift) => shift.kind !== 'off');
  for (const shift of related) draft.deleteRow('shifts', shift.id);
  if (related.length > 0) draft.sideEffects.push(createFinding('offRemovesShifts', dayOff, { related }));
}

/** A day has one Off. The earlier row stays; it is confirmed if either is, and takes the newer note. */
function mergeDaysOff(draft: Draft, dayOff: Shift): Shift {
  const earlier = draft
    .listShifts(dayOff.employeeId, dayOff.date)
    .find((shift) => shift.kind === 'off' && shift.id !== dayOff.id);
  if (!earlier) return dayOff;
  draft.deleteRow('shifts', dayOff.id);
  const status = isConfirmedOff(dayOff) ? 'confirmed' : earlier.status;
  return updateShiftRow(draft, earlier.id, { status, note: dayOff.note || earlier.note });
}

/** Brings the rest of the day in line with a row that was just written, and returns the row that stands for it. */
function reconcileDay(draft: Draft, shift: Shift): Shift {
  if (shift.kind === 'off') {
    const dayOff = mergeDaysOff(draft, shift);
    if (isConfirmedOff(shift)) removeWorkAndBreaks(draft, dayOff);
    return dayOff;
  }
  if (isBreak(shift)) attachBreakToWork(draft, shift);
  if (isWork(shift)) removeDayOff(draft, shift);
  if (isWork(shift) && shift.crossesMidnight) adoptNextDayBreaks(draft, shift);
  return draft.getRow('shifts', shift.id);
}

/** Adds work, a break or an Off, with the consequences for the rest of that day. */
export function placeShift(draft: Draft, fields: NewShift): Shift {
  return reconcileDay(draft, insertShiftRow(draft, fields));
}

/**
 * Changes a shift, with the consequences for the day that it ends up on. Its breaks follow it.
 * When several shifts move at once, collect each one's `breaks` first: afterwards they cannot be told apart.
 */
export function changeShift(
  draft: Draft,
  id: string,
  patch: ShiftPatch,
  breaks: readonly Shift[] = listOwnBreaks(draft, draft.getRow('shifts', id)),
): Shift {
  const shift = updateShiftRow(draft, id, patch);
  for (const { id: breakId } of breaks) {
    reconcileDay(draft, updateShiftRow(draft, breakId, { employeeId: shift.employeeId, date: shift.date }));
  }
  return reconcileDay(draft, shift);
}

/** Deletes a shift and its breaks. */
export function removeShift(draft: Draft, id: string): void {
  for (const breakShift of listOwnBreaks(draft, draft.getRow('shifts', id)))
    draft.deleteRow('shifts', breakShift.id);
  draft.deleteRow('shifts', id);
}
