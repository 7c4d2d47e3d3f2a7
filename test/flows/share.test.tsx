import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  findButton,
  flushPendingWork,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { createBreak, createWork, MONDAY, NEXT_MONDAY, TUESDAY } from '../support/seeds';

const SEED = {
  employees: [{ name: 'Ana', aliases: ['Nickname'], hourlyRate: 19.75 }, 'Ben'],
  shifts: [
    createWork('Ana', '2026-12-31', '09:00-13:00'),
    createWork('Ana', MONDAY, '09:00-17:00', { note: 'Dentist' }),
    createBreak('Ana', MONDAY, '13:00-13:30'),
    createWork('Ben', TUESDAY, '12:00-20:00'),
    createWork('Ben', NEXT_MONDAY, '06:15-14:15'),
  ],
};

/** Without `formatName` it stays on the Share screen. */
async function openExport(formatName, seed = SEED) {
  const device = await renderApp(seed);
  await pressButton('Share');
  if (formatName) await pressButton(new RegExp(`^${formatName}`));
  return device;
}

async function turnOnSwitch(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await flushPendingWork();
}

async function chooseOption(title, label) {
  await pressButton(new RegExp(`^${title}: `));
  await pressButton(label);
}

/** Presses a share button, and returns the new file with its bytes as text. */
async function shareFile({ outbox }, buttonName = 'Share') {
  const fileCount = outbox.sharedFiles.length;
  await pressButton(buttonName);
  await waitFor(() => expect(outbox.sharedFiles).toHaveLength(fileCount + 1));
  await flushPendingWork();
  const file = outbox.sharedFiles.at(-1);
  return { ...file, text: Buffer.from(file.bytes).toString() };
}

test("the Share screen counts the week's work", async () => {
  await openExport();
  expect(await screen.findByText('2 shifts · 2 people')).toBeOnTheScreen();
});

test.each([
  ['the roster file', undefined, 'Share file'],
  ['the PDF', 'PDF', 'Share'],
  ['the calendar', 'Calendar file', 'Share'],
])('%s has notes only on request', async (_name, formatName, buttonName) => {
  const device = await openExport(formatName);
  expect((await shareFile(device, buttonName)).text).not.toContain('Dentist');
  await turnOnSwitch('Include notes');
  expect((await shareFile(device, buttonName)).text).toContain('Dentist');
});

test('a new team name goes into the roster file', async () => {
  const device = await openExport();
  await pressButton('Team name: Not set');
  await typeText('Name', ' Corner Café ');
  await pressButton('Save');
  expect(JSON.parse((await shareFile(device, 'Share file')).text).senderLabel).toBe('Corner Café');
});

test('a large team is shared one picture at a time', async () => {
  const names = Array.from({ length: 20 }, (_, index) => `Person ${index}`);
  const device = await openExport('Picture', { ...SEED, employees: [...SEED.employees, ...names] });
  expect((await shareFile(device, 'Share picture 1 of 2')).name).toBe('2027-01-11-1.png');
  expect((await shareFile(device, 'Share picture 2 of 2')).name).toBe('2027-01-11-2.png');
});

test('the PDF covers the chosen number of weeks', async () => {
  const device = await openExport('PDF');
  await pressButton('Increase: Weeks');
  expect((await shareFile(device)).text).toContain('06:15–14:15');
});

test("one person's message is copied", async () => {
  const device = await openExport('Text message');
  await chooseOption('Whose shifts', 'Ben');
  await pressButton('Copy text');
  expect(device.outbox.clipboardText).toBe('Ben\n11 Jan 2027 – 17 Jan 2027\n\nTue 12 Jan: 12:00–20:00');
});

test('the payroll has pay only on request', async () => {
  const device = await openExport('Payroll');
  await chooseOption('File type', 'CSV');
  expect((await shareFile(device)).text).not.toContain('19.75');
  await turnOnSwitch('Include pay');
  expect((await shareFile(device)).text).toContain('"19.75","148.13"');
});

test("last month's payroll is one tap away", async () => {
  const device = await openExport('Payroll');
  await pressControl('checkbox', 'Last month');
  expect(await screen.findByText('4 h')).toBeOnTheScreen();
  expect((await shareFile(device)).name).toBe('2026-12-01-2026-12-31.xlsx');
});

test('a payroll of more than a year is refused', async () => {
  await openExport('Payroll');
  await pickValue('First day', '2026-01-01');
  expect(screen.getByText('Choose one year or less.')).toBeOnTheScreen();
  expect(await findButton('Share')).toBeDisabled();
});

test('an empty week has no picture to share', async () => {
  await openExport('Picture', { employees: ['Ana'] });
  expect(await screen.findByText('No shifts to share')).toBeOnTheScreen();
  expect(await findButton('Share')).toBeDisabled();
});

test('a double tap shares once', async () => {
  const device = await openExport();
  const button = await findButton('Share file');
  fireEvent.press(button);
  fireEvent.press(button);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share file' })).toBeEnabled());
  expect([device.outbox.sharedFiles.length, device.notices]).toEqual([1, []]);
});

describe('a failed share', () => {
  let device;

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    device = await openExport();
    device.outbox.shareFile = () => Promise.reject(new Error('ENOSPC'));
    await pressButton('Share file');
  });

  test('is reported', () => {
    expect(device.notices).toEqual([
      { kind: 'error', text: 'Couldn’t share it. Free some storage and try again.' },
    ]);
  });

  test('is not recorded', async () => {
    await pressButton(/^What changed/);
    expect(await screen.findByText('Not shared yet')).toBeOnTheScreen();
  });
});
