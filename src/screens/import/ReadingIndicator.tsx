import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';

export function ReadingIndicator({ label }: { label?: string }): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="secondaryText">{label ?? t('importing.reading')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
