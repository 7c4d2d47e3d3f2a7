// The child process of `answerCases`. It receives one job and sends back one message an answer.
import { ModelSession } from '../../src/requests/inference/modelSession';
import { nodeLlamaEngine } from '../llama/nodeEngine';
import { answerCase } from './answerCase';
import type { WorkerJob } from './answerCases';

/** A general model on one thread can need longer than the app allows, and is still to be measured. */
const MEASURING_TIMEOUT_MS = 600_000;

async function runJob({ inputs, modelPath }: WorkerJob): Promise<void> {
  const session = new ModelSession({ engine: nodeLlamaEngine, modelPath, timeoutMs: MEASURING_TIMEOUT_MS });
  for (const input of inputs) {
    const answer = await answerCase(input, session);
    if (answer.error === 'loadFailed') throw new Error(`${modelPath} cannot be loaded as a GGUF model`);
    await new Promise((resolve) => process.send?.(answer, resolve));
  }
  await session.release();
}

process.once('message', (job: WorkerJob) => {
  runJob(job).then(
    () => process.exit(0),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
});
