import { buildContinuationGrammar } from '../plan/grammar';
import { parsePlan } from '../plan/parsePlan';
import type { Label, Plan } from '../plan/vocabulary';
import type { Branch } from './branches';
import { GREEDY_SAMPLING } from './generalModel';
import type { LoadedModel } from './modelSession';

const STEP_SEPARATOR = '],[';
/** A branch this near the end of the first plan is followed to its own end. */
const MAX_TOKENS_TO_END = 18;
/** An earlier branch is followed for about two steps, by when it has usually rejoined the first plan. */
const REJOIN_TOKEN_COUNT = 11;

/** The step of the first plan that a branch changes, or the plan's length when it starts a further step. */
export function getStepIndex({ planStart }: Branch): number {
  return planStart.split(STEP_SEPARATOR).length - (planStart.endsWith(']]') ? 0 : 1);
}

function countTokensToEnd(firstPlan: Plan, { tokenIndex }: Branch): number {
  return firstPlan.flat().length + 1 - tokenIndex;
}

/** About how many tokens it takes to follow a branch. */
export function estimateTokenCount(firstPlan: Plan, branch: Branch): number {
  if (branch.planStart.endsWith(']')) return 0;
  const tokensToEnd = countTokensToEnd(firstPlan, branch);
  return tokensToEnd <= MAX_TOKENS_TO_END ? tokensToEnd : REJOIN_TOKEN_COUNT;
}

/** Finishes cut-off output with the rest of `firstPlan`, from the first later step that the two share. */
function rejoinPlan(steps: Plan, firstPlan: Plan, stepIndex: number): Plan | null {
  const remainingSteps = firstPlan.slice(stepIndex);
  for (const [index, step] of steps.entries()) {
    const sharedIndex = remainingSteps.findIndex((other) => other.join() === step.join());
    if (index >= stepIndex && sharedIndex >= 0)
      return [...steps.slice(0, index), ...remainingSteps.slice(sharedIndex)];
  }
  return null;
}

/** The plan that `branch` leads to, or null when it leads to no valid plan soon enough. */
export async function followBranch(
  model: LoadedModel,
  { prompt, labels, firstPlan }: { prompt: string; labels: readonly Label[]; firstPlan: Plan },
  branch: Branch,
): Promise<Plan | null> {
  const { planStart } = branch;
  if (planStart.endsWith(']')) return parsePlan(planStart, labels);
  const isNearEnd = countTokensToEnd(firstPlan, branch) <= MAX_TOKENS_TO_END;
  const result = await model
    .runCompletion({
      ...GREEDY_SAMPLING,
      prompt: prompt + planStart,
      grammar: buildContinuationGrammar(labels),
      n_predict: isNearEnd ? MAX_TOKENS_TO_END + REJOIN_TOKEN_COUNT : REJOIN_TOKEN_COUNT,
    })
    .catch(() => null);
  if (!result) return null;
  const output = planStart + result.text;
  if (output.endsWith(']]')) return parsePlan(output, labels);
  const finishedSteps = parsePlan(`${output.slice(0, output.lastIndexOf(STEP_SEPARATOR))}]]`, labels);
  return finishedSteps && rejoinPlan(finishedSteps, firstPlan, getStepIndex(branch));
}
