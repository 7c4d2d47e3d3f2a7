import Joi from 'joi';

import { getWeekRange, isDateInRange } from '../../schedule/dates';
import { groupBy } from '../../schedule/groupBy';
import type { IncomingSchedule, IncomingShift } from '../../schedule/import/incomingSchedule';
import { normalizeName } from '../../schedule/names';
import { FIELD_SCHEMAS } from '../fieldSchemas';
import { parseJsonFile } from '../jsonFile';
import { RefusalError } from '../refusal';
import { assertListedId, assertShiftTimes, assertVersion, collectUniqueIds, parseValue } from '../validation';
import { ROSTER_FORMAT_VERSION, type RosterFile, type RosterOpenShift } from './rosterFile';

export const MAX_ROSTER_MEGABYTES = 20;
const MAX_EMPLOYEE_COUNT = 2500;
const MAX_SHIFT_COUNT = 40_000;
const MAX_OPEN_SHIFT_COUNT = 5000;
/** For one person. Checking overlaps takes quadratic time in this count. */
const MAX_ENTRIES_PER_DAY = 48;
const MAX_SENDER_LABEL_LENGTH = 1000;

/** Checked first, because joi validates the items of an array before its length. */
const COUNTS_SCHEMA = Joi.object<unknown>({
  employees: Joi.array().max(MAX_EMPLOYEE_COUNT),
  shifts: Joi.array().max(MAX_SHIFT_COUNT),
  openShifts: Joi.array().max(MAX_OPEN_SHIFT_COUNT).optional(),
});

const SHIFT_KEYS = {
  id: FIELD_SCHEMAS.id,
  date: FIELD_SCHEMAS.date,
  start: FIELD_SCHEMAS.time.allow(null).optional(),
  end: FIELD_SCHEMAS.time.allow(null).optional(),
  kind: FIELD_SCHEMAS.kind,
  status: FIELD_SCHEMAS.status,
  note: FIELD_SCHEMAS.note.allow(null).optional(),
};

const ROSTER_SCHEMA = Joi.object<RosterFile>({
  weekStart: FIELD_SCHEMAS.date,
  exportedAt: FIELD_SCHEMAS.timestamp,
  employees: Joi.array().items({
    id: FIELD_SCHEMAS.id,
    name: FIELD_SCHEMAS.name,
    colorHex: FIELD_SCHEMAS.colorHex,
    archived: Joi.boolean().optional(),
  }),
  shifts: Joi.array().items({ ...SHIFT_KEYS, employeeId: FIELD_SCHEMAS.id }),
  teamId: FIELD_SCHEMAS.id.allow(null, '').optional(),
  senderLabel: Joi.string().max(MAX_SENDER_LABEL_LENGTH).allow(null, '').optional(),
  includesNotes: Joi.boolean().optional(),
  openShifts: Joi.array()
    .items({ ...SHIFT_KEYS, kind: Joi.valid('work', 'break') })
    .optional(),
});

function readShifts(roster: RosterFile): IncomingShift[] {
  const range = getWeekRange(roster.weekStart);
  const employeeIds = collectUniqueIds(
    roster.employees.map(({ id }) => id),
    'employees',
  );

  const readShift = (shift: RosterOpenShift, employeeId: string | null, path: string): IncomingShift => {
    const { id, date, kind, status } = shift;
    const { start = null, end = null } = kind === 'off' ? {} : shift;
    if (employeeId !== null) assertListedId(employeeId, employeeIds, `${path}.employeeId`);
    if (!isDateInRange(date, range)) throw new RefusalError({ type: 'dateOutsideWeek', path, value: date });
    assertShiftTimes({ kind, start, end }, path);
    const note = shift.note || (roster.includesNotes ? '' : undefined);
    return { id, employeeId, date, start, end, kind, status, note };
  };

  return [
    ...roster.shifts.map((shift, index) => readShift(shift, shift.employeeId, `shifts[${index}]`)),
    ...(roster.openShifts ?? []).map((shift, index) => readShift(shift, null, `openShifts[${index}]`)),
  ];
}

function assertEntriesPerDay({ shifts }: RosterFile): void {
  for (const entries of groupBy(shifts, ({ date, employeeId }) => `${date} ${employeeId}`).values()) {
    const excessEntry = entries[MAX_ENTRIES_PER_DAY];
    if (excessEntry)
      throw new RefusalError({
        type: 'tooManyEntriesInDay',
        value: excessEntry.date,
        limit: MAX_ENTRIES_PER_DAY,
      });
  }
}

/** Throws a `RefusalError` for a file that is not a valid roster. */
export function readRoster(bytes: Uint8Array): IncomingSchedule {
  const json = parseJsonFile(bytes);
  assertVersion(json, 'formatVersion', ROSTER_FORMAT_VERSION);
  parseValue(json, COUNTS_SCHEMA);
  const roster = parseValue(json, ROSTER_SCHEMA);
  assertEntriesPerDay(roster);
  const shifts = readShifts(roster);
  collectUniqueIds(
    shifts.map(({ id }) => id),
    'shifts',
  );

  return {
    range: getWeekRange(roster.weekStart),
    employees: roster.employees.map(({ id, name, colorHex, archived }) => ({
      id,
      name: normalizeName(name),
      colorHex: colorHex.toUpperCase(),
      archived,
    })),
    shifts,
    origin: {
      teamId: roster.teamId || null,
      senderLabel: normalizeName(roster.senderLabel ?? '') || null,
      exportedAt: roster.exportedAt,
    },
  };
}
