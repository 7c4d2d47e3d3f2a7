import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['fr', 'le mercredi de la semaine 11', '03-17'],
  ['en', 'Wednesday of week 11', '03-17'],
  ['de', 'Mittwoch der 11. KW', '03-17'],
  ['it', 'settimana 11', '03-15..03-21'],
])('%s: reads a week number in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'next week 9-5', '01-18..01-24, 09:00-17:00'],
  ['es', 'el fin de semana 10', '01-16 01-17, 10:00'],
  ['en', 'week 2', '02:00'],
])('%s: reads no week number in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'for a week beginning April 7', '7 days, 04-07'],
  ['hi', '17 मई से हफ़्ते भर', '05-17, 7 days'],
])('%s: reads a week that is a day count in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
