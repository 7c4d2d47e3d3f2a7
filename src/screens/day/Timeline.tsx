import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { countDaysBetween, toIsoDate } from '../../schedule/dates';
import { getActivityAt, type TimelineBar } from '../../schedule/timeline';
import { getClockTime, MINUTES_PER_DAY, toClockTime, toMinutes } from '../../schedule/times';
import type { IsoDate } from '../../schedule/types';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING } from '../../ui/theme';
import { UNDO_BAR_CLEARANCE } from '../shared/Screen';
import { useCurrentTime } from '../shared/useCurrentTime';
import { createTimeAxis, getAxisOffset } from './timeAxis';
import { TimelineRow } from './TimelineRow';

const TICK_LABEL_WIDTH = 48;

/** `bars` is not empty. */
export function Timeline({ date, bars }: { date: IsoDate; bars: TimelineBar[] }): ReactNode {
  const styles = useStyles();
  const { t, formatTime, formatCompactTime } = useFormatter();
  const now = useCurrentTime();
  const axis = createTimeAxis(bars);
  const currentMinute =
    countDaysBetween(date, toIsoDate(now)) * MINUTES_PER_DAY + toMinutes(getClockTime(now));
  const countActivity = (activity: 'working' | 'onBreak'): number =>
    bars.filter((bar) => getActivityAt(bar, currentMinute) === activity).length;

  return (
    <>
      {toIsoDate(now) === date && (
        <Text variant="label" color="accent" isCentered style={styles.summary}>
          {t('day.now', {
            time: formatTime(getClockTime(now)),
            working: countActivity('working'),
            onBreak: countActivity('onBreak'),
          })}
        </Text>
      )}
      <View aria-hidden style={styles.axis}>
        {axis.ticks.map((minute) => (
          <Text
            key={minute}
            variant="small"
            color="secondaryText"
            isCentered
            allowFontScaling={false}
            style={[styles.tick, getAxisOffset(axis, minute)]}
          >
            {formatCompactTime(toClockTime(minute))}
          </Text>
        ))}
      </View>
      <View style={styles.rows}>
        <FlashList
          data={bars}
          keyExtractor={({ work }) => work.id}
          renderItem={({ item }) => (
            <TimelineRow
              bar={item}
              axis={axis}
              isOnBreak={getActivityAt(item, currentMinute) === 'onBreak'}
            />
          )}
          contentContainerStyle={styles.content}
        />
        {currentMinute >= axis.start && currentMinute <= axis.end && (
          <View style={styles.overlay}>
            <View testID="now-line" style={[styles.nowLine, getAxisOffset(axis, currentMinute)]} />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: { paddingHorizontal: SPACING.lg },
  axis: { height: 34, marginHorizontal: SPACING.xl },
  tick: { position: 'absolute', bottom: 2, width: TICK_LABEL_WIDTH, marginStart: -TICK_LABEL_WIDTH / 2 },
  rows: { flex: 1, borderTopWidth: 1, borderColor: colors.separator },
  content: { paddingBottom: UNDO_BAR_CLEARANCE },
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: SPACING.xl,
    end: SPACING.xl,
    pointerEvents: 'none',
  },
  nowLine: { position: 'absolute', width: 2, height: '100%', backgroundColor: colors.accent },
}));
