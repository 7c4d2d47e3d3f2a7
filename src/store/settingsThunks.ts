import { writeSettings } from '../db/settingsTable';
import type { Settings } from '../schedule/settings';
import { loadMissingWeeks } from './calendarThunks';
import { settingsChanged } from './events';
import type { AppThunk } from './store';

export function updateSettings(patch: Partial<Settings>): AppThunk {
  return async (dispatch, getState, { database }) => {
    await database.runExclusive(async (sql) => {
      // Writing every key also fixes the defaults that came from the device, and the team id.
      await writeSettings(sql, { ...getState().settings, ...patch });
      dispatch(settingsChanged(patch));
    });
    await dispatch(loadMissingWeeks());
  };
}
