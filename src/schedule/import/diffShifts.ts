import type { Draft } from '../draft';
import { listOwnBreaks } from '../edits/placement';
import { groupBy } from '../groupBy';
import { isBreak, isBreakInside, isWork } from '../shifts';
import type { RowChange, Shift, ShiftSummary } from '../types';
import { findConflicts } from './findConflicts';
import type { IncomingShift } from './incomingSchedule';
import { matchShifts } from './matchShifts';
import { planRemovals, type RemovalPolicy } from './planRemovals';
import { getCellKey, getShiftKey } from './shiftKeys';

export type ImportedShift = ShiftSummary & Pick<Shift, 'note'>;

export interface ShiftUpdate {
  /** Null for a new shift. Its id differs from that of `after` when it matched as an equal shift. */
  before: Shift | null;
  after: ImportedShift;
}

export type ShiftDifference =
  | (ShiftUpdate & { type: 'new' | 'changed' | 'unchanged' })
  | (ShiftUpdate & { type: 'conflicting'; conflicts: ShiftSummary[] })
  | { type: 'removed'; before: Shift; after: null };

export interface ShiftDiff {
  differences: ShiftDifference[];
  /** The shifts in the range that Replace removes only on request. */
  otherShifts: Shift[];
}

/** An empty note in the file clears the sender's earlier note, but never one that was written here. */
function mergeNote({ note }: IncomingShift, saved: Shift | null): string {
  if (!saved) return note ?? '';
  const isSendersNote = saved.originTeamId !== null && !saved.editedLocally;
  return note === undefined || (note === '' && !isSendersNote) ? saved.note : note;
}

function toUpdate(draft: Draft, incoming: IncomingShift, before: Shift | null): ShiftUpdate {
  const id = incoming.id ?? before?.id ?? draft.createId();
  const status = incoming.status ?? before?.status ?? 'confirmed';
  const { employeeId, date, start, end, kind } = incoming;
  return {
    before,
    after: { id, employeeId, date, start, end, kind, status, note: mergeNote(incoming, before) },
  };
}

/** Saved breaks that the file lacks follow the work that they lie in. */
function moveKeptBreaks(
  draft: Draft,
  updates: readonly ShiftUpdate[],
  keptShifts: ReadonlySet<Shift>,
): Map<Shift, ShiftUpdate> {
  const breakUpdates = new Map<Shift, ShiftUpdate>();
  for (const { before: work, after: movedWork } of updates) {
    if (!work || getShiftKey(work) === getShiftKey(movedWork)) continue;
    const { employeeId, date } = movedWork;
    for (const before of listOwnBreaks(draft, work).filter((shift) => keptShifts.has(shift))) {
      const { id, start, end, kind, status, note } = before;
      breakUpdates.set(before, { before, after: { id, employeeId, date, start, end, kind, status, note } });
    }
  }
  return breakUpdates;
}

/** Ignores the note, which has no bearing on conflicts. */
export function isUnchanged({ before, after }: RowChange<ImportedShift>): boolean {
  return (
    before !== null &&
    after !== null &&
    getShiftKey(before) === getShiftKey(after) &&
    before.status === after.status
  );
}

/** False when the user would see the same shift before and after. */
export function isVisibleChange({ before, after }: RowChange<ImportedShift>): boolean {
  return !isUnchanged({ before, after }) || before?.note !== after?.note;
}

/** A shift in conflict, and a break outside all work, is saved as pending. */
function classifyUpdates(updates: readonly ShiftUpdate[], keptShifts: readonly Shift[]): ShiftDifference[] {
  const changedShifts = updates.filter((update) => !isUnchanged(update)).map(({ after }) => after);
  const unchangedShifts = updates.filter(isUnchanged).map(({ after }) => after);
  const conflictsById = findConflicts(changedShifts, [
    ...keptShifts,
    ...unchangedShifts.filter(({ status }) => status === 'confirmed'),
  ]);
  const workByCell = groupBy(
    [...keptShifts, ...changedShifts, ...unchangedShifts].filter(isWork),
    getCellKey,
  );
  const isBreakOutsideWork = (shift: ImportedShift): boolean =>
    isBreak(shift) &&
    !workByCell.get(getCellKey({ ...shift, kind: 'work' }))?.some((work) => isBreakInside(shift, work));

  return updates.map(({ before, after: incoming }): ShiftDifference => {
    const conflicts = conflictsById.get(incoming.id);
    const after: ImportedShift =
      conflicts || isBreakOutsideWork(incoming) ? { ...incoming, status: 'pending' } : incoming;
    if (conflicts) return { type: 'conflicting', before, after, conflicts };
    if (!before) return { type: 'new', before, after };
    return { type: isVisibleChange({ before, after }) ? 'changed' : 'unchanged', before, after };
  });
}

/** What an import does to each shift. It leaves the draft as it is. */
export function diffShifts(
  draft: Draft,
  incomingShifts: readonly IncomingShift[],
  policy: RemovalPolicy,
): ShiftDiff {
  const savedShifts = matchShifts(draft, incomingShifts, {
    range: policy.range,
    matchesByCell: policy.mode === 'replace' && policy.teamId === null,
  });
  const updates = incomingShifts.map((incoming) =>
    toUpdate(draft, incoming, savedShifts.get(incoming) ?? null),
  );

  const keptShifts = new Set(draft.listRows('shifts'));
  for (const shift of savedShifts.values()) keptShifts.delete(shift);
  const { removedShifts, otherShifts } = planRemovals(draft, keptShifts, incomingShifts, policy);
  for (const shift of removedShifts) keptShifts.delete(shift);
  const breakUpdates = moveKeptBreaks(draft, updates, keptShifts);
  for (const shift of breakUpdates.keys()) keptShifts.delete(shift);

  const removals = [...removedShifts].map((before): ShiftDifference => ({
    type: 'removed',
    before,
    after: null,
  }));
  return {
    differences: [...classifyUpdates([...updates, ...breakUpdates.values()], [...keptShifts]), ...removals],
    otherShifts,
  };
}
