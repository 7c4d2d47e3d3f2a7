import { createSelector } from '@reduxjs/toolkit';

import { compareText } from '../schedule/shifts';
import type { Employee } from '../schedule/types';
import type { RootState } from './store';

const selectCollator = createSelector(
  [(state: RootState) => state.settings.uiLang],
  (language) => new Intl.Collator(language, { numeric: true }),
);

function sortByName<Row extends { name: string }>(rows: readonly Row[], collator: Intl.Collator): Row[] {
  return [...rows].sort((first, second) => collator.compare(first.name, second.name));
}

/** By name, archived people included. */
export const selectEmployees = createSelector(
  [(state: RootState) => state.team.employees, selectCollator],
  (employees, collator) => sortByName(employees, collator),
);

export const selectActiveEmployees = createSelector([selectEmployees], (employees) =>
  employees.filter((employee) => !employee.archived),
);

export const selectEmployeesById = createSelector(
  [(state: RootState) => state.team.employees],
  (employees): ReadonlyMap<string, Employee> => new Map(employees.map((employee) => [employee.id, employee])),
);

export function selectEmployee(state: RootState, employeeId: string | null): Employee | null {
  return employeeId === null ? null : (selectEmployeesById(state).get(employeeId) ?? null);
}

export const selectRoles = createSelector(
  [(state: RootState) => state.team.roles, selectCollator],
  (roles, collator) => sortByName(roles, collator),
);

/** By start time. */
export const selectPresets = createSelector([(state: RootState) => state.team.presets], (presets) =>
  [...presets].sort(
    (first, second) => compareText(first.start, second.start) || compareText(first.end, second.end),
  ),
);

/** In the order of the presets, each preset's total before its roles. */
export const selectNeeds = createSelector(
  [(state: RootState) => state.team.needs, selectPresets],
  (needs, presets) =>
    presets.flatMap((preset) =>
      needs
        .filter((need) => need.presetId === preset.id)
        .sort((first, second) => compareText(first.roleId ?? '', second.roleId ?? '')),
    ),
);
