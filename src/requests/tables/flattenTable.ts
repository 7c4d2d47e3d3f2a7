import type { RequestContext } from '../mentions';
import { getColumnRole } from '../words/columnHeadings';
import { getCellType } from './cellTypes';
import {
  foldCell,
  type Fragment,
  hasDigits,
  hasWords,
  listSourceOffsets,
  splitFragment,
  trimFragment,
} from './fragment';
import { isDayHeader, readGridHeader } from './gridHeader';
import { blankLegend, expandCode, type Legend, readLegend } from './legend';
import { readRecordHeader } from './recordHeader';

const MIN_COLUMN_COUNT = 3;
const MIN_LOOSE_ROW_COUNT = 2;

interface Delimiter {
  pattern: RegExp;
  /** True for one that sentences have too, so that only a very regular block of lines is a table. */
  isLoose: boolean;
  /** How many headings such as "Name" and "Start" make a line a header. */
  minListedHeadingCount: number;
}

const DELIMITERS: readonly Delimiter[] = [
  { pattern: /[\t|｜│;]/g, isLoose: false, minListedHeadingCount: 1 },
  { pattern: / {2,}|\u3000+/g, isLoose: true, minListedHeadingCount: 2 },
  { pattern: /[,，،]| \/ /g, isLoose: true, minListedHeadingCount: 2 },
  { pattern: / +/g, isLoose: true, minListedHeadingCount: 4 },
];

export interface FlattenedText {
  text: string;
  /** For each UTF-16 unit of `text`, its offset in the text as it was entered. */
  sourceOffsets: number[];
}

function splitCells(line: Fragment, { pattern, isLoose }: Delimiter): Fragment[] {
  const cells = splitFragment(isLoose ? trimFragment(line) : line, pattern).map(trimFragment);
  return !isLoose && /^\s*[|｜│].*[|｜│]\s*$/.test(line.text) ? cells.slice(1, -1) : cells;
}

/** The cells of the lines at the start of `lines` that form a block. Empty cells at a row's end are often cut off. */
function splitRows(lines: readonly Fragment[], delimiter: Delimiter): Fragment[][] {
  const rows: Fragment[][] = [];
  for (const line of lines) {
    const cells = splitCells(line, delimiter);
    const isIrregular = delimiter.isLoose && rows.length > 1 && cells.length !== rows[1]?.length;
    if (cells.length < 2 || isIrregular) break;
    rows.push(cells);
  }
  return rows;
}

/** True when at least half of the cells after the first are just a person, a day or hours. */
function hasBareCells(rows: readonly Fragment[][], context: RequestContext): boolean {
  const cells = rows.flatMap((row) => row.slice(1));
  return cells.filter((cell) => getCellType(cell, context)).length * 2 >= cells.length;
}

/** True when the corner is empty or a listed heading, and no cell of the body is a day or a second person. */
function isPlainGrid([header = [], ...body]: readonly Fragment[][], context: RequestContext): boolean {
  const [corner] = header;
  if (hasWords(corner) && !getColumnRole(foldCell(corner))) return false;
  return body.every((row) =>
    row.slice(1).every((cell) => !['day', 'person'].includes(getCellType(cell, context) ?? '')),
  );
}

function flattenGrid(
  [header = [], ...body]: readonly Fragment[][],
  context: RequestContext,
): Fragment[][] | undefined {
  const writeRow = readGridHeader(header, context);
  if (!writeRow || body.length === 0) return undefined;
  const title = header.slice(0, 1).filter((corner) => !getColumnRole(foldCell(corner)));
  const nextHeaderIndex = body.findIndex((row) => isDayHeader(row, context));
  if (nextHeaderIndex < 0) return [title, ...body.map(writeRow)];

  // Of a row of dates and a row of weekdays, the dates count.
  const isSubheader = nextHeaderIndex === 0 && header.slice(1).some(hasDigits);
  const nextGrid = isSubheader ? [header, ...body.slice(1)] : body.slice(nextHeaderIndex);
  const nextLines = flattenGrid(nextGrid, context) ?? [];
  const bodyLines = [...body.slice(0, nextHeaderIndex).map(writeRow), ...nextLines];
  return bodyLines.length > 0 ? [isSubheader ? [] : title, ...bodyLines] : undefined;
}

