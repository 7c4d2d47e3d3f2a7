import type { Span } from '../../mentions';
import { isInList } from '../../words/lexicon';
import { isInVocabulary } from '../../words/vocabulary';
import { getSoundKey, reduceSoundKey } from '../people/soundKey';
import { isSlipOf } from '../spelling';
import { isSpacedScript, type Word } from '../splitText';
import { findPhrase, type PresetScanner, removeShiftWord } from './presetScanner';

const MIN_ABBREVIATION_LENGTH = 3;
const MIN_ROOT_LENGTH = 4;
/** A frequent word shares a shorter beginning by chance: "break" and "breakfast", "earlier" and "early". */
const MIN_COMMON_WORD_ROOT_LENGTH = 6;
const MAX_DERIVATION_SUFFIX_LENGTH = 3;
const ENTRY_END = /^ ?([.,;|/\n]|$)/;

/** A word of a preset's name that is not a generic word for a shift. */
export interface Keyword extends Word {
  stems: readonly string[];
}

/** `keyword` with another ending, or with or without a shift word. */
export function findInflectedForms({ text, lexicons, stemsByWord }: PresetScanner, keyword: Keyword): Span[] {
  if (!isSpacedScript(keyword.script)) return findPhrase(text, removeShiftWord(keyword.text, lexicons));
  return text.words.filter((word) => stemsByWord[word.index]?.some((stem) => keyword.stems.includes(stem)));
}

/** A beginning of `keyword`: "urg" for "Urgência". A common word counts only where it ends an entry: "lun lab,". */
export function findShortenedForms({ text, languages, lexicons }: PresetScanner, keyword: Keyword): Span[] {
  const endsEntry = (word: Word): boolean =>
    ENTRY_END.test(text.folded.slice(word.end)) && !lexicons[0]?.words.has(word.text);
  const minLength = keyword.script === 'han' ? 1 : MIN_ABBREVIATION_LENGTH;
  return text.words.filter(
    (word) =>
      word.text.length >= minLength &&
      keyword.text.startsWith(word.text) &&
      (endsEntry(word) || !isInVocabulary('commonWords', word.text, languages)),
  );
}

function measureSharedPrefix(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length++;
  return length;
}

function isDerivedForm({ languages, lexicons }: PresetScanner, word: string, keyword: string): boolean {
  const rootLength = measureSharedPrefix(word, keyword);
  const suffixLength = Math.min(word.length, keyword.length) - rootLength;
  if (rootLength >= MIN_COMMON_WORD_ROOT_LENGTH && suffixLength <= MAX_DERIVATION_SUFFIX_LENGTH) return true;
  const isSimilar =
    (rootLength >= MIN_ROOT_LENGTH && suffixLength <= rootLength - MIN_ABBREVIATION_LENGTH) ||
    (keyword.length > MIN_ROOT_LENGTH && word.endsWith(keyword)) ||
    (rootLength > 0 && isSlipOf(word, keyword));
  return (
    isSimilar &&
    !isInVocabulary('commonWords', word, languages) &&
    !lexicons.some(({ words }) => words.has(word))
  );
}

function isTransliteration(word: Word, keyword: Word): boolean {
  if ((word.script === 'latin') === (keyword.script === 'latin')) return false;
  const script = word.script === 'latin' ? keyword.script : word.script;
  // Without its vowels, an Arabic word sounds like too many others.
  if (script === 'arabic' || !isSpacedScript(script) || word.text.length < MIN_ROOT_LENGTH) return false;
  const [wordKey, keywordKey] = [word, keyword].map((each) => getSoundKey(each.text.charAt(0), each.script));
  if (wordKey !== keywordKey) return false;
  return (
    reduceSoundKey(getSoundKey(word.text, word.script), script) ===
    reduceSoundKey(getSoundKey(keyword.text, keyword.script), script)
  );
}

/** The beginnings and ends of a compound without spaces: 入浴 and 介助 of 入浴介助. */
function listCompoundParts({ lexicons }: PresetScanner, keyword: Word): string[] {
  const minLength = keyword.script === 'han' || keyword.script === 'hangul' ? 2 : MIN_ABBREVIATION_LENGTH;
  const parts: string[] = [];
  for (let length = minLength; length < keyword.text.length; length++) {
    parts.push(keyword.text.slice(0, length), keyword.text.slice(-length));
  }
  return parts.filter((part) => !isInList('shiftWords', part, lexicons));
}

/** `keyword` misspelled, in a compound or another script, or another word of the same root. */
export function findDerivedForms(scanner: PresetScanner, keyword: Keyword): Span[] {
  const { text } = scanner;
  if (!isSpacedScript(keyword.script)) {
    return listCompoundParts(scanner, keyword).flatMap((part) => findPhrase(text, part));
  }
  // An Arabic word's beginning is mostly its article, and says little about its root.
  if (keyword.script === 'arabic') return [];
  return text.words.filter(
    (word) => isDerivedForm(scanner, word.text, keyword.text) || isTransliteration(word, keyword),
  );
}
