import { getStandInRelease } from '../../test/support/modelStorage';
import { createWork, MONDAY } from '../../test/support/seeds';
import { openTestStore } from '../../test/support/testStore';
import { insertEmployeeRow } from '../schedule/edits/employeeRows';
import { deleteAllData } from './deleteAllData';

const PRIVATE_TEXTS = ['Zenobia', 'Quirinus', 'dentist appointment', 'Harbour Ward', 'her kid is ill'];

/** Each private text is in another table, and one table is unknown to the app. */
async function openUsedStore(overrides) {
  const context = await openTestStore(
    {
      hasModel: true,
      employees: ['Zenobia'],
      shifts: [createWork('Zenobia', MONDAY, '09:00-17:00', { note: 'dentist appointment' })],
      settings: { senderLabel: 'Harbour Ward' },
    },
    { getModelRelease: getStandInRelease, ...overrides },
  );
  await context.commit({
    source: 'manual',
    scope: {},
    apply: (draft) => insertEmployeeRow(draft, { name: 'Quirinus' }),
  });
  await context.device.sql.executeScript(`CREATE TABLE later AS SELECT 'her kid is ill' AS text`);
  return context;
}

function listPrivateTextsInFile(device) {
  const fileBytes = Buffer.from(device.sql.exportFile());
  return PRIVATE_TEXTS.filter((text) => fileBytes.includes(text));
}

test('no name or note is left in the bytes of the database file', async () => {
  const { store, device } = await openUsedStore();
  expect(listPrivateTextsInFile(device)).toEqual(PRIVATE_TEXTS);
  await store.dispatch(deleteAllData());

  expect(listPrivateTextsInFile(device)).toEqual([]);
});

test('no name or note is left in the store or its undo history', async () => {
  const { store } = await openUsedStore();
  await store.dispatch(deleteAllData());

  const stateText = JSON.stringify(store.getState(), (_key, value) =>
    value instanceof Map ? [...value] : value,
  );
  expect(PRIVATE_TEXTS.filter((text) => stateText.includes(text))).toEqual([]);
});

test('the model is deleted', async () => {
  const { store, device } = await openUsedStore();
  await store.dispatch(deleteAllData());

  expect(await device.modelStorage.listFiles()).toEqual([]);
});

test('temporary files are deleted', async () => {
  const { store, device } = await openUsedStore({ deleteTemporaryFiles: jest.fn(async () => undefined) });
  await store.dispatch(deleteAllData());

  expect(device.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('a file that cannot be deleted is reported, and the database is still erased', async () => {
  const { store, device } = await openUsedStore({
    deleteTemporaryFiles: () => Promise.reject(new Error('EPERM')),
  });

  await expect(store.dispatch(deleteAllData())).rejects.toThrow('EPERM');
  expect(listPrivateTextsInFile(device)).toEqual([]);
});

test('the bytes are erased even when VACUUM fails', async () => {
  const { store, device } = await openUsedStore();
  device.sql.beforeStatement = (statement) => {
    if (statement === 'VACUUM') throw new Error('database or disk is full');
  };

  await expect(store.dispatch(deleteAllData())).rejects.toThrow('disk is full');
  expect(listPrivateTextsInFile(device)).toEqual([]);
});

test('the WAL is left empty', async () => {
  const { store, device } = await openUsedStore();
  await store.dispatch(deleteAllData());

  expect(await device.sql.executeQuery('PRAGMA wal_checkpoint')).toMatchObject([{ log: 0 }]);
});
