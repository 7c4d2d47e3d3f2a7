import type { SqlConnection } from '../ports/sql';
import type { IsoDate } from '../schedule/types';
import type { DataTotals, UserRows, UserTableName } from '../schedule/userRows';
import { AI_COMMAND_TABLE } from './aiCommandTable';
import { SCHEDULE_TABLES } from './scheduleTables';
import { SHARE_RECORD_TABLE } from './shareRecordTable';
import type { Table } from './table';

export const ROWS_PER_PAGE = 2000;

/** With the settings, these are what a backup holds. `modelInstalls` describes a file on this device, and stays out. */
export const BACKUP_TABLES: { [Name in UserTableName]: Table<UserRows[Name]> } = {
  ...SCHEDULE_TABLES,
  aiCommands: AI_COMMAND_TABLE,
  shareRecords: SHARE_RECORD_TABLE,
};

/** Calls `onPage` with each non-empty page of a table's rows. */
export async function readTablePages(
  sql: SqlConnection,
  name: UserTableName,
  onPage: (rows: readonly object[]) => void,
): Promise<void> {
  const [result] = await sql.executeQuery<{ lastRowId: number | null }>(
    `SELECT max(rowid) AS lastRowId FROM ${name}`,
  );
  for (let offset = 0; offset < (result?.lastRowId ?? 0); offset += ROWS_PER_PAGE) {
    const rows = await BACKUP_TABLES[name].selectRows(sql, 'rowid BETWEEN ? AND ?', [
      offset + 1,
      offset + ROWS_PER_PAGE,
    ]);
    if (rows.length > 0) onPage(rows);
  }
}

/** The caller supplies the transaction. */
export async function clearBackupTables(sql: SqlConnection): Promise<void> {
  const names = [...Object.keys(BACKUP_TABLES), 'settings'];
  await sql.executeScript(names.map((name) => `DELETE FROM ${name};`).join('\n'));
}

export async function readDataTotals(sql: SqlConnection): Promise<DataTotals> {
  const [row] = await sql.executeQuery<Omit<DataTotals, 'range'> & Record<'from' | 'to', IsoDate | null>>(
    `SELECT (SELECT count(*) FROM employees) AS employeeCount, count(*) AS workCount,
       min(date) AS "from", max(date) AS "to"
     FROM shifts WHERE kind = 'work'`,
  );
  const { employeeCount = 0, workCount = 0, from, to } = row ?? {};
  return { employeeCount, workCount, range: from && to ? { from, to } : null };
}
