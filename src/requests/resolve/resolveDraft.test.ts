import { createTeam } from '../../../test/support/mentions';
import { describeLines, resolveRow } from '../../../test/support/proposals';

const ANA_FRIDAY = 'Ana 15 09:00-17:00';
const ANA_SPLIT = ['Ana 15 08:00-12:00', 'Ana 15 17:00-21:00'];

describe('meaning', () => {
  test.each([
    ['[P1 Ben] works [H1 10 to 6] [D1 Monday] => shift P1 D1 H1', [], ['set_shift Ben 18 10:00-18:00']],
    [
      '[P1 Ana] from [T1 8] for [L1 six hours] [D1 Friday] => shift P1 D1 T1 L1',
      [],
      ['set_shift Ana 15 08:00-14:00'],
    ],
    ['[P1 Ana] is on [H1* Early] [D1 Friday] => shift P1 D1 H1', [], ['set_shift Ana 15 06:00-14:00']],
    ['[P1 Ana] [D1 tonight] [H1 10 to 6] => shift P1 D1 H1', [], ['set_shift Ana 13 22:00-06:00']],
    [
      '[P1 Ana] [H1 4 to 12] [D1 Monday] => shift P1 D1 H1',
      ['Ana 12 04:00-12:00'],
      ['set_shift Ana 18 04:00-12:00'],
    ],
    [
      '[P1 Ana] break [H1 2 to 2:30] [D1 Friday] => break P1 D1 H1',
      ['Ana 15 22:00-06:00'],
      ['set_break Ana 15 02:00-02:30'],
    ],
    [
      '[P1 Ana] [H1 9 to 5] [D1 Mon-Wed], [D2 Tuesday] off => shift P1 D1 H1 ; off P1 D2',
      [],
      ['set_shift Ana 18 09:00-17:00', 'set_shift Ana 20 09:00-17:00', 'set_off Ana 19'],
    ],
    [
      '[P1 Ana] [D1 Friday] [H1 9 to 3], no, until [T1 4] => shift P1 D1 H1 ; end P1 D1 T1',
      [],
      ['set_shift Ana 15 09:00-16:00'],
    ],
    [
      "change [P1 Ana]'s start [D1 Friday] from 9 to [T1 10] => start P1 D1 T1",
      [ANA_FRIDAY],
      ['set_shift Ana 15 10:00-17:00'],
    ],
    [
      'move [P1 Ana] from [D1 15] to [D2 18 January] => move P1 D1 D2',
      [ANA_FRIDAY],
      ['delete Ana 15', 'set_shift Ana 18 09:00-17:00'],
    ],
    [
      '[P1 Ana] is off [D1 Mon-Tue], [P2 Ben] covers those [N1 two days] => off P1 D1 ; cover P1 P2 for N1',
      [],
      ['set_off Ana 18', 'set_off Ana 19', 'reassign Ana Ben 18', 'reassign Ana Ben 19'],
    ],
    [
      '[D1 Jan 14-22]: [P1 Ana] is off on [D2 Fridays] => off P1 D1 D2',
      [],
      ['set_off Ana 15', 'set_off Ana 22'],
    ],
    [
      '[P1 Ana] off [D1 Tuesday to Thursday] except [D2 Wednesday], on [D3 Wednesday] [H1 9 to 5] => off P1 D1 except D2 ; shift P1 D3 H1',
      [],
      ['set_off Ana 19', 'set_off Ana 21', 'set_shift Ana 20 09:00-17:00'],
    ],
    [
      '[P1 Ana] off [D1 Jan 19-21] except [D2 the 20th], then [H1 9 to 5] => off P1 D1 except D2 ; shift P1 D2 H1',
      [],
      ['set_off Ana 19', 'set_off Ana 21', 'set_shift Ana 20 09:00-17:00'],
    ],
    ['[P1 Ana] may be off [D1 Friday] => off P1 D1 maybe', [], ['set_off Ana 15 pending']],
    ['everyone but [P1 Ana] is off [D1 Friday] => off all P1 D1', [], ['set_off Ben 15', 'set_off Carla 15']],
    ['[P1 Ana] is back on [D1 Friday] => off P1 before D1', [], ['set_off Ana 13', 'set_off Ana 14']],
    [
      '[P1 Ana] off [D1 Monday to Wednesday] except [D2 Tuesday] => off P1 D1 except D2',
      [],
      ['set_off Ana 18', 'set_off Ana 20'],
    ],
    [
      '[P1 Ana] off [N1 two days] starting on [D1 Monday] => off P1 D1 for N1',
      [],
      ['set_off Ana 18', 'set_off Ana 19'],
    ],
    ['[D1 next week] [P1 Ana] is off on [D2 Friday] => off P1 D2 within D1', [], ['set_off Ana 22']],
    ['[D1 next week] [P1 Ana] is off on [D2 Friday] => off P1 D1 D2', [], ['set_off Ana 22']],
    ['[P1 Ben] covers for [P2 Ana] [D1 Friday] => cover P2 P1 D1', [], ['reassign Ana Ben 15']],
    ['[P1 Ana] and [P2 Ben] swap [D1 Friday] => swap P1 P2 D1', [], ['exchange Ana Ben 15']],
    [
      '[P1 Ana] stays until [T1 8] [D1 Friday] => end P1 D1 T1',
      [ANA_FRIDAY],
      ['set_shift Ana 15 09:00-20:00'],
    ],
    [
      '[P1 Ana] in [L1 an hour] sooner [D1 Friday] => start P1 D1 earlier L1',
      [ANA_FRIDAY],
      ['set_shift Ana 15 08:00-17:00'],
    ],
    [
      'push [P1 Ana] back [L1 two hours] [D1 Friday] => slide P1 D1 later L1',
      [ANA_FRIDAY],
      ['set_shift Ana 15 11:00-19:00'],
    ],
    [
      '[P1 Ana] stays until [T1 10pm] [D1 Friday] => end P1 D1 T1',
      ANA_SPLIT,
      ['set_shift Ana 15 17:00-22:00'],
    ],
    [
      'everyone leaves at [T1 3] [D1 Friday] => end all D1 T1',
      [ANA_FRIDAY],
      ['set_shift Ana 15 09:00-15:00'],
    ],
    [
      '[D1 Friday] [P1 Ana] starts at [T1 7] and ends at [T2 3] => start P1 D1 T1 ; end P1 D1 T2',
      [],
      ['set_shift Ana 15 07:00-15:00'],
    ],
    [
      '[D1 Friday] [P1 Ana] starts at [T1 7] and stays [L1 an hour] longer => start P1 D1 T1 ; end P1 D1 later L1',
      [ANA_FRIDAY],
      ['set_shift Ana 15 07:00-18:00'],
    ],
    [
      '[P1 Ben] covers [P2 Ana] [D1 Friday] and stays until [T1 8] => end P1 D1 T1 ; cover P2 P1 D1',
      [ANA_FRIDAY],
      ['set_shift Ben 15 09:00-20:00', 'reassign Ana Ben 15'],
    ],
    [
      'move [P1 Ana] from [D1 Friday] to [D2 Monday] => move P1 D1 D2',
      [ANA_FRIDAY],
      ['delete Ana 15', 'set_shift Ana 18 09:00-17:00'],
    ],
    [
      'move [P1 Ana] from [D1 Friday] to [D2 Monday], [H1 10 to 4] => move P1 D1 D2 H1',
      [ANA_FRIDAY],
      ['delete Ana 15', 'set_shift Ana 18 10:00-16:00'],
    ],
    [
      '[P1 Ben] same as [P2 Ana] [D1 Friday] => shift P1 D1 like P2',
      [ANA_FRIDAY],
      ['set_shift Ben 15 09:00-17:00'],
    ],
    [
      '[P1 Ben] same as [P2 Ana], who is [H1 1 to 5] [D1 Friday] => shift P1 D1 like P2 ; shift P2 D1 H1',
      [ANA_FRIDAY],
      ['set_shift Ben 15 13:00-17:00', 'set_shift Ana 15 13:00-17:00'],
    ],
    [
      '[P1 Ana] [D1 Thursday] same as [D2 Monday] => shift P1 D1 like D2',
      ['Ana 11 07:00-13:00'],
      ['set_shift Ana 14 07:00-13:00'],
    ],
    [
      '[P1 Ana] [D1 next week] same as [D2 this week] => shift P1 D1 like D2',
      ['Ana 11 07:00-13:00', ANA_FRIDAY],
      ['set_shift Ana 18 07:00-13:00', 'set_shift Ana 22 09:00-17:00'],
    ],
    [
      'confirm [P1 Ana] [D1 Friday] => confirm P1 D1',
      [`${ANA_FRIDAY} pending`],
      ['set_shift Ana 15 09:00-17:00'],
    ],
    ['confirm [P1 Ana] [D1 Friday] => confirm P1 D1', [ANA_FRIDAY, 'Ana 15 off pending'], ['set_off Ana 15']],
    ['[P1 Ana] is off [D1 Friday], yes, off [D2 Friday] => off P1 D1 ; off P1 D2', [], ['set_off Ana 15']],
  ])('%s, with %j', async (row, shifts, expected) => {
    const { lines } = await resolveRow(row, { shifts });
    expect(describeLines(lines)).toEqual(expected);
  });
});

