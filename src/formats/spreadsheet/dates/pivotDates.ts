import { findWeekday, splitDate } from '../../../requests/days/calendar';
import { narrowByPreferences } from '../../../requests/narrowByPreferences';
import { addDays, DAYS_PER_WEEK, getFirstDateOfWeek, getWeekRange, listDates } from '../../../schedule/dates';
import type { IsoDate } from '../../../schedule/types';
import type { Caption } from './readCaption';
import { buildDate, type DayParts, fitsWeekday, sortByDistance } from './propagateDates';

/** Within this many years either way, a date falls on every weekday. */
const MAX_YEAR_DISTANCE = 6;
/** "April" over 21, 22 … 31, 1 … 20 starts in March. */
const MIN_DAYS_IN_TITLE_MONTH = 20;

/** The dates that a table's most complete day may have, the likeliest first. */
export interface PivotDates {
  dates: IsoDate[];
  isYearInferred: boolean;
}

function listByYear(
  year: number | undefined,
  today: IsoDate,
  listInYear: (year: number) => IsoDate[],
): PivotDates {
  if (year !== undefined) return { dates: listInYear(year), isYearInferred: false };
  const firstYear = splitDate(today).year - MAX_YEAR_DISTANCE;
  const groups = Array.from({ length: 2 * MAX_YEAR_DISTANCE + 1 }, (_, index) =>
    listInYear(firstYear + index),
  );
  const groupsByDate = new Map(groups.map((group) => [group[0] ?? today, group]));
  const dates = sortByDistance([...groupsByDate.keys()], today).flatMap(
    (date) => groupsByDate.get(date) ?? [],
  );
  return { dates, isYearInferred: true };
}

/** A year that stands alone in a title: "Rota 2027". */
function findStandaloneYear(captions: readonly Caption[]): number | undefined {
  return captions.find(({ year, month }) => year !== undefined && month === undefined)?.year;
}

/** For days that have a month. A title's year counts unless it comes with a month that the table lacks. */
export function listDatesOfMonthDay(
  pivot: DayParts,
  days: readonly DayParts[],
  captions: readonly Caption[],
  today: IsoDate,
): PivotDates {
  const { day = 1, month = 1 } = pivot;
  const caption = captions.find(
    (title) =>
      title.year !== undefined &&
      title.month !== undefined &&
      days.some((other) => other.month === title.month),
  );
  // 28 December under "January 2027" is in 2026.
  const captionYear = caption?.year && caption.year + Math.round(((caption.month ?? month) - month) / 13);
  return listByYear(pivot.year ?? captionYear ?? findStandaloneYear(captions), today, (year) => [
    buildDate(year, month, day),
  ]);
}

function getIsoWeekStart(year: number, isoWeek: number): IsoDate {
  return addDays(getFirstDateOfWeek(buildDate(year, 1, 4), 'mon'), (isoWeek - 1) * DAYS_PER_WEEK);
}

function listDatesInIsoWeek(day: number, captions: readonly Caption[], today: IsoDate): PivotDates | null {
  const isoWeek = captions.find((caption) => caption.isoWeek !== undefined)?.isoWeek;
  if (isoWeek === undefined) return null;
  const pivotDates = listByYear(findStandaloneYear(captions), today, (year) =>
    listDates(getWeekRange(getIsoWeekStart(year, isoWeek))).filter((date) => splitDate(date).day === day),
  );
  return pivotDates.dates.length > 0 ? pivotDates : null;
}

/** For days that are numbers, from the month or the week in a title. */
export function listDatesOfDayNumber(
  days: readonly DayParts[],
  isSequence: boolean,
  captions: readonly Caption[],
  today: IsoDate,
): PivotDates | null {
  const numbers = days.flatMap(({ day }) => day ?? []);
  const [firstNumber = 1] = numbers;
  const [caption] = narrowByPreferences(
    captions.filter(({ month }) => month !== undefined),
    [({ day }) => day === undefined || day === firstNumber],
  );
  if (caption?.month === undefined) return listDatesInIsoWeek(firstNumber, captions, today);

  const { month, day, hasLaterMonth } = caption;
  const wrapIndex = isSequence
    ? numbers.findIndex((number, index) => number < (numbers[index - 1] ?? 0))
    : -1;
  const laterNumbers = wrapIndex < 0 ? [] : numbers.slice(wrapIndex);
  const isFirstMonthCertain =
    laterNumbers.length === 0 || firstNumber === 1 || hasLaterMonth || day === firstNumber;
  const startsEarlier =
    day === undefined ? laterNumbers.length >= MIN_DAYS_IN_TITLE_MONTH : laterNumbers.includes(day);
  const likelyMonths = startsEarlier ? [month - 1, month] : [month, month - 1];
  return listByYear(caption.year ?? findStandaloneYear(captions), today, (year) =>
    (isFirstMonthCertain ? [month] : likelyMonths).map((firstMonth) =>
      buildDate(year, firstMonth, firstNumber),
    ),
  );
}

function findWeekStart(
  caption: Caption,
  year: number,
  days: readonly DayParts[],
  isSequence: boolean,
): IsoDate {
  const { day, month, isoWeek = 1, isEnd } = caption;
  const date =
    day !== undefined && month !== undefined ? buildDate(year, month, day) : getIsoWeekStart(year, isoWeek);
  // The title's date is one of the table's days, where the table has its weekday.
  const isInTable = isSequence && days.some((parts) => fitsWeekday(parts, date));
  return isEnd || isInTable ? addDays(date, 1 - DAYS_PER_WEEK) : date;
}

/** The first day of a table of weekdays in the seven days from `earliest`. A list's week starts at `earliest`. */
export function listWeekdayDates(
  days: readonly DayParts[],
  isSequence: boolean,
  earliest: IsoDate,
): IsoDate[] {
  return isSequence ? (days[0]?.weekdays ?? []).map((weekday) => findWeekday(weekday, earliest)) : [earliest];
}

/** For days that are weekdays, from a date or a week number in a title. */
export function listDatesOfWeekday(
  days: readonly DayParts[],
  isSequence: boolean,
  captions: readonly Caption[],
  today: IsoDate,
): PivotDates | null {
  const caption = captions.find(({ day, isoWeek }) => day !== undefined || isoWeek !== undefined);
  if (!caption) return null;
  const year =
    caption.year ??
    captions.find(
      (title) =>
        title.year !== undefined && (title.month ?? caption.month) === (caption.month ?? title.month),
    )?.year;
  const {
    dates: [earliest = today],
    isYearInferred,
  } = listByYear(year, today, (candidate) => [findWeekStart(caption, candidate, days, isSequence)]);
  return { dates: listWeekdayDates(days, isSequence, earliest), isYearInferred };
}
