import type { Language } from '../../schedule/languages';
import type { RequestContext } from '../mentions';
import type { Script, Word } from './splitText';
import { appendToGroup } from '../words/appendToGroup';
import { getLexicon } from '../words/lexicon';
import { getVocabulary } from '../words/vocabulary';

/** A tie goes to the language that is listed first. */
const LANGUAGES_BY_SCRIPT: Record<Script, readonly Language[]> = {
  latin: ['en', 'es', 'fr', 'de', 'it', 'pt', 'tr', 'hi'],
  cyrillic: ['ru'],
  arabic: ['ar'],
  devanagari: ['hi'],
  hangul: ['ko'],
  hiragana: ['ja'],
  katakana: ['ja'],
  han: ['zh', 'ja'],
  other: [],
};

/** In words. It settles a text whose words several languages share. */
const APP_LANGUAGE_BONUS = 0.6;
/** A single shorter word is more likely a name or a typo than a change of language. */
const MIN_FOREIGN_LETTERS = 4;

interface Evidence {
  text: string;
  languages: readonly Language[];
  /** True when the script alone shows that the languages are in use. */
  isConclusive: boolean;
}

export function listCharacterPairs(text: string): string[] {
  return Array.from({ length: text.length - 1 }, (_, index) => text.slice(index, index + 2));
}

function isKnownWord(language: Language, text: string): boolean {
  return getVocabulary(language).commonWords.has(text) || getLexicon(language).words.has(text);
}

function listEvidence({ text, script }: Word, hasKana: boolean): Evidence[] {
  const languages = script === 'han' && hasKana ? LANGUAGES_BY_SCRIPT.hiragana : LANGUAGES_BY_SCRIPT[script];
  if (languages.length === 1) return [{ text, languages, isConclusive: true }];
  return (script === 'han' ? listCharacterPairs(text) : [text]).map((unit) => ({
    text: unit,
    languages: languages.filter((language) => isKnownWord(language, unit)),
    isConclusive: script === 'han',
  }));
}

function findBestLanguage(evidence: readonly Evidence[], appLanguage: Language): Language | undefined {
  const evidenceByLanguage = new Map<Language, Evidence[]>();
  for (const entry of evidence) {
    for (const language of entry.languages) appendToGroup(evidenceByLanguage, language, entry);
  }
  const ranking = [...evidenceByLanguage]
    .filter(([language, entries]) => {
      const letterCount = entries.reduce((sum, { text }) => sum + text.length, 0);
      return (
        language === appLanguage ||
        letterCount >= MIN_FOREIGN_LETTERS ||
        entries.some((entry) => entry.isConclusive)
      );
    })
    .map(([language, entries]) => ({
      language,
      score: entries.length + (language === appLanguage ? APP_LANGUAGE_BONUS : 0),
    }));
  return ranking.sort((first, second) => second.score - first.score)[0]?.language;
}

/**
 * The languages whose tables are read, the main one first. Each further one explains words that the earlier
 * ones do not. English is always included, since "9am" and "Mon" turn up in every language.
 */
export function detectLanguages(words: readonly Word[], context: RequestContext): Language[] {
  const detected: Language[] = [];
  if (context.detectLanguage) {
    const hasKana = words.some((word) => word.script === 'hiragana');
    let evidence = words.flatMap((word) => listEvidence(word, hasKana));
    while (evidence.length > 0) {
      const language = findBestLanguage(evidence, context.language);
      if (!language) break;
      detected.push(language);
      evidence = evidence.filter((entry) => !entry.languages.includes(language));
    }
  }
  return [...new Set<Language>([...detected, context.language, 'en'])];
}
