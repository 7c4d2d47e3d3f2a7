import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['es', 'libra el 18.10', '10-18'],
  ['tr', '18.10 tarihinde izinli', '10-18'],
  ['fr', 'absente 18.10', '10-18'],
  ['fr', 'du 22.10 au 26.10', '10-22, 10-26'],
  ['tr', '26.09-2.10 arası izinli', '09-26..10-02'],
  ['es', 'del 17-04 al 19-04', '04-17, 04-19'],
  ['hi', '18-11 को 7 से 16', '11-18, 07:00-16:00'],
  ['ar', 'يوم 12-8 من 6 إلى 14', '08-12, 06:00-14:00'],
  ['ar', 'الخميس 18-11 من 8 إلى 16', '11-18, 08:00-16:00'],
  ['ar', 'إجازة يوم أربعتاشر تلاتة', '03-14'],
  ['fr', 'en congé le quatorze zéro trois', '03-14'],
  ['fr', 'en congé le dix-sept sept', '09-17'],
  ['ar', 'إجازة 14 في مارس', '03-14'],
])('%s: reads the digits or numbers of "%s" as a date', (language, wording, expected) => {
  expect(describeMentions(wording, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([
  ['it', 'domani 14.10-22.10', '01-14, 14:10-22:10'],
  ['it', 'domani alle 18.10', '01-14, 18:10'],
  ['ar', 'الخميس 9-5', '01-14, 09:00-17:00'],
  ['en', '9 to 5 in March', '09:00-17:00, 03-01..03-31'],
])('%s: keeps the times of "%s"', (language, wording, expected) => {
  expect(describeMentions(wording, createRequestContext(language))).toBe(expected);
});
