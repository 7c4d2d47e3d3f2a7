import type { CompletionResult, SamplingParams, TokenProbabilities } from '../../ports/llama';
import type { LabelledMention } from '../pattern';
import { isLabel } from '../plan/vocabulary';

/**
 * llama.rn reports probabilities after temperature, so temperature 0 reports only 1 and 0. A low
 * temperature is greedy except in a near tie, and `listBranches` undoes it. The seed is fixed so that a
 * text always gives the same proposal.
 */
export const SAMPLING_WITH_PROBABILITIES: SamplingParams = {
  temperature: 0.1,
  top_k: 5,
  top_p: 1,
  min_p: 0,
  n_probs: 5,
  seed: 368_960,
};

/** A token that the model considered in place of one that it wrote. */
export interface Branch {
  tokenIndex: number;
  /** The output up to and including this token. */
  planStart: string;
  /** This token's probability divided by that of the written one. */
  odds: number;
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

/**
 * Equal for two mentions of the same person or day. Undefined for a label that the text lacks, since
 * probabilities are reported before the grammar applies.
 */
function getMeaning(token: string, mentions: readonly LabelledMention[]): string | undefined {
  const word = token.slice(',"'.length, -1);
  return isLabel(word) ? mentions.find(({ label }) => label === word)?.firstLabel : token;
}

/** Likeliest first. */
export function listBranches(result: CompletionResult, mentions: readonly LabelledMention[]): Branch[] {
  const branches: Branch[] = [];
  let output = '';
  for (const [tokenIndex, { content, probs }] of getOutputTokens(result).entries()) {
    const writtenMeaning = getMeaning(content, mentions);
    const options = probs.map(({ tok_str, prob }) => ({
      token: tok_str,
      meaning: getMeaning(tok_str, mentions),
      weight: prob ** SAMPLING_WITH_PROBABILITIES.temperature,
    }));
    const writtenWeight = options
      .filter(({ meaning }) => meaning === writtenMeaning)
      .reduce((sum, { weight }) => sum + weight, 0);
    for (const { token, meaning, weight } of options) {
      if (meaning === undefined || meaning === writtenMeaning) continue;
      const odds = weight < writtenWeight ? weight / writtenWeight : 1;
      branches.push({ tokenIndex, planStart: output + token, odds });
    }
    output += content;
  }
  return branches.sort((first, second) => second.odds - first.odds);
}
