import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { DIFFERENCE_TYPES, type ImportSummary } from './importSummary';

const COUNT_COLORS = { new: 'accent', changed: 'text', conflicting: 'warning', removed: 'danger' } as const;

export function DifferenceCounts({ summary }: { summary: ImportSummary }): ReactNode {
  const styles = useStyles();
  const { t, formatNumber } = useFormatter();
  return (
    <View style={styles.row}>
      {DIFFERENCE_TYPES.map((type) => {
        const count = summary[type].length;
        const label = t(`importing.type.${type}`);
        return (
          <View
            key={type}
            accessible
            role="group"
            aria-label={t('importing.typeCount', { type: label, number: formatNumber(count) })}
            style={styles.tile}
          >
            <Text variant="largeTitle" color={count > 0 ? COUNT_COLORS[type] : 'secondaryText'} isCentered>
              {formatNumber(count)}
            </Text>
            <Text variant="caption" color="secondaryText" isCentered>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  tile: { flexGrow: 1, minWidth: 56 },
}));
