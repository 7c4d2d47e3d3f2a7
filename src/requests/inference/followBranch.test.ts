import { formatPlan, parsePlanText } from '../../../test/support/plans';
import { followBranch } from './followBranch';

const labels = ['P1', 'P2', 'P3', 'P4', 'P5', 'P6', 'P7', 'D8'];
const LAST_STEPS = 'off P3 D8 ; off P4 D8 ; off P5 D8 ; off P6 D8 ; off P7 D8';
const firstPlan = parsePlanText(`off P1 D8 ; off P2 D8 ; ${LAST_STEPS}`);

test.each([
  ['ends by itself', ',"P1","D8"]]', 'delete P1 D8'],
  [
    'rejoins at the next step',
    ',"P1","D8"],["off","P2","D8"],["off"',
    `delete P1 D8 ; off P2 D8 ; ${LAST_STEPS}`,
  ],
  [
    'rejoins after two merged steps',
    ',"P1","P2","D8"],["off","P3","D8"],["off"',
    `delete P1 P2 D8 ; ${LAST_STEPS}`,
  ],
  ['is cut off before it rejoins', ',"P1","D8"],["delete","P2","D8"],["off"', null],
  ['is cut off in its first step', ',"P1","P2"', null],
])('a branch that %s', async (_, text, expected) => {
  const model = { runCompletion: async () => ({ text }) };
  const branch = { tokenIndex: 0, planStart: '[["delete"', odds: 0.5 };
  const plan = await followBranch(model, { prompt: '', labels, firstPlan }, branch);
  expect(plan && formatPlan(plan)).toBe(expected);
});
