import type { Draft } from '../../draft';
import { compareShifts, isTimed } from '../../shifts';
import { intervalsOverlap, toInterval } from '../../times';
import type { Operation, Shift } from '../../types';
import { findContainingWork } from '../placement';
import type { OperationOutcome } from './outcome';

/** Unless the request says otherwise, new work replaces the day's other work, and a new break is one more. */
export function getPlacement({ action, placement }: Operation): 'replace' | 'add' {
  return placement ?? (action === 'set_break' ? 'add' : 'replace');
}

/** The person's rows of the operation's kind on its day. For a break that is the day of its work. */
function listCandidates(draft: Draft, { action, employeeId, date, start, end }: Operation): Shift[] {
  const kind = action === 'set_break' ? 'break' : 'work';
  const work =
    kind === 'break' && start && end ? findContainingWork(draft, employeeId, { date, start, end }) : null;
  return draft
    .listShifts(employeeId, work?.date ?? date)
    .filter((shift) => shift.kind === kind)
    .sort(compareShifts);
}

function overlapsShift({ start, end }: Operation, shift: Shift): boolean {
  if (start === null || end === null || !isTimed(shift)) return false;
  return intervalsOverlap(toInterval({ date: shift.date, start, end }), toInterval(shift));
}

/**
 * Sets `replaced` and `otherShifts` of `outcomes` before any of them is written, so that they never replace
 * each other. Work in `handedOverIds` is part of the request too: only overlapping hours replace it.
 */
export function assignReplacements(
  draft: Draft,
  outcomes: readonly OperationOutcome[],
  handedOverIds: ReadonlySet<string> = new Set(),
): void {
  const assignedIds = new Set<string>();
  const listUnassigned = ({ operation }: OperationOutcome): Shift[] =>
    listCandidates(draft, operation).filter(({ id }) => !assignedIds.has(id));
  const listOverlapped = (outcome: OperationOutcome): Shift[] =>
    listUnassigned(outcome).filter((shift) => overlapsShift(outcome.operation, shift));
  const assignShifts = (outcome: OperationOutcome, shifts: readonly Shift[]): void => {
    for (const shift of shifts) assignedIds.add(shift.id);
    outcome.replaced.push(...shifts);
  };

  for (const outcome of outcomes) {
    const openShifts = outcome.openShifts.filter(({ id }) => !assignedIds.has(id) && !handedOverIds.has(id));
    const targets = [...listUnassigned(outcome), ...openShifts].filter(
      ({ id }) => id === outcome.operation.targetShiftId,
    );
    assignShifts(outcome, targets);
  }
  // An operation on one named shift replaces no other: a resulting overlap is an error.
  const untargeted = outcomes.filter(({ replaced }) => replaced.length === 0);
  // One each first, so that as many rows as possible keep their id and note.
  for (const outcome of untargeted) assignShifts(outcome, listOverlapped(outcome).slice(0, 1));
  for (const outcome of untargeted) assignShifts(outcome, listOverlapped(outcome));
  for (const outcome of untargeted) {
    outcome.otherShifts = listUnassigned(outcome).filter(({ id }) => !handedOverIds.has(id));
    if (getPlacement(outcome.operation) === 'replace') assignShifts(outcome, outcome.otherShifts);
  }
}
