import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PICTURE } from '../../../formats/exports/pictureLayout';
import type { RotaEntry } from '../../../formats/exports/rotaTable';
import { useFormatter } from '../../../i18n/FormatterContext';
import { isBreak, isWork } from '../../../schedule/shifts';
import type { TimedShift } from '../../../schedule/types';
import { LIGHT_THEME, RADIUS } from '../../../ui/theme';
import type { Tint } from '../../../ui/tint';
import { PageText } from '../PageText';

const { colors } = LIGHT_THEME;

/** Longer times, such as "10:30pm", need the smaller type to fit a cell. */
const MAX_FULL_SIZE_LENGTH = 5;

function BreakBlock({ shift }: { shift: TimedShift }): ReactNode {
  const { formatCompactTime } = useFormatter();
  return (
    <View style={[entryStyles.break, shift.status === 'pending' && entryStyles.pending]}>
      <PageText isCentered style={entryStyles.smallText}>
        {formatCompactTime(shift.start)}
      </PageText>
    </View>
  );
}

/** A night is inverted, which stays visible in a thumbnail where a small mark would not. */
function getBlockTint(entry: RotaEntry, personTint: Tint): Tint {
  if (entry.kind === 'off') return { fill: colors.faintFill, text: colors.secondaryText };
  return entry.crossesMidnight ? { fill: personTint.text, text: colors.surface } : personTint;
}

export function PictureEntry({ entry, tint }: { entry: RotaEntry; tint: Tint }): ReactNode {
  const { t, formatCompactTime } = useFormatter();
  if (isBreak(entry)) return <BreakBlock shift={entry} />;
  const lines = isWork(entry) ? [entry.start, entry.end].map(formatCompactTime) : [t('shift.kind.off')];
  const isLong = lines.some((line) => line.length > MAX_FULL_SIZE_LENGTH);
  const { fill, text: color } = getBlockTint(entry, tint);
  return (
    <>
      <View
        style={[
          entryStyles.block,
          entry.status === 'pending' && entryStyles.pending,
          { backgroundColor: fill, borderColor: color },
        ]}
      >
        <PageText
          isCentered
          style={[
            isLong ? entryStyles.smallText : entryStyles.text,
            isWork(entry) && entryStyles.bold,
            { color },
          ]}
        >
          {lines.join('\n')}
        </PageText>
        {entry.roleName !== null && (
          <PageText isCentered numberOfLines={1} style={[entryStyles.smallText, { color }]}>
            {entry.roleName}
          </PageText>
        )}
      </View>
      {entry.breaks.map((breakShift) => (
        <BreakBlock key={breakShift.id} shift={breakShift} />
      ))}
    </>
  );
}

export const entryStyles = StyleSheet.create({
  block: { minHeight: PICTURE.blockHeight, justifyContent: 'center', borderRadius: RADIUS.block },
  break: { borderRadius: RADIUS.block, backgroundColor: colors.fill },
  pending: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.text },
  text: { fontSize: PICTURE.fontSize, lineHeight: PICTURE.lineHeight },
  smallText: { fontSize: PICTURE.smallFontSize, lineHeight: PICTURE.smallLineHeight },
  bold: { fontWeight: '600' },
});
