import { addMonths } from 'date-fns/addMonths';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import {
  addDays,
  DAYS_PER_WEEK,
  getFirstDateOfWeek,
  getWeekRange,
  listDates,
  listWeekdays,
  toIsoDate,
  toLocalNoon,
} from '../../schedule/dates';
import type { IsoDate } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { IconButton } from '../../ui/IconButton';
import { useSheetState } from '../../ui/sheet/preloading';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { Text } from '../../ui/Text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { usePrefetchedWeeks } from './usePrefetchedWeeks';

const WEEKS_PER_PAGE = 6;

const DayNumbers = memo(function DayNumbers({
  firstDate,
  month,
}: {
  firstDate: IsoDate;
  month: string;
}): ReactNode {
  const styles = useStyles();
  const today = useAppSelector((state) => state.calendar.today);
  return listDates(getWeekRange(firstDate)).map((date) => (
    <Text
      key={date}
      color={date.startsWith(month) ? 'text' : 'secondaryText'}
      isCentered
      style={[styles.column, date === today && styles.today]}
    >
      {Number(date.slice(8))}
    </Text>
  ));
});

interface WeekPickerSheetProps {
  title: string;
  /** The first date of the selected week. */
  firstDate: IsoDate;
  onSelect: (firstDate: IsoDate) => void;
}

/** A month whose rows are picked whole, which the platform's date pickers cannot do. */
export function WeekPickerSheet({ title, firstDate, onSelect }: WeekPickerSheetProps): ReactNode {
  const styles = useStyles();
  const { t, formatDate, formatDateRange, formatWeekday } = useFormatter();
  const { close } = useCurrentSheet();
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  const [month, setMonth] = useSheetState(() => addDays(firstDate, 3).slice(0, 7));
  const pageStart = getFirstDateOfWeek(`${month}-01`, weekStart);
  const weeks = Array.from({ length: WEEKS_PER_PAGE }, (_, index) =>
    getWeekRange(addDays(pageStart, index * DAYS_PER_WEEK)),
  );
  usePrefetchedWeeks(pageStart, WEEKS_PER_PAGE);
  const changeMonth = (offset: number): void =>
    setMonth(toIsoDate(addMonths(toLocalNoon(`${month}-01`), offset)).slice(0, 7));

  return (
    <Sheet title={title} height={450}>
      <SheetScrollView>
        <View style={styles.row}>
          <IconButton
            icon={ChevronLeft}
            isDirectional
            label={t('week.previousMonth')}
            onPress={() => changeMonth(-1)}
          />
          <Text variant="bodyStrong" isCentered style={styles.column}>
            {formatDate(`${month}-01`, 'monthYear')}
          </Text>
          <IconButton
            icon={ChevronRight}
            isDirectional
            label={t('week.nextMonth')}
            onPress={() => changeMonth(1)}
          />
        </View>
        <View aria-hidden style={styles.row}>
          {listWeekdays(weekStart).map((weekday) => (
            <Text key={weekday} variant="small" color="secondaryText" isCentered style={styles.column}>
              {formatWeekday(weekday, 'weekdayNarrow')}
            </Text>
          ))}
        </View>
        <View>
          {weeks.map((week) => (
            <Touchable
              key={week.from}
              aria-label={formatDateRange(week)}
              onPress={() => {
                close();
                onSelect(week.from);
              }}
              style={[styles.row, styles.week, week.from === firstDate && styles.selectedWeek]}
            >
              <DayNumbers firstDate={week.from} month={month} />
            </Touchable>
          ))}
        </View>
      </SheetScrollView>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  week: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.control },
  selectedWeek: { backgroundColor: colors.accentFill },
  today: { fontWeight: '800', color: colors.accent, textDecorationLine: 'underline' },
}));
