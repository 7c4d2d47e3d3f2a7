import {
  addDays,
  expandRange,
  getEnclosingRange,
  getFirstDateOfWeek,
  getWeekRange,
  isDateInRange,
} from '../dates';
import type { RuleSettings } from '../settings';
import { isWork } from '../shifts';
import type { DateRange, IsoDate, Shift } from '../types';

const HOURS_PER_DAY = 24;

/** The whole weeks of `range`, and the dates on which a shift can start that is too close to one in it. */
export function getRuleRange(range: DateRange, { weekStart, minRestHours }: RuleSettings): DateRange {
  const restRange = expandRange(range, 1 + Math.ceil(minRestHours / HOURS_PER_DAY));
  const firstWeek = getWeekRange(getFirstDateOfWeek(range.from, weekStart));
  const lastWeek = getWeekRange(getFirstDateOfWeek(range.to, weekStart));
  return getEnclosingRange([restRange.from, restRange.to, firstWeek.from, lastWeek.to]);
}

/**
 * One person's shifts in `getRuleRange(range)` and in the runs of working days that continue it. Checking only
 * these gives the same findings for the shifts in `range` as checking all, at a fraction of the cost.
 */
export function listRelatedShifts(shifts: readonly Shift[], ruleRange: DateRange): Shift[] {
  const hasWork = (date: IsoDate): boolean => shifts.some((shift) => shift.date === date && isWork(shift));
  const relatedRange = { ...ruleRange };
  while (hasWork(relatedRange.from)) relatedRange.from = addDays(relatedRange.from, -1);
  while (hasWork(relatedRange.to)) relatedRange.to = addDays(relatedRange.to, 1);
  return shifts.filter((shift) => isDateInRange(shift.date, relatedRange));
}
