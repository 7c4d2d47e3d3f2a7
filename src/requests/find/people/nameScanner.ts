import type { Language } from '../../../schedule/languages';
import type { Span } from '../../mentions';
import { getLexicon, isInList, type Lexicon } from '../../words/lexicon';
import { isInVocabulary } from '../../words/vocabulary';
import type { ListName } from '../../words/wordTable';
import type { Chart } from '../chart';
import { isSentenceStart, isSpacedScript, type SplitText, type Word } from '../splitText';
import type { TeamIndex } from './teamIndex';

/** What the search for members and for strangers both work with. */
export interface NameScanner {
  text: SplitText;
  chart: Chart;
  team: TeamIndex;
  languages: readonly Language[];
  lexicons: readonly Lexicon[];
  /** True when Han characters are to be read as Chinese rather than Japanese. */
  isChinese: boolean;
  /** True when the writer uses capitals. A keyboard capitalizes the start of a sentence by itself. */
  hasCapitals: boolean;
}

/** A span of the folded text that could be a name, and how much its own form suggests that. */
export interface UnknownName extends Span {
  score: number;
}

export function createNameScanner(
  chart: Chart,
  team: TeamIndex,
  languages: readonly Language[],
): NameScanner {
  const { text } = chart;
  return {
    text,
    chart,
    team,
    languages,
    lexicons: languages.map(getLexicon),
    isChinese: languages.find((language) => language === 'zh' || language === 'ja') !== 'ja',
    hasCapitals:
      text.original !== text.original.toUpperCase() &&
      text.words.some(
        (word) => word.isCapitalized && word.text.length > 1 && !isSentenceStart(text, word.start),
      ),
  };
}

export function sliceFolded({ text }: NameScanner, { start, end }: Span): string {
  return text.folded.slice(start, end);
}

export function isTitleWord({ lexicons }: NameScanner, word: string): boolean {
  return isInList('titles', word, lexicons) || isInList('trailingTitles', word, lexicons);
}

/** True for a frequent word, or one of the word tables. */
export function isOrdinaryWord(scanner: NameScanner, word: string): boolean {
  const { languages, lexicons } = scanner;
  return (
    isInVocabulary('commonWords', word, languages) ||
    lexicons.some(({ phrases }) => phrases.has(word)) ||
    isTitleWord(scanner, word)
  );
}

/** True for a part of a Japanese run that is a word by itself. Most single characters are only a stem. */
export function isSeparateWord(scanner: NameScanner, letters: string): boolean {
  return letters === '休' || (letters.length > 1 && isOrdinaryWord(scanner, letters));
}

export function isKnownName({ languages }: NameScanner, word: string): boolean {
  return isInVocabulary('names', word, languages);
}

/** The parts of `word` that are left without an attached prefix or particle, the longest first. */
export function listNameSpans({ lexicons }: NameScanner, word: Word): Span[] {
  const spans: Span[] = [word];
  for (let length = 1; length < word.text.length - 1; length++) {
    if (isInList('namePrefixes', word.text.slice(0, length), lexicons)) {
      spans.push({ start: word.start + length, end: word.end });
    }
    if (isInList('nameSuffixes', word.text.slice(-length), lexicons)) {
      spans.push({ start: word.start, end: word.end - length });
    }
  }
  return spans;
}

/** True when the word that continues at `offset` ends there, or has only a particle left. */
export function isNameEnd({ text, lexicons }: NameScanner, offset: number): boolean {
  const word = text.wordAt[offset];
  return (
    !word || word.start === offset || isInList('nameSuffixes', text.folded.slice(offset, word.end), lexicons)
  );
}

function getMaxTitleLength({ text }: NameScanner, offset: number): number {
  const word = text.wordAt[offset];
  if (!word) return 0;
  return isSpacedScript(word.script) ? 12 : word.script === 'katakana' ? 6 : 4;
}

function isTitle(scanner: NameScanner, list: ListName, { start, end }: Span): boolean {
  const word = scanner.text.wordAt[start];
  if (!word || !isInList(list, scanner.text.folded.slice(start, end), scanner.lexicons)) return false;
  if (word.script === 'hangul') return isNameEnd(scanner, end);
  return (
    !isSpacedScript(word.script) ||
    (isNameEnd(scanner, end) && listNameSpans(scanner, word).some((span) => span.start === start))
  );
}

function findTitleStart(scanner: NameScanner, nameStart: number): number {
  const gap = /\.? ?$/.exec(scanner.text.folded.slice(Math.max(0, nameStart - 2), nameStart));
  const end = nameStart - (gap?.[0].length ?? 0);
  for (let start = Math.max(0, end - getMaxTitleLength(scanner, end - 1)); start < end; start++) {
    // Titles can be stacked: "Frau Dr. Weiß".
    if (isTitle(scanner, 'titles', { start, end })) {
      return end < nameStart ? findTitleStart(scanner, start) : start;
    }
  }
  return nameStart;
}

export function findTitleEnd(scanner: NameScanner, nameEnd: number): number {
  const { folded } = scanner.text;
  const start = folded[nameEnd] === ' ' || folded[nameEnd] === '-' ? nameEnd + 1 : nameEnd;
  for (let end = Math.min(folded.length, start + getMaxTitleLength(scanner, start)); end > start; end--) {
    if (isTitle(scanner, 'trailingTitles', { start, end })) return end;
  }
  return nameEnd;
}

/** `name` with the honorifics before and after it. */
export function includeTitles(scanner: NameScanner, name: Span): Span & { hasTitle: boolean } {
  const [start, end] = [findTitleStart(scanner, name.start), findTitleEnd(scanner, name.end)];
  return { start, end, hasTitle: start < name.start || end > name.end };
}
