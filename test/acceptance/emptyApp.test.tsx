import { screen } from '@testing-library/react-native';

import { findButton, pressButton, renderApp } from '../support/renderApp';

test('1. Empty app', async () => {
  await renderApp();

  await pressButton('Later');

  expect(await findButton('Add your first employee')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tell me the change…')).toBeDisabled();
  expect(await findButton('Speak the change')).toBeDisabled();
  await pressButton('Install a model or add shifts by hand');
  expect(await findButton('Download')).toBeOnTheScreen();
});
