import { lifecycle } from '../../src/device/lifecycle';
import { openSqliteConnection } from '../../src/device/sqlite';
import type { Device } from '../../src/ports/device';
import { seedDatabase } from '../samples/seed';
import { seedModel } from '../samples/seedModel';
import { DateTimePicker } from './DateTimePicker';
import { showDialog, showNotice } from './dialogs';
import { browserFileInbox } from './fileInbox';
import { browserFileOutbox } from './fileOutbox';
import { getBrowserLocale } from './locale';
import { getModelRelease, llamaEngine, modelStorage } from './modelStorage';
import { getNow, getRequestedSeed } from './options';
import { createBrowserRecognizer } from './speech';

function createId(): string {
  return crypto.randomUUID();
}

/** expo-sqlite and expo-keep-awake run in a browser, so their phone adapters serve here too. */
export const browserDevice: Device = {
  async openDatabase() {
    const sql = await openSqliteConnection();
    const seed = getRequestedSeed();
    const isSeeded = seed !== undefined && (await seedDatabase(sql, seed, createId));
    if (isSeeded && seed.hasModel) await seedModel(sql, modelStorage, await getModelRelease());
    return sql;
  },
  getNow,
  createId,
  getLocale: getBrowserLocale,
  showDialog,
  showNotice,
  playSelectionHaptic: () => undefined,
  DateTimePicker,
  lifecycle,
  inbox: browserFileInbox,
  outbox: browserFileOutbox,
  speech: createBrowserRecognizer(),
  llama: llamaEngine,
  modelStorage,
  getModelRelease,
  // The page keeps no copy of a shared or picked file.
  deleteTemporaryFiles: async () => undefined,
};
