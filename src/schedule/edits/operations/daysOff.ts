import { isWork } from '../../shifts';
import { placeShift } from '../placement';
import { insertShiftRow } from '../shiftRows';
import { filterByAction, getFormFields, getOrigin, type RequestDraft } from './outcome';

export function applyDaysOff(request: RequestDraft): void {
  const { draft, outcomes } = request;
  const requestedIds = new Set(
    outcomes
      .filter(({ operation }) => operation.action !== 'delete')
      .flatMap(({ written }) => written.map(({ id }) => id)),
  );
  for (const outcome of filterByAction(request, 'set_off')) {
    const { operation } = outcome;
    const { employeeId, date, status } = operation;
    const fields = {
      ...getOrigin(request),
      ...getFormFields(operation),
      kind: 'off',
      employeeId,
      date,
      status,
    } as const;
    const removedWork = status === 'confirmed' ? draft.listShifts(employeeId, date).filter(isWork) : [];
    if (removedWork.some(({ id }) => requestedIds.has(id))) {
      // The request contradicts itself. Both rows stay, so the check reports an error on both lines.
      outcome.written.push(insertShiftRow(draft, fields));
    } else {
      outcome.replaced.push(...removedWork);
      outcome.written.push(placeShift(draft, fields));
    }
  }
}
