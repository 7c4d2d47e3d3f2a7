import type { Draft } from '../draft';
import { insertShiftRow, updateShiftRow } from '../edits/shiftRows';
import type { Edit } from '../plan';
import type { Scope } from '../snapshot';
import type { Employee } from '../types';
import {
  diffShifts,
  isVisibleChange,
  type ShiftDiff,
  type ShiftDifference,
  type ShiftUpdate,
} from './diffShifts';
import { type ImportedPeople, importEmployees } from './importEmployees';
import { findNewerData, type NewerData, recordImport, resolveTeamId } from './importHistory';
import type { IncomingSchedule, IncomingShift } from './incomingSchedule';
import { localizeShifts } from './localizeShifts';
import type { ImportMode, RemovalPolicy } from './planRemovals';

/** The answers to the preview's questions. */
export interface ImportChoices {
  /** Whether Replace also removes the shifts of people who are not in the file. */
  removesOtherShifts: boolean;
  restoresArchived: boolean;
}

export const DEFAULT_IMPORT_CHOICES: ImportChoices = { removesOtherShifts: false, restoresArchived: false };

export interface ImportComparison extends Record<ImportMode, ShiftDiff> {
  people: ImportedPeople;
  newerData: NewerData;
  /** The whole team as it is after the import. */
  employeesById: Map<string, Employee>;
}

interface PreparedImport extends Pick<ImportComparison, 'people' | 'newerData'> {
  shifts: IncomingShift[];
  policy: Omit<RemovalPolicy, 'mode'>;
}

function getImportScope({ range, shifts }: IncomingSchedule): Scope {
  return {
    range,
    shiftIds: shifts.flatMap(({ id }) => id ?? []),
    tables: ['employeeLinks', 'importRecords'],
  };
}

/** The steps that Replace and Merge share. It writes the people to the draft, and no shift. */
function prepareImport(
  draft: Draft,
  schedule: IncomingSchedule,
  { removesOtherShifts, restoresArchived }: ImportChoices,
): PreparedImport {
  const teamId = resolveTeamId(draft, schedule);
  const people = importEmployees(draft, schedule, { teamId, restoresArchived });
  const employeeIds = new Set([...people.employeesByIncomingId.values()].map(({ id }) => id));
  const newerData = findNewerData(draft, schedule, { teamId, employeeIds });
  const isOlderThanLastImport = newerData.lastExportedAt !== null;
  return {
    people,
    newerData,
    shifts: localizeShifts(draft, schedule, people.employeesByIncomingId),
    policy: { range: schedule.range, teamId, employeeIds, isOlderThanLastImport, removesOtherShifts },
  };
}

/** Writes a shift of a roster file, under the sender's id. */
function writeRosterShift(
  draft: Draft,
  { before, after }: ShiftUpdate,
  incoming: IncomingShift,
  teamId: string | null,
): void {
  const origin = { source: 'import', originTeamId: teamId } as const;
  if (before?.id !== after.id) {
    if (before) draft.deleteRow('shifts', before.id);
    insertShiftRow(draft, { ...after, ...origin, roleId: before?.roleId });
  }
  if (!before) return;
  // A shift that comes back unchanged in somebody else's file keeps its origin.
  if (before.id === after.id && before.originTeamId !== teamId && !isVisibleChange({ before, after })) return;
  const wasWrittenHere = before.editedLocally || before.originTeamId === null;
  const keepsLocalNote = wasWrittenHere && after.note !== (incoming.note ?? '');
  updateShiftRow(draft, after.id, { ...after, ...origin, editedLocally: keepsLocalNote });
}

function writeDifferences(
  draft: Draft,
  differences: readonly ShiftDifference[],
  { shifts, policy }: PreparedImport,
): void {
  const rosterShiftsById = new Map(shifts.map((shift) => [shift.id, shift]));
  for (const difference of differences) {
    if (difference.type === 'removed') {
      draft.deleteRow('shifts', difference.before.id);
      continue;
    }
    const { before, after } = difference;
    const rosterShift = rosterShiftsById.get(after.id);
    if (rosterShift) writeRosterShift(draft, difference, rosterShift, policy.teamId);
    else if (before) updateShiftRow(draft, before.id, after);
    else insertShiftRow(draft, { ...after, source: 'import' });
  }
}

export function importSchedule(
  schedule: IncomingSchedule,
  mode: ImportMode,
  choices: ImportChoices = DEFAULT_IMPORT_CHOICES,
): Edit<ShiftDiff & { people: ImportedPeople }> {
  return {
    source: 'import',
    scope: getImportScope(schedule),
    apply(draft) {
      const prepared = prepareImport(draft, schedule, choices);
      const policy = { ...prepared.policy, mode };
      const diff = diffShifts(draft, prepared.shifts, policy);
      writeDifferences(draft, diff.differences, prepared);
      recordImport(draft, schedule, policy, diff.differences);
      return { ...diff, people: prepared.people };
    },
  };
}

/** For the preview only: compares both modes from one snapshot. The plan's warnings are those of Merge. */
export function compareImportModes(
  schedule: IncomingSchedule,
  choices: ImportChoices = DEFAULT_IMPORT_CHOICES,
): Edit<ImportComparison> {
  return {
    source: 'import',
    scope: getImportScope(schedule),
    apply(draft) {
      const prepared = prepareImport(draft, schedule, choices);
      const replace = diffShifts(draft, prepared.shifts, { ...prepared.policy, mode: 'replace' });
      const merge = diffShifts(draft, prepared.shifts, { ...prepared.policy, mode: 'merge' });
      writeDifferences(draft, merge.differences, prepared);
      const employeesById = new Map(draft.listRows('employees').map((employee) => [employee.id, employee]));
      return { people: prepared.people, newerData: prepared.newerData, employeesById, replace, merge };
    },
  };
}
