import type { Span } from '../../mentions';
import { isInList } from '../../words/lexicon';
import { isInVocabulary } from '../../words/vocabulary';
import { isSentenceStart, isSpacedScript, type Word } from '../splitText';
import {
  findTitleEnd,
  isKnownName,
  isNameEnd,
  isOrdinaryWord,
  listNameSpans,
  type NameScanner,
} from './nameScanner';

/** A span of the folded text that could be a name, and how much its own form suggests that. */
export interface UnknownName extends Span {
  score: number;
}

const MAX_NAME_LENGTHS: Partial<Record<Word['script'], number>> = {
  han: 5,
  hangul: 5,
  hiragana: 5,
  katakana: 10,
};

function sliceFolded({ text }: NameScanner, { start, end }: Span): string {
  return text.folded.slice(start, end);
}

/** The word without its prefix or particle, when a list knows what is left. Null when that is an ordinary word. */
function findNameInWord(scanner: NameScanner, word: Word): Span | null {
  const spans = listNameSpans(scanner, word);
  const knownName = spans.find((span) => isKnownName(scanner, sliceFolded(scanner, span)));
  if (knownName) return knownName;
  return !word.isCapitalized &&
    spans.some((span) => span.end - span.start > 2 && isOrdinaryWord(scanner, sliceFolded(scanner, span)))
    ? null
    : word;
}

function readSpacedWord(scanner: NameScanner, word: Word): UnknownName[] {
  const { text, languages } = scanner;
  const isProperNoun = word.isCapitalized && !isSentenceStart(text, word.start) && languages[0] !== 'de';
  if (word.text.length < 2 || /\d/.test(text.folded.charAt(word.start - 1))) return [];
  if (isOrdinaryWord(scanner, word.text)) {
    const isTitle =
      isInList('titles', word.text, scanner.lexicons) ||
      isInList('trailingTitles', word.text, scanner.lexicons);
    return isProperNoun && !isTitle ? [{ ...word, score: 0.5 }] : [];
  }
  // The ending of "Ali'nin" or "we'll"
  if (
    text.folded[word.start - 1] === "'" &&
    (text.wordAt[word.start - 2]?.text.length ?? 2) > 1 &&
    !word.isCapitalized
  )
    return [];
  const span = findNameInWord(scanner, word);
  if (!span) return [];
  const hasCase = word.text !== word.text.toUpperCase();
  const caseScore = isProperNoun ? 3 : word.isCapitalized ? 1.5 : hasCase && scanner.hasCapitals ? -2 : 0;
  const isUnlikely =
    word.text.length > 9 ||
    (word.script === 'arabic' && word.text.includes('ال') && !word.text.startsWith('عبد'));
  return [{ start: span.start, end: span.end, score: caseScore + (isUnlikely ? -1.5 : 0) }];
}

/** A Japanese or Korean name is a run of one script, up to an honorific or a particle. */
function readUnspacedWord(scanner: NameScanner, word: Word): UnknownName[] {
  const lengths = Array.from(
    { length: Math.min(word.text.length, MAX_NAME_LENGTHS[word.script] ?? 0) },
    (_, index) => index + 1,
  );
  const spans = lengths.map((length) => ({ start: word.start, end: word.start + length }));
  const titled = spans.find(
    (span) =>
      findTitleEnd(scanner, span.end) > span.end &&
      (span.end - span.start > 1 ||
        word.script === 'han' ||
        isInList('surnames', sliceFolded(scanner, span), scanner.lexicons)),
  );
  if (titled)
    return [
      {
        ...titled,
        score:
          isOrdinaryWord(scanner, sliceFolded(scanner, titled)) && titled.end - titled.start > 1 ? -3 : 0,
      },
    ];

  const stems = spans.filter(
    (span) => isNameEnd(scanner, span.end) && (span.end - span.start > 1 || word.script === 'han'),
  );
  const knownName = [...stems].reverse().find((span) => isKnownName(scanner, sliceFolded(scanner, span)));
  if (knownName) return [{ ...knownName, score: 0 }];
  const [stem] = stems;
  if (
    !stem ||
    word.script === 'hiragana' ||
    stems.some((span) => isOrdinaryWord(scanner, sliceFolded(scanner, span)))
  )
    return [];
  const length = stem.end - stem.start;
  const hasSurname =
    length === 3 && word.script === 'hangul' && isInList('surnames', word.text.charAt(0), scanner.lexicons);
  const nameLetterCount = [...sliceFolded(scanner, stem)].filter((letter) =>
    isInVocabulary('nameLetters', letter, scanner.languages),
  ).length;
  return [{ ...stem, score: (hasSurname ? 0.5 : 0) + (3 * nameLetterCount) / length - 1 }];
}

/** A Chinese name starts with a surname, or follows 小, 老 or 阿, and has up to three characters. */
function readChineseName(scanner: NameScanner, start: number, run: Span): UnknownName[] {
  const { text, lexicons, languages } = scanner;
  const isSurname = isInList('surnames', text.folded.charAt(start), lexicons);
  const isFamiliar = isInList('titles', text.folded.charAt(start), lexicons);
  const pair = text.folded.slice(start, start + 2);
  if (start + 2 > run.end || isOrdinaryWord(scanner, pair)) return [];
  if (isSurname && findTitleEnd(scanner, start + 1) > start + 1) return [{ start, end: start + 1, score: 1 }];

  const isNameLetter = (offset: number): boolean =>
    isInVocabulary('nameLetters', text.folded.charAt(offset), languages);
  const continuesName = (offset: number): boolean =>
    offset < run.end &&
    findTitleEnd(scanner, offset) === offset &&
    !isOrdinaryWord(scanner, text.folded.slice(offset, offset + 2)) &&
    (isNameLetter(offset) || !isOrdinaryWord(scanner, text.folded.charAt(offset)));
  const hasSecondSurname = isFamiliar && isInList('surnames', pair.charAt(1), lexicons);
  if (!isKnownName(scanner, pair) && !hasSecondSurname && !continuesName(start + 1)) return [];
  if (!isSurname && !isFamiliar) {
    return isKnownName(scanner, pair) || (isNameLetter(start) && isNameLetter(start + 1))
      ? [{ start, end: start + 2, score: 0 }]
      : [];
  }
  const end = isSurname && continuesName(start + 2) ? start + 3 : start + 2;
  return [{ start, end, score: 1 + (hasSecondSurname || isNameLetter(end - 1) ? 1.5 : 0) }];
}

/** The possible names in `word`, which no mention overlaps. */
export function listUnknownNames(scanner: NameScanner, word: Word): UnknownName[] {
  if (isSpacedScript(word.script)) return readSpacedWord(scanner, word);
  if (word.script !== 'han' || !scanner.isChinese) return readUnspacedWord(scanner, word);
  return Array.from(word.text).flatMap((_, index) => readChineseName(scanner, word.start + index, word));
}
