import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'at like two', '02:00'],
  ['en', 'nine till, um, five', '09:00-17:00'],
  ['en', 'at two, no, one', '02:00, 01:00'],
])('%s: reads a time across a filler or a correction in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
