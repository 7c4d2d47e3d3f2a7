import { createRoster, SECOND_EXPORT } from '../../../test/support/rosterJson';
import { exportRoster, openImportingStore } from '../../../test/support/rosters';
import {
  createBreak,
  createOff,
  createWork,
  MONDAY,
  NEXT_MONDAY,
  SUNDAY,
  SUNDAY_10,
  TUESDAY,
} from '../../../test/support/seeds';
import { addShift, editShift } from '../edits/shiftEdits';

const ANA_MONDAY = createWork('Ana', MONDAY, '09:00-17:00');
const BEN_MONDAY = createWork('Ben', MONDAY, '12:00-20:00');
const ANA_MONDAY_LINE = `Ana ${MONDAY} work 09:00-17:00`;

const openWithShifts = (...shifts) => openImportingStore({ employees: ['Ana', 'Ben', 'Zoe'], shifts });
const createNewerRoster = (shifts, fields) => createRoster(shifts, { exportedAt: SECOND_EXPORT, ...fields });

async function openAfterImport(shifts, fields) {
  const receiver = await openImportingStore();
  await receiver.merge(createRoster(shifts, fields));
  return receiver;
}

describe.each(['merge', 'replace'])('%s', (mode) => {
  test('a re-sent swap is two changes and no conflict', async () => {
    const receiver = await openAfterImport([ANA_MONDAY, BEN_MONDAY]);
    const swappedShifts = [
      { ...ANA_MONDAY, employeeId: 'Ben' },
      { ...BEN_MONDAY, employeeId: 'Ana' },
    ];
    expect(await receiver[mode](createNewerRoster(swappedShifts))).toEqual({ changed: 2 });
    expect(await receiver.readShiftLines()).toEqual([
      `Ana ${MONDAY} work 12:00-20:00`,
      `Ben ${MONDAY} work 09:00-17:00`,
    ]);
  });

  test('an equal shift under another id is no conflict', async () => {
    const receiver = await openWithShifts(ANA_MONDAY);
    expect(await receiver[mode](createRoster([ANA_MONDAY]))).toEqual({ unchanged: 1 });
    expect(await receiver.readShiftLines()).toEqual([ANA_MONDAY_LINE]);
  });

  test('an equal shift under another id follows the sender’s later changes', async () => {
    const receiver = await openWithShifts(ANA_MONDAY);
    await receiver[mode](createRoster([ANA_MONDAY]));
    expect(await receiver[mode](createNewerRoster([{ ...ANA_MONDAY, end: '18:00' }]))).toEqual({
      changed: 1,
    });
  });

  test('a shift that moved to another week is updated by id', async () => {
    const receiver = await openAfterImport([ANA_MONDAY]);
    await receiver[mode](
      createNewerRoster([{ ...ANA_MONDAY, date: '2027-06-08' }], { weekStart: '2027-06-07' }),
    );
    expect(await receiver.readShiftLines()).toEqual(['Ana 2027-06-08 work 09:00-17:00']);
  });

  test('a shift that the sender removed goes, even with its person', async () => {
    const receiver = await openAfterImport([ANA_MONDAY, BEN_MONDAY]);
    expect(await receiver[mode](createNewerRoster([ANA_MONDAY], { employees: ['Ana'] }))).toEqual({
      unchanged: 1,
      removed: 1,
    });
    expect(await receiver.readShiftLines()).toEqual([ANA_MONDAY_LINE]);
  });

  test('the sender’s own file changes no shift', async () => {
    const sender = await openWithShifts(
      { ...ANA_MONDAY, note: 'Keys' },
      createWork(null, MONDAY, '09:00-17:00'),
    );
    const { shifts } = await sender.readAllRows();
    await sender[mode](await exportRoster(sender));
    expect((await sender.readAllRows()).shifts).toEqual(shifts);
  });

  test.each([
    [
      'two overlapping shifts',
      [createWork('Ana', MONDAY, '15:00-20:00'), ANA_MONDAY],
      [ANA_MONDAY_LINE, `Ana ${MONDAY} work 15:00-20:00 pending`],
    ],
    [
      'an Off beside work',
      [createOff('Ana', MONDAY), ANA_MONDAY],
      [`Ana ${MONDAY} off pending`, ANA_MONDAY_LINE],
    ],
    [
      'one Off twice',
      [createOff('Ana', MONDAY, { status: 'pending' }), createOff('Ana', MONDAY)],
      [`Ana ${MONDAY} off`],
    ],
    [
      'a break outside work',
      [createBreak('Ana', MONDAY, '13:00-13:30')],
      [`Ana ${MONDAY} break 13:00-13:30 pending`],
    ],
    [
      'a night’s break under the next date',
      [createWork('Ana', MONDAY, '22:00-06:00'), createBreak('Ana', TUESDAY, '02:00-02:30')],
      [`Ana ${MONDAY} work 22:00-06:00`, `Ana ${MONDAY} break 02:00-02:30`],
    ],
  ])('a file that holds %s follows the schedule’s rules', async (_description, shifts, expectedLines) => {
    const receiver = await openImportingStore();
    await receiver[mode](createRoster(shifts));
    expect(await receiver.readShiftLines()).toEqual(expectedLines);
  });

  test.each([
    [SUNDAY_10, '22:00-06:00', MONDAY, '05:00-13:00', { conflicting: 1 }],
    [SUNDAY_10, '22:00-06:00', MONDAY, '06:00-14:00', { new: 1 }],
    [NEXT_MONDAY, '05:00-13:00', SUNDAY, '22:00-06:00', { conflicting: 1 }],
  ])(
    'with %s %s saved outside the week, %s %s gives %j',
    async (savedDate, savedHours, date, hours, expected) => {
      const receiver = await openWithShifts(createWork('Ana', savedDate, savedHours));
      expect(await receiver[mode](createRoster([createWork('Ana', date, hours)]))).toEqual(expected);
    },
  );
});

