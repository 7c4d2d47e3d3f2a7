import { openDatabase } from '../db/database';
import { readSnapshot } from '../db/readSnapshot';
import { readSettings } from '../db/settingsTable';
import type { Device } from '../ports/device';
import type { SqlConnection } from '../ports/sql';
import { toIsoDate } from '../schedule/dates';
import { isLanguage } from '../schedule/languages';
import type { Settings } from '../schedule/settings';
import { loadMissingWeeks, loadNextMissingWeek } from './calendarThunks';
import { databaseLoaded, type StartupState } from './events';
import { initializeModel } from './model/installThunks';
import { DEFAULT_SETTINGS } from './settingsSlice';
import { type AppStore, type AppThunk, createAppStore } from './store';

export function createDefaultSettings(device: Device): Settings {
  const locale = device.getLocale();
  return {
    ...DEFAULT_SETTINGS,
    uiLang: locale.languageCodes.find(isLanguage) ?? DEFAULT_SETTINGS.uiLang,
    weekStart: locale.weekStartsOnSunday ? 'sun' : 'mon',
    clock24: locale.uses24HourClock,
    teamId: device.createId(),
  };
}

export async function readStartupState(sql: SqlConnection, device: Device): Promise<StartupState> {
  const settings = { ...createDefaultSettings(device), ...(await readSettings(sql)) };
  const { employees, presets, roles, needs } = await readSnapshot(sql, {
    tables: ['presets', 'roles', 'needs'],
  });
  return { settings, team: { employees, presets, roles, needs }, today: toIsoDate(device.getNow()) };
}

/** Loads the settings, the team and the current week, which is all that the first frame needs. */
function loadFirstScreen(): AppThunk {
  return async (dispatch, _getState, { database, device }) => {
    await database.runExclusive(async (sql) => {
      dispatch(databaseLoaded(await readStartupState(sql, device)));
    });
    await dispatch(loadNextMissingWeek());
  };
}

/** Replaces the store's contents with what is stored, and clears the undo history. */
export function loadDatabase(): AppThunk {
  return async (dispatch) => {
    await dispatch(loadFirstScreen());
    await dispatch(loadMissingWeeks());
  };
}

/** The week screen loads the weeks around the current one once it has been drawn. */
export async function openStore(device: Device): Promise<AppStore> {
  const database = await openDatabase(await device.openDatabase());
  const store = createAppStore({ device, database, modelHandles: { session: null, download: null } });
  await Promise.all([store.dispatch(loadFirstScreen()), store.dispatch(initializeModel())]);
  return store;
}
