import { getEnclosingRange } from '../../schedule/dates';
import type { Settings } from '../../schedule/settings';
import type { Timestamp } from '../../schedule/types';
import type { DataTotals, UserRows, UserTableName } from '../../schedule/userRows';

export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_EXTENSION = 'shiftbackup';

/** A row is an array of values in the order of `columns`, which halves the size of the file. */
export interface BackupTable {
  columns: string[];
  rows: unknown[][];
}

/** The JSON of a backup file. */
export interface Backup {
  backupVersion: typeof BACKUP_FORMAT_VERSION;
  createdAt: Timestamp;
  settings: Partial<Settings>;
  tables: Record<UserTableName, BackupTable>;
}

/** The rows from `startIndex` up to `endIndex`, as objects. */
export function listBackupRows<Name extends UserTableName>(
  backup: Backup,
  name: Name,
  startIndex = 0,
  endIndex = Infinity,
): UserRows[Name][] {
  const { columns, rows } = backup.tables[name];
  const toRow = (values: unknown[]): unknown =>
    Object.fromEntries(columns.map((column, index) => [column, values[index]]));
  return rows.slice(startIndex, endIndex).map(toRow) as UserRows[Name][];
}

export function listColumnValues<Name extends UserTableName, Column extends keyof UserRows[Name] & string>(
  backup: Backup,
  name: Name,
  column: Column,
): UserRows[Name][Column][] {
  const { columns, rows } = backup.tables[name];
  const columnIndex = columns.indexOf(column);
  return rows.map((values) => values[columnIndex] as UserRows[Name][Column]);
}

export function getBackupTotals(backup: Backup): DataTotals {
  const kinds = listColumnValues(backup, 'shifts', 'kind');
  const workDates = listColumnValues(backup, 'shifts', 'date').filter(
    (_date, index) => kinds[index] === 'work',
  );
  return {
    employeeCount: backup.tables.employees.rows.length,
    workCount: workDates.length,
    range: workDates.length > 0 ? getEnclosingRange(workDates) : null,
  };
}
