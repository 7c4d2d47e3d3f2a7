import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'the same day next month', '02-13'],
  ['en', 'this date next year', '2028-01-13'],
  ['pt', 'no mesmo dia do mês que vem', '02-13'],
  ['ja', '来月の今日', '02-13'],
  ['ko', '내년 오늘', '2028-01-13'],
  ['zh', '明年的今天', '2028-01-13'],
])('%s: moves today into the period of %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
