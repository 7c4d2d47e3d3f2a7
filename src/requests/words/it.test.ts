import { createRequestContext, describeMentions, listWordingCases } from '../../../test/support/mentions';

// Today is Wednesday 13 January 2027.
const CASES = listWordingCases({
  '01-13': 'oggi | stasera | stanotte | oggi pomeriggio',
  '01-14': "domani | domattina | il 14 | giovedì 14 | il quattordici | il giorno 14 | giovedi'",
  '01-15': 'dopodomani | venerdì prossimo | il prossimo venerdì | tra due giorni | fra 2 giorni | ven 15/1',
  '01-20': 'tra una settimana | oggi a otto',
  '01-22': `venerdì della prossima settimana | venerdì della settimana prossima |
    la prossima settimana venerdì`,
  '01-31': "l'ultimo giorno del mese | a fine mese | il trentuno",
  '02-03': 'il 3 del mese prossimo | il tre febbraio | 3 feb',
  '02-08': "l'8 | l'otto febbraio",
  '03-01': 'il primo lunedì di marzo | il primo marzo | il 1° marzo',
  '03-14': 'domenica 14 marzo 2027 | 14/03/2027',
  '08-15': 'a Ferragosto',
  '01-15 01-22 01-29 02-05': 'i prossimi quattro venerdì',
  '01-16 01-17': 'questo fine settimana | nel weekend',
  '01-18..01-24': 'tutta la settimana prossima',
  '03-01 03-08 03-15 03-22 03-29': 'tutti i lunedì di marzo | ogni lunedì di marzo',
  '03-12..03-15': 'tra il 12 e il 15 marzo',
  '03-12, 03-15': 'dal 12 al 15 marzo',
  'every 3, 06-05': 'i mercoledì fino al 5 giugno',
  '08:50': 'alle nove meno dieci | alle otto e cinquanta',
  '08:45-17:30': `dalle nove meno un quarto alle cinque e mezza | 8,45-17,30 |
    dalle otto e tre quarti alle 17 e 30`,
  '09:00-13:00': "dalle 9 all'una",
  '09:00-17:00': `dalle 9 alle 17 | dalle nove alle cinque | dalle ore 9 alle ore 17 | tra le 9 e le 17 |
    9/17 | dalle 9 di mattina alle 5 del pomeriggio | dalle 9.00 fino alle 17.00 |
    dalle 9 circa alle 17`,
  '12:00-00:00': 'da mezzogiorno a mezzanotte',
  '30 minutes': "mezz'ora | mezzora",
  '90 minutes': "un'ora e mezza",
  '01-17': 'da qui a quattro giorni',
  '03-05': 'cinque marzo duemilaventisette',
  '03-21': 'la 3ª domenica di marzo',
  '14:30-22:15': 'dalle 14,30 alle 22,15',
  '09:15-18:00': 'dalle 9 e un quarto alle 18',
  '08:00-12:30': 'dalle otto alla mezza',
  '08:15-13:45': '8,15-13,45',
  '01-15, 10:00-16:00': 'il 15 ore 10-16',
  '01-14, 09:00-17:00': 'il 14 del 9-17',
  '12-08': "il giorno dell'Immacolata",
  '01-15, 01-19, 01-24': 'nei giorni 15, 19 e 24',
  '06:25-14:40': 'dalle 6,25 alle 14,40',
  '15:15': 'alle tre del pomeriggio e un quarto',
  '70 minutes, 13:00': "pausa di un'ora e dieci alle 13",
  '14:00-18:00': 'dalle h. 14.00 alle h. 18.00',
  '75 minutes, 13:00': "pausa di un'ora e un quarto alle 13",
});

test.each(CASES)('reads "%s" as %s', (wording, expected) => {
  expect(describeMentions(wording, createRequestContext('it'))).toBe(expected);
});
