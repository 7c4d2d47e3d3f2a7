import { eraseDatabase } from '../db/eraseDatabase';
import { deleteModel } from './model/installThunks';
import { loadDatabase } from './startup';
import type { AppThunk } from './store';

/** Returns the app to its first launch. Every step runs even if another fails, and then it rejects. */
export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, { database, device }) => {
    // Files go first, which frees the storage that the database needs for its journal.
    const fileResults = await Promise.allSettled([dispatch(deleteModel()), device.deleteTemporaryFiles()]);
    // Both are queued in one tick, so that no undo or settings write can put data back between them.
    const databaseResults = await Promise.allSettled([
      database.runExclusive(eraseDatabase),
      dispatch(loadDatabase()),
    ]);
    const failure = [...databaseResults, ...fileResults].find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  };
}
