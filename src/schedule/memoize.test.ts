import { memoize } from './memoize';

test('a result is computed once, even if it is falsy', () => {
  const compute = jest.fn(() => 0);
  const getValue = memoize(compute);
  expect([getValue('key'), getValue('key')]).toEqual([0, 0]);
  expect(compute).toHaveBeenCalledTimes(1);
});

test('an old result is dropped after many other keys', () => {
  const getValue = memoize((key) => ({ key }));
  const firstValue = getValue(0);
  for (let key = 1; key <= 5000; key += 1) getValue(key);
  expect(getValue(0)).not.toBe(firstValue);
});
