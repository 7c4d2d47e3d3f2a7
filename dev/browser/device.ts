import { getDeviceLocale } from '../../src/device/locale';
import { openSqliteConnection } from '../../src/device/sqlite';
import type { Device } from '../../src/ports/device';
import { seedDatabase } from '../samples/seed';
import { DateTimePicker } from './DateTimePicker';
import { showDialog, showNotice } from './dialogs';
import { getNow, getRequestedSeed } from './options';

function createId(): string {
  return crypto.randomUUID();
}

/** expo-sqlite and expo-localization run in a browser, so their phone adapters serve here too. */
export const browserDevice: Device = {
  async openDatabase() {
    const sql = await openSqliteConnection();
    const seed = getRequestedSeed();
    if (seed) await seedDatabase(sql, seed, createId);
    return sql;
  },
  getNow,
  createId,
  getLocale: getDeviceLocale,
  showDialog,
  showNotice,
  playSelectionHaptic: () => undefined,
  DateTimePicker,
};
