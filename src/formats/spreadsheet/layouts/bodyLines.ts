import { type CellReader, isAmount, isKnownEntry } from '../cells/cellReader';
import { isErrorValue } from '../cells/readEntry';
import { type Cell, type Line, listCells } from '../grid/grid';
import { enforceLimit } from '../limits';
import type { TablePerson } from '../types';
import type { HeaderRole } from '../words/sheetWordTable';
import { isNameRole, readPerson } from './names';
import { isEdgeRole } from './readSlot';

export interface BlockShape {
  namePositions: readonly number[];
  /** The positions of each day, without those of totals and notes. */
  dayPositions: readonly (readonly number[])[];
}

export interface BodyLine {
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

export function areAmounts(cells: readonly Cell[], reader: CellReader): boolean {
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

/** Counts the texts that `describeLines` would parse, since parsing up to the limit takes seconds. */
function enforceTextLimit(lines: readonly Line[], { dayPositions }: BlockShape): void {
  const positions = dayPositions.flat();
  const texts = new Set<string>();
  for (const line of lines) {
    for (const position of positions) {
      const text = line[position]?.text;
      if (text !== undefined && !texts.has(text) && !isAmount(text)) texts.add(text);
    }
    enforceLimit('tooManyTexts', texts.size);
  }
}

export function describeLines(lines: readonly Line[], shape: BlockShape, reader: CellReader): BodyLine[] {
  enforceTextLimit(lines, shape);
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
        (cellsByDay.every((cells) => cells.filter(({ text }) => reader.readTime(text)).length < 2) ||
          valueCells.every(({ text }) => text.length === 1)),
    };
  });
}
