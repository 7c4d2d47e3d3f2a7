import type { ShiftNameTable } from './shiftName';

export const fr: ShiftNameTable = {
  early: 'tôt',
  morning: 'matin(s), matinée(s), matinal*, mat?',
  day: 'journée(s), de jour, diurne',
  middle: 'milieu, intermédiaire',
  afternoon: 'après-midi(s), aprèm(s), aprème',
  evening: 'soir(s), soirée(s)',
  late: 'tardif, tardive',
  night: 'nuit(s), nuitée(s), nocturne(s)',
  opening: 'ouverture(s), ouvre(nt), ouvrir*, ouv',
  closing: 'fermeture(s), ferme(nt), fermer*, clôtur*, ferm',
  long: 'long, longue(s), double',
  short: 'court, courte(s), demi-journée(s)',
  split: 'coupé(s), coupure(s)',
  onCall: 'garde(s), astreinte(s), permanence(s), perm(s)',
  breakfast: "petit(s)-déjeuner(s), petit(s)-déj(s), p'tit déj, pdj",
  lunch: 'midi(s), déjeuner(s)',
  dinner: 'dîner(s), souper(s)',
  first: 'premier, première',
  second: 'deuxième, second, seconde',
  third: 'troisième',
};
