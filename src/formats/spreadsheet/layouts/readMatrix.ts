import { narrowByPreferences } from '../../../requests/narrowByPreferences';
import { groupBy } from '../../../schedule/groupBy';
import { toNameKey } from '../../../schedule/names';
import { type CellReader, isKnownEntry } from '../cells/cellReader';
import { rangesOverlap } from '../cells/ranges';
import { type Cell, type Line, listCells, transposeLines } from '../grid/grid';
import { enforceLimit } from '../limits';
import type { Table, TableRecord } from '../types';
import type { HeaderRole } from '../words/sheetWordTable';
import { addCaptions, splitAtWeekTitles } from './captions';
import { findAxisBands } from './dayAxis';
import { type DaySpan, listDaySpans } from './daySpans';
import { findNamePositions, isNameRole, listPossibleNames, type NameCandidate } from './names';
import { listPersonLines, type PersonLines } from './personLines';
import { isEdgeRole, listRanges, readSlot, type SlotCell } from './readSlot';

const MAX_SUBHEADER_COUNT = 2;
const SLOT_ROLES: readonly (HeaderRole | undefined)[] = [undefined, 'start', 'end', 'shift'];

/** A header of days and the lines up to the next one. With days down, its lines are the sheet's columns. */
interface Block {
  lineAbove: Line;
  band: Line[];
  /** "Start", "Finish" and "Hours" under each day. */
  subheaders: Line[];
  body: Line[];
}

function countSubheaders(lines: readonly Line[], reader: CellReader): number {
  const isSubheader = (line: Line): boolean => {
    const texts = listCells(line).map(({ text }) => text);
    const headerCount = texts.filter(
      (text) => reader.matchWords(text).role && !isKnownEntry(text, reader) && text.length > 1,
    ).length;
    const roles = texts.map((text) => reader.matchWords(text).role);
    return (
      headerCount * 2 > texts.length &&
      headerCount > 1 &&
      roles.some((role) => isEdgeRole(role) || role === 'hours' || role === 'shift' || isNameRole(role))
    );
  };
  return lines.slice(0, MAX_SUBHEADER_COUNT).map(isSubheader).lastIndexOf(true) + 1;
}

function listNameCandidates(
  { lineAbove, band, subheaders, body }: Block,
  reader: CellReader,
): NameCandidate[] {
  const isDayAt = (position: number): boolean =>
    band.some((line) => {
      const label = reader.readDayLabel(line[position]?.text ?? '');
      // The corner may hold a title with a date: "w/c 1 March".
      return (
        label &&
        (position > 0 ||
          (label.remainder === '' &&
            label.dayFirst.day !== reader.readDayLabel(line[1]?.text ?? '')?.dayFirst.day))
      );
    });
  const dayFlags = (band[0] ?? []).map((_, position) => isDayAt(position));
  const [firstDay, lastDay] = [dayFlags.indexOf(true), dayFlags.lastIndexOf(true)];
  return [...dayFlags.keys()]
    .filter((position) => position === 0 || position < firstDay || position > lastDay)
    .map((position) => {
      const roles = listCells([...subheaders, ...band].map((line) => line[position])).map(({ text }) =>
        /\d/.test(text) ? undefined : reader.matchWords(text).role,
      );
      const nearbyRoles = listCells([lineAbove[position], body[0]?.[position]]).map(
        ({ text }) => reader.matchWords(text).exactRole,
      );
      const role = roles.find(isNameRole) ?? roles.find(Boolean) ?? nearbyRoles.find(Boolean);
      return {
        position,
        role,
        cells: body
          .map((line) => line[position])
          .filter((cell) => !band.some((line) => line[position] === cell)),
      };
    });
}

/** Blocks side by side repeat the names, perhaps in another order. */
function findRepeatedNamePositions(
  { band, body }: Block,
  namePosition: number,
  reader: CellReader,
): number[] {
  const names = new Set(
    listPossibleNames(
      body.map((line) => line[namePosition]),
      reader,
    ),
  );
  return [...(band[0] ?? []).keys()].filter((position) => {
    if (
      position <= namePosition ||
      band.some((line) => reader.readDayLabel(line[position]?.text ?? '')?.remainder === '')
    )
      return false;
    const repeatedNames = new Set(
      body.map((line) => line[position]?.text ?? '').filter((text) => names.has(text)),
    );
    const repeatsHeader = band.some(
      (line) =>
        line[position] &&
        line[position] !== line[namePosition] &&
        line[position].text === line[namePosition]?.text,
    );
    return repeatsHeader || repeatedNames.size * 2 >= Math.max(names.size, 1);
  });
}

