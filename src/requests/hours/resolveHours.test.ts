import { type HoursContext, resolveNewEdge, resolveRange, resolveStartAndLength } from './resolveHours';
import { createRequestContext } from '../../../test/support/mentions';
import { findMentions } from '../find/findMentions';

const EMPTY_HOURS_CONTEXT: HoursContext = { presets: [], shifts: [] };

function parseRange(text: string) {
  return { start: text.slice(0, 5), end: text.slice(6) };
}

function resolveText(text: string, hoursContext: Partial<HoursContext> = {}) {
  const [mention] = findMentions(text, createRequestContext('en')).mentions;
  if (mention?.type !== 'hours') throw new Error(`text "${text}" has no hours mention`);
  return resolveRange(mention.from, mention.to, { ...EMPTY_HOURS_CONTEXT, ...hoursContext });
}

test.each<[string, Partial<HoursContext>, string]>([
  ['10 to 6', {}, '10:00-18:00'],
  ['2 to 10', {}, '14:00-22:00'],
  ['4 to 12', {}, '16:00-00:00'],
  ['9 to 9', {}, '09:00-21:00'],
  ['05-12', {}, '05:00-12:00'],
  ['5 to 13', {}, '05:00-13:00'],
  ['15 to 5', {}, '15:00-05:00'],
  ['14 to 10', {}, '14:00-22:00'],
  ['5 to 23', {}, '17:00-23:00'],
  ['6 to midnight', {}, '18:00-00:00'],
  ['8 to 9pm', {}, '08:00-21:00'],
  ['08:00-08:00', {}, '08:00-08:00'],
  ['19:00-11:30', {}, '19:00-23:30'],
  ['06:00-23:00', {}, '06:00-23:00'],
  ['10 to 6', { dayPart: 'night' }, '22:00-06:00'],
  ['4 to 12', { dayPart: 'night' }, '16:00-00:00'],
  ['1 to 5', { dayPart: 'night' }, '01:00-05:00'],
  ['5 to 11', { dayPart: 'morning' }, '05:00-11:00'],
  ['9am to 5', { dayPart: 'night' }, '09:00-17:00'],
  ['4 to 12', { presets: [parseRange('04:00-12:00')] }, '04:00-12:00'],
  ['10 to 6', { shifts: [parseRange('22:00-06:00')] }, '22:00-06:00'],
  ['2 to 2:30', { breakWithin: [parseRange('22:00-06:00')] }, '02:00-02:30'],
  ['7 to 7:30', { breakWithin: [parseRange('14:00-22:00')] }, '19:00-19:30'],
  ['13 to 2', { breakWithin: [] }, '13:00-14:00'],
])('resolves "%s" with the context %j to %s', (text, hoursContext, expected) => {
  expect(resolveText(text, hoursContext).range).toEqual(parseRange(expected));
});

test('offers the other reading when am or pm was a guess', () => {
  expect(resolveText('10 to 6').alternative).toEqual(parseRange('22:00-06:00'));
});

test.each(['10am to 6pm', '10-18', '05:00-12:00'])('offers no other reading of "%s"', (text) => {
  expect(resolveText(text).alternative).toBeNull();
});

test.each<[number, number, Partial<HoursContext>, string]>([
  [8, 360, {}, '08:00-14:00'],
  [3, 480, {}, '15:00-23:00'],
  [1, 30, { breakWithin: [parseRange('22:00-06:00')] }, '01:00-01:30'],
])(
  'resolves a start at %i for %i minutes with the context %j to %s',
  (hour, minutes, hoursContext, expected) => {
    expect(
      resolveStartAndLength({ hour, minute: 0 }, minutes, { ...EMPTY_HOURS_CONTEXT, ...hoursContext }).range,
    ).toEqual(parseRange(expected));
  },
);

test.each<['start' | 'end', string, number, string]>([
  ['end', '09:00-17:00', 8, '09:00-20:00'],
  ['end', '09:00-17:00', 12, '09:00-12:00'],
  ['end', '14:00-22:00', 12, '14:00-00:00'],
  ['end', '22:00-06:00', 8, '22:00-08:00'],
  ['start', '09:00-17:00', 11, '11:00-17:00'],
  ['start', '09:00-17:00', 1, '13:00-17:00'],
  ['start', '06:00-14:00', 5, '05:00-14:00'],
  ['start', '22:00-06:00', 9, '21:00-06:00'],
])('changing the %s of %s to %i gives %s', (edge, shift, hour, expected) => {
  expect(resolveNewEdge(edge, { hour, minute: 0 }, parseRange(shift)).range).toEqual(parseRange(expected));
});
