import { statSync } from 'node:fs';
import { join } from 'node:path';

import { RELEASED_MODEL_PATH } from '../dev/llama/releasedModel';
import { answerCases } from '../dev/read/answerCases';
import { readCaseFile } from '../dev/read/cases';
import { scoreOutcomes } from '../dev/read/scoring';

test('the file is under 30 MB', () => {
  expect(statSync(RELEASED_MODEL_PATH).size).toBeLessThan(30_000_000);
});

test.each([
  { kind: 'plain', minRight: 98, maxWrong: 1.5 },
  { kind: 'messy', minRight: 78, maxWrong: 8.5 },
  { kind: 'hard', minRight: 78, maxWrong: 7 },
  { kind: 'long', minRight: 79, maxWrong: 6 },
  { kind: 'wording', minRight: 98, maxWrong: 1.5 },
])(
  'reads $minRight% of the $kind held-out cases, with at most $maxWrong% wrong',
  async ({ kind, minRight, maxWrong }) => {
    const outcomes = [];
    const cases = readCaseFile(join(__dirname, `cases/${kind}-held-out.jsonl`));
    await answerCases(cases, RELEASED_MODEL_PATH, (answer, testCase) => outcomes.push({ answer, testCase }));

    const { right, wrong } = scoreOutcomes(outcomes);
    expect(right).toBeGreaterThanOrEqual(minRight);
    expect(wrong).toBeLessThanOrEqual(maxWrong);
  },
);
