import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'Friday into Saturday 10pm-6am', '01-15, 22:00-06:00'],
  ['es', 'la noche del viernes al sábado de 22 a 6', '01-15, 22:00-06:00'],
  ['fr', 'la nuit du 15 au 16 de 22h à 6h', '01-15, 22:00-06:00'],
  ['de', 'in der Nacht zum Samstag von 22 bis 6 Uhr', '01-15, 22:00-06:00'],
  ['it', 'la notte tra venerdì e sabato dalle 22 alle 6', '01-15, 22:00-06:00'],
  ['pt', 'na noite de sexta para sábado das 22h às 6h', '01-15, 22:00-06:00'],
  ['ru', 'в ночь с пятницы на субботу с 22 до 6', '01-15, 22:00-06:00'],
  ['tr', 'cumayı cumartesiye bağlayan gece 22.00-06.00', '01-15, 22:00-06:00'],
  ['ko', '금요일에서 토요일로 넘어가는 밤 10시부터 6시까지', '01-15, 22:00-06:00'],
])('%s: reads one night in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['fr', 'la nuit de vendredi à samedi de 1h à 6h', '01-16, 01:00-06:00'],
])('%s: starts a night after midnight on its second day in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'Friday 10pm to Saturday 6am', '01-15, 22:00-06:00'],
  ['en', 'Friday 10pm until 6am Saturday', '01-15, 22:00-06:00'],
  ['hi', 'शुक्रवार रात 10 बजे से शनिवार सुबह 6 बजे तक', '01-15, 22:00-06:00'],
  ['ja', '金曜22時から土曜6時まで', '01-15, 22:00-06:00'],
  ['zh', '今晚十点到明天早上六点', '01-13, 22:00-06:00'],
])('%s: reads the day of the end as a part of the hours in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'Fri 14-22 - Sat 6-14', '01-15, 14:00-22:00, 01-16, 06:00-14:00'],
  ['en', 'move Friday into Saturday', '01-15, 01-16'],
  ['en', 'Fri 22-6 Sat off', '01-15, 22:00-06:00, 01-16'],
  ['fr', 'la nuit de vendredi à dimanche', '01-15, 01-17'],
])('%s: keeps two days in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'from 10pm on the 9th to 6am on the 10th', '22:00, 02-09, 06:00'],
  ['pt', 'do dia 9 às 22h ao dia 10 às 6h', '02-09, 22:00-06:00'],
])('%s: reads the night between two dates with articles or prefixes in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
