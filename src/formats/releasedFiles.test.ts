import { readFileSync } from 'node:fs';

import { dumpUserTables, restoreFile } from '../../test/support/backups';
import { openImportingStore } from '../../test/support/rosters';
import { openTestConnection } from '../../test/support/sqlite';
import { openTestStore, readShiftLines } from '../../test/support/testStore';

const EXPECTED_LINES = [
  'Ana 2027-01-11 work 09:00-17:00',
  'Ana 2027-01-11 break 13:00-13:30',
  'Ana 2027-01-12 off pending',
  'Tomás 2027-01-17 work 22:00-06:00',
  'open 2027-01-12 work 09:00-17:00',
];

function readFixture(name) {
  return Uint8Array.from(readFileSync(require.resolve(`../../test/fixtures/${name}`)));
}

// Users keep such files, so the fixtures are never written again.
test.each([
  ['version1.roster', (receiver, file) => receiver.replace(file)],
  ['version1.shiftbackup', restoreFile],
])('%s still opens', async (name, applyFile) => {
  const receiver = await openImportingStore();
  await applyFile(receiver, { bytes: readFixture(name) });
  expect(await receiver.readShiftLines()).toEqual(EXPECTED_LINES);
});

test('version1.db still opens, with every row of the backup made from the same data', async () => {
  const sql = await openTestConnection(readFixture('version1.db'));
  await openTestStore(undefined, { openDatabase: async () => sql });
  const restoredApp = await openTestStore({});
  await restoreFile(restoredApp, { bytes: readFixture('version1.shiftbackup') });

  expect(await readShiftLines(sql)).toEqual(EXPECTED_LINES);
  expect(await dumpUserTables(sql)).toEqual(await dumpUserTables(restoredApp.device.sql));
});
