import type { Span } from '../../mentions';
import { isInList } from '../../words/lexicon';
import { isInVocabulary, listEdgePatterns } from '../../words/vocabulary';
import { getTokenAt, isLowerCase, isSentenceStart, isSpacedScript, type Word } from '../splitText';
import {
  findTitleEnd,
  isKnownName,
  isNameEnd,
  isOrdinaryWord,
  isTitleWord,
  listNameSpans,
  type NameScanner,
  sliceFolded,
} from './nameScanner';
import { listRussianNominatives } from './russianForms';

/** A span of the folded text that could be a name, and how much its own form suggests that. */
export interface UnknownName extends Span {
  score: number;
}

const MAX_NAME_LENGTHS: Partial<Record<Word['script'], number>> = {
  han: 5,
  hangul: 5,
  hiragana: 4,
  katakana: 10,
};
const MAX_CHINESE_NAME_LENGTH = 3;

/** The word without an attached prefix or particle. Null when what is left is an ordinary word. */
function findNameInWord(scanner: NameScanner, word: Word): Span | null {
  const spans = listNameSpans(scanner, word).filter((span) => span === word || span.end - span.start > 2);
  // "Hannes" is a name, but "Hannes Schicht" may be Hanne's.
  if (word.isCapitalized && !isInList('shiftWords', getTokenAt(scanner.text, word.end), scanner.lexicons))
    return word;
  const knownName = spans.find((span) => isKnownName(scanner, sliceFolded(scanner, span)));
  if (knownName) return knownName;
  return !word.isCapitalized && spans.some((span) => isOrdinaryWord(scanner, sliceFolded(scanner, span)))
    ? null
    : word;
}

/** The "و" that joins a name to the one before it, or a prefix that a tatweel sets apart. */
function hasArabicPrefix({ text, team }: NameScanner, word: Word): boolean {
  const followsMember = team.partsByText.has(text.words[word.index - 1]?.text ?? '');
  return (
    text.original[(text.starts[word.start] ?? 0) + 1] === 'ـ' || (followsMember && /^[ول].../.test(word.text))
  );
}

function readSpacedWord(scanner: NameScanner, word: Word): UnknownName[] {
  const { text, languages } = scanner;
  // German capitalizes every noun.
  const isProperNoun =
    word.isCapitalized && !isSentenceStart(text, word.start) && languages[0] !== 'de' && scanner.hasCapitals;
  if (word.text.length < 2 || /\d/.test(text.folded.charAt(word.start - 1))) return [];
  if (isTitleWord(scanner, word.text) || scanner.team.partsByText.has(word.text)) return [];
  if (isOrdinaryWord(scanner, word.text)) {
    const isAlsoName = isKnownName(scanner, word.text) && !isLowerCase(word);
    return isProperNoun || isAlsoName
      ? [{ start: word.start, end: word.end, score: isProperNoun ? -0.5 : -3 }]
      : [];
  }
  // The ending of "Ali'nin" or "we'll"
  if (
    text.folded[word.start - 1] === "'" &&
    text.wordAt[word.start - 2]?.text.length !== 1 &&
    !word.isCapitalized
  )
    return [];
  const span = findNameInWord(scanner, word);
  if (!span) return [];

  const caseScore = isProperNoun
    ? 3
    : isLowerCase(word) && scanner.hasCapitals
      ? -3
      : word.isCapitalized
        ? 1
        : 0;
  const looksOrdinary =
    word.text.length > 10 ||
    listEdgePatterns(sliceFolded(scanner, span)).some((pattern) =>
      isInVocabulary('ordinaryEdges', pattern, languages.slice(0, 1)),
    );
  const isInflectedName =
    word.script === 'cyrillic' &&
    listRussianNominatives(word.text).some((name) => isKnownName(scanner, name));
  const isUnknown = span === word && !isKnownName(scanner, word.text);
  const start = isUnknown && hasArabicPrefix(scanner, word) ? word.start + 1 : span.start;
  return [{ start, end: span.end, score: caseScore + (isInflectedName ? 3 : looksOrdinary ? -0.5 : 0.5) }];
}

/** From -1 for a character that is frequent elsewhere to 1 for one that is typical of names. */
function scoreLetter(scanner: NameScanner, letter: string): number {
  if (isInVocabulary('nameLetters', letter, scanner.languages)) return 1;
  return isInVocabulary('ordinaryLetters', letter, scanner.languages) ? -1 : 0.4;
}

function scoreLetters(scanner: NameScanner, letters: string): number {
  return [...letters].reduce((sum, letter) => sum + scoreLetter(scanner, letter), 0);
}

function listSpansFrom(start: number, maxEnd: number): Span[] {
  return Array.from({ length: maxEnd - start }, (_, index) => ({ start, end: start + index + 1 }));
}

