import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ModelRelease } from '../../ports/model';
import { ABSENT_INSTALL, type ModelInstall } from '../../schedule/modelInstall';

interface ModelSliceState {
  /** Null in a build that names no model. */
  release: ModelRelease | null;
  install: ModelInstall;
  isEngineSupported: boolean;
}

const initialState: ModelSliceState = { release: null, install: ABSENT_INSTALL, isEngineSupported: true };

export const modelSlice = createSlice({
  name: 'model',
  initialState,
  reducers: {
    releaseLoaded(state, { payload }: PayloadAction<ModelRelease | null>) {
      state.release = payload;
    },
    engineProbed(state, { payload }: PayloadAction<{ isSupported: boolean }>) {
      state.isEngineSupported = payload.isSupported;
    },
    installChanged(state, { payload }: PayloadAction<ModelInstall>) {
      state.install = payload;
    },
    downloadProgressed(state, { payload }: PayloadAction<number>) {
      state.install.progress = payload;
    },
  },
});

export const { releaseLoaded, engineProbed, installChanged, downloadProgressed } = modelSlice.actions;
