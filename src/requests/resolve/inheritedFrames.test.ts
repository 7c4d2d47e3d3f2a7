import { resolveRow } from '../../../test/support/proposals';

// Today is Wednesday the 13th, so Friday by itself is the 15th and Friday next week is the 22nd.
test.each([
  ['a week in a title line', 'Rota for next week\\n[P1 Ana] off [D1 Friday] => off P1 D1', '01-22'],
  ['dates in a title line', 'Rota Jan 18-24\\n[P1 Ana] off [D1 Friday] => off P1 D1', '01-22'],
  [
    'two linked dates in a title line',
    'Rota from the 18th to the 24th of January\\n[P1 Ana] off [D1 Friday] => off P1 D1',
    '01-22',
  ],
  ['the week of a title, for "all week"', 'w/c 25 Jan\\n[P1 Ana] off [D1 all week] => off P1 D1', '01-31'],
  ['a week named by its end', 'Week ending 24 Jan\\n[P1 Ana] off [D1 Friday] => off P1 D1', '01-22'],
  ['a month in a title line', 'Leave in March\\n[P1 Ana] on [D1 the 20th] => off P1 D1', '03-20'],
  [
    'a week that frames an earlier step',
    '[D1 Next week] [P1 Ana] is off [D2 Monday] and [P2 Ben] [D3 Friday] => off P1 D2 within D1 ; off P2 D3',
    '01-22',
  ],
  [
    "the week of the same person's earlier day",
    '[P1 Ana] [D1 Monday next week] [H1 9 to 5], off [D2 Friday] => shift P1 D1 H1 ; off P1 D2',
    '01-22',
  ],
])('%s frames a later day', async (_, row, expectedDate) => {
  expect((await resolveRow(row)).lines.at(-1).operation.date).toBe(`2027-${expectedDate}`);
});

test.each([
  ['a week in an aside', 'We open late next week. [P1 Ana] is off [D1 Friday] => off P1 D1'],
  ['dates that lack that weekday', 'Rota Jan 18-20\\n[P1 Ana] off [D1 Friday] => off P1 D1'],
  ['a title, when the day says "this"', 'Rota for next week\\n[P1 Ana] off [D1 this Friday] => off P1 D1'],
  [
    'a title, after a line about tomorrow',
    'Rota for next week\\n[P2 Ben] off [D1 tomorrow]\\n[P1 Ana] off [D2 Friday] => off P2 D1 ; off P1 D2',
  ],
  [
    "the week of another person's day",
    '[P1 Ana] is off [D1 Monday next week], [P2 Ben] [D2 Friday] => off P1 D1 ; off P2 D2',
  ],
])('%s does not frame it', async (_, row) => {
  expect((await resolveRow(row)).lines.at(-1).operation.date).toBe('2027-01-15');
});

test('a title does not frame "all this week"', async () => {
  const { lines } = await resolveRow('w/c 25 Jan\\n[P1 Ana] off [D1 all this week] => off P1 D1');
  expect(lines.at(-1).operation.date).toBe('2027-01-17');
});
