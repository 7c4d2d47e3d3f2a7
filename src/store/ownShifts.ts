import { useMemo } from 'react';

import { readLastImport } from '../db/readLastImport';
import { addDays, getFirstDateOfWeek } from '../schedule/dates';
import { ALL_DATES } from '../schedule/snapshot';
import type { Employee, ImportRecord, Shift } from '../schedule/types';
import { type QueryState, useAppSelector, useQuery, useSnapshot } from './hooks';
import type { AppThunk, RootState } from './store';
import { selectEmployee } from './teamSelectors';

/** Null too when undoing an import has removed that employee. */
export function selectOwnEmployee(state: RootState): Employee | null {
  return selectEmployee(state, state.settings.ownEmployeeId);
}

function loadLastImport(employeeId: string): AppThunk<ImportRecord | null> {
  return (_dispatch, _getState, { database }) =>
    database.runExclusive((sql) => readLastImport(sql, employeeId));
}

export function useLastImport(employeeId: string): ImportRecord | null {
  return useQuery(useMemo(() => loadLastImport(employeeId), [employeeId])).data;
}

/** One person's shifts from this week on, with the night that may reach into it. */
export function useUpcomingShifts(employeeId: string): QueryState<Shift[]> {
  const from = useAppSelector(({ calendar }) =>
    addDays(getFirstDateOfWeek(calendar.today, calendar.weekStart), -1),
  );
  const snapshot = useSnapshot(
    useMemo(() => ({ range: { from, to: ALL_DATES.to }, employeeIds: [employeeId] }), [from, employeeId]),
  );
  return { ...snapshot, data: snapshot.data?.shifts ?? null };
}
