import { createCafeSeed } from '../../dev/samples/cafe';
import { dumpUserTables, exportBackup, restoreFile } from '../../test/support/backups';
import { exportRoster, openImportingStore } from '../../test/support/rosters';
import { createWork, MONDAY } from '../../test/support/seeds';
import { openTestConnection } from '../../test/support/sqlite';
import { openTestStore } from '../../test/support/testStore';
import { openStore } from './startup';

const RECEIVER_SEED = {
  settings: { teamId: 'receiver' },
  employees: ['Ana', 'Zoe'],
  shifts: [createWork('Ana', MONDAY, '01:00-05:00', { id: 'saved' })],
};

const ACTIONS = [
  ['an import', exportRoster, (receiver, file) => receiver.replace(file)],
  ['a restore', exportBackup, restoreFile],
];

/** After the process is killed no later statement runs, not even ROLLBACK. */
const FAULTS = [
  ['one statement fails', (index, faultIndex) => index === faultIndex],
  ['the app is killed', (index, faultIndex) => index >= faultIndex],
];

async function dumpAfterRestart(device) {
  device.sql.beforeStatement = () => undefined;
  // SQLite discards an open transaction with its process. ROLLBACK fails when none is open.
  await device.sql.executeScript('ROLLBACK').catch(() => undefined);
  const sql = await openTestConnection(device.sql.exportFile());
  await openStore({ ...device, openDatabase: async () => sql });
  return dumpUserTables(sql);
}

describe.each(ACTIONS)('%s', (_actionName, exportFile, applyFile) => {
  async function runAction(file, isFailing) {
    const receiver = await openImportingStore(RECEIVER_SEED);
    const initialState = receiver.store.getState();
    let statementCount = 0;
    receiver.device.sql.beforeStatement = () => {
      if (isFailing(statementCount++)) throw new Error('disk I/O error');
    };
    const [{ status }] = await Promise.allSettled([applyFile(receiver, file)]);
    const hasStoreChanged = receiver.store.getState() !== initialState;
    return {
      statementCount,
      outcome: { status, hasStoreChanged, tables: await dumpAfterRestart(receiver.device) },
    };
  }

  test.each(FAULTS)('changes nothing when %s, at any statement', async (_faultName, isFailing) => {
    const file = await exportFile(await openTestStore(createCafeSeed(MONDAY)));
    const initialTables = await dumpAfterRestart((await openTestStore(RECEIVER_SEED)).device);
    const completeRun = await runAction(file, () => false);
    expect(completeRun.outcome.tables).not.toEqual(initialTables);

    for (let faultIndex = 0; faultIndex < completeRun.statementCount; faultIndex += 1) {
      const { outcome } = await runAction(file, (index) => isFailing(index, faultIndex));
      expect(outcome).toEqual({ status: 'rejected', hasStoreChanged: false, tables: initialTables });
    }
  });
});
