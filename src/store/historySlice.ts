import { createSlice, freeze } from '@reduxjs/toolkit';

import type { ChangeSet } from '../schedule/changeSet';
import { changesCommitted, type CommitCause, databaseLoaded } from './events';

const MAX_UNDO_STEPS = 200;

interface HistoryState {
  /** Both stacks hold what was committed, newest last. Popping one commits its inverse. */
  undoStack: ChangeSet[];
  redoStack: ChangeSet[];
  /** Increases whenever stored rows change, so that previews plan again. */
  revision: number;
  /** What the undo bar reports, until it is dismissed. */
  announcedCause: CommitCause | null;
}

const initialState: HistoryState = { undoStack: [], redoStack: [], revision: 0, announcedCause: null };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    undoBarDismissed(state) {
      state.announcedCause = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(databaseLoaded, (state) => ({ ...initialState, revision: state.revision + 1 }))
      .addCase(changesCommitted, (state, { payload: { changes, cause } }) => {
        // Immer does not descend into a frozen object, and a ChangeSet can hold thousands of rows.
        freeze(changes);
        state.revision += 1;
        state.announcedCause = cause;
        if (cause === 'undo') {
          state.undoStack.pop();
          state.redoStack.push(changes);
          return;
        }
        if (cause === 'redo') state.redoStack.pop();
        else state.redoStack = [];
        state.undoStack.push(changes);
        if (state.undoStack.length > MAX_UNDO_STEPS) state.undoStack.shift();
      }),
});

export const { undoBarDismissed } = historySlice.actions;
