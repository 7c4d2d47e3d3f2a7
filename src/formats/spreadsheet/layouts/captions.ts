import { groupBy } from '../../../schedule/groupBy';
import type { CellReader } from '../cells/cellReader';
import { readCaption } from '../dates/readCaption';
import { type Cell, joinTexts, type Line, listCells, transposeLines } from '../grid/grid';
import type { Table, TableDay } from '../types';

const MAX_CAPTION_ROW_COUNT = 12;

export type UntitledTable = Omit<Table, 'captions'>;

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
    const headerRows = rows.slice(dayIndex, dayIndex + band.length).filter((row) => band.includes(row));
    return [...rowsAbove.slice(rowsAbove.map(hasEntries).lastIndexOf(true) + 1).reverse(), ...headerRows]
      .map((row) => joinTexts(listCells(row).filter((cell) => !headerCells.has(cell))))
      .filter(Boolean);
  };
}

function hasDayNumbers({ days }: UntitledTable): boolean {
  return days.some(({ label }) => label.dayFirst.day !== undefined);
}

function isWeekTitle(text: string, { context }: CellReader): boolean {
  if (!/\p{Nd}/u.test(text)) return false;
  const { day, hasWeekNumber = false } = readCaption(text, context, 'dayFirst');
  return day !== undefined || hasWeekNumber;
}

/** Under one header of weekdays, each title of a week, in a row or a column of its own, starts a table. */
export function splitPeopleByWeek(table: UntitledTable, source: CaptionSource, reader: CellReader): Table[] {
  const [firstDay] = table.days;
  const captions = createCaptionLister(table, source, reader)(firstDay);
  if (!firstDay || hasDayNumbers(table)) return [{ ...table, captions }];

  const lastRow = table.records.at(-1)?.cell.row ?? 0;
  const titles = source.rows.flatMap((line) => {
    const row = line.reduce((lowest, cell) => Math.max(lowest, cell?.row ?? 0), 0);
    if (row <= firstDay.cell.row || row > lastRow) return [];
    const cells = listCells(line);
    const hasEntries = cells.some((cell) => source.entryCells.has(cell));
    const labelCells = cells.filter(
      ({ column, text }) => column < firstDay.cell.column && !reader.readTime(text),
    );
    const texts = hasEntries
      ? labelCells.map(({ text }) => text)
      : [joinTexts(cells.length > 2 ? labelCells : cells)];
    const text = texts.find(
      (candidate) =>
        isWeekTitle(candidate, reader) && !reader.matchWords(candidate).partial.includes('total'),
    );
    return text === undefined ? [] : { row, text };
  });
  const recordsByTitle = groupBy(
    table.records,
    ({ cell }) => titles.filter(({ row }) => row <= cell.row).at(-1)?.text ?? '',
  );
  return [...recordsByTitle].map(([title, records], index) =>
    index === 0
      ? { ...table, records, captions: [title, ...captions] }
      : { ...table, records, captions: [title], unreadCells: [] },
  );
}

/** Weekdays down the side run on through stacked weeks, and each title of a week starts a table. */
export function splitDaysByWeek(table: UntitledTable, source: CaptionSource, reader: CellReader): Table[] {
  const listCaptions = createCaptionLister(table, source, reader);
  if (hasDayNumbers(table)) return [{ ...table, captions: listCaptions(table.days[0]) }];

  const recordsByDay = groupBy(table.records, ({ day }) => day);
  const weeks: Table[] = [];
  for (const day of table.days) {
    const captions = listCaptions(day);
    const unreadCells = weeks.length === 0 ? table.unreadCells : [];
    if (weeks.length === 0 || captions.some((text) => isWeekTitle(text, reader)))
      weeks.push({ days: [], isSequence: true, captions, records: [], unreadCells });
    weeks.at(-1)?.days.push(day);
    weeks.at(-1)?.records.push(...(recordsByDay.get(day) ?? []));
  }
  return weeks;
}
