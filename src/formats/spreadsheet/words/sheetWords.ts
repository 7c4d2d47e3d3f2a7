import { CATALOGUES } from '../../../i18n/catalogues';
import { appendToGroup } from '../../../requests/words/appendToGroup';
import { foldText } from '../../../requests/words/foldText';
import { listWeekdays } from '../../../schedule/dates';
import type { Language } from '../../../schedule/languages';
import type { Weekday } from '../../../schedule/types';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { pt } from './pt';
import { ru } from './ru';
import {
  HEADER_ROLES,
  type HeaderRole,
  type SheetWordTable,
  WORD_CATEGORIES,
  type WordCategory,
} from './sheetWordTable';
import { tr } from './tr';
import { zh } from './zh';

const TABLES: Record<Language, SheetWordTable> = { en, es, fr, de, it, pt, ru, tr, ar, hi, ja, ko, zh };
const NON_LATIN_LANGUAGES: readonly (Language | undefined)[] = ['ru', 'ar', 'hi', 'ja', 'ko', 'zh'];
const UNSPACED_SCRIPT = /[\u3041-\u9fff\uac00-\ud7a3]/;
const MAX_UNSPACED_WORD_LENGTH = 5;
/** A Latin or Cyrillic word of at most this length is a code or a preposition, and counts only alone. */
const MAX_CODE_LENGTH = 2;

type Category = WordCategory | 'pending' | 'confirmed';

interface WordIndex {
  categoriesByKey: Map<string, Category[]>;
  weekdayKeys: string[][];
}

export interface WordMatch {
  /** The categories that have the whole text. */
  exact: Category[];
  /** The categories that have the whole text or some of its words. */
  partial: Category[];
  /** The role of the whole text. */
  exactRole: HeaderRole | undefined;
  /** The role of the text when it is known to be a header: "Employee name". */
  role: HeaderRole | undefined;
}

export function splitWords(text: string): string[] {
  return foldText(text).folded.match(/[\p{L}\p{M}\p{N}×✕✖☓°]+/gu) ?? [];
}

export function toWordKey(text: string): string {
  return splitWords(text).join('');
}

/** The words of the app's own payroll export. */
function listExportWords(language: Language): [Category, string][] {
  const catalogue = CATALOGUES[language];
  const { field, status } = catalogue.shift;
  const { column } = catalogue.payroll;
  return [
    ['name', field.employee],
    ['date', field.date],
    ['start', field.start],
    ['end', field.end],
    ['hours', column.hours],
    ['break', column.breakMinutes],
    ['break', column.breakTimes],
    ['detail', column.rate],
    ['detail', column.pay],
    ['status', field.status],
    ['note', field.note],
    ['pending', status.pending],
    ['confirmed', status.confirmed],
  ];
}

function buildIndex(language: Language): WordIndex {
  const table = TABLES[language];
  const tableWords = WORD_CATEGORIES.flatMap((category) =>
    table[category].split(',').map((phrase): [Category, string] => [category, phrase]),
  );
  const categoriesByKey = new Map<string, Category[]>();
  for (const [category, phrase] of [...listExportWords(language), ...tableWords])
    appendToGroup(categoriesByKey, toWordKey(phrase), category);
  const weekdayKeys = table.weekdayInitials.split('|').map((group) => group.split(',').map(toWordKey));
  return { categoriesByKey, weekdayKeys };
}

const indexes: Partial<Record<Language, WordIndex>> = {};

function getIndex(language: Language): WordIndex {
  return (indexes[language] ??= buildIndex(language));
}

export function isShortCode(key: string): boolean {
  return key.length <= MAX_CODE_LENGTH && !UNSPACED_SCRIPT.test(key);
}

export function isSheetWord(key: string, language: Language): boolean {
  return getIndex(language).categoriesByKey.has(key);
}

function listSubstrings(word: string): string[] {
  const substrings: string[] = [];
  for (let start = 0; start < word.length; start++) {
    const lastEnd = Math.min(word.length, start + MAX_UNSPACED_WORD_LENGTH);
    for (let end = start + 2; end <= lastEnd; end++) substrings.push(word.slice(start, end));
  }
  return substrings;
}

/** Each word, each pair of words, and in a script without spaces each run of characters. */
function listPartKeys(words: readonly string[]): string[] {
  return words.flatMap((word, index) => [
    word,
    word + (words[index + 1] ?? ''),
    ...(UNSPACED_SCRIPT.test(word) ? listSubstrings(word) : []),
  ]);
}

/** Beside a word for "time", a short word counts too: "Time to", "In time". */
function listEdgesOfTime(categoriesByWord: readonly Category[][]): Category[] {
  const categories = categoriesByWord.flat();
  return categories.includes('hours')
    ? categories.filter((category) => category === 'start' || category === 'end')
    : [];
}

/** `languages` has the sheet's own first. Its short codes for Off count, and those in another script. */
export function matchWords(text: string, languages: readonly Language[]): WordMatch {
  const listCategories = (key: string): Category[] =>
    languages.flatMap((language, index) =>
      (getIndex(language).categoriesByKey.get(key) ?? []).filter(
        (category) =>
          index === 0 ||
          NON_LATIN_LANGUAGES.includes(languages[0]) ||
          category !== 'off' ||
          !isShortCode(key),
      ),
    );
  const listPartCategories = (key: string): Category[] =>
    listCategories(key).filter(
      (category) => !isShortCode(key) || category === 'detail' || category === 'weekEnding',
    );
  // "ShiftDate" is two words.
  const words = splitWords(text.replace(/([a-z]{3})([A-Z])/g, '$1 $2'));
  const categoriesByWord = words.length === 2 ? words.map(listCategories) : [];
  const exact = listCategories(words.join(''));
  // "Start 2" is a start.
  const unnumbered = listCategories(words.join('').replace(/\d$/, ''));
  const partial = [
    ...unnumbered,
    ...listPartKeys(words).flatMap(listPartCategories),
    ...listEdgesOfTime(categoriesByWord),
  ];
  // "备注 Notes" says the same in two scripts.
  const [firstCategories = [], secondCategories = []] = categoriesByWord;
  const isBilingual = words.filter((word) => /[a-z]/.test(word)).length === 1;
  const repeated = isBilingual
    ? firstCategories.filter((category) => secondCategories.includes(category))
    : [];
  const exactRole = [...unnumbered, ...repeated].find((category): category is HeaderRole =>
    HEADER_ROLES.some((role) => role === category),
  );
  return {
    exact: [...exact, ...repeated],
    partial,
    exactRole,
    role: exactRole ?? HEADER_ROLES.find((role) => partial.includes(role)),
  };
}

/** The weekdays that an initial can stand for: "T" is Tuesday or Thursday. */
export function listWeekdaysOfInitial(text: string, languages: readonly Language[]): Weekday[] {
  const key = toWordKey(text);
  return listWeekdays('sun').filter((weekday) =>
    languages.some((language) => getIndex(language).weekdayKeys[weekday]?.includes(key)),
  );
}
