import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { describeWeekHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import { concernsWholeWeek } from '../../schedule/rules/finding';
import type { Employee } from '../../schedule/types';
import { type GridRowState, selectGridRow } from '../../store/calendarSelectors';
import { useAppSelector } from '../../store/hooks';
import { ColorDot } from '../../ui/ColorDot';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { GridActions } from './gridActions';
import { GRID_PADDING, useGridLayout } from './gridLayout';
import { RowCells } from './RowCells';
import { type RowVisibility, useDrawnRow } from './rowVisibility';

interface RowHeadingProps {
  name: string;
  employee: Employee | null;
  paidMinutes: number;
  isOverHours: boolean;
}

const RowHeading = memo(function RowHeading({
  name,
  employee,
  paidMinutes,
  isOverHours,
}: RowHeadingProps): ReactNode {
  const formatter = useFormatter();
  const { nameWidth } = useGridLayout();
  const hoursText = describeWeekHours(paidMinutes, employee?.contractMinutes ?? null, formatter);
  return (
    <View style={nameWidth > 0 ? [styles.nameColumn, { width: nameWidth }] : styles.nameLine}>
      <View style={styles.identity}>
        <ColorDot colorHex={employee?.colorHex} size={10} />
        <Text variant="label" style={styles.name}>
          {employee?.archived ? `${name} · ${formatter.t('week.archived')}` : name}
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
  );
});

interface RowContentProps {
  row: GridRowState;
  actions: GridActions;
}

const RowContent = memo(function RowContent({ row, actions }: RowContentProps): ReactNode {
  const { t } = useFormatter();
  const { nameWidth } = useGridLayout();
  const name = row.employee?.name ?? t('shift.openShifts');
  return (
    <View style={[styles.row, nameWidth > 0 && styles.tabletRow]}>
      <RowHeading
        name={name}
        employee={row.employee}
        paidMinutes={row.paidMinutes}
        isOverHours={row.findings.some(concernsWholeWeek)}
      />
      <RowCells row={row} name={name} actions={actions} />
    </View>
  );
});

interface GridRowProps {
  /** Null for the row of open shifts. */
  employeeId: string | null;
  rowIndex: number;
  rowVisibility: RowVisibility;
  actions: GridActions;
}

/** Subscribes to one person's shifts, so an edit renders only the rows that it touches. */
export const GridRow = memo(function GridRow({
  employeeId,
  rowIndex,
  rowVisibility,
  actions,
}: GridRowProps): ReactNode {
  const row = useAppSelector((state) => selectGridRow(state, employeeId), shallowEqual);
  const drawnRow = useDrawnRow(row, rowIndex, rowVisibility);
  return <RowContent row={drawnRow} actions={actions} />;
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
});
