import { type CellReader, hasCodeShape, isKnownEntry } from '../cells/cellReader';
import { type Line, listCells } from '../grid/grid';
import { enforceLimit, MAX_HEADER_COUNT } from '../limits';
import type { Table } from '../types';
import { MAX_LINES_BEFORE_HEADER } from './dayAxis';
import { appendHeadingNames } from './headingNames';
import { findListColumns } from './listColumns';
import { isShiftRow, readRows } from './listRows';
import { isNameRole } from './names';
import { isEdgeRole } from './readSlot';

const MAX_CAPTION_COUNT = 8;

function isHeader(row: Line, reader: CellReader): boolean {
  const texts = listCells(row).map(({ text }) => text);
  if (texts.some((text) => /^\p{Nd}{2}|\p{Nd}[-:./]\p{Nd}/u.test(text))) return false;
  const roles = [...new Set(texts.flatMap((text) => reader.matchWords(text).role ?? []))];
  const hasShiftRole = roles.some((role) => isEdgeRole(role) || role === 'shift');
  return roles.some(isNameRole)
    ? hasShiftRole || roles.includes('hours') || roles.includes('date')
    : hasShiftRole && roles.includes('date');
}

/** The tables of a sheet that has a row for each shift. */
export function readList(rows: readonly Line[], reader: CellReader): Table[] {
  if (!rows.slice(0, MAX_LINES_BEFORE_HEADER).some((row) => isHeader(row, reader))) return [];
  const headerIndexes = [...rows.keys()].filter((index) => isHeader(rows[index] ?? [], reader));
  enforceLimit('tooManyRows', headerIndexes.length, MAX_HEADER_COUNT);
  return headerIndexes.flatMap((headerIndex, index) => {
    const header = rows[headerIndex] ?? [];
    const body = rows.slice(headerIndex + 1, headerIndexes[index + 1]);
    const rowsAbove = rows.slice(Math.max(0, headerIndex - MAX_CAPTION_COUNT), headerIndex);
    const readTable = (tableRows: readonly Line[]): Table | null => {
      const columns = findListColumns(header, tableRows, reader);
      return columns && readRows(tableRows, columns, rowsAbove, reader);
    };
    const table = readTable(body) ?? readTable(appendHeadingNames(body, rowsAbove, reader));
    // A table without any day is a summary.
    return table && table.days.length > 0 ? table : [];
  });
}

/** A list whose header is missing or unknown. Unlike a sheet with days down, it has several rows for a date. */
export function readUnheadedList(rows: readonly Line[], reader: CellReader): Table[] {
  const firstIndex = rows.slice(0, MAX_LINES_BEFORE_HEADER).findIndex((row) => isShiftRow(row, reader));
  if (firstIndex < 0) return [];
  const [rowsAbove, body] = [rows.slice(0, firstIndex), rows.slice(firstIndex)];
  const columns = rowsAbove.some((row) => isHeader(row, reader)) ? null : findListColumns([], body, reader);
  if (!columns) return [];

  const listTexts = (position = -1): string[] => body.flatMap((row) => row[position]?.text ?? []);
  const [dates, names] = [listTexts(columns.dayPositions[0]), listTexts(columns.namePositions[0])];
  const mayHaveNamesAbove = rowsAbove.some((row) => listCells(row).length > 1);
  const rangeColumns = columns.slotColumns.filter(({ position }) =>
    listTexts(position).some((text) => reader.readEntry(text).kind === 'work'),
  );
  const hasDaysDown =
    (mayHaveNamesAbove && new Set(dates).size === dates.length && dates.length * 2 > names.length) ||
    rangeColumns.length > 1 ||
    names.every(hasCodeShape) ||
    names.some((text) => isKnownEntry(text, reader));
  return hasDaysDown || dates.length === 0 ? [] : [readRows(body, columns, rowsAbove, reader)];
}
