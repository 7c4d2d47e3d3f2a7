import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['es', 'el vigésimo primero de marzo', '03-21'],
  ['es', 'el decimoquinto día de marzo', '03-15'],
  ['fr', 'le vingt-et-unième jour de mars', '03-21'],
  ['it', 'il ventunesimo giorno di marzo', '03-21'],
  ['pt', 'no décimo quinto dia de fevereiro', '02-15'],
  ['ru', 'в десятый день февраля', '02-10'],
  ['tr', 'martın yirmi birinci günü', '03-21'],
  ['hi', '14वें मार्च को', '03-14'],
])('%s: reads the ordinal word of %j as a day of the month', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
