import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeShiftForScreenReader } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Cell } from '../../schedule/edits/shiftEdits';
import type { Shift } from '../../schedule/types';
import type { RowPreview } from '../../store/calendarSelectors';
import { createStylesHook, RADIUS } from '../../ui/theme';
import type { Tint } from '../../ui/tint';
import { CellButton } from './CellButton';
import type { GridActions } from './gridActions';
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
  const { t } = formatter;
  const proposedShifts = preview?.proposedShifts.filter((shift) => shift.date === date) ?? [];
  const isEmpty = shifts.length + proposedShifts.length === 0;

  return (
    <View style={[styles.cell, isFocused && styles.focused]}>
      {(isEmpty ? [null] : shifts).map((shift, index) => (
        <CellButton
          // The list recycles rows; an index key lets it reuse their views too.
          key={index}
          employeeId={employeeId}
          date={date}
          name={name}
          tint={tint}
          shift={shift}
          hasWarning={shift !== null && warnedShiftIds.has(shift.id)}
          isReplaced={shift !== null && preview?.replacedIds.has(shift.id) === true}
          actions={actions}
        />
      ))}
      {proposedShifts.map((shift) => (
        <View
          key={shift.id}
          accessible
          role="img"
          aria-label={t('week.proposed', { shift: describeShiftForScreenReader(name, shift, formatter) })}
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
}));
