import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { BlockContent } from './BlockContent';
import { toTextProps } from './blockControl';

function createControl() {
  return { role: 'button', 'aria-label': 'Ana, Monday', onPress: jest.fn(), onPressIn: jest.fn() };
}

test("on iOS a block's control is a View and not its Text", () => {
  render(<BlockContent shift={null} appearance={{ lines: [] }} control={createControl()} />);

  expect(screen.getByRole('button', { name: 'Ana, Monday' }).type).toBe('View');
});

describe('a Text with toTextProps', () => {
  function renderControl() {
    const control = createControl();
    render(<Text {...toTextProps(control)} />);
    return control;
  }

  test('calls onPress once for a tap', async () => {
    const { onPress } = renderControl();

    await userEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('calls onPress for the activate action', () => {
    const { onPress } = renderControl();

    fireEvent(screen.getByRole('button'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('calls onPressIn when it becomes the responder', () => {
    const { onPressIn } = renderControl();

    fireEvent(screen.getByRole('button'), 'responderGrant');

    expect(onPressIn).toHaveBeenCalledTimes(1);
  });
});
