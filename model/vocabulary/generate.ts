// Writes the finder's lists of frequent words and of names: `npm run model:vocabulary`.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { countVocabulary } from './countVocabulary';
import type { Language } from '../../src/schedule/languages';

const EXAMPLES_DIRECTORY = path.join(__dirname, '../examples');
const OUTPUT_PATH = path.join(__dirname, '../../src/requests/words/vocabulary.generated.json');

function listRequests(language: Language): string[] {
  return ['sentences', 'patterns']
    .flatMap((kind) =>
      readFileSync(path.join(EXAMPLES_DIRECTORY, kind, `${language}.txt`), 'utf8').split('\n'),
    )
    .map((row) => row.slice(0, row.lastIndexOf('=>')));
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify(countVocabulary(listRequests), null, 2)}\n`);
