import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'three Fridays in a row', '01-15 01-22 01-29'],
  ['en', '3 consecutive Fridays', '01-15 01-22 01-29'],
  ['es', 'tres viernes seguidos', '01-15 01-22 01-29'],
  ['ru', 'три пятницы подряд', '01-15 01-22 01-29'],
  ['tr', 'art arda üç cuma', '01-15 01-22 01-29'],
  ['ar', 'أيام الجمعة الثلاثة القادمة', '01-15 01-22 01-29'],
  ['ja', '3週連続で金曜', '01-15 01-22 01-29'],
  ['ko', '금요일 3주 연속', '01-15 01-22 01-29'],
  ['zh', '连续三周的周五', '01-15 01-22 01-29'],
])('%s: counts the weeks in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([['en', 'from Monday three weeks in a row', '01-18, 21 days']])(
  '%s: keeps a run of weeks in %j',
  (language, text, expected) => {
    expect(describeMentions(text, createRequestContext(language))).toBe(expected);
  },
);
