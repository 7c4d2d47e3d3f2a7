import type { Category, Chart } from './chart';
import { isSpacedScript, skipSeparators, type SplitText } from './splitText';
import type { Entry, Lexicon } from '../words/lexicon';
import { getVocabulary } from '../words/vocabulary';

const PUNCTUATION: Partial<Record<string, Category[]>> = {
  '-': ['dash'],
  ',': ['comma', 'and'],
  '.': ['dot'],
  ':': ['colon'],
  '/': ['slash', 'and'],
  '&': ['and'],
  '+': ['and'],
  '・': ['and'],
  '·': ['and'],
  '(': ['openBracket'],
  ')': ['closeBracket'],
  '→': ['to'],
  '⇒': ['to'],
  '➡': ['to'],
  '➔': ['to'],
  '>': ['to'],
  '÷': ['timeTo'],
  '@': ['timeCue'],
  '#': ['label'],
  '№': ['label'],
  $: ['label'],
  '£': ['label'],
  '€': ['label'],
};

const UNIT_CATEGORIES: Category[] = [
  'clockSuffix',
  'clockMinuteSuffix',
  'dateSuffix',
  'dayUnit',
  'monthSuffix',
  'weekday',
];

/** Harmless in any language, since they only join two times. */
const TIME_LINKS: Category[] = ['to', 'through', 'timeTo'];

/** Markers that would draw another language's common word into a mention: "we", "est". */
const SHADOWED_MARKERS: Category[] = ['weekend', 'trailingPrecision', 'filler'];

function splitsNumber({ folded }: SplitText, offset: number): boolean {
  return offset > 0 && /^\d\d/.test(folded.slice(offset - 1, offset + 1));
}

/** The letters from `offset` to the end of a word that began before it, in a script with spaces. */
function getRestOfWord({ folded, wordAt }: SplitText, offset: number): string {
  const word = wordAt[offset];
  return word && word.start < offset && isSpacedScript(word.script) ? folded.slice(offset, word.end) : '';
}

/** Nearly every Korean syllable is a number, a weekday or a unit, so one inside a word must continue a phrase. */
function isStraySyllable(chart: Chart, { phrase }: Entry, start: number): boolean {
  const word = chart.text.wordAt[start];
  const isSingleSyllable = phrase.length === 1 || phrase[1] === ' ';
  return isSingleSyllable && word?.script === 'hangul' && word.start < start && !chart.isItemBoundary(start);
}

/** One suffix or two: "cuma" + "sı" + "nı". */
function isSuffixChain(rest: string, suffixes: ReadonlySet<string>): boolean {
  return (
    suffixes.has(rest) ||
    [...rest].some((_, cut) => suffixes.has(rest.slice(0, cut)) && suffixes.has(rest.slice(cut)))
  );
}

/** True for the 時 of 時間 and the 日 of 日曜. */
function startsLongerUnit(
  { folded }: SplitText,
  { phrase, category }: Entry,
  start: number,
  lexicon: Lexicon,
): boolean {
  return (
    UNIT_CATEGORIES.includes(category) &&
    (lexicon.entriesByInitial.get(phrase) ?? []).some(
      (other) =>
        other.phrase.length > 1 && other.category !== 'ignored' && folded.startsWith(other.phrase, start),
    )
  );
}

/** The 日 of 7日 and the 월 of 3월 are neither weekdays nor numbers. */
function isDateUnit({ folded }: SplitText, { phrase, category }: Entry, start: number): boolean {
  return (
    (category === 'weekday' || category === 'number') &&
    /^\d[日月일월]$/.test(folded.charAt(start - 1) + phrase)
  );
}

/** The "th" of "8th" is no Thursday. */
function isOrdinalSuffix(
  { folded }: SplitText,
  { phrase, category }: Entry,
  start: number,
  lexicon: Lexicon,
): boolean {
  return (
    category === 'weekday' &&
    /\d/.test(folded.charAt(start - 1)) &&
    (lexicon.entriesByInitial.get(phrase.charAt(0)) ?? []).some(
      (other) => other.phrase === phrase && other.category === 'ordinalSuffix',
    )
  );
}

/** True when a language that fits the text better has its own use for the entry's phrase. */
function isShadowed(
  { phrase, value, category }: Entry,
  followsDigit: boolean,
  betterLexicons: readonly Lexicon[],
): boolean {
  if (betterLexicons.length === 0 || TIME_LINKS.includes(category)) return false;
  // "9am" in a German text
  if (category === 'trailingDayPart' && followsDigit && phrase.length > 1) return false;
  // "PM5:00" in a text that is too short to be recognised as Japanese
  if (category === 'dayPart' && /^[ap]\.?m$/.test(phrase)) return false;
  // "24/7" is a date where the day comes first.
  if (phrase === '24/7') return true;
  // "Tu" and "Do" are weekdays only in a text that is mainly English or German.
  if (category === 'weekday' && /^[a-z]{2}$/.test(phrase)) return true;
  const yieldsToCommonWord =
    value === true ? SHADOWED_MARKERS.includes(category) : category !== 'trailingDayPart';
  return betterLexicons.some(
    ({ phrases, language }) =>
      phrases.has(phrase) || (yieldsToCommonWord && getVocabulary(language).commonWords.has(phrase)),
  );
}

