import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { memoize } from './memoize';
import type { DateRange, IsoDate, Weekday, WeekStart } from './types';

const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** Days since 1970-01-01. A date-only string parses as UTC, which has no clock changes. */
export const toEpochDay = memoize((date: IsoDate): number => Date.parse(date) / MILLISECONDS_PER_DAY);

const fromEpochDay = memoize((epochDay: number): IsoDate =>
  new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10),
);

/** False for a malformed string and for a date that the calendar lacks, such as 30 February. */
export function isValidDate(text: string): boolean {
  const epochDay = /^\d{4}-\d{2}-\d{2}$/.test(text) ? toEpochDay(text) : NaN;
  return !Number.isNaN(epochDay) && fromEpochDay(epochDay) === text;
}

/** The date that the device's calendar shows at `instant`. */
export function toIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Local noon, which exists on every date in every time zone. For pickers and formatters. */
export function toLocalNoon(date: IsoDate): Date {
  return parseISO(`${date}T12:00`);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

export const getWeekday = memoize((date: IsoDate) => new Date(date).getUTCDay() as Weekday);

export function listWeekdays(weekStart: WeekStart): Weekday[] {
  return weekStart === 'mon' ? [1, 2, 3, 4, 5, 6, 0] : [0, 1, 2, 3, 4, 5, 6];
}

export function getFirstDateOfWeek(date: IsoDate, weekStart: WeekStart): IsoDate {
  return addDays(date, -listWeekdays(weekStart).indexOf(getWeekday(date)));
}

export function getWeekRange(firstDate: IsoDate, weekCount = 1): DateRange {
  return { from: firstDate, to: addDays(firstDate, weekCount * DAYS_PER_WEEK - 1) };
}

export function listDates({ from, to }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function isDateInRange(date: IsoDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

export function expandRange({ from, to }: DateRange, dayCount: number): DateRange {
  return { from: addDays(from, -dayCount), to: addDays(to, dayCount) };
}

/** The smallest range that contains every date. */
export function getEnclosingRange(dates: readonly IsoDate[]): DateRange {
  const sortedDates = [...new Set(dates)].sort();
  const [from, to] = [sortedDates.at(0), sortedDates.at(-1)];
  if (from === undefined || to === undefined) throw new RangeError('dates must not be empty');
  return { from, to };
}
