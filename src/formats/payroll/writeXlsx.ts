import { type CellObject, utils, type WorkSheet, write } from '@e965/xlsx';

import { countDaysBetween } from '../../schedule/dates';
import { MINUTES_PER_DAY, toMinutes } from '../../schedule/times';
import { SERIAL_EPOCH } from '../spreadsheet/grid/serials';
import type { CellValue, ColumnType, Payroll, PayrollTable } from './payroll';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** In characters. */
const COLUMN_WIDTHS: Record<ColumnType, number> = { text: 24, date: 12, time: 8, number: 12, amount: 12 };

/** XLSX reads `_x0041_` as "A", and SheetJS does not escape that sequence. */
function escapeCharacterCodes(text: string): string {
  return text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
}

function buildCell(value: CellValue, type: ColumnType): CellObject | null {
  if (value === null) return null;
  if (typeof value === 'number') return { t: 'n', v: value, z: type === 'amount' ? '0.00' : 'General' };
  if (type === 'date') return { t: 'n', v: countDaysBetween(SERIAL_EPOCH, value), z: 'yyyy-mm-dd' };
  if (type === 'time') return { t: 'n', v: toMinutes(value) / MINUTES_PER_DAY, z: 'hh:mm' };
  // The format "@" keeps `=1+1` as text when somebody edits the cell, too.
  return { t: 's', v: escapeCharacterCodes(value), z: '@' };
}

function buildSheet({ columns, rows }: PayrollTable): WorkSheet {
  const cellRows = rows.map((row) => columns.map(({ type }, index) => buildCell(row[index] ?? null, type)));
  return {
    ...utils.aoa_to_sheet<string | CellObject | null>([columns.map(({ title }) => title), ...cellRows], {
      dense: true,
    }),
    '!cols': columns.map(({ title, type }) => ({ wch: Math.max(title.length + 2, COLUMN_WIDTHS[type]) })),
  };
}

export function writePayrollXlsx({ shifts, totals }: Payroll): Uint8Array {
  const workbook = utils.book_new();
  for (const table of [shifts, totals]) utils.book_append_sheet(workbook, buildSheet(table), table.name);
  // Apple's Numbers and Quick Look need the shared string table.
  const buffer = write(workbook, {
    type: 'array',
    bookType: 'xlsx',
    bookSST: true,
    compression: true,
  }) as ArrayBuffer;
  return new Uint8Array(buffer);
}
