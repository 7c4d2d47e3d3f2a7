import fc from 'fast-check';

import {
  createBreak,
  createOff,
  createWork,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/support/seeds';
import { openTestStore, readAllRows } from '../../../../test/support/testStore';
import { previewEdit, undoEdit } from '../../../store/editThunks';
import { applyOperations } from './applyOperations';
import { reviewOperations } from './reviewOperations';

const EARLY = {
  id: 'early',
  name: 'Early',
  start: '06:00',
  end: '14:00',
  breakRange: { start: '10:00', end: '10:30' },
};
const DAY_SHIFT = createWork('Ana', MONDAY, '09:00-17:00', { id: 'day', note: 'Keys' });
const LUNCH_BREAK = createBreak('Ana', MONDAY, '13:00-13:30', { id: 'lunch' });
const MORNING_SHIFT = createWork('Ana', MONDAY, '08:00-12:00', { id: 'morning' });
const AFTERNOON_SHIFT = createWork('Ana', MONDAY, '14:00-18:00', { id: 'afternoon' });
const BEN_SHIFT = createWork('Ben', MONDAY, '12:00-20:00', { id: 'ben' });
const PENDING = { status: 'pending' };

function createOperation(action, name, date, fields) {
  const defaults = { start: null, end: null, otherEmployeeRef: null, otherEmployeeId: null, mode: null };
  return { action, employeeRef: name, employeeId: name, date, status: 'confirmed', ...defaults, ...fields };
}

function setShift(name, date, hours, fields) {
  const [start, end] = hours.split('-');
  return createOperation('set_shift', name, date, { start, end, ...fields });
}

const setBreak = (name, date, hours, fields) =>
  setShift(name, date, hours, { action: 'set_break', ...fields });
const setOff = (name, date, fields) => createOperation('set_off', name, date, fields);
const deleteShifts = (name, date, fields) => createOperation('delete', name, date, fields);
const reassignShift = (name, other, date, fields) =>
  createOperation('swap', name, date, {
    otherEmployeeRef: other,
    otherEmployeeId: other,
    mode: 'reassign',
    ...fields,
  });
const exchangeShifts = (name, other, date, fields) =>
  reassignShift(name, other, date, { mode: 'exchange', ...fields });
const moveDayShift = (date, hours, fields) => [
  deleteShifts('Ana', MONDAY, { targetShiftId: 'day', ...fields }),
  setShift('Ana', date, hours, { movedShiftId: 'day', ...fields }),
];

function openWithShifts(shifts) {
  const employees = ['Ana', 'Ben', 'Cleo', { name: 'Dana', archived: true }];
  return openTestStore({ employees, shifts, presets: [EARLY] });
}

/** `lines` are the stored shifts, with weekdays for dates: "Ana Mon work 09:00-17:00". */
async function commitOperations(shifts, operations) {
  const testStore = await openWithShifts(shifts);
  const plan = await testStore.commit(applyOperations(operations, 'command'));
  const lines = (await testStore.readShiftLines()).map((line) =>
    line.replace(MONDAY, 'Mon').replace(TUESDAY, 'Tue'),
  );
  return { ...testStore, plan, lines, reviews: reviewOperations(plan) };
}

/** Each case is [name, saved shifts, operations, expected lines], and holds in either order of clauses. */
function testCalendarCases(cases) {
  test.each(cases)('%s', async (_name, shifts, operations, expectedLines) => {
    expect((await commitOperations(shifts, operations)).lines).toEqual(expectedLines);
    expect((await commitOperations(shifts, [...operations].reverse())).lines).toEqual(expectedLines);
  });
}

const listRules = (findings) => findings.map(({ rule }) => rule);
const listIds = (shifts) => shifts.map(({ id }) => id);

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

describe('the review', () => {
  test('lists what an operation replaces, and the work that Replace or Add decides on', async () => {
    const { reviews } = await commitOperations(
      [MORNING_SHIFT, AFTERNOON_SHIFT],
      [setShift('Ana', MONDAY, '09:00-13:00', { placement: 'add' })],
    );
    expect(listIds(reviews[0].replaced)).toEqual(['morning']);
    expect(listIds(reviews[0].otherShifts)).toEqual(['afternoon']);
  });

  test.each([
    ['a swap without a shift', exchangeShifts('Ben', 'Cleo', MONDAY)],
    ['a delete without a shift', deleteShifts('Ben', MONDAY)],
    ['a shift that is already saved', setShift('Ana', MONDAY, '09:00-17:00')],
  ])('reports no effect for %s', async (_name, operation) => {
    const { reviews } = await commitOperations([DAY_SHIFT], [operation, setOff('Ana', TUESDAY)]);
    expect(reviews.map(({ hasEffect }) => hasEffect)).toEqual([false, true]);
  });

  test.each([
    ['overlap', [setShift('Cleo', MONDAY, '08:00-14:00'), setShift('Cleo', MONDAY, '12:00-20:00')]],
    ['overlap', [reassignShift('Ana', 'Ben', MONDAY)]],
    ['workOnDayOff', [setOff('Cleo', MONDAY), setShift('Cleo', MONDAY, '12:00-20:00')]],
    ['workOnDayOff', [setShift('Cleo', MONDAY, '12:00-20:00'), setOff('Cleo', MONDAY)]],
    ['tooLong', [setShift('Cleo', MONDAY, '19:00-11:01')]],
  ])(
    'puts the error %s on the operations that cause it, and nothing is written (%#)',
    async (rule, operations) => {
      const { reviews, lines } = await commitOperations(
        [DAY_SHIFT, BEN_SHIFT],
        [...operations, setOff('Ana', TUESDAY)],
      );
      expect(reviews.map(({ errors }) => listRules(errors))).toEqual([...operations.map(() => [rule]), []]);
      expect(lines).toEqual(['Ana Mon work 09:00-17:00', 'Ben Mon work 12:00-20:00']);
    },
  );

  test('refuses to confirm pending work that clashes with other work', async () => {
    const { reviews } = await commitOperations(
      [{ ...DAY_SHIFT, ...PENDING }, MORNING_SHIFT],
      [setShift('Ana', MONDAY, '09:00-17:00', { targetShiftId: 'day', placement: 'add' })],
    );
    expect(listRules(reviews[0].errors)).toEqual(['overlap']);
  });

  test.each([
    ['offRemovesShifts', setOff('Ana', MONDAY)],
    ['breakOutsideWork', setShift('Ana', MONDAY, '09:00-12:00')],
    ['shortRest', setShift('Ana', TUESDAY, '02:00-08:00')],
  ])('puts the warning %s on the operation that causes it', async (rule, operation) => {
    const { reviews } = await commitOperations([DAY_SHIFT, LUNCH_BREAK], [setOff('Ben', MONDAY), operation]);
    expect(reviews.map(({ warnings }) => listRules(warnings))).toEqual([[], [rule]]);
  });
});

describe('any request', () => {
  const SAVED_SHIFTS = [
    DAY_SHIFT,
    LUNCH_BREAK,
    BEN_SHIFT,
    createOff('Cleo', MONDAY),
    createWork('Ben', TUESDAY, '22:00-06:00'),
  ];
  const operationsArbitrary = fc
    .array(
      fc
        .tuple(
          fc.shuffledSubarray(['Ana', 'Ben', 'Cleo', 'Dana'], { minLength: 2, maxLength: 2 }),
          fc.constantFrom(MONDAY, TUESDAY, WEDNESDAY),
          fc.constantFrom('05:00-09:00', '08:00-16:00', '13:00-13:30', '21:00-07:00'),
          fc.constantFrom({}, PENDING, { placement: 'add' }, { targetShiftId: 'day' }),
        )
        .chain(([[name, other], date, hours, fields]) =>
          fc.constantFrom(
            [setShift(name, date, hours, fields)],
            [setShift(name, date, '06:00-14:00', { presetId: 'early', ...fields })],
            [setBreak(name, date, hours, fields)],
            [setOff(name, date, fields)],
            [deleteShifts(name, date, fields)],
            [reassignShift(name, other, date, fields)],
            [exchangeShifts(name, other, date, fields)],
            moveDayShift(date, hours, fields),
          ),
        ),
      { minLength: 1, maxLength: 6 },
    )
    .map((clauses) => clauses.flat());

  test('is refused with its error on a line, or is undone in one step', async () => {
    const { device, store, commit } = await openWithShifts(SAVED_SHIFTS);
    const rowsBefore = await readAllRows(device.sql);
    await fc.assert(
      fc.asyncProperty(operationsArbitrary, async (operations) => {
        const plan = await commit(applyOperations(operations, 'command'));
        const errorsOnLines = new Set(reviewOperations(plan).flatMap(({ errors }) => errors));
        expect(errorsOnLines.size).toBe(plan.errors.length);
        if (plan.errors.length === 0) await store.dispatch(undoEdit());
        expect(await readAllRows(device.sql)).toEqual(rowsBefore);
      }),
      { seed: 20270111, numRuns: 200 },
    );
  });
});