/** Marco and Noel are people unless the text is mainly Portuguese or French. */
function mayBeName(
  { category, phrase }: Entry,
  lexicon: Lexicon,
  betterLexicons: readonly Lexicon[],
): boolean {
  return (
    betterLexicons.length > 0 &&
    lexicon.language !== 'en' &&
    /^[a-z]/.test(phrase) &&
    (category === 'month' || category === 'holiday')
  );
}

function addEntry(chart: Chart, entry: Entry, start: number, end: number, isWeak = entry.isWeak): void {
  const hasDot = entry.isAbbreviation && chart.text.folded[end] === '.';
  const next = skipSeparators(chart.text, hasDot ? end + 1 : end);
  chart.addItem(entry.category, { start, end, next, value: entry.value, isWeak });
}

/** Adds the entries of `lexicon` that start at `start`, and those attached to them. */
function scanOffset(chart: Chart, start: number, lexicon: Lexicon, betterLexicons: readonly Lexicon[]): void {
  const { text } = chart;
  for (const entry of lexicon.entriesByInitial.get(text.folded.charAt(start)) ?? []) {
    if (!text.folded.startsWith(entry.phrase, start)) continue;
    const end = start + entry.phrase.length;
    if (splitsNumber(text, end) || isStraySyllable(chart, entry, start)) continue;
    if (isShadowed(entry, /\d/.test(text.folded.charAt(start - 1)), betterLexicons)) continue;
    if (isOrdinalSuffix(text, entry, start, lexicon)) continue;
    if (startsLongerUnit(text, entry, start, lexicon) || isDateUnit(text, entry, start)) continue;

    const rest = getRestOfWord(text, end);
    if (rest === '' || (entry.isStem && lexicon.lists.endings.has(rest))) {
      addEntry(
        chart,
        entry,
        start,
        end + rest.length,
        entry.isWeak || mayBeName(entry, lexicon, betterLexicons),
      );
    } else if (isSuffixChain(rest, lexicon.lists.suffixes) && !entry.isAbbreviation) {
      addEntry(chart, entry, start, end);
      if (chart.hasItemAt('suffix', end)) continue;
      chart.addItem('suffix', { start: end, end: end + rest.length, value: true });
      scanOffset(chart, end, lexicon, []);
    }
  }
}

function scanAffixes(chart: Chart, lexicon: Lexicon, betterLexicons: readonly Lexicon[]): void {
  const { prefixes, suffixes } = lexicon.lists;
  for (const { text, start, end } of chart.text.words) {
    if (suffixes.has(text)) chart.addItem('suffix', { start, end, value: true });

    for (const prefix of prefixes) {
      if (!text.startsWith(prefix) || text === prefix) continue;
      const stemStart = start + prefix.length;
      scanOffset(chart, stemStart, lexicon, betterLexicons);
      if (!chart.isItemBoundary(stemStart)) continue;
      for (const entry of lexicon.entriesByInitial.get(prefix.charAt(0)) ?? []) {
        // "Julian" is not "Juli" and the preposition "an".
        const isName = entry.category === 'month' && chart.hasItemAt('dayCue', stemStart);
        if (entry.phrase === prefix && !isName) addEntry(chart, entry, start, stemStart);
      }
    }
  }
}

/** Adds the punctuation and every phrase of the word tables. `lexicons` has the main language first. */
export function scanPhrases(chart: Chart, lexicons: readonly Lexicon[]): void {
  const { text } = chart;
  const tokenStarts: number[] = [];
  for (let start = 0; start < text.folded.length; start++) {
    const character = text.folded.charAt(start);
    if (character === ' ' || getRestOfWord(text, start) !== '' || splitsNumber(text, start)) continue;
    tokenStarts.push(start);
    for (const category of PUNCTUATION[character] ?? []) {
      chart.addItem(category, { start, end: start + 1, value: true });
    }
  }
  lexicons.forEach((lexicon, index) => {
    const betterLexicons = lexicons.slice(0, index);
    for (const start of tokenStarts) scanOffset(chart, start, lexicon, betterLexicons);
    scanAffixes(chart, lexicon, betterLexicons);
  });
}
