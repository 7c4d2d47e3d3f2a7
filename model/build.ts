// Rebuilds the model from model/examples: `npm run model:build -- [--steps N] [--rows N] [--output FILE] [--resume]`.
import { deepStrictEqual } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { NodeHostClient } from '../dev/llama/nodeHostClient';
import { RELEASED_MODEL_PATH } from '../dev/llama/releasedModel';
import { resolveArgumentPath, runCommand } from '../dev/read/command';

const RELEASE_STEP_COUNT = 24_000;
const DATA_DIRECTORY = join(__dirname, '../build/model-data');
const VIRTUAL_ENVIRONMENT_PYTHON = join(__dirname, '../.venv/bin/python');

function parseCount(name: string, value: string): number {
  if (!/^[1-9]\d*$/.test(value)) throw new RangeError(`--${name} must be a positive integer, not ${value}`);
  return Number(value);
}

function trainModel(stepCount: number, outputPath: string, isResuming: boolean): void {
  const python =
    process.env.PYTHON ?? (existsSync(VIRTUAL_ENVIRONMENT_PYTHON) ? VIRTUAL_ENVIRONMENT_PYTHON : 'python3');
  const options = ['--data', DATA_DIRECTORY, '--output', outputPath, '--steps', String(stepCount)];
  if (isResuming) options.push('--resume');
  execFileSync(python, ['-m', 'trainer.train', ...options], {
    env: { ...process.env, PYTHONPATH: __dirname },
    stdio: 'inherit',
  });
}

/** Fails unless llama.cpp loads the file and tokenises every validation prompt as the trainer did. */
async function verifyTokenizer(modelPath: string): Promise<void> {
  const expected: Record<string, number[]> = JSON.parse(
    readFileSync(join(DATA_DIRECTORY, 'tokens.json'), 'utf8'),
  );
  const host = new NodeHostClient();
  try {
    await host.callMethod('loadModel', { model: modelPath, n_threads: 1 });
    for (const [prompt, [, ...tokenIdsAfterBos]] of Object.entries(expected)) {
      const tokenIds = await host.callMethod('tokenizeText', { text: prompt });
      deepStrictEqual(tokenIds, tokenIdsAfterBos, `llama.cpp tokenises this prompt differently: ${prompt}`);
    }
  } finally {
    host.killProcess();
  }
  console.log(`llama.cpp and the trainer agree on the tokens of ${Object.keys(expected).length} prompts`);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      steps: { type: 'string' },
      rows: { type: 'string' },
      output: { type: 'string' },
      resume: { type: 'boolean', default: false },
    },
  });
  if ((values.steps ?? values.rows) && !values.output) {
    throw new Error(
      '--steps and --rows need --output, so that a trial run does not replace the released model',
    );
  }
  const stepCount = values.steps ? parseCount('steps', values.steps) : RELEASE_STEP_COUNT;
  const outputPath = resolveArgumentPath(values.output ?? RELEASED_MODEL_PATH);

  if (!values.resume) {
    // The finder reads the word lists on import, so they are counted first.
    await import('./vocabulary/generate');
    const { buildData } = await import('./data/buildData');
    await buildData(DATA_DIRECTORY, values.rows ? parseCount('rows', values.rows) : Infinity);
  }
  trainModel(stepCount, outputPath, values.resume);
  await verifyTokenizer(outputPath);
});
