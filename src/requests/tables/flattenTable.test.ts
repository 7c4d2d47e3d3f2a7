import { createRequestContext, createTeam } from '../../../test/support/mentions';
import type { Language } from '../../schedule/languages';
import type { Preset } from '../../schedule/types';
import { flattenTable } from './flattenTable';

const presets = ['Early', 'Late'].map((name): Preset => ({
  id: name,
  name,
  start: '06:00',
  end: '14:00',
  breakRange: null,
}));

function flattenText(text: string, language: Language = 'en'): string {
  const context = createRequestContext(language, { team: createTeam(['Ana', 'Ben', 'Kim']), presets });
  return flattenTable(text, context).text.replace(/\n+/g, '\n').trim();
}

describe('a grid', () => {
  test.each([
    ['commas', 'Name,Mon,Tue\nAna,9-5,off\nBen,1-9,1-9'],
    ['runs of spaces', '     Mon  Tue\nAna  9-5  off\nBen  1-9  1-9'],
    ['single spaces', 'Name Mon Tue\nAna 9-5 off\nBen 1-9 1-9'],
    ['tabs and no corner cell', 'Mon\tTue\nAna\t9-5\toff\nBen\t1-9\t1-9'],
    ['a ditto mark', '\tMon\tTue\nAna\t9-5\toff\nBen\t1-9\t"'],
    ['side columns', 'No|Name|Role|Mon|Tue|Total\n1|Ana|Cook|9-5|off|8\n2|Ben|Bar|1-9|1-9|16'],
  ])('is read with %s', (_, text) => {
    expect(flattenText(text)).toBe('Ana: monday: 9-5, tuesday: off\nBen: monday: 1-9, tuesday: 1-9');
  });

  test.each<[Language, string, string]>([
    ['en', 'T\tF', 'Ana: thursday: 9-5, friday: off'],
    ['en', 'Sat 16\tSun 17', 'Ana: saturday 16th: 9-5, sunday 17th: off'],
    ['de', 'Sa\tSo', 'Ana: samstag: 9-5, sonntag: off'],
    ['tr', 'Cmt\tPaz', 'Ana: cumartesi: 9-5, pazar: off'],
    ['ja', '土\t日', 'Ana: 土曜日: 9-5, 日曜日: off'],
    ['ko', '14\t15', 'Ana: 14th: 9-5, 15th: off'],
  ])('%s: has the headings %j written out', (language, headings, expected) => {
    expect(flattenText(`\t${headings}\nAna\t9-5\toff`, language)).toBe(expected);
  });

  test('takes its days from the row of dates when it also has a row of weekdays', () => {
    expect(flattenText('\t1/25\t1/26\n\tMon\tTue\nAna\t9-5\toff')).toBe('Ana: 1/25: 9-5, 1/26: off');
  });

  test('may have a second header', () => {
    expect(flattenText('\t1/18\t1/19\nAna\t9-5\n\t1/25\t1/26\nAna\toff')).toBe(
      'Ana: 1/18: 9-5\nAna: 1/25: off',
    );
  });

  test('has its codes replaced by their meanings in the legend', () => {
    expect(flattenText('\t1/18\t1/19\nAna\tF\t×\nF = 6.30-14, × = off')).toBe(
      'Ana: 1/18: 6.30-14, 1/19: off',
    );
  });

  test('may have shifts as its columns', () => {
    expect(flattenText('Day|Early|Late\nMon|Ana|Ben')).toBe('Mon: Early: Ana, Late: Ben');
  });
});

test.each([
  ['joins a start and an end', 'Name|Day|Out|In\nAna|1/25|5|9', 'Ana | 1/25 | 9 - 5'],
  ['keeps the heading of a lone end', 'Name|Date|Until\nAna|1/25|8', 'Ana | 1/25 | until 8'],
  ['keeps the heading of a break', 'Name|Hours|Break\nAna|9-5|1-2', 'Ana | 9-5 | break 1-2'],
  ['drops a break without a time', 'Name|Hours|Break\nAna|9-5|30 min', 'Ana | 9-5'],
  ['drops the former hours', 'Name|Old hours|New hours\nAna|9-5|off', 'Ana | off'],
  ['drops a room', 'Name|Hours|Room\nAna|9-5|4-7', 'Ana | 9-5'],
  ['drops a weekday beside its date', 'Name|Day|Date\nAna|Mon|1/25', 'Ana | 1/25'],
  [
    'repeats a heading that is not listed',
    'Date|Absent|Covered by\n1/25|Ana|Ben',
    '1/25 | absent: Ana | covered by: Ben',
  ],
  [
    'expands a ditto mark',
    'Name|Date|Hours\nAna|1/25|9-5\nBen|1/26|ditto',
    'Ana | 1/25 | 9-5\nBen | 1/26 | 9-5',
  ],
])('in a table of records, %s', (_, text, expected) => {
  expect(flattenText(text)).toBe(expected);
});

test.each([
  'Sat Sun\nAna 9-5 till\nBen 1-9 floor',
  'Mon Tue Wed\nAna is off sick\nBen works 9-5 please',
  'cambio de turno\nAna lunes 9-5\nBen martes 9-5',
  'Off: Ana Ben\nMon 9-5 Ana\nTue 9-5 Ben',
  'Zoe Mon Tue\nAna Wed 9-5\nBen Thu 9-5',
  'Mon, Tue, Wed\nAna, Ben, Zoe, 9-5\nAna, Ben, Zoe, break',
  'Zoe|Mon|Tue\nMax|Wed|Thu',
  'Kim|Early|Late\nAna|Late|Early',
  'Sat: Ana 4-12; Ben 7-15\nSun: Ana 5-11; Ben off; Kim 7-14',
  'Zoe|Early|Late\nAna|Late|Early',
])('leaves %j as it is', (text) => {
  expect(flattenText(text)).toBe(text);
});
