import { countDaysBetween, DAYS_PER_WEEK, isDateInRange } from '../dates';
import type { Draft } from '../draft';
import { toShiftSummary } from '../shifts';
import type { RowChange, ShiftSummary, Timestamp } from '../types';
import { isUnchanged, type ShiftDifference } from './diffShifts';
import type { IncomingSchedule } from './incomingSchedule';
import type { ImportMode } from './planRemovals';

/** What happened on this device after the file was made. Null where nothing did. */
export interface NewerData {
  /** When the newest file imported for that week was made. */
  lastExportedAt: Timestamp | null;
  lastEditedAt: Timestamp | null;
}

/** Null for a spreadsheet. Roster files without a `teamId` are of one team when they share an employee id. */
export function resolveTeamId(draft: Draft, { origin, employees }: IncomingSchedule): string | null {
  if (!origin) return null;
  const [link] = employees.flatMap(({ id }) => draft.findRow('employeeLinks', id) ?? []);
  return origin.teamId ?? link?.teamId ?? `team-of-${employees[0]?.id ?? ''}`;
}

/** Call it before the import changes any shift. */
export function findNewerData(
  draft: Draft,
  { origin, range }: IncomingSchedule,
  { teamId, employeeIds }: { teamId: string | null; employeeIds: ReadonlySet<string | null> },
): NewerData {
  if (!origin) return { lastExportedAt: null, lastEditedAt: null };
  const findLatest = (timestamps: Timestamp[]): Timestamp | null =>
    timestamps
      .filter((timestamp) => timestamp > origin.exportedAt)
      .sort()
      .at(-1) ?? null;
  // The weeks of two files can also overlap, when the sender has changed their week start.
  const records = draft
    .listRows('importRecords')
    .filter((record) => record.teamId === teamId)
    .filter(({ weekStart }) => Math.abs(countDaysBetween(weekStart, range.from)) < DAYS_PER_WEEK);
  const editedShifts = draft
    .listRows('shifts')
    .filter(
      (shift) => isDateInRange(shift.date, range) && (shift.editedLocally || shift.originTeamId === null),
    )
    .filter((shift) => shift.originTeamId === teamId || employeeIds.has(shift.employeeId));
  return {
    lastExportedAt: findLatest(records.map((record) => record.exportedAt)),
    lastEditedAt: findLatest(editedShifts.map((shift) => shift.updatedAt)),
  };
}

export function recordImport(
  draft: Draft,
  { origin, range }: IncomingSchedule,
  { teamId, mode }: { teamId: string | null; mode: ImportMode },
  differences: readonly ShiftDifference[],
): void {
  if (!origin || teamId === null) return;
  const id = `${range.from} ${teamId}`;
  const previous = draft.findRow('importRecords', id);
  const changes: RowChange<ShiftSummary>[] = differences
    .filter((difference) => !isUnchanged(difference))
    .map(({ before, after }) => ({
      before: before && toShiftSummary(before),
      after: after && toShiftSummary(after),
    }));
  const isNewest = !previous || origin.exportedAt > previous.exportedAt;
  if (!isNewest && changes.length === 0) return;
  // Only the last import's changes are shown, and each list is as large as a week of shifts.
  for (const record of draft.listRows('importRecords').filter((other) => other.teamId === teamId)) {
    draft.putRow('importRecords', { ...record, changes: [] });
  }
  // After Merge the week still holds rows of the newer file.
  const exportedAt = isNewest || mode === 'replace' ? origin.exportedAt : previous.exportedAt;
  draft.putRow('importRecords', {
    id,
    teamId,
    weekStart: range.from,
    exportedAt,
    importedAt: draft.now,
    changes,
  });
}
