import { testSheetCases } from '../../../test/support/sheets';

testSheetCases([
  {
    title: 'names over Start, End and Hours, with a total between the weeks',
    sheet: `
      Surgery reception
      Day|Date|Gwen Pryce|<|<|Idris Bell|<|<|Notes
      ||Start|End|Hours|Start|End|Hours
      Thu|@2027-03-04|@08:00|@14:00|6|@13:00|@18:30|5.5|Flu clinic 9-12
      Fri|@2027-03-05|Leave|||@08:00|@18:30|10.5
      Week total||||6|||16
      Mon|@2027-03-08|@08:00|@14:00|6|@13:00||
      Tue|@2027-03-09|@08:00|@12:00|4|Sick`,
    expected: {
      from: '2027-03-04',
      'Gwen Pryce': '8-14 off . . 8-14 8-12',
      'Idris Bell': '13-18:30 8-18:30 . . . off',
      unread: ['F7 incomplete'],
    },
  },
  {
    title: 'weekdays under "week of", with jobs under the names',
    locale: 'en-US',
    sheet: `
      Schedule for the week of March 8
      |Maria|Jamal|Kat
      |Cook|Server|Host
      Monday|6a-2p|off|4p-10p
      Tuesday|6a-2p|11a-7p
      Wednesday|Req off|11a-7p|4p-10p`,
    expected: { from: '2027-03-08', Maria: '6-14 6-14 off', Jamal: 'off 11-19 11-19', Kat: '16-22 . 16-22' },
  },
  {
    title: 'German: two months stacked, the people in another order',
    locale: 'de-CH',
    sheet: `
      März 2027
      KW|Tag||Urs|Nadja
      13|Mo|29|7-16|Ferien
      |Di|30|7-16|Ferien
      |Mi|31|frei|9-18

      April 2027
      KW|Tag||Nadja|Urs
      13|Do|1|9-18|frei
      |Fr|2|9-12|13-18`,
    expected: { from: '2027-03-29', Urs: '7-16 7-16 off off 13-18', Nadja: 'off off 9-18 9-18 9-12' },
  },
  {
    title: 'French: a date written once over its lunch and evening rows',
    locale: 'fr-BE',
    sheet: `
      Jour|Service|Aurélie|Mehdi
      lundi 1er mars 2027|Midi|11h-15h|Repos
      ^|Soir|18h-23h|^
      mardi 2 mars 2027|Midi||11h-15h
      ^|Soir|18h-minuit|18h30-22h
      mercredi 3 mars 2027|Midi|Congé|11h-14h
      ^|Soir|Congé|19h-23h`,
    expected: {
      from: '2027-03-01',
      Aurélie: '11-15+18-23 18-0 off',
      Mehdi: 'off 11-15+18:30-22 11-14+19-23',
    },
  },
  {
    title: 'Japanese: the month only in the name of the sheet',
    locale: 'ja-JP',
    presets: { A: '09:00-15:00', B: '15:00-22:00' },
    sheet: {
      '2027年3月': `
        日|曜日|佐藤|鈴木|人数|備考
        1|月|A|B|2
        2|火|休み|A|1|棚卸
        3|水|B|休み|1
        4|木|A|17-22|2
        5|金|A|B|2`,
    },
    expected: { from: '2027-03-01', 佐藤: '9-15 off 15-22 9-15 9-15', 鈴木: '15-22 9-15 off 17-22 15-22' },
  },
  {
    title: 'Turkish: long dates, and a legend to the right',
    locale: 'tr-TR',
    sheet: `
      Tarih|Elif|Burak|||Kod|Saat
      1 Mart 2027 Pazartesi|A|B|||A|08:00-16:00
      2 Mart 2027 Salı|B|İzin|||B|16:00-00:00
      3 Mart 2027 Çarşamba|Yıllık İzin|A`,
    expected: { from: '2027-03-01', Elif: '8-16 16-0 off', Burak: '16-0 off 8-16' },
  },
  {
    title: 'Russian: a corner that names both the dates and the people',
    locale: 'ru-RU',
    sheet: `
      Дата / Сотрудник|Аня|Глеб|Часы работы
      1 марта, пн|10-22|выходной|10-22
      2 марта, вт|10-16|16-22|10-22
      3 марта, ср|отгул|10-22|10-22`,
    expected: { from: '2027-03-01', Аня: '10-22 10-16 off', Глеб: 'off 16-22 10-22' },
  },

  {
    title: 'a bare date above the column of dates, and codes that no preset has',
    sheet: `
      Week commencing|@2027-03-01
      |Date|Pam|Raj
      Mon|@2027-03-01|Early|Off
      Tue|@2027-03-02|Late|9-5
      Wed|@2027-03-03|Early|9-5`,
    expected: { from: '2027-03-01', Raj: 'off 9-17 9-17', codes: ['Early', 'Late'] },
  },
  {
    title: 'Spanish: stacked weeks of weekdays, the second with other people',
    locale: 'es-AR',
    sheet: `
      Semana del 1 de marzo
      Día|Franco|Luz
      Lunes|8 a 16|Franco
      Martes|8 a 16|14 a 22
      Miércoles|Franco|14 a 22
      Semana del 15 de marzo
      Día|Tomás|Inés
      Lunes|9 a 13|16 a 20
      Martes||16 a 20`,
    expected: {
      from: '2027-03-01',
      Franco: '8-16 8-16 off',
      Luz: 'off 14-22 14-22',
      Tomás: '. . . . . . . . . . . . . . 9-13',
      Inés: '. . . . . . . . . . . . . . 16-20 16-20',
    },
  },
  {
    title: 'Portuguese: a name with Entrada or Saída in each header',
    locale: 'pt-PT',
    sheet: `
      Data|Rui - Entrada|Rui - Saída|Inês - Entrada|Inês - Saída
      01-03-2027|09:00|18:00|Folga
      02-03-2027|09:00|13:00|14:00|22:00
      03-03-2027|||14:00|22:00`,
    expected: { from: '2027-03-01', Rui: '9-18 9-13', Inês: 'off 14-22 14-22' },
  },
  {
    title: 'Arabic: the dates on the right',
    locale: 'ar-JO',
    sheet: `
      ليلى|عمر|التاريخ
      8-4|عطلة|7 آذار 2027
      8-4|2-10|8 آذار 2027
      إجازة|2-10|9 آذار 2027`,
    expected: { from: '2027-03-07', ليلى: '8-16 8-16 off', عمر: 'off 14-22 14-22' },
  },
  {
    title: 'Italian: February in a template of 31 days, with a legend below',
    locale: 'it-IT',
    sheet: `
      Febbraio
      GG||Pia|Ugo
      25|G|M|P
      26|V|P|M
      27|S|R|M
      28|D|R|R
      29
      30
      31
      M||7:00-14:00
      P||14:00-21:00`,
    expected: { from: '2027-02-25', Pia: '7-14 14-21 off off', Ugo: '14-21 7-14 7-14 off' },
  },
  {
    title: 'Japanese: a month above day numbers, and a header over the weekdays',
    locale: 'ja-JP',
    sheet: `
      3月
      日付|曜日|佐藤|鈴木
      1|月|9-17|休
      2|火|休|9-17
      3|水
      4|木
      5|金`,
    expected: { from: '2027-03-01', 佐藤: '9-17 off', 鈴木: 'off 9-17' },
  },
  {
    title: 'an unknown header after a known start',
    sheet: `
      Date|Ann|<|Bob|<
      |In|Dep|In|Dep
      @2027-03-01|@09:00|@17:00|off
      @2027-03-02|off||@12:00|@20:00
      @2027-03-03`,
    expected: { from: '2027-03-01', Ann: '9-17 off', Bob: 'off 12-20' },
  },
  {
    title: 'a month that looks like a date, above unheaded weekdays',
    sheet: `
      Mar-27
      ||Ann|Bob
      Mon|1|9-5|off
      Tue|2|off|9-5
      Wed|3
      Thu|4
      Fri|5`,
    expected: { from: '2027-03-01', Ann: '9-17 off', Bob: 'off 9-17' },
  },
  {
    title: 'Korean: a column of month numbers',
    locale: 'ko-KR',
    sheet: `
      월|일|요일|민수|지원
      3|30|화|9-17|휴무
      3|31|수
      4|1|목|휴무|9-17
      4|2|금
      4|3|토`,
    expected: { from: '2027-03-30', 민수: '9-17 . off', 지원: 'off . 9-17' },
  },
  {
    title: 'a count under a header with a word for staff',
    sheet: `
      Date|Ann|Bob
      @2027-03-01|9-5|off
      @2027-03-02|off|9-5
      @2027-03-03
      Staff shifts|1|1`,
    expected: { from: '2027-03-01', Ann: '9-17 off', Bob: 'off 9-17' },
  },
]);
