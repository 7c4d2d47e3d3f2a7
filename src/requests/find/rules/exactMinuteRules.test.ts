import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'at three oh nine pm', '15:09'],
  ['es', 'a las 3 y 18', '03:18'],
  ['es', 'a las nueve menos siete', '08:53'],
  ['fr', 'à dix heures zéro huit', '10:08'],
  ['de', 'von sieben Uhr zweiundzwanzig bis fünfzehn Uhr', '07:22-15:00'],
  ['de', 'um sieben vor neun', '08:53'],
  ['pt', 'às dez e um', '10:01'],
  ['ru', 'без семи девять', '08:53'],
  ['tr', 'dokuza yedi kala', '08:53'],
])('%s: reads the minutes of %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['de', 'von 6 bis 14 Uhr ein', '06:00-14:00'],
  ['tr', 'yirmi sıfır sekiz', '20:00-08:00'],
  ['ar', 'لحد تسعة وتلت', '09:20'],
])('%s: reads no exact minutes in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
