import { createRequestContext, createTeam } from '../../../test/support/mentions';
import { formatPlan, parsePlanText } from '../../../test/support/plans';
import { prepareRequest } from '../prepareRequest';
import { guessBranchPlan } from './guessBranchPlan';

const { mentions } = prepareRequest(
  'Next week, Ana works Monday 9 to 5 and Ben is off Friday',
  createRequestContext('en', { team: createTeam(['Ana', 'Ben']) }),
);

function guessPlan(firstPlan, branchWords) {
  const startedSteps = parsePlanText(branchWords);
  const planStart = JSON.stringify(startedSteps).slice(0, -']]'.length);
  const branch = { planStart, tokenIndex: startedSteps.flat().length - 1, odds: 0.5 };
  const plan = guessBranchPlan(parsePlanText(firstPlan), branch, mentions);
  return plan && formatPlan(plan);
}

test.each([
  ['names another day', 'shift P2 D3 H4', 'shift P2 D6', 'shift P2 D6 H4'],
  ['adds the frame', 'shift P2 D3 H4', 'shift P2 D3 within', 'shift P2 D3 within D1 H4'],
  ['skips the frame', 'shift P2 D3 within D1 H4', 'shift P2 D3 H4', 'shift P2 D3 H4'],
  ['adds maybe', 'off P2 D3 ; off P5 D6', 'off P2 D3 maybe', 'off P2 D3 maybe ; off P5 D6'],
  ['ends a step early', 'off P2 D3 maybe ; off P5 D6', 'off P2 D3 ; off', 'off P2 D3 ; off P5 D6'],
  ['edits a later step', 'off P2 D3 ; off P5 D6', 'off P2 D3 ; off P5 D3', 'off P2 D3 ; off P5 D3'],
])('guesses a branch that %s', (_, firstPlan, branchWords, expected) => {
  expect(guessPlan(firstPlan, branchWords)).toBe(expected);
});

test.each([
  ['names another person', 'off P5'],
  ['changes the first action', 'delete'],
  ['changes a later action', 'off P2 D3 ; delete'],
  ['adds a step', 'off P2 D3 ; off P5 D6 ; off'],
])('does not guess a branch that %s', (_, branchWords) => {
  expect(guessPlan('off P2 D3 ; off P5 D6', branchWords)).toBeNull();
});

test.each(['[["off","P2"[["off"', '[["off","P2"</s>', '[["off","P2"[]', ',"P2"', '],["off"'])(
  'does not guess the malformed branch %s',
  (planStart) => {
    const branch = { planStart, tokenIndex: 2, odds: 0.5 };
    expect(guessBranchPlan(parsePlanText('off P2 D3'), branch, mentions)).toBeNull();
  },
);
