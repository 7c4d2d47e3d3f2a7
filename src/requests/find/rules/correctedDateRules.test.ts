import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['ar', 'يوم 23، عفواً أقصد 24', '01-23, 01-24'],
  ['es', 'el 23, perdón, 24', '01-23, 01-24'],
  ['en', 'March 23, sorry I mean 24', '03-23, 03-24'],
])('%s: reads the number that corrects a date as a date in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test('keeps hours after a date and a correction', () => {
  expect(describeMentions('the 23rd, actually 10 to 6', createRequestContext('en'))).toBe(
    '01-23, 10:00-18:00',
  );
});
