/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { convertIcsCalendar } from 'ts-ics';

import { createRota, createTestFormatter, SYNTAX_TEXTS } from '../../../test/support/rota';
import { createBreak, createOff, createWork, MONDAY, TUESDAY } from '../../../test/support/seeds';
import { ALL_DATES } from '../../schedule/snapshot';
import { writeCalendarFile } from './calendar';

const WORK = createWork('Ana', MONDAY, '09:00-17:00');

/** Writes with ical.js and parses with ts-ics. */
function exportEvents(shifts, { name = 'Ana', now = '2027-01-10T12:00:00Z', ...selection } = {}) {
  const rota = createRota({ employees: [{ id: 'Ana', name }], shifts }, { range: ALL_DATES, ...selection });
  const { bytes } = writeCalendarFile(rota, new Date(now), createTestFormatter());
  return convertIcsCalendar(undefined, new TextDecoder().decode(bytes)).events;
}

test.each([
  ['Europe/Berlin', '2027-01-11', '15:00-00:00', '2027-01-11T14:00', '2027-01-11T23:00'],
  ['Europe/Berlin', '2027-03-27', '22:00-06:00', '2027-03-27T21:00', '2027-03-28T04:00'],
  ['Europe/Berlin', '2027-10-30', '22:00-06:00', '2027-10-30T20:00', '2027-10-31T05:00'],
  ['America/Los_Angeles', '2027-03-13', '22:00-06:00', '2027-03-14T06:00', '2027-03-14T13:00'],
  ['America/Los_Angeles', '2027-11-06', '22:00-06:00', '2027-11-07T05:00', '2027-11-07T14:00'],
  ['Pacific/Auckland', '2027-04-03', '22:00-06:00', '2027-04-03T09:00', '2027-04-03T18:00'],
  ['Pacific/Auckland', '2027-09-25', '22:00-06:00', '2027-09-25T10:00', '2027-09-25T17:00'],
  ['Asia/Kolkata', '2027-12-31', '22:00-06:00', '2027-12-31T16:30', '2028-01-01T00:30'],
])('in %s, %s %s runs from %s to %s UTC', (timeZone, date, hours, expectedStart, expectedEnd) => {
  setTimeZone(timeZone);
  const [{ start, end }] = exportEvents([createWork('Ana', date, hours)]);
  expect([start, end].map((edge) => edge.date.toISOString().slice(0, 16))).toEqual([
    expectedStart,
    expectedEnd,
  ]);
});

test('a shift that a clock change skips does not end before it starts', () => {
  setTimeZone('Europe/Berlin');
  expect(exportEvents([createWork('Ana', '2027-03-28', '02:30-03:00')])[0].end).toBeUndefined();
});

test('only work becomes an event, with its breaks in the description', () => {
  const shifts = [WORK, createBreak('Ana', MONDAY, '13:00-13:30'), createOff('Ana', TUESDAY)];
  expect(exportEvents(shifts)).toMatchObject([{ summary: 'Ana', description: 'Break 13:00–13:30' }]);
});

test('each shift has its own UID', () => {
  const [first, second] = exportEvents([WORK, { ...WORK, date: TUESDAY }]);
  expect(first.uid).not.toBe(second.uid);
});

test('a later export of a moved shift is a newer revision of the same event', () => {
  const [original] = exportEvents([{ ...WORK, id: 'moved' }]);
  const [revised] = exportEvents([{ ...WORK, id: 'moved', date: TUESDAY }], { now: '2027-01-10T12:00:05Z' });
  expect(revised.uid).toBe(original.uid);
  expect(revised.sequence).toBeGreaterThan(original.sequence);
});

test('pending work is tentative', () => {
  expect(exportEvents([{ ...WORK, status: 'pending' }], { employeeId: 'Ana' })).toMatchObject([
    { status: 'TENTATIVE', summary: 'Pending · Work' },
  ]);
});

test.each(SYNTAX_TEXTS)('the name %s stays text', (name) => {
  expect(exportEvents([WORK], { name })[0].summary).toBe(name);
});

test.each(['one, two;\nSUMMARY:three', '夜勤🌙'.repeat(40)])('the note %j stays text', (note) => {
  expect(exportEvents([{ ...WORK, note }], { includesNotes: true })).toMatchObject([
    { summary: 'Ana', description: note },
  ]);
});
