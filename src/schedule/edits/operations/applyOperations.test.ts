import {
  AFTERNOON_SHIFT,
  BEN_SHIFT,
  commitOperations,
  DAY_SHIFT,
  deleteShifts,
  exchangeShifts,
  LUNCH_BREAK,
  MORNING_SHIFT,
  openWithShifts,
  PENDING,
  reassignShift,
  setOff,
  setShift,
  testCalendarCases,
} from '../../../../test/support/operations';
import { createBreak, createOff, createWork, MONDAY, TUESDAY } from '../../../../test/support/seeds';
import { readAllRows } from '../../../../test/support/testStore';
import { previewEdit } from '../../../store/editThunks';
import { applyOperations } from './applyOperations';

describe('set_off', () => {
  testCalendarCases([
    [
      'removes that day’s work and breaks',
      [DAY_SHIFT, LUNCH_BREAK],
      [setOff('Ana', MONDAY)],
      ['Ana Mon off'],
    ],
    [
      'leaves the previous night alone',
      [createWork('Ana', MONDAY, '22:00-06:00')],
      [setOff('Ana', TUESDAY)],
      ['Ana Mon work 22:00-06:00', 'Ana Tue off'],
    ],
    ['is one row when it is set twice', [createOff('Ana', MONDAY)], [setOff('Ana', MONDAY)], ['Ana Mon off']],
    [
      'removes nothing while it is pending',
      [DAY_SHIFT],
      [setOff('Ana', MONDAY, PENDING)],
      ['Ana Mon off pending', 'Ana Mon work 09:00-17:00'],
    ],
    [
      'removes the work once it is confirmed',
      [DAY_SHIFT, createOff('Ana', MONDAY, { id: 'off', ...PENDING })],
      [setOff('Ana', MONDAY, { targetShiftId: 'off' })],
      ['Ana Mon off'],
    ],
    [
      'hands the work to the chosen cover',
      [DAY_SHIFT],
      [setOff('Ana', MONDAY, { coverEmployeeId: 'Ben' })],
      ['Ana Mon off', 'Ben Mon work 09:00-17:00'],
    ],
    [
      'leaves the work as an open shift when the cover is null',
      [DAY_SHIFT],
      [setOff('Ana', MONDAY, { coverEmployeeId: null })],
      ['Ana Mon off', 'open Mon work 09:00-17:00'],
    ],
  ]);
});

describe('delete', () => {
  testCalendarCases([
    [
      'removes the shift with its breaks',
      [DAY_SHIFT, LUNCH_BREAK],
      [deleteShifts('Ana', MONDAY, { targetShiftId: 'day' })],
      [],
    ],
    [
      'leaves the day’s other shift',
      [MORNING_SHIFT, AFTERNOON_SHIFT],
      [deleteShifts('Ana', MONDAY, { targetShiftId: 'morning' })],
      ['Ana Mon work 14:00-18:00'],
    ],
    [
      'clears the whole day without a target',
      [MORNING_SHIFT, AFTERNOON_SHIFT, LUNCH_BREAK],
      [deleteShifts('Ana', MONDAY)],
      [],
    ],
    [
      'only marks the shift pending when it is tentative',
      [DAY_SHIFT, LUNCH_BREAK],
      [deleteShifts('Ana', MONDAY, PENDING)],
      ['Ana Mon work 09:00-17:00 pending', 'Ana Mon break 13:00-13:30'],
    ],
    [
      'leaves a shift that the request sets',
      [DAY_SHIFT],
      [setShift('Ana', MONDAY, '18:00-22:00'), deleteShifts('Ana', MONDAY)],
      ['Ana Mon work 18:00-22:00'],
    ],
    [
      'leaves a shift that the person receives',
      [DAY_SHIFT, BEN_SHIFT],
      [reassignShift('Ana', 'Ben', MONDAY), deleteShifts('Ben', MONDAY)],
      ['Ben Mon work 09:00-17:00'],
    ],
    [
      'leaves a shift that the person hands over',
      [DAY_SHIFT],
      [deleteShifts('Ana', MONDAY, { targetShiftId: 'day' }), reassignShift('Ana', 'Ben', MONDAY)],
      ['Ben Mon work 09:00-17:00'],
    ],
  ]);
});

