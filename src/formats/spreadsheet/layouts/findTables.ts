import { type CellReader, isAmount } from '../cells/cellReader';
import type { Grid } from '../grid/grid';
import type { ScannedSheet, Table } from '../types';
import { readList, readUnheadedList } from './readList';
import { readMatrix } from './readMatrix';

/** One or two days may be a title or a name, so they count only with a shift that is understood. */
function requireKnownEntry(tables: Table[]): Table[] {
  const hasKnownEntry = tables.some(({ records }) =>
    records.some(({ entry }) => entry.kind === 'work' || entry.kind === 'off'),
  );
  return hasKnownEntry ? tables : [];
}

/** The tables of a sheet in the first layout that gives any. The layouts that are hardest to mistake come first. */
export function findTables({ rows }: Grid, reader: CellReader): Table[] {
  const layoutReaders: (() => Table[])[] = [
    // A row of a list can have a weekday, a start date and an end date.
    () => readMatrix(rows, 'peopleDown', 4, reader),
    () => readList(rows, reader),
    () => readUnheadedList(rows, reader),
    () => readMatrix(rows, 'daysDown', 3, reader),
    () => readMatrix(rows, 'peopleDown', 2, reader),
    () => requireKnownEntry(readMatrix(rows, 'daysDown', 2, reader)),
    () => requireKnownEntry(readMatrix(rows, 'peopleDown', 1, reader)),
  ];
  for (const readLayout of layoutReaders) {
    const tables = readLayout();
    if (tables.some(({ records }) => records.length > 0)) return tables;
  }
  return [];
}

function hasMostlyAmounts({ records }: Table): boolean {
  return (
    records.filter(({ entry }) => entry.kind === 'unknown' && isAmount(entry.code ?? '')).length * 2 >
    records.length
  );
}

/** Beside a sheet of shifts, a sheet with a number for each day sums up their hours. Alone, its numbers are codes. */
export function removeSummarySheets(sheets: readonly ScannedSheet[]): ScannedSheet[] {
  const isSummary = ({ tables }: ScannedSheet): boolean => tables.every(hasMostlyAmounts);
  const hasShiftSheet = !sheets.every(isSummary);
  return sheets.map((sheet) => (hasShiftSheet && isSummary(sheet) ? { ...sheet, tables: [] } : sheet));
}
