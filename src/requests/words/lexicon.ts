import { appendToGroup } from './appendToGroup';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { foldText } from './foldText';
import { fr } from './fr';
import { hi } from './hi';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { pt } from './pt';
import { ru } from './ru';
import { tr } from './tr';
import {
  LIST_NAMES,
  type ListName,
  type Marker,
  type Phrases,
  type WordTable,
  type WordValues,
} from './wordTable';
import { zh } from './zh';
import type { Language } from '../../schedule/languages';

export const WORD_TABLES: Record<Language, WordTable> = {
  en,
  es,
  fr,
  de,
  it,
  pt,
  ru,
  tr,
  ar,
  hi,
  ja,
  ko,
  zh,
};

/** "¾" folds to digits around this character. */
const FRACTION_SLASH = '⁄';

export interface Entry {
  /** Folded. */
  phrase: string;
  category: keyof WordValues | Marker;
  value: number | string | true;
  isAbbreviation: boolean;
  isStem: boolean;
  isWeak: boolean;
}

/** A word table, folded and indexed. */
export interface Lexicon {
  language: Language;
  entriesByInitial: Map<string, Entry[]>;
  /** Every phrase of the table, without endings. */
  phrases: Set<string>;
  /** Every word of those phrases. */
  words: Set<string>;
  lists: Record<ListName, Set<string>>;
  phoneticRules: [spelling: string, replacement: string][];
}

function expandSpellings(phrase: string): string[] {
  const optionalPart = /\(([^)]*)\)/;
  if (optionalPart.test(phrase)) {
    return [phrase.replace(optionalPart, '$1'), phrase.replace(optionalPart, '')].flatMap(expandSpellings);
  }
  const spellings = /.[-']/.test(phrase)
    ? [phrase, phrase.replace(/[-']/g, ' '), phrase.replace(/[-']/g, '')]
    : [phrase];
  return spellings
    .map((spelling) => spelling.replace(/\s+/g, ' ').trim())
    .flatMap((spelling) =>
      spelling.includes('/') ? [spelling, spelling.replace('/', FRACTION_SLASH)] : spelling,
    );
}

/** Every folded spelling of `phrases`, each with its trailing `.`, `*` or `?`. */
export function listPhrases(phrases: Phrases = ''): string[] {
  const spellings = foldText(phrases)
    .folded.split(',')
    .map((phrase) => phrase.trim())
    .flatMap(expandSpellings);
  return [...new Set(spellings)].filter((phrase) => phrase !== '');
}

export function createEntries(
  category: string,
  value: Entry['value'],
  phrases: Phrases | undefined,
): Entry[] {
  return listPhrases(phrases).map((phrase) => ({
    phrase: phrase.replace(/[.*]?\??$/, ''),
    category: category as Entry['category'],
    value,
    isAbbreviation: /\.\??$/.test(phrase),
    isStem: phrase.includes('*'),
    isWeak: phrase.endsWith('?'),
  }));
}

function listEntries({ values, markers }: WordTable): Entry[] {
  const valueEntries = Object.entries(values).flatMap(([category, phrasesByValue]) =>
    Object.entries(phrasesByValue).flatMap(([key, phrases]) =>
      createEntries(category, Number.isNaN(Number(key)) ? key : Number(key), phrases),
    ),
  );
  const markerEntries = Object.entries(markers).flatMap(([marker, phrases]) =>
    createEntries(marker, true, phrases),
  );
  return [...valueEntries, ...markerEntries];
}

function buildLexicon(language: Language): Lexicon {
  const table = WORD_TABLES[language];
  const entries = listEntries(table);
  const entriesByInitial = new Map<string, Entry[]>();
  for (const entry of entries) appendToGroup(entriesByInitial, entry.phrase.charAt(0), entry);
  const lists = LIST_NAMES.map((name) => [name, new Set(listPhrases(table.lists[name]))]);
  return {
    language,
    entriesByInitial,
    phrases: new Set(entries.map((entry) => entry.phrase)),
    words: new Set(entries.flatMap((entry) => entry.phrase.split(' '))),
    lists: Object.fromEntries(lists) as Lexicon['lists'],
    phoneticRules: Object.entries(table.phoneticRules ?? {}),
  };
}

const lexicons: Partial<Record<Language, Lexicon>> = {};

export function getLexicon(language: Language): Lexicon {
  return (lexicons[language] ??= buildLexicon(language));
}

export function isInList(name: ListName, text: string, activeLexicons: readonly Lexicon[]): boolean {
  return activeLexicons.some((lexicon) => lexicon.lists[name].has(text));
}
