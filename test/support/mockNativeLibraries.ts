import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Jest has no layout, so FlashList gets a phone's viewport and a typical row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 72 }),
  };
});

// Where it sees Node's Buffer, @exodus/bytes takes Expo's UTF-8-only TextDecoder for Node's. A phone has no Buffer.
jest.mock('../../node_modules/@exodus/bytes/fallback/platform.native.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const platform = jest.requireActual('../../node_modules/@exodus/bytes/fallback/platform.native.js');
  globalThis.Buffer = Buffer;
  return platform;
});

// React Native's runtime supplies idle callbacks, and Node has none.
Object.assign(globalThis, {
  requestIdleCallback: (callback) => setTimeout(callback),
  cancelIdleCallback: (handle) => clearTimeout(handle),
});
