import { readShifts } from '../db/readSnapshot';
import { getFirstDateOfWeek, getWeekRange, toIsoDate } from '../schedule/dates';
import type { Cell } from '../schedule/edits/shiftEdits';
import type { IsoDate, Shift } from '../schedule/types';
import {
  cellFocused,
  listCachedWeeks,
  listKeptWeeks,
  prefetchRequested,
  todayChanged,
  weekLoaded,
  weekSelected,
} from './calendarReducer';
import type { AppThunk } from './store';

/** Resolves false when no week is missing. It dispatches inside the queue, so no commit falls between read and store. */
export function loadNextMissingWeek(): AppThunk<boolean> {
  return (dispatch, getState, { database }) =>
    database.runExclusive(async (sql) => {
      const { calendar } = getState();
      const firstDate = listKeptWeeks(calendar).find((date) => !calendar.weeks[date]);
      if (firstDate === undefined) return false;
      dispatch(weekLoaded({ firstDate, shifts: await readShifts(sql, { range: getWeekRange(firstDate) }) }));
      return true;
    });
}

/** One week a task, so that an edit or another week change waits for one read at most. */
export function loadMissingWeeks(): AppThunk {
  return async (dispatch) => {
    let hasLoadedWeek = true;
    while (hasLoadedWeek) hasLoadedWeek = await dispatch(loadNextMissingWeek());
  };
}

/** Loads these weeks, and keeps them until the next call. */
export function prefetchWeeks(firstDates: readonly IsoDate[]): AppThunk {
  return (dispatch) => {
    dispatch(prefetchRequested(firstDates));
    return dispatch(loadMissingWeeks());
  };
}

/** The shifts of the weeks that cover the rules' window around `date`. It reads only those that are not loaded. */
export function loadShiftsAround(date: IsoDate): AppThunk<Shift[]> {
  return (_dispatch, getState, { database }) =>
    database.runExclusive(async (sql) => {
      const { weeks, weekStart } = getState().calendar;
      const shiftGroups: (readonly Shift[])[] = [];
      for (const firstDate of listCachedWeeks(getFirstDateOfWeek(date, weekStart))) {
        const loadedWeek = weeks[firstDate];
        if (loadedWeek) shiftGroups.push(...loadedWeek.values());
        else shiftGroups.push(await readShifts(sql, { range: getWeekRange(firstDate) }));
      }
      return shiftGroups.flat();
    });
}

/** Selects and loads the week that contains `date`. */
export function showWeek(date: IsoDate): AppThunk {
  return (dispatch) => {
    dispatch(weekSelected(date));
    return dispatch(loadMissingWeeks());
  };
}

/** Selects and loads a cell's week, and focuses the cell. */
export function showCell({ employeeId, date }: Cell): AppThunk {
  return (dispatch) => {
    dispatch(weekSelected(date));
    dispatch(cellFocused({ employeeId, date }));
    return dispatch(loadMissingWeeks());
  };
}

export function refreshToday(): AppThunk {
  return async (dispatch, getState, { device }) => {
    const today = toIsoDate(device.getNow());
    if (today !== getState().calendar.today) dispatch(todayChanged(today));
  };
}
