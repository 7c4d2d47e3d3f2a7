import { type Candidate, scoreCoverage } from './candidates';
import type { Language } from '../../schedule/languages';
import type { Preset } from '../../schedule/types';
import type { Span } from '../mentions';
import { isSentenceStart, isSpacedScript, type SplitText, splitText, type Word } from './splitText';
import { appendToGroup } from '../words/appendToGroup';
import { getLexicon, isInList, type Lexicon } from '../words/lexicon';
import { isInVocabulary } from '../words/vocabulary';

const MIN_STEM_LENGTH = 3;

interface PresetMatch extends Span {
  presetId: string;
  /** Lower is better. Of the presets that one span fits, only the best-ranked count. */
  rank: number;
}

interface PresetSearch {
  text: SplitText;
  lexicons: readonly Lexicon[];
  languages: readonly Language[];
  stemsByWord: readonly string[][];
}

/** "frühdienst" → "früh", "早番" → "早" */
function removeShiftWord(word: string, lexicons: readonly Lexicon[]): string {
  for (let length = 1; length < word.length; length++) {
    if (isInList('shiftWords', word.slice(length), lexicons)) return word.slice(0, length);
  }
  return word;
}

/** The word without a shift word, and that without each possible ending. */
function listStems(word: string, lexicons: readonly Lexicon[]): string[] {
  const base = removeShiftWord(word, lexicons);
  const stems = [base];
  for (let length = MIN_STEM_LENGTH; length < base.length; length++) {
    if (isInList('presetEndings', base.slice(length), lexicons)) stems.push(base.slice(0, length));
  }
  return stems;
}

function isTokenBoundary({ wordAt, folded }: SplitText, offset: number): boolean {
  const word = wordAt[offset];
  if (word && word.start < offset) return !isSpacedScript(word.script);
  return offset === 0 || !/^(\d[\d:a-z]|[:a-z]\d)/.test(folded.slice(offset - 1, offset + 1));
}

function findPhrase(text: SplitText, phrase: string): Span[] {
  const spans: Span[] = [];
  if (phrase === '') return spans;
  for (let start = text.folded.indexOf(phrase); start >= 0; start = text.folded.indexOf(phrase, start + 1)) {
    const end = start + phrase.length;
    if (isTokenBoundary(text, start) && isTokenBoundary(text, end)) spans.push({ start, end });
  }
  return spans;
}

/** The preset "A" is meant in "Ana on A" and "shift a", but not in "a break". */
function isOrdinaryLetter({ text, lexicons, languages }: PresetSearch, { start, end }: Span): boolean {
  const word = text.wordAt[start];
  if (!word || end - start > 1) return false;
  if (text.folded[start - 1] === "'" || text.folded[end] === "'") return true;
  if (isInList('shiftWords', text.words[word.index - 1]?.text ?? '', lexicons)) return false;
  const isProperNoun = word.isCapitalized && !isSentenceStart(text, start);
  return !isProperNoun && isInVocabulary('commonWords', word.text, languages.slice(0, 1));
}

/** The words that are an inflected or shortened form of `keyword`. */
function findForms({ text, lexicons, languages, stemsByWord }: PresetSearch, keyword: Word): Span[] {
  if (!isSpacedScript(keyword.script)) {
    const stem = removeShiftWord(keyword.text, lexicons);
    return stem.length > 1 ? findPhrase(text, stem) : [];
  }
  const stems = listStems(keyword.text, lexicons);
  return text.words.filter((word) => {
    if (stemsByWord[word.index]?.some((stem) => stems.includes(stem))) return true;
    const isShortened = word.text.length >= MIN_STEM_LENGTH && keyword.text.startsWith(word.text);
    return isShortened && !isInVocabulary('commonWords', word.text, languages);
  });
}

function findSynonyms({ text, lexicons }: PresetSearch, names: readonly string[]): Span[] {
  const shiftNames = new Set(
    lexicons.flatMap((lexicon) => names.map((name) => lexicon.shiftNameByPhrase.get(name))),
  );
  return lexicons
    .flatMap((lexicon) => [...lexicon.shiftNameByPhrase])
    .flatMap(([phrase, shiftName]) => (shiftNames.has(shiftName) ? findPhrase(text, phrase) : []));
}

function matchPreset(search: PresetSearch, preset: Preset): PresetMatch[] {
  const name = splitText(preset.name.trim());
  const keywords = name.words.filter((word) => !isInList('shiftWords', word.text, search.lexicons));
  const [onlyKeyword] = keywords.length === 1 ? keywords : [];
  const spansByRank = [
    findPhrase(search.text, name.folded),
    onlyKeyword ? findForms(search, onlyKeyword) : [],
    onlyKeyword
      ? []
      : keywords.flatMap((keyword) => (keyword.text.length > 1 ? findForms(search, keyword) : [])),
    findSynonyms(search, [name.folded, ...(onlyKeyword ? listStems(onlyKeyword.text, search.lexicons) : [])]),
  ];
  return spansByRank.flatMap((spans, rank) =>
    spans.map(({ start, end }) => ({ start, end, rank, presetId: preset.id })),
  );
}

/** The presets' names in `text`: whole, shortened, inflected or as a synonym. */
export function findPresets(
  text: SplitText,
  presets: readonly Preset[],
  languages: readonly Language[],
): Candidate[] {
  if (presets.length === 0) return [];
  const lexicons = languages.map(getLexicon);
  const search = {
    text,
    lexicons,
    languages,
    stemsByWord: text.words.map((word) => listStems(word.text, lexicons)),
  };
  const matches = presets
    .flatMap((preset) => matchPreset(search, preset))
    .filter((match) => !isOrdinaryLetter(search, match));

  const matchesBySpan = new Map<string, PresetMatch[]>();
  for (const match of matches) appendToGroup(matchesBySpan, `${match.start}-${match.end}`, match);
  return [...matchesBySpan.values()].map((spanMatches): Candidate => {
    const { start, end, rank } = spanMatches.reduce((best, match) => (match.rank < best.rank ? match : best));
    const presetIds = new Set(
      spanMatches.filter((match) => match.rank === rank).map((match) => match.presetId),
    );
    const score = scoreCoverage(text.folded.slice(start, end));
    return { start, end, mention: { type: 'preset', presetIds: [...presetIds] }, score };
  });
}
