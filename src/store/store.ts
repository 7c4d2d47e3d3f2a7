import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Database } from '../db/database';
import type { Device } from '../ports/device';
import { calendarReducer } from './calendarReducer';
import { historySlice } from './historySlice';
import { inboxReducer } from './inboxReducer';
import type { ModelHandles } from './model/modelHandles';
import { modelSlice } from './model/modelSlice';
import { reviewReducer } from './reviewReducer';
import { settingsSlice } from './settingsSlice';
import { teamSlice } from './teamSlice';

/** The third argument of every thunk. */
export interface Services {
  device: Device;
  database: Database;
  modelHandles: ModelHandles;
}

const rootReducer = combineReducers({
  settings: settingsSlice.reducer,
  team: teamSlice.reducer,
  calendar: calendarReducer,
  review: reviewReducer,
  history: historySlice.reducer,
  model: modelSlice.reducer,
  inbox: inboxReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    // Both checks walk the whole state on each action, and the calendar holds maps.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}
