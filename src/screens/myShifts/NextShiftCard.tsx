import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import type { Shift, TimedShift } from '../../schedule/types';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { getTint } from '../../ui/tint';
import { describeNextWork, describeShiftDetails } from './describeOwnShift';

interface NextShiftCardProps {
  work: TimedShift;
  /** That person's shifts, among which are the breaks of `work`. */
  shifts: readonly Shift[];
  colorHex: string;
  now: Date;
}

export function NextShiftCard({ work, shifts, colorHex, now }: NextShiftCardProps): ReactNode {
  const formatter = useFormatter();
  const tint = getTint(colorHex, useTheme());
  const textStyle = { color: tint.text };
  const { caption, day, hours } = describeNextWork(work, now, formatter, 'long');
  return (
    <View accessible style={[styles.card, { backgroundColor: tint.fill }]}>
      <Text variant="label" style={textStyle}>
        {caption}
      </Text>
      <Text variant="title" style={textStyle}>
        {day}
      </Text>
      <Text variant="largeTitle" style={textStyle}>
        {hours}
      </Text>
      <Text variant="caption" style={textStyle}>
        {describeShiftDetails(work, shifts, formatter)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.control },
});
