import { addDays } from '../../src/schedule/dates';
import type { NewShift } from '../../src/schedule/edits/shiftRows';
import type { IsoDate, TimeRange } from '../../src/schedule/types';
import { guessBreakHours } from '../../src/schedule/usualHours';
import type { Seed } from './seed';

const HOURS: Record<string, TimeRange> = {
  o: { start: '07:00', end: '15:00' },
  m: { start: '09:00', end: '17:00' },
  c: { start: '12:00', end: '20:00' },
  l: { start: '10:30', end: '14:30' },
};

/** Monday to Sunday. A letter is a key of HOURS, in upper case with a break; `x` is Off. */
const WEEK_PATTERNS = {
  Ana: 'OOx.oo.',
  Ben: 'C.Cc.c.',
  Chloe: '.MM.m.x',
  Dev: '..OO..o',
  Elif: '.C..C.c',
  Farah: 'l.l..l.',
  Gus: '...m.m.',
  Hana: 'xl.l..l',
  Tomás: 'm...lm.',
};

/** Nine people with 28 shifts and 10 breaks in the week from `monday`. */
export function createCafeSeed(monday: IsoDate): Seed {
  const shifts = Object.entries(WEEK_PATTERNS).flatMap(([employeeId, pattern]) =>
    [...pattern].flatMap((code, dayIndex): NewShift[] => {
      const cell = { employeeId, date: addDays(monday, dayIndex) };
      const hours = HOURS[code.toLowerCase()];
      if (!hours) return code === 'x' ? [{ ...cell, kind: 'off' }] : [];
      const work: NewShift = {
        ...cell,
        ...hours,
        kind: 'work',
        status: employeeId === 'Ben' && dayIndex === 5 ? 'pending' : 'confirmed',
      };
      return code === code.toLowerCase()
        ? [work]
        : [work, { ...cell, ...guessBreakHours(hours), kind: 'break' }];
    }),
  );
  return {
    settings: { weekStart: 'mon', senderLabel: 'Corner Café' },
    employees: Object.keys(WEEK_PATTERNS),
    shifts,
  };
}
