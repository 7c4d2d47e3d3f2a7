import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { type ColorToken, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'accentFill', text: 'accent' },
  danger: { fill: 'dangerFill', text: 'danger' },
  plain: { fill: null, text: 'accent' },
} satisfies Record<string, { fill: ColorToken | null; text: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  disabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon glyph={icon} size={20} color={text} />}
      <Text variant="bodyStrong" color={text} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
