import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../ports/sql';

const DATABASE_FILE_NAME = 'schedule.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  // Reuse saves two of a query's five native calls. The source holds all SQL texts, so their number is bounded.
  const statementsBySql = new Map<string, SQLiteStatement>();
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeQuery<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.set(sql, statement);
      try {
        return await (await statement.executeAsync<Row>(parameters)).getAllAsync();
      } catch (error) {
        // SQLite reports a statement's failure again when it is reset or finalised.
        statementsBySql.delete(sql);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}
