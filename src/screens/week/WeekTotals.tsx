import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import type { WeekReview } from '../../store/reviewReducer';
import { useWeekReview } from '../../store/useWeekReview';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

function describeTotals(
  { shiftCount, paidMinutes, labourCost }: WeekReview,
  { t, formatDuration, formatMoney }: Formatter,
): string {
  if (shiftCount === 0) return t('week.emptyWeek');
  return [
    t('shift.count', { count: shiftCount }),
    formatDuration(paidMinutes),
    ...(labourCost === null ? [] : [t('week.labourCost', { amount: formatMoney(labourCost) })]),
  ].join(' · ');
}

export function WeekTotals(): ReactNode {
  const formatter = useFormatter();
  const review = useWeekReview();
  return (
    <Text variant="caption" color="secondaryText" isCentered style={styles.totals}>
      {/* The space holds the line's height until the totals arrive. */}
      {review ? describeTotals(review, formatter) : '\u00a0'}
    </Text>
  );
}

const styles = StyleSheet.create({ totals: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm } });
