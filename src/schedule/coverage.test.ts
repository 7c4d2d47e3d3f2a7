import { createWork, MONDAY } from '../../test/support/seeds';
import { findCoveredPresets, getDayCoverage } from './coverage';

const PRESETS = [
  { id: 'early', start: '06:00', end: '14:00' },
  { id: 'late', start: '14:00', end: '22:00' },
  { id: 'night', start: '22:00', end: '06:00' },
];

test.each([
  ['06:00', '14:00', ['early']],
  ['07:00', '15:00', ['early']],
  ['06:00', '22:00', ['early', 'late']],
  ['23:00', '07:00', ['night']],
  ['12:00', '16:00', []],
])('work from %s to %s counts towards %j', (start, end, expectedIds) => {
  expect(findCoveredPresets({ start, end }, PRESETS).map(({ id }) => id)).toEqual(expectedIds);
});

describe('getDayCoverage', () => {
  const coverage = getDayCoverage(
    MONDAY,
    [
      createWork('Ana', MONDAY, '06:00-14:00'),
      createWork('Ana', MONDAY, '18:00-20:00'),
      createWork('Ben', MONDAY, '14:00-22:00'),
      createWork(null, MONDAY, '06:00-14:00'),
    ],
    {
      presets: PRESETS,
      needs: [
        { presetId: 'early', roleId: null, countByWeekday: [0, 7, 0, 0, 0, 0, 0] },
        { presetId: 'early', roleId: 'senior', countByWeekday: [0, 1, 0, 0, 0, 0, 0] },
      ],
      employeesById: new Map([
        ['Ana', { roleIds: [] }],
        ['Ben', { roleIds: ['senior'] }],
      ]),
    },
  );

  test('counts a split shift once and an open shift not at all', () => {
    expect(coverage.headcount).toBe(2);
  });

  test('counts a role’s need among the preset’s total', () => {
    expect(coverage.requiredHeadcount).toBe(7);
  });

  test('counts a missing role among the missing people', () => {
    expect(coverage.missingHeadcount).toBe(6);
  });

  test('counts only people on the preset who have the role', () => {
    expect(coverage.needs.map(({ scheduledCount }) => scheduledCount)).toEqual([1, 0]);
  });
});
