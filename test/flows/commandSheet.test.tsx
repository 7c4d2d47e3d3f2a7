import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  findButton,
  flushPendingWork,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { listProposalLines, REQUEST_FIELD_LABEL, sendRequest } from '../support/requests';
import { createWork, FRIDAY, THURSDAY, TUESDAY } from '../support/seeds';
import { readAllRows, readShiftLines } from '../support/testStore';

const EARLY = {
  id: 'early',
  name: 'Early',
  start: '06:00',
  end: '14:00',
  breakRange: { start: '10:00', end: '10:30' },
};
const FRIDAY_SHIFT = createWork('Ana', FRIDAY, '09:00-17:00', { id: 'friday', note: 'Keys' });

function renderWithModel(seed) {
  return renderApp({ employees: ['Ana', 'Ben'], hasModel: true, ...seed });
}

async function applyAll(device) {
  await pressButton('Apply all');
  return readShiftLines(device.sql);
}

test('a request shows the need that it leaves unmet, and no other', async () => {
  await renderWithModel({
    presets: [EARLY, { ...EARLY, id: 'late', name: 'Late', start: '14:00', end: '22:00', breakRange: null }],
    needs: ['early', 'late'].map((id) => ({
      id,
      presetId: id,
      roleId: null,
      countByWeekday: Array(7).fill(1),
    })),
    shifts: [createWork('Ana', FRIDAY, '06:00-14:00')],
  });
  await sendRequest('Ana is off on Friday');
  expect(await screen.findAllByText('Scheduled: 0 of 1')).toHaveLength(1);
  expect(screen.getByText('Early')).toBeOnTheScreen();
});

describe('a line', () => {
  test('shows the person, the date, what it replaces, the hours and their length', async () => {
    await renderWithModel({ shifts: [FRIDAY_SHIFT] });
    const [line] = await sendRequest('Ana works 10 to 6 on Friday');
    expect(line).toHaveTextContent(/^Ana.*Fri 15 Jan.*09:00–17:00.*→.*10:00–18:00.*8 h/);
  });

  test('with two people says whose warning it shows', async () => {
    await renderWithModel({ shifts: [FRIDAY_SHIFT, createWork('Ben', THURSDAY, '16:00-23:00')] });
    const [line] = await sendRequest('Ben covers for Ana on Friday');
    expect(line).toHaveTextContent(/Ben · Only 10 h of rest/);
  });

  test('has its words marked in the transcript', async () => {
    await renderWithModel();
    await sendRequest('Ana is off tomorrow');
    expect(screen.getAllByTestId('marked-words').map((mark) => mark.props.children)).toEqual([
      'Ana',
      'tomorrow',
    ]);
  });

  test('shows a name that matched despite its spelling', async () => {
    await renderWithModel();
    const [line] = await sendRequest('Anna is off on Friday');
    expect(within(line).getByText('You said “Anna”')).toBeOnTheScreen();
  });

  test('says that there is no shift to hand over', async () => {
    await renderWithModel();
    const [line] = await sendRequest('Ben covers for Ana on Friday');
    expect(within(line).getByText('There is no shift to hand over that day.')).toBeOnTheScreen();
    expect(await findButton('Apply all')).toBeDisabled();
  });

  test('with an error disables Apply until it is removed', async () => {
    const device = await renderWithModel({
      shifts: [FRIDAY_SHIFT, createWork('Ben', FRIDAY, '12:00-20:00')],
    });
    await sendRequest('Ben covers for Ana on Friday. Ana is off on Tuesday');
    expect(screen.getByText(/^Overlapping shifts/)).toBeOnTheScreen();
    expect(await findButton('Apply all')).toBeDisabled();
    await pressButton(/^Remove: Ben covers for Ana/);
    expect(await applyAll(device)).toContain(`Ana ${TUESDAY} off`);
  });

  test('can be changed in the entry form, and keeps the id and note of its shift', async () => {
    const device = await renderWithModel({ shifts: [FRIDAY_SHIFT] });
    await sendRequest('Ana works 10 to 6 on Friday');
    await pressButton(/^Edit: Ana/);
    await pickValue('End', '19:00');
    await pressControl('radio', 'Pending');
    await pressButton('Done');
    await applyAll(device);
    expect((await readAllRows(device.sql)).shifts).toMatchObject([
      { id: 'friday', start: '10:00', end: '19:00', status: 'pending', note: 'Keys' },
    ]);
  });
});

