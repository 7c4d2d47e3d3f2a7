import { createRoster, SECOND_EXPORT } from '../../../test/support/rosterJson';
import { openImportingStore } from '../../../test/support/rosters';
import { createWork, MONDAY, NEXT_MONDAY } from '../../../test/support/seeds';
import { addShift, editShift } from '../edits/shiftEdits';

const ANA_MONDAY = createWork('Ana', MONDAY, '09:00-17:00');

async function openAfterSecondExport() {
  const receiver = await openImportingStore();
  await receiver.merge(createRoster([ANA_MONDAY], { exportedAt: SECOND_EXPORT }));
  return receiver;
}

test.each([
  ['an older file of that week', {}, SECOND_EXPORT],
  ['the same file', { exportedAt: SECOND_EXPORT }, null],
  ['an older file of another week', { weekStart: NEXT_MONDAY }, null],
  ['an older file of another team', { teamId: 'bar' }, null],
])('compares %s with the last import', async (_description, fields, lastExportedAt) => {
  const receiver = await openAfterSecondExport();
  expect((await receiver.compare(createRoster([], fields))).newerData).toEqual({
    lastExportedAt,
    lastEditedAt: null,
  });
});

test('merging an older file removes nothing, however often', async () => {
  const receiver = await openAfterSecondExport();
  const olderFile = createRoster([createWork('Ben', MONDAY, '09:00-17:00', { id: 'ben' })]);
  await receiver.merge(olderFile);
  await receiver.merge(olderFile);
  expect(await receiver.readShiftLines()).toContain(`Ana ${MONDAY} work 09:00-17:00`);
});

test.each([
  ['an edited shift', (shift) => editShift(shift, { end: '18:00' })],
  ['an added shift', () => addShift(createWork('Ben', MONDAY, '09:00-17:00'))],
])('reports the time of %s that is newer than the file', async (_description, createEdit) => {
  const receiver = await openAfterSecondExport();
  await receiver.commit(createEdit(await receiver.readShift('s1')));
  const { newerData } = await receiver.compare(createRoster([ANA_MONDAY], { exportedAt: SECOND_EXPORT }));
  expect(newerData.lastEditedAt).toBe(receiver.device.getNow().toISOString());
});
