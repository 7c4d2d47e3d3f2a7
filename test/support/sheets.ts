import { utils, write } from '@e965/xlsx';
import Papa from 'papaparse';

import { formatAddress } from '../../src/formats/spreadsheet/grid/grid';
import { resolveScan } from '../../src/formats/spreadsheet/resolveScan';
import { scanSpreadsheet } from '../../src/formats/spreadsheet/scanSpreadsheet';
import { countDaysBetween, listDates } from '../../src/schedule/dates';
import { toMinutes } from '../../src/schedule/times';

/*
 * A sheet is written as lines of cells between "|", with "⏎" for a line break in a cell. In a workbook,
 * "<" and "^" merge with the cell to the left and above, "@2027-03-01" and "@09:00" are date and time
 * values, digits are numbers, and "#REF!" is an error value.
 */
function splitSheet(sheet) {
  return sheet
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((text) => text.trim().replaceAll('⏎', '\n')));
}

function createCell(text) {
  if (['', '<', '^'].includes(text)) return undefined;
  if (text === '#REF!') return { t: 'e', v: 23 };
  if (/^(0|[1-9]\d*)(\.\d*[1-9])?$/.test(text)) return { t: 'n', v: Number(text) };
  const [, date, time] = /^@(\d{4}-\d\d-\d\d)? ?(\d\d:\d\d)?$/.exec(text) ?? [];
  if (!date && !time) return { t: 's', v: text };
  const serial = (date ? countDaysBetween('1899-12-30', date) : 0) + (time ? toMinutes(time) / 1440 : 0);
  return { t: 'n', v: serial, z: [date && 'dd/mm/yyyy', time && 'h:mm'].filter(Boolean).join(' ') };
}

function countLeading(texts, mark) {
  return [...texts, null].findIndex((text) => text !== mark);
}

/** `sheets` is one sheet, or an object of sheets by name. `adjustWorkbook` may change it before it is written. */
export function buildXlsx(sheets, adjustWorkbook) {
  const workbook = utils.book_new();
  for (const [name, sheet] of Object.entries(typeof sheets === 'string' ? { Sheet1: sheets } : sheets)) {
    const rows = splitSheet(sheet);
    const merges = rows.flatMap((texts, row) =>
      texts.flatMap((text, column) => {
        const width = countLeading(texts.slice(column + 1), '<');
        const height = countLeading(
          rows.slice(row + 1).map((below) => below[column]),
          '^',
        );
        const isFirstCell = createCell(text) && width + height > 0;
        return isFirstCell ? { s: { r: row, c: column }, e: { r: row + height, c: column + width } } : [];
      }),
    );
    const worksheet = utils.aoa_to_sheet(rows.map((texts) => texts.map(createCell)));
    utils.book_append_sheet(workbook, { ...worksheet, '!merges': merges }, name);
  }
  adjustWorkbook?.(workbook);
  return new Uint8Array(write(workbook, { type: 'array', compression: true }));
}

export function buildCsv(sheet, delimiter = ',') {
  const rows = splitSheet(sheet).map((texts) => texts.map((text) => text.replace(/^[<^]$|^@/, '')));
  const width = Math.max(...rows.map(({ length }) => length));
  const paddedRows = rows.map((texts) => Array.from({ length: width }, (_, index) => texts[index] ?? ''));
  return new TextEncoder().encode(Papa.unparse(paddedRows, { delimiter }));
}

/** `locale` is like "de-DE", and `presets` like `{ Early: '06:00-14:00' }`. */
export function readSheet(bytes, { locale = 'en-GB', today = '2027-02-20', presets = {}, answers } = {}) {
  const [language, region = null] = locale.split('-');
  const presetList = Object.entries(presets).map(([name, hours]) => ({
    name,
    start: hours.slice(0, 5),
    end: hours.slice(6),
  }));
  return resolveScan(scanSpreadsheet(bytes, { language, region, today, presets: presetList }), answers);
}

function formatShift({ kind, start, end }) {
  const hours = `${start}-${end}`.replaceAll(':00', '').replace(/(^|-)0(?=\d)/g, '$1');
  return { off: 'off', work: hours, break: `(${hours})` }[kind];
}

/**
 * A result in short: `from` is the first date, and each person has one word a day from then on, such as
 * "9-17", "8-12+16-20:30", "9-17+(12-13)" with a break, "off", or "." for nothing.
 */
export function summarizeSheet(result) {
  if (result.status !== 'read') return result;
  const { range, employees, shifts } = result.schedule;
  const people = [
    ...employees,
    ...(shifts.some(({ employeeId }) => employeeId === null) ? [{ id: null, name: '(open)' }] : []),
  ];
  const formatDay = (id, date) =>
    shifts
      .filter((shift) => shift.employeeId === id && shift.date === date)
      .map(formatShift)
      .join('+') || '.';
  const formatDays = (id) =>
    listDates(range)
      .map((date) => formatDay(id, date))
      .join(' ')
      .replace(/( \.)+$/, '');
  const isNamesake = (name, index) => people.slice(0, index).some((other) => other.name === name);
  const unread = result.unreadCells.map(({ cell, reason }) => `${formatAddress(cell)} ${reason}`);
  const codes = result.unknownCodes.map(({ code }) => code);
  return {
    from: range.from,
    ...Object.fromEntries(
      people.map(({ id, name }, index) => [isNamesake(name, index) ? `${name} (2)` : name, formatDays(id)]),
    ),
    ...(unread.length > 0 && { unread }),
    ...(codes.length > 0 && { codes }),
  };
}

/** Tests each case as a workbook and, unless it has several sheets, as CSV too. */
export function testSheetCases(cases) {
  const variants = cases.flatMap((sheetCase) => [
    [sheetCase.title, 'xlsx', sheetCase],
    ...(typeof sheetCase.sheet === 'string' && !sheetCase.needsWorkbook
      ? [[sheetCase.title, 'csv', sheetCase]]
      : []),
  ]);
  test.each(variants)('%s (%s)', (_title, format, { sheet, expected, ...options }) => {
    const bytes = format === 'csv' ? buildCsv(sheet) : buildXlsx(sheet);
    expect(summarizeSheet(readSheet(bytes, options))).toEqual(expected);
  });
}
