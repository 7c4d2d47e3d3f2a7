import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../ports/sql';

const DATABASE_FILE_NAME = 'schedule.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeQuery: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
