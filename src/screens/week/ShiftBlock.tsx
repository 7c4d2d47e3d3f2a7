import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { isTimed } from '../../schedule/shifts';
import type { Shift } from '../../schedule/types';
import { Stripes } from '../../ui/Stripes';
import { Text } from '../../ui/Text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, useTheme } from '../../ui/theme';
import type { Tint } from '../../ui/tint';

/** Longer times, such as "10:30pm", need the smaller type to fit a cell. */
const MAX_FULL_SIZE_LENGTH = 5;

interface ShiftBlockProps {
  shift: Pick<Shift, 'kind' | 'start' | 'end' | 'status' | 'crossesMidnight'>;
  tint: Tint;
  hasWarning?: boolean;
  /** A change that a request proposes, or the saved shift that it would replace. */
  preview?: 'proposed' | 'replaced';
  style?: StyleProp<ViewStyle>;
}

/** The picture of one shift in a cell. */
export function ShiftBlock({ shift, tint, hasWarning, preview, style }: ShiftBlockProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, formatCompactTime } = useFormatter();
  const isWork = shift.kind === 'work';
  const color = isWork ? tint.text : colors[shift.kind === 'break' ? 'text' : 'secondaryText'];
  const lines = isTimed(shift)
    ? (isWork ? [shift.start, shift.end] : [shift.start]).map(formatCompactTime)
    : [t('shift.kind.off')];

  return (
    <View
      style={[
        styles.block,
        styles[shift.kind],
        isWork && { backgroundColor: tint.fill },
        shift.status === 'pending' && [styles.pending, { borderColor: color }],
        preview && styles[preview],
        style,
      ]}
    >
      {shift.kind === 'break' && <Stripes />}
      <Text
        variant={isWork && lines.every((line) => line.length <= MAX_FULL_SIZE_LENGTH) ? 'grid' : 'small'}
        isCentered
        adjustsFontSizeToFit
        numberOfLines={lines.length * 2}
        maxFontSizeMultiplier={1.3}
        style={[styles.text, { color }, preview === 'replaced' && styles.replacedText]}
      >
        {lines.join('\n')}
      </Text>
      {isWork && shift.crossesMidnight && (
        <Text maxFontSizeMultiplier={1.3} style={[styles.nextDay, { color }]}>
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
}

const useStyles = createStylesHook(({ colors }) => ({
  block: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.block },
  work: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 2 },
  off: { minHeight: MIN_TOUCH_SIZE },
  break: { minHeight: 24, overflow: 'hidden', backgroundColor: colors.faintFill },
  pending: { borderWidth: 1.5, borderStyle: 'dashed' },
  proposed: {
    borderWidth: 2,
    borderStyle: 'dotted',
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
  replaced: { backgroundColor: colors.faintFill },
  text: { maxWidth: '100%' },
  replacedText: { textDecorationLine: 'line-through' },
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
