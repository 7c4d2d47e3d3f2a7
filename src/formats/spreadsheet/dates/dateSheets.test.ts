import { buildCsv, readSheet } from '../../../../test/support/sheets';
import { NO_ANSWERS } from '../resolveScan';

function readHeader(title, header, options) {
  const shifts = header.replace(/[^|]+/g, '9-5');
  return readSheet(buildCsv(`${title}\nName|${header}\nAna|${shifts}`), options);
}

const WEEKDAYS = 'Mon|Tue|Wed|Thu|Fri';

test.each([
  ['en-GB', '', '1/3|2/3|3/3|4/3', '2027-03-01 2027-03-04'],
  ['en-US', '', '3/1|3/2|3/3|3/4', '2027-03-01 2027-03-04'],
  ['en-US', '', '1/3|2/3|3/3|4/3', '2027-03-01 2027-03-04'],
  ['en-GB', '', '3/11/27|3/12/27|3/13/27|3/14/27', '2027-03-11 2027-03-14'],
  ['en-GB', '', '30 Dec|31 Dec|1 Jan|2 Jan', '2026-12-30 2027-01-02'],
  ['en-GB', '', 'Mon 2 Mar|Tue 3 Mar|Wed 4 Mar|Thu 5 Mar', '2026-03-02 2026-03-05'],
  ['en-GB', '', '46447|46448|46449|46450', '2027-03-01 2027-03-04'],
  ['en-GB', '', '1 Mar 27|2 Mar 27|3 Mar 27|4 Mar 27', '2027-03-01 2027-03-04'],
  ['en-GB', '', 'Fri 30 Apr|Sat 1 May|Sun 2 May|Mon 3 May Bank holiday', '2027-04-30 2027-05-03'],
  ['ko-KR', '', '03. 08. (월)|03. 09. (화)|03. 10. (수)', '2027-03-08 2027-03-10'],
  ['ko-KR', '', '27. 3. 8.|27. 3. 9.|27. 3. 10.', '2027-03-08 2027-03-10'],
  ['zh-CN', '', '03-01|03-02|03-03|03-04|03-05', '2027-03-01 2027-03-05'],
  ['en-GB', 'January 2028', '30/12|31/12|1/1|2/1', '2027-12-30 2028-01-02'],
  ['en-GB', 'Exported: 2015-03-09', '1/3|2/3|3/3|4/3', '2027-03-01 2027-03-04'],
  ['en-GB', 'March', '29|30|31|1|2|3|4', '2027-03-29 2027-04-04'],
  ['en-GB', 'April 2027', 'Mon 29|Tue 30|Wed 31|Thu 1', '2027-03-29 2027-04-01'],
  ['en-GB', '2027-05', '1|2|3|4|5', '2027-05-01 2027-05-05'],
  ['en-GB', '27 Dec - 2 Jan 2028', WEEKDAYS, '2027-12-27 2027-12-31'],
  ['en-GB', '8th - 12th March', WEEKDAYS, '2027-03-08 2027-03-12'],
  ['en-US', 'March 8-14, 2027', WEEKDAYS, '2027-03-08 2027-03-12'],
  ['en-US', 'Week of 3/7/27', WEEKDAYS, '2027-03-08 2027-03-12'],
  ['en-GB', 'Week ending Sunday 7 March', WEEKDAYS, '2027-03-01 2027-03-05'],
  ['en-GB', 'Week 10', WEEKDAYS, '2027-03-08 2027-03-12'],
  ['en-GB', 'Week 10', 'Mon 8|Tue 9|Wed 10|Thu 11', '2027-03-08 2027-03-11'],
  ['de-DE', 'Woche vom 08.03. bis 12.03.2027', 'Mo|Di|Mi|Do|Fr', '2027-03-08 2027-03-12'],
  ['ru-RU', 'с 8 по 12 марта', 'Пн|Вт|Ср|Чт|Пт', '2027-03-08 2027-03-12'],
  ['pt-PT', 'Semana de 8 a 12 de março', '2ª|3ª|4ª|5ª|6ª', '2027-03-08 2027-03-12'],
  ['es-ES', 'Abril 2027', 'Lun 5|Mar 6|Mié 7|Jue 8', '2027-04-05 2027-04-08'],
  ['it-IT', 'Aprile 2027', '5 lun|6 mar|7 mer|8 gio', '2027-04-05 2027-04-08'],
  ['tr-TR', '8-12 Mart 2027', 'Pzt|Sal|Çar|Per|Cum', '2027-03-08 2027-03-12'],
])('in %s, "%s" over %s is %s', (locale, title, header, expected) => {
  const { range, shifts } = readHeader(title, header, { locale }).schedule;
  expect([`${range.from} ${range.to}`, shifts.length]).toEqual([expected, header.split('|').length]);
});

test.each([
  ['an inferred year', '1 Mar|2 Mar', [{ type: 'inferredYear', years: [2027] }]],
  ['an order that is not the region’s', '3/12/27|3/13/27', [{ type: 'monthFirst' }]],
  ['a wrong weekday', 'Mon 1/3/27|Wed 2/3/27', [{ type: 'wrongWeekday', date: '2027-03-02' }]],
  ['nothing for full dates', '1/3/27|2/3/27', []],
])('reports %s', (_, header, expected) => {
  expect(readHeader('', header).notices).toMatchObject(expected);
});

describe.each([
  ['month', '29|30|1|2|3', '2027-04-01', { from: '2027-04-29', to: '2027-05-03' }],
  ['week', WEEKDAYS, '2027-03-08', { from: '2027-03-08', to: '2027-03-12' }],
])('a sheet without its %s', (kind, header, answer, expected) => {
  test('asks for it', () => {
    expect(readHeader('Week 1', header)).toMatchObject({ status: 'undated', question: { kind } });
  });

  test('is dated by the answer', () => {
    const answers = { ...NO_ANSWERS, dates: { B2: answer } };
    expect(readHeader('Week 1', header, { answers }).schedule.range).toEqual(expected);
  });
});
