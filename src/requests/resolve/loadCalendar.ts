import { DAYS_PER_WEEK, expandRange, getEnclosingRange } from '../../schedule/dates';
import type { ShiftSummary } from '../../schedule/types';
import type { LoadShifts } from '../proposal';
import type { ExpandedStep } from './expandSteps';
import type { Scope } from './scope';
import { listCopyDates } from './stepDays';

/** Shifts this close to a request's dates tell a person's usual hours. */
const CALENDAR_MARGIN_DAYS = 2 * DAYS_PER_WEEK;

export async function loadCalendar(
  scope: Scope,
  steps: readonly ExpandedStep[],
  loadShifts: LoadShifts,
): Promise<readonly ShiftSummary[]> {
  const { draft, context } = scope;
  const employeeIds = new Set([
    ...steps.flatMap(({ people }) => people.flatMap((person) => person.employeeId ?? [])),
    ...draft.mentions.flatMap((mention) => (mention.type === 'person' ? mention.employeeIds : [])),
    ...Object.values(draft.answers).flatMap((answer) =>
      answer.kind === 'person' ? (answer.employeeId ?? []) : [],
    ),
  ]);
  if (steps.length === 0 || employeeIds.size === 0) return [];
  const dates = steps.flatMap(({ step, days }) =>
    days.flatMap(({ date, sourceDate = date }) => [date, sourceDate, ...listCopyDates(scope, step, date)]),
  );
  return loadShifts(
    [...employeeIds],
    expandRange(getEnclosingRange([context.today, ...dates]), CALENDAR_MARGIN_DAYS),
  );
}
