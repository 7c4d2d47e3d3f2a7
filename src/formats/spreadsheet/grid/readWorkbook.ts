import { type CellObject, read, type WorkBook, type WorkSheet } from '@e965/xlsx';

import { MINUTES_PER_DAY, toClockTime } from '../../../schedule/times';
import { SheetRefusalError } from '../sheetRefusal';
import { type Cell, cleanText, type RawSheet } from './grid';
import { DAYS_FROM_1900_TO_1904, formatDateSerial, isDateSerial } from './serials';
import { unpackWorkbook } from './unpackWorkbook';

function parseWorkbook(bytes: Uint8Array): WorkBook {
  try {
    return read(unpackWorkbook(bytes), {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      sheetStubs: true,
    });
  } catch (error) {
    throw error instanceof SheetRefusalError ? error : new SheetRefusalError({ type: 'damaged' });
  }
}

function formatNumberCell(value: number, numberFormat: string, epochOffset: number): string {
  const tokens = numberFormat.replace(/"[^"]*"|\\.|\[(?!h+\])[^\]]*\]|general|am\/pm/gi, '');
  const hasTime = /h/i.test(tokens);
  const hasDate = /[dy]|mmm|aaa/i.test(tokens) || (!hasTime && /m/i.test(tokens));
  if (hasDate && isDateSerial(value + epochOffset)) return formatDateSerial(value + epochOffset, hasTime);
  if (hasTime) return toClockTime(Math.round(value * MINUTES_PER_DAY));
  // The format supplies what the user sees: 0"月" makes a month, and 0000 a 24-hour time.
  const unit = /"([年月년월])"/.exec(numberFormat)?.[1] ?? '';
  const digits = String(Number(value.toPrecision(12)));
  return (/^00:?00$/.test(tokens) ? digits.padStart(4, '0') : digits) + unit;
}

const ERROR_TEXTS: Partial<Record<number, string>> = {
  7: '#DIV/0!',
  23: '#REF!',
  29: '#NAME?',
  36: '#NUM!',
  42: '#N/A',
};

function formatCell(
  { t: type, v: value, z: numberFormat, f: formula }: CellObject,
  epochOffset: number,
): string {
  if (type === 'e') return ERROR_TEXTS[Number(value)] ?? '#VALUE!';
  if (type === 'z' || value === undefined || Number.isNaN(value)) return formula ? `=${formula}` : '';
  if (typeof value === 'number') return formatNumberCell(value, String(numberFormat ?? ''), epochOffset);
  return cleanText(String(value));
}

function listSheetCells(sheet: WorkSheet, sheetName: string, epochOffset: number): Cell[] {
  const cells: Cell[] = [];
  // The arrays are sparse, and their length can be that of the whole sheet.
  for (const [row, values] of Object.entries<CellObject[]>(sheet['!data'] ?? [])) {
    for (const [column, value] of Object.entries(values)) {
      const text = formatCell(value, epochOffset);
      if (text === '') continue;
      if (!(Number(row) >= 0 && Number(column) >= 0)) throw new SheetRefusalError({ type: 'damaged' });
      cells.push({ sheetName, row: Number(row), column: Number(column), text });
    }
  }
  return cells;
}

export function readWorkbook(bytes: Uint8Array): RawSheet[] {
  const { SheetNames: names, Sheets: sheets, Workbook: properties } = parseWorkbook(bytes);
  const epochOffset = properties?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  return names.map((name, index) => {
    const sheet = sheets[name];
    // SheetJS leaves out a sheet that it cannot parse.
    if (!sheet || !name) throw new SheetRefusalError({ type: 'damaged' });
    return {
      name,
      isHidden: Boolean(properties?.Sheets?.[index]?.Hidden),
      cells: listSheetCells(sheet, names.length > 1 ? name : '', epochOffset),
      merges: sheet['!merges'] ?? [],
    };
  });
}
