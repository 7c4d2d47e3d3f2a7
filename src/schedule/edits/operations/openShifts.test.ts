import {
  commitOperations,
  DAY_SHIFT,
  listIds,
  reassignShift,
  setShift,
  testCalendarCases,
} from '../../../../test/support/operations';
import { createBreak, createOff, createWork, MONDAY } from '../../../../test/support/seeds';

const OPEN_SHIFT = createWork(null, MONDAY, '09:00-17:00', { id: 'open' });
const OPEN_BREAK = createBreak(null, MONDAY, '13:00-13:30');
const FILLS_OPEN_SHIFT = { targetShiftId: 'open' };
const BEN_LINES = ['Ben Mon work 09:00-17:00', 'Ben Mon break 13:00-13:30'];

testCalendarCases([
  [
    'new work fills the open shift that it names',
    [OPEN_SHIFT, OPEN_BREAK],
    [setShift('Ben', MONDAY, '09:00-17:00', FILLS_OPEN_SHIFT)],
    BEN_LINES,
  ],
  [
    'new work leaves an open shift that it does not name',
    [OPEN_SHIFT],
    [setShift('Ben', MONDAY, '09:00-17:00')],
    ['Ben Mon work 09:00-17:00', 'open Mon work 09:00-17:00'],
  ],
  [
    'cover for somebody who is off fills the open shift that it names',
    [createOff('Ana', MONDAY), OPEN_SHIFT, OPEN_BREAK],
    [reassignShift('Ana', 'Ben', MONDAY, FILLS_OPEN_SHIFT)],
    ['Ana Mon off', ...BEN_LINES],
  ],
  [
    'two people who name one open shift both get work',
    [OPEN_SHIFT],
    ['Ana', 'Ben'].map((name) => setShift(name, MONDAY, '09:00-17:00', FILLS_OPEN_SHIFT)),
    ['Ana Mon work 09:00-17:00', 'Ben Mon work 09:00-17:00'],
  ],
]);

test.each([
  ['work with its hours', [], setShift('Ben', MONDAY, '09:00-17:00'), ['open']],
  ['work with other hours', [], setShift('Ben', MONDAY, '10:00-18:00'), []],
  ['cover for somebody without work', [], reassignShift('Ana', 'Ben', MONDAY), ['open']],
  ['cover for somebody with work', [DAY_SHIFT], reassignShift('Ana', 'Ben', MONDAY), []],
])('the open shifts offered to %s', async (_name, shifts, operation, expectedIds) => {
  const { reviews } = await commitOperations([OPEN_SHIFT, ...shifts], [operation]);
  expect(listIds(reviews[0].openShifts)).toEqual(expectedIds);
});
