import { addDays, DAYS_PER_WEEK } from '../../schedule/dates';
import type { IsoDate } from '../../schedule/types';
import type { DayDuration, DayExpression } from '../mentions';
import { type CalendarContext, listDatesBetween, listDatesFor, splitDate } from './calendar';
import {
  type ExpressionOf,
  inheritFrame,
  isAscending,
  isBareDate,
  isBareWeekday,
  isImpliedWeek,
} from './expressions';
import { resolveEnd, resolveExpression, selectDates } from './resolveExpression';

/** Days, or a run from the first of them (or from today) that `until`, `before` or `duration` ends. */
export interface DaySet {
  days?: DayExpression[];
  /** The last day. */
  until?: DayExpression;
  /** The day after the last. */
  before?: DayExpression;
  duration?: DayDuration;
}

export interface DaySelection extends DaySet {
  within?: DaySet;
  except?: DayExpression[];
}

const EVERY_WEEKEND: DayExpression = { kind: 'repeat', days: 'weekends' };
/** A move between dates that are further apart than this in one month crosses the end of a month instead. */
const MAX_MOVE_WITHIN_MONTH = 20;

function hasEnd({ until, before, duration }: DaySet): boolean {
  return Boolean(until ?? before ?? duration);
}

/** True when `days` picks from a run ("weekdays until the 20th") instead of starting it. */
function isWeeklyPattern(days: readonly DayExpression[]): boolean {
  if (days.length > 1) return days.every((day) => day.kind === 'repeat' || isBareWeekday(day));
  return days.some(
    (day) =>
      day.kind === 'repeat' || day.kind === 'list' || (day.kind === 'range' && isBareWeekday(day.from)),
  );
}

function listRun(
  first: IsoDate,
  { days = [], until, before, duration }: DaySet,
  context: CalendarContext,
): IsoDate[] {
  if (until) {
    // "Until Friday", said on a Friday, ends today.
    const endDates =
      days.length > 0 ? resolveEnd(until, first, context) : resolveExpression(until, context, first);
    return listDatesBetween(first, endDates.at(-1));
  }
  if (before) {
    const [returnDate] = resolveEnd(before, first, context);
    return listDatesBetween(first, returnDate && addDays(returnDate, -1));
  }
  return duration ? listDatesFor(first, duration, context) : [];
}

function resolveInFrame(
  expression: DayExpression,
  within: DaySet | undefined,
  context: CalendarContext,
): IsoDate[] {
  if (!within) return resolveExpression(expression, context);
  if (isImpliedWeek(expression)) return resolveSet(within, context);
  if (hasEnd(within)) return selectDates(expression, resolveSet(within, context), context);
  return (within.days ?? []).flatMap((day) => {
    if (day === expression) return resolveExpression(expression, context);
    // In "next week Monday Ana, Tuesday Ben" the week was found as part of Monday.
    const frame = day.kind === 'within' ? day.frame : day;
    return resolveExpression({ kind: 'within', days: expression, frame }, context);
  });
}

function resolveSet(selection: DaySelection, context: CalendarContext): IsoDate[] {
  const { days = [], until, before, within } = selection;
  const [firstDay] = days;
  if (!firstDay) {
    const frameDates = within ? resolveSet(within, context) : [];
    return hasEnd(selection) ? listRun(frameDates[0] ?? context.today, selection, context) : frameDates;
  }
  if (!hasEnd(selection)) return days.flatMap((day) => resolveInFrame(day, within, context));
  if (isWeeklyPattern(days)) {
    const run = resolveSet({ ...selection, days: [] }, context);
    return days.flatMap((day) => selectDates(day, run, context));
  }

  // In "Monday, and Wednesday to Friday" only the last day starts the run.
  const singleDates = days.slice(0, -1).flatMap((day) => resolveInFrame(day, within, context));
  const lastDay = days.at(-1) ?? firstDay;
  const end = until ?? before;
  const sharesFrame = end && isAscending(lastDay, end) && (until || isBareDate(lastDay));
  const from = sharesFrame ? inheritFrame(lastDay, end) : lastDay;
  if (until) return [...singleDates, ...resolveInFrame({ kind: 'range', from, to: until }, within, context)];
  const [first] = resolveInFrame(from, within, context);
  return first ? [...singleDates, ...listRun(first, selection, context)] : [];
}

/** The dates in ascending order. Empty when the selection names no day, has no end or is too long. */
export function resolveDays(selection: DaySelection, context: CalendarContext): IsoDate[] {
  const dates = [...new Set(resolveSet(selection, context))].sort();
  const exceptedDates = new Set(
    selection.except?.flatMap((day) =>
      selectDates(day.kind === 'weekend' ? EVERY_WEEKEND : day, dates, context),
    ),
  );
  return dates.filter((date) => !exceptedDates.has(date));
}

function resolveNear(
  date: ExpressionOf<'date'>,
  otherDate: IsoDate | undefined,
  context: CalendarContext,
): IsoDate[] {
  if (!otherDate) return [];
  const otherDay = splitDate(otherDate).day;
  const isSameMonth = Math.abs(date.day - otherDay) <= MAX_MOVE_WITHIN_MONTH;
  const earliest = addDays(otherDate, isSameMonth ? 1 - otherDay : -2 * DAYS_PER_WEEK);
  return resolveExpression(date, context, earliest > context.today ? earliest : context.today);
}

/** The two days of a move. The first one's week, and either one's month, frames the other. */
export function resolveMove(
  from: DayExpression,
  to: DayExpression,
  context: CalendarContext,
  within?: DaySet,
): { from: IsoDate; to: IsoDate } | null {
  let [fromDate] = resolveInFrame(from, within, context);
  let [toDate] = resolveInFrame(isBareWeekday(to) ? inheritFrame(to, from) : to, within, context);
  if (!within && isBareDate(from) && to.kind === 'date' && !isBareDate(to)) {
    [fromDate] = resolveNear(from, toDate, context);
  }
  if (!within && isBareDate(to) && !isBareDate(from)) [toDate] = resolveNear(to, fromDate, context);
  return fromDate && toDate ? { from: fromDate, to: toDate } : null;
}
