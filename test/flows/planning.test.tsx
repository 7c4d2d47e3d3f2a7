import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  answerDialog,
  findButton,
  launchApp,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {
  createBreak,
  createWork,
  MONDAY,
  NEXT_MONDAY,
  SUNDAY_10,
  TUESDAY,
  WEDNESDAY,
} from '../support/seeds';
import { createTestDevice } from '../support/testDevice';
import { readAllRows, readShiftLines } from '../support/testStore';

const ANA_MONDAY = 'Ana, Monday 11 January, add a shift';
const EARLY = { id: 'early', name: 'Early', start: '06:00', end: '14:00', breakRange: null };

afterEach(() => jest.restoreAllMocks());

describe('the entry form', () => {
  test('saves nothing on "No" to "Ends next day?"', async () => {
    const device = await renderApp({ employees: ['Ana'] });
    await pressButton(ANA_MONDAY);
    await pickValue('End', '01:00');
    await pressButton('Save');
    await answerDialog(device, 'No');
    expect(await readShiftLines(device.sql)).toEqual([]);
  });

  test('asks before it drops a typed note', async () => {
    const device = await renderApp({ employees: ['Ana'] });
    await pressButton(ANA_MONDAY);
    await typeText('Note', 'Has the keys');
    await pressButton('Close');
    await answerDialog(device, 'Keep editing');
    expect(screen.getByDisplayValue('Has the keys')).toBeOnTheScreen();
  });

  test('stays open and reports a full disk', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const device = await renderApp({ employees: ['Ana'] });
    await pressButton(ANA_MONDAY);
    device.sql.beforeStatement = (statement) => {
      if (statement === 'COMMIT') throw new Error('database or disk is full');
    };
    await pressButton('Save');
    expect(device.notices).toEqual([{ kind: 'error', text: expect.stringMatching(/^Not saved/) }]);
    expect(await findButton('Save')).toBeOnTheScreen();
  });
});

describe('employees', () => {
  test('a pasted list adds the whole team', async () => {
    const device = await renderApp({});
    await pressButton('Add your first employee');
    await typeText('Names', '1. Ana\n2. Ben\n3. Chloe');
    await pressButton('Add');
    expect((await readAllRows(device.sql)).employees.map(({ name }) => name).sort()).toEqual([
      'Ana',
      'Ben',
      'Chloe',
    ]);
  });

  test('the employee form stores every field', async () => {
    const device = await renderApp({ employees: ['Ana'] });
    await pressButton('Employees');
    await pressButton('Ana');
    await typeText('Name', 'Anabel');
    await pressControl('radio', 'Green');
    await typeText('Also called', 'Ana, Bel');
    await pressButton('Contract hours and pay');
    await typeText('Contract hours a week', '37,5');
    await typeText('Pay an hour', '12.21');
    await pressButton(/^Availability/);
    fireEvent.press(screen.getAllByRole('radio', { name: 'Unavailable' })[0]);
    await pressButton('Done');
    await pressButton('Save');
    expect((await readAllRows(device.sql)).employees).toMatchObject([
      {
        name: 'Anabel',
        colorHex: '#2E9E4F',
        aliases: ['Ana', 'Bel'],
        contractMinutes: 2250,
        hourlyRate: 12.21,
        availability: { 1: 'unavailable' },
      },
    ]);
  });

  test('archiving shows the upcoming shifts and can open them', async () => {
    const device = await renderApp({
      employees: ['Ana'],
      shifts: [createWork('Ana', TUESDAY, '09:00-17:00')],
    });
    await pressButton('Employees');
    await pressButton('Ana');
    await pressButton('Archive');
    expect(await screen.findByText(/^They have 1 upcoming shift/)).toBeOnTheScreen();
    await pressButton('Make them open shifts');
    expect(await readShiftLines(device.sql)).toEqual([`open ${TUESDAY} work 09:00-17:00`]);
  });

  test('an archived person can be restored', async () => {
    const device = await renderApp({ employees: [{ name: 'Ana', archived: true }] });
    await pressButton('Employees');
    await pressButton('Restore Ana');
    expect((await readAllRows(device.sql)).employees).toMatchObject([{ archived: false }]);
  });

  test('time off can keep the removed work as open shifts', async () => {
    const device = await renderApp({
      employees: ['Ana'],
      shifts: [MONDAY, TUESDAY, WEDNESDAY].map((date) => createWork('Ana', date, '09:00-17:00')),
    });
    await pressButton('Employees');
    await pressButton('Ana');
    await pressButton('Add time off');
    await pickValue('Last day', TUESDAY);
    await pressButton('Save');
    await answerDialog(device, 'Keep as open shifts');
    expect(await readShiftLines(device.sql)).toEqual([
      `Ana ${MONDAY} off`,
      `Ana ${TUESDAY} off`,
      `Ana ${WEDNESDAY} work 09:00-17:00`,
      `open ${MONDAY} work 09:00-17:00`,
      `open ${TUESDAY} work 09:00-17:00`,
    ]);
  });
});

