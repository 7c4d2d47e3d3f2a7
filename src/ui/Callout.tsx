import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING, useTheme } from './theme';

const TONES = {
  info: { glyph: Info, color: 'accent', fill: 'accentFill' },
  warning: { glyph: TriangleAlert, color: 'warning', fill: 'warningFill' },
  error: { glyph: CircleAlert, color: 'danger', fill: 'dangerFill' },
} as const;

interface CalloutProps {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
}

/** A note, warning or error in the flow of a screen. */
export function Callout({ tone, title, message }: CalloutProps): ReactNode {
  const { colors } = useTheme();
  const { glyph, color, fill } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.callout, { backgroundColor: colors[fill] }]}
    >
      <Icon glyph={glyph} size={18} color={color} />
      <View style={styles.lines}>
        {title !== undefined && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={color}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
  lines: { flex: 1, gap: SPACING.xs },
});
