import { createRequestContext, describeMentions, listWordingCases } from '../../../test/support/mentions';

// Today is Wednesday 13 January 2027.
const CASES = listWordingCases({
  '01-13': "aujourd'hui | aujourd’hui | ce soir | cet après-midi | cette nuit",
  '01-14': `demain | demain matin | le 14 | jeudi 14 | le quatorze | le 14 de ce mois | 14/01 |
    le prochain jour ouvré`,
  '01-15': 'après-demain | apres demain | vendredi prochain | ce vendredi | dans deux jours | ven. 15 janv.',
  '01-22': `vendredi de la semaine prochaine | vendredi en huit | la semaine prochaine vendredi |
    vendredi semaine prochaine`,
  '01-27': 'dans deux semaines',
  '01-31': 'le dernier jour du mois | fin janvier | le trente et un | le trente-et-un janvier',
  '02-03': 'le 3 du mois prochain | le trois février | 3 févr. | le 03/02',
  '03-01': 'le premier lundi de mars | le 1er mars | le premier mars | le 1er lundi du mois de mars',
  '03-14': 'dimanche 14 mars 2027 | 14.03.2027 | le 14/03/27 | le 14.03',
  '12-31': 'à la Saint-Sylvestre',
  '01-13..01-17': 'le reste de la semaine',
  '01-15 01-22 01-29 02-05': 'les quatre prochains vendredis',
  '01-16 01-17': 'ce week-end | le weekend prochain',
  '01-18..01-24': 'toute la semaine prochaine | la semaine du 18',
  '03-01 03-08 03-15 03-22 03-29': 'tous les lundis de mars | chaque lundi en mars',
  '03-12..03-15': 'entre le 12 et le 15 mars | 12-15 mars',
  '03-12, 03-15': 'du 12 au 15 mars',
  '01:00': 'à une heure',
  '21:00': 'à vingt et une heures',
  '22:30': 'à vingt-deux heures trente | à dix heures et demie du soir',
  '05:00-12:00': '5h-12h | de 5h à midi',
  '08:45-17:30': `de neuf heures moins le quart à cinq heures et demie | 8h45-17h30 | de 8 h 45 à 17 h 30 |
    de huit heures quarante-cinq à dix-sept heures trente`,
  '09:00-17:00': `de 9h à 17h | 9h-17h | de 9 h à 17 h | de neuf heures à dix-sept heures | entre 9h et 17h |
    9h 17h | 9h/17h | de 9 à 17h | de 9h du matin à 5h du soir | de 9h00 jusqu'à 17h00 | de 9h à 5h |
    de 9h pile à 17h environ |
    de 9h au matin à 5h au soir`,
  '12:30-00:00': 'de midi et demi à minuit | de midi trente à minuit',
  '18:00-23:00': 'le soir de 6 à 11',
  '01-14, 13:00': 'le 14 à 13h | jeudi 14 à 13h',
  '14 days': 'les deux prochaines semaines',
  '30 minutes': 'une demi-heure | 30 mn',
  '45 minutes': `trois quarts d'heure |
    ¾ d'heure`,
  '60 minutes': 'une heure plus tôt | pendant 1h',
  '08:00, 360 minutes': 'à partir de 8h pendant 6h | à 8 heures pour six heures',
  '60 minutes, 12:00': "pause d'une heure à midi | pause de 1h à 12h",
  '03-05': 'le 05 03 2027',
  '03-05..03-08': 'du vendredi 5 au lundi 8 mars',
  '13:05': "une heure cinq de l'après-midi | treize heures zéro cinq",
  '15:15': '15h15min',
  '22:00-06:00': 'de 22h au lendemain 6h',
  '08:30-16:15': 'de 8 h ½ à 16 h ¼',
  '01-16': 'après-après-demain',
  '04:00, 01-15': 'à 4h après-demain',
  '01-16, 01-17': 'samedi 16 et dimanche 17',
  '03-12, 03-13': 'vendredi 12 et samedi 13 mars',
  '11-04, 11-25': 'du quatre au vingt-cinq novembre',
  '05-09, 05-17, 05-21': 'les neuf, dix-sept et vingt et un mai',
  '01-14, 07:00-14:00': 'le quatorze de sept heures à quatorze heures',
  '06-24': 'la Saint-Jean-Baptiste',
  '': 'ce jour-là',
  '14:00-18:00': "de 2h à 6h de l'après-midi | l'après-midi de 2h à 6h",
  '19:00-23:00': 'de 7 h du soir à 11 h',
  '03-04': 'le quatre mars deux-mille-vingt-sept',
  '01-18, 07:00-15:00, 01-19, 07:00-15:00': 'lu 7-15, ma 7-15',
  '01-25': "pas lundi prochain mais celui d'après",
  '03-09..03-11': 'entre les 9 et 11 mars',
  '06:45-14:15': '6 h 45/14 h 15',
});

test.each(CASES)('reads "%s" as %s', (wording, expected) => {
  expect(describeMentions(wording, createRequestContext('fr'))).toBe(expected);
});
