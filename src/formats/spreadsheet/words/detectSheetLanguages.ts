import { type Language, LANGUAGES } from '../../../schedule/languages';
import { type Grid, listCells } from '../grid/grid';
import { isSheetWord, isShortCode, splitWords } from './sheetWords';
import { isWeekdayName } from './weekdayNames';

const SAMPLE_ROW_COUNT = 30;
const SAMPLE_TEXT_COUNT = 400;
const SAMPLE_TEXT_LENGTH = 40;
/** With this many known words in the app's language, the other languages' tables are not built. */
const CONCLUSIVE_WORD_COUNT = 6;

/** The languages whose tables are read: the sheet's own, the app's, and English. */
export function detectSheetLanguages(grids: readonly Grid[], appLanguage: Language): Language[] {
  const cells = grids.flatMap(({ rows }) => rows.slice(0, SAMPLE_ROW_COUNT).flatMap(listCells));
  const phrases = [...new Set(cells.map(({ text }) => text.slice(0, SAMPLE_TEXT_LENGTH).replace(/\d/g, ' ')))]
    .slice(0, SAMPLE_TEXT_COUNT)
    .map(splitWords);
  const keys = [...new Set(phrases.map((words) => words.join('')))].filter((key) => !isShortCode(key));
  const words = [...new Set(phrases.flat())];
  const countKnownWords = (language: Language): number =>
    keys.filter((key) => isSheetWord(key, language)).length +
    words.filter((word) => isWeekdayName(word, language)).length;

  // Another language needs a margin of two words, since "Off" and "Total" occur in every language.
  let best = { language: appLanguage, wordCount: countKnownWords(appLanguage) + 1 };
  for (const language of best.wordCount > CONCLUSIVE_WORD_COUNT ? [] : LANGUAGES) {
    const wordCount = countKnownWords(language);
    if (wordCount > best.wordCount) best = { language, wordCount };
  }
  return [...new Set<Language>([best.language, appLanguage, 'en'])];
}
