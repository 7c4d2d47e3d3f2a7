import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { NeedCoverage } from '../schedule/coverage';
import type { Finding } from '../schedule/rules/finding';
import type { IsoDate, Shift } from '../schedule/types';
import { databaseLoaded } from './events';

export type Problem = { date: IsoDate } & (
  | { type: 'finding'; finding: Finding }
  | { type: 'pending' | 'unassigned'; shift: Shift }
  | { type: 'understaffed'; coverage: NeedCoverage }
);

export interface WeekReview {
  firstDate: IsoDate;
  problems: Problem[];
  shiftCount: number;
  paidMinutes: number;
  /** Null when nobody who works that week has a pay rate. */
  labourCost: number | null;
}

export const weekReviewed = createAction<WeekReview>('review/weekReviewed');

export function reviewReducer(state: WeekReview | null = null, action: UnknownAction): WeekReview | null {
  if (weekReviewed.match(action)) return action.payload;
  return databaseLoaded.match(action) ? null : state;
}
