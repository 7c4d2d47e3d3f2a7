import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Shift } from '../../schedule/types';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme';
import { getTintStyles, type Tint } from '../../ui/tint';
import { BlockContent } from './BlockContent';

type BlockShift = Pick<Shift, 'kind' | 'start' | 'end' | 'status'>;

/** `preview` marks a change that a request proposes, or the saved shift that it would replace. */
export function useBlockStyle(
  shift: BlockShift | null,
  tint: Tint,
  preview?: 'proposed' | 'replaced',
): StyleProp<ViewStyle> {
  const styles = useStyles();
  if (!shift) return styles.empty;
  return [
    styles.block,
    styles[shift.kind],
    shift.kind === 'work' && getTintStyles(tint).box,
    shift.status === 'pending' && styles.pending,
    preview && styles[preview],
  ];
}

interface ShiftBlockProps {
  shift: BlockShift;
  tint: Tint;
  preview?: 'proposed';
  style?: StyleProp<ViewStyle>;
}

/** The picture of a shift, where it is not a button. */
export function ShiftBlock({ shift, tint, preview, style }: ShiftBlockProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[useBlockStyle(shift, tint, preview), styles.grow, style]}>
      <BlockContent kind={shift.kind} start={shift.start} end={shift.end} tint={tint} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  empty: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.block, backgroundColor: colors.faintFill },
  block: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.block },
  grow: { flexGrow: 1 },
  work: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 2 },
  off: { minHeight: MIN_TOUCH_SIZE, borderColor: colors.secondaryText },
  break: { minHeight: 24, overflow: 'hidden', borderColor: colors.text, backgroundColor: colors.faintFill },
  pending: { borderWidth: 1.5, borderStyle: 'dashed' },
  proposed: {
    borderWidth: 2,
    borderStyle: 'dotted',
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
  replaced: { opacity: 0.45 },
}));
