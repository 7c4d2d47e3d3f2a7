import { createTeam } from '../../../test/support/mentions';
import { describeLines, resolveRow } from '../../../test/support/proposals';
import { answerQuestion, editLine, removeLine } from '../proposal';

const ANA_FRIDAY = 'Ana 15 09:00-17:00';
const ANA_SPLIT = ['Ana 15 08:00-12:00', 'Ana 15 17:00-21:00'];
const TWO_SAMS = createTeam(['Sam Lee', 'Sam Roy']);
const MOVE_ROW = 'move [P1 Ana] from [D1 Friday] to [D2 Monday] => move P1 D1 D2';
const HOURS_ANSWER = { kind: 'hours', hours: { start: '08:00', end: '16:00' } };

describe.each([
  {
    name: 'a missing day',
    row: '[P1 Ana] is sick => off P1',
    before: ['set_off Ana ?day'],
    answer: { kind: 'day', date: '2027-01-14' },
    after: ['set_off Ana 14'],
  },
  {
    name: 'a day that two steps about one person lack',
    row: '[P1 Ana] is sick, [P2 Ben] covers => off P1 ; cover P1 P2',
    before: ['set_off Ana ?day', 'reassign Ana Ben ?day'],
    answer: { kind: 'day', date: '2027-01-14' },
    after: ['set_off Ana 14', 'reassign Ana Ben 14'],
  },
  {
    name: 'missing hours',
    row: '[P1 Ana] and [P2 Ben] work [D1 Friday] => shift P1 P2 D1',
    before: ['set_shift Ana 15 ?hours', 'set_shift Ben 15 ?hours'],
    answer: HOURS_ANSWER,
    after: ['set_shift Ana 15 08:00-16:00', 'set_shift Ben 15 08:00-16:00'],
  },
  {
    name: 'a move from an empty day',
    row: MOVE_ROW,
    before: ['delete Ana 15 ?hours', 'set_shift Ana 18 ?hours'],
    answer: HOURS_ANSWER,
    after: ['delete Ana 15', 'set_shift Ana 18 08:00-16:00'],
  },
  {
    name: 'a name that fits two people',
    row: '[P1 Sam] is off [D1 Friday] => off P1 D1',
    team: TWO_SAMS,
    before: ['set_off Sam 15 ?whichPerson'],
    answer: { kind: 'person', employeeId: 'Sam Roy' },
    after: ['set_off Sam Roy 15'],
  },
  {
    name: 'an exception that fits two people',
    row: 'everyone but [P1 Sam] is off [D1 Friday] => off all P1 D1',
    team: TWO_SAMS,
    before: ['set_off Sam Lee 15 ?whichPerson', 'set_off Sam Roy 15 ?whichPerson'],
    answer: { kind: 'person', employeeId: 'Sam Roy' },
    after: ['set_off Sam Lee 15'],
  },
  {
    name: 'an unknown name that is created',
    row: '[P1 Carl] is off [D1 Friday] => off P1 D1',
    before: ['set_off Carl 15 ?unknownPerson'],
    answer: { kind: 'person', employeeId: null },
    after: ['set_off Carl 15'],
  },
  {
    name: 'an unknown name that is a member with a shift',
    row: '[P1 Carl] stays until [T1 8] [D1 Friday] => end P1 D1 T1',
    shifts: ['Carla 15 09:00-17:00'],
    before: ['set_shift Carl 15 ?unknownPerson'],
    answer: { kind: 'person', employeeId: 'Carla' },
    after: ['set_shift Carla 15 09:00-20:00'],
  },
  {
    name: 'an archived person',
    row: '[P1 Ana] is off [D1 Friday] => off P1 D1',
    team: [{ id: 'Ana', name: 'Ana', aliases: [], archived: true }],
    before: ['set_off Ana 15 ?archivedPerson'],
    answer: { kind: 'person', employeeId: 'Ana' },
    after: ['set_off Ana 15'],
  },
  {
    name: 'one of two shifts',
    row: MOVE_ROW,
    shifts: ANA_SPLIT,
    before: ['delete Ana 15 ?whichShift', 'set_shift Ana 18 ?whichShift'],
    answer: { kind: 'shifts', shiftIds: [ANA_SPLIT[1]] },
    after: ['delete Ana 15', 'set_shift Ana 18 17:00-21:00'],
  },
  {
    name: 'an unsure reading beside a sure line',
    row: '[P1 Ana] is off [D1 Friday], drop [P2 Ben] too => off P1 D1',
    unsureParts: [[[['off', 'P3', 'D2']], [['delete', 'P3', 'D2']]]],
    before: ['set_off Ana 15', '?reading'],
    answer: { kind: 'reading', optionIndex: 1 },
    after: ['set_off Ana 15', 'delete Ben 15'],
  },
])('$name', ({ row, before, answer, after, ...setup }) => {
  test('is asked', async () => {
    expect(describeLines((await resolveRow(row, setup)).lines)).toEqual(before);
  });

  test('is settled by one answer', async () => {
    const { draft, lines, resolveAgain } = await resolveRow(row, setup);
    const answered = await resolveAgain(answerQuestion(draft, lines.at(-1).question.id, answer));
    expect(describeLines(answered.lines)).toEqual(after);
  });
});

