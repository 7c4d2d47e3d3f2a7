import {
  AFTERNOON_SHIFT,
  commitOperations,
  DAY_SHIFT,
  deleteShifts,
  listIds,
  LUNCH_BREAK,
  MORNING_SHIFT,
  moveDayShift,
  PENDING,
  setBreak,
  setShift,
  testCalendarCases,
} from '../../../../test/support/operations';
import { createBreak, createOff, createWork, MONDAY, TUESDAY } from '../../../../test/support/seeds';

describe('set_shift', () => {
  testCalendarCases([
    [
      'replaces every shift that it overlaps',
      [MORNING_SHIFT, AFTERNOON_SHIFT],
      [setShift('Ana', MONDAY, '10:00-16:00', { placement: 'add' })],
      ['Ana Mon work 10:00-16:00'],
    ],
    [
      'replaces other work of that day by default',
      [MORNING_SHIFT],
      [setShift('Ana', MONDAY, '18:00-22:00')],
      ['Ana Mon work 18:00-22:00'],
    ],
    [
      'keeps other work with placement add',
      [MORNING_SHIFT],
      [setShift('Ana', MONDAY, '18:00-22:00', { placement: 'add' })],
      ['Ana Mon work 08:00-12:00', 'Ana Mon work 18:00-22:00'],
    ],
    [
      'never replaces a shift of the same request',
      [DAY_SHIFT],
      [setShift('Ana', MONDAY, '08:00-12:00'), setShift('Ana', MONDAY, '16:00-20:00')],
      ['Ana Mon work 08:00-12:00', 'Ana Mon work 16:00-20:00'],
    ],
    [
      'keeps a pending status when one end changes',
      [{ ...DAY_SHIFT, ...PENDING }],
      [setShift('Ana', MONDAY, '09:00-20:00', { targetShiftId: 'day', keepsStatus: true })],
      ['Ana Mon work 09:00-20:00 pending'],
    ],
    [
      'confirms its target',
      [{ ...DAY_SHIFT, ...PENDING }],
      [setShift('Ana', MONDAY, '09:00-17:00', { targetShiftId: 'day' })],
      ['Ana Mon work 09:00-17:00'],
    ],
    [
      'leaves a tentative change pending',
      [DAY_SHIFT],
      [setShift('Ana', MONDAY, '10:00-18:00', PENDING)],
      ['Ana Mon work 10:00-18:00 pending'],
    ],
    [
      'replaces a day off',
      [createOff('Ana', MONDAY)],
      [setShift('Ana', MONDAY, '10:00-18:00')],
      ['Ana Mon work 10:00-18:00'],
    ],
    [
      'turns a break outside the shortened shift pending',
      [DAY_SHIFT, LUNCH_BREAK],
      [setShift('Ana', MONDAY, '09:00-12:00')],
      ['Ana Mon work 09:00-12:00', 'Ana Mon break 13:00-13:30 pending'],
    ],
  ]);

  test('keeps the id and the note of the work that it replaces', async () => {
    const { readShift } = await commitOperations([DAY_SHIFT], [setShift('Ana', MONDAY, '10:00-18:00')]);
    expect(await readShift('day')).toMatchObject({ start: '10:00', end: '18:00', note: 'Keys' });
  });

  test('keeps both ids when two new shifts overlap two saved ones', async () => {
    const { reviews } = await commitOperations(
      [MORNING_SHIFT, AFTERNOON_SHIFT],
      [setShift('Ana', MONDAY, '09:00-15:00'), setShift('Ana', MONDAY, '16:00-20:00')],
    );
    expect(reviews.map(({ written }) => listIds(written))).toEqual([['morning'], ['afternoon']]);
  });

  test('records the source and the command', async () => {
    const { readShift } = await commitOperations([DAY_SHIFT], [setShift('Ana', MONDAY, '22:00-06:00')]);
    expect(await readShift('day')).toMatchObject({ source: 'ai', commandId: 'command' });
  });

  test('writes a note from the form', async () => {
    const { readShift } = await commitOperations(
      [DAY_SHIFT],
      [setShift('Ana', MONDAY, '09:00-17:00', { note: 'Till' })],
    );
    expect((await readShift('day')).note).toBe('Till');
  });
});

