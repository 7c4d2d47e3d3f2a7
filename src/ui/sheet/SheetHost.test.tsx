import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, use } from 'react';
import { Text } from 'react-native';
import { Provider, useSelector } from 'react-redux';

import { usePreloadedSheets } from './preloading';
import { useSheets } from './sheetContexts';
import { SheetHost } from './SheetHost';

const UnitContext = createContext('');
const selectCount = (state) => state.count;
const reduceCount = (count = 0, { type }) => (type === 'increment' ? count + 1 : count);

function CountSheet() {
  return <Text>{`${useSelector(selectCount)} ${use(UnitContext)}`}</Text>;
}

const COUNT_SHEET = <CountSheet />;
const PRELOADED_SHEETS = [COUNT_SHEET];

function OpenButton() {
  const { openSheet } = useSheets();
  usePreloadedSheets(PRELOADED_SHEETS);
  return <Text onPress={() => openSheet(COUNT_SHEET)}>Open</Text>;
}

function TestApp({ store, unit }) {
  return (
    <Provider store={store}>
      <UnitContext value={unit}>
        <SheetHost onSheetOpen={() => store.dispatch({ type: 'sheetOpened' })}>
          <OpenButton />
        </SheetHost>
      </UnitContext>
    </Provider>
  );
}

test('a dispatch from onSheetOpen refreshes the selector of a sheet that rendered twice while hidden', async () => {
  const store = configureStore({ reducer: { count: reduceCount } });
  render(<TestApp store={store} unit="shifts" />);
  await screen.findByText('0 shifts', { includeHiddenElements: true });
  screen.rerender(<TestApp store={store} unit="breaks" />);
  await act(async () => store.dispatch({ type: 'increment' }));

  fireEvent.press(screen.getByText('Open'));

  expect(screen.getByText('1 breaks')).toBeOnTheScreen();
});
