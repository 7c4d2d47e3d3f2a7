import type { CompletionResult } from '../../ports/llama';
import { RequestError } from '../failure';
import { buildPrompt, type LabelledMention } from '../pattern';
import { buildPlanGrammar } from '../plan/grammar';
import { parsePlan } from '../plan/parsePlan';
import type { Plan } from '../plan/vocabulary';
import { listBranches, SAMPLING_WITH_PROBABILITIES, type Branch } from './branches';
import { estimateTokenCount, followBranch, getStepIndex } from './followBranch';
import { buildChatMessages, GREEDY_SAMPLING } from './generalModel';
import { guessBranchPlan } from './guessBranchPlan';
import type { LoadedModel } from './modelSession';

const MAX_PLAN_TOKENS = 256;
/** A less likely branch cannot change the proposal, unless the first plan is implausible. */
const MIN_FOLLOWED_ODDS = 0.08;
const MIN_ODDS = 0.002;
const MAX_FOLLOWED_BRANCHES = 4;
/** Bounds the time spent on other readings. */
const BRANCH_TOKEN_BUDGET = 36;

export interface WeightedPlan {
  plan: Plan;
  /** Proportional to how likely this plan is to be the right one. */
  weight: number;
  /** False for an approximation that counts against the first plan, but is too rough to show as a reading. */
  isOffered: boolean;
}

/** 1 for a plan that fits the calendar, and less for each step that does not. */
export type GetPlausibility = (plan: Plan) => Promise<number>;

function requirePlan(result: CompletionResult, mentions: readonly LabelledMention[]): Plan {
  const labels = mentions.map((mention) => mention.label);
  const plan = result.stopped_eos && parsePlan(result.text, labels);
  if (!plan) throw new RequestError('invalidOutput', `output is not a complete plan: ${result.text}`);
  return plan;
}

/** Latest first: the cache then holds each branch's prefix, and only its last token is evaluated. */
function selectBranches(branches: readonly Branch[], firstPlan: Plan, minOdds: number): Branch[] {
  const selected: Branch[] = [];
  let tokenBudget = BRANCH_TOKEN_BUDGET;
  for (const branch of branches) {
    if (branch.odds < minOdds || selected.length === MAX_FOLLOWED_BRANCHES) break;
    const tokenCount = estimateTokenCount(firstPlan, branch);
    if (tokenCount > tokenBudget) continue;
    tokenBudget -= tokenCount;
    selected.push(branch);
  }
  return selected.sort((first, second) => second.tokenIndex - first.tokenIndex);
}

async function generateWithOwnModel(
  model: LoadedModel,
  pattern: string,
  mentions: readonly LabelledMention[],
  getPlausibility: GetPlausibility,
): Promise<WeightedPlan[]> {
  const prompt = buildPrompt(pattern);
  // A cached token has attended to the rest of its own prompt, so it is not valid for another prompt.
  await model.clearCache();
  const result = await model.runCompletion({
    ...SAMPLING_WITH_PROBABILITIES,
    prompt,
    grammar: buildPlanGrammar(mentions),
    n_predict: MAX_PLAN_TOKENS,
  });
  const firstPlan = requirePlan(result, mentions);
  const branches = listBranches(result, mentions).filter(({ odds }) => odds >= MIN_ODDS);
  const firstWeight = branches.length > 0 ? await getPlausibility(firstPlan) : 1;

  const labels = mentions.map((mention) => mention.label);
  const followedPlans = new Map<Branch, WeightedPlan>();
  for (const branch of selectBranches(branches, firstPlan, MIN_FOLLOWED_ODDS * firstWeight)) {
    const plan = await followBranch(model, { prompt, labels, firstPlan }, branch);
    if (!plan) continue;
    followedPlans.set(branch, {
      plan,
      weight: branch.odds * (await getPlausibility(plan)),
      isOffered: true,
    });
  }
  function approximatePlan(branch: Branch): WeightedPlan {
    const guess = guessBranchPlan(firstPlan, branch, mentions);
    return {
      plan: guess ?? firstPlan.filter((_, index) => index !== getStepIndex(branch)),
      weight: branch.odds * firstWeight,
      isOffered: guess !== null && branch.odds >= MIN_FOLLOWED_ODDS,
    };
  }
  return [
    { plan: firstPlan, weight: firstWeight, isOffered: true },
    ...branches.map((branch) => followedPlans.get(branch) ?? approximatePlan(branch)),
  ];
}

/** A general model's tokens are not whole plan words, so it gives only one plan. */
async function generateWithGeneralModel(
  model: LoadedModel,
  pattern: string,
  mentions: readonly LabelledMention[],
): Promise<WeightedPlan[]> {
  const result = await model.runCompletion({
    ...GREEDY_SAMPLING,
    messages: buildChatMessages(pattern),
    enable_thinking: false,
    grammar: buildPlanGrammar(mentions),
    n_predict: MAX_PLAN_TOKENS,
  });
  return [{ plan: requirePlan(result, mentions), weight: 1, isOffered: true }];
}

/** The plan that the model writes first, then those that start from the words it hesitated over. */
export function generatePlans(
  model: LoadedModel,
  pattern: string,
  mentions: readonly LabelledMention[],
  getPlausibility: GetPlausibility,
): Promise<WeightedPlan[]> {
  return model.isGeneral
    ? generateWithGeneralModel(model, pattern, mentions)
    : generateWithOwnModel(model, pattern, mentions, getPlausibility);
}
