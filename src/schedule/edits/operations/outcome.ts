import type { Draft } from '../../draft';
import type { Operation, Shift } from '../../types';
import { changeShift, listOwnBreaks } from '../placement';
import type { ShiftPatch } from '../shiftRows';

/** What one operation does to the calendar. The planner's phases fill it in. */
export interface OperationOutcome {
  /** Has the ids of the people whom the request creates. */
  operation: Operation;
  /** The saved rows that it changes, hands over or removes, as they were. */
  replaced: Shift[];
  /** The rows that stand for it afterwards. */
  written: Shift[];
  /** The day's other work, or other breaks, which `placement` replaces or keeps. */
  otherShifts: Shift[];
  /** The open shifts that it can fill. It fills the one that `targetShiftId` names. */
  openShifts: Shift[];
}

/** What every phase of one request works on. */
export interface RequestDraft {
  draft: Draft;
  commandId: string;
  outcomes: OperationOutcome[];
}

/** A shift and its breaks, collected before anything moves. */
export interface ShiftWithBreaks {
  shift: Shift;
  breaks: Shift[];
}

export function collectBreaks(draft: Draft, shift: Shift): ShiftWithBreaks {
  return { shift, breaks: listOwnBreaks(draft, shift) };
}

export function filterByAction({ outcomes }: RequestDraft, action: Operation['action']): OperationOutcome[] {
  return outcomes.filter(({ operation }) => operation.action === action);
}

export function getOrigin({ commandId }: RequestDraft): Pick<Shift, 'source' | 'commandId'> {
  return { source: 'ai', commandId };
}

/** The note and the role, where the user set them in the form. */
export function getFormFields({ note, roleId }: Operation): ShiftPatch {
  return { ...(note !== undefined && { note }), ...(roleId !== undefined && { roleId }) };
}

/** A request that only restates a shift does not become its source. */
export function changeRequestedShift(
  request: RequestDraft,
  { shift, breaks }: ShiftWithBreaks,
  patch: ShiftPatch,
): Shift {
  const hasChange = Object.entries(patch).some(([field, value]) => shift[field as keyof Shift] !== value);
  return changeShift(request.draft, shift.id, hasChange ? { ...patch, ...getOrigin(request) } : {}, breaks);
}
