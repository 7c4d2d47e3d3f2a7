/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { createBreak, createWork } from '../../test/support/seeds';
import { createI18n } from '../i18n/createI18n';
import { createFormatter } from '../i18n/formatter';
import {
  addDays,
  getFirstDateOfWeek,
  getWeekday,
  isValidDate,
  listDates,
  toIsoDate,
  toLocalNoon,
} from './dates';
import { sumPaidMinutes } from './paidTime';

const DATES = listDates({ from: '2026-12-25', to: '2028-01-05' });

describe.each(['Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kolkata', 'Europe/Berlin'])(
  'in %s',
  (timeZone) => {
    beforeAll(() => setTimeZone(timeZone));

    test('a year of dates has no gap or repeat', () => {
      expect(new Set(DATES).size).toBe(377);
    });

    test('every date survives a round trip through a picker', () => {
      expect(DATES.map((date) => toIsoDate(toLocalNoon(date)))).toEqual(DATES);
    });

    test('weekdays match the local calendar', () => {
      expect(DATES.map(getWeekday)).toEqual(DATES.map((date) => toLocalNoon(date).getDay()));
    });

    test.each(['00:00', '23:59'])('today is the local date at %s', (time) => {
      expect(toIsoDate(new Date(`2027-12-31T${time}`))).toBe('2027-12-31');
    });

    test.each([
      ['mon', '2026-12-28'],
      ['sun', '2027-01-03'],
    ])('the week of 3 January 2027 from %s starts on %s', (weekStart, expectedDate) => {
      expect(getFirstDateOfWeek('2027-01-03', weekStart)).toBe(expectedDate);
    });

    test('dates and times are formatted as stored', () => {
      const { formatDate, formatTime } = createFormatter(createI18n('en').t, {
        language: 'en',
        region: 'GB',
        currency: null,
        clock24: true,
      });
      expect([formatDate(addDays('2027-03-27', 1)), formatTime('02:30')]).toEqual(['Sun 28 Mar', '02:30']);
    });
  },
);

test.each([
  ['Europe/Berlin', '2027-03-27', 7],
  ['Europe/Berlin', '2027-10-30', 9],
  ['America/Los_Angeles', '2027-03-13', 7],
  ['America/Los_Angeles', '2027-11-06', 9],
  ['Pacific/Auckland', '2027-04-03', 9],
  ['Pacific/Auckland', '2027-09-25', 7],
  ['Asia/Kolkata', '2027-12-31', 8],
])('in %s, 22:00-06:00 from %s is paid as %i hours', (timeZone, date, expectedHours) => {
  setTimeZone(timeZone);
  expect(sumPaidMinutes([createWork('Ana', date, '22:00-06:00')])).toBe(expectedHours * 60);
});

test('overlapping breaks across midnight are deducted once', () => {
  const date = '2027-01-11';
  expect(
    sumPaidMinutes([
      createWork('Ana', date, '22:00-06:00'),
      createBreak('Ana', date, '00:00-00:45'),
      createBreak('Ana', date, '23:45-00:15'),
    ]),
  ).toBe(7 * 60);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-30', false],
  ['2027-13-01', false],
  ['2027-1-1', false],
])('isValidDate(%s) is %s', (text, expected) => {
  expect(isValidDate(text)).toBe(expected);
});
