import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027, so Thursday by itself is not the Thursday of next week.
test.each<[Language, string]>([
  ['en', 'Thu-Sat next week'],
  ['en', 'Thursday through Saturday of next week'],
  ['en', 'between Thursday and Saturday next week'],
  ['en', 'next week Thu-Sat'],
  ['es', 'jue-sáb de la semana que viene'],
  ['fr', 'jeu-sam de la semaine prochaine'],
  ['de', 'Donnerstag bis Samstag nächste Woche'],
  ['de', 'nächste Woche Do-Sa'],
  ['it', 'gio-sab della prossima settimana'],
  ['pt', 'qui-sáb da semana que vem'],
  ['ru', 'с четверга по субботу на следующей неделе'],
  ['tr', 'haftaya perşembe-cumartesi'],
  ['ja', '来週の木曜から土曜まで'],
  ['ko', '다음 주 목요일부터 토요일까지'],
  ['zh', '下周四到周六'],
])('%s: the week frames both ends of %j', (language, text) => {
  expect(describeMentions(text, createRequestContext(language))).toBe('01-21..01-23');
});

test.each<[Language, string, string]>([
  ['en', 'Thu-Tue next week', '01-14..01-19'],
  ['ja', '木曜から来週の土曜まで', '01-14..01-23'],
  ['zh', '周四到下周六', '01-14..01-23'],
])('%s: the week frames only the last day of %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string]>([
  ['en', 'this week and next'],
  ['es', 'esta semana y la próxima'],
  ['de', 'diese Woche und nächste'],
])('%s: reads both weeks of %j', (language, text) => {
  expect(describeMentions(text, createRequestContext(language))).toBe('01-13..01-24');
});
