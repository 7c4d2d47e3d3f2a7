import { toNameKey, validateName } from './names';

test.each([
  ['İPEK', 'ipek'],
  ['IŞIL', 'ışıl'],
  ['Tom\u00e1s', 'Toma\u0301s'],
  [' Ana  Silva', 'ana silva'],
  ['ＡＮＡ', 'Ana'],
])('%s and %s are the same name', (first, second) => {
  expect(toNameKey(first)).toBe(toNameKey(second));
});

test('an accent makes a different name', () => {
  expect(toNameKey('Tomás')).not.toBe(toNameKey('Tomas'));
});

test.each([
  [' \n', 'empty'],
  ['𠮷'.repeat(40), null],
  ['a'.repeat(41), 'tooLong'],
])('validateName(%j) is %s', (name, expectedError) => {
  expect(validateName(name)).toBe(expectedError);
});
