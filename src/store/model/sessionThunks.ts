import { writeUnfinishedLoad } from '../../db/modelInstallTable';
import { ModelSession } from '../../requests/inference/modelSession';
import { updateSettings } from '../settingsThunks';
import type { AppThunk } from '../store';
import { MODEL_FILE_NAME } from './installStates';
import { selectAiAvailability } from './modelSelectors';

/** The app's one session, or null unless AI is `ready`. The model loads with the session's first task. */
export function getModelSession(): AppThunk<ModelSession | null> {
  return async (_dispatch, getState, { database, device, modelHandles }) => {
    if (selectAiAvailability(getState()) !== 'ready') return null;
    modelHandles.session ??= new ModelSession({
      engine: device.llama,
      modelPath: device.modelStorage.getPath(MODEL_FILE_NAME),
      // A full disk loses the mark, which is no reason to refuse the request.
      onLoadingChange: (isLoading) =>
        database.runExclusive((sql) => writeUnfinishedLoad(sql, isLoading)).catch(() => undefined),
    });
    return modelHandles.session;
  };
}

/** Cancels running requests and frees the model's memory. The next request loads it again. */
export function releaseModel(): AppThunk {
  return async (_dispatch, _getState, { modelHandles }) => {
    await modelHandles.session?.release();
  };
}

export function setAiEnabled(aiEnabled: boolean): AppThunk {
  return async (dispatch) => {
    await dispatch(updateSettings({ aiEnabled }));
    if (!aiEnabled) await dispatch(releaseModel());
  };
}
