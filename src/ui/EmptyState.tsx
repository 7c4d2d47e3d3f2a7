import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createStylesHook, RADIUS, SPACING } from './theme';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconGlyph;
  title: string;
  message?: string;
}

/** Children are the next step, usually one button. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon glyph={icon} size={30} color="accent" />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  iconCircle: { padding: SPACING.lg, borderRadius: RADIUS.pill, backgroundColor: colors.accentFill },
  message: { maxWidth: 340, marginBottom: SPACING.sm },
}));
