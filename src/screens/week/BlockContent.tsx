import { memo, type ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { isWork } from '../../schedule/shifts';
import { endsNextDay } from '../../schedule/times';
import type { Shift } from '../../schedule/types';
import { Stripes } from '../../ui/Stripes';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS } from '../../ui/theme';
import { getTintStyles, type Tint } from '../../ui/tint';
import { type BlockControl, CAN_TEXT_BE_CONTROL, toTextProps } from './blockControl';
import type { BlockAppearance } from './blockLayout';
import { BlockMarks } from './BlockMarks';

const REPLACED_OPACITY = 0.45;

export type BlockShift = Pick<Shift, 'kind' | 'start' | 'end' | 'status'>;

interface BlockContentProps {
  /** Null for an empty cell. */
  shift: BlockShift | null;
  appearance: BlockAppearance;
  frame: ViewStyle;
  tint: Tint;
  /** Marks a change that a request proposes, or the saved shift that it would replace. */
  preview?: 'proposed' | 'replaced';
  hasWarning?: boolean;
  isPressed?: boolean;
  control?: BlockControl;
}

const BreakBackground = memo(function BreakBackground({ frame }: { frame: ViewStyle }): ReactNode {
  return (
    <View style={[useStyles().stripes, frame]}>
      <Stripes />
    </View>
  );
});

/** A screen holds some 70 blocks, so a plain one is a single text view. Stripes and marks are its siblings. */
export function BlockContent({
  shift,
  appearance,
  frame,
  tint,
  preview,
  hasWarning = false,
  isPressed,
  control,
}: BlockContentProps): ReactNode {
  const styles = useStyles();
  const work = shift && isWork(shift) ? shift : null;
  const isOvernight = work !== null && endsNextDay(work);
  const savedOutline = shift?.status === 'pending' ? 'pending' : null;
  const outline = preview === 'proposed' ? preview : savedOutline;
  const textProps = control && (CAN_TEXT_BE_CONTROL ? toTextProps(control) : { accessible: false });

  return (
    <>
      {shift?.kind === 'break' && <BreakBackground frame={frame} />}
      <Text
        variant={appearance.variant}
        color={shift?.kind === 'off' ? 'secondaryText' : 'text'}
        isCentered
        // `appearance` includes the font scale, and its line breaks rest on estimated widths.
        allowFontScaling={false}
        // Android lays fitted text out about six times, and its rounding also shrinks text that already fits.
        adjustsFontSizeToFit={appearance.mayOverflow}
        // Only fitted text needs a limit, which makes the platform clip and truncate each block.
        numberOfLines={appearance.mayOverflow ? appearance.lines.length : undefined}
        {...textProps}
        style={[
          styles.block,
          !shift && styles.empty,
          work && getTintStyles(tint).block,
          appearance.textStyle,
          frame,
          preview && styles[preview],
          isPressed && styles.pressed,
        ]}
      >
        {appearance.lines.join('\n')}
      </Text>
      {control && !CAN_TEXT_BE_CONTROL && <Pressable {...control} style={frame} />}
      {(outline !== null || isOvernight || hasWarning) && (
        <BlockMarks
          frame={frame}
          tint={work && tint}
          outline={outline}
          endsNextDay={isOvernight}
          hasWarning={hasWarning}
          style={preview === 'replaced' ? styles.replacedMarks : undefined}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  block: { borderRadius: RADIUS.block, userSelect: 'none' },
  empty: { backgroundColor: colors.faintFill },
  stripes: { overflow: 'hidden', borderRadius: RADIUS.block, backgroundColor: colors.faintFill },
  proposed: { backgroundColor: colors.accentFill },
  replaced: { opacity: REPLACED_OPACITY, textDecorationLine: 'line-through' },
  replacedMarks: { opacity: REPLACED_OPACITY },
  pressed: { opacity: 0.6 },
}));
