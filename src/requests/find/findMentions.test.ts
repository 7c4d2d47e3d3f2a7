import fc from 'fast-check';

import { findMentions } from './findMentions';
import { createRequestContext, createTeam, describeMentions } from '../../../test/support/mentions';
import { type Language, LANGUAGES } from '../../schedule/languages';
import { getLexicon } from '../words/lexicon';

const team = createTeam(['Ana', 'Ben']);

test('gives spans into the text as it was entered', () => {
  const text = '😀  Aña works ９－５ on Fri';
  const { mentions } = findMentions(text, createRequestContext('en', { team }));
  expect(mentions.map(({ start, end }) => text.slice(start, end))).toEqual(['Aña', '９－５', 'Fri']);
});

test.each<[Language, string]>([
  ['es', 'Ana trabaja el viernes de nueve a cinco'],
  ['fr', 'Ana travaille vendredi de 9h à 17h'],
  ['de', 'Ana arbeitet am Freitag von neun bis fünf'],
  ['it', 'Ana lavora venerdì dalle nove alle cinque'],
  ['pt', 'Ana trabalha na sexta das nove às cinco'],
  ['ru', 'Ana работает в пятницу с 9 до 5'],
  ['tr', "Ana cuma günü 9'dan 5'e çalışıyor"],
  ['ar', 'Ana تعمل الجمعة من 9 إلى 5'],
  ['hi', 'Ana ko parso 9 se 5 lagao'],
  ['ja', 'Anaは金曜9時から5時まで'],
  ['ko', 'Ana 금요일 9시부터 5시까지'],
  ['zh', 'Ana周五九点到五点上班'],
])('on Auto, detects and reads %s in an English app', (language, text) => {
  const context = createRequestContext('en', { team });
  expect(findMentions(text, context).language).toBe(language);
  expect(describeMentions(text, context)).toBe('Ana, 01-15, 09:00-17:00');
});

test('on Auto, reads a mix of two languages', () => {
  expect(
    describeMentions('Ana libra mañana and Ben works Friday', createRequestContext('de', { team })),
  ).toBe('Ana, 01-14, Ben, 01-15');
});

test('with a fixed language, does not read another', () => {
  const { mentions } = findMentions(
    'Ana libra mañana',
    createRequestContext('de', { team, detectLanguage: false }),
  );
  expect(mentions.filter(({ type }) => type === 'day')).toEqual([]);
});

test.each<Language>(['de', 'tr', 'hi', 'it', 'es'])(
  'in an app set to %s, English short words are no mentions',
  (language) => {
    const text = 'so can Ana do the one that is due on Friday for once';
    expect(describeMentions(text, createRequestContext(language, { team }))).toBe('Ana, 01-15');
  },
);

test.each<[Language, string | null, string]>([
  ['en', null, '03-04'],
  ['en', 'GB', '04-03'],
  ['es', null, '04-03'],
  ['es', 'US', '03-04'],
])('reads 3/4 in %s with the region %s as %s', (language, region, expected) => {
  expect(describeMentions('3/4', createRequestContext(language, { region }))).toBe(expected);
});

test.each([
  'table 12',
  'room 204',
  'call 555-1234',
  'good morning',
  'last Friday',
  'two days ago',
  '[12/01, 7:20 pm]',
])('finds nothing in "%s"', (text) => {
  expect(describeMentions(text, createRequestContext('en'))).toBe('');
});

test('keeps the parts of a date as they were said', () => {
  expect(findMentions('Mon 3/1', createRequestContext('en')).mentions).toMatchObject([
    { expression: { kind: 'date', weekday: 1, month: 3, day: 1 } },
  ]);
});

test.each(LANGUAGES)('%s: knows the month and weekday names of CLDR', (language) => {
  const context = createRequestContext(language);
  for (let monthIndex = 0; monthIndex < 12; monthIndex++) {
    for (const width of ['long', 'short'] as const) {
      const date = new Date(2027, monthIndex, 20);
      const text = new Intl.DateTimeFormat(language, {
        weekday: width,
        day: 'numeric',
        month: width,
        year: 'numeric',
      }).format(date);
      const expression = { weekday: date.getDay(), day: 20, month: monthIndex + 1, year: 2027 };
      expect({ text, ...findMentions(text, context) }).toMatchObject({ text, mentions: [{ expression }] });
    }
  }
});

test.each(LANGUAGES)('%s: any sequence of table words gives ordered mentions that resolve', (language) => {
  const context = createRequestContext(language, { team });
  const token = fc.oneof(
    fc.constantFrom(...getLexicon(language).phrases),
    fc.nat(40).map(String),
    fc.constantFrom('Ana', '-', '/', '.', ':', '2027', '999'),
  );
  const request = fc
    .tuple(fc.array(token, { maxLength: 12 }), fc.constantFrom(' ', ''))
    .map(([tokens, separator]) => tokens.join(separator));
  fc.assert(
    fc.property(request, (text) => {
      const offsets = [
        0,
        ...findMentions(text, context).mentions.flatMap(({ start, end }) => [start, end]),
        text.length,
      ];
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
      expect(describeMentions(text, context)).not.toMatch(/NaN|undefined/);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test.each<[Language, string, string]>([
  ['en', '1. Ana Fri\n2. Ben Sat', 'Ana, 01-15, Ben, 01-16'],
  ['de', '1. März Ana\n2. März Ben', '03-01, Ana, 03-02, Ben'],
  ['en', 'Ana Fri 9-1/5-9', 'Ana, 01-15, 09:00-13:00, 17:00-21:00'],
  ['en', 'Ana works for to ten', 'Ana, 16:00-22:00'],
  ['en', 'Ana Mon-Thu-Fri', 'Ana, 01-14 01-15 01-18'],
  ['es', 'Ana L, J y V de 8 a 15', 'Ana, 01-18, 01-14, 01-15, 08:00-15:00'],
  ['ru', 'Ana 18, 19 и 22 с 9 до 21', 'Ana, 01-18, 01-19, 01-22, 09:00-21:00'],
  ['ja', '【月】Ana\n【火】Ben', '01-18, Ana, 01-19, Ben'],
  ['ja', '斎藤さん月木金', 'stranger 斎藤, 01-14 01-15 01-18'],
  ['zh', 'Ana周一四五早九晚六', 'Ana, 01-14 01-15 01-18, 09:00-18:00'],
  ['fr', 'Ana fait 10h 18h', 'Ana, 10:00-18:00'],
  ['it', 'Ana\ngi 9-13\nve 14-19', 'Ana, 01-14, 09:00-13:00, 01-15, 14:00-19:00'],
  ['tr', "Ana bu gece 22'de çıksın", 'Ana, 01-13, 22:00'],
  ['ar', 'Ana تقعد لحد خمسة', 'Ana, 05:00'],
  ['tr', "Ana 10'dan itibaren 5 saat", 'Ana, 10:00, 300 minutes'],
  ['zh', 'Ana明后天休息', 'Ana, 01-14 01-15'],
])('%s: reads the shorthand in %j', (language, text, expected) => {
  expect(describeMentions(text, createRequestContext(language, { team }))).toBe(expected);
});
