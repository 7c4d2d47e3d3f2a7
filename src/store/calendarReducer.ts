import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { addDays, DAYS_PER_WEEK, getFirstDateOfWeek, getWeekRange, isDateInRange } from '../schedule/dates';
import type { Cell } from '../schedule/edits/shiftEdits';
import { groupBy } from '../schedule/groupBy';
import { compareShifts } from '../schedule/shifts';
import type { IsoDate, RowChange, Shift, WeekStart } from '../schedule/types';
import { changesCommitted, databaseLoaded, settingsChanged } from './events';

/** One week's shifts in `compareShifts` order, by employee id. The key null holds the open shifts. */
export type WeekShifts = ReadonlyMap<string | null, readonly Shift[]>;

interface CalendarState {
  today: IsoDate;
  weekStart: WeekStart;
  /** The first date of the week on screen. */
  firstDate: IsoDate;
  /** The loaded weeks by first date: at most those of `listKeptWeeks`. */
  weeks: Record<IsoDate, WeekShifts>;
  /** The first dates of further weeks that one tap can select. */
  prefetchedWeeks: readonly IsoDate[];
  /** The cell that the grid scrolls to and outlines. */
  focusedCell: Cell | null;
  /** Uncommitted changes that the grid draws as ghost blocks. */
  previewChanges: RowChange<Shift>[];
}

const initialState: CalendarState = {
  today: '1970-01-05',
  weekStart: 'mon',
  firstDate: '1970-01-05',
  weeks: {},
  prefetchedWeeks: [],
  focusedCell: null,
  previewChanges: [],
};

/** Any date in the week. */
export const weekSelected = createAction<IsoDate>('calendar/weekSelected');
export const weekLoaded = createAction<{ firstDate: IsoDate; shifts: Shift[] }>('calendar/weekLoaded');
export const prefetchRequested = createAction<readonly IsoDate[]>('calendar/prefetchRequested');
export const todayChanged = createAction<IsoDate>('calendar/todayChanged');
export const cellFocused = createAction<Cell | null>('calendar/cellFocused');
export const previewChanged = createAction<RowChange<Shift>[]>('calendar/previewChanged');

/** Two weeks on each side cover the rules' window, and make the next week change immediate. */
const CACHED_WEEK_OFFSETS = [0, -1, 1, -2, 2];

/** The first dates of the weeks around `firstDate`, nearest first. */
export function listCachedWeeks(firstDate: IsoDate): IsoDate[] {
  return CACHED_WEEK_OFFSETS.map((offset) => addDays(firstDate, offset * DAYS_PER_WEEK));
}

/** The first dates of the weeks to keep loaded, in the order to load them. */
export function listKeptWeeks({ firstDate, today, weekStart, prefetchedWeeks }: CalendarState): IsoDate[] {
  return [...listCachedWeeks(firstDate), getFirstDateOfWeek(today, weekStart), ...prefetchedWeeks];
}

function evictWeeks(state: CalendarState): CalendarState {
  const keptWeeks = listKeptWeeks(state);
  const weeks = Object.fromEntries(Object.entries(state.weeks).filter(([key]) => keptWeeks.includes(key)));
  return { ...state, weeks };
}

/** Untouched people keep their array, and an untouched week its map, so their rows do not render again. */
function patchWeek(week: WeekShifts, firstDate: IsoDate, changes: readonly RowChange<Shift>[]): WeekShifts {
  const range = getWeekRange(firstDate);
  const isInWeek = (shift: Shift | null): shift is Shift =>
    shift !== null && isDateInRange(shift.date, range);
  const removedShifts = changes.map((change) => change.before).filter(isInWeek);
  const addedShifts = changes.map((change) => change.after).filter(isInWeek);
  if (removedShifts.length + addedShifts.length === 0) return week;

  const removedIds = new Set(removedShifts.map((shift) => shift.id));
  const addedByEmployee = groupBy(addedShifts, (shift) => shift.employeeId);
  const patchedWeek = new Map(week);
  for (const employeeId of new Set([...removedShifts, ...addedShifts].map((shift) => shift.employeeId))) {
    const keptShifts = (week.get(employeeId) ?? []).filter((shift) => !removedIds.has(shift.id));
    const shifts = [...keptShifts, ...(addedByEmployee.get(employeeId) ?? [])].sort(compareShifts);
    if (shifts.length > 0) patchedWeek.set(employeeId, shifts);
    else patchedWeek.delete(employeeId);
  }
  return patchedWeek;
}

function showWeekOf(state: CalendarState, date: IsoDate): CalendarState {
  return evictWeeks({ ...state, firstDate: getFirstDateOfWeek(date, state.weekStart), focusedCell: null });
}

function changeWeekStart(state: CalendarState, weekStart: WeekStart): CalendarState {
  const showsToday = isDateInRange(state.today, getWeekRange(state.firstDate));
  const midweekDate = addDays(state.firstDate, 3);
  return showWeekOf(
    { ...state, weekStart, weeks: {}, prefetchedWeeks: [] },
    showsToday ? state.today : midweekDate,
  );
}

/** A plain reducer: Immer would proxy and freeze every loaded shift. */
export function calendarReducer(state: CalendarState = initialState, action: UnknownAction): CalendarState {
  if (databaseLoaded.match(action)) {
    const { settings, today } = action.payload;
    return showWeekOf({ ...initialState, today, weekStart: settings.weekStart }, today);
  }
  if (settingsChanged.match(action)) {
    const { weekStart = state.weekStart } = action.payload;
    return weekStart === state.weekStart ? state : changeWeekStart(state, weekStart);
  }
  if (changesCommitted.match(action)) {
    const { shifts } = action.payload.changes;
    const weeks = Object.entries(state.weeks).map(
      ([firstDate, week]) => [firstDate, patchWeek(week, firstDate, shifts)] as const,
    );
    return {
      ...state,
      weeks: Object.fromEntries(weeks),
      focusedCell: null,
      previewChanges: initialState.previewChanges,
    };
  }
  if (weekLoaded.match(action)) {
    const { firstDate, shifts } = action.payload;
    if (!listKeptWeeks(state).includes(firstDate)) return state;
    const week = groupBy(shifts, (shift) => shift.employeeId);
    for (const employeeShifts of week.values()) employeeShifts.sort(compareShifts);
    return { ...state, weeks: { ...state.weeks, [firstDate]: week } };
  }
  if (weekSelected.match(action)) return showWeekOf(state, action.payload);
  if (prefetchRequested.match(action)) return evictWeeks({ ...state, prefetchedWeeks: action.payload });
  if (todayChanged.match(action)) return { ...state, today: action.payload };
  if (cellFocused.match(action)) return { ...state, focusedCell: action.payload };
  if (previewChanged.match(action)) return { ...state, previewChanges: action.payload };
  return state;
}