describe('fields for the planner', () => {
  test.each([
    ['[P1 Ana] [H1 6 to 9pm] [D1 Friday] => shift P1 D1 H1', [{ placement: 'replace' }]],
    ['[P1 Ana] also [H1 6 to 9pm] [D1 Friday] => shift P1 D1 H1 also', [{ placement: 'add' }]],
    ['[P1 Ana] on [H1* Early] [D1 Friday] => shift P1 D1 H1', [{ presetId: 'early' }]],
    [
      '[P1 Ana] stays until [T1 8] [D1 Friday] => end P1 D1 T1',
      [{ targetShiftId: ANA_FRIDAY, keepsStatus: true }],
    ],
    [
      'move [P1 Ana] from [D1 Friday] to [D2 Monday] => move P1 D1 D2',
      [{ targetShiftId: ANA_FRIDAY }, { movedShiftId: ANA_FRIDAY }],
    ],
  ])('%s', async (row, expected) => {
    const { lines } = await resolveRow(row, { shifts: [ANA_FRIDAY] });
    expect(lines.map((line) => line.operation)).toMatchObject(expected);
  });
});

test('marks the words behind each line', async () => {
  const { lines, draft } = await resolveRow(
    '[P1 Ana] is off [D1 tomorrow], [P2 Ben] works [H1 10 to 6] [D2 Monday] => off P1 D1 ; shift P2 D2 H1',
  );
  const words = lines.map((line) => line.spans.map(({ start, end }) => draft.text.slice(start, end)));
  expect(words).toEqual([
    ['Ana', 'tomorrow'],
    ['Ben', '10 to 6', 'Monday'],
  ]);
});

