import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { type DayCoverage, getDayCoverage } from '../schedule/coverage';
import {
  addDays,
  DAYS_PER_WEEK,
  getEnclosingRange,
  getFirstDateOfWeek,
  getWeekRange,
  isDateInRange,
  listDates,
} from '../schedule/dates';
import type { Cell } from '../schedule/edits/shiftEdits';
import { groupBy } from '../schedule/groupBy';
import { sumPaidMinutes } from '../schedule/paidTime';
import { checkShifts } from '../schedule/rules/checkShifts';
import type { Finding } from '../schedule/rules/finding';
import { getRuleRange, listRelatedShifts } from '../schedule/rules/relatedShifts';
import type { RuleSettings } from '../schedule/settings';
import type { Employee, IsoDate, Shift } from '../schedule/types';
import { listCachedWeeks, type WeekShifts } from './calendarReducer';
import type { RootState } from './store';
import {
  selectEmployee,
  selectEmployees,
  selectEmployeesById,
  selectNeeds,
  selectPresets,
} from './teamSelectors';

const NO_SHIFTS: readonly Shift[] = [];
const NO_FINDINGS: readonly Finding[] = [];
const EMPTY_WEEK: WeekShifts = new Map();

export function selectFirstDate(state: RootState): string {
  return state.calendar.firstDate;
}

export const selectWeekDates = createSelector([selectFirstDate], (firstDate) =>
  listDates(getWeekRange(firstDate)),
);

function selectWeek(state: RootState): WeekShifts {
  return state.calendar.weeks[state.calendar.firstDate] ?? EMPTY_WEEK;
}

const listWeekShifts = weakMapMemoize((week: WeekShifts): readonly Shift[] => [...week.values()].flat());

export function selectWeekShifts(state: RootState): readonly Shift[] {
  return listWeekShifts(selectWeek(state));
}

/** The shifts of the week on screen and of the weeks loaded around it. */
export const selectLoadedShifts = createSelector(
  [(state: RootState) => state.calendar.weeks, selectFirstDate],
  (weeks, firstDate): readonly Shift[] =>
    listCachedWeeks(firstDate).flatMap((date) => listWeekShifts(weeks[date] ?? EMPTY_WEEK)),
);

/** Open shifts (null) if there are any, then active people and archived ones with shifts this week. */
export const selectRowIds = createSelector(
  [selectEmployees, selectWeek],
  (employees, week): (string | null)[] => [
    ...(week.has(null) ? [null] : []),
    ...employees
      .filter((employee) => !employee.archived || week.has(employee.id))
      .map((employee) => employee.id),
  ],
);

export function selectRowShifts(state: RootState, employeeId: string | null): readonly Shift[] {
  return selectWeek(state).get(employeeId) ?? NO_SHIFTS;
}

/** The person's shifts in the week that contains the cell, which may be a loaded week beside the one on screen. */
export function selectShiftsAroundCell(
  { calendar }: RootState,
  { employeeId, date }: Cell,
): readonly Shift[] {
  return calendar.weeks[getFirstDateOfWeek(date, calendar.weekStart)]?.get(employeeId) ?? NO_SHIFTS;
}

// These caches are keyed by a row's array, which an edit replaces only for the people that it touches.
const sumRowMinutes = weakMapMemoize(sumPaidMinutes);

const checkRow = weakMapMemoize(
  (
    shifts: readonly Shift[],
    employee: Employee | null,
    settings: RuleSettings,
    ...earlierWeeks: (readonly Shift[])[]
  ): readonly Finding[] => {
    const range = getEnclosingRange(shifts.map((shift) => shift.date));
    const relatedShifts = listRelatedShifts(
      [...earlierWeeks.flat(), ...shifts],
      getRuleRange(range, settings),
    );
    const findings = checkShifts(employee, relatedShifts, settings).filter(({ date }) =>
      isDateInRange(date, range),
    );
    return findings.length > 0 ? findings : NO_FINDINGS;
  },
);

const selectEarlierFirstDates = createSelector([selectFirstDate], (firstDate) =>
  [-2, -1].map((weekOffset) => addDays(firstDate, weekOffset * DAYS_PER_WEEK)),
);

/** The week on screen, then the earlier weeks that its findings depend on. An unloaded one is undefined. */
export function selectCheckedWeeks(state: RootState): (WeekShifts | undefined)[] {
  return [selectFirstDate(state), ...selectEarlierFirstDates(state)].map(
    (date) => state.calendar.weeks[date],
  );
}

export function selectRowMinutes(state: RootState, employeeId: string | null): number {
  return sumRowMinutes(selectRowShifts(state, employeeId));
}

/** A finding carries the date of its latest shift, so later weeks cannot add one to this week. */
export function selectRowFindings(state: RootState, employeeId: string | null): readonly Finding[] {
  const shifts = selectRowShifts(state, employeeId);
  if (shifts.length === 0) return NO_FINDINGS;
  const earlierWeeks = selectEarlierFirstDates(state).map(
    (date) => state.calendar.weeks[date]?.get(employeeId) ?? NO_SHIFTS,
  );
  return checkRow(shifts, selectEmployee(state, employeeId), state.settings, ...earlierWeeks);
}

export interface RowPreview {
  /** Saved shifts that the proposal changes or removes. */
  replacedIds: ReadonlySet<string>;
  proposedShifts: readonly Shift[];
}

export const selectRowPreviews = createSelector(
  [(state: RootState) => state.calendar.previewChanges],
  (changes) => {
    const replaced = groupBy(
      changes.flatMap(({ before }) => before ?? []),
      (shift) => shift.employeeId,
    );
    const proposed = groupBy(
      changes.flatMap(({ after }) => after ?? []),
      (shift) => shift.employeeId,
    );
    return new Map<string | null, RowPreview>(
      [...proposed.keys(), ...replaced.keys()].map((employeeId) => [
        employeeId,
        {
          replacedIds: new Set(replaced.get(employeeId)?.map((shift) => shift.id)),
          proposedShifts: proposed.get(employeeId) ?? NO_SHIFTS,
        },
      ]),
    );
  },
);

/** All that one row of the grid draws. */
export interface GridRowState {
  /** Null for the row of open shifts. */
  employeeId: string | null;
  employee: Employee | null;
  dates: readonly IsoDate[];
  shifts: readonly Shift[];
  paidMinutes: number;
  findings: readonly Finding[];
  preview: RowPreview | undefined;
  focusedDate: IsoDate | null;
}

/** Returns a new object each time; compare it with `shallowEqual`. */
export function selectGridRow(state: RootState, employeeId: string | null): GridRowState {
  const { focusedCell } = state.calendar;
  return {
    employeeId,
    employee: selectEmployee(state, employeeId),
    dates: selectWeekDates(state),
    shifts: selectRowShifts(state, employeeId),
    paidMinutes: selectRowMinutes(state, employeeId),
    findings: selectRowFindings(state, employeeId),
    preview: selectRowPreviews(state).get(employeeId),
    focusedDate: focusedCell?.employeeId === employeeId ? focusedCell.date : null,
  };
}

export const selectWeekCoverage = createSelector(
  [selectWeekShifts, selectWeekDates, selectPresets, selectNeeds, selectEmployeesById],
  (shifts, dates, presets, needs, employeesById): DayCoverage[] => {
    const shiftsByDate = groupBy(shifts, (shift) => shift.date);
    return dates.map((date) =>
      getDayCoverage(date, shiftsByDate.get(date) ?? NO_SHIFTS, { presets, needs, employeesById }),
    );
  },
);
