import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeShiftForScreenReader } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import type { TimelineBar } from '../../schedule/timeline';
import { useAppSelector } from '../../store/hooks';
import { selectEmployee } from '../../store/teamSelectors';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { Stripes } from '../../ui/Stripes';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { getTint } from '../../ui/tint';
import { Touchable } from '../../ui/Touchable';
import { ShiftDetailSheet } from '../detail/ShiftDetailSheet';
import { getAxisPosition, type TimeAxis } from './timeAxis';

interface TimelineRowProps {
  bar: TimelineBar;
  axis: TimeAxis;
  isOnBreak: boolean;
}

export function TimelineRow({ bar, axis, isOnBreak }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const formatter = useFormatter();
  const { t, formatTimeRange, formatList } = formatter;
  const { openSheet } = useSheets();
  const { work } = bar;
  const employee = useAppSelector((state) => selectEmployee(state, work.employeeId));
  const name = employee?.name ?? t('shift.open');
  const colorHex = employee?.colorHex ?? theme.colors.outline;

  return (
    <Touchable
      aria-label={formatList([
        describeShiftForScreenReader(name, work, formatter),
        ...(isOnBreak ? [t('day.onBreak')] : []),
      ])}
      onPress={() => openSheet(<ShiftDetailSheet shift={work} />)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text variant="label" style={styles.name}>
          {isOnBreak ? `${name} · ${t('day.onBreak')}` : name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatTimeRange(work)}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            getAxisPosition(axis, bar),
            { borderColor: colorHex },
            work.status === 'pending' ? styles.pending : { backgroundColor: getTint(colorHex, theme).fill },
          ]}
        />
        {bar.breaks.map((interval, index) => (
          <View key={index} style={[styles.break, getAxisPosition(axis, interval)]}>
            <Stripes />
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  track: { height: 24, borderRadius: RADIUS.block, backgroundColor: colors.surface },
  bar: { position: 'absolute', height: '100%', borderRadius: RADIUS.block, borderWidth: 1.5 },
  pending: { borderStyle: 'dashed' },
  break: { position: 'absolute', top: 1.5, bottom: 1.5, overflow: 'hidden', backgroundColor: colors.outline },
}));
