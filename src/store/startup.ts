import { openDatabase } from '../db/database';
import { readSnapshot } from '../db/readSnapshot';
import { readSettings } from '../db/settingsTable';
import type { Device } from '../ports/device';
import { toIsoDate } from '../schedule/dates';
import { isLanguage } from '../schedule/languages';
import type { Settings } from '../schedule/settings';
import { loadMissingWeeks } from './calendarThunks';
import { databaseLoaded } from './events';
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

/** Replaces the store's contents with what is stored, and clears the undo history. */
export function loadDatabase(): AppThunk {
  return async (dispatch, _getState, { database, device }) => {
    await database.runExclusive(async (sql) => {
      const settings = { ...createDefaultSettings(device), ...(await readSettings(sql)) };
      const { employees, presets, roles, needs } = await readSnapshot(sql, {
        tables: ['presets', 'roles', 'needs'],
      });
      dispatch(
        databaseLoaded({
          settings,
          team: { employees, presets, roles, needs },
          today: toIsoDate(device.getNow()),
        }),
      );
    });
    await dispatch(loadMissingWeeks());
  };
}

export async function openStore(device: Device): Promise<AppStore> {
  const database = await openDatabase(await device.openDatabase());
  const store = createAppStore({ device, database, modelHandles: { session: null, download: null } });
  await Promise.all([store.dispatch(loadDatabase()), store.dispatch(initializeModel())]);
  return store;
}
