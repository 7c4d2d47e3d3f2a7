import type { Chart, Item } from '../../../requests/find/chart';
import { spansOverlap } from '../../../requests/find/candidates';
import { parseText } from '../../../requests/find/parseText';
import { splitText } from '../../../requests/find/splitText';
import type { Span } from '../../../requests/mentions';
import { getLexicon, isInList } from '../../../requests/words/lexicon';
import type { Language } from '../../../schedule/languages';
import type { DateOrder, ParseContext } from '../types';
import { splitWords } from '../words/sheetWords';

const REGIONS_BY_ORDER: Record<DateOrder, string> = { dayFirst: 'GB', monthFirst: 'US' };

const YEAR_FIRST_LANGUAGES: readonly (Language | undefined)[] = ['ja', 'ko', 'zh'];

/** Each pattern captures the character before a year, and the year, which counts from `baseYear`. */
const SHORT_YEARS = [
  // Reiwa: "令和9年", "R9.3.8"
  { pattern: /(^|[^A-Z])(?:令和|R) ?(\d\d?)(?= ?年|[./]\d)/g, baseYear: 2018 },
  // Minguo: "116年", "116/03/08"
  { pattern: /(^|[^\d./-])(1[1-3]\d)(?= ?年|[./]\d\d?[./]\d)/g, baseYear: 1911 },
  { pattern: /(^|[^\d./-])([23]\d)(?=[年년]|([./-])\d\d?\3\d\d?(?!\d))/g, baseYear: 2000 },
];

/** Writes "3. 8." without spaces and, where the year comes first, a short year with four digits. */
export function normalizeDates(text: string, { languages }: ParseContext): string {
  const unspaced = text
    .replace(/(\d{4}\.) (\d\d?\.) (?=\d)/g, '$1$2')
    .replace(/(\d)\. (?=\d\d?\.(?!\d))/g, '$1.');
  if (!YEAR_FIRST_LANGUAGES.includes(languages[0])) return unspaced;
  return SHORT_YEARS.reduce(
    (result, { pattern, baseYear }) =>
      result.replace(pattern, (_, before: string, year: string) => `${before}${baseYear + Number(year)}`),
    unspaced.normalize('NFKC'),
  );
}

/** Every reading of the dates and times in `text`, by the grammar and word tables of requests. */
export function parseCell(
  text: string,
  { languages, language, today }: ParseContext,
  order: DateOrder = 'dayFirst',
): Chart {
  const plainText = text
    // In a request, times in square brackets are a chat message's timestamp.
    .replace(/[[【]/g, '(')
    .replace(/[\]】]/g, ')')
    // The Hindi time format has these for AM and PM.
    .replace(/पूर्वाह्न/g, 'am')
    .replace(/अपराह्न/g, 'pm')
    // "12 midnight" in Arabic.
    .replace(/(12|١٢) منتصف الليل/g, '12 ص');
  // Excel writes "AM" in every language, and in German it is also a preposition.
  const hasEnglishClock = /\d\s?[AP]M\s*($|[-–])/.test(text);
  return parseText(
    splitText(plainText),
    hasEnglishClock ? [...new Set(['en' as const, ...languages])] : languages,
    {
      language,
      today,
      weekStart: 'mon',
      region: REGIONS_BY_ORDER[order],
    },
  );
}

export function hasOnlyShiftWords(text: string, { languages }: ParseContext): boolean {
  return splitWords(text).every((word) => isInList('shiftWords', word, languages.map(getLexicon)));
}

/** True for "Evening" and "Night shift". */
export function isEveningWord(text: string, context: ParseContext): boolean {
  if (/^(p\.?m\.?|dinner)$/i.test(text)) return true;
  const chart = parseCell(text, context);
  return chart
    .listItems('dayPart')
    .some(
      (item) =>
        ['evening', 'night'].includes(item.value) && hasOnlyShiftWords(getRemainder(chart, [item]), context),
    );
}

/** The longest readings that do not overlap, in the order of the text. */
export function selectLongest<Value>(items: readonly Item<Value>[]): Item<Value>[] {
  const getRank = ({ text, score }: Item): number => text.length + score;
  const selected: Item<Value>[] = [];
  for (const item of [...items].sort((first, second) => getRank(second) - getRank(first))) {
    if (!selected.some((other) => spansOverlap(item, other))) selected.push(item);
  }
  return selected.sort((first, second) => first.start - second.start);
}

/** The folded words and numbers outside `spans`, without punctuation. */
export function getRemainder({ text }: Pick<Chart, 'text'>, spans: readonly (Span | undefined)[]): string {
  return text.folded
    .split('')
    .map((unit, offset) =>
      spans.some((span) => span && offset >= span.start && offset < span.end) ? ' ' : unit,
    )
    .join('')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}
