import { createRequestContext, describeMentions } from '../../../test/support/mentions';
import type { Language } from '../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['fr', '06 12 14 18 20', ''],
  ['ru', '8-916-410-12-20', ''],
  ['tr', '0216 410 09 17', ''],
  ['en', '(202) 555-1230', ''],
  ['ja', '090-1230-1730', ''],
  ['en', '22:00-06:00 (+1)', '22:00-06:00'],
])('%s: skips the digits that are no time in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
