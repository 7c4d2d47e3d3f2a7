import { screen } from '@testing-library/react-native';

import { ja } from '../../src/i18n/locales/ja';
import { launchApp, pressButton, renderApp } from '../support/renderApp';
import { createWork, MONDAY } from '../support/seeds';

function listEnglishTexts() {
  return screen
    .queryAllByText(/\b(?!Excel|Apple|Google|Outlook)[A-Za-z]{4,}/)
    .map((text) => text.props.children);
}

test('11. Language', async () => {
  const device = await renderApp({
    employees: ['佐藤'],
    shifts: [createWork('佐藤', MONDAY, '09:00-17:00')],
  });

  await pressButton('Settings');
  expect(listEnglishTexts()).not.toEqual([]);
  await pressButton(/^Language/);
  await pressButton('日本語');

  expect(await screen.findByText(ja.settings.weekStart)).toBeOnTheScreen();
  expect(listEnglishTexts()).toEqual([]);
  for (const buttonName of [
    ja.week.team,
    ja.week.share,
    ja.week.copy,
    /^佐藤.1月11日月曜日/,
    /^佐藤.1月12日火曜日/,
  ]) {
    screen.unmount();
    await launchApp(device);
    expect(screen.getByText('1月11日 – 17日')).toBeOnTheScreen();
    await pressButton(buttonName);
    expect(listEnglishTexts()).toEqual([]);
  }
});
