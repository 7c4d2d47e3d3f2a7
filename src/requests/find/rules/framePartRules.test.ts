import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'the first three days of February', '02-01..02-03'],
  ['es', 'los tres primeros días de febrero', '02-01..02-03'],
  ['fr', 'les trois premiers jours de février', '02-01..02-03'],
  ['it', 'i primi tre giorni di febbraio', '02-01..02-03'],
  ['ru', 'первые три дня февраля', '02-01..02-03'],
  ['ar', 'الأيام الثلاثة الأولى من فبراير', '02-01..02-03'],
  ['hi', 'फरवरी के पहले तीन दिन', '02-01..02-03'],
  ['zh', '二月前三天', '02-01..02-03'],
  ['de', 'die letzten beiden Tage des Monats', '01-30 01-31'],
  ['pt', 'nos dois últimos dias do mês', '01-30 01-31'],
  ['tr', 'bu ayın son iki günü', '01-30 01-31'],
  ['ar', 'اليومين الأخيرين من الشهر', '01-30 01-31'],
  ['ja', '月末の2日間', '01-30 01-31'],
  ['ko', '이달 마지막 이틀', '01-30 01-31'],
  ['en', 'the first two Saturdays of February', '02-06 02-13'],
])('%s: reads the first or last days of a month in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'the 1st and 3rd Saturdays in February', '02-06 02-20'],
  ['pt', 'no primeiro e no terceiro sábado de fevereiro', '02-06 02-20'],
  ['ar', 'السبت الأول والثالث من فبراير', '02-06 02-20'],
  ['ja', '2月の第1、3土曜日', '02-06 02-20'],
  ['ko', '2월 첫째 셋째 주 토요일', '02-06 02-20'],
  ['en', 'the first, third and fifth Saturday of January', '01-16 01-30'],
])('%s: reads several ordinals of a weekday in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'the first half of February', '02-01..02-15'],
  ['es', 'la segunda quincena de febrero', '02-16..02-28'],
  ['ja', '3月下旬', '03-21..03-31'],
  ['de', 'am ersten Februarwochenende', '02-06 02-07'],
  ['ar', 'اليوم قبل الأخير من الشهر', '01-30'],
  ['zh', '本月倒数第二天', '01-30'],
  ['de', 'Ultimo', '01-31'],
  ['ko', '말일', '01-31'],
  ['zh', '这个月月底', '01-31'],
  ['zh', '3月底', '03-31'],
])('%s: reads a part of a month in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'in February, on the third Tuesday', '02-16'],
  ['en', 'the last Sunday of October next year', '2028-10-29'],
  ['ja', '来年10月の最終日曜日', '2028-10-29'],
  ['de', 'am drittletzten Tag im März', '03-29'],
  ['tr', "şubatın 3'üncü salısı", '02-16'],
  ['tr', 'şubatın 2. haftası', '02-08..02-14'],
  ['ja', '2月の2週目', '02-08..02-14'],
  ['ja', '2月の最後の平日', '02-26'],
])('%s: finds the position of %j in its month', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
