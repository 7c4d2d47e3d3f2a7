import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { FileContent } from '../formats/openFile';
import { databaseLoaded } from './events';

export interface OpenedFile {
  /** Differs each time that a file is opened, even the same one. */
  id: string;
  name: string | null;
  /** Null while the file is being read. */
  content: FileContent | null;
}

export const fileReceived = createAction<Pick<OpenedFile, 'id' | 'name'>>('inbox/fileReceived');
export const fileRead = createAction<Pick<OpenedFile, 'id' | 'content'>>('inbox/fileRead');
export const fileClosed = createAction('inbox/fileClosed');

/** Holds the latest file until the user leaves its preview. A plain reducer: Immer would freeze every row of it. */
export function inboxReducer(state: OpenedFile | null = null, action: UnknownAction): OpenedFile | null {
  if (fileReceived.match(action)) return { ...action.payload, content: null };
  if (fileRead.match(action) && action.payload.id === state?.id) return { ...state, ...action.payload };
  if (fileClosed.match(action) || databaseLoaded.match(action)) return null;
  return state;
}
