import { countDaysBetween, getEnclosingRange } from '../../schedule/dates';
import { groupBy } from '../../schedule/groupBy';
import type {
  IncomingEmployee,
  IncomingSchedule,
  IncomingShift,
} from '../../schedule/import/incomingSchedule';
import { toNameKey } from '../../schedule/names';
import { compareText } from '../../schedule/shifts';
import { hasSameTimes } from '../../schedule/times';
import type { IsoDate } from '../../schedule/types';
import { enforceLimit, MAX_DAY_SPAN } from './limits';
import { SheetRefusalError } from './sheetRefusal';
import type { Meaning, TableRecord } from './types';

export interface ResolvedRecord {
  record: TableRecord;
  date: IsoDate;
  meaning: Exclude<Meaning, { kind: 'blank' }>;
}

function listShifts(
  { record: { status, note }, date, meaning }: ResolvedRecord,
  employeeId: string | null,
): IncomingShift[] {
  const details = { ...(status && { status }), ...(note !== undefined && { note }) };
  if (meaning.kind === 'off')
    return employeeId === null ? [] : [{ employeeId, date, kind: 'off', start: null, end: null, ...details }];
  return [
    ...meaning.ranges.map(({ start, end }): IncomingShift => ({
      employeeId,
      date,
      kind: 'work',
      start,
      end,
      ...details,
    })),
    ...(meaning.breaks ?? []).map(({ start, end }): IncomingShift => ({
      employeeId,
      date,
      kind: 'break',
      start,
      end,
    })),
  ];
}

/** A shift that two sheets both show is one shift. */
function removeDuplicates(shifts: readonly IncomingShift[]): IncomingShift[] {
  return [...groupBy(shifts, ({ date }) => date).values()].flatMap((dayShifts) => {
    enforceLimit('tooManyInDay', dayShifts.length);
    return dayShifts.filter(
      (shift, index) =>
        dayShifts.findIndex((other) => other.kind === shift.kind && hasSameTimes(other, shift)) === index,
    );
  });
}

/** `dates` are all the days that the file has a header for, with or without shifts. */
export function buildSchedule(
  records: readonly ResolvedRecord[],
  dates: readonly IsoDate[],
): IncomingSchedule {
  if (dates.length === 0) throw new SheetRefusalError({ type: 'noRota' });
  const range = getEnclosingRange(dates);
  if (countDaysBetween(range.from, range.to) >= MAX_DAY_SPAN)
    throw new SheetRefusalError({ type: 'tooManyDays', range });

  const names = new Set(records.map(({ record }) => record.person.name));
  const nameKeys = new Map([...names].map((name) => [name, toNameKey(name ?? '')]));
  const recordsById = groupBy(records, ({ record: { person } }) =>
    person.name === null ? null : `${person.namesakeIndex}:${nameKeys.get(person.name)}`,
  );
  enforceLimit('tooManyPeople', recordsById.size);
  const employees = [...recordsById].flatMap(([id, [first]]): IncomingEmployee[] => {
    const name = first?.record.person.name;
    return id !== null && name ? [{ id, name }] : [];
  });
  const shifts = [...recordsById].flatMap(([id, ownRecords]) => {
    const ownShifts = ownRecords
      .sort((first, second) => compareText(first.date, second.date))
      .flatMap((record) => listShifts(record, id));
    return id === null ? ownShifts : removeDuplicates(ownShifts);
  });
  enforceLimit('tooManyShifts', shifts.length);
  return { range, employees, shifts, origin: null };
}
