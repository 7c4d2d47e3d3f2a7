import { screen } from '@testing-library/react-native';

import { findButton, pressButton, pressControl, renderApp } from '../support/renderApp';
import { createBreak, createWork, MONDAY, TUESDAY } from '../support/seeds';

const ANA_MONDAY = 'Ana, Monday 11 January, add a shift';

function waitForPreload(title) {
  return screen.findByText(title, { includeHiddenElements: true });
}

test('a preloaded sheet is hidden', async () => {
  await renderApp({ employees: ['Ana'] });
  expect(await waitForPreload('New entry')).not.toBeVisible();
});

test('a preloaded form opens with the values of the tapped cell', async () => {
  await renderApp({ employees: ['Ana', 'Ben'], shifts: [createWork('Ben', MONDAY, '12:00-20:00')] });
  await waitForPreload('New entry');

  await pressButton('Ben, Tuesday 12 January, add a shift');

  expect(await findButton('Employee: Ben')).toBeOnTheScreen();
  expect(await findButton('Start: 12:00')).toBeOnTheScreen();
});

test('a preloaded shift opens with the breaks of the tapped one', async () => {
  await renderApp({
    employees: ['Ana', 'Ben'],
    shifts: [
      createWork('Ana', MONDAY, '09:00-17:00'),
      createWork('Ben', TUESDAY, '12:00-20:00'),
      createBreak('Ben', TUESDAY, '15:00-15:30'),
    ],
  });
  await waitForPreload('Swap');

  await pressButton(/^Ben, Tuesday 12 January, work/);

  expect(await findButton(/15:00–15:30/)).toBeOnTheScreen();
});

test('a form opens without the changes of its last use', async () => {
  await renderApp({ employees: ['Ana'] });
  await waitForPreload('New entry');
  await pressButton(ANA_MONDAY);
  await pressControl('radio', 'Pending');
  await pressButton('Close');

  await pressButton(ANA_MONDAY);

  expect(await screen.findByRole('radio', { name: 'Confirmed' })).toBeChecked();
});
