import { parseArgs } from 'node:util';

import { RELEASED_MODEL_PATH } from '../llama/releasedModel';
import { answerCases } from './answerCases';
import { readCaseFile, type CaseInput } from './cases';
import { resolveArgumentPath, runCommand } from './command';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { model: { type: 'string', default: RELEASED_MODEL_PATH } },
  });
  if (positionals.length === 0) throw new Error('Usage: npm run -s read -- CASES.jsonl [--model FILE]');

  const cases = positionals.flatMap((path) => readCaseFile<CaseInput>(resolveArgumentPath(path)));
  await answerCases(cases, resolveArgumentPath(values.model), (answer) =>
    console.log(JSON.stringify(answer)),
  );
});
