import { DAYS_PER_WEEK } from '../../schedule/dates';
import type { Weekday } from '../../schedule/types';
import type { DayExpression, SpokenDate } from '../mentions';

export type ExpressionOf<Kind extends DayExpression['kind']> = Extract<DayExpression, { kind: Kind }>;

const MAX_DAYS_BY_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export function createWeekday(weekday: Weekday): DayExpression {
  return { kind: 'weekday', weekday };
}

/** True when some year has such a date. */
export function isPossibleDate({ day, month = 1 }: SpokenDate): boolean {
  return day >= 1 && day <= (MAX_DAYS_BY_MONTH[month - 1] ?? 0);
}

/** Null unless some year has such a date. */
export function checkDate(date: SpokenDate): SpokenDate | null {
  return isPossibleDate(date) ? date : null;
}

/** True for "Friday" without "this", "next", a week or a date. */
export function isBareWeekday(
  expression: DayExpression,
): expression is { kind: 'weekday'; weekday: Weekday; modifier?: undefined } {
  return expression.kind === 'weekday' && expression.modifier === undefined;
}

/** True for "the 14th" without a month. */
export function isBareDate(
  expression: DayExpression,
): expression is ExpressionOf<'date'> & { month?: undefined } {
  return expression.kind === 'date' && expression.month === undefined;
}

export function isWeekFrame(expression: DayExpression): boolean {
  return (
    expression.kind === 'weekOf' ||
    expression.kind === 'isoWeek' ||
    (expression.kind === 'period' && expression.unit === 'week')
  );
}

/** True for "all week" and "the rest of the week", which do not say which week. */
export function isImpliedWeek(expression: DayExpression): boolean {
  if (expression.kind === 'rest') return isImpliedWeek(expression.frame);
  return expression.kind === 'period' && expression.unit === 'week' && expression.isImplied === true;
}

export function removeFrame(expression: DayExpression): DayExpression {
  return expression.kind === 'within' ? expression.days : expression;
}

/** True when `first` comes before `second` in a week that starts on Monday, or in a month. */
export function isAscending(first: DayExpression, second: DayExpression): boolean {
  const [from, to] = [removeFrame(first), removeFrame(second)];
  if (from.kind === 'weekday' && to.kind === 'weekday') return (from.weekday || 7) < (to.weekday || 7);
  return from.kind === 'date' && to.kind === 'date' && from.day < to.day;
}

/** Gives a bare weekday the week of `source`, and a bare date its month. Returns any other `target` as it is. */
export function inheritFrame(target: DayExpression, source: DayExpression): DayExpression {
  if (source.kind === 'within') {
    const isBare = isWeekFrame(source.frame) ? isBareWeekday(target) : isBareDate(target);
    const areBothRepeats = target.kind === 'repeat' && source.days.kind === 'repeat';
    return isBare || areBothRepeats ? { ...source, days: target } : target;
  }
  if (source.kind === 'date' && source.month !== undefined && isBareDate(target)) {
    return { ...target, month: source.month, year: source.year };
  }
  return target;
}

/** Both ends are included, and the list wraps around the end of the week. */
export function listWeekdaysBetween(from: Weekday, to: Weekday): Weekday[] {
  const length = ((to - from + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length }, (_, index) => ((from + index) % DAYS_PER_WEEK) as Weekday);
}
