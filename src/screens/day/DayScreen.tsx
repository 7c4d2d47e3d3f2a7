import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { isUnderstaffed } from '../../schedule/coverage';
import { addDays } from '../../schedule/dates';
import { buildTimeline } from '../../schedule/timeline';
import type { IsoDate } from '../../schedule/types';
import { selectLoadedShifts, selectWeekCoverage } from '../../store/calendarSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectActiveEmployees, selectPresets } from '../../store/teamSelectors';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { EntrySheet } from '../entry/EntrySheet';
import type { ScreenProps } from '../routes';
import { Screen } from '../shared/Screen';
import { useNeedName } from '../shared/useNeedName';
import { useShowWeek } from '../shared/useShowWeek';
import { Timeline } from './Timeline';

/** The needs that the day does not meet. A tap starts the missing shift. */
function UnmetNeeds({ date }: { date: IsoDate }): ReactNode {
  const { t } = useFormatter();
  const { openSheet } = useSheets();
  const getNeedName = useNeedName();
  const presets = useAppSelector(selectPresets);
  const unmetNeeds =
    useAppSelector(selectWeekCoverage)
      .find((coverage) => coverage.date === date)
      ?.needs.filter(isUnderstaffed) ?? [];
  if (unmetNeeds.length === 0) return null;
  return (
    <View style={styles.needs}>
      <ChipGroup>
        {unmetNeeds.map(({ need, scheduledCount, requiredCount }) => {
          const { start, end } = presets.find(({ id }) => id === need.presetId) ?? {};
          return (
            <Chip
              key={need.id}
              icon={TriangleAlert}
              label={getNeedName(need)}
              detail={t('problems.understaffed', { scheduled: scheduledCount, required: requiredCount })}
              onPress={() =>
                openSheet(
                  <EntrySheet initialValues={{ employeeId: null, date, start, end, roleId: need.roleId }} />,
                )
              }
            />
          );
        })}
      </ChipGroup>
    </View>
  );
}

export function DayScreen({ route, navigation }: ScreenProps<'Day'>): ReactNode {
  const { date } = route.params;
  const { t, formatDate } = useFormatter();
  const { openSheet } = useSheets();
  const showWeek = useShowWeek();
  const shifts = useAppSelector(selectLoadedShifts);
  const firstEmployeeId = useAppSelector((state) => selectActiveEmployees(state)[0]?.id ?? null);
  const bars = useMemo(() => buildTimeline(date, shifts), [date, shifts]);

  const showDay = (nextDate: IsoDate): void => {
    showWeek(nextDate);
    navigation.setParams({ date: nextDate });
  };

  return (
    <Screen isScrollable={false}>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          isDirectional
          label={t('day.previous')}
          onPress={() => showDay(addDays(date, -1))}
        />
        <Text variant="bodyStrong" isCentered style={styles.date}>
          {formatDate(date, 'long')}
        </Text>
        <IconButton
          icon={ChevronRight}
          isDirectional
          label={t('day.next')}
          onPress={() => showDay(addDays(date, 1))}
        />
      </View>
      <UnmetNeeds date={date} />
      {bars.length > 0 ? (
        <Timeline date={date} bars={bars} />
      ) : (
        <EmptyState icon={CalendarDays} title={t('day.emptyTitle')}>
          <Button
            label={t('day.addShift')}
            onPress={() => openSheet(<EntrySheet initialValues={{ employeeId: firstEmployeeId, date }} />)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  date: { flex: 1 },
  needs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
