import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { selectCheckedWeeks } from './calendarSelectors';
import { useAppSelector, useAppStore } from './hooks';
import { type WeekReview, weekReviewed } from './reviewReducer';
import { reviewWeek } from './weekReview';

/** Half a frame. */
const SLICE_DURATION_MS = 8;

/** Reviews the week on screen after each change. Mount it once; `useWeekReview` reads the result. */
export function useReviewUpdates(): void {
  const store = useAppStore();
  const weeks = useAppSelector(selectCheckedWeeks, shallowEqual);
  const team = useAppSelector((state) => state.team);
  const settings = useAppSelector((state) => state.settings);

  useEffect(() => {
    const [visibleWeek] = weeks;
    if (!visibleWeek) return;
    const steps = reviewWeek(store.getState());
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleSlice = (): void => {
      timer = setTimeout(() => {
        const deadline = performance.now() + SLICE_DURATION_MS;
        let step = steps.next();
        while (!step.done && performance.now() < deadline) step = steps.next();
        if (step.done) store.dispatch(weekReviewed(step.value));
        else scheduleSlice();
      });
    };
    // The change itself is drawn first.
    const frame = requestAnimationFrame(scheduleSlice);
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [store, weeks, team, settings]);
}

/** The latest finished review of the week on screen, or null until there is one. */
export function useWeekReview(): WeekReview | null {
  return useAppSelector(({ review, calendar }) => (review?.firstDate === calendar.firstDate ? review : null));
}
