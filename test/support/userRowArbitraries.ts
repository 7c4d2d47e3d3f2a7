import fc from 'fast-check';

import { addDays } from '../../src/schedule/dates';
import { LANGUAGES } from '../../src/schedule/languages';
import { normalizeName } from '../../src/schedule/names';
import { PALETTE } from '../../src/schedule/palette';
import { toClockTime } from '../../src/schedule/times';
import { MONDAY } from './seeds';

const EMPLOYEE_IDS = ['ana', "'; DROP TABLE shifts; --", '1'];
const ROLE_IDS = ['senior'];
const PRESET_IDS = ['early', 'late'];

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 12 }),
  fc.constantFrom('"\\\n', '007', 'null', '\uFFFD'),
);
const name = text.map((suffix) => normalizeName(`A${suffix}`));
const date = fc.integer({ min: -1000, max: 1000 }).map((dayCount) => addDays(MONDAY, dayCount));
const timestamp = fc
  .integer({ min: 0, max: 4e12 })
  .map((milliseconds) => new Date(milliseconds).toISOString());
const language = fc.constantFrom(...LANGUAGES);
const employeeId = fc.constantFrom(null, ...EMPLOYEE_IDS);
const roleId = fc.constantFrom(null, ...ROLE_IDS);
const timeRange = fc
  .tuple(fc.nat(1439), fc.integer({ min: 1, max: 960 }))
  .map(([start, length]) => ({ start: toClockTime(start), end: toClockTime(start + length) }));

function extendRecord(base, fields) {
  return fc.tuple(base, fc.record(fields)).map(([first, second]) => ({ ...first, ...second }));
}

const timing = fc.oneof(
  extendRecord(timeRange, { kind: fc.constantFrom('work', 'break') }),
  fc.constant({ kind: 'off', start: null, end: null }),
);
const shiftSummary = extendRecord(timing, {
  id: fc.uuid(),
  employeeId,
  date,
  status: fc.constantFrom('confirmed', 'pending'),
});

/** Rows that other tables refer to, so they always exist. */
function withIds(ids, row) {
  return fc.tuple(...ids.map((id) => extendRecord(row, { id: fc.constant(id) })));
}

function withRandomIds(row) {
  return fc.uniqueArray(extendRecord(row, { id: fc.uuid() }), { selector: ({ id }) => id, maxLength: 6 });
}

/** Valid rows for every table of a backup. */
export const userRowsArbitrary = fc.record({
  employees: withIds(
    EMPLOYEE_IDS,
    fc.record({
      name,
      colorHex: fc.constantFrom(...Object.values(PALETTE)),
      aliases: fc.array(name),
      archived: fc.boolean(),
      roleIds: fc.subarray(ROLE_IDS),
      contractMinutes: fc.option(fc.nat(6000)),
      hourlyRate: fc.option(fc.nat(10_000_000).map((cents) => cents / 100)),
      availability: fc.dictionary(fc.nat(6).map(String), fc.oneof(timeRange, fc.constant('unavailable'))),
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  ),
  roles: withIds(ROLE_IDS, fc.record({ name })),
  presets: withIds(PRESET_IDS, extendRecord(timeRange, { name, breakRange: fc.option(timeRange) })),
  needs: withRandomIds(
    fc.record({
      presetId: fc.constantFrom(...PRESET_IDS),
      roleId,
      countByWeekday: fc.array(fc.nat(99), { minLength: 7, maxLength: 7 }),
    }),
  ),
  shifts: withRandomIds(
    extendRecord(shiftSummary, {
      source: fc.constantFrom('ai', 'manual', 'import'),
      note: text,
      roleId,
      commandId: fc.option(fc.uuid()),
      originTeamId: fc.option(fc.uuid()),
      editedLocally: fc.boolean(),
      createdAt: timestamp,
      updatedAt: timestamp,
    }).map((shift) => ({ ...shift, crossesMidnight: shift.kind !== 'off' && shift.end <= shift.start })),
  ),
  templates: withRandomIds(
    fc.record({ name, entries: fc.array(extendRecord(timing, { weekday: fc.nat(6), employeeId, roleId })) }),
  ),
  employeeLinks: withRandomIds(
    fc.record({ teamId: fc.uuid(), employeeId: fc.constantFrom(...EMPLOYEE_IDS), name }),
  ),
  importRecords: withRandomIds(
    fc.record({
      teamId: fc.uuid(),
      weekStart: date,
      exportedAt: timestamp,
      importedAt: timestamp,
      changes: fc.array(fc.record({ before: fc.option(shiftSummary), after: fc.option(shiftSummary) })),
    }),
  ),
  shareRecords: withRandomIds(
    fc.record({
      employeeId,
      from: date,
      to: date,
      sharedAt: timestamp,
      people: fc.array(fc.record({ id: fc.uuid(), name })),
      shifts: fc.array(shiftSummary),
    }),
  ),
  aiCommands: withRandomIds(
    fc.record({
      inputText: text,
      inputMode: fc.constantFrom('voice', 'text'),
      detectedLang: language,
      referenceDate: date,
      operations: fc.array(
        fc.record({ action: fc.constant('set_off'), employeeRef: text, employeeId, date }),
      ),
      state: fc.constantFrom('parsed', 'applied', 'discarded', 'failed'),
      error: fc.option(text),
      createdAt: timestamp,
    }),
  ),
});

export const settingsArbitrary = fc.record({
  weekStart: fc.constantFrom('mon', 'sun'),
  minRestHours: fc.nat(18),
  maxConsecutiveDays: fc.nat(14),
  maxWeeklyHours: fc.nat(84),
  uiLang: language,
  aiLang: fc.option(language, { nil: 'auto' }),
  aiEnabled: fc.boolean(),
  clock24: fc.boolean(),
  teamId: fc.uuid(),
  senderLabel: text,
  ownEmployeeId: employeeId,
});
