import { createRequestContext, createTeam } from '../../../test/support/mentions';
import { prepareRequest } from '../prepareRequest';
import { interpretPlans } from './interpretPlans';
import { createEffectLister } from './stepEffects';

const toPlan = (text) => (text === '' ? [] : text.split(' ; ').map((step) => step.split(' ')));
const toText = (plan) => plan.map((step) => step.join(' ')).join(' ; ');

const context = createRequestContext('en', { team: createTeam(['Ana', 'Ben', 'Carla']) });
const { mentions } = prepareRequest('Ana, Ben, Carla on Friday', context);
const BEST = 'off P1 D4 ; off P2 D4';

test.each([
  [
    'an unlikely branch leaves every step sure',
    [3, '],["delete"', 0.01, 'off P1 D4 ; delete P2 D4'],
    BEST,
    [],
  ],
  [
    'a likely branch questions only the step that it changes',
    [3, '],["delete"', 0.45, 'off P1 D4 ; delete P2 D4'],
    'off P1 D4',
    [['off P2 D4', 'delete P2 D4']],
  ],
  ['another notation for the same changes is no doubt', [2, ',"P2"', 0.45, 'off P1 P2 D4'], BEST, []],
  [
    'a likely further step is offered',
    [6, '],["cover"', 0.45, `${BEST} ; cover P1 P3 D4`],
    BEST,
    [['', 'cover P1 P3 D4']],
  ],
  ['a likely early end offers no change', [3, ']]', 0.45, 'off P1 D4'], 'off P1 D4', [['off P2 D4', '']]],
  [
    'a branch that was not followed questions the step that it extends',
    [3, ',"maybe"', 0.45, null],
    'off P2 D4',
    [['off P1 D4', '']],
  ],
])('%s', (_, [tokenIndex, token, probability, plan], expectedSure, expectedParts) => {
  const branches = [{ tokenIndex, token, probability, plan: plan && toPlan(plan) }];
  const { sureSteps, unsureParts } = interpretPlans(
    { best: toPlan(BEST), branches },
    createEffectLister(mentions, context),
  );
  expect([toText(sureSteps), unsureParts.map((readings) => readings.map(toText))]).toEqual([
    expectedSure,
    expectedParts,
  ]);
});
