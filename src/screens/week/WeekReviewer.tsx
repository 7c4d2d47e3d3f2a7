import { useReviewUpdates } from '../../store/useWeekReview';

/** A component of its own, so that the hook's subscriptions render nothing else. */
export function WeekReviewer(): null {
  useReviewUpdates();
  return null;
}
