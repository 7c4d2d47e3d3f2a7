import { readModelInstall, writeModelInstall } from '../../db/modelInstallTable';
import type { ModelRelease, ModelStorage } from '../../ports/model';
import { ABSENT_INSTALL, type ModelInstall } from '../../schedule/modelInstall';
import type { AppThunk } from '../store';
import { type DownloadOutcome, downloadRelease } from './downloadRelease';
import {
  createDownloadingInstall,
  createFailedInstall,
  createReadyInstall,
  reconcileInstall,
} from './installStates';
import { selectDownloadProgress, selectOfferedRelease } from './modelSelectors';
import { downloadProgressed, engineProbed, installChanged, releaseLoaded } from './modelSlice';
import { releaseModel, setAiEnabled } from './sessionThunks';

const PROGRESS_STEP_COUNT = 100;

function saveInstall(install: ModelInstall): AppThunk {
  return (dispatch, _getState, { database }) =>
    database.runExclusive(async (sql) => {
      await writeModelInstall(sql, install);
      dispatch(installChanged(install));
    });
}

async function deleteModelFiles(storage: ModelStorage, keptFileName: string | null = null): Promise<void> {
  for (const { name } of await storage.listFiles()) {
    if (name !== keptFileName) await storage.deleteFile(name);
  }
}

/** Runs once at launch. It never loads the model, because a load can crash the process. */
export function initializeModel(): AppThunk {
  return async (dispatch, _getState, { database, device }) => {
    const [storedInstall, files, release] = await Promise.all([
      database.runExclusive(readModelInstall),
      device.modelStorage.listFiles(),
      device.getModelRelease(),
    ]);
    const install = reconcileInstall(storedInstall, files, release);
    dispatch(releaseLoaded(release));
    dispatch(installChanged(install));
    // The schedule has to open on a full disk too, and the next launch reconciles to the same state.
    if (install !== storedInstall) await dispatch(saveInstall(install)).catch(() => undefined);
    await deleteModelFiles(device.modelStorage, install.localPath).catch(() => undefined);

    device.lifecycle.addBackgroundListener(() => void dispatch(releaseModel()));
    device.lifecycle.addMemoryWarningListener(() => void dispatch(releaseModel()));
    // Not awaited: the probe loads a native library, which the first screen does not need.
    void device.llama.isSupported().then((isSupported) => dispatch(engineProbed({ isSupported })));
  };
}

function getInstallAfterDownload(outcome: DownloadOutcome, release: ModelRelease): ModelInstall {
  if (outcome === 'completed') return createReadyInstall(release);
  return outcome === 'cancelled' ? ABSENT_INSTALL : createFailedInstall(outcome);
}

function runDownload(release: ModelRelease, signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { device }) => {
    const reportProgress = (receivedBytes: number): void => {
      const stepCount = Math.floor((receivedBytes * PROGRESS_STEP_COUNT) / release.sizeBytes);
      const progress = stepCount / PROGRESS_STEP_COUNT;
      if (progress !== selectDownloadProgress(getState())) dispatch(downloadProgressed(progress));
    };
    device.lifecycle.setKeepAwake(true);
    try {
      await dispatch(saveInstall(createDownloadingInstall(release)));
      if (!getState().settings.aiEnabled) await dispatch(setAiEnabled(true));
      const outcome = await downloadRelease({ device, release, signal, onProgress: reportProgress });
      await dispatch(saveInstall(getInstallAfterDownload(outcome, release)));
    } catch {
      // Only a database or file write throws. A row left as `downloading` becomes `failed` at launch.
      await deleteModelFiles(device.modelStorage).catch(() => undefined);
      dispatch(installChanged(createFailedInstall('storageFull')));
    } finally {
      device.lifecycle.setKeepAwake(false);
    }
  };
}

/** Download and Retry. It never rejects: the outcome is in `state.model.install` when it resolves. */
export function downloadModel(): AppThunk {
  return async (dispatch, getState, { modelHandles }) => {
    const release = selectOfferedRelease(getState());
    if (!release || modelHandles.download || getState().model.install.state === 'ready') return;
    const abortController = new AbortController();
    const completion = dispatch(runDownload(release, abortController.signal));
    modelHandles.download = { abortController, completion };
    await completion;
    modelHandles.download = null;
  };
}

export function cancelDownload(): AppThunk {
  return async (_dispatch, _getState, { modelHandles: { download } }) => {
    download?.abortController.abort();
    await download?.completion;
  };
}

export function deleteModel(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    await dispatch(cancelDownload());
    // The state changes first, so that no request loads the model again before its file is gone.
    dispatch(installChanged(ABSENT_INSTALL));
    await dispatch(releaseModel());
    // The file goes before the row is written, so that deleting works on a full disk.
    await deleteModelFiles(device.modelStorage);
    await dispatch(saveInstall(ABSENT_INSTALL));
  };
}

/** Allows another load after one crashed the app. */
export function clearLoadCrash(): AppThunk {
  return (dispatch, getState) =>
    dispatch(saveInstall({ ...getState().model.install, hasUnfinishedLoad: false }));
}
