import { splitDate } from '../../requests/days/calendar';
import type { IncomingSchedule } from '../../schedule/import/incomingSchedule';
import { toNameKey, validateName } from '../../schedule/names';
import type { IsoDate, TimeRange } from '../../schedule/types';
import { buildSchedule, type ResolvedRecord } from './buildSchedule';
import { type DatedSheets, dateSheets } from './dates/dateSheets';
import type { DatedTable, DateQuestion } from './dates/dateTable';
import { fitsWeekday } from './dates/propagateDates';
import type { Cell } from './grid/grid';
import type { SheetScan } from './scanSpreadsheet';
import type { SheetNotice } from './sheetNotice';
import { catchRefusal, type RefusedSheet } from './sheetRefusal';
import type { Meaning, UnreadCell } from './types';

export interface SheetAnswers {
  /** By the `key` of an `UnknownCode`. */
  codes: ReadonlyMap<string, Meaning>;
  /** By the address of a `DateQuestion`'s cell. */
  dates: Readonly<Partial<Record<string, IsoDate>>>;
}

export const NO_ANSWERS: SheetAnswers = { codes: new Map(), dates: {} };

export interface UnknownCode {
  key: string;
  code: string;
  firstCell: Cell;
  cellCount: number;
}

export interface SheetReading {
  status: 'read';
  /** Without the cells of codes that have no answer. */
  schedule: IncomingSchedule;
  /** With or without an answer, the most used first. */
  unknownCodes: UnknownCode[];
  unreadCells: UnreadCell[];
  /** Each text whose hours are a convention, once. */
  assumedHours: { text: string; cell: Cell; ranges: TimeRange[] }[];
  notices: SheetNotice[];
}

export type SheetResult = SheetReading | { status: 'undated'; question: DateQuestion } | RefusedSheet;

function listNotices({ tables, foreignOrder }: DatedSheets, { skippedSheetNames }: SheetScan): SheetNotice[] {
  const notices: SheetNotice[] = [];
  const inferredDates = tables.flatMap(({ datesByDay, isYearInferred }) =>
    isYearInferred ? [...datesByDay.values()] : [],
  );
  const years = [...new Set(inferredDates.sort().map((date) => splitDate(date).year))];
  if (years.length > 0) notices.push({ type: 'inferredYear', years });
  if (foreignOrder) notices.push({ type: foreignOrder });
  const weekdayMismatch = tables
    .flatMap(({ datesByDay }) => [...datesByDay])
    .find(([{ label }, date]) => !fitsWeekday(label, date));
  if (weekdayMismatch)
    notices.push({ type: 'wrongWeekday', cell: weekdayMismatch[0].cell, date: weekdayMismatch[1] });
  if (skippedSheetNames.length > 0) notices.push({ type: 'skippedSheets', names: skippedSheetNames });
  return notices;
}

/** Puts every record in exactly one of: the schedule, the unknown codes, the unread cells. */
function resolveRecords(
  tables: readonly DatedTable[],
  scan: SheetScan,
  answers: SheetAnswers,
): Omit<SheetReading, 'status' | 'notices'> {
  const resolved: ResolvedRecord[] = [];
  const unknownCodes = new Map<string, UnknownCode>();
  const assumedHours = new Map<string, SheetReading['assumedHours'][number]>();
  const scannedUnreadCells = scan.sheets
    .flatMap((sheet) => sheet.tables)
    .flatMap((table) => table.unreadCells);
  const unreadReasons = new Map(scannedUnreadCells.map(({ cell, reason }) => [cell, reason]));

  for (const { table, datesByDay } of tables) {
    const names = new Set(table.records.map(({ person }) => person.name));
    const longNames = new Set([...names].filter((name) => name !== null && validateName(name) !== null));
    for (const record of table.records) {
      const {
        cell,
        person,
        day,
        entry: { code = '' },
      } = record;
      const key = code && toNameKey(code);
      const entry = scan.legend.get(key) ?? record.entry;
      const date = datesByDay.get(day);
      if (longNames.has(person.name)) unreadReasons.set(person.cell, 'nameTooLong');
      else if (!date) unreadReasons.set(cell, 'noDate');
      else if (entry.kind === 'unread') unreadReasons.set(cell, entry.reason);
      else {
        if (entry.kind === 'unknown') {
          const known = unknownCodes.get(key) ?? { key, code, firstCell: cell, cellCount: 0 };
          unknownCodes.set(key, { ...known, cellCount: known.cellCount + 1 });
        }
        if (entry.kind === 'work' && entry.assumedFrom && !assumedHours.has(entry.assumedFrom))
          assumedHours.set(entry.assumedFrom, { text: entry.assumedFrom, cell, ranges: entry.ranges });
        const meaning = entry.kind === 'unknown' ? answers.codes.get(key) : entry;
        if (meaning && meaning.kind !== 'blank') resolved.push({ record, date, meaning });
      }
    }
  }
  return {
    schedule: buildSchedule(
      resolved,
      tables.flatMap(({ datesByDay }) => [...datesByDay.values()]),
    ),
    unknownCodes: [...unknownCodes.values()].sort((first, second) => second.cellCount - first.cellCount),
    unreadCells: [...unreadReasons].map(([cell, reason]) => ({ cell, reason })),
    assumedHours: [...assumedHours.values()],
  };
}

/** The schedule in a scanned file, given the user's answers so far. */
export function resolveScan(scan: SheetScan | RefusedSheet, answers: SheetAnswers = NO_ANSWERS): SheetResult {
  if (scan.status === 'refused') return scan;
  return catchRefusal((): SheetResult => {
    const dated = dateSheets(scan.sheets, scan.context, answers.dates);
    if ('kind' in dated) return { status: 'undated', question: dated };
    return {
      status: 'read',
      ...resolveRecords(dated.tables, scan, answers),
      notices: listNotices(dated, scan),
    };
  });
}
