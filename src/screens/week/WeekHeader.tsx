import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { addDays, DAYS_PER_WEEK, getWeekRange } from '../../schedule/dates';
import { selectFirstDate } from '../../store/calendarSelectors';
import { useAppSelector } from '../../store/hooks';
import { IconButton } from '../../ui/IconButton';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../routes';
import { useShowWeek } from '../shared/useShowWeek';
import { WeekPickerSheet } from './WeekPickerSheet';

export function WeekHeader(): ReactNode {
  const { t, formatDateRange } = useFormatter();
  const navigation = useAppNavigation();
  const showWeek = useShowWeek();
  const { openSheet } = useSheets();
  const firstDate = useAppSelector(selectFirstDate);
  const currentYear = useAppSelector((state) => state.calendar.today.slice(0, 4));
  const range = getWeekRange(firstDate);
  const year = range.to.slice(0, 4);

  return (
    <View style={styles.header}>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          isDirectional
          label={t('week.previous')}
          onPress={() => showWeek(addDays(firstDate, -DAYS_PER_WEEK))}
        />
        <Touchable
          aria-label={t('week.jumpFrom', { range: formatDateRange(range) })}
          onPress={() =>
            openSheet(<WeekPickerSheet title={t('week.jump')} firstDate={firstDate} onSelect={showWeek} />)
          }
          style={styles.range}
        >
          <Text variant="bodyStrong" isCentered maxFontSizeMultiplier={1.5}>
            {formatDateRange(range)}
          </Text>
          {year !== currentYear && (
            <Text variant="small" color="secondaryText" isCentered>
              {year}
            </Text>
          )}
        </Touchable>
        <IconButton
          icon={ChevronRight}
          isDirectional
          label={t('week.next')}
          onPress={() => showWeek(addDays(firstDate, DAYS_PER_WEEK))}
        />
      </View>
      <IconButton icon={UsersRound} label={t('week.team')} onPress={() => navigation.navigate('Employees')} />
      <IconButton icon={Share} label={t('week.share')} onPress={() => navigation.navigate('Share')} />
      <IconButton
        icon={Settings}
        label={t('week.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  pager: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  // A fixed width keeps the arrows in position while the dates change.
  range: { flex: 1, maxWidth: 150, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
