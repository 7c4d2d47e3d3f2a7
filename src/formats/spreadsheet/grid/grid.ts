import { type Range, utils } from '@e965/xlsx';

import { enforceLimit } from '../limits';

/** A cell that has a value. `row` and `column` count from 0, as the file has them. */
export interface Cell {
  /** Empty unless the file has several sheets. */
  sheetName: string;
  row: number;
  column: number;
  /** A date value is `YYYY-MM-DD`, a time value `HH:mm`, and a value with both has both. */
  text: string;
}

/** A row, or a column. Every position of a merged range holds the same `Cell` object. */
export type Line = readonly (Cell | undefined)[];

/** A sheet without its empty rows and columns. */
export interface Grid {
  name: string;
  isHidden: boolean;
  rows: Line[];
}

export interface RawSheet extends Omit<Grid, 'rows'> {
  cells: Cell[];
  merges: readonly Range[];
}

/** Far above the limits of names, notes and entries, so a longer text is reported all the same. */
const MAX_TEXT_LENGTH = 1000;

/** Without control characters and outer spaces. */
export function cleanText(text: string): string {
  return text
    .replace(/[^\P{Cc}\n\t]|[\u200b\u200e\u200f\ufeff]/gu, '')
    .trim()
    .slice(0, MAX_TEXT_LENGTH);
}

/** "C4", or "March!C4" in a file with several sheets. */
export function formatAddress({ sheetName, row, column }: Cell): string {
  return `${sheetName && `${sheetName}!`}${utils.encode_cell({ r: row, c: column })}`;
}

/** The cells of `line`, a merged one once. */
export function listCells(line: Line): Cell[] {
  return (line.length > 1 ? [...new Set(line)] : line).filter((cell) => cell !== undefined);
}

export function joinTexts(line: Line): string {
  return listCells(line)
    .map(({ text }) => text)
    .join(' ');
}

export function transposeLines(lines: readonly Line[]): Line[] {
  return (lines[0] ?? []).map((_, position) => lines.map((line) => line[position]));
}

function listDistinctSorted(values: readonly number[]): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}

/** The indexes from `firstIndex` on whose value is at most `maxValue`. */
function listIndexesUpTo(values: readonly number[], firstIndex: number, maxValue: number): number[] {
  const indexes: number[] = [];
  for (let index = firstIndex; (values[index] ?? Infinity) <= maxValue; index++) indexes.push(index);
  return indexes;
}

/** Only rows and columns with a value are allocated, whatever range a sheet or a merge declares. */
export function buildGrids(sheets: readonly RawSheet[]): Grid[] {
  const totals = { rowCount: 0, cellCount: 0, mergedCount: 0 };
  return sheets.map(({ name, isHidden, cells, merges }) => {
    const usedRows = listDistinctSorted(cells.map(({ row }) => row));
    const usedColumns = listDistinctSorted(cells.map(({ column }) => column));
    totals.rowCount += usedRows.length;
    enforceLimit('tooManyRows', totals.rowCount);
    totals.cellCount += usedRows.length * usedColumns.length;
    enforceLimit('tooManyCells', totals.cellCount);

    const rowIndexes = new Map(usedRows.map((row, index) => [row, index]));
    const columnIndexes = new Map(usedColumns.map((column, index) => [column, index]));
    const rows = usedRows.map(() => new Array<Cell | undefined>(usedColumns.length).fill(undefined));
    for (const cell of cells) {
      const row = rows[rowIndexes.get(cell.row) ?? -1];
      if (row) row[columnIndexes.get(cell.column) ?? 0] = cell;
    }
    for (const { s: first, e: last } of merges) {
      const [top, left] = [rowIndexes.get(first.r) ?? -1, columnIndexes.get(first.c) ?? -1];
      const cell = rows[top]?.[left];
      if (!cell) continue;
      const width = listIndexesUpTo(usedColumns, left, last.c).length;
      const coveredRows = listIndexesUpTo(usedRows, top, last.r);
      totals.mergedCount += width * coveredRows.length;
      enforceLimit('tooManyCells', totals.mergedCount);
      for (const index of coveredRows) rows[index]?.fill(cell, left, left + width);
    }
    return { name, isHidden, rows };
  });
}
