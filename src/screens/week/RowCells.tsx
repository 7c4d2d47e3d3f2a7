import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeShiftForScreenReader } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import { DAYS_PER_WEEK } from '../../schedule/dates';
import { concernsWholeWeek } from '../../schedule/rules/finding';
import type { GridRowState } from '../../store/calendarSelectors';
import { createStylesHook, RADIUS, useTheme } from '../../ui/theme';
import { getTint } from '../../ui/tint';
import { BlockContent } from './BlockContent';
import { layOutRow } from './blockLayout';
import { CellButton } from './CellButton';
import type { GridActions } from './gridActions';
import { useGridLayout } from './gridLayout';

interface RowCellsProps {
  row: GridRowState;
  name: string;
  actions: GridActions;
}

/** The seven days of one row. */
export function RowCells({ row, name, actions }: RowCellsProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const formatter = useFormatter();
  const layout = useGridLayout();
  const { cellWidth } = layout;
  const { employeeId, employee, dates, findings, preview, focusedDate } = row;
  const { blocks, height } = layOutRow(row, formatter, layout);
  const tint = getTint(employee?.colorHex ?? theme.colors.outline, theme);
  const warnedShiftIds = findings
    .filter((finding) => !concernsWholeWeek(finding))
    .map((finding) => finding.shifts[0]?.id);

  return (
    <View style={{ width: cellWidth * DAYS_PER_WEEK, height }}>
      {blocks.map(({ key, date, shift, isProposed, appearance, frame }) =>
        shift && isProposed ? (
          <BlockContent
            key={key}
            shift={shift}
            appearance={appearance}
            frame={frame}
            tint={tint}
            preview="proposed"
            control={{
              role: 'img',
              'aria-label': formatter.t('week.proposed', {
                shift: describeShiftForScreenReader(name, shift, formatter),
              }),
            }}
          />
        ) : (
          <CellButton
            key={key}
            employeeId={employeeId}
            date={date}
            shift={shift}
            appearance={appearance}
            frame={frame}
            name={name}
            tint={tint}
            hasWarning={shift !== null && warnedShiftIds.includes(shift.id)}
            isReplaced={shift !== null && preview?.replacedIds.has(shift.id) === true}
            actions={actions}
          />
        ),
      )}
      {focusedDate !== null && (
        <View style={[styles.focus, { start: dates.indexOf(focusedDate) * cellWidth, width: cellWidth }]} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  focus: {
    position: 'absolute',
    height: '100%',
    borderRadius: RADIUS.block,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
    pointerEvents: 'none',
  },
}));
