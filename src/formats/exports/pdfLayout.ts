import type { Formatter } from '../../i18n/formatter';
import { DAYS_PER_WEEK, getWeekRange, listDates } from '../../schedule/dates';
import { isTimed, isWork } from '../../schedule/shifts';
import type { DateRange, Shift } from '../../schedule/types';
import { appendStatus, getRotaTitle } from './describeRota';
import { balancePages, estimateLineCount, fillPages, sumValues } from './pagination';
import type { RotaEntry, RotaTable } from './rotaTable';
import { type GridRow, listGridRows } from './weekGrid';

/** Landscape, in points. */
export interface Paper {
  name: string;
  width: number;
  height: number;
}

const A4: Paper = { name: 'A4', width: 842, height: 595 };
const LETTER: Paper = { name: 'Letter', width: 792, height: 612 };
/** From Unicode CLDR's paper sizes. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export function getPaper(region: string | null): Paper {
  return region !== null && LETTER_REGIONS.includes(region) ? LETTER : A4;
}

/** WebKit prints 1.25 CSS pixels to the point and Chromium 1.33, so what fits the former fits both. */
export const PIXELS_PER_POINT = 1.25;

/** In CSS pixels. */
export const PDF = {
  margin: 30,
  headingHeight: 36,
  dayHeaderHeight: 26,
  tableGap: 8,
  footerHeight: 18,
  nameWidth: 156,
  cellPadding: 2,
  blockBorder: 2,
  fontSize: 14,
  lineHeight: 19,
  smallFontSize: 11,
  smallLineHeight: 15,
} as const;

export interface PdfBlock {
  /** The hours of work; null for Off and for a break on its own. */
  hours: string | null;
  details: string[];
  isNight: boolean;
  isPending: boolean;
}

export interface PdfRow extends Pick<GridRow, 'name' | 'notes'> {
  cells: PdfBlock[][];
  height: number;
}

/** The part of one week that is on one page. */
export interface PdfTable {
  title: string;
  dateRange: string;
  dayLabels: string[];
  rows: PdfRow[];
  height: number;
}

export type PdfPage = PdfTable[];

function formatHours(shift: Shift, { formatCompactTimeRange }: Formatter): string {
  return isTimed(shift) ? formatCompactTimeRange(shift) : '';
}

/** "Off", or "Break 13:00–13:30". */
function describeNonWork(shift: Shift, formatter: Formatter): string {
  return `${formatter.t(`shift.kind.${shift.kind}`)} ${formatHours(shift, formatter)}`.trim();
}

function listDetails(entry: RotaEntry, formatter: Formatter): string[] {
  return [
    entry.kind === 'work' ? entry.roleName : describeNonWork(entry, formatter),
    entry.status === 'pending' ? formatter.t('shift.status.pending') : null,
    ...entry.breaks.map((shift) => appendStatus(describeNonWork(shift, formatter), shift, formatter)),
  ].filter((detail) => detail !== null);
}

function buildBlock(entry: RotaEntry, formatter: Formatter): PdfBlock {
  return {
    hours: isWork(entry) ? formatHours(entry, formatter) : null,
    details: listDetails(entry, formatter),
    isNight: isWork(entry) && entry.crossesMidnight,
    isPending: entry.status === 'pending',
  };
}

function estimateBlockHeight({ hours, details, isNight }: PdfBlock, textWidth: number): number {
  const hoursText = isNight ? `${hours}+1` : hours;
  const hoursLineCount = hoursText === null ? 0 : estimateLineCount(hoursText, textWidth / PDF.fontSize);
  const detailLineCounts = details.map((detail) => estimateLineCount(detail, textWidth / PDF.smallFontSize));
  return (
    hoursLineCount * PDF.lineHeight +
    sumValues(detailLineCounts) * PDF.smallLineHeight +
    2 * (PDF.blockBorder + PDF.cellPadding)
  );
}

function buildRow({ name, cells, notes }: GridRow, tableWidth: number, formatter: Formatter): PdfRow {
  const cellInset = 2 * (PDF.cellPadding + PDF.blockBorder);
  const dayWidth = (tableWidth - PDF.nameWidth) / DAYS_PER_WEEK - cellInset;
  const blocks = cells.map((entries) => entries.map((entry) => buildBlock(entry, formatter)));
  const cellHeights = blocks.map((cell) =>
    sumValues(cell.map((block) => estimateBlockHeight(block, dayWidth))),
  );
  const nameLineCount = estimateLineCount(name, (PDF.nameWidth - cellInset) / PDF.fontSize);
  const noteLineCounts = notes.map((note) => estimateLineCount(note, tableWidth / PDF.smallFontSize));
  const height =
    Math.max(nameLineCount * PDF.lineHeight + cellInset, ...cellHeights) +
    sumValues(noteLineCounts) * PDF.smallLineHeight +
    PDF.blockBorder;
  return { name, notes, cells: blocks, height };
}

/** Pages are split here, and each table gets its own header, because WebKit does not repeat a `thead`. */
export function layOutPdf(rota: RotaTable, paper: Paper, formatter: Formatter): PdfPage[] {
  const tableWidth = paper.width * PIXELS_PER_POINT - 2 * PDF.margin;
  const bodyHeight = paper.height * PIXELS_PER_POINT - 2 * PDF.margin - PDF.footerHeight;
  const headerHeight = PDF.headingHeight + PDF.dayHeaderHeight + PDF.tableGap;

  const buildTables = (week: DateRange): PdfTable[] => {
    const dates = listDates(week);
    const weekRows = listGridRows(rota, dates, formatter).map((row) => buildRow(row, tableWidth, formatter));
    return balancePages(weekRows, bodyHeight - headerHeight).map((rows) => ({
      title: getRotaTitle(rota, formatter),
      dateRange: formatter.formatDateRange(week, { withYear: true }),
      dayLabels: dates.map((date) => formatter.formatDate(date)),
      rows,
      height: headerHeight + sumValues(rows.map(({ height }) => height)),
    }));
  };

  const firstDates = listDates(rota.range).filter((_, index) => index % DAYS_PER_WEEK === 0);
  return fillPages(
    firstDates.flatMap((firstDate) => buildTables(getWeekRange(firstDate))),
    bodyHeight,
  );
}

export function hasNights(page: PdfPage): boolean {
  return page.some(({ rows }) => rows.some(({ cells }) => cells.flat().some(({ isNight }) => isNight)));
}
