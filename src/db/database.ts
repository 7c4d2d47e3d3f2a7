import type { SqlConnection } from '../ports/sql';
import { MIGRATIONS } from './migrations';

/** A large team's week changes more index pages than SQLite's default of 2 MB holds. */
const PAGE_CACHE_KIB = 16_384;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} is above the supported version ${MIGRATIONS.length}`);
  }
}

export interface Database {
  /** Runs `task` once all earlier tasks have settled. A task must not wait for a task that it queues. */
  runExclusive: <Result>(task: (sql: SqlConnection) => Promise<Result>) => Promise<Result>;
}

export async function runTransaction<Result>(
  sql: SqlConnection,
  write: () => Promise<Result>,
): Promise<Result> {
  await sql.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await write();
    await sql.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has rolled back already, and ROLLBACK fails.
    await sql.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Migrates to the current schema. It writes nothing to a file that is unreadable or from a newer release. */
export async function openDatabase(sql: SqlConnection): Promise<Database> {
  const [row] = await sql.executeQuery<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  await sql.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  await sql.executeScript(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runTransaction(sql, () => sql.executeScript(`${migration}; PRAGMA user_version = ${index + 1}`));
  }

  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(task) {
      const result = lastTask.then(() => task(sql));
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
