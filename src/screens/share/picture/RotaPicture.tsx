import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRotaTitle } from '../../../formats/exports/describeRota';
import { PICTURE } from '../../../formats/exports/pictureLayout';
import type { RotaTable } from '../../../formats/exports/rotaTable';
import type { GridRow } from '../../../formats/exports/weekGrid';
import { useFormatter } from '../../../i18n/FormatterContext';
import { listDates } from '../../../schedule/dates';
import { LIGHT_THEME, RADIUS, SPACING } from '../../../ui/theme';
import { getTint } from '../../../ui/tint';
import { PageText } from '../PageText';
import { entryStyles, PictureEntry } from './PictureEntry';

const { colors } = LIGHT_THEME;

interface PictureRowProps {
  row: GridRow;
  showsName: boolean;
}

const PictureRow = memo(function PictureRow({ row, showsName }: PictureRowProps): ReactNode {
  const isOpen = row.colorHex === null;
  const tint = getTint(row.colorHex ?? colors.warning, LIGHT_THEME);
  return (
    <View style={styles.row}>
      <View style={styles.columns}>
        {showsName && (
          <PageText
            color={isOpen ? 'warning' : 'text'}
            style={[entryStyles.text, entryStyles.bold, styles.name]}
          >
            {row.name}
          </PageText>
        )}
        {row.cells.map((entries, dayIndex) => (
          <View key={dayIndex} style={[styles.day, styles.cell]}>
            {entries.map((entry) => (
              <PictureEntry key={entry.id} entry={entry} tint={tint} />
            ))}
          </View>
        ))}
      </View>
      {row.notes.length > 0 && <PageText style={entryStyles.smallText}>{row.notes.join('\n')}</PageText>}
    </View>
  );
});

function LegendItem({ label, children }: { label: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.legendItem}>
      {children}
      <PageText color="secondaryText" style={entryStyles.smallText}>
        {label}
      </PageText>
    </View>
  );
}

/** Explains only the marks that `rows` contain. */
function Legend({ rows, stamp }: { rows: readonly GridRow[]; stamp: string }): ReactNode {
  const { t } = useFormatter();
  const entries = rows.flatMap(({ cells }) => cells.flat());
  const shifts = entries.flatMap((entry) => [entry, ...entry.breaks]);
  return (
    <View style={styles.legend}>
      {entries.some(({ crossesMidnight }) => crossesMidnight) && (
        <LegendItem label={t('exported.night')}>
          <View style={[styles.nightSwatch, styles.swatch]} />
        </LegendItem>
      )}
      {shifts.some(({ kind }) => kind === 'break') && (
        <LegendItem label={t('exported.breakStart')}>
          <View style={[entryStyles.break, styles.swatch]} />
        </LegendItem>
      )}
      {shifts.some(({ status }) => status === 'pending') && (
        <LegendItem label={t('shift.status.pending')}>
          <View style={[entryStyles.pending, styles.swatch]} />
        </LegendItem>
      )}
      <LegendItem label={stamp} />
    </View>
  );
}

interface RotaPictureProps {
  ref: Ref<View>;
  rota: RotaTable;
  rows: readonly GridRow[];
  stamp: string;
}

/** The view that becomes the PNG. */
export function RotaPicture({ ref, rota, rows, stamp }: RotaPictureProps): ReactNode {
  const formatter = useFormatter();
  const { formatDate, formatDateRange } = formatter;
  const isTeam = rota.employeeId === null;
  return (
    <View ref={ref} collapsable={false} style={styles.picture}>
      <View style={styles.heading}>
        <PageText variant="largeTitle" style={styles.title}>
          {getRotaTitle(rota, formatter)}
        </PageText>
        <PageText variant="title" color="secondaryText">
          {formatDateRange(rota.range, { withYear: true })}
        </PageText>
      </View>
      <View style={[styles.row, styles.columns]}>
        {isTeam && <View style={styles.name} />}
        {listDates(rota.range).map((date) => (
          <View key={date} style={styles.day}>
            <PageText variant="label" color="secondaryText" isCentered>
              {formatDate(date, 'weekdayShort')}
            </PageText>
            <PageText variant="title" isCentered>
              {formatDate(date, 'day')}
            </PageText>
          </View>
        ))}
      </View>
      {rows.map((row, rowIndex) => (
        <PictureRow key={rowIndex} row={row} showsName={isTeam} />
      ))}
      <Legend rows={rows} stamp={stamp} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { padding: PICTURE.padding, backgroundColor: colors.surface },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    marginBottom: SPACING.sm,
  },
  title: { flexShrink: 1 },
  row: { paddingVertical: PICTURE.rowPadding, borderBottomWidth: 1, borderBottomColor: colors.separator },
  columns: { flexDirection: 'row', gap: PICTURE.gap },
  name: { width: PICTURE.nameWidth, alignSelf: 'center' },
  day: { flex: 1, gap: PICTURE.gap },
  cell: { minHeight: PICTURE.blockHeight, borderRadius: RADIUS.block, backgroundColor: colors.faintFill },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    marginTop: SPACING.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  nightSwatch: { backgroundColor: colors.inverseSurface },
  swatch: { width: 22, height: 14, borderRadius: 4 },
});
