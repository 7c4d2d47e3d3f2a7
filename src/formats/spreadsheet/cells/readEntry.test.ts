import { buildCsv, buildXlsx, readSheet, summarizeSheet } from '../../../../test/support/sheets';

const PRESETS = { Early: '06:00-14:00', Late: '14:00-22:00', Day: '08:00-16:00' };
const createSheet = (text) => `Name|@2027-03-01|@2027-03-02\nAna|${text}|off`;

function readCell(text, locale, build = buildCsv) {
  const { Ana, codes, unread } = summarizeSheet(
    readSheet(build(createSheet(text)), { locale, presets: PRESETS }),
  );
  return codes ? 'question' : (unread?.[0] ?? Ana.split(' ')[0]);
}

test.each([
  ['9:00⏎17:00', '9-17'],
  ['9:00 AM -⏎5:00 PM', '9-17'],
  ['[07:00-15:00] Till 2', '7-15'],
  ['9-5 (8h)', '9-17'],
  ['22:00–06:00 +1', '22-6'],
  ['8-12+14-18', '8-12+14-18'],
  ['8-12,14-18', '8-12+14-18'],
  ['7.30-12.00/13.00-16.30', '7:30-12+13-16:30'],
  ['0730-1530', '7:30-15:30'],
  ['early shift', '6-14'],
  ['Early (7-12)', '7-12'],
  ['Late - kitchen', '14-22'],
  ['Early/Late', '6-14+14-22'],
  ['Day off', 'off'],
  ['Annual leave (approved)', 'off'],
  ['—', '.'],
  ['E', 'question'],
  ['X', 'question'],
  ['Study day', 'question'],
  ['Holiday cover', 'question'],
  ['Holiday (pm)', 'question'],
  ['Early until 12', 'question'],
  ['Sick 9-5', 'question'],
  ['9-5?', 'question'],
  ['10-2, 5-close', 'question'],
  ['06:00-23:00', 'B2 tooLong'],
  ['9-14, 12-18', 'B2 unclear'],
  ['#N/A', 'B2 errorValue'],
  ['ask Ben whether he can do this one instead', 'B2 unclear'],
])('"%s" gives %s', (text, expected) => {
  expect(readCell(text, 'en-GB')).toBe(expected);
});

test.each([
  ['@2027-09-05', 'en-US', '9-17'],
  ['@2027-05-09', 'en-GB', '9-17'],
  ['@2017-09-01', 'en-GB', '9-17'],
  ['5-Sep', 'en-US', '9-17'],
  ['Sep-17', 'en-GB', '9-17'],
])('a range that Excel turned into %s in %s is %s', (text, locale, expected) => {
  expect(readCell(text, locale, buildXlsx)).toBe(expected);
});

test.each(['2-10', '2027-05-09'])('the hours of "%s" are listed as assumed', (text) => {
  expect(readSheet(buildCsv(createSheet(text))).assumedHours).toMatchObject([{ text }]);
});

test('a code for Off is asked about when a preset starts with it', () => {
  const result = readSheet(buildCsv(createSheet('L')), {
    locale: 'es-ES',
    presets: { Largo: '08:00-20:00' },
  });
  expect(summarizeSheet(result).codes).toEqual(['L']);
});

test('a legend outranks the usual meaning of a code', () => {
  const result = readSheet(buildCsv(`${createSheet('K')}\nK = 9-13 Uhr`), { locale: 'de-DE' });
  expect(summarizeSheet(result).Ana).toBe('9-13 off');
});

test.each([
  ['9:30 AM – 5:00 PM', '9:30-17'],
  ['8-12 am Empfang', '8-12'],
])('in German, "%s" gives %s', (text, expected) => {
  expect(readCell(text, 'de-DE')).toBe(expected);
});

test.each([
  ['9h/12h - 14h/18h', 'fr-FR', '9-12+14-18'],
  ['9:00-13:00 - 17:00-21:00', 'en-GB', '9-13+17-21'],
  ['9-5 Till 2', 'en-GB', '9-17'],
  ['09:00-17:00⏎Aisles 18-22', 'en-GB', '9-17'],
  ['Night (11-7)', 'en-US', '23-7'],
  ['12NN-12MN', 'en-PH', '12-0'],
  ['Holiday (7.5)', 'en-GB', 'off'],
  ['Holiday (4h)', 'en-GB', 'question'],
  ['9.5-17.5', 'ja-JP', '9:30-17:30'],
  ['09:00∼17:00', 'ko-KR', '9-17'],
  ['8ص:4م', 'ar-EG', '8-16'],
  ['10-14 u. 17-22', 'de-DE', '10-14+17-22'],
  ['12/00', 'ru-RU', '12-0'],
  ['休 OFF', 'zh-SG', 'off'],
  ['6:00 पूर्वाह्न - 2:00 अपराह्न', 'hi-IN', '6-14'],
])('"%s" in %s gives %s', (text, locale, expected) => {
  expect(readCell(text, locale)).toBe(expected);
});
