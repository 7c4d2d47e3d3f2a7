import { screen } from '@testing-library/react-native';

import { dumpUserTables } from '../support/backups';
import { openFile, pressButton, renderApp } from '../support/renderApp';
import { createRoster, toJsonBytes } from '../support/rosterJson';
import { createWork, THURSDAY } from '../support/seeds';
import { SHARED_WEEK_LABELS, SHARED_WEEK_SEED } from '../support/sharedWeek';

const ANA_THURSDAY = createWork('Ana', THURSDAY, '08:00-12:00');

test('9. Share and import', async () => {
  const sender = await renderApp(SHARED_WEEK_SEED);
  await pressButton('Share');
  await pressButton('Share file');
  screen.unmount();

  const receiver = await renderApp({ employees: ['Ana'], shifts: [ANA_THURSDAY] });
  await openFile(receiver, sender.outbox.sharedFiles[0].bytes);
  expect(await screen.findByLabelText('New: 5')).toBeOnTheScreen();
  await pressButton('Replace this week');

  const blocks = await screen.findAllByRole('button', { name: /, work, / });
  expect(blocks.map((block) => block.props.accessibilityLabel)).toEqual(SHARED_WEEK_LABELS);
});

test('10. Bad file', async () => {
  const device = await renderApp(SHARED_WEEK_SEED);
  const initialTables = await dumpUserTables(device.sql);

  await openFile(device, toJsonBytes(createRoster([ANA_THURSDAY])).slice(0, -20));

  expect(await screen.findByText("This roster file isn't supported.")).toBeOnTheScreen();
  expect(screen.getByText(/^The file is damaged or incomplete/)).toBeOnTheScreen();
  expect(await dumpUserTables(device.sql)).toEqual(initialTables);
});
