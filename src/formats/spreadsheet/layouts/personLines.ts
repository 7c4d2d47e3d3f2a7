import { isShiftName } from '../../../requests/find/presets/scanShiftNames';
import { toNameKey } from '../../../schedule/names';
import { type CellReader, hasCodeShape, isAmount, isKnownCode, isKnownEntry } from '../cells/cellReader';
import { findCodeKey } from '../cells/findCodeKey';
import { type Cell, joinTexts, type Line, listCells } from '../grid/grid';
import type { TablePerson, UnreadCell } from '../types';
import type { HeaderRole } from '../words/sheetWordTable';
import { toWordKey } from '../words/sheetWords';
import { areAmounts, type BlockShape, type BodyLine, describeLines } from './bodyLines';
import { isEdgeRole } from './readSlot';

/** A line of a legend has a code and at most its name, start and end. */
const MAX_LEGEND_CELL_COUNT = 3;

export interface PersonLines {
  person: TablePerson;
  /** `role` is set for a line that is labelled as the starts, the ends or the hours. */
  lines: { line: Line; role: HeaderRole | undefined }[];
}

/** A total, or the headcount of a shift. A name that only contains such a word needs numbers after it. */
function isSummary({ labelCells, person, dayCells, hasOnlyAmounts }: BodyLine, reader: CellReader): boolean {
  const hasTotalWord = ({ text }: Cell): boolean => reader.matchWords(text).partial.includes('total');
  if (!person) return labelCells.some(hasTotalWord);
  if (hasTotalWord(person.cell)) return dayCells.length === 0 || areAmounts(dayCells, reader);
  const { text } = person.cell;
  return (
    hasOnlyAmounts && (isKnownCode(text, reader) || isShiftName(toWordKey(text), reader.context.languages))
  );
}

function isLegendHeading({ line }: BodyLine, reader: CellReader): boolean {
  const [heading = ''] = (listCells(line)[0]?.text ?? '').split(/[:：]/);
  const roles = listCells(line).map(({ text }) => reader.matchWords(text).exactRole);
  // "Shift, Start, End" heads a table of codes.
  const isCodeTable = roles.filter(isEdgeRole).join() === 'start,end';
  return isCodeTable || reader.matchWords(heading).exact.includes('legend');
}

/** The lines of people, without totals, titles and legends. Null stands for a line that ends a person's lines. */
function removeOtherLines(body: readonly BodyLine[], reader: CellReader): (BodyLine | null)[] {
  const usedTexts = new Set(body.flatMap(({ dayCells }) => dayCells.map(({ text }) => text)));
  const usedCodes = new Set([...usedTexts].filter(hasCodeShape).map(toNameKey));
  const isCode = ({ cell }: TablePerson): boolean => {
    // "M: Morning" is a code with its definition.
    const [text = ''] = cell.text.split(/ ?[:：]| [-–] /);
    // "Shift A" is the code A, but Ed is not the code ED.
    const isUsedCode = usedCodes.has(toNameKey(text))
      ? usedTexts.has(text)
      : findCodeKey(text, usedCodes, reader) !== undefined;
    return isKnownCode(text, reader) || isUsedCode;
  };
  const lastPersonIndex = body.findLastIndex(
    ({ person, dayCells }) => person !== null && dayCells.length > 0 && !isCode(person),
  );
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
function hasGapBetween(first: Line, second: Line): boolean {
  return second.every((cell, position) => {
    const other = first[position];
    return !cell || !other || cell.row - other.row + (cell.column - other.column) > 1;
  });
}

function groupLines(body: readonly (BodyLine | null)[]): BodyLine[][] {
  const lastNamedIndex = body
    .map((bodyLine) => Boolean(bodyLine?.person && bodyLine.dayCells.length > 0))
    .lastIndexOf(true);
  const earlierLines = body
    .slice(0, lastNamedIndex)
    .filter((bodyLine) => bodyLine !== null)
    .filter(({ dayCells }) => dayCells.length > 0);
  const hasSimilarEarlierLine = ({ role, hasOnlyAmounts }: BodyLine): boolean =>
    earlierLines.length === 0 ||
    (!role && !hasOnlyAmounts) ||
    earlierLines.some((other) => !other.person && other.role === role);
  const groups: BodyLine[][] = [];
  body.forEach((bodyLine, index) => {
    if (!bodyLine) return;
    const { person, role, line } = bodyLine;
    const previous = body[index - 1];
    const group = previous ? groups.at(-1) : undefined;
    const owner = group?.[0]?.person;
    // After the last person, a line is theirs if it touches their line and the others have one like it.
    const isFooter =
      !person &&
      index > lastNamedIndex &&
      !isEdgeRole(role) &&
      (hasGapBetween(previous?.line ?? [], line) || !hasSimilarEarlierLine(bodyLine));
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
