import { createWork, MONDAY } from '../../test/support/seeds';
import { openTestStore } from '../../test/support/testStore';
import { addDays } from '../schedule/dates';
import { paintCell } from '../schedule/edits/paintCell';
import { weekSelected } from './calendarReducer';
import { selectLoadedShifts, selectWeekShifts } from './calendarSelectors';
import { loadShiftsAround, prefetchWeeks, showWeek } from './calendarThunks';

const DISTANT_MONDAY = '2027-06-07';

function openDistantWeekStore() {
  return openTestStore({
    settings: { weekStart: 'mon' },
    employees: ['Ana'],
    shifts: [createWork('Ana', MONDAY, '09:00-17:00'), createWork('Ana', DISTANT_MONDAY, '09:00-17:00')],
  });
}

/** The dates of the shifts that selecting the week of `date` shows before any read. */
function listImmediateDates(store, date) {
  store.dispatch(weekSelected(date));
  return selectWeekShifts(store.getState()).map((shift) => shift.date);
}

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

test('a prefetched week shows without a read', async () => {
  const { store } = await openDistantWeekStore();

  await store.dispatch(prefetchWeeks([DISTANT_MONDAY]));

  expect(listImmediateDates(store, DISTANT_MONDAY)).toEqual([DISTANT_MONDAY]);
});

test('a commit updates a prefetched week', async () => {
  const { store, commit } = await openDistantWeekStore();
  await store.dispatch(prefetchWeeks([DISTANT_MONDAY]));

  await commit(paintCell({ employeeId: 'Ana', date: DISTANT_MONDAY }, 'eraser'));

  expect(listImmediateDates(store, DISTANT_MONDAY)).toEqual([]);
});

test('the next prefetch evicts the weeks of the previous one', async () => {
  const { store } = await openDistantWeekStore();
  await store.dispatch(prefetchWeeks([DISTANT_MONDAY]));

  await store.dispatch(prefetchWeeks([]));

  expect(Object.keys(store.getState().calendar.weeks)).not.toContain(DISTANT_MONDAY);
});

test('the shifts around the week on screen exclude a prefetched week', async () => {
  const { store } = await openDistantWeekStore();

  await store.dispatch(prefetchWeeks([DISTANT_MONDAY]));

  expect(selectLoadedShifts(store.getState()).map(({ date }) => date)).toEqual([MONDAY]);
});

test("today's week stays loaded while a distant week is on screen", async () => {
  const { store } = await openDistantWeekStore();

  await store.dispatch(showWeek(DISTANT_MONDAY));

  expect(listImmediateDates(store, MONDAY)).toEqual([MONDAY]);
});
