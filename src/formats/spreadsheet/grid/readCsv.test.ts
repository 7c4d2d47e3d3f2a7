import Papa from 'papaparse';

import { readCsv } from './readCsv';

test('Papa Parse never guesses the line ending, which takes quadratic time on Hermes', () => {
  const parseSpy = jest.spyOn(Papa, 'parse');
  readCsv(new TextEncoder().encode('"Name","Mon"\r\n"Ana","9-5"'));

  expect(new Set(parseSpy.mock.calls.map(([, options]) => options.newline))).toEqual(new Set(['\n']));
});
