import { getLexicon } from '../../../requests/words/lexicon';
import { LANGUAGES } from '../../../schedule/languages';
import { isWeekdayName } from './weekdayNames';

test.each(LANGUAGES)('accepts every weekday of the %s lexicon', (language) => {
  const entries = [...getLexicon(language).entriesByInitial.values()].flat();
  const weekdayWords = entries
    .filter(({ category }) => category === 'weekday')
    .map(({ phrase, isStem }) => (isStem ? `${phrase}s` : phrase));

  expect(weekdayWords.filter((word) => !isWeekdayName(word, language))).toEqual([]);
});

test('rejects a word that only starts with a weekday', () => {
  expect(isWeekdayName('monica', 'en')).toBe(false);
});
