import { splitDate } from '../../../requests/days/calendar';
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

function matchesMostCells({ cells }: Pick<Column, 'cells'>, predicate: (text: string) => boolean): boolean {
  return cells.filter(({ text }) => predicate(text)).length * 2 > cells.length;
}

/** The column of dates, and that of weekdays. Of several dates, an end or a hiring date is not the shift's. */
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
  const currentYear = splitDate(reader.context.today).year;
  const isRecent = ({ text }: Cell): boolean =>
    (reader.readDayLabel(text)?.dayFirst.year ?? currentYear) >= currentYear - 1;
  const [dateColumn] = narrowByPreferences(
    dayColumns.filter((column) => hasPart(column, 'day') && column.role !== 'detail'),
    [
      (column) => hasPart(column, 'month'),
      ({ cells }) => cells.every(isRecent),
      ({ role }) => role !== 'end',
      ({ role }) => role === 'date',
      ({ role }) => role === 'start',
      ({ cells }) => cells.some(({ text }) => text !== cells[0]?.text),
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

/** "Job start" and "出勤予定" also have the word of another role, but over times they are the starts. */
function findColumnRole(title: string, cells: Cell[], reader: CellReader): HeaderRole | undefined {
  const { role, partial } = reader.matchWords(title);
  const edgeRole = partial.find((category) => category === 'start' || category === 'end');
  const isEdge =
    (role === 'detail' || role === 'note') &&
    edgeRole !== undefined &&
    matchesMostCells({ cells }, (text) => reader.readTime(text) !== null);
  return isEdge ? edgeRole : role;
}

function hasEntries(column: Column, reader: CellReader): boolean {
  return matchesMostCells(column, (text) => isKnownEntry(text, reader));
}

/** The columns that describe the shift. Those without a role are read by their values. */
function listSlotColumns(
  header: Line,
  columns: readonly Column[],
  { namePositions, dayColumns }: { namePositions: readonly number[]; dayColumns: readonly Column[] },
  reader: CellReader,
): ListColumns['slotColumns'] {
  const isTime = (text: string): boolean => reader.readTime(text) !== null;
  const isPlainDate = (text: string): boolean => !isTime(text) && reader.readDayLabel(text)?.isWeak === false;
  const valueColumns = columns.filter(
    (column) =>
      !namePositions.includes(column.position) &&
      (column.role === 'shift' || column.role === 'hours' || !matchesMostCells(column, isPlainDate)),
  );
  const hasEdges =
    valueColumns.some(({ role }) => role === 'start') && valueColumns.some(({ role }) => role === 'end');
  const hasShiftColumn = valueColumns.some((column) => column.role === 'shift' || hasEntries(column, reader));
  // Beside a column of shifts, or before the name and the date, plain numbers are ids or counts rather than times.
  const firstKeyPosition = Math.min(...namePositions, ...dayColumns.map(({ position }) => position));
  const isCount = (column: Column): boolean =>
    matchesMostCells(column, (text) => /^\d+$/.test(text)) &&
    (hasShiftColumn || column.position < firstKeyPosition);
  // Without any other hours, "Time 1" and "Time 2" are the start and the end.
  const hoursColumns = valueColumns.filter(({ role }) => role === 'hours');
  const hasOtherTimes = valueColumns.some(
    (column) => !column.role && !isCount(column) && matchesMostCells(column, isTime),
  );
  const timeColumns =
    hasShiftColumn || hasOtherTimes || hoursColumns.length < 2 ? [] : hoursColumns.slice(0, 2);
  return valueColumns.flatMap((column): ListColumns['slotColumns'] => {
    const { position, role } = column;
    const hasTimes = matchesMostCells(column, (text) => isTime(text) || isKnownEntry(text, reader));
    const isTimePair = role === 'hours' && (isHeaderShared(header, position) || timeColumns.includes(column));
    if (!hasEdges && (isEdgeRole(role) || (hasTimes && (isTimePair || (!role && !isCount(column))))))
      return [{ position, role: undefined }];
    if (SLOT_ROLES.includes(role)) return [{ position, role }];
    if (dayColumns.includes(column) || role === 'total') return [];
    if (role === 'date') return [{ position, role: 'detail' }];
    return [{ position, role: hasEntries(column, reader) && !hasEdges ? 'shift' : 'detail' }];
  });
}

/** Headers say what a column is, and where they are absent or unknown its values do. Null when it is no list. */
export function findListColumns(header: Line, rows: readonly Line[], reader: CellReader): ListColumns | null {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const fullRows = sample.filter((row) => listCells(row).length > 1);
  const columns = transposeLines(fullRows).map((line, position): Column => {
    const [title, cells] = [header[position], listCells(line)];
    return { position, role: title && findColumnRole(title.text, cells, reader), cells };
  });
  const dayColumns = findDayColumns(columns, reader);
  // A name that is written once for a person's rows is beside the first date.
  const startsEachPeriod = ({ position, cells }: Column): boolean => {
    const dayPosition = dayColumns[0]?.position ?? -1;
    const firstDayRows = fullRows.filter(
      (row) => row[dayPosition]?.text === fullRows[0]?.[dayPosition]?.text,
    );
    return cells.length > 1 && firstDayRows.length > 1 && firstDayRows.every((row) => row[position]);
  };

  const nameCandidates = columns
    .filter((column) => !hasEntries(column, reader))
    .filter(
      (column) =>
        isNameRole(column.role) ||
        (!column.role &&
          !dayColumns.includes(column) &&
          !matchesMostCells(column, (text) => reader.readTime(text) !== null) &&
          (column.cells.length * 2 > fullRows.length || startsEachPeriod(column))),
    )
    .map((column) =>
      column.role ? { ...column, cells: sample.map((row) => row[column.position]) } : column,
    );
  const namePositions = findNamePositions(nameCandidates, reader);

  const slotColumns = listSlotColumns(header, columns, { namePositions, dayColumns }, reader);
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