function listPositionRoles({ band, subheaders }: Block, reader: CellReader): (HeaderRole | undefined)[] {
  return (band[0] ?? []).map((_, position) => {
    const subheaderRoles = listCells(subheaders.map((line) => line[position])).map(
      ({ text }) => reader.matchWords(text).role,
    );
    const bandRoles = listCells(band.map((line) => line[position])).map(
      ({ text }) => reader.matchWords(reader.readDayLabel(text)?.remainder ?? text).exactRole,
    );
    return [...subheaderRoles.reverse(), ...bandRoles].find((role) => role && role !== 'date');
  });
}

function listRecords(
  { person, lines }: PersonLines,
  spans: readonly DaySpan[],
  positionRoles: readonly (HeaderRole | undefined)[],
  reader: CellReader,
): TableRecord[] {
  return spans.flatMap(({ day, positions }) => {
    const slot = new Map<Cell, SlotCell>();
    for (const { line, role } of lines) {
      for (const position of positions) {
        const cell = line[position];
        if (cell && cell !== person.cell && !slot.has(cell))
          slot.set(cell, { cell, role: role ?? positionRoles[position] });
      }
    }
    enforceLimit('tooManyInDay', slot.size);
    return slot.size === 0
      ? []
      : readSlot([...slot.values()], reader).map(({ cell, entry }) => ({ cell, entry, person, day }));
  });
}

/** Two lines with one name are one person, unless that person would work two shifts at once. */
function numberNamesakes(recordsByPerson: readonly TableRecord[][]): void {
  const recordsByName = new Map<string, TableRecord[]>();
  const areSimultaneous = (first: TableRecord, second: TableRecord): boolean =>
    first.day === second.day &&
    listRanges(first).some((range) => listRanges(second).some((other) => rangesOverlap(range, other)));
  for (const records of recordsByPerson) {
    const person = records[0]?.person;
    if (!person?.name) continue;
    const earlier = recordsByName.get(toNameKey(person.name)) ?? [];
    const clash = earlier.find((other) => records.some((record) => areSimultaneous(record, other)));
    if (clash) person.namesakeIndex = clash.person.namesakeIndex + 1;
    recordsByName.set(toNameKey(person.name), records);
  }
}

function readBlock(block: Block, reader: CellReader): Omit<Table, 'captions'> | null {
  const namePositions = findNamePositions(listNameCandidates(block, reader), reader);
  const [namePosition] = namePositions;
  if (namePosition === undefined) return null;
  const nameGroups = [namePosition, ...findRepeatedNamePositions(block, namePosition, reader)].map((start) =>
    namePositions.map((position) => position - namePosition + start),
  );
  const allNamePositions = new Set(nameGroups.flat());
  const spans = listDaySpans(
    block.band,
    block.lineAbove,
    (position) => allNamePositions.has(position),
    reader,
  );
  const positionRoles = listPositionRoles(block, reader);
  const spansByGroup = groupBy(
    spans,
    ({ positions: [first = 0] }) => nameGroups.filter(([start = 0]) => start < first).at(-1) ?? namePositions,
  );

  const parts = [...spansByGroup].map(([group, groupSpans]) => {
    const dayPositions = groupSpans.map(({ positions }) =>
      narrowByPreferences(positions, [(position) => SLOT_ROLES.includes(positionRoles[position])]),
    );
    const { people, unreadCells } = listPersonLines(
      block.body,
      { namePositions: group, dayPositions },
      reader,
    );
    const recordsByPerson = people.map((person) => listRecords(person, groupSpans, positionRoles, reader));
    numberNamesakes(recordsByPerson);
    return { records: recordsByPerson.flat(), unreadCells };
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
  const lines = layout === 'peopleDown' ? rows : transposeLines(rows);
  const bands = findAxisBands(lines, minDayCount, reader);
  const entryCells = new Set<Cell>();
  return bands.flatMap(({ from, to }, index) => {
    const band = lines.slice(from, to + 1);
    const below = lines.slice(to + 1, bands[index + 1]?.from);
    const subheaderCount = countSubheaders(below, reader);
    const block = {
      lineAbove: lines[from - 1] ?? [],
      band,
      subheaders: below.slice(0, subheaderCount),
      body: below.slice(subheaderCount),
    };
    const table = readBlock(block, reader);
    if (!table) return [];
    for (const { cell } of table.records) entryCells.add(cell);
    const source = { rows, band, entryCells };
    return layout === 'daysDown'
      ? splitAtWeekTitles(table, source, reader)
      : addCaptions(table, source, reader);
  });
}
