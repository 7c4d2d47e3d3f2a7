import type { ShiftNameTable } from './shiftName';

export const tr: ShiftNameTable = {
  early: 'erken, erkenci*',
  morning: 'sabah*',
  day: 'gündüz*',
  middle: 'ara, araya, aracı, orta, ortaya',
  afternoon: 'öğlenci*, öğleden sonra*',
  evening: 'akşam*',
  late: 'geç',
  night: 'gece, geceye, gecede, geceden, geceyi, gececi*, geceler*, gecesi*',
  opening: 'açılış*, açıyor*, açsın*, açacak*, açar, açcak',
  closing: 'kapanış*, kapatıyor*, kapatsın*, kapatacak*, kapatır, kapatcak, kapasın',
  long: 'uzun, uzuna, tam gün, full',
  short: 'kısa, kısaya, yarım gün',
  onCall: 'nöbet*, icap*',
  breakfast: 'kahvaltı*',
  lunch: 'öğle, öğlen, öğlene',
  first: 'birinci*, ilk vardiya*',
  second: 'ikinci*',
  third: 'üçüncü*',
};
