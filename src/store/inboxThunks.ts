import { type FileContent, readIncomingFile } from '../formats/openFile';
import type { IncomingFile } from '../ports/documents';
import { fileRead, fileReceived } from './inboxReducer';
import type { AppThunk } from './store';

const UNREADABLE_FILE: FileContent = {
  kind: 'refused',
  refusal: { format: 'roster', cause: { type: 'unreadable' } },
};

/** Reads the file at once, even during onboarding, because the permission to read it may not last. */
export function receiveFile(file: IncomingFile): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const id = device.createId();
    dispatch(fileReceived({ id, name: file.name }));
    const content = await readIncomingFile(file).catch(() => UNREADABLE_FILE);
    dispatch(fileRead({ id, content }));
    // A copy that cannot be deleted now goes with "Delete all data".
    await file.discard().catch(() => undefined);
  };
}

export function pickFile(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const file = await device.inbox.pickFile();
    if (file) await dispatch(receiveFile(file));
  };
}
