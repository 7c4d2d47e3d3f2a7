import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../i18n/FormatterContext';
import { type ColorToken, useTheme } from './theme';

/** Import one from `lucide-react-native/icons/NAME`: the package's root bundles every icon. */
export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorToken;
  /** For arrows, which point the other way in a right-to-left layout. */
  isDirectional?: boolean;
}

export const Icon = memo(function Icon({
  glyph: Glyph,
  size = 22,
  color = 'text',
  isDirectional,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const { direction } = useFormatter();
  return (
    <View aria-hidden style={isDirectional && direction === 'rtl' && styles.mirrored}>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
