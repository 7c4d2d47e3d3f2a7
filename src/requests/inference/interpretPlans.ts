import type { Plan } from '../plan/vocabulary';
import type { Interpretation } from '../proposal';
import type { Branch, GeneratedPlans } from './generatePlans';

/** A step with less support than this becomes a question. */
export const MIN_CONFIDENCE = 0.8;

const MAX_READING_COUNT = 3;

/** Keys for the changes that a step makes. Two plans that differ only in notation have the same keys. */
export type ListEffects = (step: readonly string[]) => string[];

function createCoverageTest(plan: Plan, listEffects: ListEffects): (step: readonly string[]) => boolean {
  const effects = new Set(plan.flatMap(listEffects));
  return (step) => listEffects(step).every((effect) => effects.has(effect));
}

/** The probability that none of `branches` is taken. Branches at one index exclude each other. */
function getProbabilityOfNone(branches: readonly Branch[]): number {
  const totalByIndex = new Map<number, number>();
  for (const { tokenIndex, probability } of branches) {
    totalByIndex.set(tokenIndex, (totalByIndex.get(tokenIndex) ?? 0) + probability);
  }
  return [...totalByIndex.values()].reduce((product, total) => product * (1 - total), 1);
}

/** The step that a branch changes first, or `plan.length` when it starts a further step. */
function getStepIndex(plan: Plan, { tokenIndex, token }: Branch): number {
  const stepIndexByToken = plan.flatMap((step, stepIndex) => step.map(() => stepIndex));
  const extendsPreviousWord = token.startsWith(',');
  return stepIndexByToken[extendsPreviousWord ? tokenIndex - 1 : tokenIndex] ?? plan.length;
}

/** Splits the best plan into the steps that its branches agree with and competing readings of the rest. */
export function interpretPlans({ best, branches }: GeneratedPlans, listEffects: ListEffects): Interpretation {
  const isInBest = createCoverageTest(best, listEffects);
  const isSure = (contradicts: (branch: Branch) => boolean): boolean =>
    getProbabilityOfNone(branches.filter(contradicts)) >= MIN_CONFIDENCE;

  const sureSteps = best.filter((step, stepIndex) =>
    isSure((branch) =>
      branch.plan
        ? !createCoverageTest(branch.plan, listEffects)(step)
        : getStepIndex(best, branch) === stepIndex,
    ),
  );
  const hasEveryStep = isSure((branch) => branch.plan !== null && !branch.plan.every(isInBest));
  if (sureSteps.length === best.length && hasEveryStep) return { sureSteps, unsureParts: [] };

  const isInSureSteps = createCoverageTest(sureSteps, listEffects);
  const plans = [best, ...branches.map((branch) => branch.plan).filter((plan) => plan !== null)];
  const readingByEffects = new Map<string, Plan>();
  for (const plan of plans) {
    const reading = plan.filter((step) => !isInSureSteps(step));
    const key = reading.flatMap(listEffects).sort().join();
    if (!readingByEffects.has(key)) readingByEffects.set(key, reading);
  }
  if (readingByEffects.size === 1) readingByEffects.set('', []);
  const readings = [...readingByEffects.values()].slice(0, MAX_READING_COUNT);
  return { sureSteps, unsureParts: readings.length > 1 ? [readings] : [] };
}
