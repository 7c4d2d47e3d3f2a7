import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getFirstDateOfWeek,
  getWeekday,
  getWeekRange,
  listDates,
} from '../../schedule/dates';
import type { IsoDate } from '../../schedule/types';
import type { DayExpression } from '../mentions';
import {
  addDuration,
  type CalendarContext,
  describesDate,
  findDate,
  findDateOnWeekday,
  findWeekday,
  getFirstDateOfMonth,
  getLastDateOfMonth,
  isWorkday,
  listDatesBetween,
  listDatesFor,
  MONTHS_PER_YEAR,
  splitDate,
} from './calendar';
import {
  type ExpressionOf,
  isBareDate,
  isBareWeekday,
  listWeekdaysBetween,
  removeFrame,
} from './expressions';
import { getWeekendDays } from './regions';

function listMonths(year: number, month: number, monthCount = 1): IsoDate[] {
  return listDates({
    from: getFirstDateOfMonth(year, month),
    to: getLastDateOfMonth(year, month + monthCount - 1),
  });
}

function listWeek(date: IsoDate, { weekStart }: CalendarContext): IsoDate[] {
  return listDates(getWeekRange(getFirstDateOfWeek(date, weekStart)));
}

/** The first such week that is not over. Week 1 is the one, from Monday, that contains 4 January. */
function listIsoWeek(week: number, today: IsoDate): IsoDate[] {
  const { year } = splitDate(today);
  const range = [year, year + 1]
    .map((candidateYear) =>
      getWeekRange(addDays(getFirstDateOfWeek(`${candidateYear}-01-04`, 'mon'), (week - 1) * DAYS_PER_WEEK)),
    )
    .find(({ to }) => to >= today);
  return range ? listDates(range) : [];
}

function listWeekend(firstDate: IsoDate): IsoDate[] {
  return [firstDate, addDays(firstDate, 1)];
}

function listWeekendStarts(dates: readonly IsoDate[], context: CalendarContext): IsoDate[] {
  return dates.filter((date) => getWeekday(date) === getWeekendDays(context)[0]);
}

/** All days of a week, month or year, past ones included. */
function listFrameDates(frame: DayExpression, context: CalendarContext, earliest = context.today): IsoDate[] {
  if (frame.kind === 'month') {
    const { year, month } = splitDate(earliest);
    return listMonths(frame.year ?? (frame.month < month ? year + 1 : year), frame.month);
  }
  if (frame.kind !== 'period') return resolveExpression(frame, context, earliest);
  const { year, month } = splitDate(context.today);
  if (frame.unit === 'week') return listWeek(addDays(context.today, frame.offset * DAYS_PER_WEEK), context);
  return frame.unit === 'month'
    ? listMonths(year, month + frame.offset)
    : listMonths(year + frame.offset, 1, MONTHS_PER_YEAR);
}

function selectRepeats(
  { days, interval = 1, count }: ExpressionOf<'repeat'>,
  dates: readonly IsoDate[],
  context: CalendarContext,
): IsoDate[] {
  const matches = dates.filter((date) => {
    if (date < context.today) return false;
    if (Array.isArray(days)) return days.includes(getWeekday(date));
    return days === 'all' || isWorkday(date, context) === (days === 'workdays');
  });
  const cycleLength = days === 'all' ? 1 : DAYS_PER_WEEK;
  return matches.filter((date) => {
    const cycleIndex = Math.floor(countDaysBetween(matches[0] ?? date, date) / cycleLength);
    return cycleIndex % interval === 0 && (count === undefined || cycleIndex < count * interval);
  });
}

function selectNth(
  { ordinal, unit }: Pick<ExpressionOf<'nth'>, 'ordinal' | 'unit'>,
  dates: readonly IsoDate[],
  context: CalendarContext,
): IsoDate[] {
  const index = ordinal > 0 ? ordinal - 1 : ordinal;
  if (unit === 'week') return dates.slice(index * DAYS_PER_WEEK).slice(0, DAYS_PER_WEEK);
  if (unit === 'weekend') {
    return listWeekendStarts(dates, context).slice(index).slice(0, 1).flatMap(listWeekend);
  }
  const matches = dates.filter(
    (date) => unit === 'day' || (unit === 'workday' ? isWorkday(date, context) : getWeekday(date) === unit),
  );
  return matches.slice(index).slice(0, 1);
}

/** The days of `to`, as the end of a run that starts on `first`. "Monday to Monday" ends a week later. */
export function resolveEnd(to: DayExpression, first: IsoDate, context: CalendarContext): IsoDate[] {
  return resolveExpression(to, context, to.kind === 'weekday' ? addDays(first, 1) : first);
}

/** "The 28th to 2 April" starts on the last 28th before its end. */
function resolveStart(
  { from, to }: ExpressionOf<'range'>,
  context: CalendarContext,
  earliest: IsoDate,
): IsoDate | undefined {
  const [first] = resolveExpression(from, context, earliest);
  if (!isBareDate(from) || removeFrame(to).kind !== 'date') return first;
  return selectDates(from, listRange(first, to, context), context).at(-1);
}

