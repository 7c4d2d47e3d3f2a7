import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_RULE_SETTINGS, type Settings } from '../schedule/settings';
import { databaseLoaded, settingsChanged } from './events';

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_RULE_SETTINGS,
  uiLang: 'en',
  aiLang: 'auto',
  aiEnabled: true,
  clock24: true,
  onboarded: false,
  teamId: '',
  senderLabel: '',
  ownEmployeeId: null,
  lastBackupAt: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(databaseLoaded, (_state, { payload }) => payload.settings)
      .addCase(settingsChanged, (state, { payload }) => ({ ...state, ...payload })),
});