describe('Replace', () => {
  const ZOE_MONDAY = { ...ANA_MONDAY, employeeId: 'Zoe' };

  test('covers the file’s people, with or without shifts in it', async () => {
    const receiver = await openWithShifts(createWork('Ana', MONDAY, '08:00-12:00'), BEN_MONDAY);
    expect(await receiver.replace(createRoster([ANA_MONDAY]))).toEqual({ new: 1, removed: 2 });
    expect(await receiver.readShiftLines()).toEqual([ANA_MONDAY_LINE]);
  });

  test('covers seven days from the file’s weekStart, whatever the receiver’s', async () => {
    const receiver = await openWithShifts(
      { ...ANA_MONDAY, date: SUNDAY_10 },
      { ...ANA_MONDAY, date: SUNDAY },
    );
    await receiver.replace(createRoster([], { weekStart: SUNDAY_10 }));
    expect(await receiver.readShiftLines()).toEqual([`Ana ${SUNDAY} work 09:00-17:00`]);
  });

  test('reports other people’s shifts, and keeps them by default', async () => {
    const { replace } = await (await openWithShifts(ZOE_MONDAY)).compare(createRoster([]));
    expect(replace).toMatchObject({ otherShifts: [{ employeeId: 'Zoe' }], differences: [] });
  });

  test('removes other people’s shifts on request', async () => {
    const receiver = await openWithShifts(ZOE_MONDAY);
    await receiver.replace(createRoster([]), { removesOtherShifts: true });
    expect(await receiver.readShiftLines()).toEqual([]);
  });
});

describe('Merge', () => {
  test.each([
    [
      'work against work',
      ANA_MONDAY,
      createWork('Ana', MONDAY, '15:00-20:00'),
      [ANA_MONDAY_LINE, `Ana ${MONDAY} work 15:00-20:00 pending`],
    ],
    [
      'an Off against work',
      ANA_MONDAY,
      createOff('Ana', MONDAY),
      [`Ana ${MONDAY} off pending`, ANA_MONDAY_LINE],
    ],
    [
      'work against an Off',
      createOff('Ana', MONDAY),
      ANA_MONDAY,
      [`Ana ${MONDAY} off`, `${ANA_MONDAY_LINE} pending`],
    ],
  ])('%s is pending and deletes nothing', async (_description, savedShift, incomingShift, expectedLines) => {
    const receiver = await openWithShifts(savedShift);
    expect(await receiver.merge(createRoster([incomingShift]))).toEqual({ conflicting: 1 });
    expect(await receiver.readShiftLines()).toEqual(expectedLines);
  });

  test('the incoming shift replaces an edited one with the same id', async () => {
    const receiver = await openAfterImport([ANA_MONDAY]);
    await receiver.commit(editShift(await receiver.readShift('s1'), { end: '18:00' }));
    await receiver.merge(createNewerRoster([ANA_MONDAY]));
    expect(await receiver.readShiftLines()).toEqual([ANA_MONDAY_LINE]);
  });

  test('a shift that was edited here stays when the sender removes it', async () => {
    const receiver = await openAfterImport([ANA_MONDAY]);
    await receiver.commit(editShift(await receiver.readShift('s1'), { end: '18:00' }));
    await receiver.merge(createNewerRoster([]));
    expect(await receiver.readShiftLines()).toEqual([`Ana ${MONDAY} work 09:00-18:00`]);
  });

  test('a shift from another team stays', async () => {
    const receiver = await openAfterImport([ANA_MONDAY]);
    await receiver.merge(createNewerRoster([], { teamId: 'bar' }));
    expect(await receiver.readShiftLines()).toEqual([ANA_MONDAY_LINE]);
  });

  test.each([
    [['Carl', 'Ben'], { removed: 1 }],
    [[{ id: 'other', name: 'Ana' }], {}],
  ])('without a teamId, a later file of %j gives %j', async (employees, expected) => {
    const receiver = await openAfterImport([ANA_MONDAY], { teamId: undefined });
    expect(await receiver.merge(createNewerRoster([], { teamId: undefined, employees }))).toEqual(expected);
  });

  test.each([
    [
      'follows reassigned work',
      [{ ...ANA_MONDAY, employeeId: 'Ben' }],
      [`Ben ${MONDAY} work 09:00-17:00`, `Ben ${MONDAY} break 13:00-13:30`],
    ],
    [
      'turns pending outside shortened work',
      [{ ...ANA_MONDAY, end: '12:00' }],
      [`Ana ${MONDAY} work 09:00-12:00`, `Ana ${MONDAY} break 13:00-13:30 pending`],
    ],
    ['goes with removed work', [], []],
  ])('a break that was added here %s', async (_description, shifts, expectedLines) => {
    const receiver = await openAfterImport([ANA_MONDAY]);
    await receiver.commit(addShift(createBreak('Ana', MONDAY, '13:00-13:30')));
    await receiver.merge(createNewerRoster(shifts));
    expect(await receiver.readShiftLines()).toEqual(expectedLines);
  });
});

