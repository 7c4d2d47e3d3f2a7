import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';

/** A ring when `colorHex` is absent. */
export function ColorDot({
  colorHex,
  size = 12,
}: {
  colorHex: string | undefined;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: 1.5,
        borderColor: colorHex ?? colors.outline,
        backgroundColor: colorHex,
      }}
    />
  );
}
