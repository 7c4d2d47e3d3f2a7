import type { FlashListRef } from '@shopify/flash-list';
import type { PropsWithChildren, ReactNode, RefObject } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { describeHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import { type Cell, copyShift, moveShift } from '../../schedule/edits/shiftEdits';
import type { Shift } from '../../schedule/types';
import { useDevice } from '../../ui/DeviceContext';
import { createStylesHook, RADIUS, useTheme } from '../../ui/theme';
import { useEmployeeName } from '../shared/useEmployeeName';
import { useSubmitEdit } from '../shared/useSubmitEdit';
import { ShiftBlock } from './ShiftBlock';
import { useShiftDrag } from './useShiftDrag';

interface DragAreaProps extends PropsWithChildren {
  listRef: RefObject<FlashListRef<string | null> | null>;
  touchedShiftRef: RefObject<Shift | null>;
  isDraggingRef: RefObject<boolean>;
}

/** Draws a dragged block over the cell under the finger, and asks on release whether to move or copy it. */
export function DragArea({ listRef, touchedShiftRef, isDraggingRef, children }: DragAreaProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { t, formatDate } = formatter;
  const { showDialog } = useDevice();
  const getEmployeeName = useEmployeeName();
  const submitEdit = useSubmitEdit();

  const dropShift = async (shift: Shift, target: Cell): Promise<void> => {
    if (target.employeeId === null && shift.kind !== 'work') return;
    const createEdit = await showDialog({
      title: describeHours(shift, formatter),
      message: t('detail.moveTarget', {
        name: getEmployeeName(target.employeeId),
        date: formatDate(target.date),
      }),
      cancelLabel: t('common.cancel'),
      buttons: [
        { label: t('detail.copy'), value: copyShift },
        { label: t('detail.move'), value: moveShift },
      ],
    });
    if (createEdit) await submitEdit(createEdit(shift, target));
  };

  const { gesture, drag } = useShiftDrag({ listRef, touchedShiftRef, isDraggingRef, onDrop: dropShift });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        {children}
        {drag?.target && (
          <View testID="dragged-shift" style={[styles.target, drag.target.frame]}>
            <ShiftBlock
              shift={{ ...drag.shift, status: 'confirmed' }}
              tint={{ fill: colors.accent, text: colors.onAccent }}
              style={styles.block}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  area: { flex: 1, overflow: 'hidden' },
  target: {
    position: 'absolute',
    justifyContent: 'center',
    padding: 2,
    borderRadius: RADIUS.block,
    backgroundColor: colors.accentFill,
    pointerEvents: 'none',
  },
  block: { flexGrow: 0, boxShadow: '0 3px 10px rgba(0, 0, 0, 0.3)' },
}));
