import { isPeriod, type LabelledMention } from '../pattern';
import { isValidStep } from '../plan/step';
import { getLabelType, isLabel, type Label, type Plan } from '../plan/vocabulary';
import type { Branch } from './branches';

/** Probabilities are reported before the grammar applies, so a branch may end in any token. */
const UNFINISHED_PLAN = /^\[\["\w+"(?:(?:,|\],\[)"\w+")*$/;

/** The week or month that was last mentioned before `dayLabel`. */
function findFrame(mentions: readonly LabelledMention[], dayLabel: Label | undefined): Label | undefined {
  const dayIndex = mentions.findIndex(({ label }) => label === dayLabel);
  if (dayIndex < 0) return undefined;
  return mentions
    .slice(0, dayIndex)
    .filter((mention) => mention.type === 'day' && isPeriod(mention.expression))
    .at(-1)?.label;
}

/** `start` ends with the branch's word, and `rest` is what the first plan's step has from there on. */
function finishStep(start: string[], rest: string[], mentions: readonly LabelledMention[]): string[] | null {
  const word = start.at(-1) ?? '';
  if (rest.includes(word)) return [...start, ...rest.slice(rest.indexOf(word) + 1)];
  if (word === 'maybe' || word === 'also') return [...start, ...rest];
  if (word === 'within') {
    const frame = findFrame(mentions, start.at(-2));
    return frame ? [...start, frame, ...rest] : null;
  }
  // Another person usually starts another step, whose other words are unknown.
  const type = isLabel(word) && getLabelType(word);
  const isSubstitute = type && type !== 'P' && type === getLabelType(rest[0] ?? '');
  return isSubstitute ? [...start, ...rest.slice(1)] : null;
}

/**
 * The plan that `branch` leads to if it only edits one step of `firstPlan`: it ends the step early, skips or adds a
 * qualifier, or names another day or time. Null for any other branch. This needs no model time.
 */
export function guessBranchPlan(
  firstPlan: Plan,
  { planStart, tokenIndex }: Branch,
  mentions: readonly LabelledMention[],
): Plan | null {
  if (!UNFINISHED_PLAN.test(planStart)) return null;
  const startedSteps: Plan = JSON.parse(`${planStart}]]`);
  const startsStep = startedSteps.at(-1)?.length === 1;
  const stepIndex = startedSteps.length - (startsStep ? 2 : 1);
  const [start, step] = [startedSteps[stepIndex], firstPlan[stepIndex]];
  if (!start || !step) return null;

  const rest = step.slice(tokenIndex - firstPlan.slice(0, stepIndex).flat().length);
  if (startsStep && rest.length === 0) return null;
  const guess = startsStep ? start : finishStep(start, rest, mentions);
  return guess && isValidStep(guess) ? firstPlan.map((other) => (other === step ? guess : other)) : null;
}
