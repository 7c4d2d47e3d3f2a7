import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { foldText } from '../../src/requests/words/foldText';
import { LANGUAGES, type Language } from '../../src/schedule/languages';

const GLOSSARY_DIRECTORY = join(__dirname, '../glossary');
const UNSPACED_SCRIPT = /[\u3040-\u9fff]/;
const MAX_CONCEPTS_PER_ENTRY = 4;
const MIN_ARABIC_BASE_LENGTH = 3;
const CONCEPTS_BY_ARABIC_PREFIX = { و: ['and'], ال: [], وال: ['and'], بال: ['at'], لل: ['for'] };

export interface Glossary {
  group_by_concept: Record<string, string>;
  /** A key has a space at each end that must be a word boundary. */
  concepts_by_key: Record<string, string[]>;
  concepts_by_ending: Record<string, string[]>;
}

type Entry = [word: string, concepts: string[]];

/** Reads lines of the form `label: item item` as pairs of an item and its label. */
function readLabelledItems(name: string): [item: string, label: string][] {
  return readFileSync(join(GLOSSARY_DIRECTORY, `${name}.txt`), 'utf8')
    .split(/\r?\n/)
    .flatMap((line) => {
      const [label = '', ...items] = line.split(/:? /);
      return items.map((item): [string, string] => [item, label]);
    });
}

function listPrefixedForms([word, concepts]: Entry): Entry[] {
  if (!/^\p{Script=Arabic}/u.test(word) || word.replace('-', '').length < MIN_ARABIC_BASE_LENGTH) return [];
  return Object.entries(CONCEPTS_BY_ARABIC_PREFIX).map(([prefix, prefixConcepts]) => [
    prefix + word,
    [...prefixConcepts, ...concepts],
  ]);
}

/** A listed word outranks a prefixed form with the same spelling. */
function readEntries(language: Language): Entry[] {
  const listed = readLabelledItems(language).map(([word, label]): Entry => [word, label.split('+')]);
  const entries = new Map([...listed.flatMap(listPrefixedForms), ...listed]);
  return [...entries].map(([word, concepts]) => [foldText(word).folded, concepts]);
}

function toKey(word: string): string {
  if (UNSPACED_SCRIPT.test(word)) return word.replace('-', '');
  return word.endsWith('-') ? ` ${word.slice(0, -1)}` : ` ${word} `;
}

/** Merges all languages, since the model is not told which one it reads. A homograph has all its meanings. */
export function readGlossary(): Glossary {
  const conceptsByKey = new Map<string, string[]>();
  const conceptsByEnding = new Map<string, string[]>();
  for (const [word, concepts] of LANGUAGES.flatMap(readEntries)) {
    const [table, key] = word.startsWith('-')
      ? [conceptsByEnding, word.slice(1)]
      : [conceptsByKey, toKey(word)];
    const merged = new Set([...(table.get(key) ?? []), ...concepts]);
    table.set(key, [...merged].slice(0, MAX_CONCEPTS_PER_ENTRY));
  }
  return {
    group_by_concept: Object.fromEntries(readLabelledItems('concepts')),
    concepts_by_key: Object.fromEntries([...conceptsByKey].filter(([key]) => key.trim() !== '')),
    concepts_by_ending: Object.fromEntries(conceptsByEnding),
  };
}
