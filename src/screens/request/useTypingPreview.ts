import { useEffect, useState } from 'react';

import type { IsoDate } from '../../schedule/types';
import { previewChanged } from '../../store/calendarReducer';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { EMPTY_PREVIEW, previewText } from '../../store/requests/typingPreview';
import { canSubmitText } from './requestText';

/** Longer than the gap between two keystrokes of one word. */
const PREVIEW_DELAY_MS = 300;

/** Shows what `text` would change as ghost blocks in the grid, and returns the dates that it changes. */
export function useTypingPreview(text: string): IsoDate[] {
  const dispatch = useAppDispatch();
  const revision = useAppSelector((state) => state.history.revision);
  const [preview, setPreview] = useState(EMPTY_PREVIEW);
  const isReadable = canSubmitText(text);
  if (!isReadable && preview !== EMPTY_PREVIEW) setPreview(EMPTY_PREVIEW);

  useEffect(() => {
    if (!isReadable) return;
    const abortController = new AbortController();
    const timer = setTimeout(() => {
      // A failure is reported when the text is sent, not while it is typed.
      void dispatch(previewText(text.trim(), abortController.signal))
        .catch(() => EMPTY_PREVIEW)
        .then((result) => !abortController.signal.aborted && setPreview(result));
    }, PREVIEW_DELAY_MS);
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [dispatch, text, isReadable, revision]);

  useEffect(() => {
    if (preview.shiftChanges.length === 0) return;
    dispatch(previewChanged(preview.shiftChanges));
    return () => void dispatch(previewChanged(EMPTY_PREVIEW.shiftChanges));
  }, [dispatch, preview]);

  return preview.dates;
}
