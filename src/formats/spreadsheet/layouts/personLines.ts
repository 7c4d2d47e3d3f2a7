import { getLexicon } from '../../../requests/words/lexicon';
import type { Language } from '../../../schedule/languages';
import { toNameKey } from '../../../schedule/names';
import { type CellReader, hasCodeShape, isAmount, isKnownCode, isKnownEntry } from '../cells/cellReader';
import { isErrorValue } from '../cells/readEntry';
import { type Cell, joinTexts, type Line, listCells } from '../grid/grid';
import type { TablePerson, UnreadCell } from '../types';
import type { HeaderRole } from '../words/sheetWordTable';
import { toWordKey } from '../words/sheetWords';
import { isNameRole, readPerson } from './names';
import { isEdgeRole } from './readSlot';

/** A line of a legend has a code and at most its name, start and end. */
const MAX_LEGEND_CELL_COUNT = 3;

export interface PersonLines {
  person: TablePerson;
  /** `role` is set for a line that is labelled as the starts, the ends or the hours. */
  lines: { line: Line; role: HeaderRole | undefined }[];
}

export interface BlockShape {
  namePositions: readonly number[];
  /** The positions of each day, without those of totals and notes. */
  dayPositions: readonly (readonly number[])[];
}

interface BodyLine {
  line: Line;
  role: HeaderRole | undefined;
  /** Null when the line has no name. */
  person: TablePerson | null;
  labelCells: Cell[];
  dayCells: Cell[];
  /** True when it has only numbers, and no day has two that could be a start and an end. */
  hasOnlyAmounts: boolean;
}

