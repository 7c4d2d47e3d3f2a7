import { describeLines, resolveRow } from '../../../test/support/proposals';

test.each([
  ['its start', 'starting at [T1 2pm]', '14:00-20:00'],
  ['its end', 'finishing at [T1 8pm]', '14:00-20:00'],
  ['its end after midnight', 'ending at [T1 2am]', '20:00-02:00'],
])('a length is counted from a time that is said as %s', async (_, wording, expectedHours) => {
  const row = `[P1 Ana] does [L1 six hours] on [D1 Monday], ${wording} => shift P1 D1 T1 L1`;
  expect(describeLines((await resolveRow(row)).lines)).toEqual([`set_shift Ana 18 ${expectedHours}`]);
});