function listRange(first: IsoDate | undefined, to: DayExpression, context: CalendarContext): IsoDate[] {
  return first ? listDatesBetween(first, resolveEnd(to, first, context).at(-1)) : [];
}

/** The days that `expression` means among `dates`. An expression that is complete in itself ignores `dates`. */
export function selectDates(
  expression: DayExpression,
  dates: readonly IsoDate[],
  context: CalendarContext,
): IsoDate[] {
  switch (expression.kind) {
    case 'weekday':
      return dates.filter((date) => describesDate(expression, date));
    case 'date': {
      const matches = dates.filter((date) => describesDate(expression, date));
      return matches.length > 0 || isBareDate(expression) ? matches : resolveExpression(expression, context);
    }
    case 'weekend':
      return listWeekendStarts(dates, context).flatMap(listWeekend);
    case 'repeat':
      return selectRepeats(expression, dates, context);
    case 'list':
      return expression.items.flatMap((item) => selectDates(item, dates, context));
    case 'offset':
      return selectDates(expression.base, dates, context).map((date) =>
        addDuration(date, expression.duration, context),
      );
    case 'following':
      return selectDates(expression.earliest, dates, context).flatMap((date) =>
        resolveExpression(expression.day, context, date),
      );
    case 'range': {
      const { from, to } = expression;
      if (isBareWeekday(from) && isBareWeekday(to) && dates.length > DAYS_PER_WEEK) {
        return selectRepeats(
          { kind: 'repeat', days: listWeekdaysBetween(from.weekday, to.weekday) },
          dates,
          context,
        );
      }
      return listRange(selectDates(from, dates, context)[0], to, context);
    }
    default:
      return resolveExpression(expression, context);
  }
}

/**
 * Selects from the days of `frame`. When the result is over, it selects from the frame's next occurrence
 * instead: "Monday this week", said on a Sunday, can only mean tomorrow.
 */
function selectUpcoming(
  frame: DayExpression,
  context: CalendarContext,
  select: (dates: IsoDate[]) => IsoDate[],
): IsoDate[] {
  const dates = listFrameDates(frame, context);
  const selected = select(dates);
  const upcoming = selected.filter((date) => date >= context.today);
  const lastDate = dates.at(-1);
  if (upcoming.length > 0 || selected.length === 0 || !lastDate) return upcoming;
  return select(listFrameDates(frame, { ...context, today: addDays(lastDate, 1) }));
}

/** The days that `expression` means. A weekday, date or month is the first such on or after `earliest`. */
export function resolveExpression(
  expression: DayExpression,
  context: CalendarContext,
  earliest = context.today,
): IsoDate[] {
  const { today } = context;
  switch (expression.kind) {
    case 'relative':
      return [addDays(today, expression.dayOffset)];
    case 'weekday':
    case 'weekend': {
      const start = expression.modifier === 'next' && earliest === today ? addDays(today, 1) : earliest;
      if (expression.kind === 'weekday') return [findWeekday(expression.weekday, start)];
      return listWeekend(findWeekday(getWeekendDays(context)[0], start));
    }
    case 'date': {
      const date = findDateOnWeekday(expression, earliest) ?? findDate(expression, earliest);
      return date ? [date] : [];
    }
    case 'month':
    case 'period':
      return listFrameDates(expression, context, earliest).filter((date) => date >= today);
    case 'weekOf':
      return resolveExpression(expression.day, context, earliest).flatMap((date) => listWeek(date, context));
    case 'isoWeek':
      return listIsoWeek(expression.week, today);
    case 'rest':
      return resolveExpression(expression.frame, context);
    case 'repeat': {
      // Without a count or a frame nothing says when the repetition ends.
      const count = (expression.count ?? 0) * DAYS_PER_WEEK;
      const first = expression.days === 'weekends' ? findWeekday(getWeekendDays(context)[0], today) : today;
      return selectRepeats(expression, listDatesFor(first, { count, unit: 'day' }, context), context);
    }
    case 'within': {
      const { days, frame } = expression;
      const isThisWeek = frame.kind === 'period' && frame.unit === 'week' && frame.offset === 0;
      if (isThisWeek && days.kind === 'weekend') return resolveExpression(days, context);
      return selectUpcoming(frame, context, (dates) => selectDates(days, dates, context));
    }
    case 'nth':
      return selectUpcoming(expression.frame, context, (dates) => selectNth(expression, dates, context));
    case 'nthList':
      return selectUpcoming(expression.frame, context, (dates) =>
        expression.ordinals.flatMap((ordinal) =>
          selectNth({ ordinal, unit: expression.unit }, dates, context),
        ),
      );
    case 'offset':
      return resolveExpression(expression.base, context).map((date) =>
        addDuration(date, expression.duration, context),
      );
    case 'following':
      return resolveExpression(expression.earliest, context).flatMap((date) =>
        resolveExpression(expression.day, context, date),
      );
    case 'range':
      return listRange(resolveStart(expression, context, earliest), expression.to, context);
    case 'list':
      return expression.items.flatMap((item) => resolveExpression(item, context, earliest)).sort();
  }
}