describe('one tap', () => {
  const splitDay = [createWork('Ana', FRIDAY, '08:00-12:00'), createWork('Ana', FRIDAY, '14:00-18:00')];

  test.each([
    {
      idea: 'picks a similar name',
      seed: { employees: ['Carla'] },
      text: 'Carl is off on Friday',
      name: 'Carla',
      expected: [`Carla ${FRIDAY} off`],
    },
    {
      idea: 'says which Sam',
      seed: { employees: ['Sam Lee', 'Sam Wood'] },
      text: 'Sam is off on Friday',
      name: 'Sam Wood',
      expected: [`Sam Wood ${FRIDAY} off`],
    },
    {
      idea: 'restores an archived person',
      seed: { employees: [{ name: 'Dana', archived: true }] },
      text: 'Dana is off on Friday',
      name: 'Restore Dana',
      expected: [`Dana ${FRIDAY} off`],
    },
    {
      idea: 'gives the day',
      text: 'Ana works 9 to 5',
      name: 'Thu 14 Jan',
      expected: [`Ana ${THURSDAY} work 09:00-17:00`],
    },
    {
      idea: 'gives a preset’s hours and break',
      seed: { presets: [EARLY] },
      text: 'Ana works on Friday',
      name: /^Early/,
      expected: [`Ana ${FRIDAY} work 06:00-14:00`, `Ana ${FRIDAY} break 10:00-10:30`],
    },
    {
      idea: 'answers for every line that shares the question',
      text: 'Ana and Ben work on Friday',
      name: '09:00–17:00',
      expected: [`Ana ${FRIDAY} work 09:00-17:00`, `Ben ${FRIDAY} work 09:00-17:00`],
    },
    {
      idea: 'says which shift',
      seed: { shifts: splitDay },
      text: 'Cancel Ana’s shift on Friday',
      name: '08:00–12:00',
      expected: [`Ana ${FRIDAY} work 14:00-18:00`],
    },
    {
      idea: 'takes the other reading of am and pm',
      text: 'Ana works 7 to 11 on Friday',
      name: '19:00–23:00 instead',
      expected: [`Ana ${FRIDAY} work 19:00-23:00`],
    },
    {
      idea: 'takes the other reading of am and pm for all of its days',
      text: 'Ana works 7 to 11 on Thursday and Friday',
      name: /^19:00–23:00 instead/,
      expected: [`Ana ${THURSDAY} work 19:00-23:00`, `Ana ${FRIDAY} work 19:00-23:00`],
    },
    {
      idea: 'fills an open shift with the same hours',
      seed: { shifts: [{ ...FRIDAY_SHIFT, employeeId: null }] },
      text: 'Ben works 9 to 5 on Friday',
      role: 'checkbox',
      name: /^Fill the open shift/,
      expected: [`Ben ${FRIDAY} work 09:00-17:00`],
    },
    {
      idea: 'covers a shift that was left open',
      seed: { shifts: [{ ...FRIDAY_SHIFT, employeeId: null }] },
      text: 'Ben covers for Ana on Friday',
      role: 'checkbox',
      name: /^Fill the open shift/,
      expected: [`Ben ${FRIDAY} work 09:00-17:00`],
    },
    {
      idea: 'adds instead of replacing',
      seed: { shifts: [FRIDAY_SHIFT] },
      text: 'Ana works 18:00-22:00 on Friday',
      role: 'radio',
      name: 'Add',
      expected: [`Ana ${FRIDAY} work 09:00-17:00`, `Ana ${FRIDAY} work 18:00-22:00`],
    },
  ])('$idea', async ({ seed, text, role = 'button', name, expected }) => {
    const device = await renderWithModel(seed);
    await sendRequest(text);
    await pressControl(role, name);
    expect(await applyAll(device)).toEqual(expected);
  });

  test('goes back to the first reading of am and pm', async () => {
    const device = await renderWithModel();
    await sendRequest('Ana works 7 to 11 on Friday');
    await pressButton('19:00–23:00 instead');
    await pressButton('07:00–11:00 instead');
    expect(await applyAll(device)).toEqual([`Ana ${FRIDAY} work 07:00-11:00`]);
  });

  test('moves a bare weekday into the week on screen', async () => {
    const device = await renderWithModel();
    await pressButton('Next week');
    await sendRequest('Ana is off on Friday');
    await pressControl('checkbox', 'Use the week on screen: 18 – 24 Jan');
    expect(await applyAll(device)).toEqual(['Ana 2027-01-22 off']);
  });
});

test('an Off that removes work offers cover', async () => {
  const device = await renderWithModel({ shifts: [FRIDAY_SHIFT] });
  await sendRequest('Ana is sick on Friday');
  await pressButton('Find cover');
  await pressButton(/^Ben/);
  expect(await applyAll(device)).toEqual([`Ana ${FRIDAY} off`, `Ben ${FRIDAY} work 09:00-17:00`]);
});

test('a person who is named but in no line is pointed out', async () => {
  await renderWithModel();
  await sendRequest('Ben told me that Ana is off on Friday');
  expect(screen.getByText('Named, but in no change: Ben')).toBeOnTheScreen();
});

test('an edited transcript is read again', async () => {
  const device = await renderWithModel();
  await sendRequest('Ana is off on Friday');
  await pressButton(/^Edit your request/);
  await typeText('Your request', 'Ben is off on Friday');
  await pressButton('Read again');
  expect(await applyAll(device)).toEqual([`Ben ${FRIDAY} off`]);
});

test('a double tap on Apply exchanges the shifts once', async () => {
  const device = await renderWithModel({ shifts: [FRIDAY_SHIFT] });
  await sendRequest('Ana and Ben swap on Friday');
  const applyButton = await findButton('Apply all');
  fireEvent.press(applyButton);
  fireEvent.press(applyButton);
  await flushPendingWork();
  expect(await readShiftLines(device.sql)).toEqual([`Ben ${FRIDAY} work 09:00-17:00`]);
});

test.each([
  ['Discard', ''],
  ['Close', 'Ana is off on Friday'],
])('%s changes nothing and leaves %j in the field', async (label, expectedText) => {
  const device = await renderWithModel();
  await sendRequest('Ana is off on Friday');
  await pressButton(label);
  expect(await screen.findByLabelText(REQUEST_FIELD_LABEL)).toHaveDisplayValue(expectedText);
  expect(await readShiftLines(device.sql)).toEqual([]);
});

test('1,400 changes are applied, though only the first lines are rendered', async () => {
  const device = await renderWithModel({
    employees: Array.from({ length: 200 }, (_, index) => `Nurse ${index}`),
  });
  await sendRequest('Everyone is off next week');
  expect(listProposalLines().length).toBeLessThan(50);
  expect(await applyAll(device)).toHaveLength(1400);
});
