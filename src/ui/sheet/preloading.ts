import isDeepEqual from 'fast-deep-equal';
import { type Dispatch, type ReactElement, type SetStateAction, use, useEffect, useState } from 'react';

import { CurrentSheetContext, IsPreloadedContext, useSheets } from './sheetContexts';

/**
 * Renders the sheets that the caller is likely to open, hidden and in idle time. `openSheet` then shows the one of the
 * same component with its own props, which costs only their difference. No effect runs before that. Memoise `elements`.
 */
export function usePreloadedSheets(elements: readonly ReactElement[]): void {
  const { requestPreloads } = useSheets();
  const frameIndex = (use(CurrentSheetContext)?.frameIndex ?? -1) + 1;
  useEffect(() => requestPreloads(frameIndex, elements), [requestPreloads, frameIndex, elements]);
  useEffect(() => () => requestPreloads(frameIndex, []), [requestPreloads, frameIndex]);
}

/** `useState` for a value that starts from props or the store. A preloaded sheet creates it again when it opens. */
export function useSheetState<State>(createState: () => State): [State, Dispatch<SetStateAction<State>>] {
  const isPreloaded = use(IsPreloadedContext);
  const [state, setState] = useState(createState);
  const [isProvisional, setIsProvisional] = useState(isPreloaded);
  if (isProvisional && !isPreloaded) {
    setIsProvisional(false);
    const initialState = createState();
    if (!isDeepEqual(initialState, state)) setState(initialState);
  }
  return [state, setState];
}
