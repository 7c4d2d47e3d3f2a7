import { createRequestContext, describeMentions, listWordingCases } from '../../../test/support/mentions';

// Today is Wednesday 13 January 2027.
const CASES = listWordingCases({
  '01-13': 'heute | heute Morgen | heute Abend | heute Nacht',
  '01-14': 'morgen | morgen früh | am 14. | am vierzehnten | Donnerstag, den 14. | Do 14.1. | am 14ten',
  '01-15': `übermorgen | nächsten Freitag | kommenden Freitag | in zwei Tagen | am Fr. | Freitagabend |
    Fr., 15.01.2027 |
    zur Monatsmitte`,
  '01-20': `heute in einer Woche | krank bis 20. |
    in genau einer Woche |
    heute in acht Tagen`,
  '01-22': `Freitag nächster Woche | nächste Woche Freitag | nächste Woche am Freitag |
    Freitag in einer Woche | übernächsten Freitag | am Freitag in der nächsten Woche`,
  '01-29': 'übernächste Woche Freitag | am letzten Freitag im Januar | Freitag in zwei Wochen',
  '01-31': 'am letzten Tag des Monats | Ende Januar | am Monatsende | am einunddreißigsten',
  '02-03': 'am 3. nächsten Monats | am dritten Februar | 3. Feb. | 3.2. | am 3. des nächsten Monats',
  '03-01': 'am ersten Montag im März | am 1. Montag im März | am 1. März',
  '03-14': '14.03.2027 | 14.3.27 | 14. 3. 2027 | Sonntag, 14. März 2027 | 14.03',
  '10-14': 'am 14.10. | 14.10',
  '12-31': 'an Silvester',
  '01-13..01-17': 'den Rest der Woche | die restliche Woche',
  '01-15 01-22 01-29 02-05': 'die nächsten vier Freitage',
  '01-18..01-21': `Mo-Do | von Montag bis Donnerstag | nächste Woche Montag bis Donnerstag |
    vom 18. bis 21. | 18.-21.1. | vom 18. bis zum 21. Januar | 18.01.-21.01. | Mo.-Do.`,
  '01-18..01-24': 'die ganze nächste Woche | KW 3 | in Kalenderwoche 3',
  '03-01 03-08 03-15 03-22 03-29': 'jeden Montag im März | im März immer montags',
  '03-12, 03-13': 'am 12. und 13. März',
  '01:00': 'um ein Uhr | um eins',
  '08:15': 'um Viertel nach acht | um viertel neun',
  '08:25': 'um fünf vor halb neun',
  '09:10': 'um zehn nach neun',
  '08:30-16:45': `von halb neun bis Viertel vor fünf | halb 9 bis dreiviertel 5 | 8 Uhr 30 bis 16 Uhr 45 |
    acht Uhr dreißig bis sechzehn Uhr fünfundvierzig`,
  '09:00-17:00': `von 9 bis 17 Uhr | 9-17 Uhr | von neun bis fünf | zwischen 9 und 17 Uhr | 9.00-17.00 |
    9 Uhr morgens bis 5 Uhr nachmittags | von 9 bis 17. |
    von morgens 9 bis nachmittags um 5`,
  '12:30-20:00': 'halb eins bis acht',
  '22:00-06:00': `22 bis 6 Uhr | nachts von 10 bis 6 | 10 Uhr abends bis 6 Uhr früh |
    von 22 Uhr bis zum nächsten Morgen 6 Uhr`,
  '01-14, 07:00-11:00': 'morgen 7 bis 11 | am 14. 7-11',
  '01-15, 22:00-06:00': 'am Fr. 22 bis 6 Uhr',
  '09:00, 10:00': 'von 9 auf 10 Uhr',
  '150 minutes': 'zweieinhalb Stunden | 2,5 Std.',
  '45 minutes': `eine Dreiviertelstunde |
    eine ¾ Stunde`,
  '13:00, 30 minutes': 'um 13 Uhr 30 Minuten Pause | um 13 Uhr eine halbe Stunde',
  '03-05': 'am fünften dritten | 5. Mär 27',
  '07:10': 'um 7.10',
  '90 minutes': '1 1/2 Stunden',
  '480 minutes': 'achtstündige',
  '01-23 01-24': 'am Wochenende vom 23.1.',
  '09:05': 'um 9 Uhr 5',
  '01-17': 'die Sonntagsschicht',
  '01-16': 'nach drei Tagen',
  '01-26': 'nächsten Dienstag in einer Woche | Dienstag in der Woche nach der nächsten',
  '12:00': 'um 12 Uhr Mittag',
  '08:00-12:00': 'von 8 bis mittags',
  '01-18, 01-20, 01-22': 'am 18., 20. & 22. Januar',
  '08:30-14:30': 'von 1/2 9 bis 1/2 3',
});

test.each(CASES)('reads "%s" as %s', (wording, expected) => {
  expect(describeMentions(wording, createRequestContext('de'))).toBe(expected);
});
