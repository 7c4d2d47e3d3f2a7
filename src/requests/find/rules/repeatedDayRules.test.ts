import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'from 2/9/2027 9:00 AM to 2/9/2027 5:00 PM', '02-09, 09:00-17:00'],
  ['de', '2027-02-09T09:00 bis 2027-02-09T17:00', '02-09, 09:00-17:00'],
  ['fr', 'de vendredi 9h à vendredi 17h', '01-15, 09:00-17:00'],
  ['pt', 'de amanhã ao meio-dia até amanhã à meia-noite', '01-14, 12:00-00:00'],
  ['ja', '今朝9時から今日の夕方5時まで', '01-13, 09:00-17:00'],
  ['ja', '2月9日9時から同日17時まで', '02-09, 09:00-17:00'],
  ['ko', '내일 15시부터 내일 21시까지', '01-14, 15:00-21:00'],
])('%s: joins the times that each follow the same day in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'from 9 this morning to 5 this afternoon', '09:00-17:00, 01-13'],
  ['it', 'dalle 9 di venerdì alle 17 di venerdì', '09:00-17:00, 01-15'],
  ['ru', 'с 15:00 завтра до 21:00 завтра', '15:00-21:00, 01-14'],
])('%s: joins the times that each precede the same day in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'Friday 9am to Monday 5pm', '01-15, 09:00, 01-18, 17:00'],
  ['en', 'Fri 9-13 - Fri 14-18', '01-15, 09:00-13:00, 01-15, 14:00-18:00'],
  ['it', 'da domenica 17 a domenica 24', '01-17, 01-24'],
])('%s: keeps the two days of %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});
