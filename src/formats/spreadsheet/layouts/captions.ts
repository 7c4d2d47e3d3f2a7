import { groupBy } from '../../../schedule/groupBy';
import type { CellReader } from '../cells/cellReader';
import { readCaption } from '../dates/readCaption';
import { type Cell, joinTexts, type Line, listCells, transposeLines } from '../grid/grid';
import type { Table, TableDay } from '../types';

const MAX_CAPTION_ROW_COUNT = 12;

type UntitledTable = Omit<Table, 'captions'>;

interface CaptionSource {
  rows: readonly Line[];
  /** The lines that name the table's days. */
  band: readonly Line[];
  /** The cells that this table and those before it have read as shifts. */
  entryCells: ReadonlySet<Cell>;
}

/** Returns a function that lists the text above a day, up to the nearest shift, without names and days. */
function createCaptionLister(
  table: UntitledTable,
  { rows, band, entryCells }: CaptionSource,
  reader: CellReader,
): (day: TableDay | undefined) => string[] {
  const dayCells = new Set<Cell | undefined>(table.days.map(({ cell }) => cell));
  const headerCells = new Set([
    ...transposeLines(band)
      .filter((cells) => cells.some((cell) => dayCells.has(cell)))
      .flatMap(listCells)
      .filter((cell) => {
        const label = reader.readDayLabel(cell.text);
        return dayCells.has(cell) || (label !== null && label.dayFirst.month === undefined);
      }),
    ...table.records.map(({ person }) => person.cell),
  ]);
  const hasEntries = (row: Line): boolean => row.some((cell) => cell && entryCells.has(cell));
  return (day) => {
    const dayIndex = rows.findIndex((row) => row.includes(day?.cell));
    const rowsAbove = rows.slice(Math.max(0, dayIndex - MAX_CAPTION_ROW_COUNT), dayIndex);
    const headerRows = rows.slice(dayIndex, dayIndex + 2).filter((row) => !hasEntries(row));
    return [...rowsAbove.slice(rowsAbove.map(hasEntries).lastIndexOf(true) + 1).reverse(), ...headerRows]
      .map((row) => joinTexts(listCells(row).filter((cell) => !headerCells.has(cell))))
      .filter(Boolean);
  };
}

export function addCaptions(table: UntitledTable, source: CaptionSource, reader: CellReader): Table {
  return { ...table, captions: createCaptionLister(table, source, reader)(table.days[0]) };
}

/** Weekdays down the side run on through stacked weeks, and each title of a week starts a table. */
export function splitAtWeekTitles(table: UntitledTable, source: CaptionSource, reader: CellReader): Table[] {
  const listCaptions = createCaptionLister(table, source, reader);
  const namesWeek = (text: string): boolean => {
    const { day, isoWeek } = readCaption(text, reader.context, 'dayFirst');
    return (day ?? isoWeek) !== undefined;
  };
  if (table.days.some(({ label }) => label.dayFirst.day !== undefined))
    return [{ ...table, captions: listCaptions(table.days[0]) }];

  const recordsByDay = groupBy(table.records, ({ day }) => day);
  const weeks: Table[] = [];
  for (const day of table.days) {
    const captions = listCaptions(day);
    const unreadCells = weeks.length === 0 ? table.unreadCells : [];
    if (weeks.length === 0 || captions.some(namesWeek))
      weeks.push({ days: [], isSequence: true, captions, records: [], unreadCells });
    weeks.at(-1)?.days.push(day);
    weeks.at(-1)?.records.push(...(recordsByDay.get(day) ?? []));
  }
  return weeks;
}
