import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { type ColorToken, MIN_TOUCH_SIZE, RADIUS, useTheme } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  fill?: ColorToken;
  disabled?: boolean;
  isDirectional?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  fill,
  disabled,
  isDirectional,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon glyph={icon} color={color} isDirectional={isDirectional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
