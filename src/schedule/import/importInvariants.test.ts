import fc from 'fast-check';

import { createRoster, FIRST_EXPORT, SECOND_EXPORT } from '../../../test/support/rosterJson';
import { openImportingStore } from '../../../test/support/rosters';
import { createBreak, createOff, createWork, MONDAY, NEXT_MONDAY, SUNDAY } from '../../../test/support/seeds';
import { undoEdit } from '../../store/editThunks';
import { addDays, getWeekRange } from '../dates';
import { addShift } from '../edits/shiftEdits';
import { isWork } from '../shifts';
import { intervalsOverlap, toInterval } from '../times';

/** Few people, days and ids, so that files collide with each other and reach over the week's edges. */
function createShiftArbitrary(weekStart) {
  const entries = [
    ...['05:00-13:00', '09:00-17:00', '15:00-23:00', '22:00-06:00'].map((hours) =>
      createWork(null, null, hours),
    ),
    ...['12:00-12:30', '02:00-02:30'].map((hours) => createBreak(null, null, hours)),
    createOff(null, null),
  ];
  const fields = fc.record({
    employeeId: fc.constantFrom('Ana', 'Ben'),
    date: fc.constantFrom(0, 1, 6).map((dayIndex) => addDays(weekStart, dayIndex)),
    status: fc.constantFrom('confirmed', 'confirmed', 'confirmed', 'pending'),
    note: fc.constantFrom('', 'Keys'),
  });
  return fc.tuple(fc.constantFrom(...entries), fields).map(([entry, values]) => ({ ...entry, ...values }));
}

function createFileArbitrary(weekStart) {
  const shifts = fc.array(createShiftArbitrary(weekStart), { maxLength: 8 });
  const fields = fc.record({
    teamId: fc.constantFrom('cafe', 'bar', undefined),
    exportedAt: fc.constantFrom(FIRST_EXPORT, SECOND_EXPORT),
    includesNotes: fc.boolean(),
  });
  const roster = fc
    .tuple(shifts, fields)
    .map(([entries, values]) => createRoster(entries, { weekStart, ...values }));
  const spreadsheet = shifts.map((entries) => ({
    range: getWeekRange(weekStart),
    employees: createRoster([]).employees,
    shifts: entries.map(({ employeeId, date, kind, start, end }) => ({ employeeId, date, kind, start, end })),
    origin: null,
  }));
  return fc.oneof(roster, roster, spreadsheet);
}

const importArbitrary = fc.record({
  file: fc.constantFrom(MONDAY, MONDAY, SUNDAY, NEXT_MONDAY).chain(createFileArbitrary),
  mode: fc.constantFrom('merge', 'replace'),
});

/** Runs `assertInvariant` on a store with random manual shifts and earlier imports, and a function that imports one more file. */
function assertForRandomImports(assertInvariant) {
  const property = fc.asyncProperty(
    fc.array(createShiftArbitrary(MONDAY), { maxLength: 5 }),
    fc.array(importArbitrary, { maxLength: 3 }),
    importArbitrary,
    async (manualShifts, earlierImports, { file, mode }) => {
      const receiver = await openImportingStore({ employees: ['Ana', 'Ben'] });
      for (const shift of manualShifts) await receiver.commit(addShift(shift));
      for (const earlier of earlierImports) await receiver[earlier.mode](earlier.file);
      await assertInvariant(receiver, () => receiver[mode](file));
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 100 });
}

test('two confirmed shifts of one person never overlap', () =>
  assertForRandomImports(async (receiver, importFile) => {
    await importFile();
    const { shifts } = await receiver.readAllRows();
    const confirmedWork = shifts.filter((shift) => isWork(shift) && shift.status === 'confirmed');
    const overlapsAnother = (shift) =>
      confirmedWork.some(
        (other) =>
          other !== shift &&
          other.employeeId === shift.employeeId &&
          intervalsOverlap(toInterval(shift), toInterval(other)),
      );
    expect(confirmedWork.filter(overlapsAnother)).toEqual([]);
  }));

test('the same file twice changes nothing', () =>
  assertForRandomImports(async (receiver, importFile) => {
    await importFile();
    const rowsAfterFirstImport = await receiver.readAllRows();
    receiver.device.now = '2027-01-11T09:00:00';
    await importFile();
    expect(await receiver.readAllRows()).toEqual(rowsAfterFirstImport);
  }));

test('an import is one undoable step', () =>
  assertForRandomImports(async (receiver, importFile) => {
    const rowsBeforeImport = await receiver.readAllRows();
    const { revision } = receiver.store.getState().history;
    await importFile();
    if (receiver.store.getState().history.revision > revision) await receiver.store.dispatch(undoEdit());
    expect(await receiver.readAllRows()).toEqual(rowsBeforeImport);
  }));
