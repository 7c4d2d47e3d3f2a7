import { createBreak, createOff, createWork, MONDAY, SUNDAY_10, TUESDAY } from '../../../test/support/seeds';
import { addDays } from '../dates';
import { DEFAULT_RULE_SETTINGS } from '../settings';
import { checkShifts } from './checkShifts';

const ANA = { id: 'Ana', roleIds: [], availability: {}, contractMinutes: null };

function createRun(firstDate, dayCount, hours) {
  return Array.from({ length: dayCount }, (_, index) => createWork('Ana', addDays(firstDate, index), hours));
}

function listFindings(shifts, employee = {}, settings = {}) {
  const rows = shifts.map((shift, index) => ({ ...shift, id: String(index) }));
  return checkShifts({ ...ANA, ...employee }, rows, { ...DEFAULT_RULE_SETTINGS, ...settings }).map(
    ({ rule, date, amount }) => `${rule} ${date} ${amount}`,
  );
}

test.each([
  {
    name: 'short rest across the week boundary',
    shifts: [createWork('Ana', SUNDAY_10, '14:00-22:00'), createWork('Ana', MONDAY, '06:00-14:00')],
    expected: [`shortRest ${MONDAY} 480`],
  },
  {
    name: 'rest of exactly the minimum',
    shifts: [createWork('Ana', MONDAY, '14:00-22:00'), createWork('Ana', TUESDAY, '09:00-14:00')],
    expected: [],
  },
  {
    name: 'the gap in a split shift',
    shifts: [createWork('Ana', MONDAY, '08:00-12:00'), createWork('Ana', MONDAY, '14:00-18:00')],
    expected: [],
  },
  {
    name: 'seven days in a row across two weeks',
    shifts: createRun('2027-01-06', 7, '09:00-13:00'),
    expected: [`consecutiveDays ${TUESDAY} 7`],
  },
  { name: 'six days and 48 hours', shifts: createRun(MONDAY, 6, '09:00-17:00'), expected: [] },
  {
    name: '50 hours in a week',
    shifts: createRun(MONDAY, 5, '08:00-18:00'),
    expected: ['weeklyHours 2027-01-15 3000'],
  },
  {
    name: 'limits that are turned off',
    shifts: createRun(MONDAY, 7, '06:00-21:00'),
    settings: { minRestHours: 0, maxConsecutiveDays: 0, maxWeeklyHours: 0 },
    expected: [],
  },
  {
    name: 'hours over contract',
    shifts: createRun(MONDAY, 1, '09:00-17:30'),
    employee: { contractMinutes: 480 },
    expected: [`overContract ${MONDAY} 510`],
  },
  {
    name: 'hours within contract once the break is deducted',
    shifts: [createWork('Ana', MONDAY, '09:00-17:30'), createBreak('Ana', MONDAY, '13:00-13:30')],
    employee: { contractMinutes: 480 },
    expected: [],
  },
  {
    name: 'an unavailable weekday',
    shifts: createRun(MONDAY, 2, '09:00-17:00'),
    employee: { availability: { 1: 'unavailable' } },
    expected: [`unavailable ${MONDAY} 0`],
  },
  {
    name: 'work past the available hours',
    shifts: createRun(MONDAY, 2, '09:00-17:00'),
    employee: { availability: { 1: { start: '09:00', end: '17:00' }, 2: { start: '09:00', end: '15:00' } } },
    expected: [`unavailable ${TUESDAY} 0`],
  },
  {
    name: 'work on a requested day off',
    shifts: [...createRun(MONDAY, 2, '09:00-17:00'), createOff('Ana', TUESDAY, { status: 'pending' })],
    expected: [`requestedOff ${TUESDAY} 0`],
  },
  {
    name: 'a missing role',
    shifts: [createWork('Ana', MONDAY, '09:00-17:00', { roleId: 'senior' })],
    expected: [`wrongRole ${MONDAY} 0`],
  },
])('findings for $name', ({ shifts, employee, settings, expected }) => {
  expect(listFindings(shifts, employee, settings)).toEqual(expected);
});
