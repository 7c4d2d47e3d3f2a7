import { act, fireEvent, screen } from '@testing-library/react-native';

import { SimulatedRecognizer } from '../../dev/speech/simulatedRecognizer';
import { AI_COMMAND_TABLE } from '../../src/db/aiCommandTable';
import { REQUEST_TIMEOUT_MS } from '../../src/requests/inference/modelSession';
import { createFailingModel } from '../support/failingModel';
import { answerDialog, findButton, pressButton, renderApp, typeText } from '../support/renderApp';
import { listProposalLines, REQUEST_FIELD_LABEL, sendRequest } from '../support/requests';
import { readShiftLines } from '../support/testStore';

const SEED = { employees: ['Ana', 'Ben'], hasModel: true };
const NOT_UNDERSTOOD = 'Couldn’t understand. Try rephrasing or add by hand';
const FRIDAY_GHOST_LABEL = 'Proposed: Ana, Friday 15 January, off';

const getField = () => screen.getByLabelText(REQUEST_FIELD_LABEL);

afterEach(() => jest.useRealTimers());

describe('typing', () => {
  test('shows ghost blocks and writes nothing', async () => {
    const device = await renderApp(SEED);
    await typeText(REQUEST_FIELD_LABEL, 'Ana is off on Friday');
    expect(await screen.findByLabelText(FRIDAY_GHOST_LABEL)).toBeOnTheScreen();
    expect(await readShiftLines(device.sql)).toEqual([]);
    expect(await AI_COMMAND_TABLE.selectRows(device.sql)).toEqual([]);
  });

  test('and clearing removes the ghost blocks', async () => {
    await renderApp(SEED);
    await typeText(REQUEST_FIELD_LABEL, 'Ana is off on Friday');
    await screen.findByLabelText(FRIDAY_GHOST_LABEL);
    await pressButton('Clear');
    expect(screen.queryByLabelText(FRIDAY_GHOST_LABEL)).not.toBeOnTheScreen();
  });

  test('a change in another week leads there', async () => {
    await renderApp(SEED);
    await typeText(REQUEST_FIELD_LABEL, 'Ana is off on 3 March');
    await pressButton('Wed 3 Mar is in another week');
    expect(await screen.findByLabelText('Proposed: Ana, Wednesday 3 March, off')).toBeOnTheScreen();
  });

  test('more than 500 characters is refused, and not cut', async () => {
    await renderApp(SEED);
    const text = 'x'.repeat(501);
    await typeText(REQUEST_FIELD_LABEL, text);
    fireEvent(getField(), 'submitEditing');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Too long: 501 of 500 characters/);
    expect(await findButton('Send')).toBeDisabled();
    expect(getField()).toHaveDisplayValue(text);
  });
});

test('the text is still there after painting', async () => {
  await renderApp(SEED);
  await typeText(REQUEST_FIELD_LABEL, 'Ana is');
  await pressButton('Paint');
  await pressButton('Done');
  expect(getField()).toHaveDisplayValue('Ana is');
});

test('a suggestion fills the empty field', async () => {
  await renderApp(SEED);
  fireEvent(getField(), 'focus');
  await pressButton('Ben is off Friday');
  expect(getField()).toHaveDisplayValue('Ben is off Friday');
});

test('with AI turned off only the toolbar shows', async () => {
  await renderApp({ ...SEED, settings: { aiEnabled: false } });
  expect(await findButton('Paint')).toBeOnTheScreen();
  expect(screen.queryByLabelText(REQUEST_FIELD_LABEL)).not.toBeOnTheScreen();
});

describe('a failed request', () => {
  test('that asks for no change says so', async () => {
    await renderApp(SEED);
    await sendRequest('Good morning, how are you?');
    expect(screen.getByText(NOT_UNDERSTOOD)).toBeOnTheScreen();
  });

  test('with invalid model output leads to the entry form', async () => {
    await renderApp(
      SEED,
      createFailingModel(async () => ({ text: '{"action":"fire"}' })),
    );
    await sendRequest('Ana is off on Friday');
    expect(screen.getByText(NOT_UNDERSTOOD)).toBeOnTheScreen();
    await pressButton('Add by hand');
    expect(screen.getByText('New entry')).toBeOnTheScreen();
  });

  test('stays failed when the reply arrives after the timeout', async () => {
    let sendReply;
    await renderApp(
      SEED,
      createFailingModel(() => new Promise((resolve) => (sendReply = resolve))),
    );
    await typeText(REQUEST_FIELD_LABEL, 'Ana is off on Friday');
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await act(async () => fireEvent(getField(), 'submitEditing'));

    await act(async () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1));
    expect(screen.getByText('Reading…')).toBeOnTheScreen();
    await act(async () => jest.advanceTimersByTime(1));
    await act(async () => sendReply({ text: '[["off","P1","D2"]]' }));

    expect(screen.getByText('Reading stopped after 20 seconds.')).toBeOnTheScreen();
    expect(listProposalLines()).toHaveLength(0);
  });
});

describe('voice', () => {
  async function pressMicrophone(scenario, seed) {
    const device = await renderApp({ ...SEED, ...seed }, { speech: new SimulatedRecognizer(scenario) });
    await pressButton('Speak the change');
    return device;
  }

  test('records in one visible locale, with the team’s names as hints', async () => {
    const employees = [
      { name: 'Benjamin', aliases: ['Benji'] },
      { name: 'Dana', archived: true },
    ];
    const { speech } = await pressMicrophone('android', { employees, settings: { aiLang: 'de' } });
    expect(speech.recording).toEqual({ locale: 'de-DE', hints: ['Benjamin', 'Benji'] });
    expect(screen.getByText('Deutsch (DE) · stays on this phone')).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Settings'])('%s turns the microphone off', async (label) => {
    const { speech } = await pressMicrophone('ios');
    expect(speech.recording).not.toBeNull();
    await pressButton(label);
    expect(speech.recording).toBeNull();
  });

  test('a refused permission links to Settings, and typing stays available', async () => {
    const device = await pressMicrophone('permissionDenied');
    await answerDialog(device, 'Open Settings');
    expect(device.speech.settingsOpenCount).toBe(1);
    expect(getField()).toBeEnabled();
  });

  test('Android 12 does not record, and says why', async () => {
    const device = await pressMicrophone('android12');
    expect((await answerDialog(device, 'Close')).message).toMatch(/^Android 12 and older can send speech/);
    expect(device.speech.recording).toBeNull();
  });

  test('a missing language pack is offered, and then used', async () => {
    const device = await pressMicrophone('androidPackMissing');
    await answerDialog(device, 'Download');
    await pressButton('Speak the change');
    expect(device.speech.recording.locale).toBe('en-GB');
  });

  test('a transcript over 500 characters goes into the field', async () => {
    const { speech } = await pressMicrophone('ios');
    const transcript = 'Ana is off. '.repeat(50).trim();
    await act(async () => speech.hearWords(transcript));
    await pressButton('Stop and read');
    expect(getField()).toHaveDisplayValue(transcript);
  });
});