test('lists a person who is named but is in no line', async () => {
  const { unusedPeople } = await resolveRow('[P1 Ben] says [P2 Ana] is off [D1 Friday] => off P2 D1');
  expect(unusedPeople).toEqual([{ name: 'Ben', employeeIds: ['Ben'], spans: [{ start: 0, end: 3 }] }]);
});

test('offers the other half of the day when am or pm was a guess', async () => {
  const { lines } = await resolveRow('[P1 Ana] [H1 7 to 11] [D1 Friday] => shift P1 D1 H1');
  expect(lines[0].alternatives).toMatchObject([{ start: '19:00', end: '23:00' }]);
});

test('offers the following week for "next Friday"', async () => {
  const { lines } = await resolveRow('[P1 Ana] is off [D1 next Friday] => off P1 D1');
  expect(lines[0]).toMatchObject({
    operation: { date: '2027-01-15' },
    alternatives: [{ date: '2027-01-22' }],
  });
});

test('shows that a misspelt name was matched', async () => {
  const { lines } = await resolveRow('[P1 Anna] is off [D1 Friday] => off P1 D1');
  expect(lines[0]).toMatchObject({
    hasApproximateName: true,
    operation: { employeeRef: 'Anna', employeeId: 'Ana' },
  });
});

test('refuses a request that expands past the operation limit', async () => {
  const team = createTeam(Array.from({ length: 200 }, (_, index) => `Member${index}`));
  const result = await resolveRow('everyone is off for [N1 52 weeks] => off all for N1', { team });
  expect(result).toMatchObject({ status: 'failed', reason: 'tooManyChanges' });
});

test('gives the same lines after the draft has been through JSON', async () => {
  const { draft, lines, resolveAgain } = await resolveRow(
    '[P1 Ana] [H1 7 to 11] [D1 Friday] => shift P1 D1 H1',
  );
  expect((await resolveAgain(JSON.parse(JSON.stringify(draft)))).lines).toEqual(lines);
});
