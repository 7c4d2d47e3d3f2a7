import type { ShiftNameTable } from './shiftName';

export const it: ShiftNameTable = {
  early: 'presto',
  morning: 'mattin*, mattutin*, matt',
  day: 'diurn*, giornata, giornalier*, di giorno',
  middle: 'intermedi*, central*',
  afternoon: 'pomerigg*, pome, pom, pomeridian*',
  evening: 'sera, sere, seral*, serat*',
  night: 'notte, notti, notturn*, nottat*',
  opening: 'apertur*, apre, apro, apra, aprono, aprir*',
  closing: 'chiusur*, chiud*',
  long: 'lungo, lunga, lunghi, lunghe, doppio',
  short: 'corto, corta, mezza giornata, mezzo turno',
  split: 'spezzat*',
  onCall: 'reperibil*, guardia, guardie',
  breakfast: 'colazion*',
  lunch: 'pranzo, pranzi',
  dinner: 'cena, cene',
  first: 'primo',
  second: 'secondo',
  third: 'terzo',
};
