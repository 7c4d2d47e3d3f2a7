import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildChatMessages, GREEDY_SAMPLING } from '../../src/requests/inference/generalModel';
import { OWN_CONTEXT_PARAMS } from '../../src/requests/inference/modelSession';
import { nodeLlamaEngine } from './nodeEngine';
import { RELEASED_MODEL_PATH } from './releasedModel';

const PARAMS = { ...GREEDY_SAMPLING, grammar: 'root ::= "[]"', n_predict: 8 };
const directory = mkdtempSync(join(tmpdir(), 'node-engine-'));
let context;

beforeEach(async () => {
  context = await nodeLlamaEngine.createContext(RELEASED_MODEL_PATH, OWN_CONTEXT_PARAMS);
});
afterEach(() => context.release());
afterAll(() => rmSync(directory, { recursive: true }));

test.each([
  ['a file that is not a model', Buffer.from('<html>')],
  ['a cut model', readFileSync(RELEASED_MODEL_PATH).subarray(0, 1_000_000)],
])('rejects %s', async (_, bytes) => {
  const path = join(directory, 'model.gguf');
  writeFileSync(path, bytes);
  await expect(nodeLlamaEngine.createContext(path, OWN_CONTEXT_PARAMS)).rejects.toThrow(
    'Failed to load model',
  );
});

test('rejects a completion while another runs', async () => {
  const first = context.completion({ ...PARAMS, prompt: 'first' });
  await expect(context.completion({ ...PARAMS, prompt: 'second' })).rejects.toThrow('Context is busy');
  await first;
});

test('throws synchronously on a stop after release', async () => {
  await context.release();
  expect(() => context.stopCompletion()).toThrow('Context not found');
});

test('applies the grammar to chat messages', async () => {
  const messages = buildChatMessages('{P1} is off {D2}').slice(-3);
  expect(await context.completion({ ...PARAMS, messages, enable_thinking: false })).toMatchObject({
    text: '[]',
    stopped_eos: true,
  });
});
