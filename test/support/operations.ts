import { applyOperations } from '../../src/schedule/edits/operations/applyOperations';
import { reviewOperations } from '../../src/schedule/edits/operations/reviewOperations';
import { createBreak, createWork, MONDAY, TUESDAY } from './seeds';
import { openTestStore } from './testStore';

const EARLY = {
  id: 'early',
  name: 'Early',
  start: '06:00',
  end: '14:00',
  breakRange: { start: '10:00', end: '10:30' },
};
export const DAY_SHIFT = createWork('Ana', MONDAY, '09:00-17:00', { id: 'day', note: 'Keys' });
export const LUNCH_BREAK = createBreak('Ana', MONDAY, '13:00-13:30', { id: 'lunch' });
export const MORNING_SHIFT = createWork('Ana', MONDAY, '08:00-12:00', { id: 'morning' });
export const AFTERNOON_SHIFT = createWork('Ana', MONDAY, '14:00-18:00', { id: 'afternoon' });
export const BEN_SHIFT = createWork('Ben', MONDAY, '12:00-20:00', { id: 'ben' });
export const PENDING = { status: 'pending' };

function createOperation(action, name, date, fields) {
  const defaults = { start: null, end: null, otherEmployeeRef: null, otherEmployeeId: null, mode: null };
  return { action, employeeRef: name, employeeId: name, date, status: 'confirmed', ...defaults, ...fields };
}

export function setShift(name, date, hours, fields) {
  const [start, end] = hours.split('-');
  return createOperation('set_shift', name, date, { start, end, ...fields });
}

export const setBreak = (name, date, hours, fields) =>
  setShift(name, date, hours, { action: 'set_break', ...fields });
export const setOff = (name, date, fields) => createOperation('set_off', name, date, fields);
export const deleteShifts = (name, date, fields) => createOperation('delete', name, date, fields);
export const reassignShift = (name, other, date, fields) =>
  createOperation('swap', name, date, {
    otherEmployeeRef: other,
    otherEmployeeId: other,
    mode: 'reassign',
    ...fields,
  });
export const exchangeShifts = (name, other, date, fields) =>
  reassignShift(name, other, date, { mode: 'exchange', ...fields });
export const moveDayShift = (date, hours, fields) => [
  deleteShifts('Ana', MONDAY, { targetShiftId: 'day', ...fields }),
  setShift('Ana', date, hours, { movedShiftId: 'day', ...fields }),
];

export function openWithShifts(shifts) {
  const employees = ['Ana', 'Ben', 'Cleo', { name: 'Dana', archived: true }];
  return openTestStore({ employees, shifts, presets: [EARLY] });
}

/** `lines` are the stored shifts, with weekdays for dates: "Ana Mon work 09:00-17:00". */
export async function commitOperations(shifts, operations) {
  const testStore = await openWithShifts(shifts);
  const plan = await testStore.commit(applyOperations(operations, 'command'));
  const lines = (await testStore.readShiftLines()).map((line) =>
    line.replace(MONDAY, 'Mon').replace(TUESDAY, 'Tue'),
  );
  return { ...testStore, plan, lines, reviews: reviewOperations(plan) };
}

/** Each case is [name, saved shifts, operations, expected lines], and holds in either order of clauses. */
export function testCalendarCases(cases) {
  test.each(cases)('%s', async (_name, shifts, operations, expectedLines) => {
    expect((await commitOperations(shifts, operations)).lines).toEqual(expectedLines);
    expect((await commitOperations(shifts, [...operations].reverse())).lines).toEqual(expectedLines);
  });
}

export const listRules = (findings) => findings.map(({ rule }) => rule);
export const listIds = (shifts) => shifts.map(({ id }) => id);
