import { createRequestContext, createTeam } from '../../../test/support/mentions';
import { formatPlan } from '../../../test/support/plans';
import { prepareRequest } from '../prepareRequest';
import { generatePlans } from './generatePlans';

const { mentions } = prepareRequest('Ana', createRequestContext('en', { team: createTeam(['Ana']) }));

/** A model that writes `delete P1`, and thinks `off` a hundredth as likely. */
function createHesitantModel(resultFields = {}) {
  const actionProbabilities = [
    { tok_str: '[["delete"', prob: 1 },
    { tok_str: '[["off"', prob: 0.01 ** 10 },
  ];
  const firstResult = {
    text: '[["delete","P1"]]',
    stopped_eos: true,
    completion_probabilities: [
      { content: '[["delete"', probs: actionProbabilities },
      ...[',"P1"', ']]', '</s>'].map((content) => ({ content, probs: [] })),
    ],
    ...resultFields,
  };
  return {
    clearCache: async () => {},
    runCompletion: async ({ prompt }) => (prompt.endsWith('"off"') ? { text: ',"P1"]]' } : firstResult),
  };
}

async function listOfferedPlans(getPlausibility) {
  const plans = await generatePlans(createHesitantModel(), '{P1}', mentions, getPlausibility);
  return plans.filter(({ isOffered }) => isOffered).map(({ plan }) => formatPlan(plan));
}

test('does not follow an unlikely branch from a plausible plan', async () => {
  expect(await listOfferedPlans(async () => 1)).toEqual(['delete P1']);
});

test('follows an unlikely branch from an implausible plan', async () => {
  expect(await listOfferedPlans(async () => 0.03)).toEqual(['delete P1', 'off P1']);
});

test('fails when the first plan hits the token limit', async () => {
  const model = createHesitantModel({ stopped_eos: false });
  await expect(generatePlans(model, '{P1}', mentions, async () => 1)).rejects.toMatchObject({
    reason: 'invalidOutput',
  });
});
