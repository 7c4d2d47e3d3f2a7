import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  isValidDate,
  listDates,
} from '../../schedule/dates';
import type { IsoDate, Weekday } from '../../schedule/types';
import type { DayDuration, DayExpression, RequestContext, SpokenDate } from '../mentions';
import { getWeekendDays } from './regions';

export type CalendarContext = Pick<RequestContext, 'today' | 'weekStart' | 'language' | 'region'>;

/** The longest run of days that one step of a request may cover. */
export const MAX_DAY_COUNT = 366;
export const MONTHS_PER_YEAR = 12;
export const MAX_MONTH_LENGTH = 31;
/** Long enough to reach the next 29 February. */
const MAX_SEARCHED_MONTHS = 4 * MONTHS_PER_YEAR;

export function splitDate(date: IsoDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8)) };
}

/** `month` may lie outside 1 to 12, and then counts on into another year. */
export function getFirstDateOfMonth(year: number, month: number): IsoDate {
  return new Date(Date.UTC(year, month - 1)).toISOString().slice(0, 10);
}

export function getLastDateOfMonth(year: number, month: number): IsoDate {
  return addDays(getFirstDateOfMonth(year, month + 1), -1);
}

function getDateInMonth(year: number, month: number, day: number): IsoDate | null {
  const date = getFirstDateOfMonth(year, month).slice(0, 8) + String(day).padStart(2, '0');
  return isValidDate(date) ? date : null;
}

/** Empty when an end is missing, when `to` is before `from`, or when the run exceeds `MAX_DAY_COUNT`. */
export function listDatesBetween(from: IsoDate | undefined, to: IsoDate | undefined): IsoDate[] {
  if (!from || !to || to < from || countDaysBetween(from, to) >= MAX_DAY_COUNT) return [];
  return listDates({ from, to });
}

/** The first `weekday` on or after `earliest`. */
export function findWeekday(weekday: Weekday, earliest: IsoDate): IsoDate {
  return addDays(earliest, (weekday - getWeekday(earliest) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** The first such date on or after `earliest`, or the date itself when its year was said. */
export function findDate({ day, month, year }: SpokenDate, earliest: IsoDate): IsoDate | null {
  if (year !== undefined && month !== undefined) return getDateInMonth(year, month, day);
  const start = splitDate(earliest);
  const step = month === undefined ? 1 : MONTHS_PER_YEAR;
  for (let offset = 0; offset <= MAX_SEARCHED_MONTHS; offset += step) {
    const date = getDateInMonth(start.year, (month ?? start.month) + offset, day);
    if (date && date >= earliest) return date;
  }
  return null;
}

/** Of the next two dates that "Thursday the 18th" can mean, the first that is a Thursday. Null when a month was said. */
export function findDateOnWeekday({ day, month, weekday }: SpokenDate, earliest: IsoDate): IsoDate | null {
  if (month !== undefined || weekday === undefined) return null;
  const first = findDate({ day }, earliest);
  const second = first && findDate({ day }, addDays(first, 1));
  return [first, second].find((date) => date && getWeekday(date) === weekday) ?? null;
}

/** True when `expression` is a weekday or a calendar date that `date` has. */
export function describesDate(expression: DayExpression, date: IsoDate): boolean {
  if (expression.kind === 'weekday') return expression.weekday === getWeekday(date);
  if (expression.kind !== 'date') return false;
  const { year, month, day } = splitDate(date);
  return (
    expression.day === day && (expression.month ?? month) === month && (expression.year ?? year) === year
  );
}

export function isWorkday(date: IsoDate, context: CalendarContext): boolean {
  return !getWeekendDays(context).includes(getWeekday(date));
}

export function addDuration(date: IsoDate, { count, unit }: DayDuration, context: CalendarContext): IsoDate {
  if (unit === 'day') return addDays(date, count);
  if (unit === 'month') {
    const { year, month, day } = splitDate(date);
    return getDateInMonth(year, month + count, day) ?? getLastDateOfMonth(year, month + count);
  }
  let result = date;
  for (let remaining = count; remaining > 0;) {
    result = addDays(result, 1);
    if (isWorkday(result, context)) remaining--;
  }
  return result;
}

/** The days that `duration` covers when it starts on `first`. */
export function listDatesFor(first: IsoDate, duration: DayDuration, context: CalendarContext): IsoDate[] {
  if (duration.unit !== 'workday') {
    return listDatesBetween(first, addDays(addDuration(first, duration, context), -1));
  }
  const last = addDuration(addDays(first, -1), duration, context);
  return listDatesBetween(first, last).filter((date) => isWorkday(date, context));
}
