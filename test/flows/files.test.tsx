import { screen } from '@testing-library/react-native';

import { exportBackup } from '../support/backups';
import {
  answerDialog,
  findButton,
  launchApp,
  openFile,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { createRoster, SECOND_EXPORT, toJsonBytes } from '../support/rosterJson';
import { createWork, MONDAY, NEXT_MONDAY, SUNDAY, TUESDAY } from '../support/seeds';
import { createTestDevice } from '../support/testDevice';
import { openTestStore, readShiftLines } from '../support/testStore';

const ANA_TUESDAY = createWork('Ana', TUESDAY, '09:00-17:00');
const ANA_TUESDAY_LINE = `Ana ${TUESDAY} work 09:00-17:00`;

const createFile = (shifts, fields) => toJsonBytes(createRoster(shifts, fields));

describe('a roster file', () => {
  test('is held until onboarding ends', async () => {
    const device = await createTestDevice();
    device.inbox.openFile(createFile([ANA_TUESDAY], { senderLabel: 'Corner Café' }));
    await launchApp(device);
    expect(screen.queryByText('Corner Café')).toBeNull();

    await pressButton('Later');

    expect(await screen.findByText('Corner Café')).toBeOnTheScreen();
  });

  test('is picked in Settings and leads to its own week', async () => {
    const device = await renderApp({});
    device.inbox.setPickedFile(
      createFile([{ ...ANA_TUESDAY, date: NEXT_MONDAY }], { weekStart: NEXT_MONDAY }),
      'next.roster',
    );

    await pressButton('Settings');
    await pressButton('Import from file');
    expect(await screen.findByText('next.roster')).toBeOnTheScreen();
    await pressButton('Merge');

    expect(await findButton('Ana, Monday 18 January, work, 09:00 to 17:00')).toBeOnTheScreen();
  });

  test('leaves no copy and no change after Cancel', async () => {
    const device = await renderApp({});
    const file = await openFile(device, createFile([ANA_TUESDAY]));

    await pressButton('Cancel');

    expect(await findButton('Add your first employee')).toBeOnTheScreen();
    expect(file.isDiscarded).toBe(true);
  });

  test('that starts on Sunday leads to the Monday page with six of its days', async () => {
    const device = await renderApp({ settings: { weekStart: 'mon' } });
    await openFile(device, createFile([{ ...ANA_TUESDAY, date: NEXT_MONDAY }], { weekStart: SUNDAY }));
    expect(await screen.findByText(/previous page for Sun 17 Jan/)).toBeOnTheScreen();

    await pressButton('Merge');

    expect(await findButton('Ana, Monday 18 January, work, 09:00 to 17:00')).toBeOnTheScreen();
  });

  test('says which day falls on the next page', async () => {
    await openFile(await renderApp({ settings: { weekStart: 'sun' } }), createFile([ANA_TUESDAY]));
    expect(await screen.findByText(/next page for Sun 17 Jan/)).toBeOnTheScreen();
  });

  test('removes other people’s shifts only after the user chooses so', async () => {
    const device = await renderApp({
      employees: ['Zoe'],
      shifts: [createWork('Zoe', MONDAY, '09:00-17:00')],
    });
    await openFile(device, createFile([ANA_TUESDAY]));
    expect(await screen.findByRole('radio', { name: 'Keep' })).toBeChecked();

    await pressControl('radio', 'Remove');
    await pressButton('Replace this week');

    expect(await readShiftLines(device.sql)).toEqual([ANA_TUESDAY_LINE]);
  });

  test('that is older than the last import warns with both times', async () => {
    const device = await renderApp({});
    await openFile(device, createFile([ANA_TUESDAY], { exportedAt: '2027-01-09T10:00' }));
    await pressButton('Merge');
    await openFile(device, createFile([], { exportedAt: '2027-01-08T09:00' }));

    await pressButton('Replace this week');
    const dialog = await answerDialog(device, 'Cancel');

    expect(dialog.message).toMatch(/8 Jan 2027, 09:00.*9 Jan 2027, 10:00/);
    expect(await readShiftLines(device.sql)).toEqual([ANA_TUESDAY_LINE]);
  });
});

describe('My shifts', () => {
  test('opens after "This is me" in the import preview', async () => {
    await openFile(await renderApp({}), createFile([ANA_TUESDAY]));

    await pressButton('This is me: Not set');
    await pressButton('Ana');
    await pressButton('Merge');

    expect(await screen.findByText('Next shift')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
  });

  test('is chosen in Settings and shares a calendar', async () => {
    const device = await renderApp({ employees: ['Ana'], shifts: [ANA_TUESDAY] });

    await pressButton('Settings');
    await pressButton(/^This is me/);
    await pressButton('Ana');
    await pressButton('Add to my calendar');

    expect(device.outbox.sharedFiles).toMatchObject([{ name: expect.stringMatching(/\.ics$/) }]);
  });

  test('shows what the last import changed', async () => {
    const device = await renderApp({ employees: ['Ana'], settings: { ownEmployeeId: 'Ana' } });
    await openFile(device, createFile([ANA_TUESDAY]));
    await pressButton('Merge');
    await openFile(device, createFile([{ ...ANA_TUESDAY, end: '18:00' }], { exportedAt: SECOND_EXPORT }));
    await pressButton('Merge');

    await pressButton(/^My shifts/);

    expect(await screen.findByText('09:00–17:00 → 09:00–18:00')).toBeOnTheScreen();
  });
});

describe('a backup', () => {
  test.each([
    ['Yes', 'Last backup: 11 Jan 2027, 08:00'],
    ['No', 'No backup yet'],
  ])('with the answer %s to whether it was saved shows "%s"', async (answer, expectedText) => {
    const device = await renderApp({ employees: ['Ana'] });

    await pressButton('Settings');
    await pressButton(/^Save a backup/);
    await answerDialog(device, answer);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('replaces another phone’s data after a preview and a confirmation', async () => {
    const { bytes } = await exportBackup(await openTestStore({ employees: ['Ana'], shifts: [ANA_TUESDAY] }));
    const device = await renderApp({ employees: ['Zoe'] });

    await openFile(device, bytes);
    await pressButton('Restore');
    await answerDialog(device, 'Restore');

    expect(await findButton('Ana, Tuesday 12 January, work, 09:00 to 17:00')).toBeOnTheScreen();
    expect(screen.queryByText('Zoe')).toBeNull();
  });
});
