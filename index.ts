import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from './src/App';
import { DateTimePicker } from './src/device/DateTimePicker';
import { showDialog } from './src/device/dialogs';
import { createPrivateDirectories, deleteTemporaryFiles } from './src/device/directories';
import { fileInbox } from './src/device/fileInbox';
import { fileOutbox } from './src/device/fileOutbox';
import { lifecycle } from './src/device/lifecycle';
import { llamaEngine } from './src/device/llama';
import { getDeviceLocale } from './src/device/locale';
import { getModelRelease, modelStorage } from './src/device/modelStorage';
import { playSelectionHaptic, showNotice } from './src/device/notices';
import { speechRecognizer } from './src/device/speech';
import { openSqliteConnection } from './src/device/sqlite';
import type { Device } from './src/ports/device';

const device: Device = {
  async openDatabase() {
    await createPrivateDirectories();
    return openSqliteConnection();
  },
  getNow: () => new Date(),
  createId: randomUUID,
  getLocale: getDeviceLocale,
  showDialog,
  showNotice,
  playSelectionHaptic,
  DateTimePicker,
  lifecycle,
  inbox: fileInbox,
  outbox: fileOutbox,
  speech: speechRecognizer,
  llama: llamaEngine,
  modelStorage,
  getModelRelease,
  deleteTemporaryFiles,
};

registerRootComponent(() => createElement(App, { device }));
