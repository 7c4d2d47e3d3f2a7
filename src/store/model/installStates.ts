import type { ModelRelease, StoredFile } from '../../ports/model';
import { ABSENT_INSTALL, type ModelInstall, type ModelProblem } from '../../schedule/modelInstall';

/** ASCII without spaces, because llama.rn does not decode paths. */
export const MODEL_FILE_NAME = 'model.gguf';

export function createDownloadingInstall({ displayName, sizeBytes, sha256 }: ModelRelease): ModelInstall {
  return { ...ABSENT_INSTALL, displayName, sizeBytes, version: sha256, state: 'downloading' };
}

export function createReadyInstall(release: ModelRelease): ModelInstall {
  return { ...createDownloadingInstall(release), state: 'ready', progress: 1, localPath: MODEL_FILE_NAME };
}

export function createFailedInstall(problem: ModelProblem): ModelInstall {
  return { ...ABSENT_INSTALL, state: 'failed', problem };
}

/** The true state at launch, given the stored row, the files on disk and this build's release. */
export function reconcileInstall(
  install: ModelInstall,
  files: readonly StoredFile[],
  release: ModelRelease | null,
): ModelInstall {
  if (install.state === 'downloading') return createFailedInstall('interrupted');
  if (install.state !== 'ready') return install;
  // The prompt and the grammar change with the model, so an earlier file could misread requests.
  if (install.version !== release?.sha256) return { ...ABSENT_INSTALL, problem: 'outdated' };
  const file = files.find(({ name }) => name === install.localPath);
  return file?.sizeBytes === install.sizeBytes ? install : ABSENT_INSTALL;
}
