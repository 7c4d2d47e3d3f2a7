import fc from 'fast-check';

import { createCafeSeed } from '../../dev/samples/cafe';
import {
  DEVICE_TABLE_NAMES,
  dumpUserTables,
  exportBackup,
  listTableNames,
  restoreFile,
} from '../../test/support/backups';
import { createWork, MONDAY } from '../../test/support/seeds';
import { openTestStore } from '../../test/support/testStore';
import { settingsArbitrary, userRowsArbitrary } from '../../test/support/userRowArbitraries';
import { BACKUP_TABLES, ROWS_PER_PAGE } from '../db/backupTables';
import { runTransaction } from '../db/database';
import { addDays } from '../schedule/dates';
import { addShift } from '../schedule/edits/shiftEdits';
import { updateSettings } from './settingsThunks';

test('every table is either backed up or listed as belonging to the device', async () => {
  const { device } = await openTestStore({});
  const expectedNames = [...Object.keys(BACKUP_TABLES), 'settings', ...DEVICE_TABLE_NAMES];
  expect(await listTableNames(device.sql)).toEqual(expectedNames.sort());
});

test('a restore gives back every row and setting, and leaves nothing else', async () => {
  const receiver = await openTestStore(createCafeSeed(MONDAY));

  const property = fc.asyncProperty(userRowsArbitrary, settingsArbitrary, async (rowsByTable, settings) => {
    const sender = await openTestStore({});
    const { sql } = sender.device;
    await runTransaction(sql, async () => {
      for (const [name, table] of Object.entries(BACKUP_TABLES))
        await table.upsertRows(sql, rowsByTable[name]);
    });
    await sender.store.dispatch(
      updateSettings({ ...settings, lastBackupAt: sender.device.getNow().toISOString() }),
    );

    await restoreFile(receiver, await exportBackup(sender));

    expect(await dumpUserTables(receiver.device.sql)).toEqual(await dumpUserTables(sql));
    expect(receiver.store.getState().settings).toEqual(sender.store.getState().settings);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('a table of several pages, one of them empty, is restored whole', async () => {
  const shifts = Array.from({ length: 2 * ROWS_PER_PAGE + 1 }, (_item, index) =>
    createWork('Ana', addDays(MONDAY, index), '09:00-17:00'),
  );
  const sender = await openTestStore({ employees: ['Ana'], shifts });
  await sender.device.sql.executeQuery('DELETE FROM shifts WHERE rowid BETWEEN ? AND ?', [
    ROWS_PER_PAGE + 1,
    2 * ROWS_PER_PAGE,
  ]);
  const receiver = await openTestStore({});

  await restoreFile(receiver, await exportBackup(sender));

  expect(await receiver.readShiftLines()).toEqual(await sender.readShiftLines());
});

test('a restore clears the undo history', async () => {
  const testStore = await openTestStore({ employees: ['Ana'] });
  const file = await exportBackup(testStore);
  await testStore.commit(addShift(createWork('Ana', MONDAY, '09:00-17:00')));
  await restoreFile(testStore, file);
  expect(testStore.store.getState().history.undoStack).toEqual([]);
});
