import { readSnapshot } from '../../src/db/readSnapshot';
import { TABLE_NAMES } from '../../src/schedule/changeSet';
import { compareShifts, compareText } from '../../src/schedule/shifts';
import { ALL_DATES } from '../../src/schedule/snapshot';
import { loadMissingWeeks } from '../../src/store/calendarThunks';
import { commitEdit } from '../../src/store/editThunks';
import { openStore } from '../../src/store/startup';
import { createTestDevice } from './testDevice';

/** Every stored row of the schedule, each table sorted by id. */
export async function readAllRows(sql) {
  const snapshot = await readSnapshot(sql, { range: ALL_DATES, tables: TABLE_NAMES });
  for (const rows of Object.values(snapshot)) rows.sort((first, second) => compareText(first.id, second.id));
  return snapshot;
}

/** The stored shifts as lines such as "Ana 2027-01-11 work 09:00-17:00 pending", by name and date. */
export async function readShiftLines(sql) {
  const { employees, shifts } = await readAllRows(sql);
  const getName = (shift) => employees.find(({ id }) => id === shift.employeeId)?.name ?? 'open';
  return shifts
    .sort((first, second) => compareText(getName(first), getName(second)) || compareShifts(first, second))
    .map((shift) =>
      [
        getName(shift),
        shift.date,
        shift.kind,
        shift.start && `${shift.start}-${shift.end}`,
        shift.status === 'pending' && 'pending',
      ]
        .filter(Boolean)
        .join(' '),
    );
}

/** The real store on real SQLite, without screens. */
export async function openTestStore(seed, options) {
  const device = await createTestDevice(seed, options);
  const store = await openStore(device);
  await store.dispatch(loadMissingWeeks());
  return {
    device,
    store,
    commit: (edit) => store.dispatch(commitEdit(edit)),
    readShiftLines: () => readShiftLines(device.sql),
    readShift: async (id) => (await readAllRows(device.sql)).shifts.find((shift) => shift.id === id),
  };
}
