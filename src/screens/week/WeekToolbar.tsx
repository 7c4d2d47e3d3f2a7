import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { useAppSelector } from '../../store/hooks';
import { useWeekReview } from '../../store/useWeekReview';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { Text } from '../../ui/Text';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CopySheet } from '../copy/CopySheet';
import { ProblemsSheet } from '../problems/ProblemsSheet';
import { useShowWeek } from '../shared/useShowWeek';
import { HistoryButtons } from './HistoryButtons';

interface ToolButtonProps {
  icon: IconGlyph;
  caption: string;
  accessibilityLabel?: string;
  badgeCount?: number;
  onPress: () => void;
}

function ToolButton({
  icon,
  caption,
  accessibilityLabel,
  badgeCount = 0,
  onPress,
}: ToolButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.tool}>
      <View>
        <Icon glyph={icon} size={20} color="accent" />
        {badgeCount > 0 && (
          <View style={styles.badgeAnchor}>
            <Text
              variant="small"
              color="warningFill"
              isCentered
              allowFontScaling={false}
              style={styles.badge}
            >
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="small" color="accent" isCentered maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Touchable>
  );
}

function ProblemsButton(): ReactNode {
  const { t } = useFormatter();
  const { openSheet } = useSheets();
  const count = useWeekReview()?.problems.length ?? 0;
  return (
    <ToolButton
      icon={ListChecks}
      caption={t('week.check')}
      accessibilityLabel={t('problems.open', { count })}
      badgeCount={count}
      onPress={() => openSheet(<ProblemsSheet />)}
    />
  );
}

export function WeekToolbar({ onPaint }: { onPaint: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useFormatter();
  const { openSheet } = useSheets();
  const showWeek = useShowWeek();
  const today = useAppSelector((state) => state.calendar.today);
  return (
    <View style={styles.toolbar}>
      <ToolButton icon={CalendarDays} caption={t('common.today')} onPress={() => showWeek(today)} />
      <ToolButton icon={Paintbrush} caption={t('week.paint')} onPress={onPaint} />
      <ToolButton icon={Copy} caption={t('week.copy')} onPress={() => openSheet(<CopySheet />)} />
      <ProblemsButton />
      <HistoryButtons />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badgeAnchor: { position: 'absolute', top: -5, start: 14, width: 40, alignItems: 'flex-start' },
  badge: {
    minWidth: 16,
    overflow: 'hidden',
    paddingHorizontal: SPACING.xs,
    borderRadius: 8,
    lineHeight: 16,
    fontWeight: '700',
    backgroundColor: colors.warning,
  },
}));
