import { createRequestContext, describeMentions } from '../../../test/support/mentions';
import type { Language } from '../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'the week before Christmas', ''],
  ['en', 'the umpteenth day of March', ''],
  ['es', 'el tercer viernes', ''],
])('%s: drops the day that is only a part of %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'the days of March', '03-01..03-31'],
  ['en', 'off before Christmas', '12-25'],
])('%s: keeps the day of %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
