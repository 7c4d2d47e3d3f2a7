import { useEffect, useState } from 'react';

import { useAppSelector, useAppStore } from './hooks';
import { reviewWeek, type WeekReview } from './weekReview';

/** The latest finished review of the week on screen, or null until there is one. */
export function useWeekReview(): WeekReview | null {
  const store = useAppStore();
  const firstDate = useAppSelector((state) => state.calendar.firstDate);
  const weeks = useAppSelector((state) => state.calendar.weeks);
  const team = useAppSelector((state) => state.team);
  const settings = useAppSelector((state) => state.settings);
  const [review, setReview] = useState<WeekReview | null>(null);

  useEffect(() => {
    if (!weeks[firstDate]) return;
    const slices = reviewWeek(store.getState());
    const runSlice = (): void => {
      const slice = slices.next();
      if (slice.done) setReview(slice.value);
      else timer = setTimeout(runSlice);
    };
    let timer = setTimeout(runSlice);
    return () => clearTimeout(timer);
  }, [store, firstDate, weeks, team, settings]);

  return review?.firstDate === firstDate ? review : null;
}
