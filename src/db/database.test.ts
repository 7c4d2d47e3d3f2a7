import { openTestConnection } from '../../test/support/sqlite';
import { NewerDatabaseError, openDatabase } from './database';
import { SCHEDULE_TABLES } from './scheduleTables';

test('a database from a newer release is refused and left unchanged', async () => {
  const sql = await openTestConnection();
  await sql.executeScript('CREATE TABLE future (id); PRAGMA user_version = 999');
  const originalFile = sql.exportFile();
  await expect(openDatabase(sql)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(sql.exportFile()).toEqual(originalFile);
});

test('a corrupt file is refused after one read', async () => {
  const sql = await openTestConnection(new Uint8Array(4096).fill(7));
  sql.beforeStatement = jest.fn();
  await expect(openDatabase(sql)).rejects.toThrow('not a database');
  expect(sql.beforeStatement.mock.calls).toEqual([['PRAGMA user_version']]);
});

test('a failed migration leaves no table behind', async () => {
  const sql = await openTestConnection();
  sql.beforeStatement = (statement) => {
    if (statement === 'COMMIT') throw new Error('database or disk is full');
  };
  await expect(openDatabase(sql)).rejects.toThrow('full');
  expect(await sql.executeQuery('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('a task starts only after the previous one has failed', async () => {
  const database = await openDatabase(await openTestConnection());
  const events = [];
  await Promise.allSettled([
    database.runExclusive(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      events.push('first');
      throw new Error('task failed');
    }),
    database.runExclusive(async () => events.push('second')),
  ]);
  expect(events).toEqual(['first', 'second']);
});

test.each(["'); DROP TABLE roles; --", '{"a":1}', '007', 'null', '\\"\n', '𠮷田 🙂'])(
  'the text %j is stored as text',
  async (name) => {
    const sql = await openTestConnection();
    await openDatabase(sql);
    await SCHEDULE_TABLES.roles.upsertRows(sql, [{ id: '1', name }]);
    expect(await SCHEDULE_TABLES.roles.selectRows(sql)).toEqual([{ id: '1', name }]);
  },
);
