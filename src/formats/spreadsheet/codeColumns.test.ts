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
    title: 'French: shifts under a header that also means a job',
    locale: 'fr-FR',
    sheet: `
      Nom|lun 1/3|<|mar 2/3|<
      |Poste|Durée|Poste|Durée
      Léa|9h-17h|8|Repos`,
    expected: { from: '2027-03-01', Léa: '9-17 off' },
  },
]);
