import { isMonthFirst } from '../../../requests/days/regions';
import { countDaysBetween } from '../../../schedule/dates';
import type { DateOrder, ParseContext, ScannedSheet } from '../types';
import { type DatedTable, type DateQuestion, dateTable, type DatingOptions } from './dateTable';
import { fitsWeekday } from './propagateDates';

/** Read in the wrong order, consecutive days are a month apart. */
const MIN_JUMP_DAY_COUNT = 28;
const MIN_PROVING_JUMP_COUNT = 2;

export interface DatedSheets {
  tables: DatedTable[];
  /** Set when the sheet proves an order of day and month other than the region's. */
  foreignOrder: DateOrder | null;
}

function dateTablesInOrder(
  sheets: readonly ScannedSheet[],
  options: Pick<DatingOptions, 'context' | 'order' | 'answers'>,
): DatedTable[] | DateQuestion {
  const datedTables: DatedTable[] = [];
  for (const { name, tables } of sheets) {
    const sheetCaptions = [...(tables[0]?.captions ?? []), name];
    let previous: DatedTable | undefined;
    for (const table of tables.filter(({ records }) => records.length > 0)) {
      const result = dateTable(table, { ...options, sheetCaptions, previous });
      if ('kind' in result) return result;
      datedTables.push(result);
      previous = result;
    }
  }
  return datedTables;
}

function countContradictions(tables: readonly DatedTable[], order: DateOrder): number {
  return tables
    .flatMap(({ datesByDay }) => [...datesByDay])
    .filter(([{ label }, date]) => (label.provenOrder ?? order) !== order || !fitsWeekday(label, date))
    .length;
}

function countJumps(tables: readonly DatedTable[]): number {
  const dates = tables.flatMap(({ datesByDay }) => [...datesByDay.values()]).sort();
  return dates.filter((date, index) => countDaysBetween(dates[index - 1] ?? date, date) >= MIN_JUMP_DAY_COUNT)
    .length;
}

/** Dates every table in the region's order of day and month, unless the file's own dates rule that order out. */
export function dateSheets(
  sheets: readonly ScannedSheet[],
  context: ParseContext,
  answers: DatingOptions['answers'],
): DatedSheets | DateQuestion {
  const [order, otherOrder]: [DateOrder, DateOrder] = isMonthFirst(context)
    ? ['monthFirst', 'dayFirst']
    : ['dayFirst', 'monthFirst'];
  const tables = dateTablesInOrder(sheets, { context, order, answers });
  if (!Array.isArray(tables)) return tables;
  const [contradictionCount, jumpCount] = [countContradictions(tables, order), countJumps(tables)];
  if (contradictionCount === 0 && jumpCount === 0) return { tables, foreignOrder: null };

  const otherTables = dateTablesInOrder(sheets, { context, order: otherOrder, answers });
  if (!Array.isArray(otherTables)) return { tables, foreignOrder: null };
  const contradictionDifference = contradictionCount - countContradictions(otherTables, otherOrder);
  const isProven =
    contradictionDifference > 0 ||
    (contradictionDifference === 0 && jumpCount - countJumps(otherTables) >= MIN_PROVING_JUMP_COUNT);
  return isProven ? { tables: otherTables, foreignOrder: otherOrder } : { tables, foreignOrder: null };
}
