import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import type { DayCoverage } from '../../schedule/coverage';
import { selectWeekCoverage } from '../../store/calendarSelectors';
import { useAppSelector } from '../../store/hooks';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../routes';
import { getColumnOffset, GRID_PADDING, MAX_FONT_SCALE, useGridLayout } from './gridLayout';

function DayHeading({
  coverage: { date, headcount, requiredHeadcount, missingHeadcount },
}: {
  coverage: DayCoverage;
}): ReactNode {
  const styles = useStyles();
  const { t, formatDate, formatList } = useFormatter();
  const navigation = useAppNavigation();
  const isToday = useAppSelector((state) => state.calendar.today === date);
  const isUnderstaffed = missingHeadcount > 0;
  // On a short day only the people who meet a need count, since "7/7!" would explain nothing.
  const shownCount = isUnderstaffed ? requiredHeadcount - missingHeadcount : headcount;
  const counts = { date: formatDate(date, 'long'), headcount, required: requiredHeadcount };
  const label = formatList([
    ...(isToday ? [t('common.today')] : []),
    t(requiredHeadcount > 0 ? 'week.headcountOfNeed' : 'week.headcount', counts),
    ...(isUnderstaffed ? [t('week.understaffed')] : []),
  ]);

  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate('Day', { date })} style={styles.day}>
      <Text
        variant="small"
        color={isToday ? 'accent' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'weekdayShort')}
      </Text>
      <View style={[styles.dayNumber, isToday && styles.today]}>
        <Text
          variant="bodyStrong"
          color={isToday ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <Text
        variant="small"
        color={isUnderstaffed ? 'warning' : 'secondaryText'}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.headcount, isUnderstaffed && styles.shortHeadcount]}
      >
        {requiredHeadcount > 0 ? `${shownCount}/${requiredHeadcount}` : shownCount}
        {isUnderstaffed && '!'}
      </Text>
    </Touchable>
  );
}

/** The seven dates, each with its headcount against the need. A tap opens the day. */
export function DayHeader(): ReactNode {
  const styles = useStyles();
  const weekCoverage = useAppSelector(selectWeekCoverage);
  return (
    <View style={[styles.header, { paddingStart: getColumnOffset(useGridLayout(), 0) }]}>
      {weekCoverage.map((coverage, dayIndex) => (
        <DayHeading key={dayIndex} coverage={coverage} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    paddingEnd: GRID_PADDING,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  day: { flex: 1, minWidth: 0, alignItems: 'center', gap: 2, paddingBottom: SPACING.xs + 2 },
  dayNumber: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { backgroundColor: colors.accent },
  headcount: {
    minWidth: 22,
    overflow: 'hidden',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.block,
    backgroundColor: colors.faintFill,
  },
  shortHeadcount: { fontWeight: '700', backgroundColor: colors.warningFill },
}));
