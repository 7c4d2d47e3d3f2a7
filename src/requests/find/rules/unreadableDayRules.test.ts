import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'the 31st of April', ''],
  ['en', 'February 30', ''],
  ['de', 'am 30. Februar', ''],
])('%s: finds no day in the impossible date %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'the third Friday', ''],
  ['en', 'the second day after Easter', ''],
])('%s: finds no day in %j, which has nothing to count in', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
