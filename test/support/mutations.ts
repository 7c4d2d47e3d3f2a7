import fc from 'fast-check';

import { toJsonBytes } from './rosterJson';

const REPLACEMENT_VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  2,
  1e308,
  '',
  ' ',
  '1',
  '__proto__',
  '\0',
  '\uD800',
  'x'.repeat(600),
  [],
  [null],
  {},
  '2027-02-30',
  '2027-01-12',
  '0000-01-01',
  '9999-12-31',
  '00:00',
  '24:00',
  '10:00',
  'off',
  'break',
  'work',
  'pending',
  'Ana',
  'Ben',
];

function listPaths(json, path = []) {
  const children = typeof json === 'object' && json !== null ? Object.entries(json) : [];
  return children.flatMap(([key, child]) => [[...path, key], ...listPaths(child, [...path, key])]);
}

function replaceValue(text, path, value) {
  const json = JSON.parse(text);
  path.slice(0, -1).reduce((parent, key) => parent[key], json)[path.at(-1)] = value;
  return toJsonBytes(json);
}

/** An arbitrary of a JSON file's bytes with one value replaced or removed, or with some bytes changed, cut or added. */
export function mutateJsonFile(bytes) {
  const text = Buffer.from(bytes).toString();
  const offset = fc.noBias(fc.nat(bytes.length - 1));
  const replacedValue = fc
    .tuple(fc.noBias(fc.constantFrom(...listPaths(JSON.parse(text)))), fc.constantFrom(...REPLACEMENT_VALUES))
    .map(([path, value]) => replaceValue(text, path, value));
  const splicedBytes = fc
    .tuple(offset, fc.nat(3), fc.uint8Array({ maxLength: 2 }))
    .map(([start, removedCount, inserted]) =>
      Uint8Array.from([...bytes.subarray(0, start), ...inserted, ...bytes.subarray(start + removedCount)]),
    );
  const truncatedBytes = offset.map((length) => bytes.slice(0, length));
  return fc.oneof(
    { arbitrary: replacedValue, weight: 6 },
    { arbitrary: splicedBytes, weight: 3 },
    { arbitrary: truncatedBytes, weight: 1 },
  );
}
