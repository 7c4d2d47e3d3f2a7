import {
  createBreak,
  createOff,
  createWork,
  MONDAY,
  NEXT_MONDAY,
  SUNDAY,
  TUESDAY,
} from '../../../test/support/seeds';
import { openTestStore } from '../../../test/support/testStore';
import { handOverBefore } from './handOver';
import { paintCell } from './paintCell';
import {
  addShift,
  confirmShift,
  copyShift,
  deleteShift,
  editShift,
  exchangeShifts,
  markDayOff,
  moveShift,
} from './shiftEdits';

const openWithShifts = (...shifts) => openTestStore({ employees: ['Ana', 'Ben'], shifts });
const listRules = (findings) => findings.map((finding) => finding.rule);

const DAY_SHIFT = createWork('Ana', MONDAY, '09:00-17:00', { id: 'day' });
const LUNCH_BREAK = createBreak('Ana', MONDAY, '13:00-13:30');
const NIGHT_SHIFT = createWork('Ana', MONDAY, '22:00-06:00', { id: 'night' });

describe('overlap', () => {
  test.each([
    [SUNDAY, '22:00-06:00', NEXT_MONDAY, '05:00-13:00', ['overlap']],
    [SUNDAY, '22:00-06:00', NEXT_MONDAY, '06:00-14:00', []],
    [NEXT_MONDAY, '05:00-13:00', SUNDAY, '22:00-06:00', ['overlap']],
    [MONDAY, '22:00-04:00', MONDAY, '02:00-08:00', []],
    [MONDAY, '15:00-00:00', TUESDAY, '00:00-08:00', []],
  ])('with %s %s saved, %s %s gives %j', async (savedDate, savedHours, date, hours, expectedRules) => {
    const { commit } = await openWithShifts(createWork('Ana', savedDate, savedHours));
    const plan = await commit(addShift(createWork('Ana', date, hours)));
    expect(listRules(plan.errors)).toEqual(expectedRules);
  });

  test('is checked against every shift of a split day', async () => {
    const { commit } = await openWithShifts(
      createWork('Ana', MONDAY, '08:00-12:00'),
      createWork('Ana', MONDAY, '14:00-18:00'),
    );
    const plan = await commit(addShift(createWork('Ana', MONDAY, '16:00-20:00')));
    expect(listRules(plan.errors)).toEqual(['overlap']);
  });

  test('is found in a week that is not loaded', async () => {
    const { commit } = await openWithShifts(createWork('Ana', '2028-06-05', '09:00-17:00'));
    const plan = await commit(addShift(createWork('Ana', '2028-06-05', '10:00-12:00')));
    expect(listRules(plan.errors)).toEqual(['overlap']);
  });

  test('with pending work writes nothing', async () => {
    const { commit, readShiftLines } = await openWithShifts({ ...DAY_SHIFT, status: 'pending' });
    await commit(addShift(createWork('Ana', MONDAY, '15:00-20:00')));
    expect(await readShiftLines()).toHaveLength(1);
  });

  test('does not occur between a shift and its own edit', async () => {
    const { commit, readShiftLines } = await openWithShifts(DAY_SHIFT);
    await commit(editShift(DAY_SHIFT, { start: '10:00' }));
    expect(await readShiftLines()).toEqual([`Ana ${MONDAY} work 10:00-17:00`]);
  });

  test('refuses to confirm a conflicting pending shift', async () => {
    const conflictingShift = createWork('Ana', MONDAY, '15:00-20:00', { id: 'conflict', status: 'pending' });
    const { commit } = await openWithShifts(DAY_SHIFT, conflictingShift);
    expect(listRules((await commit(confirmShift(conflictingShift))).errors)).toEqual(['overlap']);
  });
});

test.each([
  ['19:00-11:00', []],
  ['19:00-11:01', ['tooLong']],
  ['09:00-09:00', ['tooLong']],
])('the length limit for %s gives %j', async (hours, expectedRules) => {
  const { commit } = await openWithShifts();
  expect(listRules((await commit(addShift(createWork('Ana', MONDAY, hours)))).errors)).toEqual(expectedRules);
});

