import { screen } from '@testing-library/react-native';

import { answerDialog, findButton, pickValue, pressButton, renderApp } from '../support/renderApp';
import { createWork, MONDAY, TUESDAY } from '../support/seeds';
import { readShiftLines } from '../support/testStore';

test('2. Manual shift', async () => {
  await renderApp({ employees: ['Ana'] });

  await pressButton('Ana, Monday 11 January, add a shift');
  await pickValue('Start', '09:00');
  await pickValue('End', '17:00');
  await pressButton('Save');

  await pressButton('Ana, Monday 11 January, work, 09:00 to 17:00');
  expect(screen.getByText('Manual')).toBeOnTheScreen();
});

test('3. Night shift', async () => {
  const device = await renderApp({ employees: ['Ana'] });

  await pressButton('Ana, Monday 11 January, add a shift');
  await pickValue('Start', '22:00');
  await pickValue('End', '06:00');
  await pressButton('Save');
  const dialog = await answerDialog(device, 'Yes');

  expect(dialog.title).toBe('Ends next day?');
  await pressButton('Ana, Monday 11 January, work, 22:00 to 06:00');
  expect(screen.getByText('8 h')).toBeOnTheScreen();
});

test('4. Overlap', async () => {
  const device = await renderApp({ employees: ['Ana'], shifts: [createWork('Ana', MONDAY, '09:00-17:00')] });

  await pressButton(/^Ana, Monday 11 January, work/);
  await pressButton('Add a shift this day');
  await pickValue('Start', '15:00');
  await pickValue('End', '20:00');

  expect(await screen.findByText(/^Overlapping shifts: Mon 11 Jan 09:00–17:00/)).toBeOnTheScreen();
  expect(await findButton('Save')).toBeDisabled();
  expect(await readShiftLines(device.sql)).toEqual([`Ana ${MONDAY} work 09:00-17:00`]);
});

test('8. Swap', async () => {
  await renderApp({
    employees: ['Ana', 'Ben'],
    shifts: [createWork('Ana', TUESDAY, '09:00-17:00'), createWork('Ben', TUESDAY, '12:00-20:00')],
  });

  await pressButton(/^Ana, Tuesday 12 January, work/);
  await pressButton('Swap');
  await pressButton('Exchange for 12:00–20:00 with Ben');
  expect(await findButton('Ana, Tuesday 12 January, work, 12:00 to 20:00')).toBeOnTheScreen();
  expect(await findButton('Ben, Tuesday 12 January, work, 09:00 to 17:00')).toBeOnTheScreen();

  await pressButton('Undo');
  expect(await findButton('Ana, Tuesday 12 January, work, 09:00 to 17:00')).toBeOnTheScreen();
  expect(await findButton('Ben, Tuesday 12 January, work, 12:00 to 20:00')).toBeOnTheScreen();
});
