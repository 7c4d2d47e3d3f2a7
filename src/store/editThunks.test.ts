import fc from 'fast-check';

import { createBreak, createOff, createWork, MONDAY, NEXT_MONDAY, TUESDAY } from '../../test/support/seeds';
import { openTestStore, readAllRows } from '../../test/support/testStore';
import { addDays } from '../schedule/dates';
import { copyWeeks, saveTemplate } from '../schedule/edits/copyWeeks';
import { addEmployees, addTimeOff, archiveEmployee, editEmployee } from '../schedule/edits/employeeEdits';
import { handOverBefore } from '../schedule/edits/handOver';
import { paintCell } from '../schedule/edits/paintCell';
import { deletePreset, deleteRole, saveNeed, savePreset, saveRole } from '../schedule/edits/setupEdits';
import {
  addShift,
  confirmShift,
  copyShift,
  deleteShift,
  editShift,
  exchangeShifts,
  markDayOff,
  moveShift,
} from '../schedule/edits/shiftEdits';
import { compareText } from '../schedule/shifts';
import { selectLoadedShifts } from './calendarSelectors';
import { commitEdit, redoEdit, undoEdit } from './editThunks';

const ANA_WORK = createWork('Ana', MONDAY, '09:00-17:00', { id: 'ana-work', roleId: 'senior' });
const BEN_WORK = createWork('Ben', MONDAY, '22:00-06:00', { id: 'ben-work', status: 'pending' });
const PRESET = {
  id: 'early',
  name: 'Early',
  start: '06:00',
  end: '14:00',
  breakRange: { start: '10:00', end: '10:30' },
};
const NEED = { id: 'need', presetId: 'early', roleId: 'senior', countByWeekday: [1, 1, 1, 1, 1, 1, 1] };
const SEED = {
  employees: [{ name: 'Ana', roleIds: ['senior'] }, 'Ben'],
  shifts: [ANA_WORK, createBreak('Ana', MONDAY, '13:00-13:30', { id: 'ana-break' }), BEN_WORK],
  presets: [PRESET],
  roles: [{ id: 'senior', name: 'Senior' }],
  needs: [NEED],
};

async function expectStoreToMatchDatabase({ store, device }) {
  const { employees, presets, roles, needs, shifts } = await readAllRows(device.sql);
  const storeTables = Object.entries({
    ...store.getState().team,
    shifts: selectLoadedShifts(store.getState()),
  });
  const sortedTables = storeTables.map(([table, rows]) => [
    table,
    [...rows].sort((first, second) => compareText(first.id, second.id)),
  ]);
  expect(Object.fromEntries(sortedTables)).toEqual({ employees, presets, roles, needs, shifts });
}

describe('for any sequence of edits', () => {
  const EDIT_FACTORIES = [
    ({ cell, hours, status }) => addShift(createWork(cell.employeeId, cell.date, hours, { status })),
    ({ cell }) => addShift(createBreak(cell.employeeId, cell.date, '02:00-02:30')),
    ({ cell, status }) => addShift(createOff(cell.employeeId ?? 'Ana', cell.date, { status })),
    ({ cell }) => paintCell(cell, PRESET),
    ({ cell }) => paintCell(cell, 'eraser'),
    ({ shift, hours }) => shift && editShift(shift, { end: hours.slice(6) }),
    ({ shift }) => shift && deleteShift(shift),
    ({ shift }) => shift && confirmShift(shift),
    ({ shift, cell }) => shift && moveShift(shift, cell),
    ({ shift, cell }) => shift && copyShift(shift, cell),
    ({ shift, shifts }) => {
      const otherWork = shifts.find(
        (other) => other.kind === 'work' && other.employeeId !== shift.employeeId,
      );
      return shift?.kind === 'work' && otherWork && exchangeShifts(shift, otherWork);
    },
    ({ shifts }) =>
      copyWeeks(
        {
          firstDate: MONDAY,
          weekCount: 1,
          shifts: shifts.filter(({ date }) => date >= MONDAY && date < NEXT_MONDAY),
        },
        NEXT_MONDAY,
        1,
      ),
    ({ hours }) => addEmployees([`Person ${hours}`]),
    ({ cell }) => archiveEmployee('Ben', new Date(`${cell.date}T08:00`), 'open'),
    () => saveTemplate('Usual', MONDAY),
    () => deleteRole('senior'),
    () => deletePreset('early'),
  ];

  const stepArbitrary = fc.record({
    factoryIndex: fc.nat(EDIT_FACTORIES.length - 1),
    shiftIndex: fc.nat(50),
    cell: fc.record({
      employeeId: fc.constantFrom('Ana', 'Ben', null),
      date: fc.integer({ min: -1, max: 2 }).map((offset) => addDays(MONDAY, offset)),
    }),
    hours: fc.constantFrom('05:00-13:00', '09:00-17:00', '15:00-00:00', '22:00-06:00', '01:00-04:00'),
    status: fc.constantFrom('confirmed', 'pending'),
  });

  function assertProperty({ afterEachEdit, afterAllEdits }) {
    const runSteps = async (steps) => {
      let lastId = 0;
      const app = await openTestStore(SEED, { createId: () => `id-${(lastId += 1)}` });
      const initialRows = await readAllRows(app.device.sql);
      for (const step of steps) {
        const { shifts } = await readAllRows(app.device.sql);
        const edit = EDIT_FACTORIES[step.factoryIndex]({
          ...step,
          shifts,
          shift: shifts[step.shiftIndex % shifts.length],
        });
        if (edit) await app.commit(edit);
        await afterEachEdit?.(app);
      }
      await afterAllEdits?.(app, initialRows);
    };
    return fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 25, maxLength: 40 }), runSteps), {
      seed: 20270111,
      numRuns: 30,
    });
  }

  test('undoing all of them restores the database', () =>
    assertProperty({
      async afterAllEdits({ store, device }, initialRows) {
        while (store.getState().history.undoStack.length > 0) await store.dispatch(undoEdit());
        expect(await readAllRows(device.sql)).toEqual(initialRows);
      },
    }));

  test('redoing all of them restores their result', () =>
    assertProperty({
      async afterAllEdits({ store, device }) {
        const finalRows = await readAllRows(device.sql);
        while (store.getState().history.undoStack.length > 0) await store.dispatch(undoEdit());
        while (store.getState().history.redoStack.length > 0) await store.dispatch(redoEdit());
        expect(await readAllRows(device.sql)).toEqual(finalRows);
      },
    }));

  test('the store equals a fresh read after each commit', () =>
    assertProperty({ afterEachEdit: expectStoreToMatchDatabase }));

  test('no two confirmed shifts of one person overlap', () =>
    assertProperty({
      async afterEachEdit({ device }) {
        const { shifts } = await readAllRows(device.sql);
        const workedHours = shifts
          .filter(({ employeeId, kind, status }) => employeeId && kind === 'work' && status === 'confirmed')
          .flatMap(({ employeeId, date, start, end }) => {
            const hourCount = (parseInt(end, 10) - parseInt(start, 10) + 24) % 24;
            return Array.from(
              { length: hourCount },
              (_, hour) => `${employeeId} ${Date.parse(`${date}T${start}Z`) / 3_600_000 + hour}`,
            );
          });
        expect(new Set(workedHours).size).toBe(workedHours.length);
      },
    }));
});

