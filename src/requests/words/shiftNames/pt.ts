import type { ShiftNameTable } from './shiftName';

export const pt: ShiftNameTable = {
  early: 'cedo, cedinho',
  morning: 'manhã(s), manhãzinha, matutin*, matinal',
  day: 'diurn*, de dia',
  middle: 'intermediári*, intermédi*',
  afternoon: 'tarde(s), tardinha, vespertin*',
  night: 'noite(s), noitada, noturn*, nocturn*',
  lateNight: 'madrugada(s), madruga, corujão',
  opening: 'abertura(s), abre(m), abra(m), abro, abrir*, abrindo',
  closing: 'fechamento(s), fecho(s), fecha(m), feche(m), fechar*, fechando, encerra*',
  long: 'longo, longa, integral, dobra(m)',
  short: 'curto, curta, meio período, meio turno',
  split: 'partido, repartido',
  onCall: 'plantão, plantões, sobreaviso, prevenção',
  breakfast: 'café da manhã, pequeno(s)-almoço(s)',
  lunch: 'almoço(s)',
  dinner: 'jantar(es), janta',
  first: 'primeiro',
  second: 'segundo',
  third: 'terceiro',
};
