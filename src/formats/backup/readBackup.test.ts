import fc from 'fast-check';

import { exportBackup, restoreFile } from '../../../test/support/backups';
import { mutateJsonFile } from '../../../test/support/mutations';
import { createRoster, toJsonBytes } from '../../../test/support/rosterJson';
import { openImportingStore } from '../../../test/support/rosters';
import { createOff, createWork, MONDAY } from '../../../test/support/seeds';
import { openTestStore } from '../../../test/support/testStore';
import { readFileContent } from '../openFile';
import { readBackup } from './readBackup';

const parseBytes = (bytes) => JSON.parse(Buffer.from(bytes).toString());
let backupBytes;

beforeAll(async () => {
  const sender = await openImportingStore({
    settings: { teamId: 'shop' },
    roles: [{ id: 'senior', name: 'Senior' }],
    presets: [{ id: 'early', name: 'Early', start: '06:00', end: '14:00', breakRange: null }],
    needs: [{ id: 'need', presetId: 'early', roleId: 'senior', countByWeekday: [1, 1, 1, 1, 1, 1, 1] }],
    employees: [{ name: 'Ana', aliases: ['Añita'], availability: { 1: { start: '09:00', end: '17:00' } } }],
    shifts: [createWork('Ana', MONDAY, '09:00-17:00', { id: 'work', roleId: 'senior' })],
  });
  await sender.merge(createRoster([createOff('Ben', MONDAY)]));
  backupBytes = (await exportBackup(sender)).bytes;
});

function setFirstRowValue(table, column, value) {
  table.rows[0][table.columns.indexOf(column)] = value;
}

test.each([
  [{ type: 'unsupportedVersion' }, (backup) => (backup.backupVersion = 2)],
  [{ type: 'missingKey', path: 'tables.shifts' }, ({ tables }) => delete tables.shifts],
  [{ type: 'invalidValue', path: 'settings.uiLang' }, ({ settings }) => (settings.uiLang = 'xx')],
  [{ type: 'missingKey', path: 'shifts.id' }, ({ tables }) => (tables.shifts.columns[0] = 'key')],
  [{ type: 'invalidValue', path: 'shifts[0]' }, ({ tables }) => tables.shifts.rows[0].pop()],
  [
    { type: 'invalidValue', path: 'shifts[0].date' },
    ({ tables }) => setFirstRowValue(tables.shifts, 'date', '2027-02-30'),
  ],
  [{ type: 'missingTimes' }, ({ tables }) => setFirstRowValue(tables.shifts, 'end', null)],
  [
    { type: 'unlistedId', path: 'shifts.employeeId' },
    ({ tables }) => setFirstRowValue(tables.shifts, 'employeeId', 'Carl'),
  ],
  [{ type: 'duplicateId', path: 'roles' }, ({ tables }) => tables.roles.rows.push(tables.roles.rows[0])],
])('refuses with %j', (expectedCause, damageBackup) => {
  const backup = parseBytes(backupBytes);
  damageBackup(backup);
  expect(readFileContent(toJsonBytes(backup), null).refusal).toMatchObject({
    format: 'backup',
    cause: expectedCause,
  });
});

test('a backup that was saved again as UTF-16 with CRLF reads the same', () => {
  const text = Buffer.from(backupBytes).toString().replaceAll('\n', '\r\n');
  const bytes = Uint8Array.from(Buffer.from(`\uFEFF${text}`, 'utf16le'));
  expect(readFileContent(bytes, null).backup).toEqual(readBackup(backupBytes));
});

test('timestamps that a JSON tool has given an offset read the same', () => {
  const text = Buffer.from(backupBytes).toString().replaceAll('.000Z"', '+00:00"');
  expect(readBackup(Uint8Array.from(Buffer.from(text)))).toEqual(readBackup(backupBytes));
});

test('a mutated file is refused, or restores exactly the rows that were read from it', async () => {
  const receiver = await openTestStore({});
  const outcomes = new Set();

  const property = fc.asyncProperty(mutateJsonFile(backupBytes), async (bytes) => {
    const { kind } = readFileContent(bytes, 'shop.shiftbackup');
    outcomes.add(kind);
    if (kind === 'refused') return;
    await restoreFile(receiver, { bytes });
    expect(parseBytes((await exportBackup(receiver)).bytes).tables).toEqual(readBackup(bytes).tables);
  });

  await fc.assert(property, { seed: 1, numRuns: 1500 });
  expect([...outcomes].sort()).toEqual(['backup', 'refused']);
});
