import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from './src/App';
import { DateTimePicker } from './src/device/DateTimePicker';
import { showDialog } from './src/device/dialogs';
import { getDeviceLocale } from './src/device/locale';
import { playSelectionHaptic, showNotice } from './src/device/notices';
import { openSqliteConnection } from './src/device/sqlite';
import type { Device } from './src/ports/device';

const device: Device = {
  openDatabase: openSqliteConnection,
  getNow: () => new Date(),
  createId: randomUUID,
  getLocale: getDeviceLocale,
  showDialog,
  showNotice,
  playSelectionHaptic,
  DateTimePicker,
};

registerRootComponent(() => createElement(App, { device }));
