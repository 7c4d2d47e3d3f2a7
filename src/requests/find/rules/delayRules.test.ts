import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'in half a year', '07-13'],
  ['en', 'a year from today', '2028-01-13'],
  ['ru', 'через год', '2028-01-13'],
  ['ja', '1年後', '2028-01-13'],
  ['zh', '半年后', '07-13'],
])('%s: counts the years of %j from today', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['es', 'dentro de un mes y dos días', '02-15'],
  ['ja', '1ヶ月と2日後', '02-15'],
  ['tr', 'bir hafta iki gün sonra', '01-22'],
  ['zh', '一周零两天后', '01-22'],
  ['en', 'in a week and a half', '01-23'],
])('%s: adds both units of %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['es', 'al cabo de cinco días', '01-18'],
  ['ru', 'недели через две', '01-27'],
  ['en', 'in 3d', '01-16'],
  ['en', 'in 2 mo.', '03-13'],
  ['zh', '3日後', '01-16'],
  ['ar', 'خلال يومين', '01-15'],
  ['ar', 'بعد يوم', '01-14'],
  ['fr', 'le 5 dans deux mois', '03-05'],
  ['en', 'a month from tomorrow', '02-14'],
])('%s: reads the delay %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([['zh', '回家过年', '']])(
  '%s: finds no delay in %j',
  (language, text, expected) => {
    expect(describeMentions(text, createRequestContext(language))).toBe(expected);
  },
);

test.each<[Language, string, string]>([
  ['en', 'within three days', '01-16'],
  ['de', 'innerhalb von drei Tagen', '01-16'],
  ['it', 'entro tre giorni', '01-16'],
  ['es', 'en un plazo de tres días', '01-16'],
  ['ja', 'あと3日で', '01-16'],
  ['ja', '3日以内', '01-16'],
  ['ko', '3일 이후', '01-16'],
  ['zh', '三天之内', '01-16'],
  ['hi', 'तीन दिनों के अंदर', '01-16'],
])('%s: reads %j as the last day of its period', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['ko', '15일 이후', '01-15'],
  ['ko', '3일 이후로', '02-03'],
  ['ja', 'あと3日です', '3 days'],
  ['de', 'nach 3 Wochen am Montag', '21 days, 01-18'],
])('%s: reads no delay in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
