import { setShift } from '../../../test/support/operations';
import { createWork, MONDAY, TUESDAY } from '../../../test/support/seeds';
import { applyEntryValues } from './editedOperation';

const EARLY = { id: 'early', start: '06:00', end: '14:00', breakRange: { start: '10:00', end: '10:30' } };
const OPERATION = setShift('Ana', MONDAY, '09:00-20:00', { targetShiftId: 'day', keepsStatus: true });
const INITIAL_VALUES = createWork('Ana', MONDAY, '09:00-20:00', { note: 'Keys', breakRange: null });

test.each([
  [{ end: '21:00' }, { end: '21:00', targetShiftId: 'day', keepsStatus: false }],
  [{ date: TUESDAY }, { date: TUESDAY, targetShiftId: undefined, note: undefined }],
  [{ employeeId: 'Ben' }, { employeeId: 'Ben', targetShiftId: undefined }],
  [{ kind: 'off' }, { action: 'set_off', start: null, end: null, targetShiftId: undefined }],
  [{ note: ' Till ' }, { note: 'Till' }],
  [EARLY, { start: '06:00', presetId: 'early' }],
])('the form change %j gives %j', (change, expected) => {
  expect(
    applyEntryValues(OPERATION, INITIAL_VALUES, { ...INITIAL_VALUES, ...change }, [EARLY]),
  ).toMatchObject(expected);
});
