import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'the first Monday after Christmas', '12-27'],
  ['fr', 'le lundi qui suit Noël', '12-27'],
  ['hi', 'क्रिसमस के बाद वाले सोमवार', '12-27'],
  ['ko', '크리스마스 다음 월요일', '12-27'],
  ['zh', '圣诞节后的第一个周一', '12-27'],
  ['es', 'el lunes anterior a Navidad', '12-20'],
  ['it', 'il lunedì che precede Natale', '12-20'],
  ['ja', 'クリスマスの前の月曜日', '12-20'],
  ['ru', 'в пятницу перед 8 марта', '03-05'],
  ['tr', "29 Ekim'den sonraki ilk cumartesi", '10-30'],
])('%s: reads a weekday beside a date in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'the week after Easter', '03-29..04-04'],
  ['en', 'the closest Monday to Feb 10', '02-08'],
])('%s: counts %j from its date', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
