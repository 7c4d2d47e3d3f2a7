import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { RADIUS } from '../../ui/theme';
import type { Tint } from '../../ui/tint';
import { BlockContent, type BlockShift } from './BlockContent';
import { getBlockAppearance } from './blockLayout';
import { getGridLayout } from './gridLayout';

interface ShiftBlockProps {
  shift: BlockShift;
  tint: Tint;
  preview?: 'proposed';
  style?: StyleProp<ViewStyle>;
}

/** The picture of a shift outside the grid's rows. It fills its parent's width, which is at least a cell's. */
export function ShiftBlock({ shift, tint, preview, style }: ShiftBlockProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const appearance = getBlockAppearance(shift, useFormatter(), getGridLayout(width, fontScale));
  return (
    <View style={[styles.block, { height: appearance.blockHeight }, style]}>
      <BlockContent
        shift={shift}
        appearance={appearance}
        frame={styles.frame}
        tint={tint}
        preview={preview}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.block },
  frame: { position: 'absolute', width: '100%', height: '100%' },
});
