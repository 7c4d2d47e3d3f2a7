import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['ar', 'بعد الجمعة بيومين', '01-17'],
  ['ar', 'قبل نهاية الشهر بيوم', '01-30'],
  ['ar', 'قبل الثامنة بثلث ساعة', '07:40'],
])('%s: reads "%s" as %s', (language, wording, expected) => {
  expect(describeMentions(wording, createRequestContext(language))).toBe(expected);
});
