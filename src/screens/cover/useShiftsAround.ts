import { useMemo } from 'react';

import { getFirstDateOfWeek } from '../../schedule/dates';
import type { IsoDate, Shift } from '../../schedule/types';
import { listCachedWeeks } from '../../store/calendarReducer';
import { loadShiftsAround } from '../../store/calendarThunks';
import { useQuery } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { useValueAtOpening } from '../shared/useValueAtOpening';

/** The rows of the weeks around `date`, or null unless all of those are loaded. */
function listLoadedRows({ calendar }: RootState, date: IsoDate): (readonly Shift[])[] | null {
  const weeks = listCachedWeeks(getFirstDateOfWeek(date, calendar.weekStart)).map(
    (firstDate) => calendar.weeks[firstDate],
  );
  return weeks.every((week) => week !== undefined) ? weeks.flatMap((week) => [...week.values()]) : null;
}

/** The shifts that the rules need for `date`. Loaded weeks are there in the first render, also in a preloaded sheet. */
export function useShiftsAround(date: IsoDate): { shifts: Shift[] | null; hasFailed: boolean } {
  const loadedRows = useValueAtOpening((state) => listLoadedRows(state, date));
  const loadedShifts = useMemo(() => loadedRows?.flat(), [loadedRows]);
  const { data, hasFailed } = useQuery(
    useMemo(() => (loadedRows ? null : loadShiftsAround(date)), [loadedRows, date]),
  );
  return { shifts: loadedShifts ?? data, hasFailed };
}
