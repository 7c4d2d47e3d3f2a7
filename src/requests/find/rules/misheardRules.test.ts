import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'half past for', '04:30'],
  ['en', 'ten till too', '10:00-14:00'],
])('%s: reads a word that sounds like an hour in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([['en', '7-4 through to the 28th', '07:00-16:00, 01-28']])(
  '%s: keeps a connector whole in %j',
  (language, text, expected) => {
    expect(describeMentions(text, createRequestContext(language))).toBe(expected);
  },
);
