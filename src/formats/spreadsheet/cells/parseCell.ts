import type { Chart, Item } from '../../../requests/find/chart';
import { spansOverlap } from '../../../requests/find/candidates';
import { parseText } from '../../../requests/find/parseText';
import { splitText } from '../../../requests/find/splitText';
import type { Span } from '../../../requests/mentions';
import type { Language } from '../../../schedule/languages';
import type { DateOrder, ParseContext } from '../types';

const REGIONS_BY_ORDER: Record<DateOrder, string> = { dayFirst: 'GB', monthFirst: 'US' };

const YEAR_FIRST_LANGUAGES: readonly (Language | undefined)[] = ['ja', 'ko', 'zh'];

/** Writes "3. 8." without spaces, and "27.3.8" with its century where the year comes first. */
export function normalizeDates(text: string, { languages }: ParseContext): string {
  const unspaced = text.replace(/(\d)\. (?=\d\d?\.(?!\d))/g, '$1.');
  return YEAR_FIRST_LANGUAGES.includes(languages[0])
    ? unspaced.replace(
        /(^|[^\d./-])([23]\d([./-])\d\d?\3\d\d?)(?!\d)/g,
        (_, before: string, date: string) => `${before}20${date}`,
      )
    : unspaced;
}

/** Every reading of the dates and times in `text`, by the grammar and word tables of requests. */
export function parseCell(
  text: string,
  { languages, language, today }: ParseContext,
  order: DateOrder = 'dayFirst',
): Chart {
  // In a request, times in square brackets are a chat message's timestamp.
  const plainText = text.replace(/[[【]/g, '(').replace(/[\]】]/g, ')');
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
