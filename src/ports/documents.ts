import type { View } from 'react-native';

/** A file that the user picked or that another app handed over. */
export interface IncomingFile {
  /** Null for a nameless `content://` stream. Judge a file by its content, never by its name. */
  name: string | null;
  /** Null when the provider does not report it. */
  sizeBytes: number | null;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the copy that the system made for the app, if there is one. */
  discard: () => Promise<void>;
}

export interface FileInbox {
  /** Resolves null when the user cancels. */
  pickFile: () => Promise<IncomingFile | null>;
  /** Delivers the file that launched the app, then each file opened while it runs. Returns the unsubscribe function. */
  subscribe: (onFile: (file: IncomingFile) => void) => () => void;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileOutbox {
  /** Opens the system share sheet. It also resolves when the user cancels. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  /** The page size is in points. */
  renderPdf: (html: string, page: { width: number; height: number }) => Promise<Uint8Array>;
  renderPng: (view: View) => Promise<Uint8Array>;
}
