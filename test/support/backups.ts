import { readBackup } from '../../src/formats/backup/readBackup';
import { createBackupFile, restoreBackup } from '../../src/store/backupThunks';

/** The tables that a backup leaves out and a restore leaves unchanged. */
export const DEVICE_TABLE_NAMES = ['modelInstalls'];

export async function listTableNames(sql) {
  const tables = await sql.executeQuery(`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`);
  return tables.map(({ name }) => name);
}

/** The user's rows exactly as SQLite holds them, read without the app's table definitions. */
export async function dumpUserTables(sql) {
  const rowsByTable = {};
  for (const name of await listTableNames(sql)) {
    if (!DEVICE_TABLE_NAMES.includes(name))
      rowsByTable[name] = await sql.executeQuery(`SELECT * FROM ${name} ORDER BY 1`);
  }
  return rowsByTable;
}

export function exportBackup({ store, device }) {
  return store.dispatch(createBackupFile(device.getNow()));
}

export function restoreFile({ store }, { bytes }) {
  return store.dispatch(restoreBackup(readBackup(bytes), () => undefined));
}
