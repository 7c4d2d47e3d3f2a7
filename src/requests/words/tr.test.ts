import { createRequestContext, describeMentions, listWordingCases } from '../../../test/support/mentions';

// Today is Wednesday 13 January 2027.
const CASES = listWordingCases({
  '01-13': 'bugün | bu akşam | bu gece | BUGÜN',
  '01-14': "yarın | yarın sabah | ayın 14'ünde | 14'ünde | ayın on dördünde | 14 Ocak Perşembe | YARIN",
  '01-15': `öbür gün | yarından sonra | bu cuma | gelecek cuma | iki gün sonra | cuma günü |
    önümüzdeki cuma`,
  '01-22': 'haftaya cuma | gelecek hafta cuma | önümüzdeki hafta cuma günü | gelecek haftanın cuması',
  '01-31': 'ayın son günü | ay sonunda | ayın otuz birinde',
  '02-03': "gelecek ayın 3'ünde | 3 Şubat'ta | üç şubat | şubatın üçünde | 03.02.2027 | 3/2",
  '03-01': 'martın ilk pazartesi günü | mart ayının ilk pazartesisi | 1 Mart 2027',
  '12-31': 'yılbaşı gecesi',
  '01-13..01-17': 'haftanın geri kalanı',
  '01-15 01-22 01-29 02-05': 'önümüzdeki dört cuma',
  '01-16 01-17': 'hafta sonu | bu haftasonu',
  '01-18..01-21': `pazartesiden perşembeye kadar | pazartesi-perşembe | 18-21 Ocak arası |
    ayın 18'inden 21'ine kadar | pazartesi ile perşembe arası | 18 Ocak'tan 21 Ocak'a kadar`,
  '01-18..01-24': 'gelecek hafta boyunca | haftaya',
  '03-01 03-08 03-15 03-22 03-29': `martta her pazartesi | mart ayında her pazartesi |
    mart boyunca pazartesileri`,
  '08:45': "dokuza çeyrek kala | 9'a çeyrek var",
  '09:10': 'dokuzu on geçe',
  '11:00': 'on birde',
  '08:30-17:30': 'sekiz buçuktan beş buçuğa',
  '09:00-17:00': `9'dan 5'e | dokuzdan beşe kadar | 09.00-17.00 | sabah 9 akşam 5 | 9 ile 17 arası |
    saat 9'dan 17'ye | 9dan 5e | 09:00'dan 17:00'ye kadar |
    09.00-17.00 saatleri arasında`,
  '10:00-18:00': "ondan altıya | on'dan altıya",
  '11:00-19:00': 'on birden yediye | onbirden yediye',
  '14:00-22:00': "ikiden ona | öğleden sonra 2'den 10'a",
  '30 minutes': 'yarım saat | 30 dk',
  '90 minutes': 'bir buçuk saat | 1,5 saat',
  '02-03, 11:00': "3 Şubat'ta 11'de",
  '01-18': 'cumadan üç gün sonra | pazardan sonraki gün',
  '02-09': 'gelecek ayın 2. salısı',
  '12-30': 'yılbaşından iki gün önce',
  '22:00-06:00': "22'den ertesi sabah 6'ya",
  '15:00': 'ÖS 3:00',
  '09-16': 'dokuzuncu ayın on altısında',
  '09:00-17:30': '0900/1730',
  '01-22, 09:00-17:00': '22 Cuma 9-17',
  '05:00, 12:00': 'sabahın beşinden öğlen on ikiye dek',
  '12-31, 20:00-02:00': "yılbaşı gecesi 20.00'den 02.00'ye kadar",
  '01-18, 445 minutes': 'pazartesi yedi saat yirmi beş dakika',
  '09:25': 'dokuz buçuğa beş kala',
  '01-16': 'cuma ertesi',
  '14:00': 'öğleden sonra 2 sularında',
  '01-19': 'salıyla',
});

test.each(CASES)('reads "%s" as %s', (wording, expected) => {
  expect(describeMentions(wording, createRequestContext('tr'))).toBe(expected);
});
