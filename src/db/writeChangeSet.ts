import type { SqlConnection } from '../ports/sql';
import { type ChangeSet, TABLE_NAMES } from '../schedule/changeSet';
import type { TableName } from '../schedule/types';
import { SCHEDULE_TABLES } from './scheduleTables';

async function writeTableChanges<Name extends TableName>(
  sql: SqlConnection,
  name: Name,
  changes: ChangeSet,
): Promise<void> {
  const table = SCHEDULE_TABLES[name];
  await table.deleteRows(
    sql,
    changes[name].flatMap(({ before, after }) => (before && !after ? [before.id] : [])),
  );
  await table.upsertRows(
    sql,
    changes[name].flatMap(({ after }) => (after ? [after] : [])),
  );
}

/** The caller supplies the transaction. */
export async function writeChangeSet(sql: SqlConnection, changes: ChangeSet): Promise<void> {
  for (const name of TABLE_NAMES) await writeTableChanges(sql, name, changes);
}
