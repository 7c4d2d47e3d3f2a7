import type { CompletionResult, SamplingParams, TokenProbabilities } from '../../ports/llama';
import { RequestError } from '../failure';
import { MARKERS } from '../pattern';
import { buildContinuationGrammar, buildPlanGrammar } from '../plan/grammar';
import { parsePlan } from '../plan/parsePlan';
import type { Label, Plan } from '../plan/vocabulary';
import { buildChatMessages, GREEDY_SAMPLING } from './generalModel';
import type { LoadedModel } from './modelSession';

/**
 * llama.rn reports probabilities after temperature, so temperature 0 reports only 1 and 0. A low
 * temperature is greedy except in a near tie, and `recoverProbabilities` undoes it.
 */
const SAMPLING: SamplingParams = {
  temperature: 0.1,
  top_k: 4,
  top_p: 1,
  min_p: 0,
  n_probs: 4,
  seed: 368_960,
};

const MAX_PLAN_TOKENS = 256;
const MIN_BRANCH_PROBABILITY = 0.04;
const MAX_CONTINUATIONS = 3;
/** Bounds the time spent on other readings of a long request. */
const CONTINUATION_TOKEN_BUDGET = 40;

/** A token that the model considered in place of one in its best plan. */
export interface Branch {
  tokenIndex: number;
  token: string;
  probability: number;
  /** The plan that this token leads to. Null when it was not followed or led to no valid plan. */
  plan: Plan | null;
}

export interface GeneratedPlans {
  best: Plan;
  /** Likeliest first. */
  branches: Branch[];
}

/** The tokens of `result.text`. They are the tail of the list, before its end-of-sequence token. */
function getOutputTokens({ text, completion_probabilities = [] }: CompletionResult): TokenProbabilities[] {
  const tokens = completion_probabilities.slice(0, -1);
  let firstIndex = tokens.length;
  for (let length = 0; length < text.length && firstIndex > 0; firstIndex -= 1) {
    length += tokens[firstIndex - 1]?.content.length ?? 0;
  }
  return tokens.slice(firstIndex);
}

function recoverProbabilities({ probs }: TokenProbabilities): { token: string; probability: number }[] {
  const total = probs.reduce((sum, { prob }) => sum + prob ** SAMPLING.temperature, 0);
  return probs.map(({ tok_str, prob }) => ({
    token: tok_str,
    probability: prob ** SAMPLING.temperature / total,
  }));
}

function listBranches(tokens: readonly TokenProbabilities[]): Branch[] {
  return tokens
    .flatMap((chosen, tokenIndex) =>
      recoverProbabilities(chosen)
        .filter(({ token }) => token !== chosen.content)
        .map((candidate) => ({ ...candidate, tokenIndex, plan: null })),
    )
    .sort((first, second) => second.probability - first.probability);
}

function requirePlan(output: string, labels: readonly Label[]): Plan {
  const plan = parsePlan(output, labels);
  if (!plan) throw new RequestError('invalidOutput', `output is not a plan: ${output}`);
  return plan;
}

async function generateWithOwnModel(
  model: LoadedModel,
  pattern: string,
  labels: readonly Label[],
): Promise<GeneratedPlans> {
  const prompt = pattern + MARKERS.promptEnd;
  const complete = (
    planStart: string,
    grammar: string,
    sampling: SamplingParams,
  ): Promise<CompletionResult> =>
    model.complete({ ...sampling, prompt: prompt + planStart, grammar, n_predict: MAX_PLAN_TOKENS });

  // A cached token has attended to the rest of its own prompt, so it is not valid for another prompt.
  await model.clearCache();
  const result = await complete('', buildPlanGrammar(labels), SAMPLING);
  const best = requirePlan(result.text, labels);
  const tokens = getOutputTokens(result);
  const branches = listBranches(tokens);

  // Latest first: the cache then holds each continuation's prefix, and only its last token is evaluated.
  const selected = selectBranches(branches, tokens.length).sort(
    (first, second) => second.tokenIndex - first.tokenIndex,
  );
  for (const branch of selected) {
    const planStart = [
      ...tokens.slice(0, branch.tokenIndex).map(({ content }) => content),
      branch.token,
    ].join('');
    const rest = planStart.endsWith(']')
      ? null
      : await complete(planStart, buildContinuationGrammar(labels), GREEDY_SAMPLING).catch(() => null);
    branch.plan = parsePlan(planStart + (rest?.text ?? ''), labels);
  }
  return { best, branches };
}

function selectBranches(branches: readonly Branch[], tokenCount: number): Branch[] {
  const selected: Branch[] = [];
  let tokenBudget = CONTINUATION_TOKEN_BUDGET;
  for (const branch of branches) {
    const cost = tokenCount - branch.tokenIndex;
    if (branch.probability < MIN_BRANCH_PROBABILITY || selected.length === MAX_CONTINUATIONS) break;
    if (cost > tokenBudget) continue;
    tokenBudget -= cost;
    selected.push(branch);
  }
  return selected;
}

/** A general model's tokens are not whole plan words, so it gives one plan and no branches. */
async function generateWithGeneralModel(
  model: LoadedModel,
  pattern: string,
  labels: readonly Label[],
): Promise<GeneratedPlans> {
  const result = await model.complete({
    ...GREEDY_SAMPLING,
    messages: buildChatMessages(pattern),
    enable_thinking: false,
    grammar: buildPlanGrammar(labels),
    n_predict: MAX_PLAN_TOKENS,
  });
  return { best: requirePlan(result.text, labels), branches: [] };
}

export function generatePlans(
  model: LoadedModel,
  pattern: string,
  labels: readonly Label[],
): Promise<GeneratedPlans> {
  return (model.isGeneral ? generateWithGeneralModel : generateWithOwnModel)(model, pattern, labels);
}
