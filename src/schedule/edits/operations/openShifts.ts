import type { Draft } from '../../draft';
import { groupBy } from '../../groupBy';
import { compareShifts, isWork } from '../../shifts';
import { hasSameTimes } from '../../times';
import type { Operation, Shift } from '../../types';

/**
 * For a person without work that day: the open shifts with the hours of their new work, or any open shift when
 * somebody covers for them, since theirs may have become one. Of equal open shifts it lists one.
 */
export function listFillableOpenShifts(draft: Draft, operation: Operation): Shift[] {
  const { action, mode, employeeId, date, movedShiftId } = operation;
  const isNewWork = action === 'set_shift' && movedShiftId === undefined;
  const isCover = action === 'swap' && mode === 'reassign';
  if (!(isNewWork || isCover) || draft.listShifts(employeeId, date).some(isWork)) return [];

  const openShifts = draft
    .listShifts(null, date)
    .filter((shift) => isWork(shift) && (isCover || hasSameTimes(shift, operation)))
    .sort(compareShifts);
  return [...groupBy(openShifts, ({ start, end, roleId }) => `${start} ${end} ${roleId}`).values()].flatMap(
    (equalShifts) => equalShifts.slice(0, 1),
  );
}
