import { describeLines, resolveRow } from '../../../test/support/proposals';

test.each([
  [
    'a day off takes one of the listed days out',
    '[P1 Ana] [D1 Monday] and [D2 Tuesday] [H1 9 to 5], no, [D3 Tuesday] off => shift P1 D1 D2 H1 ; off P1 D3',
    ['set_shift Ana 18 09:00-17:00', 'set_off Ana 19'],
  ],
  [
    'one day of a run can be tentative',
    '[P1 Ana] [D1 Mon-Tue] [H1 9 to 5] ([D2 Tuesday] tbc) => shift P1 D1 H1 ; shift P1 D2 H1 maybe',
    ['set_shift Ana 18 09:00-17:00', 'set_shift Ana 19 09:00-17:00 pending'],
  ],
  [
    'a tentative day off leaves the run whole',
    '[P1 Ana] [D1 Mon-Tue] [H1 9 to 5], maybe off [D2 Tuesday] => shift P1 D1 H1 ; off P1 D2 maybe',
    ['set_shift Ana 18 09:00-17:00', 'set_shift Ana 19 09:00-17:00', 'set_off Ana 19 pending'],
  ],
])('%s', async (_, row, expected) => {
  expect(describeLines((await resolveRow(row)).lines)).toEqual(expected);
});
