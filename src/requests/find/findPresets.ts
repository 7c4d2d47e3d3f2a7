import type { Preset } from '../../schedule/types';
import type { Span } from '../mentions';
import { appendToGroup } from '../words/appendToGroup';
import { isInList, type Lexicon } from '../words/lexicon';
import { isInVocabulary } from '../words/vocabulary';
import { type Candidate, scoreCoverage } from './candidates';
import { isSentenceStart, isSpacedScript, type SplitText, splitText, type Word } from './splitText';

const MIN_STEM_LENGTH = 3;

/** In order of preference. */
enum Fit {
  WholeName,
  Stem,
  PartOfName,
  Synonym,
}

interface PresetMatch extends Span {
  presetId: string;
  fit: Fit;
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

/** The preset "A" is not the article in "a break", but is in "Ana on A" and "shift a". */
function isLetterName(text: SplitText, word: Word, lexicons: readonly Lexicon[]): boolean {
  if (text.folded[word.start - 1] === "'" || text.folded[word.end] === "'") return false;
  if (
    !isInVocabulary(
      'commonWords',
      word.text,
      lexicons.slice(0, 1).map((lexicon) => lexicon.language),
    )
  )
    return true;
  const followsShiftWord = isInList('shiftWords', text.words[word.index - 1]?.text ?? '', lexicons);
  return followsShiftWord || (word.isCapitalized && !isSentenceStart(text, word.start));
}

function matchPreset(
  text: SplitText,
  preset: Preset,
  stemsByWord: readonly string[][],
  lexicons: readonly Lexicon[],
): PresetMatch[] {
  const name = splitText(preset.name.trim());
  const significantWords = name.words.filter((word) => !isInList('shiftWords', word.text, lexicons));
  const keywords = significantWords.filter((word) => word.text.length > 1);
  const stems = keywords.flatMap((word) => listStems(word.text, lexicons)).filter((stem) => stem.length > 1);
  const languages = lexicons.map((lexicon) => lexicon.language);

  const nameSpans = findPhrase(text, name.folded);
  const letterSpans = name.words
    .filter((word) => word.text.length === 1 && keywords.length === 0)
    .flatMap((word) => findPhrase(text, word.text));
  const stemSpans = text.words.flatMap((word): Span[] => {
    if (!isSpacedScript(word.script)) return [];
    if (stemsByWord[word.index]?.some((stem) => stems.includes(stem))) return [word];
    const isShortened =
      word.text.length >= MIN_STEM_LENGTH && keywords.some((keyword) => keyword.text.startsWith(word.text));
    return isShortened && !isInVocabulary('commonWords', word.text, languages) ? [word] : [];
  });
  const unspacedStemSpans = keywords
    .filter((word) => !isSpacedScript(word.script))
    .map((word) => removeShiftWord(word.text, lexicons))
    .flatMap((stem) => (stem.length > 1 ? findPhrase(text, stem) : []));

  const keys = [name.folded, ...(keywords.length === 1 ? stems : [])];
  const shiftNames = new Set(
    lexicons.flatMap((lexicon) => keys.flatMap((key) => lexicon.shiftNameByPhrase.get(key) ?? [])),
  );
  const synonymSpans = lexicons.flatMap((lexicon) =>
    [...lexicon.shiftNameByPhrase].flatMap(([phrase, shiftName]) =>
      shiftNames.has(shiftName) ? findPhrase(text, phrase) : [],
    ),
  );

  function toMatches(spans: readonly Span[], fit: Fit): PresetMatch[] {
    return spans.map(({ start, end }) => ({ start, end, fit, presetId: preset.id }));
  }
  return [
    ...toMatches(nameSpans, Fit.WholeName),
    ...toMatches(
      [...letterSpans, ...stemSpans, ...unspacedStemSpans],
      significantWords.length > 1 ? Fit.PartOfName : Fit.Stem,
    ),
    ...toMatches(synonymSpans, Fit.Synonym),
  ];
}

/** The presets' names in `text`: whole, shortened, inflected or as a synonym. */
export function findPresets(
  text: SplitText,
  presets: readonly Preset[],
  lexicons: readonly Lexicon[],
): Candidate[] {
  if (presets.length === 0) return [];
  const stemsByWord = text.words.map((word) => listStems(word.text, lexicons));
  const matches = presets
    .flatMap((preset) => matchPreset(text, preset, stemsByWord, lexicons))
    .filter(({ start, end }) => {
      const word = text.wordAt[start];
      return end - start > 1 || !word || isLetterName(text, word, lexicons);
    })
    .sort((first, second) => first.fit - second.fit);

  const matchesBySpan = new Map<string, PresetMatch[]>();
  for (const match of matches) appendToGroup(matchesBySpan, `${match.start}-${match.end}`, match);
  return [...matchesBySpan.values()].map((spanMatches): Candidate => {
    const { start, end, fit } = spanMatches[0] as PresetMatch;
    const presetIds = [
      ...new Set(spanMatches.filter((match) => match.fit === fit).map((match) => match.presetId)),
    ];

    return {
      start,
      end,
      mention: { type: 'preset', presetIds },
      score: scoreCoverage(text.folded.slice(start, end)),
    };
  });
}
