export type ModelState = 'absent' | 'downloading' | 'ready' | 'failed';

export type ModelProblem =
  | 'storageFull'
  | 'transferFailed'
  | 'stalled'
  /** The size or the checksum differs from the release's. */
  | 'corrupt'
  /** The process ended during the download. */
  | 'interrupted'
  /** An app update names another file than the one that was installed. */
  | 'outdated';

export interface ModelInstall {
  id: string;
  displayName: string;
  sizeBytes: number;
  /** The file's SHA-256. */
  version: string;
  state: ModelState;
  /** From 0 to 1. At 1, a `downloading` file is being verified. */
  progress: number;
  /** A name in `ModelStorage`. */
  localPath: string | null;
  problem: ModelProblem | null;
  /** Stored as true while the engine loads the file. True at launch means that the load crashed the app. */
  hasUnfinishedLoad: boolean;
}

/** There is one install, so its id is constant. */
export const ABSENT_INSTALL: ModelInstall = {
  id: 'model',
  displayName: '',
  sizeBytes: 0,
  version: '',
  state: 'absent',
  progress: 0,
  localPath: null,
  problem: null,
  hasUnfinishedLoad: false,
};