describe('breaks', () => {
  const setEarly = setShift('Ana', MONDAY, '06:00-14:00', { presetId: 'early' });
  testCalendarCases([
    ['a preset brings its break', [], [setEarly], ['Ana Mon work 06:00-14:00', 'Ana Mon break 10:00-10:30']],
    [
      'a preset’s break replaces the earlier ones',
      [DAY_SHIFT, LUNCH_BREAK, createBreak('Ana', MONDAY, '15:00-15:15')],
      [setEarly],
      ['Ana Mon work 06:00-14:00', 'Ana Mon break 10:00-10:30'],
    ],
    [
      'a requested break replaces the preset’s',
      [],
      [setEarly, setBreak('Ana', MONDAY, '11:00-11:30')],
      ['Ana Mon work 06:00-14:00', 'Ana Mon break 11:00-11:30'],
    ],
    [
      'a break replaces the one that it overlaps',
      [DAY_SHIFT, LUNCH_BREAK],
      [setBreak('Ana', MONDAY, '13:00-14:00')],
      ['Ana Mon work 09:00-17:00', 'Ana Mon break 13:00-14:00'],
    ],
    [
      'a break is added beside the others by default',
      [DAY_SHIFT, LUNCH_BREAK],
      [setBreak('Ana', MONDAY, '15:00-15:15')],
      ['Ana Mon work 09:00-17:00', 'Ana Mon break 13:00-13:30', 'Ana Mon break 15:00-15:15'],
    ],
    [
      'a break outside work is pending',
      [],
      [setBreak('Ana', MONDAY, '13:00-13:30')],
      ['Ana Mon break 13:00-13:30 pending'],
    ],
    [
      'a break after midnight replaces the one in the previous night',
      [createWork('Ana', MONDAY, '22:00-06:00'), createBreak('Ana', MONDAY, '02:00-02:30')],
      [setBreak('Ana', TUESDAY, '02:00-03:00')],
      ['Ana Mon work 22:00-06:00', 'Ana Mon break 02:00-03:00'],
    ],
  ]);
});

describe('a move', () => {
  const tuesdayShift = createWork('Ana', TUESDAY, '12:00-20:00', { id: 'tuesday' });
  const tuesdayBreak = createBreak('Ana', TUESDAY, '16:00-16:30');
  testCalendarCases([
    [
      'takes the breaks along',
      [DAY_SHIFT, LUNCH_BREAK],
      moveDayShift(TUESDAY, '10:00-16:00'),
      ['Ana Tue work 10:00-16:00', 'Ana Tue break 13:00-13:30'],
    ],
    [
      'replaces the work at its destination',
      [DAY_SHIFT, LUNCH_BREAK, tuesdayShift, tuesdayBreak],
      moveDayShift(TUESDAY, '09:00-17:00'),
      ['Ana Tue work 09:00-17:00', 'Ana Tue break 13:00-13:30'],
    ],
    [
      'keeps a pending status',
      [{ ...DAY_SHIFT, ...PENDING }],
      moveDayShift(TUESDAY, '09:00-17:00'),
      ['Ana Tue work 09:00-17:00 pending'],
    ],
    [
      'leaves both days pending when it is tentative',
      [DAY_SHIFT, LUNCH_BREAK],
      moveDayShift(TUESDAY, '09:00-17:00', PENDING),
      [
        'Ana Mon work 09:00-17:00 pending',
        'Ana Mon break 13:00-13:30',
        'Ana Tue work 09:00-17:00 pending',
        'Ana Tue break 13:00-13:30',
      ],
    ],
    [
      'can cross another move',
      [DAY_SHIFT, LUNCH_BREAK, tuesdayShift, tuesdayBreak],
      [
        ...moveDayShift(TUESDAY, '09:00-17:00'),
        deleteShifts('Ana', TUESDAY, { targetShiftId: 'tuesday' }),
        setShift('Ana', MONDAY, '12:00-20:00', { movedShiftId: 'tuesday' }),
      ],
      [
        'Ana Mon work 12:00-20:00',
        'Ana Mon break 16:00-16:30',
        'Ana Tue work 09:00-17:00',
        'Ana Tue break 13:00-13:30',
      ],
    ],
  ]);

  test('keeps the id and the note', async () => {
    const { readShift } = await commitOperations([DAY_SHIFT], moveDayShift(TUESDAY, '09:00-17:00'));
    expect(await readShift('day')).toMatchObject({ date: TUESDAY, note: 'Keys' });
  });
});
