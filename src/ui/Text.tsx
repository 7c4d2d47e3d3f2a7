import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { type ColorToken, TYPOGRAPHY, useTheme } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorToken;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles.base, styles[variant], isCentered && styles.centered, { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // iOS mirrors the alignment in a right-to-left layout only when it is explicit.
  base: { textAlign: 'left', fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
