import generatedLists from './vocabulary.generated.json';
import type { Language } from '../../schedule/languages';

/** Folded word lists, counted from the training examples by `npm run model:vocabulary`. */
export interface Vocabulary {
  /** Frequent words that are neither names nor parts of a day or a time. For Chinese, characters and their pairs. */
  commonWords: Set<string>;
  names: Set<string>;
  /** Han, kana and Hangul characters that are typical of names. */
  nameLetters: Set<string>;
  /** Those that are frequent elsewhere and rare in names. */
  ordinaryLetters: Set<string>;
  /** Beginnings and endings that many words have and few names do: "^un", "ing$". */
  ordinaryEdges: Set<string>;
  /** Words that often stand directly before a name. For Chinese, single characters. */
  beforeName: Set<string>;
  afterName: Set<string>;
}

const vocabularies: Partial<Record<Language, Vocabulary>> = {};

function buildVocabulary(language: Language): Vocabulary {
  const lists = generatedLists[language];
  return {
    commonWords: new Set(lists.commonWords.split(' ')),
    names: new Set(lists.names.split(' ')),
    nameLetters: new Set(lists.nameLetters.split(' ')),
    ordinaryLetters: new Set(lists.ordinaryLetters.split(' ')),
    ordinaryEdges: new Set(lists.ordinaryEdges.split(' ')),
    beforeName: new Set(lists.beforeName.split(' ')),
    afterName: new Set(lists.afterName.split(' ')),
  };
}

export function getVocabulary(language: Language): Vocabulary {
  return (vocabularies[language] ??= buildVocabulary(language));
}

export function isInVocabulary(
  list: keyof Vocabulary,
  text: string,
  languages: readonly Language[],
): boolean {
  return languages.some((language) => getVocabulary(language)[list].has(text));
}

export function listEdgePatterns(word: string): string[] {
  return [2, 3].flatMap((length) => [`^${word.slice(0, length)}`, `${word.slice(-length)}$`]);
}
