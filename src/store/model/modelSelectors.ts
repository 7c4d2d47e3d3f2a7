import type { ModelRelease } from '../../ports/model';
import type { RootState } from '../store';

export type AiAvailability = 'ready' | 'noModel' | 'downloading' | 'turnedOff' | 'unsupported' | 'crashed';

export function selectAiAvailability({ model, settings }: RootState): AiAvailability {
  if (!model.isEngineSupported) return 'unsupported';
  if (model.install.state === 'downloading') return 'downloading';
  if (!settings.aiEnabled) return 'turnedOff';
  if (model.install.state !== 'ready') return 'noModel';
  return model.install.hasUnfinishedLoad ? 'crashed' : 'ready';
}

/** From 0 to 1, in steps of 0.01. */
export function selectDownloadProgress({ model }: RootState): number {
  return model.install.progress;
}

/** Null when the build names no model or the device cannot run one. */
export function selectOfferedRelease({ model }: RootState): ModelRelease | null {
  return model.isEngineSupported ? model.release : null;
}
