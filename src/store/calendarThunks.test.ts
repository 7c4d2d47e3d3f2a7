import { createWork, MONDAY } from '../../test/support/seeds';
import { openTestStore } from '../../test/support/testStore';
import { addDays } from '../schedule/dates';
import { loadShiftsAround } from './calendarThunks';

test('the shifts around a date come from loaded and unloaded weeks alike', async () => {
  const mondays = [0, 1, 2, 3, 4, 5, 6].map((weekIndex) => addDays(MONDAY, weekIndex * 7));
  const { store } = await openTestStore({
    settings: { weekStart: 'mon' },
    employees: ['Ana'],
    shifts: mondays.map((date) => createWork('Ana', date, '09:00-17:00')),
  });

  const shifts = await store.dispatch(loadShiftsAround(mondays[3]));

  expect(shifts.map(({ date }) => date).sort()).toEqual(mondays.slice(1, 6));
});
