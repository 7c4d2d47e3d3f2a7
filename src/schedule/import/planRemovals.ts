import { isDateInRange } from '../dates';
import type { Draft } from '../draft';
import { listOwnBreaks } from '../edits/placement';
import { isConfirmedOff } from '../shifts';
import type { DateRange, Shift } from '../types';
import type { IncomingShift } from './incomingSchedule';
import { getCellKindKey, getShiftKey } from './shiftKeys';

export type ImportMode = 'replace' | 'merge';

export interface RemovalPolicy {
  mode: ImportMode;
  range: DateRange;
  /** Null for a spreadsheet. */
  teamId: string | null;
  /** The saved ids of the file's people. */
  employeeIds: ReadonlySet<string>;
  isOlderThanLastImport: boolean;
  removesOtherShifts: boolean;
}

export interface Removals {
  removedIds: Set<string>;
  /** The work and days off in the range that Replace removes only on request. */
  otherShifts: Shift[];
}

/** Decides what becomes of `unmatchedShifts`, the saved shifts that the file lacks. */
export function planRemovals(
  draft: Draft,
  unmatchedShifts: readonly Shift[],
  incomingShifts: readonly IncomingShift[],
  policy: RemovalPolicy,
): Removals {
  const isSpreadsheet = policy.teamId === null;
  const incomingKinds = new Set(incomingShifts.map(({ kind }) => kind));
  const incomingCellKeys = new Set(isSpreadsheet ? incomingShifts.map(getCellKindKey) : []);
  const incomingKeys = new Set(incomingShifts.map(getShiftKey));

  const isFromSender = (shift: Shift): boolean => !isSpreadsheet && shift.originTeamId === policy.teamId;
  const isCovered = (shift: Shift): boolean =>
    isFromSender(shift) || (shift.employeeId !== null && policy.employeeIds.has(shift.employeeId));
  // A spreadsheet without a single break says nothing about breaks. The same goes for days off, except where it has work.
  const isKindCovered = (shift: Shift): boolean =>
    !isSpreadsheet ||
    shift.kind === 'work' ||
    incomingKinds.has(shift.kind) ||
    (isConfirmedOff(shift) && incomingCellKeys.has(getCellKindKey({ ...shift, kind: 'work' })));
  const shouldRemove = (shift: Shift): boolean => {
    const isDuplicate = shift.employeeId !== null && incomingKeys.has(getShiftKey(shift));
    if (isDuplicate) return true;
    if (policy.mode === 'merge')
      return isFromSender(shift) && !shift.editedLocally && !policy.isOlderThanLastImport;
    return isCovered(shift) ? isKindCovered(shift) : policy.removesOtherShifts;
  };

  const shiftsInRange = unmatchedShifts.filter(({ date }) => isDateInRange(date, policy.range));
  const removedShifts = shiftsInRange
    .filter(shouldRemove)
    .flatMap((shift) => [shift, ...listOwnBreaks(draft, shift)]);
  return {
    removedIds: new Set(removedShifts.map(({ id }) => id)),
    otherShifts: shiftsInRange.filter((shift) => !isCovered(shift) && shift.kind !== 'break'),
  };
}
