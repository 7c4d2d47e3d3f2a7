import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinParts } from '../../formats/exports/describeRota';
import type { RotaTable } from '../../formats/exports/rotaTable';
import { useFormatter } from '../../i18n/FormatterContext';
import { listDates } from '../../schedule/dates';
import { groupBy } from '../../schedule/groupBy';
import { isWork } from '../../schedule/shifts';
import type { DateRange, IsoDate } from '../../schedule/types';
import { ColorDot } from '../../ui/ColorDot';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;

/** `shiftColors` has the owner's colour for each work shift, and undefined for an open one. */
function DaySummary({
  date,
  shiftColors,
}: {
  date: IsoDate;
  shiftColors: (string | undefined)[];
}): ReactNode {
  const styles = useStyles();
  const { t, formatDate, formatNumber, formatList } = useFormatter();
  const label = formatList([formatDate(date, 'long'), t('shift.count', { count: shiftColors.length })]);
  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <Text
        variant="small"
        color="secondaryText"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
        {formatNumber(shiftColors.length)}
      </Text>
      <View style={styles.dots}>
        {shiftColors.slice(0, MAX_DOT_COUNT).map((colorHex, index) => (
          <ColorDot key={index} colorHex={colorHex} size={DOT_SIZE} />
        ))}
      </View>
    </View>
  );
}

/** The week's dates and its number of shifts, in total and by day. `rota` is null while it loads. */
export function WeekSummary({ range, rota }: { range: DateRange; rota: RotaTable | null }): ReactNode {
  const styles = useStyles();
  const { t, formatDateRange } = useFormatter();
  const workShifts = (rota?.rows ?? []).flatMap(({ person, entries }) =>
    entries.filter(isWork).map(({ date }) => ({ date, person })),
  );
  const shiftsByDate = groupBy(workShifts, ({ date }) => date);
  const employeeCount = new Set(workShifts.flatMap(({ person }) => person ?? [])).size;
  return (
    <View style={styles.card}>
      <Text role="heading" variant="title">
        {formatDateRange(range)}
      </Text>
      <View aria-hidden={!rota} style={[styles.counts, !rota && styles.hidden]}>
        <Text color="secondaryText">
          {joinParts([
            t('shift.count', { count: workShifts.length }),
            t('share.employeeCount', { count: employeeCount }),
          ])}
        </Text>
        <View style={styles.days}>
          {listDates(range).map((date) => (
            <DaySummary
              key={date}
              date={date}
              shiftColors={(shiftsByDate.get(date) ?? []).map(({ person }) => person?.colorHex)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 2, padding: SPACING.lg, borderRadius: RADIUS.control, backgroundColor: colors.surface },
  counts: { gap: SPACING.sm },
  hidden: { opacity: 0 },
  days: { flexDirection: 'row', gap: 2, marginHorizontal: -SPACING.sm },
  day: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 36,
    alignItems: 'center',
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.block,
    backgroundColor: colors.faintFill,
  },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 2, marginTop: 2 },
}));
