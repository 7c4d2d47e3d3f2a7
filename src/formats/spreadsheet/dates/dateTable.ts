import { findDate, splitDate } from '../../../requests/days/calendar';
import { addDays, countDaysBetween, getWeekday, isValidDate } from '../../../schedule/dates';
import type { IsoDate, Weekday } from '../../../schedule/types';
import { type Cell, formatAddress } from '../grid/grid';
import { isDescending } from '../layouts/dayAxis';
import type { DateOrder, ParseContext, Table, TableDay } from '../types';
import {
  listDatesOfDayNumber,
  listDatesOfMonthDay,
  listDatesOfWeekday,
  listWeekdayDates,
  type PivotDates,
} from './pivotDates';
import { type Caption, readCaption } from './readCaption';
import { buildDate, type DayParts, fitsWeekday, propagateDates } from './propagateDates';

/** The answer is a date in the month of the day at `cell`, or that day's date. Its key is the cell's address. */
export type DateQuestion = { cell: Cell } & ({ kind: 'month' } | { kind: 'week'; weekday: Weekday });

export interface DatedTable {
  table: Table;
  /** A day that the calendar lacks, such as 30 February, is absent. */
  datesByDay: Map<TableDay, IsoDate>;
  isYearInferred: boolean;
}

export interface DatingOptions {
  context: ParseContext;
  order: DateOrder;
  answers: Readonly<Partial<Record<string, IsoDate>>>;
  /** The titles of the whole sheet, and its name. */
  sheetCaptions: readonly string[];
  /** The table above, on the same sheet. */
  previous: DatedTable | undefined;
}

function countParts({ day, month, year }: DayParts): number {
  return [day, month, year].filter((part) => part !== undefined).length;
}

/** A wrong weekday outweighs any number of gaps, such as a 1 after a 30 in a month of 31 days. */
function scoreMismatch(days: readonly DayParts[], dates: readonly (IsoDate | null)[]): number {
  return days.reduce((mismatchScore, parts, index) => {
    const [previous, date] = [dates[index - 1], dates[index]];
    if (!date) return mismatchScore;
    const hasGap =
      index > 0 && parts.month === undefined && (!previous || countDaysBetween(previous, date) !== 1);
    return mismatchScore + (fitsWeekday(parts, date) ? 0 : days.length) + Number(hasGap);
  }, 0);
}

/** Under a table of other people it is the same period again. Under one of the same people it is the next. */
function continuePrevious(
  table: Table,
  days: readonly DayParts[],
  pivot: DayParts,
  previous: DatedTable,
): PivotDates | null {
  const previousNames = new Set(previous.table.records.map(({ person }) => person.name));
  const isSameTeam =
    table.records.filter(({ person }) => previousNames.has(person.name)).length * 2 > table.records.length;
  const previousDates = [...previous.datesByDay.values()].sort();
  const [first, last] = [previousDates[0], previousDates.at(-1)];
  if (!first || !last) return null;
  const earliest = isSameTeam ? addDays(last, 1) : first;
  const { isYearInferred } = previous;
  if (pivot.day !== undefined)
    return { dates: [findDate({ day: pivot.day }, earliest) ?? earliest], isYearInferred };
  // Without a title such as "Week 2", the same people's second table may be the evenings of the same week.
  if (isSameTeam && !table.captions.some((caption) => /\p{Nd}/u.test(caption))) return null;
  return { dates: listWeekdayDates(days, table.isSequence, earliest), isYearInferred };
}

function findPivotDates(
  table: Table,
  days: readonly DayParts[],
  pivot: DayParts,
  options: DatingOptions,
): PivotDates | null {
  const { context, order, previous } = options;
  const readCaptions = (texts: readonly string[]): Caption[] =>
    texts.map((text) => readCaption(text, context, order));
  if (pivot.year !== undefined) return listDatesOfMonthDay(pivot, days, [], context.today);
  const [ownCaptions, sheetCaptions] = [readCaptions(table.captions), readCaptions(options.sheetCaptions)];
  const captions = [...ownCaptions, ...sheetCaptions];
  if (pivot.month !== undefined) return listDatesOfMonthDay(pivot, days, captions, context.today);

  const listDates = pivot.day === undefined ? listDatesOfWeekday : listDatesOfDayNumber;
  if (!previous) return listDates(days, table.isSequence, captions, context.today);
  const sheetYears = sheetCaptions.filter(({ month }) => month === undefined).map(({ year }) => ({ year }));
  return (
    listDates(days, table.isSequence, [...ownCaptions, ...sheetYears], context.today) ??
    continuePrevious(table, days, pivot, previous)
  );
}

function readAnswer(answer: IsoDate | undefined, pivot: DayParts): PivotDates | null {
  if (answer === undefined) return null;
  const { year, month, day } = splitDate(answer);
  return { dates: [buildDate(year, month, pivot.day ?? day)], isYearInferred: false };
}

function listDaysInOrder({ days, isSequence }: Table): TableDay[] {
  return isSequence && isDescending(days.map(({ label }) => label)) ? [...days].reverse() : days;
}

function listDayParts(days: readonly TableDay[], order: DateOrder): (DayParts & { cell: Cell })[] {
  const hasMonths = days.filter(({ label }) => label[order].month !== undefined).length * 2 > days.length;
  return days.map(({ cell, label }) =>
    label.monthAsWeekday === undefined || hasMonths
      ? { ...label[order], weekdays: label.weekdays, cell }
      : { day: label[order].day, weekdays: [label.monthAsWeekday], cell },
  );
}

/** Gives each day of `table` its date, or asks for what the sheet does not say. */
export function dateTable(table: Table, options: DatingOptions): DatedTable | DateQuestion {
  const tableDays = listDaysInOrder(table);
  const days = listDayParts(tableDays, options.order);
  const pivot = days.reduce((best, parts) => (countParts(parts) > countParts(best) ? parts : best));
  const chooseDates = (pivotDates: readonly IsoDate[]): (IsoDate | null)[] => {
    let best = { dates: [] as (IsoDate | null)[], mismatchScore: Infinity };
    for (const pivotDate of pivotDates) {
      const dates = propagateDates(days, days.indexOf(pivot), pivotDate, table.isSequence);
      const mismatchScore = scoreMismatch(days, dates);
      if (mismatchScore < best.mismatchScore) best = { dates, mismatchScore };
      if (mismatchScore === 0) break;
    }
    return best.dates;
  };

  const pivotDates =
    findPivotDates(table, days, pivot, options) ??
    readAnswer(options.answers[formatAddress(pivot.cell)], pivot);
  if (!pivotDates) {
    if (pivot.day !== undefined) return { kind: 'month', cell: pivot.cell };
    const [date] = chooseDates(listWeekdayDates(days, true, options.context.today));
    return { kind: 'week', cell: pivot.cell, weekday: getWeekday(date ?? options.context.today) };
  }
  const dates = chooseDates(pivotDates.dates);
  const datesByDay = new Map(
    tableDays.flatMap((day, index) => {
      const date = dates[index];
      return date && isValidDate(date) ? [[day, date] as const] : [];
    }),
  );
  return { table, datesByDay, isYearInferred: pivotDates.isYearInferred };
}
