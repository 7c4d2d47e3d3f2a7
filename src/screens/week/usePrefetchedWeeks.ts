import { useEffect } from 'react';

import { addDays, DAYS_PER_WEEK } from '../../schedule/dates';
import type { IsoDate } from '../../schedule/types';
import { prefetchWeeks } from '../../store/calendarThunks';
import { useAppDispatch } from '../../store/hooks';

/** Loads `weekCount` weeks from `firstDate` in idle time, so that a jump to one of them does not wait for SQLite. */
export function usePrefetchedWeeks(firstDate: IsoDate, weekCount: number): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const firstDates = Array.from({ length: weekCount }, (_, index) =>
      addDays(firstDate, index * DAYS_PER_WEEK),
    );
    const handle = requestIdleCallback(() => {
      // Selecting a week that failed to load reads it again, and reports the failure.
      dispatch(prefetchWeeks(firstDates)).catch(() => undefined);
    });
    return () => cancelIdleCallback(handle);
  }, [dispatch, firstDate, weekCount]);
}
