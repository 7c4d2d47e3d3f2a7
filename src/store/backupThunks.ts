import {
  BACKUP_TABLES,
  clearBackupTables,
  readDataTotals,
  readTablePages,
  ROWS_PER_PAGE,
} from '../db/backupTables';
import { runTransaction } from '../db/database';
import { writeSettings } from '../db/settingsTable';
import { type Backup, listBackupRows } from '../formats/backup/backupFile';
import { BACKUP_TABLE_NAMES } from '../formats/backup/backupSchemas';
import { writeBackupFile } from '../formats/backup/writeBackup';
import type { OutgoingFile } from '../ports/documents';
import type { SqlConnection } from '../ports/sql';
import type { Timestamp } from '../schedule/types';
import type { DataTotals, UserTableName } from '../schedule/userRows';
import { databaseLoaded } from './events';
import { readStartupState } from './startup';
import type { AppThunk } from './store';

export function loadDataTotals(): AppThunk<DataTotals> {
  return (_dispatch, _getState, { database }) => database.runExclusive(readDataTotals);
}

/** One task of the queue reads every table, so no edit falls between two of them. */
export function createBackupFile(now: Date): AppThunk<OutgoingFile> {
  return (_dispatch, getState, { database }) =>
    database.runExclusive((sql) =>
      writeBackupFile(getState().settings, now, (name, onPage) => readTablePages(sql, name, onPage)),
    );
}

/** Opens the share sheet with a new backup, and resolves the backup's time. */
export function shareBackup(): AppThunk<Timestamp> {
  return async (dispatch, _getState, { device }) => {
    const now = device.getNow();
    await device.outbox.shareFile(await dispatch(createBackupFile(now)));
    return now.toISOString();
  };
}

async function insertPage<Name extends UserTableName>(
  sql: SqlConnection,
  backup: Backup,
  name: Name,
  offset: number,
): Promise<number> {
  const rows = listBackupRows(backup, name, offset, offset + ROWS_PER_PAGE);
  await BACKUP_TABLES[name].upsertRows(sql, rows);
  return rows.length;
}

async function insertRows(
  sql: SqlConnection,
  backup: Backup,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const totalRowCount = BACKUP_TABLE_NAMES.reduce(
    (total, name) => total + backup.tables[name].rows.length,
    0,
  );
  let insertedRowCount = 0;
  for (const name of BACKUP_TABLE_NAMES) {
    for (let offset = 0; offset < backup.tables[name].rows.length; offset += ROWS_PER_PAGE) {
      insertedRowCount += await insertPage(sql, backup, name, offset);
      onProgress(insertedRowCount / totalRowCount);
    }
  }
}

/** Replaces all of the user's data in one transaction, and rejects only if nothing changed. It loads no week. */
export function restoreBackup(backup: Backup, onProgress: (fraction: number) => void): AppThunk {
  return (dispatch, _getState, { database, device }) =>
    database.runExclusive(async (sql) => {
      const restoredState = await runTransaction(sql, async () => {
        await clearBackupTables(sql);
        await insertRows(sql, backup, onProgress);
        await writeSettings(sql, { ...backup.settings, onboarded: true, lastBackupAt: backup.createdAt });
        // Read before the commit: a failure after it would leave the store with the old rows and undo steps.
        return readStartupState(sql, device);
      });
      dispatch(databaseLoaded(restoredState));
    });
}
