import { createAction } from '@reduxjs/toolkit';

import type { ChangeSet } from '../schedule/changeSet';
import type { Settings } from '../schedule/settings';
import type { Snapshot } from '../schedule/snapshot';
import type { IsoDate } from '../schedule/types';

export type CommitCause = 'edit' | 'undo' | 'redo';
export type TeamRows = Pick<Snapshot, 'employees' | 'presets' | 'roles' | 'needs'>;

export interface StartupState {
  settings: Settings;
  team: TeamRows;
  today: IsoDate;
}

/** The database was read afresh: at launch, after a restore, or after it was erased. */
export const databaseLoaded = createAction<StartupState>('databaseLoaded');

export const changesCommitted = createAction<{ changes: ChangeSet; cause: CommitCause }>('changesCommitted');

/** Changes nothing. It makes the selectors of a preloaded sheet, which had no subscription while hidden, run again. */
export const sheetOpened = createAction('sheetOpened');

export const settingsChanged = createAction<Partial<Settings>>('settingsChanged');
