import type { Category, Chart } from './chart';
import { isSlipOf } from './spelling';
import { isSpacedScript } from './splitText';
import type { Entry, Lexicon } from '../words/lexicon';
import { isInVocabulary } from '../words/vocabulary';

const CORRECTED_CATEGORIES: Category[] = ['weekday', 'dayOffset', 'todayPart', 'weekend'];
/** Too many names are one letter from a month, so that a month is corrected only after a number. */
const CORRECTED_AFTER_NUMBER: Category[] = [...CORRECTED_CATEGORIES, 'month'];
const MIN_PHRASE_LENGTH = 6;

function listSpellings({ phrase, isStem }: Entry, lexicon: Lexicon): string[] {
  return isStem ? [phrase, ...[...lexicon.lists.endings].map((ending) => phrase + ending)] : [phrase];
}

/** Adds a reading for each unknown word that is one slip from the name of a day: "Donnerstga". */
export function scanTypos(chart: Chart, lexicons: readonly Lexicon[]): void {
  const languages = lexicons.map((lexicon) => lexicon.language);
  for (const { text, script, start, end } of chart.text.words) {
    if (text.length < MIN_PHRASE_LENGTH - 1 || !isSpacedScript(script)) continue;
    if (isInVocabulary('commonWords', text, languages) || isInVocabulary('names', text, languages)) continue;
    if (lexicons.some((lexicon) => lexicon.phrases.has(text)) || chart.hasItemAt('weekday', start)) continue;
    const followsDayNumber = /(^| )\d\d?(\.|st|nd|rd|th| de| of)? $/.test(
      chart.text.folded.slice(Math.max(0, start - 8), start),
    );
    const categories = followsDayNumber ? CORRECTED_AFTER_NUMBER : CORRECTED_CATEGORIES;
    for (const lexicon of lexicons) {
      const entry = lexicon.entriesByInitial
        .get(text.charAt(0))
        ?.find(
          (candidate) =>
            candidate.phrase.length >= MIN_PHRASE_LENGTH &&
            categories.includes(candidate.category) &&
            listSpellings(candidate, lexicon).some((spelling) => isSlipOf(text, spelling)),
        );
      if (entry) {
        chart.addItem(entry.category, {
          start,
          end,
          value: entry.value,
          isWeak: text.length <= MIN_PHRASE_LENGTH,
        });
      }
    }
  }
}
