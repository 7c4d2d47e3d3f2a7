import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['ja', '来週(木)', '01-21'],
  ['zh', '下週(五)', '01-22'],
  ['en', 'Friday (next week)', '01-22'],
  ['es', 'la semana que viene, el viernes', '01-22'],
  ['fr', 'vendredi, la semaine prochaine', '01-22'],
  ['ru', 'через две недели, в пятницу с 9 до 17', '01-29, 09:00-17:00'],
  ['en', 'Friday, two weeks from now', '01-29'],
  ['ja', '今週末の日曜', '01-17'],
  ['en', 'the weekend of March 13-14', '03-13 03-14'],
  ['fr', 'le week-end des 23 et 24', '01-23, 01-24'],
  ['tr', '23-24 Ocak hafta sonu', '01-23 01-24'],
  ['en', 'Friday and Saturday, March 12 and 13', '03-12, 03-13'],
  ['en', 'Fri-Mon, March 12-15', '03-12..03-15'],
  ['en', 'March 12-15 (Fri-Mon)', '03-12..03-15'],
])('%s: joins the parts of "%s"', (language, wording, expected) => {
  expect(describeMentions(wording, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'off next week, Friday she works 9-5', '01-18..01-24, 01-15, 09:00-17:00'],
  ['en', 'off in two weeks, Friday 9-5', '01-27, 01-15, 09:00-17:00'],
  ['en', 'Mon-Fri, March 1-12', '01-18..01-22, 03-01..03-12'],
])('%s: keeps the days of "%s" apart', (language, wording, expected) => {
  expect(describeMentions(wording, createRequestContext(language))).toBe(expected);
});
