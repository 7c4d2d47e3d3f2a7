import { execFile } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { OWN_CONTEXT_PARAMS, OWN_MODEL_NAME } from '../../src/requests/inference/modelSession';
import { IDENTITY_MARKERS, MARKERS } from '../../src/requests/pattern';
import { ACTIONS, KEYWORDS, LABEL_TYPES, MAX_MENTION_COUNT } from '../../src/requests/plan/vocabulary';
import { LANGUAGES } from '../../src/schedule/languages';
import { readGlossary } from './readGlossary';

const WORKER_PATH = join(__dirname, 'writeLanguageRows.ts');

async function writeRows(outputDirectory: string, maxRowCount: number): Promise<void> {
  // The workers share this iterator, so each language is built once.
  const languages = LANGUAGES.values();
  async function runWorker(): Promise<void> {
    for (const language of languages) {
      const workerArguments = [WORKER_PATH, language, outputDirectory, String(maxRowCount)];
      const { stdout } = await promisify(execFile)(process.execPath, [
        ...process.execArgv,
        ...workerArguments,
      ]);
      process.stdout.write(stdout);
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, runWorker));
}

/** Writes the trainer's input: each language's rows, the glossary, and the words that the app and the model share. */
export async function buildData(outputDirectory: string, maxRowCount: number): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  await writeRows(outputDirectory, maxRowCount);
  const specification = {
    name: OWN_MODEL_NAME,
    context_length: OWN_CONTEXT_PARAMS.n_ctx,
    actions: ACTIONS,
    keywords: KEYWORDS,
    markers: [...Object.values(MARKERS), ...IDENTITY_MARKERS],
    label_types: LABEL_TYPES,
    max_mention_count: MAX_MENTION_COUNT,
  };
  writeFileSync(join(outputDirectory, 'specification.json'), JSON.stringify(specification));
  writeFileSync(join(outputDirectory, 'glossary.json'), JSON.stringify(readGlossary()));
}
