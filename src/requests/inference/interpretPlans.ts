import type { Plan } from '../plan/vocabulary';
import type { Interpretation } from '../proposal';
import type { Branch, GeneratedPlans } from './generatePlans';

/** A step with less support than this becomes a question. */
const MIN_CONFIDENCE = 0.85;
/** A misread step often takes its neighbours with it, so beside a question they need more support. */
const MIN_CONFIDENCE_BESIDE_DOUBT = 0.98;
/** When it is less likely than this that no step is missing, the further step is offered. */
const MIN_COMPLETENESS = 0.85;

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
  const confidences = best.map((step, stepIndex) =>
    getProbabilityOfNone(
      branches.filter((branch) =>
        branch.plan
          ? !createCoverageTest(branch.plan, listEffects)(step)
          : getStepIndex(best, branch) === stepIndex,
      ),
    ),
  );
  const additions = branches.filter(
    (branch) =>
      branch.plan !== null &&
      !branch.plan.every(isInBest) &&
      best.every(createCoverageTest(branch.plan, listEffects)),
  );
  const isEveryStepSure = confidences.every((confidence) => confidence >= MIN_CONFIDENCE);
  if (isEveryStepSure && getProbabilityOfNone(additions) >= MIN_COMPLETENESS)
    return { sureSteps: best, unsureParts: [] };

  const sureSteps = best.filter(
    (_, index) => isEveryStepSure || (confidences[index] ?? 0) >= MIN_CONFIDENCE_BESIDE_DOUBT,
  );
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
