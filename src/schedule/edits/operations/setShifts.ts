import { hasSameTimes } from '../../times';
import type { Shift } from '../../types';
import { listOwnBreaks, placeShift, removeShift } from '../placement';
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
function writeShift(
  request: RequestDraft,
  outcome: OperationOutcome,
  reused: ShiftWithBreaks | undefined,
): void {
  const { operation } = outcome;
  const { action, employeeId, date, start, end, movedShiftId } = operation;
  const keepsStatus = operation.keepsStatus ?? movedShiftId !== undefined;
  const status = keepsStatus && reused?.shift.status === 'pending' ? 'pending' : operation.status;
  const kind = action === 'set_break' ? 'break' : 'work';
  const fields = { kind, employeeId, date, start, end, status, ...getFormFields(operation) } as const;
  outcome.written.push(
    reused
      ? changeRequestedShift(request, reused, fields)
      : placeShift(request.draft, { ...fields, ...getOrigin(request) }),
  );
}

function writeShifts(
  request: RequestDraft,
  outcomes: readonly OperationOutcome[],
  deletions: readonly Deletion[] = [],
): void {
  const { draft } = request;
  const deletionByShiftId = new Map(deletions.map((deletion) => [deletion.shift.id, deletion]));
  // All removals come first: after a write, a break could lie inside both an old and a new shift.
  const writes = outcomes.map((outcome) => {
    const moved = deletionByShiftId.get(outcome.operation.movedShiftId ?? '');
    const keptShift = moved ? undefined : outcome.replaced[0];
    for (const shift of outcome.replaced) if (shift !== keptShift) removeShift(draft, shift.id);
    return { outcome, moved, keptShift };
  });
  const keptRows = writes.map(({ keptShift }) => keptShift && collectBreaks(draft, keptShift));
  writes.forEach(({ outcome, moved }, index) =>
    writeShift(request, outcome, moved ? restoreMovedRows(request, moved) : keptRows[index]),
  );
}

/** A preset's break replaces the shift's earlier ones, unless the request sets a break that day itself. */
function applyPresetBreaks(request: RequestDraft, outcomes: readonly OperationOutcome[]): void {
  const { draft } = request;
  const getCellKey = ({ operation }: OperationOutcome): string => `${operation.employeeId} ${operation.date}`;
  const cellKeysWithBreak = new Set(filterByAction(request, 'set_break').map(getCellKey));
  for (const outcome of outcomes) {
    const breakRange = draft.findRow('presets', outcome.operation.presetId ?? '')?.breakRange;
    const [work] = outcome.written;
    if (!work || !breakRange || cellKeysWithBreak.has(getCellKey(outcome))) continue;

    const breaks = listOwnBreaks(draft, work);
    const equalBreak = breaks.find((shift) => hasSameTimes(shift, breakRange));
    const earlierBreaks = outcome.replaced.slice(0, 1).flatMap((shift) => listOwnBreaks(draft, shift));
    const outsideBreaks = earlierBreaks.filter(({ status }) => status === 'pending');
    for (const shift of [...breaks, ...outsideBreaks])
      if (shift !== equalBreak) draft.deleteRow('shifts', shift.id);
    const { employeeId, date } = work;
    outcome.written.push(
      equalBreak ??
        placeShift(draft, { kind: 'break', employeeId, date, ...breakRange, ...getOrigin(request) }),
    );
  }
}

export function applyWork(
  request: RequestDraft,
  deletions: readonly Deletion[],
  handedOverIds: ReadonlySet<string>,
): void {
  const outcomes = filterByAction(request, 'set_shift');
  assignReplacements(request.draft, outcomes, handedOverIds);
  writeShifts(request, outcomes, deletions);
  applyPresetBreaks(request, outcomes);
}

export function applyBreaks(request: RequestDraft): void {
  const outcomes = filterByAction(request, 'set_break');
  assignReplacements(request.draft, outcomes);
  writeShifts(request, outcomes);
}
