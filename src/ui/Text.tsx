import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { type ColorToken, createStylesHook, TYPOGRAPHY } from './theme';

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
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles.base, styles[variant], isCentered && styles.centered, colorStyles[color], style]}
    />
  );
}

const useColorStyles = createStylesHook(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // iOS mirrors the alignment in a right-to-left layout only when it is explicit.
  base: { textAlign: 'left', fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
