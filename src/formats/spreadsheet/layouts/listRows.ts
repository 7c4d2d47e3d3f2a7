import { isPossibleDate } from '../../../requests/days/expressions';
import { DAYS_PER_WEEK } from '../../../schedule/dates';
import { countCharacters, MAX_NOTE_LENGTH } from '../../../schedule/limits';
import { endsNextDay } from '../../../schedule/times';
import { type CellReader, isKnownCode, isKnownEntry } from '../cells/cellReader';
import { getDayKey, mergeDayLabels } from '../cells/readDayLabel';
import { type Cell, joinTexts, type Line, listCells } from '../grid/grid';
import type { LocatedEntry, Table, TableDay, TablePerson, TableRecord } from '../types';
import { getStepRatio } from './dayAxis';
import type { ListColumns } from './listColumns';
import { readPerson } from './names';
import { readSlot, type SlotCell } from './readSlot';

/** True for a row that has both a day and hours. */
export function isShiftRow(row: Line, reader: CellReader): boolean {
  const texts = listCells(row).map(({ text }) => text);
  const isDate = (text: string): boolean => reader.readDayLabel(text)?.isWeak === false;
  return (
    texts.some(isDate) &&
    texts.some((text) => reader.readTime(text) ?? (!isDate(text) && isKnownEntry(text, reader)))
  );
}

function readDay(cells: readonly Cell[], reader: CellReader): TableDay | null {
  const [cell, weekdayCell] = cells;
  const label = cell && reader.readDayLabel(cell.text);
  // Without neighbours in order, "T" may be Tuesday or Thursday.
  if (!label || (label.weekdays.length > 1 && label.dayFirst.day === undefined)) return null;
  return {
    cell,
    label: mergeDayLabels(label, (weekdayCell && reader.readDayLabel(weekdayCell.text)) ?? label),
  };
}

function addMonth(day: TableDay | null, monthCell: Cell | undefined, reader: CellReader): TableDay | null {
  if (!day || !monthCell || day.label.dayFirst.day === undefined) return day;
  const month = Number(monthCell.text) || reader.readDayLabel(`15 ${monthCell.text}`)?.dayFirst.month;
  if (!month || !isPossibleDate({ day: 1, month })) return day;
  return {
    ...day,
    label: mergeDayLabels(day.label, { ...day.label, dayFirst: { month }, monthFirst: { month } }),
  };
}

/** A row that has only a day, which holds for the rows under it. */
function readDayHeading(row: Line, reader: CellReader): TableDay | null {
  const cells = listCells(row);
  const isHeading =
    cells.length <= 2 && cells.every(({ text }) => reader.readDayLabel(text)?.isWeak === false);
  return isHeading ? readDay(cells, reader) : null;
}

function readDetails(
  slot: readonly SlotCell[],
  table: Table,
  reader: CellReader,
): Pick<TableRecord, 'status' | 'note'> {
  const statusCell = slot.find(({ role }) => role === 'status')?.cell;
  const statusWords = statusCell ? reader.matchWords(statusCell.text).exact : [];
  const status = statusWords.find((word) => word === 'pending' || word === 'confirmed');
  const noteCell = slot.find(({ role }) => role === 'note')?.cell;
  if (!noteCell || countCharacters(noteCell.text) <= MAX_NOTE_LENGTH) return { status, note: noteCell?.text };
  table.unreadCells.push({ cell: noteCell, reason: 'noteTooLong' });
  return { status };
}

/** Only a night may end on another date. Of a longer absence the first day is read, and the end is reported. */
function checkEndDay(entries: LocatedEntry[], day: TableDay | null, endDay: TableDay | null): LocatedEntry[] {
  if (!day || !endDay) return entries;
  const [start, end] = [day.label.dayFirst, endDay.label.dayFirst];
  if (start.day === end.day && start.month === end.month) return entries;
  const isNextDay = getStepRatio([day.label, endDay.label], 1) > 0;
  return entries.flatMap((located): LocatedEntry[] => {
    if (located.entry.kind !== 'work')
      return [located, { cell: endDay.cell, entry: { kind: 'unread', reason: 'unclear' } }];
    return isNextDay && located.entry.ranges.some(endsNextDay)
      ? [located]
      : [{ cell: located.cell, entry: { kind: 'unread', reason: 'tooLong' } }];
  });
}

function areNumberedInOrder(days: readonly TableDay[]): boolean {
  return (
    days.length > 1 &&
    getStepRatio(
      days.map(({ label }) => ({ ...label, weekdays: [] })),
      DAYS_PER_WEEK,
    ) === 1
  );
}

/** A name or a date that is written once holds for the rows under it. */
export function readRows(
  rows: readonly Line[],
  columns: ListColumns,
  rowsAbove: readonly Line[],
  reader: CellReader,
): Table {
  const captions = rowsAbove
    .filter((row) => !isShiftRow(row, reader))
    .map(joinTexts)
    .reverse();
  const table: Table = { days: [], isSequence: false, captions, records: [], unreadCells: [] };
  const daysByKey = new Map<string, TableDay>();
  let day = readDayHeading(rowsAbove.at(-1) ?? [], reader);
  let person: TablePerson | null = null;
  const getNameCells = (row: Line): Line => columns.namePositions.map((position) => row[position]);
  // Where a name is repeated on each of its rows, a row without one is nobody's.
  const writtenNames = listCells(rows.map((row) => row[columns.namePositions[0] ?? 0])).map(
    ({ text }) => text,
  );
  const carriesNames =
    new Set(writtenNames).size === writtenNames.length || writtenNames.length * 2 <= rows.length;

  for (const row of rows) {
    const heading = readDayHeading(row, reader);
    const dayCells = listCells(columns.dayPositions.map((position) => row[position]));
    if (heading || dayCells.length > 0)
      day = heading ?? addMonth(readDay(dayCells, reader), row[columns.monthPosition], reader);
    if (heading) continue;
    person = readPerson(getNameCells(row), reader) ?? (carriesNames || dayCells.length === 0 ? person : null);

    const slot = columns.slotColumns.flatMap(({ position, role }) => {
      const cell = row[position];
      return cell && cell !== person?.cell && cell !== row[position - 1] ? { cell, role } : [];
    });
    const endDay = readDay(listCells([row[columns.endDayPosition ?? -1]]), reader);
    const entries = checkEndDay(readSlot(slot, reader), day, endDay);
    const hasShift = entries.some(({ entry }) => entry.kind === 'work' || entry.kind === 'off');
    if (!hasShift && listCells(row).some(({ text }) => reader.matchWords(text).partial.includes('total')))
      continue;
    const isLegend =
      dayCells.length === 0 &&
      person !== null &&
      (isKnownCode(person.cell.text, reader) || reader.matchWords(person.cell.text).exact.includes('legend'));
    if (isLegend) day = null;
    if (!day || !person) {
      const reason = day ? 'noName' : 'noDate';
      if (!isLegend) table.unreadCells.push(...entries.map(({ cell }) => ({ cell, reason }) as const));
      continue;
    }
    const key = getDayKey(day.label);
    const sharedDay = daysByKey.get(key) ?? day;
    daysByKey.set(key, sharedDay);
    const { status, note } = entries.length > 0 ? readDetails(slot, table, reader) : {};
    for (const { cell, entry } of entries)
      table.records.push({ cell, entry, status, note, person, day: sharedDay });
  }
  const days = [...daysByKey.values()];
  return { ...table, days, isSequence: areNumberedInOrder(days) };
}