test.each([
  [
    'similar members for an unknown name',
    '[P1 Carl] is off [D1 Friday] => off P1 D1',
    { similarEmployeeIds: ['Carla'] },
  ],
  ['working days for a delete', "cancel [P1 Ana]'s shift => delete P1", { options: ['2027-01-15'] }],
  [
    'the presets that a word fits',
    '[P1 Ana] on [H1* nights] [D1 Monday] => shift P1 D1 H1',
    { options: [{ presetId: 'night-a' }, { presetId: 'night-b' }] },
  ],
  [
    'the middle of the shift for a break',
    '[P1 Ana] gets a [L1 30 minute] break [D1 Friday] => break P1 D1 L1',
    { options: [{ start: '13:00', end: '13:30' }] },
  ],
])('offers %s', async (_, row, expected) => {
  const { lines } = await resolveRow(row, { shifts: [ANA_FRIDAY] });
  expect(lines[0].question).toMatchObject(expected);
});

test("offers the person's usual hours first", async () => {
  const { lines } = await resolveRow('[P1 Ana] works [D1 Monday] => shift P1 D1', { shifts: [ANA_FRIDAY] });
  expect(lines[0].question.options[0]).toEqual({ start: '09:00', end: '17:00' });
});

test('takes the shift in the part of the day that was said', async () => {
  const { lines } = await resolveRow('cancel [P1 Ana] [D1 Friday evening] => delete P1 D1', {
    shifts: ANA_SPLIT,
  });
  expect(lines).toMatchObject([{ question: null, operation: { targetShiftId: ANA_SPLIT[1] } }]);
});

test('does not ask between readings that give the same operations', async () => {
  const unsureParts = [[[['off', 'P1', 'until', 'D2']], [['off', 'P1', 'D2']]]];
  const { lines } = await resolveRow('[P1 Ana] is off through [D1 today] => none', { unsureParts });
  expect(describeLines(lines)).toEqual(['set_off Ana 13']);
});

test('removes both lines of a move together', async () => {
  const { draft, lines, resolveAgain } = await resolveRow(MOVE_ROW, { shifts: [ANA_FRIDAY] });
  expect((await resolveAgain(removeLine(draft, lines[1].id))).lines).toEqual([]);
});

test('keeps a line removed after its question is answered on another line', async () => {
  const { draft, lines, resolveAgain } = await resolveRow(
    '[P1 Ana] and [P2 Ben] work [H1 9 to 5] => shift P1 P2 H1',
  );
  const answered = answerQuestion(removeLine(draft, lines[0].id), lines[1].question.id, {
    kind: 'day',
    date: '2027-01-14',
  });
  expect(describeLines((await resolveAgain(answered)).lines)).toEqual(['set_shift Ben 14 09:00-17:00']);
});

test('closes the question of an edited line', async () => {
  const { draft, lines, resolveAgain } = await resolveRow('[P1 Ana] is sick => off P1');
  const edited = editLine(draft, lines[0].id, { ...lines[0].operation, date: '2027-01-20' });
  expect(describeLines((await resolveAgain(edited)).lines)).toEqual(['set_off Ana 20']);
});
