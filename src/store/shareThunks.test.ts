import { createWork, MONDAY, NEXT_MONDAY, SUNDAY_10 } from '../../test/support/seeds';
import { openTestStore } from '../../test/support/testStore';
import { getWeekRange } from '../schedule/dates';
import { updateShiftRow } from '../schedule/edits/shiftRows';
import { listDayChanges, listReceivedShares, listSharedShifts } from '../schedule/shareRecords';
import { ALL_DATES } from '../schedule/snapshot';
import { undoEdit } from './editThunks';
import { loadRotaTable, loadShareRecords, recordShare } from './shareThunks';

const SEED = {
  employees: ['Ana', 'Ben'],
  shifts: [
    createWork('Ana', SUNDAY_10, '09:00-17:00'),
    createWork('Ana', MONDAY, '09:00-17:00', { id: 'ana', note: 'Dentist' }),
    createWork('Ben', MONDAY, '09:00-17:00', { id: 'ben' }),
  ],
};

let device, store, commit;

beforeEach(async () => {
  ({ device, store, commit } = await openTestStore(SEED));
});

function loadRota({ firstDate = MONDAY, employeeId = null } = {}) {
  return store.dispatch(loadRotaTable({ range: getWeekRange(firstDate), employeeId, includesNotes: true }));
}

async function shareWeek(options) {
  device.now = device.getNow().getTime() + 60_000;
  await store.dispatch(recordShare(await loadRota(options)));
}

function extendShift(id) {
  return commit({
    source: 'manual',
    scope: { range: getWeekRange(MONDAY) },
    apply: (draft) => updateShiftRow(draft, id, { end: '18:00' }),
  });
}

async function listChangedDays(options) {
  const { range, employeeId, shifts } = await loadRota(options);
  const shares = listReceivedShares(await store.dispatch(loadShareRecords(range)), employeeId);
  const changes = listDayChanges(listSharedShifts(shares, range, employeeId), shifts);
  return changes.map((change) => `${change.employeeId} ${change.date}`);
}

function readAllRecords() {
  return store.dispatch(loadShareRecords(ALL_DATES));
}

test.each([
  ['Ana', []],
  ['Ben', [`Ben ${MONDAY}`]],
  [null, [`Ana ${MONDAY}`, `Ben ${MONDAY}`]],
])('after an update for Ana alone, employeeId %s has the changes %j', async (employeeId, expectedDays) => {
  await shareWeek();
  await extendShift('ana');
  await extendShift('ben');
  await shareWeek({ employeeId: 'Ana' });
  expect(await listChangedDays({ employeeId })).toEqual(expectedDays);
});

test('a later share with the team reaches each person', async () => {
  await shareWeek({ employeeId: 'Ana' });
  await extendShift('ana');
  await shareWeek();
  expect(await listChangedDays({ employeeId: 'Ana' })).toEqual([]);
});

test('a week from Sunday is compared with both weeks from Monday that it overlaps', async () => {
  await shareWeek({ firstDate: '2027-01-04' });
  await shareWeek();
  await extendShift('ben');
  expect(await listChangedDays({ firstDate: SUNDAY_10 })).toEqual([`Ben ${MONDAY}`]);
});

test('a shift on a date that was never shared is a change', async () => {
  await shareWeek();
  expect(await listChangedDays({ firstDate: SUNDAY_10 })).toEqual([`Ana ${SUNDAY_10}`]);
});

test('undoing a shared edit is a change', async () => {
  await extendShift('ana');
  await shareWeek();
  await store.dispatch(undoEdit());
  expect(await listChangedDays()).toEqual([`Ana ${MONDAY}`]);
});

test('sharing the same shifts again replaces their record', async () => {
  await shareWeek();
  await shareWeek();
  expect(await readAllRecords()).toMatchObject([{ sharedAt: device.getNow().toISOString() }]);
});

test('a record holds no notes', async () => {
  await shareWeek();
  const [record] = await readAllRecords();
  expect(record.shifts[0]).not.toHaveProperty('note');
});

test('a share deletes records that ended more than five weeks ago', async () => {
  await shareWeek();
  await shareWeek({ firstDate: NEXT_MONDAY });
  device.now = '2027-02-22T08:00:00';
  await shareWeek({ firstDate: '2027-02-22' });
  expect((await readAllRecords()).map(({ from }) => from).sort()).toEqual([NEXT_MONDAY, '2027-02-22']);
});
