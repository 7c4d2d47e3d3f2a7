import type { CompletionResult, SamplingParams, TokenProbabilities } from '../../ports/llama';
import { RequestError } from '../failure';
import { MARKERS, type LabelledMention } from '../pattern';
import { buildContinuationGrammar, buildPlanGrammar } from '../plan/grammar';
import { parsePlan } from '../plan/parsePlan';
import { isLabel, type Label, type Plan } from '../plan/vocabulary';
import { buildChatMessages, GREEDY_SAMPLING } from './generalModel';
import type { LoadedModel } from './modelSession';

/**
 * llama.rn reports probabilities after temperature, so temperature 0 reports only 1 and 0. A low
 * temperature is greedy except in a near tie, and `recoverProbabilities` undoes it. The seed is fixed so
 * that a text always gives the same proposal.
 */
const SAMPLING: SamplingParams = {
  temperature: 0.1,
  top_k: 5,
  top_p: 1,
  min_p: 0,
  n_probs: 5,
  seed: 368_960,
};

const MAX_PLAN_TOKENS = 256;
const MIN_BRANCH_PROBABILITY = 0.07;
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

/** The candidates are reported before the grammar applies, so labels that the text lacks are dropped. */
function recoverProbabilities(
  chosen: TokenProbabilities,
  labels: readonly Label[],
): { token: string; probability: number }[] {
  const probs = chosen.probs.filter(({ tok_str }) => {
    const word = tok_str.slice(',"'.length, -1);
    return !isLabel(word) || labels.includes(word);
  });
  const total = probs.reduce((sum, { prob }) => sum + prob ** SAMPLING.temperature, 0);
  return probs.map(({ tok_str, prob }) => ({
    token: tok_str,
    probability: prob ** SAMPLING.temperature / total,
  }));
}

function listBranches(tokens: readonly TokenProbabilities[], labels: readonly Label[]): Branch[] {
  return tokens
    .flatMap((chosen, tokenIndex) =>
      recoverProbabilities(chosen, labels)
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

/** Null when `planStart` does not lead to a valid plan within the token budget. */
async function continuePlan(
  model: LoadedModel,
  prompt: string,
  planStart: string,
  labels: readonly Label[],
): Promise<Plan | null> {
  if (planStart.endsWith(']')) return parsePlan(planStart, labels);
  return model
    .runCompletion({
      ...GREEDY_SAMPLING,
      prompt: prompt + planStart,
      grammar: buildContinuationGrammar(labels),
      n_predict: CONTINUATION_TOKEN_BUDGET,
    })
    .then(
      ({ text }) => parsePlan(planStart + text, labels),
      () => null,
    );
}

async function generateWithOwnModel(
  model: LoadedModel,
  pattern: string,
  mentions: readonly LabelledMention[],
): Promise<GeneratedPlans> {
  const labels = mentions.map((mention) => mention.label);
  const prompt = pattern + MARKERS.promptEnd;

  // A cached token has attended to the rest of its own prompt, so it is not valid for another prompt.
  await model.clearCache();
  const result = await model.runCompletion({
    ...SAMPLING,
    prompt,
    grammar: buildPlanGrammar(mentions),
    n_predict: MAX_PLAN_TOKENS,
  });
  const best = requirePlan(result.text, labels);
  const tokens = getOutputTokens(result);
  const branches = listBranches(tokens, labels);

  // Latest first: the cache then holds each continuation's prefix, and only its last token is evaluated.
  const selected = selectBranches(branches, tokens.length).sort(
    (first, second) => second.tokenIndex - first.tokenIndex,
  );
  for (const branch of selected) {
    const planStart = [
      ...tokens.slice(0, branch.tokenIndex).map(({ content }) => content),
      branch.token,
    ].join('');
    branch.plan = await continuePlan(model, prompt, planStart, labels);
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
  mentions: readonly LabelledMention[],
): Promise<GeneratedPlans> {
  const result = await model.runCompletion({
    ...GREEDY_SAMPLING,
    messages: buildChatMessages(pattern),
    enable_thinking: false,
    grammar: buildPlanGrammar(mentions),
    n_predict: MAX_PLAN_TOKENS,
  });
  return {
    best: requirePlan(
      result.text,
      mentions.map((mention) => mention.label),
    ),
    branches: [],
  };
}

export function generatePlans(
  model: LoadedModel,
  pattern: string,
  mentions: readonly LabelledMention[],
): Promise<GeneratedPlans> {
  return (model.isGeneral ? generateWithGeneralModel : generateWithOwnModel)(model, pattern, mentions);
}
