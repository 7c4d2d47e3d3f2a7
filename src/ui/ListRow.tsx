import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { type ColorToken, SPACING } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** Text, or elements for more than one style. */
  subtitle?: ReactNode;
  /** Secondary text at the row's end. */
  value?: string;
  icon?: IconGlyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For the title and icon of an action, such as `danger`. */
  color?: ColorToken;
  hasChevron?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color,
  hasChevron,
  disabled,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon glyph={icon} size={20} color={color ?? 'accent'} />}
      {leading}
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text color={color} style={styles.text}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="secondaryText" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
      {hasChevron && <Icon glyph={ChevronRight} size={18} color="outline" isDirectional />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  lines: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
});
