import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { describeModel } from '../../plugins/withModelRelease';
import { readSettings } from '../../src/db/settingsTable';
import { startModelServer } from '../support/modelServer';
import { answerDialog, findButton, launchApp, pressButton, renderApp } from '../support/renderApp';
import { createWork, MONDAY } from '../support/seeds';
import { readShiftLines } from '../support/testStore';

const MODEL_BYTES = Buffer.alloc(2_000_000, 'GGUF');
const USED_SEED = { employees: ['Ana'], shifts: [createWork('Ana', MONDAY, '09:00-17:00')] };

let server;

beforeEach(async () => {
  server = await startModelServer(MODEL_BYTES);
});

afterEach(() => server.close());

function renderWithServer(seed, overrides) {
  return renderApp(seed, {
    getModelRelease: async () => describeModel(MODEL_BYTES, server.url),
    ...overrides,
  });
}

async function openModelsScreen() {
  await pressButton('Settings');
  await pressButton(/^AI Models/);
}

async function restartApp(device) {
  screen.unmount();
  await launchApp(device);
}

describe('Onboarding', () => {
  test('shows the model’s size', async () => {
    await renderWithServer();

    expect(screen.getByText('2 MB')).toBeOnTheScreen();
  });

  test('the chosen week start holds after a restart, which skips onboarding', async () => {
    const device = await renderWithServer();
    await pressButton('Week starts on: Monday');
    await pressButton('Sunday');
    await pressButton('Later');
    await restartApp(device);

    expect(await screen.findByText('10 – 16 Jan')).toBeOnTheScreen();
  });

  test('Later makes no request', async () => {
    await renderWithServer();
    await pressButton('Later');
    await openModelsScreen();

    expect(await findButton('Download')).toBeOnTheScreen();
    expect(server.requestCount).toBe(0);
  });

  test('Download now installs the model', async () => {
    await renderWithServer();
    await pressButton('Download now');
    await pressButton('Settings');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });

  test('a download that fails behind the calendar shows a notice', async () => {
    server.behavior = 'serverError';
    const device = await renderWithServer();
    await pressButton('Download now');

    await waitFor(() => expect(device.notices).toMatchObject([{ kind: 'error' }]));
  });

  test('a build without a model offers no download', async () => {
    await renderApp(undefined, { getModelRelease: async () => null });
    await pressButton('Get started');

    expect(await findButton('Add your first employee')).toBeOnTheScreen();
  });
});

describe('AI Models', () => {
  test('a failed download offers Retry, which installs the model', async () => {
    server.behavior = 'serverError';
    await renderWithServer({});
    await openModelsScreen();
    await pressButton('Download');
    expect(await screen.findByText('Download failed')).toBeOnTheScreen();

    server.behavior = 'complete';
    await pressButton('Retry');
    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });

  test('a download shows its progress until it is cancelled', async () => {
    server.behavior = 'stall';
    await renderWithServer({});
    await openModelsScreen();
    await pressButton('Download');
    expect(await screen.findByText('1 MB of 2 MB')).toBeOnTheScreen();

    await pressButton('Cancel');
    expect(await screen.findByText('Not downloaded')).toBeOnTheScreen();
  });

  test('too little storage names the size that is needed', async () => {
    const device = await renderWithServer({});
    device.modelStorage.freeBytes = 2_100_000;
    await openModelsScreen();
    await pressButton('Download');

    expect(await screen.findByText(/The model needs 2\.4 MB/)).toBeOnTheScreen();
  });

  test('Delete removes the file after a confirmation', async () => {
    const device = await renderWithServer({ hasModel: true });
    await openModelsScreen();
    await pressButton('Delete');
    await answerDialog(device, 'Delete');

    expect(await findButton('Download')).toBeOnTheScreen();
    expect(await device.modelStorage.listFiles()).toEqual([]);
  });

  test('the switch turns AI off', async () => {
    await renderWithServer({ hasModel: true });
    await openModelsScreen();
    fireEvent(screen.getByLabelText('Use AI'), 'valueChange', false);

    expect(await screen.findByText('Turned off')).toBeOnTheScreen();
  });

  test('AI can be tried again after a crash while loading', async () => {
    const device = await renderWithServer({ hasModel: true });
    await device.sql.executeScript('UPDATE modelInstalls SET hasUnfinishedLoad = 1');
    await restartApp(device);
    await openModelsScreen();
    await pressButton('Try AI again');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });

  test.each([
    ['No AI model in this version', { getModelRelease: async () => null }],
    ['This phone can’t run the AI model', { llama: { isSupported: async () => false } }],
  ])('says "%s"', async (title, overrides) => {
    await renderWithServer({}, overrides);
    await openModelsScreen();

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test.each([
    ['Language: English', 'Deutsch', { uiLang: 'de' }],
    ['AI input language: Auto', 'Español', { aiLang: 'es' }],
    ['Time format: 24-hour', '12-hour', { clock24: false }],
    ['Minimum rest between shifts: 11 h', 'Off', { minRestHours: 0 }],
    ['Maximum days in a row: 6', '5', { maxConsecutiveDays: 5 }],
    ['Maximum hours a week: 48 h', '35 h', { maxWeeklyHours: 35 }],
  ])('"%s" set to "%s" is stored', async (rowName, optionName, expected) => {
    const device = await renderWithServer({});
    await pressButton('Settings');
    await pressButton(rowName);
    await pressButton(optionName);

    expect(await readSettings(device.sql)).toMatchObject(expected);
  });

  test('Delete all data returns to Onboarding', async () => {
    const device = await renderWithServer(USED_SEED);
    await pressButton('Settings');
    await pressButton('Delete all data');
    await answerDialog(device, 'Delete everything');
    await pressButton('Later');

    expect(await findButton('Add your first employee')).toBeOnTheScreen();
  });

  test('cancelling Delete all data keeps the shifts', async () => {
    const device = await renderWithServer(USED_SEED);
    await pressButton('Settings');
    await pressButton('Delete all data');
    await answerDialog(device, 'Cancel');

    expect(await readShiftLines(device.sql)).toHaveLength(1);
  });
});
