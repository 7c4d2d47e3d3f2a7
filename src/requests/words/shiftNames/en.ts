import type { ShiftNameTable } from './shiftName';

export const en: ShiftNameTable = {
  early: 'early, earlies, earlys, earlie, erly, earlybird',
  morning: 'morning(s), morn(s), sunrise, dawn',
  day: 'day shift(s), dayshift(s), day duty, daytime(s), days?',
  middle: 'mid(s), middle(s), midshift(s), middle shift, swing(s)',
  afternoon: 'afternoon(s), arvo(s), aft(s), afters',
  evening: 'evening(s), eves, eve?, twilight(s)',
  late: 'late(s), back-shift(s), backs',
  night: `night(s), nite(s), knight(s), nightshift(s), overnight(s), over night, graveyard(s), grave(s), noc(s), midnights`,
  opening: 'open(s), opening(s), opener(s)',
  closing: 'close(s), closing(s), closer(s), lock-up, locks up, locking up, clothes',
  long: 'long, longs, long day(s), full day(s), double(s)',
  short: 'short(s), half day(s), halves',
  split: 'split(s)',
  onCall: 'on-call, stand-by',
  breakfast: 'breakfast(s), brekkie, brekky, bfast, bkfst',
  lunch: 'lunch(es), lunchtime(s)',
  dinner: 'dinner(s), supper(s)',
  first: 'first(s)',
  second: 'second(s)',
  third: 'third(s)',
};
