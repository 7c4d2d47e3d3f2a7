import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshToday } from '../../store/calendarThunks';
import { useAppDispatch } from '../../store/hooks';

const REFRESH_INTERVAL_MS = 60_000;

/** Moves the mark on today when midnight passes, in the foreground or the background. */
export function useTodayRefresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const updateToday = (): void => void dispatch(refreshToday());
    const timer = setInterval(updateToday, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch]);
}
