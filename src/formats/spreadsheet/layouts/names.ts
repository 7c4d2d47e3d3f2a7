import { narrowByPreferences } from '../../../requests/narrowByPreferences';
import { isInVocabulary } from '../../../requests/words/vocabulary';
import { normalizeName, validateName } from '../../../schedule/names';
import { type CellReader, isKnownEntry } from '../cells/cellReader';
import { joinTexts, type Line, listCells } from '../grid/grid';
import type { TablePerson } from '../types';
import type { HeaderRole } from '../words/sheetWordTable';
import { splitWords } from '../words/sheetWords';

/** A column, or in a sheet with days down a row, that may hold the names. */
export interface NameCandidate {
  position: number;
  role: HeaderRole | undefined;
  cells: Line;
}

const NAME_ROLES: readonly (HeaderRole | undefined)[] = ['name', 'firstName', 'surname'];
/** Judging a text as a name runs every cell parser, and the first lines already show where the names are. */
const SAMPLE_LINE_COUNT = 60;

export function isNameRole(role: HeaderRole | undefined): boolean {
  return NAME_ROLES.includes(role);
}

function isPossibleName(text: string, reader: CellReader): boolean {
  return (
    /\p{L}/u.test(text) &&
    !/^\S{0,4}\d+$/.test(text) &&
    validateName(text) === null &&
    !reader.matchWords(text).exactRole &&
    !isKnownEntry(text, reader) &&
    !reader.readTime(text) &&
    reader.readDayLabel(text)?.isWeak !== false
  );
}

export function listPossibleNames(cells: Line, reader: CellReader): string[] {
  return [...new Set(listCells(cells).map(({ text }) => text))].filter((text) =>
    isPossibleName(text, reader),
  );
}

function hasPossibleName({ cells }: NameCandidate, reader: CellReader): boolean {
  return cells.slice(0, SAMPLE_LINE_COUNT).some((cell) => cell && isPossibleName(cell.text, reader));
}

/** The position of the names, or those of first name and surname. Without a header it has the most distinct names. */
export function findNamePositions(candidates: readonly NameCandidate[], reader: CellReader): number[] {
  const [onlyCandidate, ...otherCandidates] = candidates;
  // A single candidate needs no score, which would parse every sampled name.
  if (onlyCandidate && otherCandidates.length === 0 && hasPossibleName(onlyCandidate, reader))
    return [onlyCandidate.position];

  const isKnownName = (text: string): boolean =>
    splitWords(text).some((word) => isInVocabulary('names', word, reader.context.languages));
  const ranked = candidates
    .map((candidate) => {
      const names = listPossibleNames(candidate.cells.slice(0, SAMPLE_LINE_COUNT), reader);
      // Ids and number plates differ only in their numbers.
      const distinctCount = new Set(names.map((name) => name.replace(/\d{3,}/g, ''))).size;
      return { ...candidate, score: distinctCount + names.filter(isKnownName).length };
    })
    .filter(
      ({ score, role, cells }) =>
        score > 0 || (isNameRole(role) && listCells(cells).some(({ text }) => !reader.readDayLabel(text))),
    )
    .sort((first, second) => second.score - first.score);
  const [best] = narrowByPreferences(ranked, [
    // After unheaded names, numbers under "Staff present" are a count.
    ({ score, position }) => score > 0 || !ranked.some((other) => !other.role && other.position < position),
    ({ role }) => isNameRole(role),
    ({ role }) => role !== 'note' && role !== 'total',
    ({ role, score }) => role !== 'detail' && score * 2 >= (ranked[0]?.score ?? 0),
  ]);
  if (!best) return [];
  const parts = ranked.filter(
    (other) =>
      other === best ||
      (isNameRole(best.role) &&
        isNameRole(other.role) &&
        other.score > 0 &&
        (other.role !== 'name' || best.role !== 'name')),
  );
  // Beside both a first name and a surname, a "name" column repeats them.
  const isSplit = ['firstName', 'surname'].every((role) => parts.some((part) => part.role === role));
  return parts
    .filter(({ role }) => !isSplit || role !== 'name')
    .map(({ position }) => position)
    .sort((first, second) => first - second);
}

export function readPerson(nameCells: Line, reader: CellReader): TablePerson | null {
  const [cell] = listCells(nameCells);
  if (!cell) return null;
  const name = normalizeName(joinTexts(nameCells));
  const isVacancy = reader.matchWords(name.replace(/\s*([(\d]|- ).*/, '')).exact.includes('vacancy');
  return { cell, name: isVacancy ? null : name, namesakeIndex: 0 };
}
