import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createRoster, toJsonBytes } from '../../test/support/rosterJson';
import { createOff, createWork, MONDAY } from '../../test/support/seeds';

const directory = mkdtempSync(join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeTemporaryFile(name, content) {
  const path = join(directory, name);
  writeFileSync(path, content);
  return path;
}

function runInspect(...commandArguments) {
  return spawnSync(process.execPath, ['--import', 'tsx', require.resolve('./inspect'), ...commandArguments], {
    encoding: 'utf8',
  });
}

function inspectRoster(roster) {
  return runInspect(writeTemporaryFile('week.roster', toJsonBytes(roster)));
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

test('prints the shifts of a spreadsheet, and what it could not read on stderr', () => {
  const context = {
    lang: 'de',
    region: 'DE',
    today: MONDAY,
    presets: [{ name: 'Früh', start: '06:00', end: '14:00' }],
  };
  const { stdout, stderr } = runInspect(
    writeTemporaryFile('rota.csv', 'Name;11.1.;12.1.;13.1.\nAna;Früh;ZZ;#REF!'),
    '--context',
    writeTemporaryFile('context.json', JSON.stringify(context)),
  );
  expect(JSON.parse(stdout)).toEqual([
    { employee: 'Ana', date: MONDAY, kind: 'work', start: '06:00', end: '14:00' },
  ]);
  expect(stderr).toMatch(/Unread cell D2.*\nUnknown code "ZZ"/);
});

test('exits with 1 for a spreadsheet without its month', () => {
  const { status, stderr } = runInspect(writeTemporaryFile('rota.csv', 'Name,1,2,3,4,5\nAna,9-5'));
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringContaining('no month') });
});
