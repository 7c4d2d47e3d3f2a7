import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import type { CaseAnswer, CaseInput } from './cases';

export interface WorkerJob {
  inputs: CaseInput[];
  modelPath: string;
}

/** Leaves out `expect` and `tags`, so that the reader cannot see them. */
function selectInput({ id, lang, today, weekStart, team, presets, shifts, text }: CaseInput): CaseInput {
  return { id, lang, today, weekStart, team, presets, shifts, text };
}

/** Reads the cases in order in a child process, because llama.node logs to the standard output. */
export async function answerCases(
  cases: readonly CaseInput[],
  modelPath: string,
  onAnswer: (answer: CaseAnswer) => void,
): Promise<void> {
  const worker = fork(join(__dirname, 'worker.ts'), { stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
  worker.on('message', onAnswer);
  worker.send({ inputs: cases.map(selectInput), modelPath } satisfies WorkerJob);
  const [exitCode, signal] = await once(worker, 'close');
  if (exitCode !== 0) throw new Error(`the reader exited with ${exitCode ?? signal}`);
}