describe('swap', () => {
  const extendDayShiftForBen = setShift('Ben', MONDAY, '09:00-20:00', {
    targetShiftId: 'day',
    placement: 'add',
  });
  testCalendarCases([
    [
      'an exchange takes each break with its own shift',
      [DAY_SHIFT, LUNCH_BREAK, BEN_SHIFT, createBreak('Ben', MONDAY, '16:00-16:30')],
      [exchangeShifts('Ana', 'Ben', MONDAY)],
      [
        'Ana Mon work 12:00-20:00',
        'Ana Mon break 16:00-16:30',
        'Ben Mon work 09:00-17:00',
        'Ben Mon break 13:00-13:30',
      ],
    ],
    [
      'an exchange with someone who is free reassigns',
      [DAY_SHIFT],
      [exchangeShifts('Ben', 'Ana', MONDAY)],
      ['Ben Mon work 09:00-17:00'],
    ],
    [
      'an exchange that is said twice happens once',
      [DAY_SHIFT, BEN_SHIFT],
      [exchangeShifts('Ana', 'Ben', MONDAY), exchangeShifts('Ben', 'Ana', MONDAY)],
      ['Ana Mon work 12:00-20:00', 'Ben Mon work 09:00-17:00'],
    ],
    [
      'a reassign takes only the chosen shift',
      [MORNING_SHIFT, AFTERNOON_SHIFT],
      [reassignShift('Ana', 'Ben', MONDAY, { targetShiftId: 'afternoon' })],
      ['Ana Mon work 08:00-12:00', 'Ben Mon work 14:00-18:00'],
    ],
    [
      'a tentative reassign leaves the shift pending',
      [DAY_SHIFT],
      [reassignShift('Ana', 'Ben', MONDAY, PENDING)],
      ['Ben Mon work 09:00-17:00 pending'],
    ],
    [
      'the shift is handed over before Off clears the day',
      [DAY_SHIFT, LUNCH_BREAK],
      [setOff('Ana', MONDAY), reassignShift('Ana', 'Ben', MONDAY)],
      ['Ana Mon off', 'Ben Mon work 09:00-17:00', 'Ben Mon break 13:00-13:30'],
    ],
    [
      'a trade across days is two reassigns',
      [DAY_SHIFT, createWork('Ben', TUESDAY, '12:00-20:00')],
      [reassignShift('Ana', 'Ben', MONDAY), reassignShift('Ben', 'Ana', TUESDAY)],
      ['Ana Tue work 12:00-20:00', 'Ben Mon work 09:00-17:00'],
    ],
    [
      'a chain of covers moves each shift once',
      [DAY_SHIFT, BEN_SHIFT],
      [reassignShift('Ana', 'Ben', MONDAY), reassignShift('Ben', 'Cleo', MONDAY)],
      ['Ben Mon work 09:00-17:00', 'Cleo Mon work 12:00-20:00'],
    ],
    [
      'a received shift can be extended',
      [DAY_SHIFT],
      [reassignShift('Ana', 'Ben', MONDAY), extendDayShiftForBen],
      ['Ben Mon work 09:00-20:00'],
    ],
    [
      'an extension without its swap leaves the owner’s shift alone',
      [DAY_SHIFT],
      [extendDayShiftForBen],
      ['Ana Mon work 09:00-17:00', 'Ben Mon work 09:00-20:00'],
    ],
    [
      'a received shift stays beside another of the request',
      [DAY_SHIFT],
      [reassignShift('Ana', 'Ben', MONDAY), setShift('Ben', MONDAY, '18:00-22:00')],
      ['Ben Mon work 09:00-17:00', 'Ben Mon work 18:00-22:00'],
    ],
  ]);
});

describe('people', () => {
  const setShiftForCarl = setShift('carl', MONDAY, '08:00-16:00', { employeeId: null });

  test('an unknown person who is named twice is created once', async () => {
    const { plan, lines } = await commitOperations(
      [createWork('Ana', TUESDAY, '09:00-17:00')],
      [setShiftForCarl, reassignShift('Ana', 'Carl', TUESDAY, { otherEmployeeId: null })],
    );
    expect(plan.changes.employees).toHaveLength(1);
    expect(lines).toEqual(['Carl Mon work 08:00-16:00', 'Carl Tue work 09:00-17:00']);
  });

  test('an archived person is restored', async () => {
    const { plan } = await commitOperations([], [setOff('Dana', MONDAY)]);
    expect(plan.changes.employees).toMatchObject([{ after: { id: 'Dana', archived: false } }]);
  });

  test('a preview creates and restores nobody', async () => {
    const { device, store } = await openWithShifts([]);
    const rowsBefore = await readAllRows(device.sql);
    await store.dispatch(previewEdit(applyOperations([setShiftForCarl, setOff('Dana', MONDAY)], 'command')));
    expect(await readAllRows(device.sql)).toEqual(rowsBefore);
  });
});
