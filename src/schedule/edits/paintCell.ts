import type { Edit } from '../plan';
import { isWork } from '../shifts';
import { hasSameTimes } from '../times';
import type { TimeRange } from '../types';
import { changeShift, placeShift } from './placement';
import { addBreak, type Cell, createCellEdit } from './shiftEdits';

export type Brush = 'off' | 'eraser' | (TimeRange & { breakRange: TimeRange | null });

/** Makes the cell hold the brush and nothing else. In the row of open shifts, each tap adds one more. */
export function paintCell({ employeeId, date }: Cell, brush: Brush): Edit<void> {
  return createCellEdit([{ employeeId, date }], (draft) => {
    const shifts = draft.listShifts(employeeId, date);
    if (brush === 'eraser') {
      for (const shift of shifts) draft.deleteRow('shifts', shift.id);
      return;
    }
    if (brush === 'off') {
      if (employeeId !== null) placeShift(draft, { employeeId, date, kind: 'off' });
      return;
    }

    const replacedShifts = employeeId === null ? [] : shifts.filter((shift) => shift.kind !== 'off');
    const [keptWork, ...otherWork] = replacedShifts.filter(isWork);
    if (keptWork?.status === 'confirmed' && hasSameTimes(keptWork, brush) && otherWork.length === 0) return;
    for (const shift of replacedShifts) if (shift !== keptWork) draft.deleteRow('shifts', shift.id);

    // Reusing the row keeps its note, and lets a receiver see a changed shift instead of a new one.
    const fields = { start: brush.start, end: brush.end, status: 'confirmed' } as const;
    const work = keptWork
      ? changeShift(draft, keptWork.id, fields)
      : placeShift(draft, { ...fields, employeeId, date, kind: 'work' });
    if (brush.breakRange) addBreak(draft, work, brush.breakRange);
  });
}
