import { createEntries, WORD_TABLES } from '../../../requests/words/lexicon';
import type { Language } from '../../../schedule/languages';
import { memoize } from '../../../schedule/memoize';

interface WeekdayNames {
  words: Set<string>;
  /** Each takes any ending. */
  stems: string[];
}

const getWeekdayNames = memoize((language: Language): WeekdayNames => {
  const entries = Object.entries(WORD_TABLES[language].values.weekday ?? {}).flatMap(([weekday, phrases]) =>
    createEntries('weekday', Number(weekday), phrases),
  );
  return {
    words: new Set(entries.map(({ phrase }) => phrase)),
    stems: entries.filter(({ isStem }) => isStem).map(({ phrase }) => phrase),
  };
});

/** `word` is folded. It reads only the table's weekdays, since detection asks every language and a lexicon is slow to build. */
export function isWeekdayName(word: string, language: Language): boolean {
  const { words, stems } = getWeekdayNames(language);
  return words.has(word) || stems.some((stem) => word.startsWith(stem));
}
