import { testSheetCases } from '../../../test/support/sheets';

testSheetCases([
  {
    title: 'Spanish: counts of codes after the weekday initials, and a legend in one row',
    locale: 'es-ES',
    presets: { M: '08:00-15:00', T: '15:00-22:00' },
    sheet: `
      Marzo 2027
      Nombre|L|M|X|J|V|M|T
      |1|2|3|4|5
      Inés|M|T|L|||1|1
      M: Mañana|T: Tarde|L: Libre`,
    expected: { from: '2027-03-01', Inés: '8-15 15-22 off' },
  },
  {
    title: 'Chinese: headers of counts are no legend',
    locale: 'zh-CN',
    presets: { 白班: '08:00-20:00', 夜班: '20:00-08:00' },
    sheet: `
      2027年3月
      姓名|1|2|3|4|5|白|夜|休
      张三|白|夜|休|||1|1|1`,
    expected: { from: '2027-03-01', 张三: '8-20 20-8 off' },
  },
  {
    title: 'Japanese: circled numbers as codes over their lengths',
    locale: 'ja-JP',
    sheet: `
      令和9年3月
      氏名|1|2|3|4|5
      佐藤|①|②|休
      ^|8|8
      勤務時間 ①7:00～16:00 ②9:00～18:00`,
    expected: { from: '2027-03-01', 佐藤: '7-16 9-18 off' },
  },
  {
    title: 'a legend with a word for shift, and its codes combined',
    sheet: `
      Name|Mon 1/3|Tue 2/3|Wed 3/3|Thu 4/3
      Ann|A|B|A+B|Long day
      Shift A|08:00-12:00
      Shift B|16:00-20:00
      Long day - 08:00-20:00`,
    expected: { from: '2027-03-01', Ann: '8-12 16-20 8-12+16-20 8-20' },
  },
  {
    title: 'a legend as a table with breaks',
    sheet: `
      Name|Mon 1/3|Tue 2/3|Wed 3/3|Thu 4/3
      Ann|T1|off
      Bob|off|T1
      Shift|Start|Break|End
      T1|06:00|10:00-11:00|14:20`,
    expected: { from: '2027-03-01', Ann: '6-14:20 off', Bob: 'off 6-14:20' },
  },
  {
    title: 'a legend with a split shift',
    sheet: `
      Name|Mon 1/3|Tue 2/3|Wed 3/3|Thu 4/3
      Ann|S|off
      S = 9-13 / 17-21`,
    expected: { from: '2027-03-01', Ann: '9-13+17-21 off' },
  },
  {
    title: 'hours of a legend beside the day numbers',
    sheet: `
      March 2027
      Name|1|2|3|4|5|Q|7-14
      Ann|Q|off||||Z|14-21`,
    expected: { from: '2027-03-01', Ann: '7-14 off' },
  },
]);
