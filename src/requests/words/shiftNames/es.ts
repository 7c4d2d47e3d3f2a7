import type { ShiftNameTable } from './shiftName';

export const es: ShiftNameTable = {
  early: 'temprano, tempranero',
  morning: 'mañana(s), la mañana, matutin*, matinal(es), mañaner*, mñn(a)',
  day: 'diurn*, de día, día?',
  middle: 'intermedi*, central, entreturno',
  afternoon: 'tarde(s), vespertin*, tardea(n), tardeo',
  night: 'noche(s), nocturn*, nochea(n), nocher*, velada, trasnoch*',
  lateNight: 'madrugada(s)',
  opening: 'apertur*, abre(n), abra(n), abro, abrimos, abrir*, abriendo',
  closing: 'cierre*, cierra(n), cierro, cerramos, cerrar*, cerrando, sierra(n), sierre',
  long: 'largo(s), larga(s), doble, dobla(n), completo, completa',
  short: 'corto(s), corta(s), media jornada, medio turno',
  split: 'partido(s), partida, cortado, quebrado',
  onCall: 'guardia(s), retén, localizad*',
  breakfast: 'desayuno(s)',
  lunch: 'comidas, almuerzo(s)',
  dinner: 'cena(s)',
  first: 'primer, primero, primera',
  second: 'segundo, segunda',
  third: 'tercer, tercero, tercera',
};
