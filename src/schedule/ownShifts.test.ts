import {
  createBreak,
  createOff,
  createWork,
  MONDAY,
  NEXT_MONDAY,
  SUNDAY_10,
  TUESDAY,
} from '../../test/support/seeds';
import { findNextWork, listOwnChanges, listUpcomingWeeks } from './ownShifts';

const DAY_SHIFT = createWork('Ana', MONDAY, '09:00-17:00');
const LUNCH_BREAK = createBreak('Ana', MONDAY, '13:00-13:30');

test.each([
  ['05:59', SUNDAY_10],
  ['06:00', MONDAY],
  ['17:00', undefined],
])('at %s on Monday the next work is that of %s', (time, expectedDate) => {
  const shifts = [DAY_SHIFT, createOff('Ana', TUESDAY), createWork('Ana', SUNDAY_10, '22:00-06:00')];
  expect(findNextWork(shifts, new Date(`${MONDAY}T${time}`))?.date).toBe(expectedDate);
});

test('a week lists what is to come and totals all of its days, less breaks', () => {
  const dayOff = createOff('Ana', TUESDAY);
  const laterWork = createWork('Ana', NEXT_MONDAY, '09:00-12:00');
  expect(
    listUpcomingWeeks([laterWork, dayOff, LUNCH_BREAK, DAY_SHIFT], new Date(`${TUESDAY}T12:00`), 'mon'),
  ).toEqual([
    { firstDate: MONDAY, shifts: [dayOff], paidMinutes: 450 },
    { firstDate: NEXT_MONDAY, shifts: [laterWork], paidMinutes: 180 },
  ]);
});

test.each([
  ['Ana', ['removed work']],
  ['Ben', ['added work']],
  ['Carl', []],
])('when Ben takes over Ana’s shift and its break, %s sees %j', (employeeId, expected) => {
  const changes = [DAY_SHIFT, LUNCH_BREAK].map((before) => ({
    before,
    after: { ...before, employeeId: 'Ben' },
  }));
  expect(listOwnChanges({ changes }, employeeId).map(({ type, shift }) => `${type} ${shift.kind}`)).toEqual(
    expected,
  );
});

test.each([
  ['a day off', createOff('Ana', MONDAY)],
  ['a swapped shift', createWork('Ana', MONDAY, '12:00-20:00')],
])('work that is replaced by %s is one change', (_name, after) => {
  const changes = [
    { before: DAY_SHIFT, after: { ...DAY_SHIFT, employeeId: 'Ben' } },
    { before: null, after },
  ];
  expect(listOwnChanges({ changes }, 'Ana')).toMatchObject([{ type: 'changed', before: DAY_SHIFT, after }]);
});
