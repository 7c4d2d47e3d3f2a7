import { createSlice, original } from '@reduxjs/toolkit';

import { applyRowChanges } from '../schedule/changeSet';
import { changesCommitted, databaseLoaded, type TeamRows } from './events';

const initialState: TeamRows = { employees: [], presets: [], roles: [], needs: [] };

export const teamSlice = createSlice({
  name: 'team',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(databaseLoaded, (_state, { payload }) => payload.team)
      .addCase(changesCommitted, (state, { payload: { changes } }) => {
        const team = original(state) ?? state;
        state.employees = applyRowChanges(team.employees, changes.employees);
        state.presets = applyRowChanges(team.presets, changes.presets);
        state.roles = applyRowChanges(team.roles, changes.roles);
        state.needs = applyRowChanges(team.needs, changes.needs);
      }),
});
