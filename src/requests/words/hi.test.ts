import { createRequestContext, describeMentions, listWordingCases } from '../../../test/support/mentions';

// Today is Wednesday 13 January 2027.
const CASES = listWordingCases({
  '01-13': 'आज | आज रात | aaj',
  '01-14': 'कल | kal | 14 तारीख को | चौदह तारीख़ | १४ जनवरी | गुरुवार को | 14 tarikh ko',
  '01-15': 'परसों | अगले शुक्रवार | इस शुक्रवार | दो दिन बाद | do din baad | agle shukravar | आज से दो दिन बाद',
  '01-22': 'अगले हफ्ते शुक्रवार | अगले सप्ताह के शुक्रवार को | agle hafte friday',
  '01-31': 'महीने के आखिरी दिन | महीने की आखिरी तारीख | इकतीस जनवरी',
  '02-03': 'अगले महीने की 3 तारीख | तीन फरवरी | 3/2 | agle mahine ki 3 tarikh',
  '03-01': 'मार्च के पहले सोमवार | पहली मार्च | 1 मार्च 2027',
  '01-26': 'गणतंत्र दिवस | 26 को',
  '01-16 01-17': 'इस वीकेंड',
  '01-18..01-21': 'सोमवार से गुरुवार तक | 18 से 21 जनवरी | 18 से 21 तारीख तक | somvar se guruvar tak',
  '01-18..01-24': 'पूरे अगले हफ्ते | अगले पूरे हफ़्ते',
  '01-15 01-22 01-29 02-05': 'अगले चार शुक्रवार',
  '03-01 03-08 03-15 03-22 03-29': 'मार्च में हर सोमवार | मार्च के हर सोमवार',
  '09:00-17:00': `9 से 5 | नौ से पाँच बजे तक | सुबह 9 बजे से शाम 5 बजे तक | 9 se 5 | ९ से ५ | nau se paanch |
    subah 9 baje se shaam 5 baje tak | 9 बजे सुबह से 5 बजे शाम तक`,
  '08:45-17:30': 'पौने नौ से साढ़े पाँच | paune nau se sadhe paanch',
  '13:30-14:30': 'डेढ़ से ढाई बजे | dedh se dhai',
  '22:00-06:00': 'रात 10 से सुबह 6',
  '09:15': 'सवा नौ बजे | नौ बजकर पंद्रह मिनट',
  '01:15': 'सवा बजे',
  '90 minutes': 'डेढ़ घंटे | dedh ghanta',
  '210 minutes': 'साढ़े तीन घंटे',
  '01-14, 23:00-07:00': 'kal 11pm-7am',
});

test.each(CASES)('reads "%s" as %s', (wording, expected) => {
  expect(describeMentions(wording, createRequestContext('hi'))).toBe(expected);
});
