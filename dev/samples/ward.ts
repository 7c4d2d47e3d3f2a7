import { addDays, DAYS_PER_WEEK } from '../../src/schedule/dates';
import type { NewShift } from '../../src/schedule/edits/shiftRows';
import { MINUTES_PER_HOUR } from '../../src/schedule/times';
import type { IsoDate, Preset } from '../../src/schedule/types';
import type { Seed } from './seed';

const SENIOR_ROLE = { id: 'senior', name: 'Senior' };

/** Each crew works one preset, `headcount` at a time. Every third member is senior. */
const CREWS: { preset: Preset; headcount: number; names: string[] }[] = [
  {
    preset: { id: 'early', name: 'Early', start: '06:00', end: '14:00', breakRange: null },
    headcount: 7,
    names: [
      'Abena Owusu',
      'Carmen Ruiz',
      'Dmitri Volkov',
      'Fatima Noor',
      'Hugo Martin',
      'Joy Santos',
      'Liam Byrne',
      'Mei Chen',
      'Olga Novak',
      'Rahul Mehta',
      'Sofia Rossi',
      'Uma Nair',
      'Yusuf Demir',
    ],
  },
  {
    preset: { id: 'late', name: 'Late', start: '14:00', end: '22:00', breakRange: null },
    headcount: 6,
    names: [
      'Aiko Tanaka',
      'Chidi Okafor',
      'Elena Popescu',
      'Grace Mwangi',
      'Ines Carvalho',
      'Karim Haddad',
      'Lucy Hart',
      'Nadia Petrova',
      'Pablo Vega',
      'Siobhan Kelly',
      'Wanda Kowalska',
    ],
  },
  {
    preset: { id: 'night', name: 'Night', start: '22:00', end: '06:00', breakRange: null },
    headcount: 4,
    names: [
      'Bea Lindqvist',
      'Daniel Kim',
      'Emeka Obi',
      'Jonas Weber',
      'Marta Silva',
      'Priya Shah',
      'Tom Ellis',
      'Zara Ahmed',
    ],
  },
];

/** 32 nurses on Early, Late and Night, with 119 shifts in the week from `monday`. */
export function createWardSeed(monday: IsoDate): Seed {
  return {
    settings: { weekStart: 'mon', senderLabel: 'Ward 7' },
    roles: [SENIOR_ROLE],
    presets: CREWS.map(({ preset }) => preset),
    needs: CREWS.flatMap(({ preset, headcount }) => [
      {
        id: `${preset.id}-all`,
        presetId: preset.id,
        roleId: null,
        countByWeekday: Array<number>(DAYS_PER_WEEK).fill(headcount),
      },
      {
        id: `${preset.id}-senior`,
        presetId: preset.id,
        roleId: SENIOR_ROLE.id,
        countByWeekday: Array<number>(DAYS_PER_WEEK).fill(1),
      },
    ]),
    employees: CREWS.flatMap(({ names }) =>
      names.map((name, index) => ({
        name,
        roleIds: index % 3 === 0 ? [SENIOR_ROLE.id] : [],
        contractMinutes: 32 * MINUTES_PER_HOUR,
      })),
    ),
    shifts: CREWS.flatMap(({ preset: { start, end }, headcount, names }) =>
      Array.from({ length: DAYS_PER_WEEK * headcount }, (_, index): NewShift => ({
        employeeId: names[index % names.length] ?? null,
        date: addDays(monday, Math.floor(index / headcount)),
        kind: 'work',
        start,
        end,
      })),
    ),
  };
}
