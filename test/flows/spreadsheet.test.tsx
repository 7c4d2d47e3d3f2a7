import { screen } from '@testing-library/react-native';

import { findButton, openFile, pickValue, pressButton, renderApp } from '../support/renderApp';
import { MONDAY, TUESDAY, WEDNESDAY } from '../support/seeds';
import { buildCsv, buildXlsx } from '../support/sheets';
import { readShiftLines } from '../support/testStore';

const SEED = {
  employees: ['Ana'],
  presets: [{ id: 'early', name: 'Early', start: '06:00', end: '14:00', breakRange: null }],
};
const SHEET_WITH_CODE = 'Name|Mon 11 Jan|Tue 12 Jan\nANA|E|#REF!';

async function openSheetFile(bytes) {
  const device = await renderApp(SEED);
  await openFile(device, bytes);
  return device;
}

describe('a workbook without its month and with an unknown code', () => {
  let device;

  beforeEach(async () => {
    device = await openSheetFile(buildXlsx('Name|11|12|13|14|15\nANA|E|off|E'));
    await pressButton('January 2027');
  });

  test('cannot be merged until the code has an answer', async () => {
    expect(await screen.findByText('What is E?')).toBeOnTheScreen();
    expect(await findButton('Merge')).toBeDisabled();
  });

  test('is imported after its questions', async () => {
    await pressButton(/^Early/);
    await pressButton('Merge');

    expect(await readShiftLines(device.sql)).toEqual([
      `Ana ${MONDAY} work 06:00-14:00`,
      `Ana ${TUESDAY} off`,
      `Ana ${WEDNESDAY} work 06:00-14:00`,
    ]);
  });

  test('is undone in one step', async () => {
    await pressButton(/^Early/);
    await pressButton('Merge');
    await pressButton('Undo');

    expect(await readShiftLines(device.sql)).toEqual([]);
  });
});

test.each([
  ['the inferred year', 'The sheet gives no year, so it was read as 2027.'],
  ['the address of an unread cell', 'C2'],
])('the preview shows %s', async (_description, expectedText) => {
  await openSheetFile(buildCsv(SHEET_WITH_CODE));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an answer can be changed to hours of the user’s own', async () => {
  const device = await openSheetFile(buildCsv(SHEET_WITH_CODE));
  await pressButton('Off');

  await pressButton(/^E\b/);
  await pressButton('Set hours');
  await pickValue('Start', '07:15');
  await pressButton('Done');
  await pressButton('Merge');

  expect(await readShiftLines(device.sql)).toEqual([`Ana ${MONDAY} work 07:15-17:00`]);
});

test('a file in a legacy code page is refused with the fix', async () => {
  await openSheetFile(Buffer.from('Name,11/1,12/1\nZoë,9-5,off', 'latin1'));

  expect(await screen.findByText(/Save it as “CSV UTF-8”/)).toBeOnTheScreen();
});
