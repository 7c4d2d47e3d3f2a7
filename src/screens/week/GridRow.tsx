import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeWeekHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Finding } from '../../schedule/rules/finding';
import {
  selectRowFindings,
  selectRowMinutes,
  selectRowPreviews,
  selectRowShifts,
  selectWeekDates,
} from '../../store/calendarSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectEmployee } from '../../store/teamSelectors';
import { ColorDot } from '../../ui/ColorDot';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { getTint } from '../../ui/tint';
import { DayCell } from './DayCell';
import type { GridActions } from './gridActions';
import { GRID_PADDING, useGridLayout } from './gridLayout';

interface GridRowProps {
  /** Null for the row of open shifts. */
  employeeId: string | null;
  actions: GridActions;
}

/** Such a finding marks the row's total, not one of its blocks. */
function concernsWholeWeek({ rule }: Finding): boolean {
  return rule === 'weeklyHours' || rule === 'overContract';
}

/** Subscribes to one person's shifts, so an edit renders only the rows that it touches. */
export const GridRow = memo(function GridRow({ employeeId, actions }: GridRowProps): ReactNode {
  const theme = useTheme();
  const formatter = useFormatter();
  const { t } = formatter;
  const { nameWidth } = useGridLayout();
  const dates = useAppSelector(selectWeekDates);
  const employee = useAppSelector((state) => selectEmployee(state, employeeId));
  const shifts = useAppSelector((state) => selectRowShifts(state, employeeId));
  const paidMinutes = useAppSelector((state) => selectRowMinutes(state, employeeId));
  const findings = useAppSelector((state) => selectRowFindings(state, employeeId));
  const preview = useAppSelector((state) => selectRowPreviews(state).get(employeeId));
  const focusedDate = useAppSelector(({ calendar: { focusedCell } }) =>
    focusedCell?.employeeId === employeeId ? focusedCell.date : null,
  );

  const colorHex = employee?.colorHex;
  const tint = useMemo(() => getTint(colorHex ?? theme.colors.outline, theme), [colorHex, theme]);
  const name = employee?.name ?? t('shift.openShifts');
  const warnedShiftIds = new Set(
    findings.filter((finding) => !concernsWholeWeek(finding)).map((finding) => finding.shifts[0]?.id),
  );
  const isOverHours = findings.some(concernsWholeWeek);
  const hoursText = describeWeekHours(paidMinutes, employee?.contractMinutes ?? null, formatter);

  return (
    <View style={[styles.row, nameWidth > 0 && styles.tabletRow]}>
      <View style={nameWidth > 0 ? [styles.nameColumn, { width: nameWidth }] : styles.nameLine}>
        <View style={styles.identity}>
          <ColorDot colorHex={colorHex} size={10} />
          <Text variant="label" style={styles.name}>
            {employee?.archived ? `${name} · ${t('week.archived')}` : name}
          </Text>
        </View>
        <Text
          variant={isOverHours ? 'grid' : 'caption'}
          color={isOverHours ? 'warning' : 'secondaryText'}
          style={styles.hours}
        >
          {isOverHours ? `${hoursText} !` : hoursText}
        </Text>
      </View>
      <View style={[styles.cells, nameWidth > 0 && styles.tabletCells]}>
        {dates.map((date, dayIndex) => (
          <DayCell
            key={dayIndex}
            employeeId={employeeId}
            date={date}
            name={name}
            tint={tint}
            shifts={shifts.filter((shift) => shift.date === date)}
            warnedShiftIds={warnedShiftIds}
            preview={preview}
            isFocused={date === focusedDate}
            actions={actions}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: GRID_PADDING, paddingTop: SPACING.sm },
  tabletRow: { flexDirection: 'row', paddingTop: SPACING.xs },
  nameLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs + 2,
    paddingBottom: 2,
  },
  nameColumn: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs, gap: 2 },
  identity: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs + 2 },
  name: { flexShrink: 1 },
  hours: { flexShrink: 0 },
  cells: { flexDirection: 'row' },
  tabletCells: { flex: 1 },
});
