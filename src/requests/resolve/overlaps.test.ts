import { describeLines, resolveRow } from '../../../test/support/proposals';

test.each([
  [
    'a later shift replaces the one that it overlaps',
    '[P1 Ana] [D1 Monday] [H1 12 to 8]. PS: [D2 Monday] is [H2 2 to 9] => shift P1 D1 H1 ; shift P1 D2 H2',
    ['set_shift Ana 18 14:00-21:00'],
  ],
  [
    'both parts of a split shift stay',
    '[P1 Ana] [D1 Monday] [H1 8 to 12], then [H2 4 to 8] => shift P1 D1 H1 ; shift P1 D1 H2',
    ['set_shift Ana 18 08:00-12:00', 'set_shift Ana 18 16:00-20:00'],
  ],
  [
    "another person's overlapping shift stays",
    '[P1 Ana] [D1 Monday] [H1 12 to 8], [P2 Ben] [H2 2 to 9] => shift P1 D1 H1 ; shift P2 D1 H2',
    ['set_shift Ana 18 12:00-20:00', 'set_shift Ben 18 14:00-21:00'],
  ],
])('%s', async (_, row, expected) => {
  expect(describeLines((await resolveRow(row)).lines)).toEqual(expected);
});
