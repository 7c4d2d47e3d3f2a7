import { type CellReader, isKnownEntry } from '../cells/cellReader';
import { type Line, listCells } from '../grid/grid';
import { isDescending, listLabels } from './dayAxis';
import { listDayLines } from './dayLines';
import { findNamePositions, isNameRole, listPossibleNames, type NameCandidate } from './names';
import { isEdgeRole } from './readSlot';

const MAX_SUBHEADER_COUNT = 2;

/** A header of days and the lines up to the next one. With days down, its lines are the sheet's columns. */
export interface Block {
  lineAbove: Line;
  band: Line[];
  /** The band with only its days. */
  dayLines: Line[];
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
    // "Night shift" may be a person's entry.
    const hasShiftHeader = texts.some((text) => reader.matchWords(text).exact.includes('shift'));
    return (
      headerCount * 2 > texts.length &&
      headerCount > 1 &&
      (hasShiftHeader || roles.some((role) => isEdgeRole(role) || role === 'hours' || isNameRole(role)))
    );
  };
  const titleCount = Math.max(
    0,
    lines.findIndex((line) => listCells(line).length > 1),
  );
  return (
    lines
      .slice(0, titleCount + MAX_SUBHEADER_COUNT)
      .map(isSubheader)
      .lastIndexOf(true) + 1
  );
}

export function createBlock(
  lineAbove: Line,
  band: Line[],
  linesBelow: readonly Line[],
  reader: CellReader,
): Block {
  const subheaderCount = countSubheaders(linesBelow, reader);
  return {
    lineAbove,
    band,
    dayLines: listDayLines(band, reader),
    subheaders: linesBelow.slice(0, subheaderCount),
    body: linesBelow.slice(subheaderCount),
  };
}

/** True for a block that is typed from right to left: the names come last, after days that run backwards. */
export function isMirrored({ dayLines }: Block, namePosition: number, reader: CellReader): boolean {
  return dayLines.some(
    (line) => !line.slice(namePosition).some(Boolean) && isDescending(listLabels(line, reader)),
  );
}

export function mirrorBlock({ lineAbove, band, dayLines, subheaders, body }: Block): Block {
  const reverseLine = (line: Line): Line => [...line].reverse();
  return {
    lineAbove: reverseLine(lineAbove),
    band: band.map(reverseLine),
    dayLines: dayLines.map(reverseLine),
    subheaders: subheaders.map(reverseLine),
    body: body.map(reverseLine),
  };
}

function listNameCandidates(
  { lineAbove, band, dayLines, subheaders, body }: Block,
  reader: CellReader,
): NameCandidate[] {
  const dayFlags = (band[0] ?? []).map((_, position) => dayLines.some((line) => line[position]));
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
      // A total above the header is the last line of the previous block.
      const role =
        roles.find(isNameRole) ??
        roles.find(Boolean) ??
        nearbyRoles.find((other) => other && other !== 'total');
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
  { band, dayLines, body }: Block,
  namePosition: number,
  reader: CellReader,
): number[] {
  const nameCells = body.map((line) => line[namePosition]);
  const nameTexts = new Set(nameCells.map((cell) => cell?.text));
  const repeatsNames = (position: number): boolean => {
    const repeatedCells = body.map((line) => line[position]).filter((cell) => nameTexts.has(cell?.text));
    const repeatedCount = listPossibleNames(repeatedCells, reader).length;
    return repeatedCount > 0 && repeatedCount * 2 >= listPossibleNames(nameCells, reader).length;
  };
  return [...(band[0] ?? []).keys()].filter((position) => {
    if (position <= namePosition || dayLines.some((line) => line[position])) return false;
    const repeatsHeader = band.some(
      (line) =>
        line[position] &&
        line[position] !== line[namePosition] &&
        line[position].text === line[namePosition]?.text,
    );
    return repeatsHeader || repeatsNames(position);
  });
}

/** The positions of the names, once for each time that the block has them. Empty when it has none. */
export function findNameGroups(block: Block, reader: CellReader): number[][] {
  const positions = findNamePositions(listNameCandidates(block, reader), reader);
  const [first] = positions;
  if (first === undefined) return [];
  return [
    first,
    ...findRepeatedNamePositions(block, first, reader).filter((start) => !positions.includes(start)),
  ].map((start) => positions.map((position) => position - first + start));
}
