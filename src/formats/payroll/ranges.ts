import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getFirstDateOfWeek,
  getWeekRange,
  toIsoDate,
  toLocalNoon,
} from '../../schedule/dates';
import type { DateRange, IsoDate, WeekStart } from '../../schedule/types';

const MAX_PAYROLL_DAYS = 366;

interface NamedRange {
  name: 'thisWeek' | 'lastWeek' | 'thisMonth' | 'lastMonth';
  range: DateRange;
}

function getMonthRange(date: IsoDate): DateRange {
  return { from: `${date.slice(0, 7)}-01`, to: toIsoDate(lastDayOfMonth(toLocalNoon(date))) };
}

export function listPayrollRanges(today: IsoDate, weekStart: WeekStart): NamedRange[] {
  const firstDate = getFirstDateOfWeek(today, weekStart);
  const thisMonth = getMonthRange(today);
  return [
    { name: 'thisWeek', range: getWeekRange(firstDate) },
    { name: 'lastWeek', range: getWeekRange(addDays(firstDate, -DAYS_PER_WEEK)) },
    { name: 'thisMonth', range: thisMonth },
    { name: 'lastMonth', range: getMonthRange(addDays(thisMonth.from, -1)) },
  ];
}

export function isPayrollRangeTooLong({ from, to }: DateRange): boolean {
  return countDaysBetween(from, to) + 1 > MAX_PAYROLL_DAYS;
}
