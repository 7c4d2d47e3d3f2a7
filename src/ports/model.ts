/** The model file that a build offers. */
export interface ModelRelease {
  displayName: string;
  url: string;
  sizeBytes: number;
  /** Lower-case hexadecimal. */
  sha256: string;
}

export interface StoredFile {
  name: string;
  sizeBytes: number;
}

export interface DownloadRequest {
  url: string;
  fileName: string;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** A private directory that holds nothing but model files. */
export interface ModelStorage {
  /** Null when the system does not report it. */
  getFreeBytes: () => Promise<number | null>;
  listFiles: () => Promise<StoredFile[]>;
  /** The path that `LlamaEngine` opens. It can change between launches, so only names are stored. */
  getPath: (fileName: string) => string;
  /**
   * One GET. It rejects on a status outside 2xx and accepts any other body. It can leave a partial
   * file, and on Android it may never settle after an abort.
   */
  downloadFile: (request: DownloadRequest) => Promise<void>;
  computeSha256: (fileName: string) => Promise<string>;
  /** Rejects when `newFileName` exists. */
  renameFile: (fileName: string, newFileName: string) => Promise<void>;
  /** Does nothing when there is no such file. */
  deleteFile: (fileName: string) => Promise<void>;
}
