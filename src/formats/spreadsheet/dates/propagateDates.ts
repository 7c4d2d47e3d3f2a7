import { findWeekday, getFirstDateOfMonth, splitDate } from '../../../requests/days/calendar';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekday } from '../../../schedule/dates';
import type { IsoDate, Weekday } from '../../../schedule/types';
import type { DateParts } from '../types';

export interface DayParts extends DateParts {
  weekdays: readonly Weekday[];
}

/** A `day` past the end of the month counts on into the next one. */
export function buildDate(year: number, month: number, day: number): IsoDate {
  return addDays(getFirstDateOfMonth(year, month), day - 1);
}

export function sortByDistance(dates: readonly IsoDate[], target: IsoDate): IsoDate[] {
  const getDistance = (date: IsoDate): number => Math.abs(countDaysBetween(target, date));
  return [...dates].sort((first, second) => getDistance(first) - getDistance(second));
}

export function fitsWeekday({ weekdays }: Pick<DayParts, 'weekdays'>, date: IsoDate): boolean {
  return weekdays.length === 0 || weekdays.includes(getWeekday(date));
}

/**
 * The date of `parts` that is nearest to `neighbour`, or null when the calendar lacks it. `direction` is
 * 1 after the neighbour, -1 before it, and 0 in a list, whose days are in its month or the week from it on.
 */
function findNearbyDate(parts: DayParts, neighbour: IsoDate, direction: number): IsoDate | null {
  const { day, month, year, weekdays } = parts;
  if (day === undefined) {
    const earliest = addDays(neighbour, direction < 0 ? -DAYS_PER_WEEK : direction);
    return (
      sortByDistance(
        weekdays.map((weekday) => findWeekday(weekday, earliest)),
        neighbour,
      )[0] ?? null
    );
  }
  const near = splitDate(neighbour);
  const isFixed = month === undefined ? direction === 0 : year !== undefined;
  const candidates = (isFixed ? [0] : [0, 1, -1]).map((offset) =>
    month === undefined
      ? buildDate(near.year, near.month + offset, day)
      : buildDate(year ?? near.year + offset, month, day),
  );
  const [date] = sortByDistance(candidates, neighbour);
  return date && splitDate(date).day === day ? date : null;
}

/** The date of each of `days`, given that the one at `pivotIndex` is on or near `pivotDate`. */
export function propagateDates(
  days: readonly DayParts[],
  pivotIndex: number,
  pivotDate: IsoDate,
  isSequence: boolean,
): (IsoDate | null)[] {
  const dateFromPivot = (part: readonly DayParts[], direction: number): (IsoDate | null)[] => {
    let neighbour = pivotDate;
    return part.map((parts) => {
      const date = findNearbyDate(parts, neighbour, isSequence ? direction : 0);
      if (date && (isSequence || parts.month !== undefined)) neighbour = date;
      return date;
    });
  };
  return [
    ...dateFromPivot(days.slice(0, pivotIndex).reverse(), -1).reverse(),
    ...dateFromPivot(days.slice(pivotIndex, pivotIndex + 1), 0),
    ...dateFromPivot(days.slice(pivotIndex + 1), 1),
  ];
}
