import { listDates } from '../dates';
import { toNameKey } from '../names';
import type { Edit } from '../plan';
import { isWork } from '../shifts';
import { ALL_DATES, type Scope } from '../snapshot';
import type { DateRange, IsoDate, ShiftStatus } from '../types';
import { type EmployeePatch, insertEmployeeRow, updateEmployeeRow } from './employeeRows';
import { changeShift, placeShift } from './placement';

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

export function getUpcomingScope(employeeId: string, today: IsoDate): Scope {
  return { employeeIds: [employeeId], range: { from: today, to: ALL_DATES.to } };
}

export function archiveEmployee(
  employeeId: string,
  today: IsoDate,
  upcomingShiftAction: UpcomingShiftAction,
): Edit<void> {
  return {
    source: 'manual',
    scope: { ...getUpcomingScope(employeeId, today), employeeIds: [employeeId, null] },
    apply(draft) {
      updateEmployeeRow(draft, employeeId, { archived: true });
      if (upcomingShiftAction === 'keep') return;
      if (upcomingShiftAction === 'open') {
        for (const work of draft.listShifts(employeeId).filter(isWork)) {
          if (work.date >= today) changeShift(draft, work.id, { employeeId: null });
        }
      }
      for (const shift of draft.listShifts(employeeId))
        if (shift.date >= today) draft.deleteRow('shifts', shift.id);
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
