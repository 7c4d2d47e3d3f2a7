import { createRequestContext, createTeam } from '../../../test/support/mentions';
import { prepareRequest } from '../prepareRequest';
import { listBranches } from './branches';

const context = createRequestContext('en', { team: createTeam(['Ana', 'Ben']) });
const { mentions } = prepareRequest('Ana rang, Ben says Ana is sick', context);

/** The output `[["off","P1"`, where the model gave P1 0.6 and `otherLabel` 0.3, as reported at temperature 0.1. */
function createResult(otherLabel) {
  const probs = [
    { tok_str: ',"P1"', prob: 0.6 ** 10 },
    { tok_str: `,"${otherLabel}"`, prob: 0.3 ** 10 },
  ];
  return {
    text: '[["off","P1"',
    completion_probabilities: [
      { content: '[]', probs },
      { content: '[["off"', probs: [] },
      { content: ',"P1"', probs },
      { content: '</s>', probs: [] },
    ],
  };
}

test('another person is a branch, with its odds before temperature', () => {
  expect(listBranches(createResult('P2'), mentions)).toEqual([
    { tokenIndex: 1, planStart: '[["off","P2"', odds: expect.closeTo(0.5) },
  ]);
});

test('another mention of the same person is no branch', () => {
  expect(listBranches(createResult('P3'), mentions)).toEqual([]);
});

test('a label that the text lacks is no branch', () => {
  expect(listBranches(createResult('P9'), mentions)).toEqual([]);
});
