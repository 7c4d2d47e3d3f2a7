import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'Friday and the day after', '01-15, 01-16'],
  ['fr', 'vendredi et le lendemain', '01-15, 01-16'],
  ['de', 'am 5. März und am Tag davor', '03-05, 03-04'],
  ['en', 'March 5 and the following Monday', '03-05, 03-08'],
])('%s: counts from the day before in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'Friday 10pm to 6am the next day', '01-15, 22:00-06:00'],
  ['ja', '金曜22時から翌日6時まで', '01-15, 22:00-06:00'],
])('%s: reads no second day in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
