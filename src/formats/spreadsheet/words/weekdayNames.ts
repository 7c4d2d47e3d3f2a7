import { listPhrases, WORD_TABLES } from '../../../requests/words/lexicon';
import type { Language } from '../../../schedule/languages';
import { memoize } from '../../../schedule/memoize';

interface WeekdayNames {
  words: Set<string>;
  /** Each takes any ending. */
  stems: string[];
}

function removeMarks(phrase: string): string {
  return phrase.replace(/[.*]?\??$/, '');
}

const getWeekdayNames = memoize((language: Language): WeekdayNames => {
  const phrases = Object.values(WORD_TABLES[language].values.weekday ?? {}).flatMap(listPhrases);
  return {
    words: new Set(phrases.map(removeMarks)),
    stems: phrases.filter((phrase) => phrase.includes('*')).map(removeMarks),
  };
});

/** `word` is folded. It reads only the table's weekdays, since detection asks every language and a lexicon is slow to build. */
export function isWeekdayName(word: string, language: Language): boolean {
  const { words, stems } = getWeekdayNames(language);
  return words.has(word) || stems.some((stem) => word.startsWith(stem));
}
