import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'four and a half hours ending at 8pm', '15:30-20:00'],
  ['en', '4.5 hours until 8', '15:30-20:00'],
  ['de', 'viereinhalb Stunden bis 20 Uhr', '15:30-20:00'],
  ['it', 'quattro ore e mezzo finendo alle 20', '15:30-20:00'],
  ['pt', 'jornada de 4h30 com término às 20h', '15:30-20:00'],
  ['hi', 'रात 8 बजे तक साढ़े चार घंटे', '15:30-20:00'],
  ['ja', '20時上がりの4時間半', '15:30-20:00'],
  ['ko', '저녁 8시까지 네 시간 반', '15:30-20:00'],
  ['en', 'eight hours finishing at 6am', '22:00-06:00'],
])('%s: reads a length and an end as hours in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['pt', 'entra 9 horas e sai às 17h', '09:00, 17:00'],
  ['fr', "fait 9h jusqu'à 17h", '09:00-17:00'],
  ['en', 'an hour until 8', '60 minutes, 08:00'],
  ['en', 'from 3 for six hours until 9', '03:00, 360 minutes, 09:00'],
])('%s: derives no start in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
