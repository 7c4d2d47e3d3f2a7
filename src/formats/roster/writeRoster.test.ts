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
import { openTestStore } from '../../../test/support/testStore';
import { getWeekRange, listDates } from '../../schedule/dates';
import { readFileContent } from '../openFile';

const WORK = createWork('Ana', MONDAY, '09:00-17:00', { note: 'Dentist first' });

const exportSeed = async (seed, options) => exportRoster(await openTestStore(seed), options);
const exportText = async (seed, options) => Buffer.from((await exportSeed(seed, options)).bytes).toString();
const exportJson = async (seed, options) => JSON.parse(await exportText(seed, options));

test('the receiver gets the week that the sender has', async () => {
  const sender = await openTestStore({
    employees: ['Ana', '桐生 千尋'],
    shifts: [
      WORK,
      createBreak('Ana', MONDAY, '13:00-13:30'),
      createOff('Ana', TUESDAY, { status: 'pending' }),
      createWork('桐生 千尋', SUNDAY, '22:00-06:00'),
      createBreak('桐生 千尋', SUNDAY, '02:00-02:30'),
      createWork(null, TUESDAY, '09:00-17:00'),
      createWork(null, TUESDAY, '09:00-17:00'),
    ],
  });
  const receiver = await openImportingStore();
  await receiver.replace(await exportRoster(sender));
  expect(await receiver.readShiftLines()).toEqual(await sender.readShiftLines());
});

test('notes, aliases and pay stay out', async () => {
  const employees = [{ name: 'Ana', aliases: ['Annie'], hourlyRate: 12.75 }];
  expect(await exportText({ employees, shifts: [WORK] })).not.toMatch(/Dentist|Annie|12\.75/);
});

test('notes are exported on request', async () => {
  const { shifts } = await exportJson({ employees: ['Ana'], shifts: [WORK] }, { includesNotes: true });
  expect(shifts[0].note).toBe('Dentist first');
});

test('lists every active employee, and archived ones who have shifts', async () => {
  const employees = [{ name: 'Ana', archived: true }, 'Ben', { name: 'Carl', archived: true }];
  const roster = await exportJson({ employees, shifts: [WORK] });
  expect(roster.employees.map(({ name }) => name)).toEqual(['Ana', 'Ben']);
});

test('a night belongs to the week in which it starts', async () => {
  const shifts = [SUNDAY_10, SUNDAY, NEXT_MONDAY].map((date) => createWork('Ana', date, '22:00-06:00'));
  const roster = await exportJson({ employees: ['Ana'], shifts });
  expect(roster.shifts.map(({ date }) => date)).toEqual([SUNDAY]);
});

test('open shifts go under their own key', async () => {
  const roster = await exportJson({ shifts: [createWork(null, MONDAY, '09:00-17:00')] });
  expect(roster).toMatchObject({ formatVersion: 1, shifts: [], openShifts: [{ date: MONDAY }] });
});

test('the file is ASCII', async () => {
  expect(await exportText({ employees: ['Tomás', '𠮷田'] })).toMatch(/^[\n -~]+$/);
});

test.each([
  ['', '2027-01-11.roster'],
  ['St. Mary’s / Ward 3', 'St-Mary-s-Ward-3-2027-01-11.roster'],
  ['../..', '2027-01-11.roster'],
  ['カフェ', 'カフェ-2027-01-11.roster'],
])('the label "%s" gives the name %s', async (senderLabel, expectedName) => {
  expect((await exportSeed({ settings: { senderLabel } })).name).toBe(expectedName);
});

test('a week of 500 people with split shifts, breaks and full notes is within the limits', async () => {
  const employees = Array.from({ length: 500 }, (_item, index) => `Person ${index}`.padEnd(36, 'x'));
  const note = 'я'.repeat(200);
  const shifts = employees.flatMap((name) =>
    listDates(getWeekRange(MONDAY)).flatMap((date) => [
      createWork(name, date, '08:00-12:00', { note }),
      createWork(name, date, '14:00-20:00', { note }),
      createBreak(name, date, '16:00-16:30'),
    ]),
  );
  const { bytes, name } = await exportSeed({ employees, shifts }, { includesNotes: true });
  expect(readFileContent(bytes, name).schedule.shifts.length).toBe(10_500);
});
