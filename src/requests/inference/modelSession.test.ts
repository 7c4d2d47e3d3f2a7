import { createScriptedEngine } from '../../../test/support/scriptedLlama';
import { MAX_TOKENS_PER_CONTEXT, ModelSession, REQUEST_TIMEOUT_MS } from './modelSession';

const hangOnRequest = ({ prompt }) => (prompt === 'hang' ? new Promise(() => {}) : { text: prompt });

function createSession(respond = hangOnRequest, options = {}) {
  const engine = createScriptedEngine(respond);
  const session = new ModelSession({ engine, modelPath: 'model.gguf', ...options });
  const sendPrompt = (prompt, signal) =>
    session
      .runTask((model) => model.runCompletion({ prompt }), signal)
      .then(
        ({ text }) => text,
        (error) => error.reason,
      );
  return { engine, session, sendPrompt };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('loads nothing before the first task', () => {
  expect(createSession().engine.contextParams).toEqual([]);
});

test('runs overlapping tasks one at a time on one context', async () => {
  const { engine, sendPrompt } = createSession();
  expect(await Promise.all([sendPrompt('first'), sendPrompt('second')])).toEqual(['first', 'second']);
  expect(engine.contextParams).toHaveLength(1);
});

test('times out, and then serves the next task', async () => {
  const { sendPrompt } = createSession();
  const results = Promise.all([sendPrompt('hang'), sendPrompt('next')]);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await results).toEqual(['timeout', 'next']);
});

test('does not count loading against the timeout', async () => {
  const onLoadingChange = () => new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
  const result = createSession(hangOnRequest, { onLoadingChange }).sendPrompt('answer');
  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);
  expect(await result).toBe('answer');
});

test('stops a running task when its signal aborts', async () => {
  const { sendPrompt } = createSession();
  const controller = new AbortController();
  const results = Promise.all([sendPrompt('hang', controller.signal), sendPrompt('next')]);
  await jest.advanceTimersByTimeAsync(1);
  controller.abort();
  expect(await results).toEqual(['cancelled', 'next']);
});

test('never starts a task that was aborted in the queue', async () => {
  const { engine, sendPrompt } = createSession();
  const controller = new AbortController();
  const results = Promise.all([
    sendPrompt('first'),
    sendPrompt('aborted', controller.signal),
    sendPrompt('last'),
  ]);
  controller.abort();
  await results;
  expect(engine.completionParams.map(({ prompt }) => prompt)).toEqual(['first', 'last']);
});

test('cancels every task and frees the context on release', async () => {
  const { engine, session, sendPrompt } = createSession();
  const results = Promise.all([sendPrompt('hang'), sendPrompt('queued')]);
  await jest.advanceTimersByTimeAsync(1);
  await session.release();
  expect(await results).toEqual(['cancelled', 'cancelled']);
  expect(engine.openContextCount).toBe(0);
});

test('loads again after a release', async () => {
  const { session, sendPrompt } = createSession();
  await session.preloadModel();
  await session.release();
  expect(await sendPrompt('answer')).toBe('answer');
});

test('renews a context whose probability list has grown long', async () => {
  const { engine, session, sendPrompt } = createSession(() => ({
    completion_probabilities: Array(MAX_TOKENS_PER_CONTEXT + 1),
  }));
  await sendPrompt('first');
  await session.preloadModel();
  expect(engine.contextParams).toHaveLength(2);
  expect(engine.openContextCount).toBe(1);
});

test('reports a failed load and clears the loading mark', async () => {
  const marks = [];
  const { engine, sendPrompt } = createSession(hangOnRequest, {
    onLoadingChange: (isLoading) => marks.push(isLoading),
  });
  engine.createContext = () => Promise.reject(new Error('Failed to load model'));
  expect(await sendPrompt('answer')).toBe('loadFailed');
  expect(marks).toEqual([true, false]);
});

test.each([
  ['is truncated', () => ({ truncated: true })],
  ['rejects', () => Promise.reject(new Error('Context is full'))],
])('fails when the completion %s', async (_, respond) => {
  expect(await createSession(respond).sendPrompt('answer')).toBe('invalidOutput');
});
