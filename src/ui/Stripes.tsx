import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from './theme';

const STRIPE_SPACING = 6;
const COVERED_HEIGHT = 60;
const COVERED_WIDTH = 360;
const STRIPES_PATH = Array.from(
  { length: (COVERED_WIDTH + COVERED_HEIGHT) / STRIPE_SPACING },
  (_, index) => `M${index * STRIPE_SPACING} -1l-${COVERED_HEIGHT} ${COVERED_HEIGHT}`,
).join('');

/** Diagonal grey stripes behind the content of a parent that clips its overflow. */
export const Stripes = memo(function Stripes(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={STRIPES_PATH} stroke={colors.separator} strokeWidth={2} />
    </Svg>
  );
});
