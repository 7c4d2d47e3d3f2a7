import type { ShiftNameTable } from './shiftName';

export const de: ShiftNameTable = {
  early: 'früh, frühe(n), frueh, frühschicht*, frühdienst*, fruehschicht*, fruehdienst*',
  morning: 'morgens, vormittag(s), morgenschicht*, morgendienst*',
  day: 'tagdienst*, tagschicht*, tagesdienst*, tagesschicht*, tagsüber, tags',
  middle: 'mittel, mitteldienst*, mittelschicht*, mittlere(n), zwischendienst*, zwischenschicht*, mitte',
  afternoon: 'nachmittag(s), mittagschicht*, mittagsschicht*',
  evening: 'abend(s), abenddienst*, abendschicht*',
  late: 'spät, späte(n), spaet, spätschicht*, spätdienst*, spaetschicht*, spaetdienst*',
  night: 'nacht(s), nächte(n), naechte, nachtwache*, nachtdienst*, nachtschicht*',
  opening: `öffnung, öffne*, oeffne*, aufmachen, aufschließen, aufsperren, aufschluss, macht auf, schließt auf, sperrt auf`,
  closing: `schlussdienst*, schlussschicht*, schließdienst*, schließung, schließt, schließen, abschließen, zumachen, zusperren, macht zu, sperrt zu`,
  long: 'lang, lange(n), langer, doppelschicht*, ganztags',
  short: 'kurze(n), kurzer, halbtags',
  split: 'geteilt*, teildienst*',
  onCall: 'bereitschaft*, rufbereitschaft*, rufdienst*, pikett*',
  breakfast: 'frühstück*',
  lunch: 'mittag(s)',
  first: 'erste(n), erster',
  second: 'zweite(n), zweiter, zwote(n)',
  third: 'dritte(n), dritter',
};
