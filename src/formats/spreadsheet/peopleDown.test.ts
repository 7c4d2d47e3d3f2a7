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
    title: 'German: a calendar week with von, bis and Pause',
    locale: 'de-AT',
    sheet: `
      Dienstplan KW 10 / 2027
      Mitarbeiter/in|Montag|<|<|Dienstag|<|<|Mittwoch|<|<|Donnerstag|<|<|Freitag|<|<|Summe
      ^|von|bis|Pause|von|bis|Pause|von|bis|Pause|von|bis|Pause|von|bis|Pause|^
      Huber, Resi|@05:00|@13:30|@00:30|@05:00|@11:00||ZA|||@12:00|@19:00|@00:30|krank|<|<|20.5
      Özdemir, Can|8|16.5|0.5|8|12||13|18||U|||U|||17`,
    expected: {
      from: '2027-03-08',
      'Huber, Resi': '5-13:30 5-11 off 12-19 off',
      'Özdemir, Can': '8-16:30 8-12 13-18 off off',
    },
  },
  {
    title: 'German: shortened presets, and letters that a one-line legend defines',
    locale: 'de-DE',
    presets: { Frühdienst: '06:00-14:00', Spätdienst: '14:00-22:00', Nachtdienst: '22:00-06:00' },
    sheet: `
      Monat:|Mai|Jahr:|2027
      Nr.|Name|Vorname|1.|2.|3.|4.|5.|6.|7.|Soll|Ist
      |||Sa|So|Mo|Di|Mi|Do|Fr
      1|Brandt|Jule|Früh|Früh|Spät|Nacht|/|Frei|F|40|40
      2|Weiß|Ole|N|N|-|K|K|S|FB|40|24
      F = Frühdienst, S = Spätdienst, N = Nachtdienst, K = krank`,
    expected: {
      from: '2027-05-01',
      'Brandt Jule': '6-14 6-14 14-22 22-6 . off 6-14',
      'Weiß Ole': '22-6 22-6 . off off 14-22',
      codes: ['FB'],
    },
  },
  {
    title: 'French: morning and afternoon columns under a range in the title',
    locale: 'fr-FR',
    sheet: `
      Planning semaine du 29 mars au 3 avril 2027
      |Lundi|<|Mardi|<|Mercredi|<|Jeudi|<|Vendredi|<|Samedi|<
      Prénom|Matin|Après-midi|Matin|Après-midi|Matin|Après-midi|Matin|Après-midi|Matin|Après-midi|Matin|Après-midi
      Océane|9h-12h30|14h-19h|9h à 12h|Repos|RTT|<||14h-19h30|CP|CP|8h30/12h30|
      Loïc|RH|RH||13h-20h|9h00 - 12h00|13h00 - 17h00|||||9h-13h|14h-18h`,
    expected: {
      from: '2027-03-29',
      Océane: '9-12:30+14-19 9-12 off 14-19:30 off 8:30-12:30',
      Loïc: 'off 13-20 9-12+13-17 . . 9-13+14-18',
    },
  },
  {
    title: 'Spanish: initials of weekdays, and codes that look like them',
    locale: 'es-ES',
    presets: { M: '07:00-15:00', T: '15:00-23:00', N: '23:00-07:00' },
    sheet: `
      CUADRANTE ABRIL 2027
      |J|V|S|D|L|M|X
      TRABAJADOR/A|1|2|3|4|5|6|7
      Domingo Sáez|M|M|T|T|N|L|L
      Abril Roca|V|V|V|L|M|M/T|Baja
      Total mañana|1|1|0|0|1|1|0`,
    expected: {
      from: '2027-04-01',
      'Domingo Sáez': '7-15 7-15 15-23 15-23 23-7 off off',
      'Abril Roca': 'off off off off 7-15 7-15+15-23 off',
    },
  },
  {
    title: 'Spanish: a month as stacked weeks, the first and the last of them short',
    locale: 'es-MX',
    sheet: `
      Rol de turnos - Mayo 2027
      Nombre|Lunes|Martes|Miércoles|Jueves|Viernes|Sábado 1|Domingo 2
      Xóchitl||||||9 a 5|Descanso

      Nombre|Lunes 3|Martes 4|Miércoles 5|Jueves 6|Viernes 7|Sábado 8|Domingo 9
      Xóchitl|7:00 a.m. - 3:00 p.m.|Incapacidad|||||2 a 10

      Nombre|Lunes 10
      Xóchitl|8 a 14 hrs`,
    expected: { from: '2027-04-26', Xóchitl: '. . . . . 9-17 off 7-15 off . . . . 14-22 8-14' },
  },
  {
    title: 'Italian: dots, commas and slashes in hours, and departments with their own headers',
    locale: 'it-IT',
    sheet: `
      Turni dal 8 al 13 marzo
      SALA|Lun|Mar|Mer|Gio|Ven|Sab
      Marco|8.30-12.30 15.30-19.30|8/14|R|14,30-20,30|9-13/16-20|Permesso
      CUCINA|Lun|Mar|Mer|Gio|Ven|Sab
      Domenica Russo|dalle 10 alle 15|MAL|MAL|18-24|18-01|10.00 – 15.00`,
    expected: {
      from: '2027-03-08',
      Marco: '8:30-12:30+15:30-19:30 8-14 off 14:30-20:30 9-13+16-20 off',
      'Domenica Russo': '10-15 off off 18-0 18-1 10-15',
    },
  },
  {
    title: 'Portuguese: a period from the 27th over the end of the year',
    locale: 'pt-BR',
    today: '2027-12-10',
    sheet: `
      ESCALA DE ENFERMAGEM - DEZEMBRO/2027
      NOME|COREN|FUNÇÃO|27|28|29|30|31|1|2|CH
      ^|^|^|S|T|Q|Q|S|S|D|^
      Jussara Lima|48211|Técnica|SD|F|SD|F|SN|F|FE|36
      Wellington Paz|90377|Enfermeiro|F|07h às 13h|F|SN|F|Atestado|SD|30
      LEGENDA: SD - 07:00 às 19:00; SN - 19:00 às 07:00; F - Folga`,
    expected: {
      from: '2027-12-27',
      'Jussara Lima': '7-19 off 7-19 off 19-7 off off',
      'Wellington Paz': 'off 7-13 off 19-7 off off 7-19',
    },
  },
  {
    title: 'Russian: an approved schedule with hours under each person',
    locale: 'ru-RU',
    presets: { День: '08:00-20:00', Ночь: '20:00-08:00' },
    sheet: `
      ||||||Утверждаю 15.02.2027
      График сменности на март 2027 г.
      № п/п|Ф.И.О.|Должность|Числа месяца|<|<|<|<|<|Итого часов
      ^|^|^|1|2|3|4|5|6|^
      1|Орлова Н. П.|кассир|Д|Н|В|В|9.00-18.00|ОТ|32
      ^|^|^|12|12|||8||^
      2|Юсупов Р. А.|охранник|вых|с 9-00 до 21-00|Д|б/л|б/л|08:00-08:00|48
      ^|^|^||12|12|||24|^
      Условные обозначения:
      Д|день
      Н|ночь`,
    expected: {
      from: '2027-03-01',
      'Орлова Н. П.': '8-20 20-8 off off 9-18 off',
      'Юсупов Р. А.': 'off 9-21 8-20 off off',
      unread: ['I7 tooLong'],
    },
  },
  {
    title: 'Turkish: dates over weekdays in one cell, in capitals',
    locale: 'tr-TR',
    presets: { Sabah: '08:00-16:00', Akşam: '16:00-00:00' },
    sheet: `
      HAFTALIK VARDİYA ÇİZELGESİ
      S.NO|ADI SOYADI|GÖREVİ|01.03.2027⏎PAZARTESİ|02.03.2027⏎SALI|03.03.2027⏎ÇARŞAMBA|04.03.2027⏎PERŞEMBE|05.03.2027⏎CUMA|İMZA
      1|İPEK IŞIK|Kasiyer|SABAH|AKŞAM|İZİNLİ|08.00-17.00|H.T.
      2|CUMA YILDIZ|Garson|RAPORLU|12:00/22:00|Sabah vardiyası|OFF|16:00-24:00`,
    expected: {
      from: '2027-03-01',
      'İPEK IŞIK': '8-16 16-0 off 8-17 off',
      'CUMA YILDIZ': 'off 12-22 8-16 off 16-0',
    },
  },
  {
    title: 'Arabic: its own digits, with the names on the right and the days running left',
    locale: 'ar-EG',
    presets: { صباحي: '08:00-16:00', مسائي: '16:00-00:00' },
    sheet: `
      جدول الورديات
      الأربعاء ١٠/٣|الثلاثاء ٩/٣|الإثنين ٨/٣|الأحد ٧/٣|السبت ٦/٣|اسم الموظف|م
      راحة|٩ ص - ٥ م|مسائي|صباحي|٠٨:٠٠ - ١٤:٠٠|جمعة السيد|١
      من ١٠ إلى ٦|إجازة|اجازة مرضية||صباحى|هدى منصور|٢`,
    expected: {
      from: '2027-03-06',
      'جمعة السيد': '8-14 8-16 16-0 9-17 off',
      'هدى منصور': '8-16 . off off 10-18',
    },
  },
  {
    title: 'Hindi: short weekdays, and English among the words',
    locale: 'hi-IN',
    presets: { सुबह: '06:00-14:00', रात: '22:00-06:00' },
    sheet: `
      ड्यूटी रोस्टर मार्च 2027
      क्र.सं.|कर्मचारी का नाम|पद|1 सोम|2 मंगल|3 बुध|4 गुरु|5 शुक्र
      1|रवि कुमार|गार्ड|सुबह|रात की पाली|साप्ताहिक अवकाश|9 से 5|W/O
      2|मीना जोशी|नर्स|CL|सुबह 9 बजे से शाम 6 बजे तक|१०:००-१८:००|छुट्टी|10 AM - 7 PM`,
    expected: {
      from: '2027-03-01',
      'रवि कुमार': '6-14 22-6 off 9-17 off',
      'मीना जोशी': 'off 9-18 10-18 off 10-19',
    },
  },
  {
    title: 'Japanese: year and month in cells of their own, starts over ends, hours past 24',
    locale: 'ja-JP',
    sheet: `
      2027|年|3|月|シフト表
      名前||1(月)|2(火)|3(水)|4(木)|5(金)|合計
      森 葵|出勤|9:00|17:00|休|10|22:00|30
      ^|退勤|15:00|25:00||18.5|翌6:00|^
      林 蓮|出勤|×|9時|9時半|有給||12
      ^|退勤||13時|18時|||^`,
    expected: { from: '2027-03-01', '森 葵': '9-15 17-1 off 10-18:30 22-6', '林 蓮': 'off 9-13 9:30-18 off' },
  },
  {
    title: 'Japanese: an era year, symbols and short forms of presets',
    locale: 'ja-JP',
    presets: { 早番: '07:00-16:00', 遅番: '11:00-20:00', 日勤: '09:00-18:00' },
    sheet: `
      令和9年4月 勤務予定表
      日付|1日|2日|3日|4日|5日|6日
      曜日|木|金|土|日|月|火
      行事||会議
      大西|早|遅|公|日|○|明
      小川|日|日|日|希望休|10-15|○
      ○：9:00〜13:00`,
    expected: {
      from: '2027-04-01',
      大西: '7-16 11-20 off 9-18 9-13',
      小川: '9-18 9-18 9-18 off 10-15 9-13',
      codes: ['明'],
    },
  },
  {
    title: 'Korean: D, E and N with their counts on the right',
    locale: 'ko-KR',
    presets: { D: '07:00-15:00', E: '15:00-23:00', N: '23:00-07:00' },
    sheet: `
      2027년 3월 근무표
      직급|성명|1|2|3|4|5|6|D|E|N|OFF
      ^|^|월|화|수|목|금|토|^|^|^|^
      수간호사|김서윤|D|D|E|OFF|N|N|2|1|2|1
      간호사|박도현|연차|O|d|오전 9시~오후 6시|E|휴무|1|1|0|3
      |D|1|1|1|0|0|0`,
    expected: {
      from: '2027-03-01',
      김서윤: '7-15 7-15 15-23 off 23-7 23-7',
      박도현: 'off off 7-15 9-18 15-23 off',
    },
  },
  {
    title: 'Chinese: merged departments, and numerals for weekdays',
    locale: 'zh-CN',
    presets: { 早班: '08:00-16:00', 中班: '12:00-20:00', 晚班: '16:00-00:00' },
    sheet: `
      门店排班表
      部门|工号|姓名|3月1日|3月2日|3月3日|3月4日|3月5日|备注
      ^|^|^|一|二|三|四|五|^
      前厅|A01|王芳|早|中|晚|休|早班|新员工
      ^|A02|周一鸣|调休|9:00-18:00|9点-17点|22:00-次日06:00|年假
      后厨|B01|李强|10：00－14：00⏎17：00－21：00|晚|/|早|早`,
    expected: {
      from: '2027-03-01',
      王芳: '8-16 12-20 16-0 off 8-16',
      周一鸣: 'off 9-18 9-17 22-6 off',
      李强: '10-14+17-21 16-0 . 8-16 8-16',
    },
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
    title: 'Turkish: numbered shifts that a legend defines',
    locale: 'tr-TR',
    sheet: `
      NİSAN 2027 NÖBET LİSTESİ
      Personel|1|2|3|4|5|6
      Ali Kaya|1|1|2|2|3|HT
      Nisan Er|3|HT|1|1|2|2

      1 = 08:00-16:00
      2 = 16:00-24:00
      3 = 24:00-08:00`,
    expected: {
      from: '2027-04-01',
      'Ali Kaya': '8-16 8-16 16-0 16-0 0-8 off',
      'Nisan Er': '0-8 off 8-16 8-16 16-0 16-0',
    },
  },
  {
    title: 'French: a week number, with surname and first name',
    locale: 'fr-FR',
    presets: { Matin: '06:45-14:15', Soir: '13:45-21:15' },
    sheet: `
      Semaine n°11 - 2027
      NOM|Prénom|L|M|M|J|V|S|D
      MARTIN|Léa|Matin|matin|Soir|RH|7h-12h / 13h-16h|Repos|Repos`,
    expected: {
      from: '2027-03-15',
      'MARTIN Léa': '6:45-14:15 6:45-14:15 13:45-21:15 off 7-12+13-16 off off',
    },
  },
  {
    title: 'Russian: dotted dates without a year, and starts over ends without labels',
    locale: 'ru-RU',
    sheet: `
      |29.03|30.03|31.03|01.04|02.04
      Белова|9:00|9:00|в|12:00|12:00
      |18:00|18:00||21:00|21:00
      Ким|отпуск|отпуск|отпуск|8:00|20:00
      ||||20:00|8:00`,
    expected: { from: '2027-03-29', Белова: '9-18 9-18 off 12-21 12-21', Ким: 'off off off 8-20 20-8' },
  },
  {
    title: 'Chinese: a range in the title, and a note that defines the shifts',
    locale: 'zh-CN',
    sheet: `
      排班表（2027.3.8-2027.3.14）
      姓名|周一|周二|周三|周四|周五|周六|周日
      孙悦|A班|A班|B班|休|B班|A班|休
      备注：A班 8:00-16:00，B班 14:00-22:00`,
    expected: { from: '2027-03-08', 孙悦: '8-16 8-16 14-22 off 14-22 8-16 off' },
  },
  {
    title: 'Japanese: a pay period from the 21st',
    locale: 'ja-JP',
    sheet: `
      2027年4月度シフト（3/29～4/3）
      |29|30|31|1|2|3
      |(月)|(火)|(水)|(木)|(金)|(土)
      金子|9-17|休|10:00～19:00|17～L|／|９：３０～１５：００`,
    expected: { from: '2027-03-29', 金子: '9-17 off 10-19 . . 9:30-15', codes: ['17～L'] },
  },
  {
    title: 'Korean: dates with their weekdays, and named shifts with times',
    locale: 'ko-KR',
    presets: { 오픈: '07:00-13:00', 마감: '17:00-23:00' },
    sheet: `
      구분|3/1(월)|3/2(화)|3/3(수)|3/4(목)
      정민수|오픈|마감(18-23)|미들 12:00~18:00|휴
      한지우|09~15|9시~14시|마감조|오픈`,
    expected: { from: '2027-03-01', 정민수: '7-13 18-23 12-18 off', 한지우: '9-15 9-14 17-23 7-13' },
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
]);
