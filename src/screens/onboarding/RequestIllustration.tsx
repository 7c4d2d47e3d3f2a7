import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { PALETTE } from '../../schedule/palette';
import type { Weekday } from '../../schedule/types';
import { ColorDot } from '../../ui/ColorDot';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, LIGHT_THEME, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { getTint } from '../../ui/tint';
import { ShiftBlock } from '../week/ShiftBlock';

const OFF = { kind: 'off', start: null, end: null, status: 'confirmed', crossesMidnight: false } as const;
const EARLY = { ...OFF, kind: 'work', start: '08:00', end: '16:00' } as const;
const MIDDLE = { ...EARLY, start: '10:00', end: '18:00' } as const;
const LATE = { ...EARLY, start: '12:00', end: '20:00' } as const;

const WEEKDAYS: Weekday[] = [1, 2, 3, 4];

/** `proposedIndex` is the cell that `onboarding.exampleRequest` changes. */
const ROWS = [
  {
    nameKey: 'exampleFirstName',
    colorHex: PALETTE.blue,
    shifts: [EARLY, OFF, EARLY, EARLY],
    proposedIndex: 1,
  },
  {
    nameKey: 'exampleSecondName',
    colorHex: PALETTE.orange,
    shifts: [LATE, LATE, MIDDLE, LATE],
    proposedIndex: 2,
  },
] as const;

/** A spoken request above the part of a week that it changes. */
export function RequestIllustration(): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { t, formatWeekday } = useFormatter();
  return (
    <View style={styles.backdrop}>
      <View style={styles.request}>
        <Text variant="bodyStrong" style={styles.fill}>
          {t('onboarding.exampleRequest')}
        </Text>
        <View style={styles.microphone}>
          <Icon glyph={Mic} size={20} color="onAccent" />
        </View>
      </View>
      <View aria-hidden style={styles.grid}>
        <View style={styles.row}>
          <View style={styles.name} />
          {WEEKDAYS.map((weekday) => (
            <Text
              key={weekday}
              variant="grid"
              color="secondaryText"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.fill}
            >
              {formatWeekday(weekday, 'weekdayShort')}
            </Text>
          ))}
        </View>
        {ROWS.map(({ nameKey, colorHex, shifts, proposedIndex }) => (
          <View key={nameKey} style={styles.row}>
            <View style={styles.name}>
              <ColorDot colorHex={colorHex} />
              <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.fill}>
                {t(`onboarding.${nameKey}`)}
              </Text>
            </View>
            {shifts.map((shift, index) => (
              <View key={index} style={styles.fill}>
                <ShiftBlock
                  shift={shift}
                  tint={getTint(colorHex, theme)}
                  preview={index === proposedIndex ? 'proposed' : undefined}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The app icon's colour, in both themes.
  backdrop: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: LIGHT_THEME.colors.accent,
  },
  request: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingStart: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderBottomEndRadius: RADIUS.block,
    backgroundColor: colors.accentFill,
  },
  microphone: { padding: 10, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  grid: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: SPACING.xs },
  name: { width: 64, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
}));
