import { createCellReader } from './cells/cellReader';
import { readGrids } from './grid/readGrids';
import { findTables, removeSummarySheets } from './layouts/findTables';
import { enforceLimit } from './limits';
import { readLegend } from './readLegend';
import { catchRefusal, type RefusedSheet, SheetRefusalError } from './sheetRefusal';
import type { Entry, ParseContext, ScannedSheet, SheetContext } from './types';
import { detectSheetLanguages } from './words/detectSheetLanguages';

/** All that a file says by itself. It is computed once, and resolved again after each answer. */
export interface SheetScan {
  status: 'scanned';
  context: ParseContext;
  sheets: ScannedSheet[];
  /** By the name key of a code. */
  legend: Map<string, Entry>;
  /** The sheets that have values but are hidden, or hold no rota. */
  skippedSheetNames: string[];
}

export function scanSpreadsheet(bytes: Uint8Array, sheetContext: SheetContext): SheetScan | RefusedSheet {
  return catchRefusal((): SheetScan => {
    const grids = readGrids(bytes).filter(({ rows }) => rows.length > 0);
    const context = { ...sheetContext, languages: detectSheetLanguages(grids, sheetContext.language) };
    const reader = createCellReader(context);
    const sheets = removeSummarySheets(
      grids.map((grid) => ({ name: grid.name, tables: grid.isHidden ? [] : findTables(grid, reader) })),
    );
    const tables = sheets.flatMap((sheet) => sheet.tables);
    if (tables.length === 0) throw new SheetRefusalError({ type: 'noRota' });
    enforceLimit(
      'tooManyShifts',
      tables.reduce((total, { records }) => total + records.length, 0),
    );
    return {
      status: 'scanned',
      context,
      sheets,
      legend: readLegend(grids, tables, reader),
      skippedSheetNames: sheets.filter((sheet) => sheet.tables.length === 0).map(({ name }) => name),
    };
  });
}
