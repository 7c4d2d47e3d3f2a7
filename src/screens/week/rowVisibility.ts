import type { ViewToken } from '@shopify/flash-list';
import { useDeferredValue, useSyncExternalStore } from 'react';

import type { GridRowState } from '../../store/calendarSelectors';

/** Which rows are in the viewport. It lives outside React's state, so that scrolling does not render the list. */
export interface RowVisibility {
  isRowVisible: (rowIndex: number) => boolean;
  subscribe: (listener: () => void) => () => void;
  setViewableRows: (change: { viewableItems: Pick<ViewToken<unknown>, 'index'>[] }) => void;
}

export function createRowVisibility(): RowVisibility {
  const listeners = new Set<() => void>();
  /** Null until the list's first report, when every row counts as visible. */
  let visibleIndexes: (number | null)[] | null = null;
  return {
    isRowVisible: (rowIndex) => visibleIndexes?.includes(rowIndex) ?? true,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setViewableRows({ viewableItems }) {
      visibleIndexes = viewableItems.map(({ index }) => index);
      for (const listener of listeners) listener();
    },
  };
}

/** `row`, except outside the viewport, where a change waits until the visible rows have been drawn. */
export function useDrawnRow(
  row: GridRowState,
  rowIndex: number,
  { subscribe, isRowVisible }: RowVisibility,
): GridRowState {
  const deferredRow = useDeferredValue(row);
  const isRecycled = deferredRow.employeeId !== row.employeeId;
  return useSyncExternalStore(subscribe, () => (isRecycled || isRowVisible(rowIndex) ? row : deferredRow));
}
