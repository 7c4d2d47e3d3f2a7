import type { Language } from '../../../schedule/languages';
import type { Span } from '../../mentions';
import { getLexicon, isInList, type Lexicon } from '../../words/lexicon';
import { isSpacedScript, type SplitText, type Word } from '../splitText';

const MIN_COMPOUND_HEAD_LENGTH = 3;
const MIN_STEM_LENGTH = 3;
/** Conjunctions, prepositions, the article and the prefixes of tense. */
const ARABIC_PREFIX = /^[وف]?([بلعفه]?ال|[بلهحسغك])?$/;
const MAX_ARABIC_PREFIX_LENGTH = 4;

/** A request or a preset's name, with the word tables in which it is read. */
export interface PresetScanner {
  text: SplitText;
  languages: readonly Language[];
  lexicons: readonly Lexicon[];
  /** By word index. */
  stemsByWord: readonly string[][];
}

/** The offsets at which `word` starts, with and without an attached prefix. */
export function listWordStarts(word: Word): number[] {
  const starts = [word.start];
  if (word.script !== 'arabic') return starts;
  const maxLength = Math.min(MAX_ARABIC_PREFIX_LENGTH, word.text.length - MIN_STEM_LENGTH);
  for (let length = 1; length <= maxLength; length++) {
    if (ARABIC_PREFIX.test(word.text.slice(0, length))) starts.push(word.start + length);
  }
  return starts;
}

/** "frühdienst" → "früh", "早番" → "早" */
export function removeShiftWord(word: string, lexicons: readonly Lexicon[]): string {
  // The Portuguese "noturno" is no compound of "no" and "turno".
  const minLength = /^[a-z]/.test(word) ? MIN_COMPOUND_HEAD_LENGTH : 1;
  for (let length = minLength; length < word.length; length++) {
    const ending = word.slice(length);
    // The "de" of "turno de tarde" is a shift word, but no part of a compound.
    if (isInList('shiftWords', ending, lexicons) && !/^[a-z]{1,3}$/.test(ending))
      return word.slice(0, length);
  }
  return word;
}

/** The word without a prefix or a shift word, and that without each possible ending. */
function listStems(word: Word, lexicons: readonly Lexicon[]): string[] {
  if (!isSpacedScript(word.script)) return [];
  return listWordStarts(word).flatMap((start) => {
    const base = removeShiftWord(word.text.slice(start - word.start), lexicons);
    const stems = [base];
    for (let length = MIN_STEM_LENGTH; length < base.length; length++) {
      if (isInList('presetEndings', base.slice(length), lexicons)) stems.push(base.slice(0, length));
    }
    return stems;
  });
}

export function createPresetScanner(text: SplitText, languages: readonly Language[]): PresetScanner {
  const lexicons = languages.map(getLexicon);
  return { text, languages, lexicons, stemsByWord: text.words.map((word) => listStems(word, lexicons)) };
}

/** False inside a word of a spaced script, a number or a clock time. */
export function isTokenBoundary({ wordAt, folded }: SplitText, offset: number): boolean {
  const word = wordAt[offset];
  if (word && word.start < offset) return !isSpacedScript(word.script);
  return offset === 0 || !/^(\d[\d:a-z]|[:a-z]\d)/.test(folded.slice(offset - 1, offset + 1));
}

export function findPhrase(text: SplitText, phrase: string): Span[] {
  const spans: Span[] = [];
  if (phrase === '') return spans;
  for (let start = text.folded.indexOf(phrase); start >= 0; start = text.folded.indexOf(phrase, start + 1)) {
    const end = start + phrase.length;
    if (isTokenBoundary(text, start) && isTokenBoundary(text, end)) spans.push({ start, end });
  }
  return spans;
}

/** True for "shift" and "turno", and false for the "the" and "de" that the same list holds. */
export function isShiftNoun({ lexicons }: PresetScanner, word: Word | undefined): word is Word {
  return word !== undefined && isInList('shiftWords', word.text, lexicons) && !/^[a-z]{1,3}$/.test(word.text);
}

/** `span` with the noun after or before it: "second shift", "turno 2". Null when there is none. */
export function includeShiftNoun(scanner: PresetScanner, { start, end }: Span): Span | null {
  const { folded, wordAt } = scanner.text;
  const next = wordAt[folded[end] === ' ' ? end + 1 : end];
  if (isShiftNoun(scanner, next)) return { start, end: next.end };
  const previous = wordAt[folded[start - 1] === ' ' ? start - 2 : start - 1];
  return isShiftNoun(scanner, previous) ? { start: previous.start, end } : null;
}
