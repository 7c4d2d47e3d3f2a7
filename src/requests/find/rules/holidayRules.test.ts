import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'Good Friday', '03-26'],
  ['it', 'Pasquetta', '03-29'],
  ['ru', 'на Пасху', '05-02'],
  ['de', 'Christi Himmelfahrt', '05-06'],
  ['en', 'Thanksgiving', '11-25'],
  ['ja', '成人の日', '2028-01-10'],
])('%s: finds the next date of a movable holiday in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each([
  ['US', '05-09'],
  ['GB', '03-07'],
])("in the region %s, Mother's Day is %s", (region, expected) => {
  expect(describeMentions("Mother's Day", createRequestContext('en', { region }))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'Easter 2028', '2028-04-16'],
  ['es', 'el día de Navidad de 2028', '2028-12-25'],
  ['ja', '2028年のクリスマス', '2028-12-25'],
])('%s: takes the year that %j names', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'Flag Day', '06-14'],
  ['pt', 'no Dia dos Namorados', '06-12'],
  ['ru', 'в католическое Рождество', '12-25'],
  ['hi', 'हिंदी दिवस', '09-14'],
])('%s: finds the fixed date of %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
