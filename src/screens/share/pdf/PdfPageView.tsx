import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  hasNights,
  type Paper,
  PDF,
  type PdfBlock,
  type PdfPage,
  type PdfRow,
  type PdfTable,
  PIXELS_PER_POINT,
} from '../../../formats/exports/pdfLayout';
import { useFormatter } from '../../../i18n/FormatterContext';
import { LIGHT_THEME, SPACING } from '../../../ui/theme';
import { PageText } from '../PageText';

const { colors } = LIGHT_THEME;

function BlockView({ hours, details, isNight, isPending }: PdfBlock): ReactNode {
  return (
    <View style={[styles.block, isNight && styles.night, isPending && styles.pending]}>
      {hours !== null && (
        <PageText isCentered style={styles.text}>
          {hours}
          {isNight && <PageText style={styles.nightMark}>+1</PageText>}
        </PageText>
      )}
      {details.length > 0 && (
        <PageText isCentered style={styles.smallText}>
          {details.join('\n')}
        </PageText>
      )}
    </View>
  );
}

function RowView({ name, cells, notes }: PdfRow): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.columns}>
        <PageText style={[styles.text, styles.name]}>{name}</PageText>
        {cells.map((blocks, dayIndex) => (
          <View key={dayIndex} style={styles.day}>
            {blocks.map((block, blockIndex) => (
              <BlockView key={blockIndex} {...block} />
            ))}
          </View>
        ))}
      </View>
      {notes.length > 0 && <PageText style={[styles.smallText, styles.notes]}>{notes.join('\n')}</PageText>}
    </View>
  );
}

const TableView = memo(function TableView({ title, dateRange, dayLabels, rows }: PdfTable): ReactNode {
  return (
    <View>
      <View style={[styles.spread, styles.heading]}>
        <PageText variant="title" style={styles.title}>
          {title}
        </PageText>
        <PageText variant="title">{dateRange}</PageText>
      </View>
      <View style={styles.table}>
        <View style={[styles.columns, styles.dayHeader]}>
          <View style={styles.name} />
          {dayLabels.map((label) => (
            <View key={label} style={styles.day}>
              <PageText isCentered style={styles.text}>
                {label}
              </PageText>
            </View>
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <RowView key={rowIndex} {...row} />
        ))}
      </View>
    </View>
  );
});

/** Draws the layout that `renderPdfHtml` prints, so that the preview needs no web view. */
export function PdfPageView({
  page,
  paper,
  stamp,
}: {
  page: PdfPage;
  paper: Paper;
  stamp: string;
}): ReactNode {
  const { t } = useFormatter();
  return (
    <View style={[styles.page, { minHeight: paper.height * PIXELS_PER_POINT }]}>
      {page.map((table, tableIndex) => (
        <TableView key={tableIndex} {...table} />
      ))}
      <View style={styles.spread}>
        <PageText style={styles.smallText}>{hasNights(page) && `+1 ${t('exported.night')}`}</PageText>
        <PageText style={styles.smallText}>{stamp}</PageText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { padding: PDF.margin, backgroundColor: colors.surface },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.lg },
  heading: { minHeight: PDF.headingHeight },
  title: { flexShrink: 1 },
  table: { marginBottom: PDF.tableGap, borderWidth: 1, borderColor: colors.outline },
  dayHeader: { minHeight: PDF.dayHeaderHeight },
  row: { borderTopWidth: 1, borderColor: colors.outline },
  columns: { flexDirection: 'row' },
  name: { width: PDF.nameWidth, alignSelf: 'center', padding: PDF.cellPadding + PDF.blockBorder },
  day: { flex: 1, justifyContent: 'center', borderStartWidth: 1, borderColor: colors.outline },
  notes: { paddingHorizontal: PDF.cellPadding + PDF.blockBorder },
  block: {
    margin: PDF.cellPadding,
    borderWidth: PDF.blockBorder,
    borderRadius: 4,
    borderColor: 'transparent',
  },
  night: { borderColor: colors.text, backgroundColor: colors.fill },
  pending: { borderColor: colors.text, borderStyle: 'dashed' },
  text: { fontSize: PDF.fontSize, lineHeight: PDF.lineHeight, fontWeight: '600' },
  smallText: { fontSize: PDF.smallFontSize, lineHeight: PDF.smallLineHeight },
  nightMark: { fontSize: 10, fontWeight: '600' },
});
