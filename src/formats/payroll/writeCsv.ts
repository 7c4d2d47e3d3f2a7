import Papa from 'papaparse';

import type { Formatter } from '../../i18n/formatter';
import { FORMULA_PATTERN } from '../formulaEscape';
import type { CellValue, ColumnType, Payroll, PayrollTable } from './payroll';

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

function formatAmount(amount: number): string {
  // Like a spreadsheet, round at 15 digits first: a binary 1.005 lies just below 1.005.
  return (Math.round(Number((amount * 100).toPrecision(15))) / 100).toFixed(2);
}

function formatCell(value: CellValue, type: ColumnType, decimalSeparator: string): string {
  if (typeof value !== 'number') return value ?? '';
  return (type === 'amount' ? formatAmount(value) : String(value)).replace('.', decimalSeparator);
}

function listRecords({ columns, rows }: PayrollTable, decimalSeparator: string): string[][] {
  return [
    columns.map(({ title }) => title),
    ...rows.map((row) =>
      columns.map(({ type }, index) => formatCell(row[index] ?? null, type, decimalSeparator)),
    ),
  ];
}

/** Where numbers have a decimal comma, spreadsheets expect it in CSV too, with semicolons between fields. */
export function writePayrollCsv({ shifts, totals }: Payroll, { formatNumber }: Formatter): Uint8Array {
  const [decimalSeparator, delimiter] = formatNumber(0.5).includes(',') ? [',', ';'] : ['.', ','];
  const records = [...listRecords(shifts, decimalSeparator), [], ...listRecords(totals, decimalSeparator)];
  const text = Papa.unparse(records, { delimiter, quotes: true, escapeFormulae: FORMULA_PATTERN });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
