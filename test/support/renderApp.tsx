import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '../../src/App';
import { toIsoDate } from '../../src/schedule/dates';
import { createTestDevice } from './testDevice';

function TestDateTimePicker({ mode, value, onChange, onClose }) {
  const submitValue = (text) => {
    onChange(new Date(mode === 'date' ? `${text}T12:00` : `${toIsoDate(value)}T${text}`));
    onClose();
  };
  return <TextInput testID="picker" onChangeText={submitValue} />;
}

/** Lets queued database work and zero-delay timers finish. */
export function flushPendingWork() {
  return act(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Mounts the real `<App>` on an existing device. Call it again after `screen.unmount()` to restart the app. */
export async function launchApp(device) {
  render(<App device={Object.assign(device, { DateTimePicker: TestDateTimePicker })} />);
  await screen.findAllByText(/./);
  await flushPendingWork();
  return device;
}

/** Without `seed` the app starts as a fresh install. */
export async function renderApp(seed, options) {
  return launchApp(await createTestDevice(seed, options));
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushPendingWork();
  await flushPendingWork();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPendingWork();
}

/** Sets a date (`2027-01-11`) or time (`09:00`) field through its picker. */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}: `));
  fireEvent.changeText(screen.getByTestId('picker'), value);
  await flushPendingWork();
}

/** Waits for a dialog, presses the button with `label`, and returns the dialog. */
export async function answerDialog(device, label) {
  await waitFor(() => expect(device.openDialog).not.toBeNull());
  const dialog = device.openDialog;
  const buttons = [...dialog.buttons, { label: dialog.cancelLabel, value: null }];
  expect(buttons.map((button) => button.label)).toContain(label);
  device.openDialog = null;
  dialog.resolve(buttons.find((button) => button.label === label).value);
  await flushPendingWork();
  await flushPendingWork();
  return dialog;
}

/** Opens a file in the running app, as another app would. */
export async function openFile(device, bytes, name) {
  const file = await act(async () => device.inbox.openFile(bytes, name));
  await flushPendingWork();
  return file;
}
