import type { CellReader } from '../cells/cellReader';
import type { Grid } from '../grid/grid';
import type { Table } from '../types';
import { readList, readUnheadedList } from './readList';
import { readMatrix } from './readMatrix';

/** The tables of a sheet in the first layout that gives any. The layouts that are hardest to mistake come first. */
export function findTables({ rows }: Grid, reader: CellReader): Table[] {
  const layoutReaders: (() => Table[])[] = [
    // A row of a list can have a weekday, a start date and an end date.
    () => readMatrix(rows, 'peopleDown', 4, reader),
    () => readList(rows, reader),
    () => readUnheadedList(rows, reader),
    () => readMatrix(rows, 'daysDown', 3, reader),
    () => readMatrix(rows, 'peopleDown', 2, reader),
    () => readMatrix(rows, 'daysDown', 2, reader),
    () => readMatrix(rows, 'peopleDown', 1, reader),
  ];
  for (const readLayout of layoutReaders) {
    const tables = readLayout();
    if (tables.some(({ records }) => records.length > 0)) return tables;
  }
  return [];
}
