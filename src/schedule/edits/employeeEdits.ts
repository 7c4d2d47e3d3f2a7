import { listDates, toIsoDate } from '../dates';
import { toNameKey } from '../names';
import type { Edit } from '../plan';
import { isWork } from '../shifts';
import { ALL_DATES, type Scope } from '../snapshot';
import { toInstants } from '../times';
import type { DateRange, Shift, ShiftStatus } from '../types';
import { type EmployeePatch, insertEmployeeRow, updateEmployeeRow } from './employeeRows';
import { changeShift, placeShift, removeShift } from './placement';

export type UpcomingShiftAction = 'open' | 'keep' | 'delete';

/** Skips a name that is on the team, and restores an archived person instead of creating a duplicate. */
export function addEmployees(names: readonly string[]): Edit<void> {
  return {
    source: 'manual',
    scope: {},
    apply(draft) {
      // Active people come last, so they win a name that an archived person also has.
      const employees = draft
        .listRows('employees')
        .sort((first, second) => Number(second.archived) - Number(first.archived));
      const employeesByName = new Map(employees.map((employee) => [toNameKey(employee.name), employee]));
      for (const name of names) {
        const existingEmployee = employeesByName.get(toNameKey(name));
        if (existingEmployee) updateEmployeeRow(draft, existingEmployee.id, { archived: false });
        else insertEmployeeRow(draft, { name });
      }
    },
  };
}

export function editEmployee(employeeId: string, patch: EmployeePatch): Edit {
  return {
    source: 'manual',
    scope: { employeeIds: [employeeId] },
    apply: (draft) => updateEmployeeRow(draft, employeeId, patch),
  };
}

/** Work that has started is not upcoming: its hours belong in the payroll. */
export function listUpcomingWork(shifts: readonly Shift[], now: Date): Shift[] {
  return shifts.filter(isWork).filter((work) => toInstants(work).start > now);
}

export function getUpcomingScope(employeeId: string, now: Date): Scope {
  return { employeeIds: [employeeId], range: { from: toIsoDate(now), to: ALL_DATES.to } };
}

export function archiveEmployee(
  employeeId: string,
  now: Date,
  upcomingShiftAction: UpcomingShiftAction,
): Edit<void> {
  const today = toIsoDate(now);
  return {
    source: 'manual',
    scope: { ...getUpcomingScope(employeeId, now), employeeIds: [employeeId, null] },
    apply(draft) {
      updateEmployeeRow(draft, employeeId, { archived: true });
      if (upcomingShiftAction === 'keep') return;
      for (const work of listUpcomingWork(draft.listShifts(employeeId), now)) {
        if (upcomingShiftAction === 'open') changeShift(draft, work.id, { employeeId: null });
        else removeShift(draft, work.id);
      }
      for (const shift of draft.listShifts(employeeId))
        if (shift.date > today) draft.deleteRow('shifts', shift.id);
    },
  };
}

export function addTimeOff(employeeId: string, range: DateRange, status: ShiftStatus): Edit<void> {
  return {
    source: 'manual',
    scope: { employeeIds: [employeeId], range },
    apply(draft) {
      for (const date of listDates(range)) placeShift(draft, { employeeId, date, kind: 'off', status });
    },
  };
}
