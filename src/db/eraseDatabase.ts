import type { SqlConnection } from '../ports/sql';
import { runTransaction } from './database';

const TRUNCATE_WAL = 'PRAGMA wal_checkpoint(TRUNCATE)';

/** Deletes every row of every table, and leaves none of their bytes in the database file or the WAL. */
export async function eraseDatabase(sql: SqlConnection): Promise<void> {
  const tables = await sql.executeQuery<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
  );
  await runTransaction(sql, () =>
    sql.executeScript(tables.map(({ name }) => `DELETE FROM "${name}";`).join('\n')),
  );
  // `secure_delete` has zeroed the pages, so this checkpoint erases them even if VACUUM finds the disk full.
  await sql.executeScript(TRUNCATE_WAL);
  await sql.executeScript('VACUUM');
  await sql.executeScript(TRUNCATE_WAL);
}
