// One worker process of the data builder: `writeLanguageRows.ts LANGUAGE OUTPUT_DIRECTORY MAX_ROW_COUNT`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Language } from '../../src/schedule/languages';
import { buildLanguageRows } from './buildLanguageRows';

const [language, outputDirectory = '', maxRowCount] = process.argv.slice(2);

for (const [split, attempts] of Object.entries(
  buildLanguageRows(language as Language, Number(maxRowCount)),
)) {
  const lines = attempts.filter((row) => row !== null).map((row) => `${JSON.stringify(row)}\n`);
  writeFileSync(join(outputDirectory, `${split}-${language}.jsonl`), lines.join(''));
  console.log(`${language} ${split}: ${lines.length} of ${attempts.length} rows aligned with the finder`);
}
