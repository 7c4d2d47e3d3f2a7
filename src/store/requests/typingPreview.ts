import { listReadyOperations } from '../../requests/proposal';
import { toIsoDate } from '../../schedule/dates';
import { Draft } from '../../schedule/draft';
import { applyOperations } from '../../schedule/edits/operations/applyOperations';
import type { IsoDate, RowChange, Shift } from '../../schedule/types';
import { loadSnapshot } from '../editThunks';
import type { AppThunk } from '../store';
import { readText } from './readThunks';

/** Planning more than this between two keystrokes would delay the second. */
const MAX_PREVIEW_OPERATION_COUNT = 300;

export interface TypingPreview {
  shiftChanges: RowChange<Shift>[];
  /** The dates that the request changes, in order. */
  dates: IsoDate[];
}

export const EMPTY_PREVIEW: TypingPreview = { shiftChanges: [], dates: [] };

/** What the lines of `text` that need no question would change. It skips the rules, which the sheet runs. */
export function previewText(text: string, signal: AbortSignal): AppThunk<TypingPreview> {
  return async (dispatch, getState, { device }) => {
    const now = device.getNow();
    const result = await dispatch(readText(text, toIsoDate(now), signal));
    const operations = result.status === 'read' ? listReadyOperations(result.proposal) : [];
    if (operations.length === 0 || signal.aborted) return EMPTY_PREVIEW;
    const dates = [...new Set(operations.map(({ date }) => date))].sort();
    if (operations.length > MAX_PREVIEW_OPERATION_COUNT) return { ...EMPTY_PREVIEW, dates };

    const edit = applyOperations(operations, device.createId());
    const snapshot = await dispatch(loadSnapshot(edit.scope));
    const draft = new Draft(snapshot, { now: now.toISOString(), createId: device.createId });
    edit.apply(draft, getState().settings);
    return { shiftChanges: draft.getChangeSet().shifts, dates };
  };
}
