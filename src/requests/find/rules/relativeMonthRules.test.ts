import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'off from 4 to 6 next month', '02-04..02-06'],
  ['en', 'off between 20 and 22 this month', '01-20..01-22'],
  ['pt', 'de 4 a 6 no próximo mês das 9h às 17h', '02-04..02-06, 09:00-17:00'],
  ['hi', 'अगले महीने की 3 से 5 तक छुट्टी', '02-03..02-05'],
  ['zh', '下月20休息', '02-20'],
])('%s: reads the bare numbers of %j as days of the month', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'works 4 to 6 next month', '16:00-18:00, 02-01..02-28'],
  ['zh', '下月9-17', '02-01..02-28, 09:00-17:00'],
])('%s: keeps the hours of %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
