import { Socket } from 'node:net';

import { act, screen } from '@testing-library/react-native';

import { findButton, pressButton, renderApp } from '../support/renderApp';
import { sendRequest } from '../support/requests';
import { FRIDAY, NOW } from '../support/seeds';
import { readAllRows, readShiftLines } from '../support/testStore';

const SEED = { employees: ['Ana', 'Ben'], hasModel: true };

afterEach(() => jest.restoreAllMocks());

test('5. AI text', async () => {
  await renderApp(SEED, { now: NOW });

  const lines = await sendRequest('Ana is off tomorrow, Ben works 10 to 6 Monday');
  expect(lines).toHaveLength(2);
  await pressButton('Apply all');

  expect(await findButton('Ana, Monday 11 January, off')).toBeOnTheScreen();
  expect(await findButton('Ben, Monday 11 January, work, 10:00 to 18:00')).toBeOnTheScreen();
});

test('6. Unknown name', async () => {
  const device = await renderApp(SEED);
  const rowsBefore = await readAllRows(device.sql);

  await sendRequest('Carl works Friday 8 to 4');
  expect(screen.getByText('Unknown: Carl')).toBeOnTheScreen();
  expect(await findButton('Apply all')).toBeDisabled();
  await pressButton('Create Carl');
  expect(await readAllRows(device.sql)).toEqual(rowsBefore);

  await pressButton('Apply all');
  expect(await readShiftLines(device.sql)).toEqual([`Carl ${FRIDAY} work 08:00-16:00`]);
});

test('7. Offline', async () => {
  const device = await renderApp(SEED);
  const failConnection = jest.fn(() => {
    throw new Error('Airplane mode');
  });
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(failConnection);
  jest.spyOn(globalThis, 'fetch').mockImplementation(failConnection);

  await pressButton('Speak the change');
  await act(async () => device.speech.hearWords('Ben works nine to five on Friday'));
  expect(screen.getByText('Ben works nine to five on Friday')).toBeOnTheScreen();
  await pressButton('Stop and read');
  await pressButton('Apply all');

  expect(await readShiftLines(device.sql)).toEqual([`Ben ${FRIDAY} work 09:00-17:00`]);
  expect(failConnection).not.toHaveBeenCalled();
  expect(device.notices).toEqual([]);
});
