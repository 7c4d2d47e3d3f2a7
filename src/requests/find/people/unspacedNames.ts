import type { Span } from '../../mentions';
import { isInList } from '../../words/lexicon';
import { isInVocabulary } from '../../words/vocabulary';
import type { Script, Word } from '../splitText';
import {
  findTitleEnd,
  isKnownName,
  isNameEnd,
  isOrdinaryWord,
  isSeparateWord,
  type NameScanner,
  sliceFolded,
  type UnknownName,
} from './nameScanner';

const MAX_NAME_LENGTHS: Partial<Record<Script, number>> = { han: 5, hangul: 5, hiragana: 4, katakana: 10 };
const MAX_CHINESE_NAME_LENGTH = 3;
const SURNAME_SCORE = 1.5;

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
export function listJapaneseOrKoreanNames(scanner: NameScanner, word: Word): UnknownName[] {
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
        (word.script === 'han' &&
          letters.length > 1 &&
          isSeparateWord(scanner, text.folded.slice(end, word.end))) ||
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

function scoreChineseLetters(scanner: NameScanner, letters: string): number {
  const isSurname = (letter: string): boolean => isInList('surnames', letter, scanner.lexicons);
  const [first, rest] = [letters.charAt(0), letters.slice(1)];
  const isFamiliar = isInList('titles', first, scanner.lexicons);
  if (isFamiliar && isSurname(rest)) return 2 * SURNAME_SCORE + 1;

  const hasNameStart = isFamiliar || isSurname(first);
  const firstScore = hasNameStart ? SURNAME_SCORE : scoreLetter(scanner, first) - 0.7 * rest.length;
  const hasOrdinaryLetter = [...(hasNameStart ? rest : letters)].some(
    (letter) => scoreLetter(scanner, letter) < 0 && !isSurname(letter),
  );
  return firstScore + scoreLetters(scanner, rest) - (hasOrdinaryLetter ? 1.5 : 0);
}

function canStartChineseName(scanner: NameScanner, offset: number): boolean {
  const letter = scanner.text.folded.charAt(offset);
  return (
    scoreLetter(scanner, letter) > 0 ||
    isInList('surnames', letter, scanner.lexicons) ||
    isInList('titles', letter, scanner.lexicons)
  );
}

/** A Chinese name has up to three characters, often starts with a surname or 小, 老 or 阿, and cuts no frequent word. */
export function listChineseNames(scanner: NameScanner, word: Word): UnknownName[] {
  const offsets = Array.from(word.text, (_, index) => word.start + index);
  const pairMiddles = new Set(
    offsets
      .slice(1)
      .filter((offset) =>
        isOrdinaryWord(scanner, sliceFolded(scanner, { start: offset - 1, end: offset + 1 })),
      ),
  );
  const isTitleStart = (offset: number): boolean =>
    offset < word.end && findTitleEnd(scanner, offset) > offset;

  const names: UnknownName[] = [];
  for (const start of offsets.filter((offset) => canStartChineseName(scanner, offset))) {
    for (const span of listSpansFrom(start, Math.min(word.end, start + MAX_CHINESE_NAME_LENGTH))) {
      const hasTitle = isTitleStart(span.end);
      if (span.end > start + 1 || hasTitle) {
        const cutPairCount = Number(pairMiddles.has(start)) + Number(pairMiddles.has(span.end));
        names.push({
          ...span,
          score: scoreChineseLetters(scanner, sliceFolded(scanner, span)) - 2 * cutPairCount - 0.5,
        });
      }
      if (pairMiddles.has(span.end) || hasTitle) break;
    }
  }
  return names.filter(({ score }) => score > -1.5);
}
