import { ar } from '../../../requests/words/ar';
import { de } from '../../../requests/words/de';
import { en } from '../../../requests/words/en';
import { es } from '../../../requests/words/es';
import { fr } from '../../../requests/words/fr';
import { hi } from '../../../requests/words/hi';
import { it } from '../../../requests/words/it';
import { ja } from '../../../requests/words/ja';
import { ko } from '../../../requests/words/ko';
import { listPhrases } from '../../../requests/words/lexicon';
import { pt } from '../../../requests/words/pt';
import { ru } from '../../../requests/words/ru';
import { tr } from '../../../requests/words/tr';
import type { WordTable } from '../../../requests/words/wordTable';
import { zh } from '../../../requests/words/zh';
import type { Language } from '../../../schedule/languages';
import { memoize } from '../../../schedule/memoize';

const TABLES: Record<Language, WordTable> = { en, es, fr, de, it, pt, ru, tr, ar, hi, ja, ko, zh };

interface WeekdayNames {
  words: Set<string>;
  /** Each takes any ending. */
  stems: string[];
}

function removeMarks(phrase: string): string {
  return phrase.replace(/[.*]?\??$/, '');
}

const getWeekdayNames = memoize((language: Language): WeekdayNames => {
  const phrases = Object.values(TABLES[language].values.weekday ?? {}).flatMap(listPhrases);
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
