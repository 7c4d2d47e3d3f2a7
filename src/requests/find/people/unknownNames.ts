import { isInList } from '../../words/lexicon';
import { type Candidate, spansOverlap } from '../candidates';
import { isSpacedScript, type Word } from '../splitText';
import { isKnownName, type NameScanner, sliceFolded, type UnknownName } from './nameScanner';
import { listSpacedNames } from './spacedNames';
import { listChineseNames, listJapaneseOrKoreanNames } from './unspacedNames';

/** The score of a form that hardly anything but a name has. */
const SURE_SCORE = 3;

/** The words, and the parts of unspaced words, that no mention covers. */
function listFreeWords({ text }: NameScanner, selected: readonly Candidate[]): Word[] {
  return text.words.flatMap((word) => {
    const covered = selected.filter((candidate) => spansOverlap(candidate, word));
    if (covered.length === 0) return [word];
    if (word.script !== 'han') return [];
    const starts = [word.start, ...covered.map((candidate) => candidate.end)];
    return starts.flatMap((start, index) => {
      const end = covered[index]?.start ?? word.end;
      return start < end ? [{ ...word, start, end, text: text.folded.slice(start, end) }] : [];
    });
  });
}

function listNamesInWord(scanner: NameScanner, word: Word): UnknownName[] {
  if (isSpacedScript(word.script)) return listSpacedNames(scanner, word);
  return word.script === 'han' && scanner.isChinese
    ? listChineseNames(scanner, word)
    : listJapaneseOrKoreanNames(scanner, word);
}

/** "O'Shea", "عبد السلام" */
function includeParticle({ text, lexicons, languages }: NameScanner, name: UnknownName): UnknownName {
  const previous = text.wordAt[name.start - 2];
  const separator = text.folded[name.start - 1];
  if (
    separator === ' ' &&
    previous?.script === 'arabic' &&
    isInList('nameParticles', previous.text, lexicons)
  ) {
    return { ...name, start: previous.start, score: 2 * SURE_SCORE };
  }
  const isInitial =
    separator === "'" && previous?.isCapitalized && previous.text.length === 1 && languages[0] === 'en';
  return isInitial ? { ...name, start: previous.start } : name;
}

function isSurnameOf(scanner: NameScanner, first: UnknownName, second: UnknownName): boolean {
  const { text, languages } = scanner;
  if (second.start !== first.end + 1 || !/[ '-]/.test(text.folded.charAt(first.end))) return false;
  const areCapitalized = [first, second].every(({ start }) => text.wordAt[start]?.isCapitalized);
  if (!areCapitalized || !scanner.hasCapitals) return false;
  // In German the second word is more likely a noun.
  if (languages[0] === 'de' && !isKnownName(scanner, sliceFolded(scanner, second))) return false;
  return second.score > 0 && (first.score >= SURE_SCORE || isKnownName(scanner, sliceFolded(scanner, first)));
}

/** "Carl" and "Jones" → "Carl Jones" */
function joinFullNames(scanner: NameScanner, names: readonly UnknownName[]): UnknownName[] {
  const joined: UnknownName[] = [];
  for (const name of names.map((part) => includeParticle(scanner, part))) {
    const previous = joined.at(-1);
    if (previous && isSurnameOf(scanner, previous, name)) {
      joined[joined.length - 1] = { start: previous.start, end: name.end, score: SURE_SCORE };
    } else {
      joined.push(name);
    }
  }
  return joined;
}

/** Every span outside `selected` that has the form of a name. */
export function listUnknownNames(scanner: NameScanner, selected: readonly Candidate[]): UnknownName[] {
  const names = listFreeWords(scanner, selected).flatMap((word) => listNamesInWord(scanner, word));
  return joinFullNames(scanner, names);
}
