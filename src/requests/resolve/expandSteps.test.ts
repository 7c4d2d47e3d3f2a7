import { resolveRow } from '../../../test/support/proposals';

// Today is Wednesday the 13th.
test.each([
  ['today', '[P1 Ana] is off [D1 the rest of the week] => off P1 D1', [13, 14, 15, 16, 17]],
  [
    'a day of its step',
    '[P1 Ana] is off [D1 Friday] and [D2 the rest of the week] => off P1 D1 D2',
    [15, 16, 17],
  ],
  [
    "the end of that person's previous step",
    'w/c 25 Jan\\n[P1 Ana] [D1 Thu] [H1 9-5], [D2 rest of the week] off => shift P1 D1 H1 ; off P1 D2',
    [29, 30, 31],
  ],
  [
    "today, after another person's day",
    '[P2 Ben] works [D1 Friday] [H1 9-5], [P1 Ana] is off [D2 the rest of the week] => shift P2 D1 H1 ; off P1 D2',
    [13, 14, 15, 16, 17],
  ],
])('the rest of the week counts from %s', async (_, row, expectedDays) => {
  const daysOff = (await resolveRow(row)).lines.filter(({ operation }) => operation.action === 'set_off');
  expect(daysOff.map(({ operation }) => Number(operation.date.slice(-2)))).toEqual(expectedDays);
});
