import type { Operation, Shift, TimeRange } from '../../types';
import { placeShift, removeShift } from '../placement';
import type { Deletion } from './deletions';
import {
  changeRequestedShift,
  collectBreaks,
  filterByAction,
  getFormFields,
  getOrigin,
  type OperationOutcome,
  type RequestDraft,
  type ShiftWithBreaks,
} from './outcome';
import { assignReplacements } from './replacements';

/** Puts back the rows that a move's `delete` removed. Rows that still exist, as in a tentative move, are copied. */
function restoreMovedRows({ draft }: RequestDraft, { shift, breaks }: ShiftWithBreaks): ShiftWithBreaks {
  const restoreRow = (row: Shift): Shift =>
    draft.putRow(
      'shifts',
      draft.findRow('shifts', row.id)
        ? { ...row, id: draft.createId(), originTeamId: null, createdAt: draft.now }
        : row,
    );
  return { shift: restoreRow(shift), breaks: breaks.map(restoreRow) };
}

/** Writes the operation's work or break: into `reused`, which keeps its id and note, or as a new row. */
function writeShift(request: RequestDraft, operation: Operation, reused: ShiftWithBreaks | undefined): Shift {
  const { action, employeeId, date, start, end, movedShiftId } = operation;
  const keepsStatus = operation.keepsStatus ?? movedShiftId !== undefined;
  const status = keepsStatus && reused?.shift.status === 'pending' ? 'pending' : operation.status;
  const kind = action === 'set_break' ? 'break' : 'work';
  const fields = { kind, employeeId, date, start, end, status, ...getFormFields(operation) } as const;
  return reused
    ? changeRequestedShift(request, reused, fields)
    : placeShift(request.draft, { ...fields, ...getOrigin(request) });
}

/** Writes work with a preset's break, which replaces the breaks of `reused`. Returns both rows. */
function writeWorkWithBreak(
  request: RequestDraft,
  operation: Operation,
  reused: ShiftWithBreaks | undefined,
  breakRange: TimeRange,
): Shift[] {
  const [keptBreak, ...otherBreaks] = reused?.breaks ?? [];
  for (const { id } of otherBreaks) request.draft.deleteRow('shifts', id);
  const work = writeShift(request, operation, reused && { ...reused, breaks: [] });
  const { employeeId, date } = work;
  const fields = { kind: 'break', employeeId, date, status: 'confirmed', ...breakRange } as const;
  const presetBreak = keptBreak
    ? changeRequestedShift(request, { shift: keptBreak, breaks: [] }, fields)
    : placeShift(request.draft, { ...fields, ...getOrigin(request) });
  return [work, presetBreak];
}

/**
 * Removes what `outcomes` replace, except each one's first row, which is returned for reuse. A move brings its own row.
 * It runs before any write: afterwards a break could lie inside both an old and a new shift.
 */
function removeReplacedRows(
  { draft }: RequestDraft,
  outcomes: readonly OperationOutcome[],
): Map<OperationOutcome, ShiftWithBreaks> {
  const keptRows = new Map<OperationOutcome, ShiftWithBreaks>();
  for (const outcome of outcomes) {
    const keptShift = outcome.operation.movedShiftId === undefined ? outcome.replaced[0] : undefined;
    for (const shift of outcome.replaced) if (shift !== keptShift) removeShift(draft, shift.id);
  }
  for (const outcome of outcomes) {
    const keptShift = outcome.replaced.find(({ id }) => draft.findRow('shifts', id));
    if (keptShift) keptRows.set(outcome, collectBreaks(draft, keptShift));
  }
  return keptRows;
}

function getCellKey({ operation }: OperationOutcome): string {
  return `${operation.employeeId} ${operation.date}`;
}

export function applyWork(
  request: RequestDraft,
  deletions: readonly Deletion[],
  handedOverIds: ReadonlySet<string>,
): void {
  const outcomes = filterByAction(request, 'set_shift');
  assignReplacements(request.draft, outcomes, handedOverIds);
  const keptRows = removeReplacedRows(request, outcomes);
  const deletionByShiftId = new Map(deletions.map((deletion) => [deletion.shift.id, deletion]));
  const cellKeysWithRequestedBreak = new Set(filterByAction(request, 'set_break').map(getCellKey));

  for (const outcome of outcomes) {
    const { operation } = outcome;
    const moved = deletionByShiftId.get(operation.movedShiftId ?? '');
    const reused = moved ? restoreMovedRows(request, moved) : keptRows.get(outcome);
    const breakRange = request.draft.findRow('presets', operation.presetId ?? '')?.breakRange;
    outcome.written =
      breakRange && !cellKeysWithRequestedBreak.has(getCellKey(outcome))
        ? writeWorkWithBreak(request, operation, reused, breakRange)
        : [writeShift(request, operation, reused)];
  }
}

export function applyBreaks(request: RequestDraft): void {
  const outcomes = filterByAction(request, 'set_break');
  assignReplacements(request.draft, outcomes);
  const keptRows = removeReplacedRows(request, outcomes);
  for (const outcome of outcomes)
    outcome.written = [writeShift(request, outcome.operation, keptRows.get(outcome))];
}