/** A Japanese or Korean name is a run of one script, up to an honorific or a particle. */
function readUnspacedWord(scanner: NameScanner, word: Word): UnknownName[] {
  const { text, lexicons } = scanner;
  // Hiragana that continues another word starts with that word's particle or ending.
  const isContinuation = word.script === 'hiragana' && /[^\s,.:!?]/.test(text.folded.charAt(word.start - 1));
  if (isContinuation && !isInList('nameSuffixes', word.text.charAt(0), lexicons)) return [];
  const start = isContinuation ? word.start + 1 : word.start;
  const spans = listSpansFrom(start, Math.min(word.end, start + (MAX_NAME_LENGTHS[word.script] ?? 0)))
    .map((span) => ({ ...span, letters: sliceFolded(scanner, span) }))
    .filter(
      ({ letters }) => letters.length > 1 || word.script === 'han' || isInList('surnames', letters, lexicons),
    );

  const titled = spans.find((span) => findTitleEnd(scanner, span.end) > span.end);
  if (titled) {
    // お客さん and 손님 are customers.
    const isNoun =
      text.folded[start - 1] === 'お' ||
      isOrdinaryWord(scanner, text.folded.slice(start, findTitleEnd(scanner, titled.end)));
    return isNoun || (titled.letters.length > 1 && isOrdinaryWord(scanner, titled.letters))
      ? []
      : [{ ...titled, score: 0 }];
  }
  const stems = spans.filter(
    ({ end, letters }) =>
      (letters.length > 1 || word.script === 'han') &&
      (isNameEnd(scanner, end) ||
        (word.script === 'hiragana' && /[はがとのを]/.test(text.folded.charAt(end)))),
  );
  const knownName = stems.filter(({ letters }) => isKnownName(scanner, letters)).at(-1);
  if (knownName) return [{ ...knownName, score: 0 }];
  const [stem] = stems;
  if (!stem || stems.some(({ letters }) => isOrdinaryWord(scanner, letters))) return [];
  const hasSurname =
    stem.letters.length === 3 &&
    word.script === 'hangul' &&
    isInList('surnames', word.text.charAt(0), lexicons);
  const scriptScore =
    hasSurname || word.script === 'katakana' ? 1 : stem.letters.length === 1 || isContinuation ? -1 : 0;
  return [
    { ...stem, score: scriptScore + (1.5 * scoreLetters(scanner, stem.letters)) / stem.letters.length },
  ];
}

/** A Chinese name has up to three characters, and often starts with a surname or with 小, 老 or 阿. */
function readChineseName(scanner: NameScanner, span: Span): UnknownName[] {
  const { text, lexicons } = scanner;
  const letters = sliceFolded(scanner, span);
  const hasTitle = findTitleEnd(scanner, span.end) > span.end;
  const startsOrdinaryPair = (offset: number): boolean =>
    offset >= 0 &&
    text.wordAt[offset + 1] !== undefined &&
    isOrdinaryWord(scanner, text.folded.slice(offset, offset + 2));
  const innerOffsets = Array.from(letters.slice(1), (_, index) => span.start + index);
  if (letters.length === 1 && !hasTitle) return [];
  if (
    innerOffsets.some(
      (offset) => startsOrdinaryPair(offset) || findTitleEnd(scanner, offset + 1) > offset + 1,
    )
  )
    return [];

  const isSurname = (letter: string): boolean => isInList('surnames', letter, lexicons);
  const isFamiliar = isInList('titles', letters.charAt(0), lexicons);
  const firstScore =
    isFamiliar || isSurname(letters.charAt(0))
      ? 1.5
      : scoreLetter(scanner, letters.charAt(0)) - 0.7 * (letters.length - 1);
  const restScore = isFamiliar && isSurname(letters.slice(1)) ? 2.5 : scoreLetters(scanner, letters.slice(1));
  const cutPairCount = [span.start - 1, span.end - 1].filter(startsOrdinaryPair).length;
  const hasOrdinaryLetter = [...letters.slice(firstScore === 1.5 ? 1 : 0)].some(
    (letter) => scoreLetter(scanner, letter) < 0 && !isSurname(letter),
  );
  return [
    { ...span, score: firstScore + restScore - 2 * cutPairCount - (hasOrdinaryLetter ? 1.5 : 0) - 0.5 },
  ];
}

/** The possible names in `word`, which no mention overlaps. */
export function listUnknownNames(scanner: NameScanner, word: Word): UnknownName[] {
  if (isSpacedScript(word.script)) return readSpacedWord(scanner, word);
  if (word.script !== 'han' || !scanner.isChinese) return readUnspacedWord(scanner, word);
  return Array.from(word.text, (_, index) => word.start + index)
    .flatMap((start) => listSpansFrom(start, Math.min(word.end, start + MAX_CHINESE_NAME_LENGTH)))
    .flatMap((span) => readChineseName(scanner, span));
}
