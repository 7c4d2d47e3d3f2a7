import { testSheetCases } from '../../../test/support/sheets';

testSheetCases([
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
]);