describe('building a week', () => {
  test('a new preset is stored with its break', async () => {
    const device = await renderApp({ employees: ['Ana'] });
    await pressButton('Paint');
    await pressButton('Presets');
    await pressButton('Add a preset');
    await typeText('Name', 'Day');
    fireEvent(screen.getByLabelText('With a break'), 'valueChange', true);
    await pressButton('Save');
    expect((await readAllRows(device.sql)).presets).toMatchObject([
      { name: 'Day', start: '09:00', end: '17:00', breakRange: { start: '13:00', end: '13:30' } },
    ]);
  });

  test('a saved template fills another week', async () => {
    const device = await renderApp({
      employees: ['Ana'],
      shifts: [createWork('Ana', MONDAY, '09:00-17:00')],
    });
    await pressButton('Copy');
    await pressButton(/^Save as a template/);
    await typeText('Name', 'Winter');
    await pressButton('Save');
    await pressButton('Next week');
    await pressButton('Next week');
    await pressButton('Copy');
    await pressControl('checkbox', 'Winter');
    await pressButton('Copy 1 shift');
    expect(await readShiftLines(device.sql)).toContain('Ana 2027-01-25 work 09:00-17:00');
  });

  test('the week picker jumps to any week', async () => {
    await renderApp({ employees: ['Ana'], shifts: [createWork('Ana', '2027-02-22', '09:00-17:00')] });
    await pressButton(/Go to a week$/);
    await pressButton('Next month');
    await pressButton('22 – 28 Feb');
    expect(await findButton(/^Ana, Monday 22 February, work/)).toBeOnTheScreen();
  });
});

describe('checking a week', () => {
  test('totals deduct breaks and show the labour cost', async () => {
    await renderApp({
      employees: [{ name: 'Ana', hourlyRate: 10 }],
      shifts: [
        createWork('Ana', MONDAY, '09:00-17:00'),
        createBreak('Ana', MONDAY, '13:00-13:30'),
        createWork('Ana', NEXT_MONDAY, '09:00-17:00'),
      ],
    });
    expect(await screen.findByText('1 shift · 7.5 h · Cost £75.00')).toBeOnTheScreen();
  });

  test('a preview shows the week’s hours against the contract', async () => {
    await renderApp({
      employees: [{ name: 'Ana', contractMinutes: 1800 }],
      shifts: [createWork('Ana', TUESDAY, '09:00-17:00')],
    });
    await pressButton(ANA_MONDAY);
    expect(await screen.findByText('16 / 30 h')).toBeOnTheScreen();
  });

  test('a new need marks the days that fall short', async () => {
    const device = await renderApp({ employees: ['Ana'], presets: [EARLY] });
    await pressButton('Employees');
    await pressButton('Presets, roles and needs');
    await pressButton('Add a need');
    await pressButton('Increase: Tuesday');
    await pressButton('Save');
    screen.unmount();
    await launchApp(device);
    expect(await findButton('Tuesday 12 January, working: 0, needed: 2, short of staff')).toBeOnTheScreen();
  });

  test('a warning caused by the previous week leads to its cell', async () => {
    await renderApp({
      employees: ['Ana'],
      shifts: [createWork('Ana', SUNDAY_10, '14:00-22:00'), createWork('Ana', MONDAY, '06:00-14:00')],
    });
    await pressButton('Check: 1 item');
    await pressButton(/Only 8 h of rest/);
    expect(await findButton(/^Ana, Monday 11 January, work.*has a warning$/)).toBeOnTheScreen();
  });

  test('the day view counts who is working and on break now', async () => {
    await renderApp({
      employees: ['Ana', 'Ben'],
      shifts: [
        createWork('Ana', SUNDAY_10, '23:00-09:00'),
        createWork('Ben', MONDAY, '06:00-14:00'),
        createBreak('Ben', MONDAY, '08:00-08:15'),
      ],
    });
    await pressButton(/^Today, Monday/);
    expect(await screen.findByText('Now 08:00 · Working: 1 · On break: 1')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a crash in a screen shows a way back and keeps the data', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const device = await renderApp({
      employees: ['Ana'],
      shifts: [createWork('Ana', TUESDAY, '09:00-17:00')],
    });
    device.DateTimePicker = () => {
      throw new Error('render failed');
    };
    await pressButton(ANA_MONDAY);
    await pressButton(/^Start: /);
    await pressButton('Back to the calendar');
    expect(await findButton(/^Ana, Tuesday 12 January, work/)).toBeOnTheScreen();
  });

  test('a database from a newer release asks for an update', async () => {
    const device = await createTestDevice({ employees: ['Ana'] });
    await device.sql.executeScript('PRAGMA user_version = 999');
    await launchApp(device);
    expect(screen.getByText(/newer version of this app/)).toBeOnTheScreen();
  });
});

test('the undo bar does not follow to another screen', async () => {
  await renderApp({ employees: ['Ana'] });
  await pressButton(ANA_MONDAY);
  await pressButton('Save');
  await screen.findByTestId('undo-bar');

  await pressButton('Employees');

  expect(screen.queryByTestId('undo-bar')).toBeNull();
});

test('Android’s Back ends painting', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ employees: ['Ana'] });
  await pressButton('Paint');

  const [, handleBack] = addBackListener.mock.lastCall;
  await act(async () => handleBack());

  expect(await findButton('Paint')).toBeOnTheScreen();
});
