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

export function NightMark(): ReactNode {
  return <PageText style={entryStyles.nightMark}>+1</PageText>;
}

export function PictureEntry({ entry, tint }: { entry: RotaEntry; tint: Tint }): ReactNode {
  const { t, formatCompactTime } = useFormatter();
  if (isBreak(entry)) return <BreakBlock shift={entry} />;
  const lines = isWork(entry) ? [entry.start, entry.end].map(formatCompactTime) : [t('shift.kind.off')];
  const isLong = lines.some((line) => line.length > MAX_FULL_SIZE_LENGTH);
  const color = isWork(entry) ? tint.text : colors.secondaryText;
  return (
    <>
      <View
        style={[
          entryStyles.block,
          isWork(entry) && { backgroundColor: tint.fill },
          entry.status === 'pending' && entryStyles.pending,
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
        {entry.crossesMidnight && (
          <View style={entryStyles.corner}>
            <NightMark />
          </View>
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
  corner: { position: 'absolute', end: -2, top: 15 },
  nightMark: {
    paddingHorizontal: 1,
    overflow: 'hidden',
    borderRadius: 4,
    fontSize: 10,
    lineHeight: 12,
    fontWeight: '700',
    writingDirection: 'ltr',
    color: colors.inverseText,
    backgroundColor: colors.inverseSurface,
  },
});
