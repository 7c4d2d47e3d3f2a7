import { getEnclosingRange } from '../dates';
import type { Draft } from '../draft';
import type { Edit } from '../plan';
import type { Scope } from '../snapshot';
import type { Shift, TimeRange } from '../types';
import { changeShift, listOwnBreaks, placeShift, removeShift } from './placement';
import { type ShiftPatch, updateShiftRow } from './shiftRows';

/** One person's day in the grid. A null `employeeId` is the row of open shifts. */
export type Cell = Pick<Shift, 'employeeId' | 'date'>;

export type ShiftFormValues = Pick<
  Shift,
  'employeeId' | 'date' | 'kind' | 'start' | 'end' | 'status' | 'note' | 'roleId'
>;

function getCellScope(cells: readonly Cell[]): Scope {
  return {
    range: getEnclosingRange(cells.map((cell) => cell.date)),
    employeeIds: [...new Set(cells.map((cell) => cell.employeeId))],
  };
}

export function createCellEdit<Result>(
  cells: readonly Cell[],
  apply: (draft: Draft) => Result,
): Edit<Result> {
  return { source: 'manual', scope: getCellScope(cells), apply };
}

export function addBreak(draft: Draft, work: Shift, { start, end }: TimeRange): void {
  const { employeeId, date, source, commandId } = work;
  placeShift(draft, { employeeId, date, source, commandId, kind: 'break', start, end });
}

/** `breakRange` is the break of the chosen preset. */
export function addShift(values: ShiftFormValues, breakRange: TimeRange | null = null): Edit<Shift> {
  return createCellEdit([values], (draft) => {
    const shift = placeShift(draft, values);
    if (breakRange) addBreak(draft, shift, breakRange);
    return shift;
  });
}

export function editShift(shift: Shift, patch: ShiftPatch, breakRange: TimeRange | null = null): Edit<Shift> {
  return createCellEdit([shift, { ...shift, ...patch }], (draft) => {
    // A preset's break takes the place of the earlier ones, which would otherwise be left outside the new hours.
    if (breakRange)
      for (const { id } of listOwnBreaks(draft, draft.getRow('shifts', shift.id))) removeShift(draft, id);
    const changedShift = changeShift(draft, shift.id, patch);
    if (breakRange) addBreak(draft, changedShift, breakRange);
    return changedShift;
  });
}

export function deleteShift(shift: Shift): Edit<void> {
  return createCellEdit([shift], (draft) => removeShift(draft, shift.id));
}

/** Confirms a shift together with the breaks inside it. */
export function confirmShift(shift: Shift): Edit<Shift> {
  return createCellEdit([shift], (draft) => {
    const confirmedShift = changeShift(draft, shift.id, { status: 'confirmed' });
    for (const { id } of listOwnBreaks(draft, confirmedShift))
      updateShiftRow(draft, id, { status: 'confirmed' });
    return confirmedShift;
  });
}

/** Also reassigns, when `target` has the shift's own date. */
export function moveShift(shift: Shift, { employeeId, date }: Cell): Edit<Shift> {
  return editShift(shift, { employeeId, date });
}

export function copyShift(shift: Shift, { employeeId, date }: Cell): Edit<Shift> {
  return createCellEdit([shift, { employeeId, date }], (draft) => {
    const original = draft.getRow('shifts', shift.id);
    const breaks = listOwnBreaks(draft, original);
    const { kind, start, end, status, roleId } = original;
    const copy = placeShift(draft, { employeeId, date, kind, start, end, status, roleId });
    for (const breakShift of breaks) addBreak(draft, copy, breakShift);
    return copy;
  });
}

/** The two shifts keep their times and breaks, and swap their people. */
export function exchangeShifts(first: Shift, second: Shift): Edit<void> {
  return createCellEdit([first, second], (draft) => {
    const firstBreaks = listOwnBreaks(draft, draft.getRow('shifts', first.id));
    const secondBreaks = listOwnBreaks(draft, draft.getRow('shifts', second.id));
    changeShift(draft, first.id, { employeeId: second.employeeId }, firstBreaks);
    changeShift(draft, second.id, { employeeId: first.employeeId }, secondBreaks);
  });
}

export function markDayOff({ employeeId, date }: Cell): Edit<Shift> {
  return createCellEdit([{ employeeId, date }], (draft) =>
    placeShift(draft, { employeeId, date, kind: 'off' }),
  );
}
