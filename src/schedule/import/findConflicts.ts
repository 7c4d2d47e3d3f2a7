import { expandRange, getEnclosingRange, isDateInRange } from '../dates';
import { groupBy } from '../groupBy';
import { compareShifts, isConfirmedOff, isWork } from '../shifts';
import { intervalsOverlap, toInterval } from '../times';
import type { ShiftSummary } from '../types';

/** Overlapping work, or work on the date of a confirmed Off. A pending Off is only a request. */
function areInConflict(first: ShiftSummary, second: ShiftSummary): boolean {
  if (isWork(first) && isWork(second)) return intervalsOverlap(toInterval(first), toInterval(second));
  const pair = [first, second];
  return first.date === second.date && pair.some(isWork) && pair.some(isConfirmedOff);
}

/**
 * For each of `changedShifts` that must be saved as pending, by its id: the shifts that it conflicts with.
 * Where two of `changedShifts` conflict, work prevails over an Off, and the earlier over the later.
 */
export function findConflicts(
  changedShifts: readonly ShiftSummary[],
  unchangedShifts: readonly ShiftSummary[],
): Map<string, ShiftSummary[]> {
  const conflictsById = new Map<string, ShiftSummary[]>();
  if (changedShifts.length === 0) return conflictsById;
  // A night reaches one day further.
  const range = expandRange(getEnclosingRange(changedShifts.map(({ date }) => date)), 1);
  const nearbyShifts = unchangedShifts.filter(({ date }) => isDateInRange(date, range));
  const unchangedByEmployee = groupBy(nearbyShifts, (shift) => shift.employeeId);
  for (const [employeeId, shifts] of groupBy(changedShifts, (shift) => shift.employeeId)) {
    if (employeeId === null) continue;
    const prevailingShifts = unchangedByEmployee.get(employeeId) ?? [];
    shifts.sort(
      (first, second) => Number(isWork(second)) - Number(isWork(first)) || compareShifts(first, second),
    );
    for (const shift of shifts) {
      const conflicts = prevailingShifts.filter((other) => areInConflict(shift, other));
      if (conflicts.length > 0) conflictsById.set(shift.id, conflicts);
      else if (shift.status === 'confirmed') prevailingShifts.push(shift);
    }
  }
  return conflictsById;
}
