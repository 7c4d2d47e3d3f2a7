import { parseAmount } from './parseAmount';

test.each([
  ['37.5', 37.5],
  ['37,5', 37.5],
  ['٣٧٫٥', 37.5],
  ['１２００', 1200],
  [' ', null],
  ['1,200', NaN],
  ['-3', NaN],
  ['1e3', NaN],
])('parseAmount(%j) is %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});