describe('a break', () => {
  test.each([MONDAY, TUESDAY])(
    'after midnight, entered under %s, belongs to the night shift',
    async (date) => {
      const { commit, readShiftLines } = await openWithShifts(NIGHT_SHIFT);
      await commit(addShift(createBreak('Ana', date, '02:00-02:30')));
      expect(await readShiftLines()).toContain(`Ana ${MONDAY} break 02:00-02:30`);
    },
  );

  test('outside work is saved as pending with a warning', async () => {
    const { commit, readShiftLines } = await openWithShifts(DAY_SHIFT);
    const plan = await commit(addShift(createBreak('Ana', MONDAY, '16:45-17:15')));
    expect(listRules(plan.warnings)).toEqual(['breakOutsideWork']);
    expect(await readShiftLines()).toContain(`Ana ${MONDAY} break 16:45-17:15 pending`);
  });

  test.each([
    [
      'moved',
      moveShift(DAY_SHIFT, { employeeId: 'Ben', date: TUESDAY }),
      [`Ben ${TUESDAY} break 13:00-13:30`],
    ],
    [
      'copied',
      copyShift(DAY_SHIFT, { employeeId: 'Ben', date: MONDAY }),
      [`Ana ${MONDAY} break 13:00-13:30`, `Ben ${MONDAY} break 13:00-13:30`],
    ],
    ['deleted', deleteShift(DAY_SHIFT), []],
    ['shortened', editShift(DAY_SHIFT, { end: '12:00' }), [`Ana ${MONDAY} break 13:00-13:30 pending`]],
  ])('follows a shift that is %s', async (_action, edit, expectedLines) => {
    const { commit, readShiftLines } = await openWithShifts(DAY_SHIFT, LUNCH_BREAK);
    await commit(edit);
    expect((await readShiftLines()).filter((line) => line.includes('break'))).toEqual(expectedLines);
  });

  test('stays with its own shift in an exchange of overlapping shifts', async () => {
    const lateShift = createWork('Ben', MONDAY, '12:00-20:00', { id: 'late' });
    const { commit, readShiftLines } = await openWithShifts(
      DAY_SHIFT,
      LUNCH_BREAK,
      lateShift,
      createBreak('Ben', MONDAY, '16:00-16:30'),
    );
    await commit(exchangeShifts(DAY_SHIFT, lateShift));
    expect(await readShiftLines()).toEqual([
      `Ana ${MONDAY} work 12:00-20:00`,
      `Ana ${MONDAY} break 16:00-16:30`,
      `Ben ${MONDAY} work 09:00-17:00`,
      `Ben ${MONDAY} break 13:00-13:30`,
    ]);
  });

  test('of two equal open shifts goes with only one of them', async () => {
    const openShift = { ...DAY_SHIFT, employeeId: null };
    const openBreak = { ...LUNCH_BREAK, employeeId: null };
    const { commit, readShiftLines } = await openWithShifts(
      openShift,
      openBreak,
      { ...openShift, id: 'second' },
      openBreak,
    );
    await commit(moveShift(openShift, { employeeId: 'Ben', date: MONDAY }));
    expect((await readShiftLines()).filter((line) => line.includes('break'))).toEqual([
      `Ben ${MONDAY} break 13:00-13:30`,
      `open ${MONDAY} break 13:00-13:30`,
    ]);
  });
});

describe('a day off', () => {
  test('removes that day’s work and breaks after a prompt', async () => {
    const { commit, readShiftLines } = await openWithShifts(DAY_SHIFT, LUNCH_BREAK);
    const plan = await commit(markDayOff(DAY_SHIFT));
    expect(listRules(plan.prompts)).toEqual(['offRemovesShifts']);
    expect(await readShiftLines()).toEqual([`Ana ${MONDAY} off`]);
  });

  test('leaves the previous night alone', async () => {
    const { commit, readShiftLines } = await openWithShifts(NIGHT_SHIFT);
    await commit(addShift(createOff('Ana', TUESDAY)));
    expect(await readShiftLines()).toEqual([`Ana ${MONDAY} work 22:00-06:00`, `Ana ${TUESDAY} off`]);
  });

  test('is replaced by work after a prompt', async () => {
    const { commit, readShiftLines } = await openWithShifts(createOff('Ana', MONDAY));
    const plan = await commit(addShift(createWork('Ana', MONDAY, '09:00-17:00')));
    expect(listRules(plan.prompts)).toEqual(['workReplacesOff']);
    expect(await readShiftLines()).toEqual([`Ana ${MONDAY} work 09:00-17:00`]);
  });

  test('entered twice is one row', async () => {
    const { commit, readShiftLines } = await openWithShifts(createOff('Ana', MONDAY));
    await commit(addShift(createOff('Ana', MONDAY)));
    expect(await readShiftLines()).toEqual([`Ana ${MONDAY} off`]);
  });

  test('that is pending removes nothing until it is confirmed', async () => {
    const { commit, readShiftLines } = await openWithShifts(DAY_SHIFT);
    const { result: dayOff } = await commit(addShift(createOff('Ana', MONDAY, { status: 'pending' })));
    expect(await readShiftLines()).toHaveLength(2);
    await commit(confirmShift(dayOff));
    expect(await readShiftLines()).toEqual([`Ana ${MONDAY} off`]);
  });

  test('with cover hands the shift over first', async () => {
    const { commit, readShiftLines } = await openWithShifts(DAY_SHIFT);
    await commit(handOverBefore(markDayOff(DAY_SHIFT), [DAY_SHIFT], 'Ben'));
    expect(await readShiftLines()).toEqual([`Ana ${MONDAY} off`, `Ben ${MONDAY} work 09:00-17:00`]);
  });
});

describe('painting', () => {
  const EARLY_BRUSH = { start: '06:00', end: '14:00', breakRange: { start: '10:00', end: '10:30' } };

  test.each([
    [EARLY_BRUSH, [`Ana ${MONDAY} work 06:00-14:00`, `Ana ${MONDAY} break 10:00-10:30`]],
    ['off', [`Ana ${MONDAY} off`]],
    ['eraser', []],
  ])('with %j replaces the cell’s content', async (brush, expectedLines) => {
    const { commit, readShiftLines } = await openWithShifts(DAY_SHIFT, LUNCH_BREAK);
    await commit(paintCell(DAY_SHIFT, brush));
    expect(await readShiftLines()).toEqual(expectedLines);
  });

  test('keeps the id and note of the shift that it replaces', async () => {
    const { commit, readShift } = await openWithShifts({ ...DAY_SHIFT, note: 'Keys' });
    await commit(paintCell(DAY_SHIFT, EARLY_BRUSH));
    expect(await readShift('day')).toMatchObject({ start: '06:00', note: 'Keys' });
  });
});

test('a night takes over a break that was entered earlier under its second date', async () => {
  const { commit, readShiftLines } = await openWithShifts(
    createBreak('Ana', TUESDAY, '02:00-02:30', { status: 'pending' }),
  );
  await commit(addShift(NIGHT_SHIFT));
  expect(await readShiftLines()).toEqual([
    `Ana ${MONDAY} work 22:00-06:00`,
    `Ana ${MONDAY} break 02:00-02:30 pending`,
  ]);
});
