import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatAddress } from '../../../formats/spreadsheet/grid/grid';
import type { UnknownCode } from '../../../formats/spreadsheet/resolveScan';
import type { Meaning } from '../../../formats/spreadsheet/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { TimeRange } from '../../../schedule/types';
import { useAppSelector } from '../../../store/hooks';
import { selectPresets } from '../../../store/teamSelectors';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { useSheets } from '../../../ui/sheet/sheetContexts';
import { Text } from '../../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../../ui/theme';
import { CodeHoursSheet } from './CodeHoursSheet';

interface CodeQuestionProps {
  unknownCode: UnknownCode;
  onAnswer: (meaning: Meaning) => void;
}

export function CodeQuestion({
  unknownCode: { code, firstCell, cellCount },
  onAnswer,
}: CodeQuestionProps): ReactNode {
  const styles = useStyles();
  const { t, formatTimeRange } = useFormatter();
  const { openSheet } = useSheets();
  const presets = useAppSelector(selectPresets);
  const title = t('spreadsheet.whatIsCode', { code });
  const answerWithHours = (range: TimeRange): void => onAnswer({ kind: 'work', ranges: [range] });
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('spreadsheet.codeUse', { count: cellCount, address: formatAddress(firstCell) })}
        </Text>
      </View>
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset.id}
            label={preset.name}
            detail={formatTimeRange(preset)}
            onPress={() => answerWithHours(preset)}
          />
        ))}
        <Chip
          icon={Clock}
          label={t('spreadsheet.otherHours')}
          onPress={() => openSheet(<CodeHoursSheet title={title} onSubmit={answerWithHours} />)}
        />
        <Chip label={t('shift.kind.off')} onPress={() => onAnswer({ kind: 'off' })} />
        <Chip label={t('spreadsheet.ignore')} onPress={() => onAnswer({ kind: 'blank' })} />
      </ChipGroup>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
