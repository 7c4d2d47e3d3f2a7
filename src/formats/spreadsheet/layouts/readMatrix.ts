import { narrowByPreferences } from '../../../requests/narrowByPreferences';
import { groupBy } from '../../../schedule/groupBy';
import { type CellReader, hasCodeShape, isKnownEntry } from '../cells/cellReader';
import { type Cell, type Line, listCells, transposeLines } from '../grid/grid';
import { enforceLimit } from '../limits';
import type { Table, TableRecord, UnreadCell } from '../types';
import type { HeaderRole } from '../words/sheetWordTable';
import { type Block, createBlock, findNameGroups, isMirrored, mirrorBlock } from './block';
import { splitDaysByWeek, splitPeopleByWeek, type UntitledTable } from './captions';
import { findAxisBands } from './dayAxis';
import { type DaySpan, listDaySpans } from './daySpans';
import { findEveningCells, readAsEvening } from './eveningHours';
import { numberNamesakes } from './namesakes';
import { listPersonLines, type PersonLines } from './personLines';
import { inferEdgeRoles, listPositionRoles } from './positionRoles';
import { readSlot, type SlotCell } from './readSlot';

/** Adds `records` to a running total, and refuses the file as soon as it passes the limit. */
type EntryCounter = (records: readonly TableRecord[]) => void;

const SLOT_ROLES: readonly (HeaderRole | undefined)[] = [undefined, 'start', 'end', 'shift'];

function listRecords(
  { person, lines }: PersonLines,
  spans: readonly DaySpan[],
  positionRoles: readonly (HeaderRole | undefined)[],
  eveningCells: ReadonlySet<Cell>,
  reader: CellReader,
): TableRecord[] {
  const lineRoles = inferEdgeRoles(lines.map(({ role }) => role));
  return spans.flatMap(({ day, positions }) => {
    const slot = new Map<Cell, SlotCell>();
    for (const [index, { line }] of lines.entries()) {
      for (const position of positions) {
        const cell = line[position];
        if (cell && cell !== person.cell && !slot.has(cell))
          slot.set(cell, { cell, role: lineRoles[index] ?? positionRoles[position] });
      }
    }
    enforceLimit('tooManyInDay', slot.size);
    return slot.size === 0
      ? []
      : readSlot([...slot.values()], reader).map((located) => ({
          cell: located.cell,
          entry: eveningCells.has(located.cell) ? readAsEvening(located, reader) : located.entry,
          person,
          day,
        }));
  });
}

/** The positions among or next to the days whose header is neither a day nor a known word: a mistyped day. */
function listUnrecognizedPositions({ band }: Block, spans: readonly DaySpan[], reader: CellReader): number[] {
  const dayPositions = new Set(spans.flatMap(({ positions }) => positions));
  const [first = 0, last = 0] = [spans[0]?.positions[0], spans.at(-1)?.positions.at(-1)];
  return [...(band[0] ?? []).keys()].filter(
    (position) =>
      position >= first - 1 &&
      position <= last + 1 &&
      !dayPositions.has(position) &&
      listCells(band.map((line) => line[position])).some(
        ({ text }) => !reader.matchWords(text).role && !hasCodeShape(text),
      ),
  );
}

/** Unknown codes do not count, since a sheet that is full of them may be a summary, which is skipped. */
function createEntryCounter(): EntryCounter {
  let entryCount = 0;
  return (records) => {
    entryCount += records.filter(({ entry }) => entry.kind !== 'unknown').length;
    enforceLimit('tooManyShifts', entryCount);
  };
}

function readBlock(block: Block, countEntries: EntryCounter, reader: CellReader): UntitledTable | null {
  const nameGroups = findNameGroups(block, reader);
  const [firstGroup] = nameGroups;
  if (!firstGroup) return null;
  if (isMirrored(block, firstGroup[0] ?? 0, reader))
    return readBlock(mirrorBlock(block), countEntries, reader);
  const allNamePositions = new Set(nameGroups.flat());
  const spans = listDaySpans(block, (position) => allNamePositions.has(position), reader);
  const unrecognizedPositions = listUnrecognizedPositions(block, spans, reader).filter(
    (position) => !allNamePositions.has(position),
  );
  const positionRoles = listPositionRoles(block, reader);
  const eveningCells = findEveningCells(block, firstGroup[0] ?? 0, reader);
  const spansByGroup = groupBy(
    spans,
    ({ positions: [first = 0] }) => nameGroups.filter(([start = 0]) => start < first).at(-1) ?? firstGroup,
  );

  const parts = [...spansByGroup].map(([namePositions, groupSpans]) => {
    const dayPositions = groupSpans.map(({ positions }) =>
      narrowByPreferences(positions, [(position) => SLOT_ROLES.includes(positionRoles[position])]),
    );
    // A header that is merged into the next line is no name, and that line is a part of the header.
    const [namePosition = 0] = namePositions;
    const nameHeader = block.band.at(-1)?.[namePosition];
    const body = block.body.filter((line) => !nameHeader || line[namePosition] !== nameHeader);
    const { people, unreadCells } = listPersonLines(body, { namePositions, dayPositions }, reader);
    const unrecognizedCells = people
      .flatMap(({ lines }) => lines)
      .flatMap(({ line }) => listCells(unrecognizedPositions.map((position) => line[position])))
      .filter(({ text }) => isKnownEntry(text, reader))
      .map((cell): UnreadCell => ({ cell, reason: 'outsideTable' }));
    return {
      records: people.flatMap((person) => {
        const records = listRecords(person, groupSpans, positionRoles, eveningCells, reader);
        countEntries(records);
        return records;
      }),
      unreadCells: [...unreadCells, ...unrecognizedCells],
    };
  });
  return {
    days: spans.map(({ day }) => day),
    isSequence: true,
    records: parts.flatMap(({ records }) => records),
    unreadCells: parts.flatMap(({ unreadCells }) => unreadCells),
  };
}

/** The blocks of a sheet that has people down and days across, or days down and people across. */
export function readMatrix(
  rows: readonly Line[],
  layout: 'peopleDown' | 'daysDown',
  minDayCount: number,
  reader: CellReader,
): Table[] {
  const hasDaysDown = layout === 'daysDown';
  const lines = hasDaysDown ? transposeLines(rows) : rows;
  const bands = findAxisBands(lines, minDayCount, reader);
  const entryCells = new Set<Cell>();
  const countEntries = createEntryCounter();
  return bands.flatMap(({ from, to }, index) => {
    const hasDaysOnRight = hasDaysDown && index === 0 && to === lines.length - 1;
    const bodyLines = hasDaysOnRight ? lines.slice(0, from) : lines.slice(to + 1, bands[index + 1]?.from);
    const table = readBlock(
      createBlock(lines[from - 1] ?? [], lines.slice(from, to + 1), bodyLines, reader),
      countEntries,
      reader,
    );
    if (!table) return [];
    for (const { cell } of table.records) entryCells.add(cell);
    const splitByWeek = hasDaysDown ? splitDaysByWeek : splitPeopleByWeek;
    const weeks = splitByWeek(table, { rows, band: lines.slice(from, to + 1), entryCells }, reader);
    weeks.forEach(numberNamesakes);
    return weeks;
  });
}
