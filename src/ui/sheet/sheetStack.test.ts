import { createElement } from 'react';

import { EMPTY_STACK, getTopmostIndex, hasPendingPreload, reduceStack } from './sheetStack';

const FORM = createElement('form');
const PICKER = createElement('select');

function runActions(actions, state = EMPTY_STACK) {
  return actions.reduce(reduceStack, state);
}

function finishPreloading(state) {
  return hasPendingPreload(state) ? finishPreloading(reduceStack(state, { type: 'preloadNext' })) : state;
}

function preloadForm() {
  return finishPreloading(runActions([{ type: 'requestPreloads', frameIndex: 0, elements: [FORM] }]));
}

test('opening shows the preloaded instance with the new props', () => {
  const preloadedState = preloadForm();
  const element = createElement('form', { name: 'Ben' });
  const { sheets } = runActions([{ type: 'open', element }], preloadedState);
  expect(sheets).toEqual([{ id: preloadedState.sheets[0].id, frameIndex: 0, element, phase: 'open' }]);
});

test('a used sheet is preloaded again as a new instance', () => {
  const preloadedState = preloadForm();
  const { id } = preloadedState.sheets[0];
  const actions = [
    { type: 'open', element: FORM },
    { type: 'close', id },
    { type: 'remove', id },
  ];
  const { sheets } = finishPreloading(runActions(actions, preloadedState));
  expect(sheets).toMatchObject([{ id: id + 1, phase: 'preloaded' }]);
});

test('a sheet that is no longer requested is dropped', () => {
  const { sheets } = runActions([{ type: 'requestPreloads', frameIndex: 0, elements: [] }], preloadForm());
  expect(sheets).toEqual([]);
});

test('nothing is preloaded into a frame that shows a sheet', () => {
  const state = runActions([
    { type: 'open', element: PICKER },
    { type: 'requestPreloads', frameIndex: 0, elements: [FORM] },
  ]);
  expect(finishPreloading(state).sheets).toEqual(state.sheets);
});

test('closeAll keeps preloaded sheets', () => {
  const { sheets } = runActions([{ type: 'open', element: PICKER }, { type: 'closeAll' }], preloadForm());
  expect(sheets.map(({ phase }) => phase)).toEqual(['preloaded', 'closing']);
});

test('a double tap opens one sheet', () => {
  const openForm = { type: 'open', element: FORM };
  expect(runActions([openForm, openForm]).sheets).toHaveLength(1);
});

test('a sheet opens above one that is still closing', () => {
  const state = runActions([
    { type: 'open', element: FORM },
    { type: 'closeAll' },
    { type: 'open', element: FORM },
  ]);
  expect(getTopmostIndex(state)).toBe(1);
});
