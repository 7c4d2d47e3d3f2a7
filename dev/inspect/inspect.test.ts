import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createRoster, toJsonBytes } from '../../test/support/rosterJson';
import { createOff, createWork, MONDAY } from '../../test/support/seeds';

const directory = mkdtempSync(join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(directory, { recursive: true }));

function inspectRoster(roster) {
  const path = join(directory, 'week.roster');
  writeFileSync(path, toJsonBytes(roster));
  return spawnSync(process.execPath, ['--import', 'tsx', require.resolve('./inspect'), path], {
    encoding: 'utf8',
  });
}

test('prints the shifts of a roster under names', () => {
  const shifts = [createWork('1', MONDAY, '22:00-06:00'), createOff('Ben', MONDAY)];
  const { stdout } = inspectRoster(createRoster(shifts, { employees: [{ id: '1', name: 'Ana' }, 'Ben'] }));
  expect(JSON.parse(stdout)).toEqual([
    { employee: 'Ana', date: MONDAY, kind: 'work', start: '22:00', end: '06:00' },
    { employee: 'Ben', date: MONDAY, kind: 'off' },
  ]);
});

test('prints the cause of a refusal and exits with 1', () => {
  const { status, stderr } = inspectRoster(createRoster([], { weekStart: undefined }));
  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: expect.stringContaining('“weekStart” is missing.'),
  });
});
