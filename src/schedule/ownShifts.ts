import { getFirstDateOfWeek, isDateInRange, toIsoDate } from './dates';
import { groupBy } from './groupBy';
import { sumPaidMinutes } from './paidTime';
import { compareShifts, isWork } from './shifts';
import { toInstants } from './times';
import type {
  DateRange,
  ImportRecord,
  IsoDate,
  RowChange,
  Shift,
  ShiftSummary,
  TimedShift,
  WeekStart,
} from './types';

export interface UpcomingWeek {
  firstDate: IsoDate;
  /** Work and days off, from today on. */
  shifts: Shift[];
  /** For the whole week, past days included. */
  paidMinutes: number;
}

export interface OwnChange extends RowChange<ShiftSummary> {
  type: 'added' | 'removed' | 'changed';
  /** `after`, or `before` when it was removed. */
  shift: ShiftSummary;
}

/** The work that is under way at `now`, or else the first to come. */
export function findNextWork(shifts: readonly Shift[], now: Date): TimedShift | null {
  return (
    shifts
      .filter(isWork)
      .sort(compareShifts)
      .find((work) => toInstants(work).end > now) ?? null
  );
}

/** `shifts` are one person's. */
export function listUpcomingWeeks(shifts: readonly Shift[], now: Date, weekStart: WeekStart): UpcomingWeek[] {
  const today = toIsoDate(now);
  const shiftsByWeek = groupBy([...shifts].sort(compareShifts), ({ date }) =>
    getFirstDateOfWeek(date, weekStart),
  );
  return [...shiftsByWeek]
    .map(([firstDate, weekShifts]) => ({
      firstDate,
      shifts: weekShifts.filter(({ kind, date }) => kind !== 'break' && date >= today),
      paidMinutes: sumPaidMinutes(weekShifts),
    }))
    .filter((week) => week.shifts.length > 0);
}

/** One removed and one added entry on a date become one change, such as "09:00–17:00 → Off". */
function joinReplacements(changes: readonly OwnChange[]): OwnChange[] {
  return [...groupBy(changes, ({ shift }) => `${shift.date} ${shift.kind === 'break'}`).values()].flatMap(
    (dayChanges): OwnChange[] => {
      const before = dayChanges.find(({ type }) => type === 'removed')?.shift;
      const after = dayChanges.find(({ type }) => type === 'added')?.shift;
      return before && after && dayChanges.length === 2
        ? [{ type: 'changed', before, after, shift: after }]
        : dayChanges;
    },
  );
}

/** A shift that went to somebody else counts as removed. A break that merely came or went with its work is left out. */
export function listOwnChanges({ changes }: ImportRecord, employeeId: string): OwnChange[] {
  const keepIfOwn = (shift: ShiftSummary | null): ShiftSummary | null =>
    shift?.employeeId === employeeId ? shift : null;
  const ownChanges = changes.flatMap((change): OwnChange[] => {
    const [before, after] = [keepIfOwn(change.before), keepIfOwn(change.after)];
    if (after) return [{ type: before ? 'changed' : 'added', before, after, shift: after }];
    return before ? [{ type: 'removed', before, after, shift: before }] : [];
  });
  const followsWork = ({ type, shift }: OwnChange): boolean =>
    shift.kind === 'break' &&
    type !== 'changed' &&
    ownChanges.some((other) => other.type === type && isWork(other.shift) && other.shift.date === shift.date);
  return joinReplacements(ownChanges.filter((change) => !followsWork(change))).sort((first, second) =>
    compareShifts(first.shift, second.shift),
  );
}

/** True when a list of `changes` would only repeat that person's `shifts` of the week. */
export function isWholeWeekAdded(
  changes: readonly OwnChange[],
  shifts: readonly Shift[],
  week: DateRange,
): boolean {
  const changedIds = new Set(changes.map(({ shift }) => shift.id));
  const weekShifts = shifts.filter(({ kind, date }) => kind !== 'break' && isDateInRange(date, week));
  return changes.every(({ type }) => type === 'added') && weekShifts.every(({ id }) => changedIds.has(id));
}