/** "Ana start" beside "Ana end" is one person's two lines. */
function splitRoleSuffix(name: string, reader: CellReader): { name: string; role: HeaderRole } | null {
  const [, stem, suffix] = /^(.*[^\s(:–-])[\s(:–-]+([^\s()]+)\)?$/.exec(name) ?? [];
  const role = suffix ? reader.matchWords(suffix).exactRole : undefined;
  return stem && role && (isEdgeRole(role) || role === 'hours') ? { name: stem, role } : null;
}

function areAmounts(cells: readonly Cell[], reader: CellReader): boolean {
  const texts = cells.map(({ text }) => text).filter((text) => !isErrorValue(text));
  return texts.length > 0 && texts.every((text) => isAmount(text) && !isKnownEntry(text, reader));
}

/** "End" or "Notes" in place of a name. Before whole shifts, "Fin" and "Job" are people. */
function isRowLabel(text: string, dayCells: readonly Cell[], reader: CellReader): boolean {
  const role = reader.matchWords(text).exactRole;
  if (isNameRole(role)) return !/\d$/.test(text);
  if (!isEdgeRole(role) && role !== 'detail' && role !== 'date') return role !== undefined;
  return !dayCells.some((cell) => reader.readEntry(cell.text).kind === 'work' && !reader.readTime(cell.text));
}

function describeLines(lines: readonly Line[], shape: BlockShape, reader: CellReader): BodyLine[] {
  const firstDayPosition = shape.dayPositions.flat()[0] ?? 0;
  const people = lines.map((line) =>
    readPerson(
      shape.namePositions.map((position) => line[position]),
      reader,
    ),
  );
  const suffixed = people.map((person) => splitRoleSuffix(person?.name?.slice(0, 80) ?? '', reader));
  const stems = people.map((person, index) => suffixed[index]?.name ?? person?.name);
  return lines.map((line, index) => {
    const written = people[index] ?? null;
    const split = [stems[index - 1], stems[index + 1]].includes(stems[index]) ? suffixed[index] : null;
    const labelCells = listCells([
      ...line.slice(0, firstDayPosition).slice(Math.max(0, (shape.namePositions[0] ?? 0) - 2)),
      written?.cell,
    ]);
    const cellsByDay = shape.dayPositions.map((positions) =>
      listCells(positions.map((position) => line[position])).filter((cell) => !labelCells.includes(cell)),
    );
    const dayCells = listCells(cellsByDay.flat());
    const valueCells = dayCells.filter(
      ({ text }) => isAmount(text) || reader.readEntry(text).kind !== 'blank',
    );
    const isLabel = written !== null && isRowLabel(written.cell.text, valueCells, reader);
    const labelRoles = labelCells
      .filter((cell) => isLabel || cell !== written?.cell)
      .map(({ text }) => reader.matchWords(text).exactRole);
    return {
      line,
      role: split?.role ?? labelRoles.find(isEdgeRole) ?? labelRoles.find(Boolean),
      person: written && !isLabel ? { ...written, name: split?.name ?? written.name } : null,
      labelCells,
      dayCells: valueCells,
      hasOnlyAmounts:
        areAmounts(valueCells, reader) &&
        (cellsByDay.every((cells) => cells.length < 2) || valueCells.every(({ text }) => text.length === 1)),
    };
  });
}

/** A total, or the headcount of a shift. A name that only contains such a word needs numbers after it. */
function isSummary({ labelCells, person, dayCells, hasOnlyAmounts }: BodyLine, reader: CellReader): boolean {
  const hasTotalWord = ({ text }: Cell): boolean => reader.matchWords(text).partial.includes('total');
  if (!person) return labelCells.some(hasTotalWord);
  if (hasTotalWord(person.cell)) return dayCells.length === 0 || areAmounts(dayCells, reader);
  const { text } = person.cell;
  const isShiftName = (language: Language): boolean =>
    getLexicon(language).shiftNameByPhrase.has(toWordKey(text));
  return hasOnlyAmounts && (isKnownCode(text, reader) || reader.context.languages.some(isShiftName));
}

function isLegendHeading({ line }: BodyLine, reader: CellReader): boolean {
  const [heading = ''] = (listCells(line)[0]?.text ?? '').split(/[:：]/);
  return reader.matchWords(heading).exact.includes('legend');
}

/** The lines of people, without totals, titles and legends. Null stands for a line that ends a person's lines. */
function removeOtherLines(body: readonly BodyLine[], reader: CellReader): (BodyLine | null)[] {
  const usedTexts = new Set(body.flatMap(({ dayCells }) => dayCells.map(({ text }) => text)));
  const isCode = ({ cell: { text } }: TablePerson): boolean =>
    isKnownCode(text, reader) || (usedTexts.has(text) && hasCodeShape(text));
  const lastPersonIndex = body
    .map(({ person, dayCells }) => person !== null && dayCells.length > 0 && !isCode(person))
    .lastIndexOf(true);
  let hasPeople = false;
  let isInLegend = false;
  return body.map((bodyLine, index) => {
    const { person, dayCells } = bodyLine;
    if (isLegendHeading(bodyLine, reader)) {
      isInLegend = hasPeople;
      return null;
    }
    if (isSummary(bodyLine, reader)) return null;
    if (!person) return isInLegend || joinTexts(dayCells).includes(' = ') ? null : bodyLine;

    const isShort = dayCells.length <= MAX_LEGEND_CELL_COUNT;
    const hasEntries = dayCells.some(({ text }) => isKnownEntry(text, reader));
    const isLegendLine = isInLegend
      ? isShort || isCode(person)
      : index > lastPersonIndex && isCode(person) && (isShort || !hasEntries);
    if (isLegendLine || /.=/.test(person.cell.text)) return null;
    hasPeople ||= dayCells.length > 0;
    return bodyLine;
  });
}

/** True when an empty row or column lies between the two lines. */
function areApart(first: Line, second: Line): boolean {
  return second.every((cell, position) => {
    const other = first[position];
    return !cell || !other || cell.row - other.row + (cell.column - other.column) > 1;
  });
}

function groupLines(body: readonly (BodyLine | null)[]): BodyLine[][] {
  const lastNamedIndex = body
    .map((bodyLine) => Boolean(bodyLine?.person && bodyLine.dayCells.length > 0))
    .lastIndexOf(true);
  const rolesAmongPeople = new Set([
    undefined,
    ...body.slice(0, lastNamedIndex).map((bodyLine) => bodyLine?.role),
  ]);
  const groups: BodyLine[][] = [];
  body.forEach((bodyLine, index) => {
    if (!bodyLine) return;
    const { person, role, line } = bodyLine;
    const previous = body[index - 1];
    const group = previous ? groups.at(-1) : undefined;
    const owner = group?.[0]?.person;
    // After the last person, a line is theirs if it touches their line and the others have one like it.
    const isFooter =
      index > lastNamedIndex &&
      !isEdgeRole(role) &&
      (areApart(previous?.line ?? [], line) || !rolesAmongPeople.has(role));
    const continuesGroup = person
      ? person.cell === owner?.cell ||
        (role !== undefined &&
          role !== 'start' &&
          toNameKey(person.name ?? '') === toNameKey(owner?.name ?? ''))
      : !isFooter;
    if (group && owner && continuesGroup) group.push(bodyLine);
    else groups.push([bodyLine]);
  });
  return groups;
}

/** Sorts the lines under a header into people. A line without a name continues the person above it. */
export function listPersonLines(
  lines: readonly Line[],
  shape: BlockShape,
  reader: CellReader,
): { people: PersonLines[]; unreadCells: UnreadCell[] } {
  const groups = groupLines(removeOtherLines(describeLines(lines, shape, reader), reader));
  const namedLines = groups.flat().filter(({ person, dayCells }) => person && dayCells.length > 0);
  const usesNumericCodes =
    namedLines.filter(({ dayCells }) => dayCells.some(({ text }) => isAmount(text))).length * 2 >
    namedLines.length;
  const people: PersonLines[] = [];
  const unreadCells: UnreadCell[] = [];
  for (const [first, ...others] of groups) {
    if (!first) continue;
    const { person, role, dayCells, hasOnlyAmounts } = first;
    if (!person) {
      const isLegend = dayCells[0] !== undefined && !isKnownEntry(dayCells[0].text, reader);
      const entryCells = role || isLegend ? [] : dayCells.filter(({ text }) => isKnownEntry(text, reader));
      unreadCells.push(...entryCells.map((cell): UnreadCell => ({ cell, reason: 'noName' })));
    } else if (hasOnlyAmounts && others.length === 0 && !usesNumericCodes) {
      unreadCells.push({ cell: person.cell, reason: 'onlyNumbers' });
    } else {
      // Numbers under single times are the ends. Under ranges or codes they are the hours worked.
      const hasStarts = dayCells.some(({ text }) => reader.readTime(text) && !isKnownEntry(text, reader));
      const kept = others.filter(
        (other, index) => other.role ?? (!other.hasOnlyAmounts || (hasStarts && index < 3)),
      );
      people.push({
        person,
        lines: [{ line: first.line, role: isEdgeRole(role) ? role : undefined }, ...kept],
      });
    }
  }
  return { people, unreadCells };
}
