import { SimulatedRecognizer } from '../../../dev/speech/simulatedRecognizer';
import {
  Dictation,
  FIRST_WORD_TIMEOUT_MS,
  listSpeechHints,
  MAX_DURATION_MS,
  SILENCE_TIMEOUT_MS,
  STOP_TIMEOUT_MS,
} from './dictation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const deliverEvents = () => jest.advanceTimersByTimeAsync(0);

function startDictation(recognizer = new SimulatedRecognizer()) {
  const callbacks = { onTranscript: jest.fn(), onComplete: jest.fn(), onProblem: jest.fn() };
  const dictation = new Dictation(recognizer, { locale: 'en-GB', hints: [], ...callbacks });
  dictation.start();
  return { recognizer, dictation, ...callbacks };
}

const createInterim = (transcript) => ({ type: 'result', transcript, isFinal: false });
const createFinal = (transcript) => ({ type: 'result', transcript, isFinal: true });

test('reports the growing transcript', async () => {
  const { recognizer, onTranscript } = startDictation();
  for (const event of [createInterim('Ana'), createFinal('Ana is off'), createInterim(' today')])
    recognizer.emitEvent(event);
  await deliverEvents();
  expect(onTranscript.mock.calls.flat()).toEqual(['Ana', 'Ana is off', 'Ana is off today']);
});

test.each([
  ['several final results', [createFinal('Ana is off'), createFinal(' today')]],
  ['a last interim result', [createFinal('Ana is off'), createInterim('today')]],
  ['an empty final result after interim words', [createInterim('Ana is off today'), createFinal('')]],
  ['a repeated final result', [createFinal('Ana is off today'), createFinal(' Ana is off today')]],
  ['an error after some words', [createInterim('Ana is off today'), { type: 'error', code: 'interrupted' }]],
])('completes once with every word after %s', async (_name, events) => {
  const { recognizer, onComplete } = startDictation();
  for (const event of [...events, { type: 'end' }]) recognizer.emitEvent(event);
  await deliverEvents();
  expect(onComplete.mock.calls).toEqual([['Ana is off today']]);
});

test('a pause ends the recording', async () => {
  const { recognizer, onComplete } = startDictation();
  recognizer.hearWords('Ana is off');
  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS - 1);
  expect(onComplete).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onComplete).toHaveBeenCalledWith('Ana is off');
});

test('continuous speech ends at the duration cap', async () => {
  const { recognizer, onComplete } = startDictation();
  for (let elapsedMs = 0; elapsedMs < MAX_DURATION_MS; elapsedMs += 1000) {
    expect(recognizer.recording).not.toBeNull();
    recognizer.hearWords(`word ${elapsedMs}`);
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(onComplete).toHaveBeenCalledTimes(1);
});

test('silence from the start is reported as noSpeech', async () => {
  const { onProblem } = startDictation();
  await jest.advanceTimersByTimeAsync(FIRST_WORD_TIMEOUT_MS);
  expect(onProblem.mock.calls).toEqual([['noSpeech']]);
});

test('a recogniser that ignores stop is aborted, and its words are kept', async () => {
  const { recognizer, dictation, onComplete } = startDictation();
  recognizer.stop = () => undefined;
  recognizer.hearWords('Ana is off');
  dictation.stop();
  await jest.advanceTimersByTimeAsync(STOP_TIMEOUT_MS);
  expect(recognizer.recording).toBeNull();
  expect(onComplete).toHaveBeenCalledWith('Ana is off');
});

test.each([
  ['not-allowed', 'permissionDenied'],
  ['service-not-allowed', 'dictationNotSetUp'],
  ['language-not-supported', 'dictationNotSetUp'],
  ['speech-timeout', 'noSpeech'],
  ['network', 'recognizerFailed'],
  ['too-many-requests', 'recognizerFailed'],
])('the error %s is reported as %s, even without an end event', async (code, expectedProblem) => {
  const { recognizer, onProblem } = startDictation();
  recognizer.emitEvent({ type: 'error', code });
  await deliverEvents();
  expect(onProblem.mock.calls).toEqual([[expectedProblem]]);
});

test('cancel releases the microphone and reports nothing', async () => {
  const { recognizer, dictation, onComplete, onProblem } = startDictation();
  recognizer.hearWords('Ana is off');
  dictation.cancel();
  await jest.advanceTimersByTimeAsync(MAX_DURATION_MS);
  expect(recognizer.recording).toBeNull();
  expect([...onComplete.mock.calls, ...onProblem.mock.calls]).toEqual([]);
});

test('the last events of a cancelled recording do not end the next one', async () => {
  const { recognizer, dictation } = startDictation();
  await deliverEvents();
  dictation.cancel();
  const { onProblem } = startDictation(recognizer);
  await deliverEvents();
  expect(onProblem).not.toHaveBeenCalled();
});

test('hints stay within 100, names first', () => {
  const employees = Array.from({ length: 99 }, (_, index) => ({
    name: `Name ${index}`,
    aliases: [`Alias ${index}`],
  }));
  expect(listSpeechHints(employees, [{ name: 'Early' }]).slice(98)).toEqual(['Name 98', 'Alias 0']);
});
