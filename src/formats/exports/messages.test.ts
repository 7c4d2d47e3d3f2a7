import { createRota, createTestFormatter } from '../../../test/support/rota';
import {
  createBreak,
  createOff,
  createWork,
  MONDAY,
  MONDAY_MORNING,
  SUNDAY,
  TUESDAY,
} from '../../../test/support/seeds';
import { writeChangesMessage, writeRotaMessage } from './messages';

const formatter = createTestFormatter();

describe('writeRotaMessage', () => {
  const seed = {
    settings: { senderLabel: 'Corner Café' },
    employees: ['Ana', 'Ben', 'Cy'],
    shifts: [
      createWork('Ana', MONDAY, '09:00-17:00'),
      createBreak('Ana', MONDAY, '13:00-13:30'),
      createOff('Ana', TUESDAY),
      createWork('Ben', SUNDAY, '22:00-06:00', { status: 'pending', note: 'Bring\nkeys' }),
      createWork(null, TUESDAY, '09:00-17:00'),
    ],
  };

  test('the team is listed by person', () => {
    expect(writeRotaMessage(createRota(seed), formatter).split('\n\n')).toEqual([
      'Corner Café\n11 Jan 2027 – 17 Jan 2027',
      'Ana\nMon 11 Jan: 09:00–17:00 · Break 13:00–13:30\nTue 12 Jan: Off',
      'Ben\nSun 17 Jan: 22:00–06:00 +1 (Pending)',
      'Open shifts\nTue 12 Jan: 09:00–17:00',
    ]);
  });

  test('one person is named in the title', () => {
    expect(writeRotaMessage(createRota(seed, { employeeId: 'Ben' }), formatter)).toBe(
      'Ben · Corner Café\n11 Jan 2027 – 17 Jan 2027\n\nSun 17 Jan: 22:00–06:00 +1 (Pending)',
    );
  });

  test("a note stays on its shift's line", () => {
    expect(writeRotaMessage(createRota(seed, { includesNotes: true }), formatter)).toContain(
      '(Pending) · Bring keys\n',
    );
  });
});

describe('writeChangesMessage', () => {
  const work = createWork('Ana', MONDAY, '09:00-17:00');
  const lunch = createBreak('Ana', MONDAY, '13:00-13:30');

  function listChangeParagraphs(sharedShifts, currentShifts, currentEmployees = ['Ana', 'Ben']) {
    const { range, rows, shifts } = createRota({ employees: ['Ana', 'Ben'], shifts: sharedShifts });
    const sharedAt = new Date(MONDAY_MORNING).toISOString();
    const share = { ...range, sharedAt, shifts, people: rows.flatMap(({ person }) => person ?? []) };
    const rota = createRota({ employees: currentEmployees, shifts: currentShifts });
    return writeChangesMessage(rota, [share], formatter)?.split('\n\n').slice(1) ?? null;
  }

  test.each([
    ['new hours', [work, lunch], [{ ...work, end: '18:00' }, lunch], '09:00–17:00 → 09:00–18:00'],
    ['a new shift', [], [work], 'No shift → 09:00–17:00'],
    ['a removed shift', [work, lunch], [], '09:00–17:00 → No shift'],
    ['a day off', [work, lunch], [createOff('Ana', MONDAY)], '09:00–17:00 → Off'],
    ['a confirmation', [{ ...work, status: 'pending' }], [work], '09:00–17:00 (Pending) → 09:00–17:00'],
    ['a new break', [work], [work, lunch], '09:00–17:00 → 09:00–17:00, Break 13:00–13:30'],
  ])('%s is described', (_name, sharedShifts, currentShifts, expectedChange) => {
    expect(listChangeParagraphs(sharedShifts, currentShifts)).toEqual([`Ana\nMon 11 Jan: ${expectedChange}`]);
  });

  test('a filled open shift is listed on both sides', () => {
    expect(listChangeParagraphs([{ ...work, employeeId: null }], [work])).toEqual([
      'Ana\nMon 11 Jan: No shift → 09:00–17:00',
      'Open shifts\nMon 11 Jan: 09:00–17:00 → No shift',
    ]);
  });

  test('an equal shift under another id is no change', () => {
    expect(listChangeParagraphs([work], [{ ...work, id: 'another' }])).toBeNull();
  });

  test('somebody who is no longer on the team is still named', () => {
    expect(listChangeParagraphs([work], [], ['Ben'])).toEqual(['Ana\nMon 11 Jan: 09:00–17:00 → No shift']);
  });
});
