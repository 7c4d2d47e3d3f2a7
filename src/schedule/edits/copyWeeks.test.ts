import { createBreak, createOff, createWork, MONDAY, NEXT_MONDAY, SUNDAY } from '../../../test/support/seeds';
import { openTestStore, readAllRows } from '../../../test/support/testStore';
import { copyWeeks, saveTemplate, toRotation } from './copyWeeks';

const WORK = createWork('Ana', MONDAY, '08:30-17:00');
const ROTATION = {
  firstDate: MONDAY,
  weekCount: 1,
  shifts: [WORK, createBreak('Ana', MONDAY, '13:00-13:30')],
};

test('copies work with its break', async () => {
  const { commit, readShiftLines } = await openTestStore({ employees: ['Ana'] });
  await commit(copyWeeks(ROTATION, NEXT_MONDAY, 1));
  expect(await readShiftLines()).toEqual([
    `Ana ${NEXT_MONDAY} work 08:30-17:00`,
    `Ana ${NEXT_MONDAY} break 13:00-13:30`,
  ]);
});

test('repeats a rotation of two weeks in order', async () => {
  const { commit, readShiftLines } = await openTestStore({ employees: ['Ana'] });
  await commit(
    copyWeeks(
      { firstDate: MONDAY, weekCount: 2, shifts: [WORK, createWork('Ana', NEXT_MONDAY, '14:00-22:00')] },
      '2027-01-25',
      2,
    ),
  );
  expect(await readShiftLines()).toEqual([
    'Ana 2027-01-25 work 08:30-17:00',
    'Ana 2027-02-01 work 14:00-22:00',
    'Ana 2027-02-08 work 08:30-17:00',
    'Ana 2027-02-15 work 14:00-22:00',
  ]);
});

test.each([
  ['off', {}, [createOff('Ana', NEXT_MONDAY)]],
  ['unavailable', { availability: { 1: 'unavailable' } }, []],
  ['archived', { archived: true }, []],
  ['working', {}, [createWork('Ana', SUNDAY, '22:00-09:00')]],
])('opens the shift of someone who is %s', async (reason, employee, shifts) => {
  const { commit, readShiftLines } = await openTestStore({
    employees: [{ name: 'Ana', ...employee }],
    shifts,
  });
  const plan = await commit(copyWeeks(ROTATION, NEXT_MONDAY, 1));
  expect(plan.result.unassigned).toMatchObject([{ reason }]);
  expect(await readShiftLines()).toContain(`open ${NEXT_MONDAY} work 08:30-17:00`);
});

test.each([false, true])('copying twice adds nothing (archived: %s)', async (archived) => {
  const { commit } = await openTestStore({ employees: [{ name: 'Ana', archived }] });
  await commit(copyWeeks(ROTATION, NEXT_MONDAY, 1));
  expect((await commit(copyWeeks(ROTATION, NEXT_MONDAY, 1))).changes.shifts).toEqual([]);
});

test('a copied day off removes no work', async () => {
  const { commit, readShiftLines } = await openTestStore({
    employees: ['Ana'],
    shifts: [{ ...WORK, date: NEXT_MONDAY }],
  });
  await commit(copyWeeks({ ...ROTATION, shifts: [createOff('Ana', MONDAY)] }, NEXT_MONDAY, 2));
  expect(await readShiftLines()).toEqual([`Ana ${NEXT_MONDAY} work 08:30-17:00`, 'Ana 2027-01-25 off']);
});

test('a template keeps its weekdays in a week that starts on Sunday', async () => {
  const { commit, device } = await openTestStore({
    employees: ['Ana'],
    shifts: [WORK, { ...WORK, date: NEXT_MONDAY }],
  });
  await commit(saveTemplate('Winter', MONDAY));
  const [template] = (await readAllRows(device.sql)).templates;
  expect(toRotation(template, '2027-01-31').shifts).toMatchObject([
    { employeeId: 'Ana', date: '2027-02-01', start: '08:30' },
  ]);
});
