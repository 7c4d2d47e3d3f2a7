import type { Draft } from '../draft';
import { listOwnBreaks } from '../edits/placement';
import { groupBy } from '../groupBy';
import { isBreak, isBreakInside, isWork } from '../shifts';
import type { RowChange, Shift, ShiftStatus, ShiftSummary } from '../types';
import { findConflicts } from './findConflicts';
import type { IncomingShift } from './incomingSchedule';
import { matchShifts } from './matchShifts';
import { planRemovals, type RemovalPolicy } from './planRemovals';
import { getCellKindKey, getShiftKey } from './shiftKeys';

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

/** A spreadsheet without statuses leaves a saved one alone, unless an earlier spreadsheet's conflict caused it. */
function mergeStatus({ status }: IncomingShift, saved: Shift | null): ShiftStatus {
  const isFromSpreadsheet = saved?.source === 'import' && saved.originTeamId === null;
  return status ?? (saved && !isFromSpreadsheet ? saved.status : 'confirmed');
}

function toUpdate(draft: Draft, incoming: IncomingShift, before: Shift | null): ShiftUpdate {
  const id = incoming.id ?? before?.id ?? draft.createId();
  const status = mergeStatus(incoming, before);
  const { employeeId, date, start, end, kind } = incoming;
  return {
    before,
    after: { id, employeeId, date, start, end, kind, status, note: mergeNote(incoming, before) },
  };
}

/** The saved breaks of changed work, by id, each with the person and date that its work now has. */
function moveBreaksWithWork(draft: Draft, updates: readonly ShiftUpdate[]): Map<string, Shift> {
  const movedBreaks = new Map<string, Shift>();
  for (const { before, after } of updates) {
    if (!before || getShiftKey(before) === getShiftKey(after)) continue;
    for (const breakShift of listOwnBreaks(draft, before)) {
      movedBreaks.set(breakShift.id, { ...breakShift, employeeId: after.employeeId, date: after.date });
    }
  }
  return movedBreaks;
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
    getCellKindKey,
  );
  const isBreakOutsideWork = (shift: ImportedShift): boolean =>
    isBreak(shift) &&
    !workByCell.get(getCellKindKey({ ...shift, kind: 'work' }))?.some((work) => isBreakInside(shift, work));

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
    matchesByCell: policy.mode === 'replace' && policy.teamId === null,
  });
  const updates = incomingShifts.map((incoming) =>
    toUpdate(draft, incoming, savedShifts.get(incoming) ?? null),
  );

  const matchedShifts = new Set(savedShifts.values());
  const unmatchedShifts = draft.listRows('shifts').filter((shift) => !matchedShifts.has(shift));
  const movedBreaks = moveBreaksWithWork(draft, updates);
  const unmatchedAfterMoves = unmatchedShifts.map((shift) => movedBreaks.get(shift.id) ?? shift);
  const { removedIds, otherShifts } = planRemovals(draft, unmatchedAfterMoves, incomingShifts, policy);

  const removals: ShiftDifference[] = [];
  const keptShifts: Shift[] = [];
  for (const before of unmatchedShifts) {
    const movedBreak = movedBreaks.get(before.id);
    if (removedIds.has(before.id)) removals.push({ type: 'removed', before, after: null });
    else if (movedBreak) updates.push({ before, after: movedBreak });
    else keptShifts.push(before);
  }
  return { differences: [...classifyUpdates(updates, keptShifts), ...removals], otherShifts };
}
