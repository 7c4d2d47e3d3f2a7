import { addDays, getFirstDateOfWeek, getWeekRange } from '../../schedule/dates';
import type { IncomingSchedule } from '../../schedule/import/incomingSchedule';
import type { DateRange, WeekStart } from '../../schedule/types';

const MIDWEEK_OFFSET = 3;

/** The calendar page that opens after an import: the one with most of the file's first seven days. */
export function getLandingWeek({ range }: IncomingSchedule, weekStart: WeekStart): DateRange {
  const midweekDate = addDays(range.from, MIDWEEK_OFFSET);
  return getWeekRange(getFirstDateOfWeek(midweekDate <= range.to ? midweekDate : range.from, weekStart));
}
