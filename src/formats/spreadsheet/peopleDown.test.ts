import { testSheetCases } from '../../../test/support/sheets';

testSheetCases([
  {
    title: 'weekdays under "week commencing", with a row of events and one of opening hours',
    sheet: `
      The Anchor - front of house|<|<|<
      Week commencing:|@2027-03-01|||Printed 18/02/2027
      Role|Team member|Contract|Mon|Tue|Wed|Thu|Fri|Sat|Sun|Total
      |Opening hours||11-23|11-23|11-23|11-23|11-01|11-01|12-22
      |Events|||Quiz night|||Live band
      Manager|Hattie Crowe|40|10am-6pm|10am – 6pm|Day off|2pm-11pm|4pm til 1am|A/L|A/L|35
      Bar|Fin Daly|20||17.00-23.00|17.00-23.00||11-3, 6-11|1200-2000|RDO|29`,
    expected: {
      from: '2027-03-01',
      'Hattie Crowe': '10-18 10-18 off 14-23 16-1 off off',
      'Fin Daly': '. 17-23 17-23 . 11-15+18-23 12-20 off',
    },
  },
  {
    title: 'In and Out rows under "week ending", with first name and surname',
    locale: 'en-US',
    sheet: `
      Week ending 3/6/2027
      Emp #|First Name|Last Name||Sunday|Monday|Tuesday|Wednesday|Thursday|Friday|Saturday
      1041|Dolores|Finch|In|OFF|@08:00|@08:00|@14:30||@22:00|PTO
      ^|^|^|Out||@16:30|@16:30|@23:00||@06:00|
      ^|^|^|Hours|0|8.5|8.5|8.5|0|8|0
      1077|April|Mays|In|@09:00||||@09:00|@09:00|@11:00
      ^|^|^|Out|@13:00||||@17:00|@17:00|@19:00
      ^|^|^|Hours|4|0|0|0|8|8|8
      |Daily total|||4|8.5|8.5|8.5|8|16|8`,
    expected: {
      from: '2027-02-28',
      'Dolores Finch': 'off 8-16:30 8-16:30 14:30-23 . 22-6 off',
      'April Mays': '9-13 . . . 9-17 9-17 11-19',
    },
  },
  {
    title: 'a ward with two months over initials and numbers, headcounts and a key',
    presets: { Night: '19:30-07:30' },
    sheet: `
      Ward 9 off duty
      ||March|<|<|April|<|<|<
      ||M|T|W|T|F|S|S
      Name|Band|29|30|31|1|2|3|4
      Precious Dube|6|LD|LD|DO|N|N|DO|DO
      Tom Reyes|5|E|L|SD|DO|E|LD|AL
      Early||1|0|0|0|1|0|0
      Night||0|0|0|1|1|0|0

      Key
      E|07:00-15:00||L|13:00-21:00
      LD|Long day|07:00|20:00
      N|Night`,
    expected: {
      from: '2027-03-29',
      'Precious Dube': '7-20 7-20 off 19:30-7:30 19:30-7:30 off off',
      'Tom Reyes': '7-15 13-21 . off 7-15 7-20 off',
      codes: ['SD'],
    },
  },
  {
    title: 'two rows a person with the job under the hours, and open shifts',
    locale: 'en-AU',
    sheet: `
      |Mon 1st Mar|Tue 2nd Mar|Wed 3rd Mar|Thu 4th Mar|Fri 5th Mar
      Open shifts|||7am-3pm
      Kylie Tran|7am-3pm|7am-3pm||Unavailable|6:30am-2:30pm
      |Barista|Register 2|||Kitchen
      Bruce Ng|11-2|11-2|5-close||11-2
      |5-9||||5-10`,
    expected: {
      from: '2027-03-01',
      '(open)': '. . 7-15',
      'Kylie Tran': '7-15 7-15 . off 6:30-14:30',
      'Bruce Ng': '11-14+17-21 11-14 . . 11-14+17-22',
      codes: ['5-close'],
    },
  },
  {
    title: 'a sheet for each week, dated only by its name, and a summary',
    sheet: {
      'wc 1 March': `
        |Monday|Tuesday|Wednesday|Thursday|Friday
        Ines|9-5|9-5|Holiday|<|<`,
      'wc 8 March': `
        |Monday|Tuesday|Wednesday|Thursday|Friday
        INES|10-6||||8-12`,
      Summary: `
        Name|Week 1|Week 2|Total hours
        Ines|16|12|28`,
    },
    expected: { from: '2027-03-01', Ines: '9-17 9-17 off off off . . 10-18 . . . 8-12' },
  },
  {
    title: 'two weeks side by side, with the names again in another order',
    sheet: `
      Name|@2027-03-01|@2027-03-02|@2027-03-03|Hrs||Name|@2027-03-08|@2027-03-09|@2027-03-10|Hrs
      Uma|9-5|9-5|off|16||Vic|7-3|off|off|8
      Vic|off|12-8|12-8|16||Uma|off|10-4|10-4|12`,
    expected: {
      from: '2027-03-01',
      Uma: '9-17 9-17 off . . . . off 10-16 10-16',
      Vic: 'off 12-20 12-20 . . . . 7-15 off off',
    },
  },
  {
    title: 'a Spanish sheet in an English app, with start and end columns that have no header',
    locale: 'en-US',
    sheet: `
      Semana del 1 al 5 de marzo de 2027
      Empleado|Lunes|<|Martes|<|Miércoles|<|Jueves|<|Viernes|<
      Beto|@09:00|@17:00|@09:00|@17:00|Libre|<|@16:00|@00:00|@07:00|@12:00`,
    expected: { from: '2027-03-01', Beto: '9-17 9-17 off 16-0 7-12' },
  },
  {
    title: 'one header of weekdays over several titled weeks',
    sheet: `
      Staff|Mon|Tue|Wed|Thu|Fri
      W/C 01/03/27
      Al|9-5||9-5
      Ana Sales|off|8-4
      W/C 15/03/27
      Al|10-6
      Ana Sales||||off|8-4`,
    expected: {
      from: '2027-03-01',
      Al: '9-17 . 9-17 . . . . . . . . . . . 10-18',
      'Ana Sales': 'off 8-16 . . . . . . . . . . . . . . . off 8-16',
    },
  },
  {
    title: 'a rotation with a start date and a column of weeks',
    sheet: `
      Rolling rota from Monday 1 March 2027
      |Name|M|T|W|T|F|S|S
      Week 1|Jo|7-3|7-3
      |Max|||7-3
      Week 2|Jo|||7-3
      |Max|7-3|7-3`,
    expected: { from: '2027-03-01', Jo: '7-15 7-15 . . . . . . . 7-15', Max: '. . 7-15 . . . . 7-15 7-15' },
  },
  {
    title: 'a calendar with the weekdays once and a short last week',
    sheet: `
      MARCH 2027
      |Mon|Tue|Wed|Thu|Fri|Sat|Sun
      |22|23|24|25|26|27|28
      Bo|9-5||||||10-4
      |29|30|31
      Bo|off|9-1|9-5`,
    expected: { from: '2027-03-22', Bo: '9-17 . . . . . 10-16 off 9-13 9-17' },
  },
  {
    title: 'flat headers with the start and the end of each day',
    sheet: `
      Week beginning 8th March 2027
      Employee|Mon Start|Mon End|Tue Start|Tue End|Wed Start|Wed End|Thu Start|Thu End|Rate|Cost
      Yusuf|9|5|9.3|17.3|||2|10|12.5|300`,
    expected: { from: '2027-03-08', Yusuf: '9-17 9:30-17:30 . 14-22' },
  },
  {
    title: 'a dash in its own column between start and end',
    sheet: `
      |Mon 1 Mar|<|<|Tue 2 Mar|<|<|Wed 3 Mar|<|<|Thu 4 Mar|<|<
      Eve|@09:00|-|@17:00|@12:00|-|@20:00||-||@22:00|to|@06:00`,
    expected: { from: '2027-03-01', Eve: '9-17 12-20 . 22-6' },
  },
  {
    title: 'a shift and its hours under each day, with a row of unlabelled totals',
    locale: 'en-US',
    sheet: `
      |1-Mar||2-Mar||3-Mar||4-Mar||
      SERVERS
      Dee|10:30 AM-4:00 PM Patio|5.5|X|0|4-CL|7|11-7 (break 2-2:30)|7.5
      Cy|Vacation|8||0|5p-11p|6|5p-11p|6
      ||13.5||0||13||13.5`,
    expected: {
      from: '2027-03-01',
      Dee: '10:30-16 . . 11-19+(14-14:30)',
      Cy: 'off . 17-23 17-23',
      codes: ['X', '4-CL'],
    },
  },
  {
    title: 'a weekend only, with two people of one name',
    sheet: `
      Volunteer|Sat 6 March|Sun 7 March
      Sam|9-1|9-1
      Sam|10-4|off`,
    expected: { from: '2027-03-06', Sam: '9-13 9-13', 'Sam (2)': '10-16 off' },
  },
  {
    title: 'a day whose header is an error',
    sheet: `
      Name|@2027-03-01|@2027-03-02|#REF!|@2027-03-04|@2027-03-05
      Kim|9-5|#REF!|9-5|9-5|off`,
    expected: { from: '2027-03-01', Kim: '9-17 . . 9-17 off', unread: ['D2 outsideTable', 'C2 errorValue'] },
  },
  {
    title: 'rows in which Excel turned every range into a date, and a sheet of daily hours',
    locale: 'en-US',
    sheet: {
      Rota: `
        Name|Mon 3/1|Tue 3/2|Wed 3/3|Thu 3/4|Fri 3/5
        Gus|@2027-09-05|@2027-09-05|@2027-10-06|@2027-08-04|@2027-09-05
        Ida|@2027-09-03|@2027-09-04|@2027-09-05|@2027-09-06|OFF`,
      Hours: `
        Name|Mon 3/1|Tue 3/2|Wed 3/3|Thu 3/4|Fri 3/5
        Gus|8|8|8|8|8`,
    },
    expected: { from: '2027-03-01', Gus: '9-17 9-17 10-18 8-16 9-17', Ida: '9-15 9-16 9-17 9-18 off' },
  },
  {
    title: 'starts and ends from right to left, each date over its start',
    sheet: `
      |3/3/27||2/3/27||1/3/27
      End|Start|End|Start|End|Start|Name
      20:00|12:00|||17:00|09:00|Noa`,
    expected: { from: '2027-03-01', Noa: '9-17 . 12-20' },
  },
  {
    title: 'a title with a range over two months',
    locale: 'en-US',
    sheet: `
      March 29 - April 4
      Name|Mon|Tue|Wed|Thu
      Ann|9-5|off`,
    expected: { from: '2027-03-29', Ann: '9-17 off' },
  },
  {
    title: 'bare hours under a PM header',
    sheet: `
      Name|Mon 1/3|<|Tue 2/3|<
      |AM|PM|AM|PM
      Ann|7-11|||6-11`,
    expected: { from: '2027-03-01', Ann: '7-11 18-23' },
  },
  {
    title: 'bare hours in a row for the evening',
    sheet: `
      Name||Mon 1/3|Tue 2/3
      Ann|Morning|7-11
      ^|Evening||6-11`,
    expected: { from: '2027-03-01', Ann: '7-11 18-23' },
  },
  {
    title: 'an unknown name header that is merged over the subheaders',
    needsWorkbook: true,
    sheet: `
      Vet|Mon 1/3|<|Tue 2/3|<
      ^|Surgery|Visits|Surgery|Visits
      Ann|8-12|14-17|off`,
    expected: { from: '2027-03-01', Ann: '8-12+14-17 off' },
  },
  {
    title: 'unknown subheaders around a known end',
    sheet: `
      Name|Mon 1/3|<|<|<|Tue 2/3|<|<|<
      |Arr|End|Brk|Hours|Arr|End|Brk|Hours
      Ann|@11:30|@18:30|@00:30|@06:30|off`,
    expected: { from: '2027-03-01', Ann: '11:30-18:30 off' },
  },
  {
    title: 'lengths of break and shift without subheaders',
    sheet: `
      Name|Mon 1/3|<|<|<|Tue 2/3|<|<|<
      Ann|@11:30|@18:30|@00:30|@06:30|off`,
    expected: { from: '2027-03-01', Ann: '11:30-18:30 off' },
  },
  {
    title: 'headcounts that count up, above the next week',
    sheet: `
      March 2027
      Name|1|2|3|4|5
      Ann|9-5|off
      Total|1|2|3|4|2
      Name|8|9|10|11|12
      Ann|off|9-5`,
    expected: { from: '2027-03-01', Ann: '9-17 off . . . . . off 9-17' },
  },
  {
    title: 'a total directly above the next week’s unheaded names',
    sheet: `
      |Role|Mon 1/3|Tue 2/3
      Ann|Cook|9-5|off
      Total||8|0
      |Role|Mon 8/3|Tue 9/3
      Ann|Cook|off|9-5`,
    expected: { from: '2027-03-01', Ann: '9-17 off . . . . . off 9-17' },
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
