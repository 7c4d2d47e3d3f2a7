import type { ComponentType } from 'react';

import type { FileInbox, FileOutbox } from './documents';
import type { DateTimePickerProps, Notice, ShowDialog } from './interaction';
import type { Lifecycle } from './lifecycle';
import type { LlamaEngine } from './llama';
import type { DeviceLocale } from './locale';
import type { ModelRelease, ModelStorage } from './model';
import type { SpeechRecognizer } from './speech';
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
  lifecycle: Lifecycle;
  inbox: FileInbox;
  outbox: FileOutbox;
  speech: SpeechRecognizer;
  llama: LlamaEngine;
  modelStorage: ModelStorage;
  /** Null in a build that names no model. */
  getModelRelease: () => Promise<ModelRelease | null>;
  /** Deletes cached exports and the system's copies of picked and received files. */
  deleteTemporaryFiles: () => Promise<void>;
}
