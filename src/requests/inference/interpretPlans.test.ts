import { createRequestContext, createTeam } from '../../../test/support/mentions';
import { formatPlan, parsePlanText } from '../../../test/support/plans';
import { prepareRequest } from '../prepareRequest';
import { interpretPlans } from './interpretPlans';
import { createEffectLister } from './stepEffects';

const text = 'Ana, Ben, Carla on Friday';
const context = createRequestContext('en', { team: createTeam(['Ana', 'Ben', 'Carla']) });
const { mentions } = prepareRequest(text, context);
const listEffects = createEffectLister({ draft: { text, mentions, answers: {} }, context });
const FIRST_PLAN = 'off P1 D4 ; off P2 D4';

test.each([
  ['an unlikely plan leaves every step sure', ['off P1 D4 ; delete P2 D4', 0.01], FIRST_PLAN, []],
  [
    'a likely plan questions only the step that it changes',
    ['off P1 D4 ; delete P2 D4', 0.9],
    'off P1 D4',
    [['off P2 D4', 'delete P2 D4']],
  ],
  [
    'a far likelier plan replaces the first',
    ['off P1 D4 ; delete P2 D4', 50],
    'off P1 D4 ; delete P2 D4',
    [],
  ],
  ['another notation for the same changes is no doubt', ['off P1 P2 D4', 0.9], FIRST_PLAN, []],
  [
    'a likely further step is offered',
    [`${FIRST_PLAN} ; cover P1 P3 D4`, 0.9],
    FIRST_PLAN,
    [['', 'cover P1 P3 D4']],
  ],
  ['a likely early end offers no change', ['off P1 D4', 0.9], 'off P1 D4', [['off P2 D4', '']]],
  [
    'an incomplete plan questions the step that it lacks',
    ['off P2 D4', 0.9, false],
    'off P2 D4',
    [['off P1 D4', '']],
  ],
])('%s', (_, [otherPlan, weight, isOffered = true], expectedSure, expectedParts) => {
  const plans = [
    { plan: parsePlanText(FIRST_PLAN), weight: 1, isOffered: true },
    { plan: parsePlanText(otherPlan), weight, isOffered },
  ];
  const { sureSteps, unsureParts } = interpretPlans(plans, listEffects);
  expect([formatPlan(sureSteps), unsureParts.map((readings) => readings.map(formatPlan))]).toEqual([
    expectedSure,
    expectedParts,
  ]);
});
