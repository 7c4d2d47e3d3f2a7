import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useFormatter } from '../../i18n/FormatterContext';
import type { Cell } from '../../schedule/edits/shiftEdits';
import type { Shift } from '../../schedule/types';
import { selectRowIds, selectWeekDates } from '../../store/calendarSelectors';
import { useAppStore } from '../../store/hooks';
import { useDevice } from '../../ui/DeviceContext';
import { LONG_PRESS_MS } from './gridActions';
import { getColumnOffset, useGridLayout } from './gridLayout';

const AUTO_SCROLL = { edgeSize: 48, step: 12, intervalMs: 16 };

interface Point {
  x: number;
  y: number;
}

export interface DropTarget extends Cell {
  /** The cell's frame within the grid's viewport. */
  frame: { start: number; top: number; width: number; height: number };
}

export interface Drag {
  shift: Shift;
  target: DropTarget | null;
}

interface ShiftDragOptions {
  listRef: RefObject<FlashListRef<string | null> | null>;
  /** The block under the finger. One gesture serves the whole grid, which keeps rows cheap to mount. */
  touchedShiftRef: RefObject<Shift | null>;
  /** True during a drag, and while the release that ends it is delivered. */
  isDraggingRef: RefObject<boolean>;
  onDrop: (shift: Shift, target: Cell) => void;
}

/** Long press and drag over the grid. The list scrolls while the finger rests near its top or bottom. */
export function useShiftDrag({ listRef, touchedShiftRef, isDraggingRef, onDrop }: ShiftDragOptions): {
  gesture: PanGesture;
  drag: Drag | null;
} {
  const store = useAppStore();
  const layout = useGridLayout();
  const { direction } = useFormatter();
  const { playSelectionHaptic } = useDevice();
  const [drag, setDrag] = useState<Drag | null>(null);
  const pointer = useRef<Point>({ x: 0, y: 0 });
  const autoScrollTimer = useRef<ReturnType<typeof setInterval>>(undefined);

  const findDropTarget = (): DropTarget | null => {
    const list = listRef.current;
    if (!list) return null;
    const { x, y } = pointer.current;
    const startOffset = direction === 'rtl' ? list.getWindowSize().width - x : x;
    const dayIndex = Math.floor((startOffset - getColumnOffset(layout, 0)) / layout.cellWidth);
    const date = selectWeekDates(store.getState())[dayIndex];
    const firstRowTop = list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
    for (const [rowIndex, employeeId] of selectRowIds(store.getState()).entries()) {
      const row = list.getLayout(rowIndex);
      if (!date || !row || y < firstRowTop + row.y || y >= firstRowTop + row.y + row.height) continue;
      return {
        employeeId,
        date,
        frame: {
          start: getColumnOffset(layout, dayIndex),
          top: firstRowTop + row.y,
          width: layout.cellWidth,
          height: row.height,
        },
      };
    }
    return null;
  };

  const updateDrag = ({ x, y }: Point): void => {
    pointer.current = { x, y };
    const shift = touchedShiftRef.current;
    if (shift) setDrag({ shift, target: findDropTarget() });
  };

  const scrollNearEdge = (): void => {
    const list = listRef.current;
    if (!list) return;
    const isNearTop = pointer.current.y < AUTO_SCROLL.edgeSize;
    if (!isNearTop && pointer.current.y < list.getWindowSize().height - AUTO_SCROLL.edgeSize) return;
    const offset = list.getAbsoluteLastScrollOffset() + (isNearTop ? -AUTO_SCROLL.step : AUTO_SCROLL.step);
    list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
    updateDrag(pointer.current);
  };

  const startDrag = (point: Point): void => {
    if (!touchedShiftRef.current) return;
    isDraggingRef.current = true;
    playSelectionHaptic();
    updateDrag(point);
    autoScrollTimer.current = setInterval(scrollNearEdge, AUTO_SCROLL.intervalMs);
  };

  const finishDrag = (_event: unknown, wasCompleted: boolean): void => {
    const shift = touchedShiftRef.current;
    const target = wasCompleted ? findDropTarget() : null;
    clearInterval(autoScrollTimer.current);
    touchedShiftRef.current = null;
    requestAnimationFrame(() => {
      isDraggingRef.current = false;
    });
    setDrag(null);
    if (shift && target && (target.date !== shift.date || target.employeeId !== shift.employeeId))
      onDrop(shift, target);
  };

  useEffect(() => () => clearInterval(autoScrollTimer.current), []);

  /* eslint-disable react-hooks/refs -- The builder stores these handlers; it does not call them during render. */
  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(startDrag)
    .onUpdate(updateDrag)
    .onFinalize(finishDrag);
  /* eslint-enable react-hooks/refs */
  return { gesture, drag };
}
