import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  icon?: IconGlyph;
  leading?: ReactNode;
  /** Leave it out for a chip that performs an action instead of holding a choice. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function Chip({
  label,
  detail,
  icon,
  leading,
  isSelected,
  accessibilityLabel,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isAction = isSelected === undefined;
  const unselectedColor = isAction ? 'accent' : 'text';
  const color = isSelected ? 'onAccent' : unselectedColor;
  return (
    <Touchable
      role={isAction ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon glyph={icon} size={18} color={color} />}
      {leading}
      <View style={styles.lines}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color={isSelected ? 'onAccent' : 'secondaryText'}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  lines: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
