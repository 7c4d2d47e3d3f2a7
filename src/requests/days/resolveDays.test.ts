import { createRequestContext, describeDates } from '../../../test/support/mentions';
import { findMentions } from '../find/findMentions';
import type { DayExpression, RequestContext } from '../mentions';
import { type DaySelection, resolveDays, resolveMove } from './resolveDays';

// Today is Wednesday 13 January 2027.
const context = createRequestContext('en');

function parseDay(text: string): DayExpression {
  const [mention] = findMentions(text, context).mentions;
  if (mention?.type !== 'day') throw new Error(`text "${text}" has no day mention`);
  return mention.expression;
}

function parseDays(...texts: string[]) {
  return texts.map(parseDay);
}

test.each<[string, DaySelection, string]>([
  ['until Friday', { until: parseDay('Friday') }, '01-13..01-15'],
  ['until Wednesday', { until: parseDay('Wednesday') }, '01-13'],
  ['back on Monday', { before: parseDay('Monday') }, '01-13..01-17'],
  ['back on Wednesday', { before: parseDay('Wednesday') }, '01-13..01-19'],
  ['Monday to Thursday', { days: parseDays('Monday'), until: parseDay('Thursday') }, '01-18..01-21'],
  [
    'Thursday to Saturday next week',
    { days: parseDays('Thursday'), until: parseDay('Saturday next week') },
    '01-21..01-23',
  ],
  [
    'Friday to Tuesday next week',
    { days: parseDays('Friday'), until: parseDay('Tuesday next week') },
    '01-15..01-19',
  ],
  ['the 30th to the 2nd', { days: parseDays('the 30th'), until: parseDay('the 2nd') }, '01-30..02-02'],
  ['the 14th to 16 March', { days: parseDays('the 14th'), until: parseDay('16 March') }, '03-14..03-16'],
  ['the 28th to 2 April', { days: parseDays('the 28th'), until: parseDay('2 April') }, '03-28..04-02'],
  [
    'three days from Tuesday',
    { days: parseDays('Tuesday'), duration: { count: 3, unit: 'day' } },
    '01-19..01-21',
  ],
  ['for four working days', { duration: { count: 4, unit: 'workday' } }, '01-13 01-14 01-15 01-18'],
  ['for a month', { duration: { count: 1, unit: 'month' } }, '01-13..02-12'],
  [
    'Mon-Fri except Wednesday',
    { days: parseDays('Mon-Fri'), except: parseDays('Wednesday') },
    '01-18 01-19 01-21 01-22',
  ],
  [
    'next week except the weekend',
    { days: parseDays('next week'), except: parseDays('the weekend') },
    '01-18..01-22',
  ],
  [
    'Sun-Tue except the weekend',
    { days: parseDays('Sun-Tue'), except: parseDays('the weekend') },
    '01-18 01-19',
  ],
  [
    'next week: Monday and Thursday',
    { days: parseDays('Monday', 'Thursday'), within: { days: parseDays('next week') } },
    '01-18 01-21',
  ],
  [
    'next week Monday, then Friday',
    { days: parseDays('Friday'), within: { days: parseDays('next week Monday') } },
    '01-22',
  ],
  [
    'weekdays until the 19th',
    { days: parseDays('weekdays'), within: { until: parseDay('the 19th') } },
    '01-13 01-14 01-15 01-18 01-19',
  ],
  [
    'Fridays for two weeks',
    { days: parseDays('Fridays'), duration: { count: 14, unit: 'day' } },
    '01-15 01-22',
  ],
  ['every Monday in January', { days: parseDays('every Monday in January') }, '01-18 01-25'],
  ['every other Friday in February', { days: parseDays('every other Friday in February') }, '02-05 02-19'],
  ['29 February', { days: parseDays('29 February') }, '2028-02-29'],
])('resolves %s', (_, selection, expected) => {
  expect(describeDates(resolveDays(selection, context))).toBe(expected);
});

test.each<[string, DaySelection]>([
  ['no day', {}],
  ['a repeat without an end', { days: parseDays('every Monday') }],
  ['a run longer than a year', { until: parseDay('1 March 2029') }],
])('gives no dates for %s', (_, selection) => {
  expect(resolveDays(selection, context)).toEqual([]);
});

test.each<[string, Partial<RequestContext>, string]>([
  ['next week', { weekStart: 'sun' }, '01-17..01-23'],
  ['Friday next week', { today: '2027-01-10' }, '01-15'],
  ['Friday next week', { today: '2027-01-10', weekStart: 'sun' }, '01-22'],
  ['Friday this week', { today: '2027-01-10' }, '01-15'],
  ['the weekend', { region: 'EG' }, '01-15 01-16'],
  ['the 31st', { today: '2027-02-01' }, '03-31'],
])('resolves "%s" with %j', (text, overrides, expected) => {
  expect(describeDates(resolveDays({ days: parseDays(text) }, { ...context, ...overrides }))).toBe(expected);
});

test.each([
  ['Friday', 'Thursday', '2027-01-15', '2027-01-14'],
  ['Friday next week', 'Thursday', '2027-01-22', '2027-01-21'],
  ['the 15th', '12 March', '2027-03-15', '2027-03-12'],
  ['the 3rd', '20 March', '2027-03-03', '2027-03-20'],
  ['the 28th', '2 February', '2027-01-28', '2027-02-02'],
  ['3 March', 'the 20th', '2027-03-03', '2027-03-20'],
  ['30 March', 'the 2nd', '2027-03-30', '2027-04-02'],
])('resolves a move from %s to %s', (fromText, toText, from, to) => {
  expect(resolveMove(parseDay(fromText), parseDay(toText), context)).toEqual({ from, to });
});
