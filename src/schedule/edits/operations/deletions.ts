import {
  changeRequestedShift,
  collectBreaks,
  filterByAction,
  type OperationOutcome,
  type RequestDraft,
  type ShiftWithBreaks,
} from './outcome';

export interface Deletion extends ShiftWithBreaks {
  outcome: OperationOutcome;
}

/** The saved rows that each `delete` names. A break inside named work is listed with that work. */
export function listDeletions(request: RequestDraft): Deletion[] {
  const { draft } = request;
  return filterByAction(request, 'delete').flatMap((outcome) => {
    const { employeeId, date, targetShiftId } = outcome.operation;
    const deletions = draft
      .listShifts(employeeId, date)
      .filter(({ id }) => targetShiftId === undefined || id === targetShiftId)
      .map((shift) => ({ ...collectBreaks(draft, shift), outcome }));
    return deletions.filter(({ shift }) => !deletions.some(({ breaks }) => breaks.includes(shift)));
  });
}

/** A shift in `handedOverIds` has left the person's day already, and stays with its receiver. */
export function applyDeletions(
  request: RequestDraft,
  deletions: readonly Deletion[],
  handedOverIds: ReadonlySet<string>,
): void {
  const { draft } = request;
  for (const deletion of deletions) {
    const { outcome, shift, breaks } = deletion;
    outcome.replaced.push(shift);
    if (handedOverIds.has(shift.id) || !draft.findRow('shifts', shift.id)) continue;
    if (outcome.operation.status === 'pending') {
      outcome.written.push(changeRequestedShift(request, deletion, { status: 'pending' }));
    } else {
      for (const { id } of [shift, ...breaks]) draft.deleteRow('shifts', id);
    }
  }
}
