import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'sent: 13 January 2027 08:14\nFriday', '01-15'],
  ['zh', '2027/01/12 10:02\n周五', '01-15'],
  ['ko', '2027년 1월 13일 수요일\n오전 9:02, 나 : 금요일', '01-15'],
])('%s: skips the date of a message in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', '13 January 2027 08:30\n', '01-13, 08:30'],
  ['en', '14 January 2027 08:14\n', '01-14, 08:14'],
])('%s: keeps the date of a shift in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['zh', '上周六', ''],
  ['zh', '她上周六加班了', ''],
  ['fr', 'mardi passé à 8h', '08:00'],
])('%s: skips the past weekday in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['zh', '替他上周五', '01-15'],
  ['zh', '改上周五', '01-15'],
  ['zh', '他们上周六9点到5点', '01-16, 09:00-17:00'],
  ['fr', 'son mardi passe au jeudi', '01-19, 01-14'],
])('%s: keeps the weekday beside a verb that is spelled like "last" in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
