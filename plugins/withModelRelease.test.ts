import { statSync } from 'node:fs';

import { describeModel, readModelRelease, RELEASED_MODEL_PATH } from './withModelRelease';

const MODEL_URL = 'https://models.example.com/model.gguf';
const OTHER_MODEL = {
  MODEL_URL,
  MODEL_NAME: 'General',
  MODEL_SIZE_BYTES: '900',
  MODEL_SHA256: 'AB'.repeat(32),
};

test('the checksum is SHA-256 in lower-case hexadecimal', () => {
  expect(describeModel(Buffer.from('abc'), MODEL_URL).sha256).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test.each([{}, { MODEL_URL: '' }, { PATH: '/bin' }])('%j offers no model', (environment) => {
  expect(readModelRelease(environment)).toBeUndefined();
});

test('MODEL_URL alone offers the released file', () => {
  expect(readModelRelease({ MODEL_URL })).toMatchObject({
    url: MODEL_URL,
    sizeBytes: statSync(RELEASED_MODEL_PATH).size,
  });
});

test('all four variables offer another file', () => {
  expect(readModelRelease(OTHER_MODEL)).toEqual({
    displayName: 'General',
    url: MODEL_URL,
    sizeBytes: 900,
    sha256: 'ab'.repeat(32),
  });
});

test.each([
  ['MODEL_URL', 'http://models.example.com/model.gguf'],
  ['MODEL_URL', undefined],
  ['MODEL_SIZE_BYTES', '900 MB'],
  ['MODEL_SHA256', 'ab'.repeat(16)],
  ['MODEL_SHA256', undefined],
])('%s of %s fails the build and is named', (variable, value) => {
  expect(() => readModelRelease({ ...OTHER_MODEL, [variable]: value })).toThrow(variable);
});
