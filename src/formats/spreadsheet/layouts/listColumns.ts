import { narrowByPreferences } from '../../../requests/narrowByPreferences';
import { type CellReader, isKnownEntry } from '../cells/cellReader';
import { type Cell, type Line, listCells, transposeLines } from '../grid/grid';
import type { HeaderRole } from '../words/sheetWordTable';
import { findNamePositions, isNameRole } from './names';
import { isEdgeRole } from './readSlot';

const SAMPLE_ROW_COUNT = 200;
const SLOT_ROLES: readonly (HeaderRole | undefined)[] = [
  'start',
  'end',
  'shift',
  'hours',
  'break',
  'note',
  'status',
];

/** The columns of a sheet with a row for each shift. */
export interface ListColumns {
  namePositions: number[];
  /** Empty when the dates are headings between the rows. */
  dayPositions: number[];
  /** A column of months beside one of day numbers, or -1. */
  monthPosition: number;
  /** The column that gives the date on which a row ends. */
  endDayPosition: number | undefined;
  slotColumns: { position: number; role: HeaderRole | undefined }[];
}

interface Column {
  position: number;
  role: HeaderRole | undefined;
  cells: Cell[];
}

function matchesMostCells({ cells }: Column, predicate: (text: string) => boolean): boolean {
  return cells.filter(({ text }) => predicate(text)).length * 2 > cells.length;
}

/** The column of dates, and that of weekdays. Of several dates, an end or a day of entry is not the shift's. */
function findDayColumns(columns: readonly Column[], reader: CellReader): Column[] {
  const dayColumns = columns.filter(
    (column) =>
      !isNameRole(column.role) &&
      matchesMostCells(column, (text) => {
        const label = reader.readDayLabel(text);
        return label !== null && (!label.isWeak || column.role === 'date');
      }),
  );
  const hasPart = (column: Column, part: 'day' | 'month'): boolean =>
    matchesMostCells(column, (text) => reader.readDayLabel(text)?.dayFirst[part] !== undefined);
  const [dateColumn] = narrowByPreferences(
    dayColumns.filter((column) => hasPart(column, 'day') && column.role !== 'detail'),
    [
      (column) => hasPart(column, 'month'),
      ({ role }) => role !== 'end',
      ({ role }) => role === 'date',
      ({ role }) => role === 'start',
    ],
  );
  const weekdayColumn = dayColumns.find((column) => !hasPart(column, 'day'));
  return [dateColumn, weekdayColumn].filter((column) => column !== undefined);
}

/** One header, such as "Time", may be over both the starts and the ends. */
function isHeaderShared(header: Line, position: number): boolean {
  const neighbours = [
    header[position - 1],
    ...header.slice(position + 1, position + 2).map((next) => next ?? header[position]),
  ];
  return neighbours.includes(header[position]);
}

/** Headers say what a column is, and where they are absent or unknown its values do. Null when it is no list. */
export function findListColumns(header: Line, rows: readonly Line[], reader: CellReader): ListColumns | null {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const fullRows = sample.filter((row) => listCells(row).length > 1);
  const columns = transposeLines(fullRows).map((cells, position): Column => {
    const title = header[position];
    return { position, role: title && reader.matchWords(title.text).role, cells: listCells(cells) };
  });
  const dayColumns = findDayColumns(columns, reader);
  const isTime = (text: string): boolean => reader.readTime(text) !== null;
  const isPlainDate = (text: string): boolean => !isTime(text) && reader.readDayLabel(text)?.isWeak === false;
  const hasEntries = (column: Column): boolean =>
    matchesMostCells(column, (text) => isKnownEntry(text, reader));

  const nameCandidates = columns
    .filter((column) => !hasEntries(column))
    .filter(
      (column) =>
        isNameRole(column.role) ||
        (!column.role &&
          !dayColumns.includes(column) &&
          !matchesMostCells(column, isTime) &&
          column.cells.length * 2 > fullRows.length),
    )
    .map((column) =>
      column.role ? { ...column, cells: sample.map((row) => row[column.position]) } : column,
    );
  const namePositions = findNamePositions(nameCandidates, reader);

  const valueColumns = columns.filter(
    (column) =>
      !namePositions.includes(column.position) &&
      (column.role === 'shift' || column.role === 'hours' || !matchesMostCells(column, isPlainDate)),
  );
  const hasEdges =
    valueColumns.some(({ role }) => role === 'start') && valueColumns.some(({ role }) => role === 'end');
  // Beside a column of shifts, plain numbers are ids or counts rather than times.
  const isCount = (column: Column): boolean =>
    matchesMostCells(column, (text) => /^\d+$/.test(text)) &&
    valueColumns.some((other) => other.role === 'shift' || hasEntries(other));
  const slotColumns = valueColumns.flatMap((column): ListColumns['slotColumns'] => {
    const { position, role } = column;
    const hasTimes = matchesMostCells(column, (text) => isTime(text) || isKnownEntry(text, reader));
    const sharesHeader = role === 'hours' && isHeaderShared(header, position);
    if (!hasEdges && (isEdgeRole(role) || (hasTimes && (sharesHeader || (!role && !isCount(column))))))
      return [{ position, role: undefined }];
    if (SLOT_ROLES.includes(role)) return [{ position, role }];
    if (role === 'date' || role === 'total') return [];
    return [{ position, role: hasEntries(column) && !hasEdges ? 'shift' : 'detail' }];
  });
  const hasShifts = slotColumns.some(
    ({ role }) => role === undefined || role === 'start' || role === 'shift' || role === 'hours',
  );
  if (namePositions.length === 0 || !hasShifts) return null;
  const endDayColumn = columns.find(
    (column) =>
      column.role === 'end' &&
      matchesMostCells(column, (text) => reader.readDayLabel(text)?.isWeak === false),
  );
  return {
    namePositions,
    monthPosition: header.findIndex(
      (title) => title && reader.matchWords(title.text).exact.includes('month'),
    ),
    endDayPosition: endDayColumn?.position,
    dayPositions: dayColumns.map(({ position }) => position),
    slotColumns,
  };
}