const ANA_TUESDAY = { employeeId: 'Ana', date: TUESDAY };

test.each(
  Object.entries({
    add: commitEdit(addShift(createWork('Ana', TUESDAY, '09:00-17:00'), PRESET.breakRange)),
    edit: commitEdit(editShift(ANA_WORK, { end: '12:00' })),
    delete: commitEdit(deleteShift(ANA_WORK)),
    confirm: commitEdit(confirmShift(BEN_WORK)),
    move: commitEdit(moveShift(ANA_WORK, ANA_TUESDAY)),
    exchange: commitEdit(exchangeShifts(ANA_WORK, BEN_WORK)),
    cover: commitEdit(handOverBefore(markDayOff(ANA_WORK), [ANA_WORK], 'Ben')),
    paint: commitEdit(paintCell(ANA_WORK, PRESET)),
    'copy week': commitEdit(
      copyWeeks({ firstDate: MONDAY, weekCount: 1, shifts: SEED.shifts }, NEXT_MONDAY, 2),
    ),
    'save template': commitEdit(saveTemplate('Usual', MONDAY)),
    'add employees': commitEdit(addEmployees(['Chloe', 'Dev'])),
    archive: commitEdit(archiveEmployee('Ana', new Date(`${MONDAY}T08:00`), 'open')),
    'time off': commitEdit(addTimeOff('Ana', { from: MONDAY, to: TUESDAY }, 'confirmed')),
    'save preset': commitEdit(savePreset({ ...PRESET, name: 'Dawn' })),
    'delete preset': commitEdit(deletePreset('early')),
    'save role': commitEdit(saveRole({ name: 'Barista' }, ['Ben'])),
    'delete role': commitEdit(deleteRole('senior')),
    'save need': commitEdit(saveNeed({ ...NEED, id: undefined })),
    undo: undoEdit(),
    redo: redoEdit(),
  }),
)('"%s" changes nothing when any one of its SQL statements fails', async (_name, thunk) => {
  const app = await openTestStore(SEED);
  const { store, device } = app;
  await app.commit(editEmployee('Ana', { name: 'Anna' }));
  await app.commit(editEmployee('Ben', { name: 'Benjamin' }));
  await store.dispatch(undoEdit());
  const initialRows = await readAllRows(device.sql);
  const initialState = store.getState();

  for (let failingIndex = 0; ; failingIndex += 1) {
    let statementCount = 0;
    device.sql.beforeStatement = () => {
      if (statementCount++ === failingIndex) throw new Error('database or disk is full');
    };
    const [outcome] = await Promise.allSettled([store.dispatch(thunk)]);
    device.sql.beforeStatement = () => undefined;
    if (statementCount <= failingIndex) break;

    expect(outcome.status).toBe('rejected');
    expect(await readAllRows(device.sql)).toEqual(initialRows);
    expect(store.getState()).toBe(initialState);
  }

  expect(await readAllRows(device.sql)).not.toEqual(initialRows);
  await expectStoreToMatchDatabase(app);
});

test('with stopsAtPrompts, an edit that has a prompt is not written', async () => {
  const app = await openTestStore(SEED);
  const initialLines = await app.readShiftLines();

  const plan = await app.store.dispatch(commitEdit(markDayOff(ANA_WORK), { stopsAtPrompts: true }));

  expect(plan.prompts).toMatchObject([{ rule: 'offRemovesShifts' }]);
  expect(await app.readShiftLines()).toEqual(initialLines);
});
