import { createOff, createWork, FRIDAY, MONDAY, TUESDAY } from '../../test/support/seeds';
import { rankCoverCandidates } from './cover';
import { DEFAULT_RULE_SETTINGS } from './settings';

function rankNames({ ben = {}, cleo = {}, work = {}, shifts = [] }) {
  const employees = [{ id: 'Ana' }, { id: 'Ben', ...ben }, { id: 'Cleo', ...cleo }].map((fields) => ({
    archived: false,
    roleIds: [],
    availability: {},
    contractMinutes: null,
    ...fields,
  }));
  const rows = [createWork('Ana', TUESDAY, '06:00-14:00', work), ...shifts].map((shift, index) => ({
    ...shift,
    id: String(index),
  }));
  return rankCoverCandidates(rows[0], { employees, shifts: rows }, DEFAULT_RULE_SETTINGS).map(
    ({ employee }) => employee.id,
  );
}

test.each([
  ['is off', { shifts: [createOff('Ben', TUESDAY)] }],
  ['works at that time', { shifts: [createWork('Ben', MONDAY, '23:00-07:00')] }],
  ['is archived', { ben: { archived: true } }],
])('leaves out someone who %s', (_reason, setup) => {
  expect(rankNames(setup)).toEqual(['Cleo']);
});

test.each([
  [
    'is not rested',
    { shifts: [createWork('Ben', MONDAY, '20:00-22:00'), createWork('Cleo', FRIDAY, '09:00-17:00')] },
  ],
  ['is unavailable', { ben: { availability: { 2: 'unavailable' } } }],
  ['lacks the role', { work: { roleId: 'senior' }, cleo: { roleIds: ['senior'] } }],
  ['is nearer to their contract hours', { ben: { contractMinutes: 600 }, cleo: { contractMinutes: 1200 } }],
  ['has more hours that week', { shifts: [createWork('Ben', FRIDAY, '09:00-17:00')] }],
])('ranks lower someone who %s', (_reason, setup) => {
  expect(rankNames(setup)).toEqual(['Cleo', 'Ben']);
});
