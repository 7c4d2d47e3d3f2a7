import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { REPLACEMENT_CHARACTER } from '../../bytes';
import { unescapeFormula } from '../../formulaEscape';
import { enforceLimit } from '../limits';
import { SheetRefusalError } from '../sheetRefusal';
import { type Cell, cleanText, type RawSheet } from './grid';

/** Empty lines included. Excel can write all 1,048,576 rows of a sheet. */
const MAX_LINE_COUNT = 1_100_000;
const EXCEL_SEPARATOR_HINT = 'sep=';
/** Without `newline`, Papa Parse guesses it with a lazy pattern that takes quadratic time on Hermes. */
const PARSE_OPTIONS = { newline: '\n', comments: EXCEL_SEPARATOR_HINT } as const;

export function readCsv(bytes: Uint8Array): RawSheet {
  const decoded = legacyHookDecode(bytes);
  if (decoded.includes(REPLACEMENT_CHARACTER)) throw new SheetRefusalError({ type: 'wrongEncoding' });
  // Papa Parse takes one kind of line end, and an opening quote only directly after its separator.
  const csv = decoded.replace(/\r\n?/g, '\n').replace(/([,;\t]) +"(?!")/g, '$1"');
  // Empty lines mislead its choice of separator, but the second pass needs them for row numbers.
  const { delimiter } = Papa.parse(csv, { ...PARSE_OPTIONS, preview: 1, skipEmptyLines: 'greedy' }).meta;

  const cells: Cell[] = [];
  let row = 0;
  let filledRowCount = 0;
  Papa.parse<string[]>(csv, {
    ...PARSE_OPTIONS,
    delimiter,
    step({ data: fields, errors }) {
      if (errors.length > 0) throw new SheetRefusalError({ type: 'brokenQuotes', row: row + 1 });
      fields.forEach((field, column) => {
        const text = field && cleanText(unescapeFormula(field));
        if (text !== '') cells.push({ sheetName: '', row, column, text });
        enforceLimit('tooManyCells', cells.length);
      });
      if (cells.at(-1)?.row === row) filledRowCount += 1;
      row += 1;
      enforceLimit('tooManyRows', filledRowCount);
      enforceLimit('tooManyRows', row, MAX_LINE_COUNT);
    },
  });
  return { name: '', isHidden: false, cells, merges: [] };
}
