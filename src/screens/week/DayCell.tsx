import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeShiftAloud } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Cell } from '../../schedule/edits/shiftEdits';
import type { Shift } from '../../schedule/types';
import type { RowPreview } from '../../store/calendarSelectors';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme';
import type { Tint } from '../../ui/tint';
import { Touchable } from '../../ui/Touchable';
import { type GridActions, LONG_PRESS_MS } from './gridActions';
import { CELL_PADDING } from './gridLayout';
import { ShiftBlock } from './ShiftBlock';

interface DayCellProps extends Cell {
  name: string;
  tint: Tint;
  shifts: readonly Shift[];
  warnedShiftIds: ReadonlySet<string | undefined>;
  preview: RowPreview | undefined;
  isFocused: boolean;
  actions: GridActions;
}

export function DayCell({
  employeeId,
  date,
  name,
  tint,
  shifts,
  warnedShiftIds,
  preview,
  isFocused,
  actions,
}: DayCellProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { t, formatDate, formatList } = formatter;
  const proposedShifts = preview?.proposedShifts.filter((shift) => shift.date === date) ?? [];

  return (
    <View style={[styles.cell, isFocused && styles.focused]}>
      {shifts.length + proposedShifts.length === 0 && (
        <Touchable
          aria-label={t('week.emptyCell', { name, date: formatDate(date, 'long') })}
          onPress={() => actions.onPress({ employeeId, date }, null)}
          style={styles.empty}
        />
      )}
      {shifts.map((shift, index) => {
        const hasWarning = warnedShiftIds.has(shift.id);
        const description = describeShiftAloud(name, shift, formatter);
        return (
          <Touchable
            // The list recycles rows; an index key lets it reuse their views too.
            key={index}
            aria-label={hasWarning ? formatList([description, t('week.hasWarning')]) : description}
            onPressIn={() => actions.onTouch(shift)}
            // With a long-press handler, the release that ends a drag is not also a press.
            onLongPress={() => undefined}
            delayLongPress={LONG_PRESS_MS}
            onPress={() => actions.onPress({ employeeId, date }, shift)}
          >
            <ShiftBlock
              shift={shift}
              tint={tint}
              hasWarning={hasWarning}
              preview={preview?.replacedIds.has(shift.id) ? 'replaced' : undefined}
            />
          </Touchable>
        );
      })}
      {proposedShifts.map((shift) => (
        <View
          key={shift.id}
          accessible
          role="img"
          aria-label={t('week.proposed', { shift: describeShiftAloud(name, shift, formatter) })}
        >
          <ShiftBlock shift={shift} tint={tint} preview="proposed" />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: { flex: 1, minWidth: 0, gap: 2, padding: CELL_PADDING, borderRadius: RADIUS.block },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.accent, zIndex: 1 },
  empty: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.block, backgroundColor: colors.faintFill },
}));
