import { testSheetCases } from '../../../test/support/sheets';

testSheetCases([
  {
    title: 'another product’s export, with start and end dates',
    locale: 'en-US',
    sheet: `
      Location|Position|First Name|Last Name|Employee ID|Start Date|Start Time|End Date|End Time|Unpaid Break|Total Hours|Status
      Main St|Cook|Lou|Park|17|3/1/2027|9:00 AM|3/1/2027|5:00 PM|0.5|7.5|Published
      Main St|Guard|Lou|Park|17|3/2/2027|10:00 PM|3/3/2027|6:00 AM|0|8|Published
      Main St|Cook|Bea|Ortiz|21|3/2/2027|5:00 AM|3/2/2027|11:30 AM|0|6.5|Published`,
    expected: { from: '2027-03-01', 'Lou Park': '9-17 22-6', 'Bea Ortiz': '. 5-11:30' },
  },
  {
    title: 'starts and ends that hold their dates',
    sheet: `
      Who|From|To
      Noor|@2027-03-01 20:00|@2027-03-02 08:00
      Noor|@2027-03-03 08:00|@2027-03-03 12:15
      Piet|@2027-03-01 08:00|@2027-03-03 12:00`,
    expected: { from: '2027-03-01', Noor: '20-8 . 8-12:15', unread: ['B4 tooLong'] },
  },
  {
    title: 'dates as headings between the rows',
    sheet: `
      Name|Role|Hours
      Monday 1 March|<|<
      Ola|Till|9-5
      Sid|Floor|12-8
      Tuesday 2 March|<|<
      Ola|Till|Off
      Sid|Floor|9-1`,
    expected: { from: '2027-03-01', Ola: '9-17 off', Sid: '12-20 9-13' },
  },
  {
    title: 'no header',
    sheet: `
      Ravi|01/03/2027|09:00|17:00
      Tess|01/03/2027|12:00|20:00
      Ravi|02/03/2027|off`,
    expected: { from: '2027-03-01', Ravi: '9-17 off', Tess: '12-20' },
  },
  {
    title: 'Portuguese: a name written once, two starts and ends a row, and subtotals',
    locale: 'pt-BR',
    sheet: `
      Funcionário|Data|Entrada 1|Saída 1|Entrada 2|Saída 2|Total
      Caio Reis|01/03/27|08:00|12:00|13:00|17:00|08:00
      |02/03/27|08:00|12:00|||04:00
      |03/03/27|FOLGA
      Total Caio||||||12:00
      Iara Melo|01/03/27|14:00|18:00|19:00|22:00|07:00`,
    expected: { from: '2027-03-01', 'Caio Reis': '8-12+13-17 8-12 off', 'Iara Melo': '14-18+19-22' },
  },
  {
    title: 'German: a shift column beside times that replace it, and leave in the remarks',
    locale: 'de-DE',
    presets: { Früh: '06:00-14:00' },
    sheet: `
      Datum|Pers.-Nr.|Mitarbeiter|Schicht|Beginn|Ende|Pause (Min.)|Bemerkung
      Mo, 01.03.2027|7|Lena Voß|Früh|||30
      |9|Emre Ak|Früh|07:00|13:00|0
      Di, 02.03.2027|7|Lena Voß|||||Urlaub
      |9|Emre Ak|Zwischendienst|10:00|18:30|30`,
    expected: { from: '2027-03-01', 'Lena Voß': '6-14 off', 'Emre Ak': '7-13 10-18:30' },
  },
  {
    title: 'Korean: dotted dates, and times with the part of the day first',
    locale: 'ko-KR',
    sheet: `
      근무일자|직원명|출근시간|퇴근시간|휴게시간|근무시간
      2027. 3. 1.|이하준|오전 9:00:00|오후 6:00:00|1:00|8
      2027. 3. 2.|이하준|오후 2:00:00|오후 10:00:00|1:00|7
      2027. 3. 2.|최유나|휴무`,
    expected: { from: '2027-03-01', 이하준: '9-18 14-22', 최유나: '. off' },
  },
  {
    title: 'Chinese: merged dates, with shifts by name',
    locale: 'zh-CN',
    presets: { 白班: '08:00-20:00', 夜班: '20:00-08:00' },
    sheet: `
      2027年3月值班表
      序号|日期|星期|值班人员|班次|联系电话
      1|3月1日|星期一|陈静|白班|13800000001
      2|^|^|赵磊|夜班|13800000002
      3|3月2日|星期二|陈静|休息|13800000001
      4|^|^|赵磊|白班|13800000002`,
    expected: { from: '2027-03-01', 陈静: '8-20 off', 赵磊: '20-8 8-20' },
  },
  {
    title: 'Arabic: from and to',
    locale: 'ar-SA',
    sheet: `
      الرقم الوظيفي|الاسم|اليوم|التاريخ|وقت الحضور|وقت الانصراف
      301|سالم العتيبي|الأحد|2027/03/07|8:00 ص|4:00 م
      301|سالم العتيبي|الاثنين|2027/03/08|4:00 م|12:00 ص
      302|نورة الحربي|الاثنين|2027/03/08|إجازة`,
    expected: { from: '2027-03-07', 'سالم العتيبي': '8-16 16-0', 'نورة الحربي': '. off' },
  },
  {
    title: 'Italian: weekdays only, and one header over the start and the end',
    locale: 'it-IT',
    sheet: `
      Settimana del 15 marzo 2027
      Dipendente|Giorno|Orario|<|Reparto
      Sara|Lunedì|9:00|13:00|Cassa
      Sara|Mercoledì|15:00|19:30|Cassa
      Nico|Martedì|8:00|14:00|Magazzino`,
    expected: { from: '2027-03-15', Sara: '9-13 . 15-19:30', Nico: '. 8-14' },
  },

  {
    title: 'headers as a database writes them, with ISO timestamps',
    sheet: `
      shift_id|employee_name|starts_at|ends_at
      901|Wen Zhao|2027-03-01T09:00:00|2027-03-01T17:30:00
      902|Wen Zhao|2027-03-02T23:00:00|2027-03-03T07:00:00`,
    expected: { from: '2027-03-01', 'Wen Zhao': '9-17:30 23-7' },
  },
  {
    title: 'unknown headers for the person and the client',
    sheet: `
      Visit date|Client|Carer|Start|Finish
      1 Mar 2027|Mrs Adams|Joy|08:00|09:00
      1 Mar 2027|Mr Bose|Joy|09:30|10:15
      2 Mar 2027|Ms Clark|Ian|08:00|09:00`,
    expected: { from: '2027-03-01', Joy: '8-9+9:30-10:15', Ian: '. 8-9' },
  },
  {
    title: 'rows without a name, with a wrong date, and with times beside leave',
    sheet: `
      Date|Name|Type|Start|End
      01/03/2027|Liv|Work|09:00|17:00
      02/03/2027|Liv|Holiday|09:00|17:00
      03/03/2027||Work|09:00|17:00
      31/02/2027|Liv|Work|09:00|17:00`,
    expected: {
      from: '2027-03-01',
      Liv: '9-17',
      codes: ['Holiday 09:00–17:00'],
      unread: ['D4 noName', 'D5 noDate'],
    },
  },
  {
    title: 'Hindi: a column of times, and day numbers under a month',
    locale: 'hi-IN',
    sheet: `
      अप्रैल 2027
      नाम|तारीख|शिफ्ट का समय
      अमित|1|सुबह 9 - शाम 5
      अमित|2|अवकाश
      सीमा|1|14:00 - 22:00`,
    expected: { from: '2027-04-01', अमित: '9-17 off', सीमा: '14-22' },
  },
  {
    title: 'Spanish: a table for each day, each with its header',
    locale: 'es-CL',
    sheet: `
      Lunes 1 de marzo
      Nombre|Hora de entrada|Hora de salida
      Paz|8:30|17:30
      Martes 2 de marzo
      Nombre|Hora de entrada|Hora de salida
      Paz|13:00|22:00`,
    expected: { from: '2027-03-01', Paz: '8:30-17:30 13-22' },
  },
  {
    title: 'Japanese: month and day in columns of their own',
    locale: 'ja-JP',
    sheet: `
      年|月|日|スタッフ名|開始時刻|終了時刻|休憩(分)
      2027|3|31|高橋|9:00|18:00|60
      2027|4|1|高橋|13:00|22:00|60`,
    expected: { from: '2027-03-31', 高橋: '9-18 13-22' },
  },
  {
    title: 'day numbers that run over the end of the month',
    sheet: `
      29 April - 2 May 2027
      Day|Name|Shift
      30|Ann|9-5
      1|Ann|off`,
    expected: { from: '2027-04-30', Ann: '9-17 off' },
  },
  {
    title: 'an initial that fits two weekdays',
    sheet: `
      Week of 1 March 2027
      Day|Name|Shift
      M|Ann|9-5
      T|Ann|9-5`,
    expected: { from: '2027-03-01', Ann: '9-17', unread: ['C4 noDate'] },
  },
  {
    title: 'names as headings between the rows',
    sheet: `
      Date|In|Out
      Ann Lee
      01/03/2027|09:00|17:00
      02/03/2027|off
      Bob Ray
      01/03/2027|12:00|20:00`,
    expected: { from: '2027-03-01', 'Ann Lee': '9-17 off', 'Bob Ray': '12-20' },
  },
  {
    title: 'a table for each person under a labelled name',
    sheet: `
      Employee: Ann Lee
      Date|In|Out
      01/03/2027|09:00|17:00
      Employee|Bob Ray
      Date|In|Out
      01/03/2027|12:00|20:00`,
    expected: { from: '2027-03-01', 'Ann Lee': '9-17', 'Bob Ray': '12-20' },
  },
  {
    title: 'names written once under an unknown header',
    sheet: `
      Barista|Date|Kind|Start|End
      Ann|01/03/2027|Normal|09:00|17:00
      |02/03/2027|Extra|09:00|13:00
      |03/03/2027|Extra|09:00|13:00
      Bob|01/03/2027|Normal|12:00|20:00
      |02/03/2027|Normal|12:00|20:00`,
    expected: { from: '2027-03-01', Ann: '9-17 9-13 9-13', Bob: '12-20 12-20' },
  },
  {
    title: 'dates written once beside an unknown name header',
    sheet: `
      Date|Vet|Hours
      01/03/2027|Ann|9-5
      |Bob|12-8
      |Cy|off
      02/03/2027|Ann|off
      |Bob|9-5`,
    expected: { from: '2027-03-01', Ann: '9-17 off', Bob: '12-20 9-17', Cy: 'off' },
  },
  {
    title: 'a hiring date, a shift code beside its hours, and zeros on a day off',
    sheet: `
      Name|Date of Joining|Roster Date|Shift Code|Hours|Day Type
      Ann|12-Jun-2023|01-Mar-2027|GEN|09:30 - 18:30|Working
      Ann|12-Jun-2023|02-Mar-2027||00:00 - 00:00|Weekly Off`,
    expected: { from: '2027-03-01', Ann: '9:30-18:30 off' },
  },
  {
    title: 'ids that look like times, under unknown headers',
    sheet: `
      Badge|FullName|WorkDate|Arr|Dep
      1001|Ann|01/03/2027|0700|1530
      1002|Bob|01/03/2027|2300|0730`,
    expected: { from: '2027-03-01', Ann: '7-15:30', Bob: '23-7:30' },
  },
  {
    title: 'a short word for start and end beside a word for time',
    sheet: `
      Name|Date|Time to|Time from
      Ann|01/03/2027|17:00|09:00`,
    expected: { from: '2027-03-01', Ann: '9-17' },
  },
  {
    title: 'two columns that are both headed as times',
    sheet: `
      Name|Date|Arrival time|Leaving time
      Ann|01/03/2027|09:00|17:00`,
    expected: { from: '2027-03-01', Ann: '9-17' },
  },
  {
    title: 'start and end headers with a word of another role',
    sheet: `
      Name|Date|Job start|Job end
      Ann|01/03/2027|09:00|17:00`,
    expected: { from: '2027-03-01', Ann: '9-17' },
  },
  {
    title: 'timestamps with a UTC offset',
    sheet: `
      Name|Start|End
      Ann|2027-03-01T09:00:00+01:00|2027-03-01T17:00:00+01:00`,
    expected: { from: '2027-03-01', Ann: '9-17' },
  },
  {
    title: 'names beside number plates, both under unknown headers',
    sheet: `
      Courier|Van|Date|Start|End
      Zed|AB 12 1001|01/03/2027|09:00|17:00
      Quil|AB 12 1002|01/03/2027|12:00|20:00
      Zed|AB 12 1003|02/03/2027|09:00|17:00`,
    expected: { from: '2027-03-01', Zed: '9-17 9-17', Quil: '12-20' },
  },
]);
