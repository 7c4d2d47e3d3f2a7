import type { ComponentType } from 'react';

import type { DateTimePickerProps, Notice, ShowDialog } from './interaction';
import type { DeviceLocale } from './locale';
import type { SqlConnection } from './sql';

/** Everything that the app needs from a device. An entry point builds it and hands it to `<App>`. */
export interface Device {
  openDatabase: () => Promise<SqlConnection>;
  getNow: () => Date;
  createId: () => string;
  getLocale: () => DeviceLocale;
  showDialog: ShowDialog;
  showNotice: (notice: Notice) => void;
  playSelectionHaptic: () => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
