import { isDateInRange, listDates } from './dates';
import { groupBy } from './groupBy';
import { compareText } from './shifts';
import type { DateRange, IsoDate, ShiftSummary, Timestamp } from './types';

/** A record is deleted once its last date is this many days in the past. */
export const SHARE_RETENTION_DAYS = 35;

/** What one share contained. It is not an edit, so undo leaves it alone. */
export interface ShareRecord extends DateRange {
  id: string;
  /** Null when the whole team's shifts were shared. */
  employeeId: string | null;
  sharedAt: Timestamp;
  /** Kept here because undo can remove an employee whose shifts were shared. */
  people: { id: string; name: string }[];
  /** In `compareShifts` order. */
  shifts: ShiftSummary[];
}

/** One person's entries on a date on which they differ. */
export interface DayChange {
  employeeId: string | null;
  date: IsoDate;
  before: ShiftSummary[];
  after: ShiftSummary[];
}

/** The shares that reached one person or, for null, the whole team. Newest first. */
export function listReceivedShares(
  records: readonly ShareRecord[],
  employeeId: string | null,
): ShareRecord[] {
  return records
    .filter((record) => record.employeeId === null || record.employeeId === employeeId)
    .sort((first, second) => compareText(second.sharedAt, first.sharedAt));
}

/** The shifts as the receiver knows them. Each date comes from the first of `shares` that covers it, so the week start does not matter. */
export function listSharedShifts(
  shares: readonly ShareRecord[],
  range: DateRange,
  employeeId: string | null,
): ShiftSummary[] {
  return listDates(range).flatMap((date) =>
    (shares.find((share) => isDateInRange(date, share))?.shifts ?? []).filter(
      (shift) => shift.date === date && (employeeId === null || shift.employeeId === employeeId),
    ),
  );
}

/** Ignores ids: a shift that was deleted and entered again is the same to its owner. */
export function hasSameEntries(first: readonly ShiftSummary[], second: readonly ShiftSummary[]): boolean {
  const toContentKey = (shifts: readonly ShiftSummary[]): string =>
    shifts
      .map(({ kind, start, end, status }) => `${kind} ${start} ${end} ${status}`)
      .sort()
      .join();
  return toContentKey(first) === toContentKey(second);
}

/** By date. */
export function listDayChanges(
  sharedShifts: readonly ShiftSummary[],
  currentShifts: readonly ShiftSummary[],
): DayChange[] {
  const toCellKey = ({ date, employeeId }: ShiftSummary): string => `${date} ${employeeId ?? ''}`;
  const sharedByCell = groupBy(sharedShifts, toCellKey);
  const currentByCell = groupBy(currentShifts, toCellKey);
  const cells = new Map([...sharedShifts, ...currentShifts].map((shift) => [toCellKey(shift), shift]));
  return [...cells]
    .map(([key, { employeeId, date }]) => ({
      employeeId,
      date,
      before: sharedByCell.get(key) ?? [],
      after: currentByCell.get(key) ?? [],
    }))
    .filter(({ before, after }) => !hasSameEntries(before, after))
    .sort((first, second) => compareText(first.date, second.date));
}
