import type { ModelSession } from '../../requests/inference/modelSession';

export interface RunningDownload {
  abortController: AbortController;
  /** Resolves once the outcome is stored and the partial file is deleted. */
  completion: Promise<void>;
}

/** The live objects behind `state.model`, which cannot be Redux state. */
export interface ModelHandles {
  session: ModelSession | null;
  download: RunningDownload | null;
}
