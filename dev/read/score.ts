import { parseArgs } from 'node:util';

import { RELEASED_MODEL_PATH } from '../llama/releasedModel';
import { answerCases } from './answerCases';
import { readCaseFile, type Case } from './cases';
import { resolveArgumentPath, runCommand } from './command';
import { describeOperation, judgeOutcome, scoreOutcomes, type Outcome } from './scoring';

function printMiss(outcome: Outcome): void {
  const { testCase, answer } = outcome;
  console.log(`${testCase.id} ${judgeOutcome(outcome)}: ${JSON.stringify(testCase.text)}`);
  console.log(`  expected ${testCase.expect.map(describeOperation).sort().join(' | ')}`);
  console.log(`  actual   ${answer.operations.map(describeOperation).sort().join(' | ')}`);
}

function printScores(outcomes: readonly Outcome[], listGroups: (testCase: Case) => string[]): void {
  const groups = [...new Set(outcomes.flatMap(({ testCase }) => listGroups(testCase)))].sort();
  const scoreGroup = (group: string): object =>
    scoreOutcomes(outcomes.filter(({ testCase }) => listGroups(testCase).includes(group)));
  console.table(Object.fromEntries(groups.map((group) => [group, scoreGroup(group)])));
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { model: { type: 'string', default: RELEASED_MODEL_PATH }, misses: { type: 'boolean' } },
  });
  if (positionals.length === 0)
    throw new Error('Usage: npm run -s score -- CASES.jsonl... [--model FILE] [--misses]');

  const cases = positionals.flatMap((path) => readCaseFile(resolveArgumentPath(path)));
  const outcomes: Outcome[] = [];
  await answerCases(cases, resolveArgumentPath(values.model), (answer, testCase) =>
    outcomes.push({ testCase, answer }),
  );

  if (values.misses) outcomes.filter((outcome) => judgeOutcome(outcome) !== 'right').forEach(printMiss);
  printScores(outcomes, (testCase) => testCase.tags);
  printScores(outcomes, (testCase) => [testCase.lang]);
  printScores(outcomes, () => ['all']);
});
