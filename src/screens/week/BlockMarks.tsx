import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS } from '../../ui/theme';
import { getTintStyles, type Tint } from '../../ui/tint';
import { MAX_FONT_SCALE } from './gridLayout';

interface BlockMarksProps {
  frame: ViewStyle;
  /** Null for a break or a day off, which are grey. */
  tint: Tint | null;
  outline: 'pending' | 'proposed' | null;
  endsNextDay: boolean;
  hasWarning: boolean;
  style: ViewStyle | undefined;
}

/** The outline and the corner marks, drawn over a block. The block's label says the same to a screen reader. */
export const BlockMarks = memo(function BlockMarks({
  frame,
  tint,
  outline,
  endsNextDay,
  hasWarning,
  style,
}: BlockMarksProps): ReactNode {
  const styles = useStyles();
  const tintStyles = tint && getTintStyles(tint);
  return (
    <View aria-hidden style={[styles.marks, tintStyles?.outline, outline && styles[outline], frame, style]}>
      {endsNextDay && (
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.nextDay, tintStyles?.text]}>
          +1
        </Text>
      )}
      {hasWarning && (
        <Text color="warningFill" isCentered allowFontScaling={false} style={styles.warning}>
          !
        </Text>
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  marks: { borderRadius: RADIUS.block, borderColor: colors.secondaryText, pointerEvents: 'none' },
  pending: { borderWidth: 1.5, borderStyle: 'dashed' },
  proposed: { borderWidth: 2, borderStyle: 'dotted', borderColor: colors.accent },
  nextDay: {
    position: 'absolute',
    end: 2,
    bottom: 0,
    fontSize: 9,
    lineHeight: 10,
    fontWeight: '700',
    writingDirection: 'ltr',
  },
  warning: {
    position: 'absolute',
    top: -4,
    end: -1,
    width: 14,
    overflow: 'hidden',
    borderRadius: 7,
    fontSize: 10,
    lineHeight: 14,
    fontWeight: '800',
    backgroundColor: colors.warning,
  },
}));
