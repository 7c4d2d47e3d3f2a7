import { createRequestContext, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

// Today is Wednesday 13 January 2027.
test.each<[Language, string, string]>([
  ['en', 'from an hour before noon to 6', '11:00-18:00'],
  ['es', 'desde diez minutos antes de las nueve hasta las cinco', '08:50-17:00'],
  ['de', 'von 16 Uhr bis eine halbe Stunde nach Mitternacht', '16:00-00:30'],
  ['hi', 'नौ बजे से दस मिनट पहले से पाँच बजे तक', '08:50-17:00'],
])('%s: counts %j from its reference time', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language))).toBe(expected);
});

test.each<[Language, string, string]>([['en', 'a break for an hour after 13:00', '60 minutes, 13:00']])(
  '%s: keeps the length of %j apart from the time',
  (language, text, expected) => {
    expect(describeMentions(text, createRequestContext(language))).toBe(expected);
  },
);
