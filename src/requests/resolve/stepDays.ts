import { addDays, countDaysBetween, DAYS_PER_WEEK, getFirstDateOfWeek } from '../../schedule/dates';
import type { IsoDate } from '../../schedule/types';
import { isBareWeekday, removeFrame } from '../days/expressions';
import { resolveDays, resolveMove, type DaySet } from '../days/resolveDays';
import type { DayExpression, DayPart } from '../mentions';
import { isPeriod, isSingleDay } from '../pattern';
import { listRunLabels, type DayRun, type Step } from '../plan/step';
import type { Label } from '../plan/vocabulary';
import { findMention, type Scope } from './scope';

export interface StepDay {
  date: IsoDate;
  /** The mentions that name this date. */
  labels: Label[];
  /** True when the words name several dates, as "all next week" does. */
  isInSet?: boolean;
  dayPart?: DayPart;
  /** In a move: the date that the shift leaves. */
  sourceDate?: IsoDate;
  /** The same weekday a week later, where speakers disagree on which is meant. */
  alternativeDate?: IsoDate;
}

function getExpression(scope: Scope, label: Label | undefined): DayExpression | undefined {
  return findMention(scope, label, 'day')?.expression;
}

function toDaySet(scope: Scope, runs: readonly DayRun[]): DaySet | undefined {
  if (runs.length === 0) return undefined;
  const findBound = (keyword: string): Label | undefined =>
    runs.find((run) => run.bound?.keyword === keyword)?.bound?.label;
  const days = runs.flatMap((run) => getExpression(scope, run.first) ?? []);
  const until = getExpression(scope, findBound('until'));
  // In "12日から15日まで" the word for "until" closes a range that has its own start.
  if (days.length === 0 && until && removeFrame(until).kind === 'range') return { days: [until] };
  return {
    days,
    until,
    before: getExpression(scope, findBound('before')),
    duration: findMention(scope, findBound('for'), 'dayCount')?.duration,
  };
}

function listExceptions(scope: Scope, runs: readonly DayRun[]): DayExpression[] {
  return runs.flatMap(({ first, bound }) => {
    const [from, to] = [getExpression(scope, first), getExpression(scope, bound?.label)];
    return from && to ? { kind: 'range', from, to } : (from ?? to ?? []);
  });
}

/** "Friday" said on a Friday, and "next Friday" while that is still in this week. */
function findAlternativeDate(scope: Scope, run: DayRun, date: IsoDate): IsoDate | undefined {
  const { today, weekStart } = scope.context;
  const expression = getExpression(scope, run.first);
  if (run.bound || expression?.kind !== 'weekday') return undefined;
  const isGuess =
    expression.modifier === 'next'
      ? getFirstDateOfWeek(date, weekStart) <= today
      : expression.modifier === undefined && date === today;
  return isGuess ? addDays(date, DAYS_PER_WEEK) : undefined;
}

function isRepeat(expression: DayExpression): boolean {
  return expression.kind === 'repeat' && !expression.count;
}

/** A week beside bare weekdays, or a span beside a repeat, frames them even if the plan omits `within`. */
function separateFrame(scope: Scope, step: Step): Pick<Step, 'days' | 'within'> {
  const startsWithDay = (run: DayRun, test: (expression: DayExpression) => boolean): boolean => {
    const expression = getExpression(scope, run.first);
    return expression !== undefined && test(expression);
  };
  const [frame, secondFrame] = step.days.filter(
    (run) => !startsWithDay(run, isBareWeekday) && !startsWithDay(run, isRepeat),
  );
  if (step.within.length > 0 || step.days.length < 2 || !frame || secondFrame) return step;
  const days = step.days.filter((run) => run !== frame);
  const isSpan = frame.bound !== undefined || !startsWithDay(frame, isSingleDay);
  const isFramed =
    (!frame.bound && startsWithDay(frame, isPeriod)) ||
    (isSpan && days.every((run) => startsWithDay(run, isRepeat)));
  return isFramed ? { days, within: [frame] } : step;
}

function resolveMoveDays(scope: Scope, step: Step): StepDay[] {
  const [source, destination] = step.days.map((run) => findMention(scope, run.first, 'day'));
  // "From 20 to 22 January" is found as one range.
  const { from, to } =
    !destination && source?.expression.kind === 'range'
      ? source.expression
      : { from: source?.expression, to: destination?.expression };
  if (!from || !to) return [];
  const move = resolveMove(from, to, scope.context, toDaySet(scope, step.within));
  const labels = listRunLabels([...step.days, ...step.within]);
  return move ? [{ date: move.to, sourceDate: move.from, labels, dayPart: destination?.dayPart }] : [];
}

/** Empty when no day was said, or when what was said names no date. */
export function resolveStepDays(scope: Scope, step: Step): StepDay[] {
  if (step.action === 'move') return resolveMoveDays(scope, step);
  const { days, within } = separateFrame(scope, step);
  const limits = { within: toDaySet(scope, within), except: listExceptions(scope, step.except) };
  return days.flatMap((run) =>
    resolveDays({ ...toDaySet(scope, [run]), ...limits }, scope.context).map((date, _index, dates) => ({
      date,
      isInSet: dates.length > 1,
      labels: listRunLabels([run, ...within, ...step.except]),
      dayPart: findMention(scope, run.first, 'day')?.dayPart,
      alternativeDate: within.length === 0 ? findAlternativeDate(scope, run, date) : undefined,
    })),
  );
}

/** The dates that "same as Monday" or "same as this week" can mean for a shift on `date`, likeliest first. */
export function listCopyDates(scope: Scope, step: Step, date: IsoDate): IsoDate[] {
  const expression = getExpression(scope, step.like?.day);
  if (!expression) return [date];
  const dates = resolveDays({ days: [expression] }, scope.context);
  if (isBareWeekday(expression)) {
    const framedDates = resolveDays(
      { days: [expression], within: toDaySet(scope, step.within) },
      scope.context,
    );
    return [...framedDates, ...dates, ...dates.map((upcoming) => addDays(upcoming, -DAYS_PER_WEEK))];
  }
  if (expression.kind !== 'period' || expression.unit !== 'week') return dates;
  const { today, weekStart } = scope.context;
  const weekOffset = countDaysBetween(
    getFirstDateOfWeek(date, weekStart),
    getFirstDateOfWeek(today, weekStart),
  );
  return [addDays(date, weekOffset + expression.offset * DAYS_PER_WEEK)];
}
