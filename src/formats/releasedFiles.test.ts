import { readFileSync } from 'node:fs';

import { restoreFile } from '../../test/support/backups';
import { openImportingStore } from '../../test/support/rosters';

const EXPECTED_LINES = [
  'Ana 2027-01-11 work 09:00-17:00',
  'Ana 2027-01-11 break 13:00-13:30',
  'Ana 2027-01-12 off pending',
  'Tomás 2027-01-17 work 22:00-06:00',
  'open 2027-01-12 work 09:00-17:00',
];

// Users keep such files, so the fixtures are never written again.
test.each([
  ['version1.roster', (receiver, file) => receiver.replace(file)],
  ['version1.shiftbackup', restoreFile],
])('%s still opens', async (name, applyFile) => {
  const receiver = await openImportingStore();
  await applyFile(receiver, {
    bytes: Uint8Array.from(readFileSync(require.resolve(`../../test/fixtures/${name}`))),
  });
  expect(await receiver.readShiftLines()).toEqual(EXPECTED_LINES);
});
