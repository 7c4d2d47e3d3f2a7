import type { Formatter } from '../../i18n/formatter';
import { DAYS_PER_WEEK, listDates } from '../../schedule/dates';
import { balancePages, estimateLineCount, sumValues } from './pagination';
import type { RotaEntry, RotaSelection, RotaTable } from './rotaTable';
import { type GridRow, listGridRows } from './weekGrid';

/**
 * In points. Chat apps scale a photo's longer side down to as little as 1280 pixels. A picture of at
 * most 9:16 then keeps times 20 pixels high, and fills a phone's screen without zooming.
 */
export const PICTURE = {
  maxHeight: 995,
  /** The title, the day header and the legend. */
  frameHeight: 190,
  padding: 14,
  nameWidth: 126,
  dayWidth: 58,
  /** For times such as "10:30am". */
  twelveHourDayWidth: 69,
  fontSize: 16,
  lineHeight: 19,
  smallFontSize: 13,
  smallLineHeight: 17,
  blockHeight: 42,
  rowPadding: 3,
  gap: 2,
} as const;

/** One person's picture has their name in the title, and no name column. */
export function getPictureWidth({ employeeId }: RotaSelection, { clock24 }: Formatter): number {
  const nameWidth = employeeId === null ? PICTURE.nameWidth : 0;
  const dayWidth = clock24 ? PICTURE.dayWidth : PICTURE.twelveHourDayWidth;
  return 2 * PICTURE.padding + nameWidth + DAYS_PER_WEEK * dayWidth;
}

function getEntryHeight({ breaks, roleName }: RotaEntry): number {
  const smallLineCount = breaks.length + (roleName === null ? 0 : 1);
  return PICTURE.blockHeight + PICTURE.gap + smallLineCount * (PICTURE.smallLineHeight + PICTURE.gap);
}

function estimateRowHeight({ name, cells, notes }: GridRow, width: number): number {
  const nameHeight = estimateLineCount(name, PICTURE.nameWidth / PICTURE.fontSize) * PICTURE.lineHeight;
  const cellHeights = cells.map((entries) => sumValues(entries.map(getEntryHeight)));
  const noteLineCounts = notes.map((note) => estimateLineCount(note, width / PICTURE.smallFontSize));
  return (
    Math.max(PICTURE.blockHeight, nameHeight, ...cellHeights) +
    sumValues(noteLineCounts) * PICTURE.smallLineHeight +
    2 * PICTURE.rowPadding
  );
}

/** The rows of each picture of a one-week `rota`. */
export function layOutPictures(rota: RotaTable, formatter: Formatter): GridRow[][] {
  const rows = listGridRows(rota, listDates(rota.range), formatter);
  return balancePages(
    rows.map((row) => ({ ...row, height: estimateRowHeight(row, getPictureWidth(rota, formatter)) })),
    PICTURE.maxHeight - PICTURE.frameHeight,
  );
}
