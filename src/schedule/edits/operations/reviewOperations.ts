import { groupBy } from '../../groupBy';
import type { Plan } from '../../plan';
import type { Finding } from '../../rules/finding';
import type { OperationOutcome } from './outcome';

/** An operation's outcome with the findings that concern it. */
export interface OperationReview extends OperationOutcome {
  errors: Finding[];
  /** Includes the prompts, which Apply accepts. */
  warnings: Finding[];
  /** False when it has no shift to act on, or restates what is saved. */
  hasEffect: boolean;
}

/** An error goes to every operation that it involves. A warning goes to one: a long week is reported once. */
export function reviewOperations(plan: Plan<OperationOutcome[]>): OperationReview[] {
  const changedIds = new Set(plan.changes.shifts.map(({ before, after }) => (after ?? before)?.id));
  const reviews = plan.result.map((outcome): OperationReview => ({
    ...outcome,
    errors: [],
    warnings: [],
    hasEffect: [...outcome.replaced, ...outcome.written].some(({ id }) => changedIds.has(id)),
  }));
  const writersByShiftId = groupBy(
    reviews.flatMap((review) => review.written.map(({ id }) => ({ id, review }))),
    ({ id }) => id,
  );
  const listInvolved = ({ shifts }: Finding): OperationReview[] =>
    shifts.flatMap(({ id }) => writersByShiftId.get(id) ?? []).map(({ review }) => review);

  for (const error of plan.errors) {
    for (const review of new Set(listInvolved(error))) review.errors.push(error);
  }
  for (const warning of [...plan.prompts, ...plan.warnings]) {
    // No operation writes the break that a shortened or moved shift leaves outside.
    const review = listInvolved(warning)[0] ?? reviews.find((candidate) => writesToCell(candidate, warning));
    review?.warnings.push(warning);
  }
  return reviews;
}

function writesToCell({ written }: OperationOutcome, { employeeId, date }: Finding): boolean {
  return written.some((shift) => shift.employeeId === employeeId && shift.date === date);
}
