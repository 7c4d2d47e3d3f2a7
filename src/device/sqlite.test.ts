import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteConnection } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const QUERY = 'SELECT ?';

/** A statement that returns its parameters. As in SQLite, one that has failed reports that again. */
function createStatement() {
  let failure = null;
  return {
    async executeAsync(parameters) {
      if (parameters.includes('full')) failure = new Error('database or disk is full');
      if (failure) throw failure;
      return { getAllAsync: async () => parameters };
    },
    finalizeAsync: jest.fn(() =>
      failure ? Promise.reject(new Error('finalize failed')) : Promise.resolve(),
    ),
  };
}

async function openConnection() {
  const statements = [];
  openDatabaseAsync.mockResolvedValue({
    async prepareAsync() {
      statements.push(createStatement());
      return statements.at(-1);
    },
  });
  return { sql: await openSqliteConnection(), statements };
}

test('a repeated query is prepared once', async () => {
  const { sql, statements } = await openConnection();
  await sql.executeQuery(QUERY, [1]);
  expect(await sql.executeQuery(QUERY, [2])).toEqual([2]);
  expect(statements).toHaveLength(1);
});

test('a failed query rejects with its own error and finalises its statement', async () => {
  const { sql, statements } = await openConnection();
  await expect(sql.executeQuery(QUERY, ['full'])).rejects.toThrow('disk is full');
  expect(statements[0].finalizeAsync).toHaveBeenCalledTimes(1);
});

test('a query succeeds again after it failed', async () => {
  const { sql } = await openConnection();
  await sql.executeQuery(QUERY, ['full']).catch(() => undefined);
  expect(await sql.executeQuery(QUERY, [1])).toEqual([1]);
});