function flattenRecords(
  [header = [], ...body]: readonly Fragment[][],
  delimiter: Delimiter,
  context: RequestContext,
): Fragment[][] | undefined {
  const writeRow = readRecordHeader(header, delimiter.minListedHeadingCount, context);
  return writeRow && [[], ...body.map(writeRow)];
}

/** One rewritten line for each line of the table that starts `lines`. */
function flattenBlock(
  lines: readonly Fragment[],
  delimiter: Delimiter,
  legend: Legend,
  context: RequestContext,
): Fragment[][] | undefined {
  const [firstRow = [], ...otherRows] = splitRows(lines, delimiter);
  const [firstCell] = firstRow;
  // "Sat Sun" above "Ana 9-5 till" is a heading for both days.
  const isHeading =
    delimiter.isLoose && firstRow.length < MIN_COLUMN_COUNT && firstCell?.start === lines[0]?.start;
  // Trimming a pasted grid removes its empty corner cell.
  const lacksCorner = !isHeading && hasWords(firstCell) && otherRows[0]?.length === firstRow.length + 1;
  const header = lacksCorner ? [{ ...firstCell, text: '' }, ...firstRow] : firstRow;
  const misfitIndex = otherRows.findIndex(({ length }) =>
    delimiter.isLoose ? length !== header.length : length > header.length,
  );
  const body = misfitIndex < 0 ? otherRows : otherRows.slice(0, misfitIndex);
  if (header.length < MIN_COLUMN_COUNT || body.length < (delimiter.isLoose ? MIN_LOOSE_ROW_COUNT : 1))
    return undefined;

  const rows = [header, ...body.map((row) => row.map((cell) => expandCode(cell, legend)))];
  const mayBeGrid = !delimiter.isLoose || (isDayHeader(header, context) && isPlainGrid(rows, context));
  const flattened =
    (mayBeGrid ? flattenGrid(rows, context) : undefined) ?? flattenRecords(rows, delimiter, context);
  return flattened && (!delimiter.isLoose || hasBareCells(body, context)) ? flattened : undefined;
}

function flattenFirstTable(
  lines: readonly Fragment[],
  legend: Legend,
  context: RequestContext,
): Fragment[][] | undefined {
  for (const delimiter of DELIMITERS) {
    const flattened = flattenBlock(lines, delimiter, legend, context);
    if (flattened) return flattened;
  }
  return undefined;
}

/**
 * Rewrites a pasted table as lines that need no header, such as "Ana: Mon: 9-5, Tue: off", since only its column
 * says what a cell is. Any other text stays as it is.
 */
export function flattenTable(text: string, context: RequestContext): FlattenedText {
  const lines = splitFragment({ text, start: 0, end: text.length }, /\n/g);
  const legend = readLegend(text, context);
  // By line index, and undefined for a line outside a table.
  const tableLines: (Fragment[] | undefined)[] = [];
  while (tableLines.length < lines.length) {
    tableLines.push(...(flattenFirstTable(lines.slice(tableLines.length), legend, context) ?? [undefined]));
  }
  const hasTable = tableLines.some(Boolean);
  const fragments = lines.flatMap((line, index) => [
    ...(tableLines[index] ?? [hasTable ? blankLegend(line, legend) : line]),
    { text: text.charAt(line.end), start: line.end, end: line.end + 1 },
  ]);
  return {
    text: fragments.map((fragment) => fragment.text).join(''),
    sourceOffsets: fragments.flatMap(listSourceOffsets),
  };
}
