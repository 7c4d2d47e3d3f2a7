import { memo, type ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { isTimed, isWork } from '../../schedule/shifts';
import { endsNextDay } from '../../schedule/times';
import type { Shift } from '../../schedule/types';
import { Stripes } from '../../ui/Stripes';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { getTintStyles, type Tint } from '../../ui/tint';

/** Longer times, such as "10:30pm", need the smaller type to fit a cell. */
const MAX_FULL_SIZE_LENGTH = 5;

interface BlockContentProps extends Pick<Shift, 'kind' | 'start' | 'end'> {
  tint: Tint;
  hasWarning?: boolean;
  isReplaced?: boolean;
}

/** A block's text and marks. It takes no shift object, so equal hours in another week do not render again. */
export const BlockContent = memo(function BlockContent({
  kind,
  start,
  end,
  tint,
  hasWarning,
  isReplaced,
}: BlockContentProps): ReactNode {
  const styles = useStyles();
  const { t, formatCompactTime } = useFormatter();
  const shift = { kind, start, end };
  const tintedText = isWork(shift) && getTintStyles(tint).text;
  const lines = isTimed(shift)
    ? (kind === 'work' ? [shift.start, shift.end] : [shift.start]).map(formatCompactTime)
    : [t('shift.kind.off')];

  return (
    <>
      {kind === 'break' && <Stripes />}
      <Text
        variant={
          kind === 'work' && lines.every((line) => line.length <= MAX_FULL_SIZE_LENGTH) ? 'grid' : 'small'
        }
        color={kind === 'off' ? 'secondaryText' : 'text'}
        isCentered
        adjustsFontSizeToFit
        numberOfLines={lines.length * 2}
        maxFontSizeMultiplier={1.3}
        style={[styles.text, tintedText, isReplaced && styles.replacedText]}
      >
        {lines.join('\n')}
      </Text>
      {isWork(shift) && endsNextDay(shift) && (
        <Text maxFontSizeMultiplier={1.3} style={[styles.nextDay, tintedText]}>
          +1
        </Text>
      )}
      {hasWarning && (
        <Text color="warningFill" isCentered allowFontScaling={false} style={styles.warning}>
          !
        </Text>
      )}
    </>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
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
