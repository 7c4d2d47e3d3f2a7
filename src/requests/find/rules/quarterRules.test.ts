import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'the last day of Q1', '03-31'],
  ['en', 'the first day of next quarter', '04-01'],
  ['de', 'am ersten Tag des nächsten Quartals', '04-01'],
  ['es', 'el último día del tercer trimestre', '09-30'],
  ['zh', '下季度第一天', '04-01'],
])('%s: counts the day of %j in its quarter', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
