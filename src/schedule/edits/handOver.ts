import type { Edit } from '../plan';
import type { Shift } from '../types';
import { changeShift } from './placement';

/** Gives `shifts` to `employeeId`, or makes them open for null, before `edit` would remove them. One undo step. */
export function handOverBefore<Result>(
  edit: Edit<Result>,
  shifts: readonly Shift[],
  employeeId: string | null,
): Edit<Result> {
  const { employeeIds } = edit.scope;
  return {
    ...edit,
    scope: { ...edit.scope, employeeIds: employeeIds && [...employeeIds, employeeId] },
    apply(draft, settings) {
      for (const shift of shifts) changeShift(draft, shift.id, { employeeId });
      return edit.apply(draft, settings);
    },
  };
}
