import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  memo,
  type ReactNode,
  type RefObject,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { type Brush, paintCell } from '../../schedule/edits/paintCell';
import type { Shift } from '../../schedule/types';
import { selectRowIds, selectRowPreviews } from '../../store/calendarSelectors';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { useDevice } from '../../ui/DeviceContext';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { ShiftDetailSheet } from '../detail/ShiftDetailSheet';
import { EntrySheet } from '../entry/EntrySheet';
import { UNDO_BAR_CLEARANCE } from '../shared/Screen';
import { useSubmitEdit } from '../shared/useSubmitEdit';
import { DragArea } from './DragArea';
import type { GridActions } from './gridActions';
import { GridRow } from './GridRow';
import { createRowVisibility } from './rowVisibility';
import { WeekTotals } from './WeekTotals';

/** In points beyond each edge. */
const DRAW_DISTANCE = 100;
/** Otherwise the row of open shifts appears above the viewport, unseen. */
const SCROLL_ANCHORING = { disabled: true };
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

/** The row with the focused cell, or else the first row that a request would change; -1 without either. */
function selectRowIndexToReveal(state: RootState): number {
  const { focusedCell } = state.calendar;
  if (focusedCell) return selectRowIds(state).indexOf(focusedCell.employeeId);
  const previews = selectRowPreviews(state);
  return previews.size === 0 ? -1 : selectRowIds(state).findIndex((employeeId) => previews.has(employeeId));
}

function getRowKey(employeeId: string | null): string {
  return employeeId ?? 'open';
}

export const WeekGrid = memo(function WeekGrid({
  brushRef,
}: {
  brushRef: RefObject<Brush | null>;
}): ReactNode {
  const { openSheet, pausePreloading } = useSheets();
  const { playSelectionHaptic } = useDevice();
  const submitEdit = useSubmitEdit();
  const rowIds = useAppSelector(selectRowIds, shallowEqual);
  const rowIndexToReveal = useAppSelector(selectRowIndexToReveal);
  const listRef = useRef<FlashListRef<string | null>>(null);
  const touchedShiftRef = useRef<Shift | null>(null);
  const isDraggingRef = useRef(false);
  const [rowVisibility] = useState(createRowVisibility);

  useEffect(() => {
    if (rowIndexToReveal >= 0)
      void listRef.current?.scrollToIndex({ index: rowIndexToReveal, viewPosition: 0.3, animated: true });
  }, [rowIndexToReveal]);

  const actions = useMemo<GridActions>(
    () => ({
      onTouch(shift) {
        touchedShiftRef.current = shift;
      },
      onPress(cell, shift) {
        if (isDraggingRef.current) return;
        if (brushRef.current) {
          pausePreloading();
          playSelectionHaptic();
          void submitEdit(paintCell(cell, brushRef.current));
        } else {
          openSheet(shift ? <ShiftDetailSheet shift={shift} /> : <EntrySheet initialValues={cell} />);
        }
      },
    }),
    [brushRef, openSheet, pausePreloading, playSelectionHaptic, submitEdit],
  );
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<string | null>) => (
      <GridRow employeeId={item} rowIndex={index} rowVisibility={rowVisibility} actions={actions} />
    ),
    [rowVisibility, actions],
  );

  return (
    <DragArea listRef={listRef} touchedShiftRef={touchedShiftRef} isDraggingRef={isDraggingRef}>
      <FlashList
        ref={listRef}
        testID="week-grid"
        data={rowIds}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        drawDistance={DRAW_DISTANCE}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={rowVisibility.setViewableRows}
        ListHeaderComponent={WeekTotals}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </DragArea>
  );
});

const styles = StyleSheet.create({ content: { paddingBottom: UNDO_BAR_CLEARANCE } });