describe('notes', () => {
  test.each([
    ['stays after a file without notes', {}, '', 'Keys'],
    ['is cleared by a file with notes', { includesNotes: true }, '', ''],
    ['is replaced by a new one', {}, 'Till', 'Till'],
  ])('the sender’s note %s', async (_description, fields, note, expectedNote) => {
    const receiver = await openAfterImport([{ ...ANA_MONDAY, note: 'Keys' }]);
    await receiver.merge(createNewerRoster([{ ...ANA_MONDAY, note }], fields));
    expect((await receiver.readShift('s1')).note).toBe(expectedNote);
  });

  test('a note that was written here outlasts later files', async () => {
    const receiver = await openAfterImport([ANA_MONDAY]);
    await receiver.commit(editShift(await receiver.readShift('s1'), { note: 'Bring lunch' }));
    await receiver.replace(createNewerRoster([{ ...ANA_MONDAY, end: '18:00' }]));
    await receiver.replace(createNewerRoster([ANA_MONDAY], { includesNotes: true }));
    expect((await receiver.readShift('s1')).note).toBe('Bring lunch');
  });
});

describe('a spreadsheet', () => {
  const LATER_HOURS = { employeeId: 'Ben', date: MONDAY, kind: 'work', start: '10:00', end: '18:00' };
  const spreadsheet = {
    range: { from: MONDAY, to: '2027-02-28' },
    employees: [{ id: 'Ben', name: 'ana' }],
    shifts: [LATER_HOURS],
    origin: null,
  };

  test('matches people by name and never by key', async () => {
    const receiver = await openWithShifts();
    await receiver.merge(spreadsheet);
    expect(await receiver.readShiftLines()).toEqual([`Ana ${MONDAY} work 10:00-18:00`]);
  });

  test('changes a day’s hours on Replace, and keeps its break', async () => {
    const receiver = await openWithShifts(ANA_MONDAY, createBreak('Ana', MONDAY, '13:00-13:30'));
    expect(await receiver.replace(spreadsheet)).toEqual({ changed: 1, unchanged: 1 });
    expect(await receiver.readShiftLines()).toEqual([
      `Ana ${MONDAY} work 10:00-18:00`,
      `Ana ${MONDAY} break 13:00-13:30`,
    ]);
  });

  test('without days off replaces only the day off on which it has work', async () => {
    const receiver = await openWithShifts(createOff('Ana', MONDAY), createOff('Ana', TUESDAY));
    await receiver.replace(spreadsheet);
    expect(await receiver.readShiftLines()).toEqual([`Ana ${MONDAY} work 10:00-18:00`, `Ana ${TUESDAY} off`]);
  });

  test('with days off replaces the saved ones', async () => {
    const receiver = await openWithShifts(createOff('Ana', TUESDAY));
    await receiver.replace({
      ...spreadsheet,
      shifts: [{ ...LATER_HOURS, kind: 'off', start: null, end: null }],
    });
    expect(await receiver.readShiftLines()).toEqual([`Ana ${MONDAY} off`]);
  });

  test('settles on Replace the conflict that Merge left', async () => {
    const receiver = await openWithShifts(ANA_MONDAY);
    await receiver.merge(spreadsheet);
    await receiver.replace(spreadsheet);
    expect(await receiver.readShiftLines()).toEqual([`Ana ${MONDAY} work 10:00-18:00`]);
  });

  test('removes nothing on Merge', async () => {
    const receiver = await openWithShifts();
    await receiver.merge(spreadsheet);
    expect(await receiver.merge({ ...spreadsheet, shifts: [] })).toEqual({});
  });
});
