import { AccessibilityInfo } from 'react-native';

import { showNotice } from './notices';

jest.mock('burnt', () => ({ alert: jest.fn(), toast: jest.fn() }));
jest.mock('expo-haptics', () => ({}));
jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  AccessibilityInfo: { announceForAccessibility: jest.fn() },
}));

afterEach(() => jest.clearAllMocks());

test.each([
  ['Copied', 'toast'],
  ['Not saved. Free some storage and try again.', 'alert'],
])('"%s" is shown whole, with %s', (text, functionName) => {
  showNotice({ kind: 'done', text });
  expect(jest.requireMock('burnt')[functionName]).toHaveBeenCalledWith(
    expect.objectContaining({ title: text }),
  );
});

test('a notice is announced to VoiceOver', () => {
  showNotice({ kind: 'done', text: 'Copied' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
});
