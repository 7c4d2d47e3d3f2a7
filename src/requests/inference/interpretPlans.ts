import type { Plan } from '../plan/vocabulary';
import type { Interpretation } from '../proposal';
import type { WeightedPlan } from './generatePlans';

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

/** The distinct remainders of `plans` without `sureSteps`. A lone remainder is set against no change. */
function listReadings(plans: readonly Plan[], sureSteps: Plan, listEffects: ListEffects): Plan[] {
  const isInSureSteps = createCoverageTest(sureSteps, listEffects);
  const readingByEffects = new Map<string, Plan>();
  for (const plan of plans) {
    const reading = plan.filter((step) => !isInSureSteps(step));
    const key = reading.flatMap(listEffects).sort().join();
    if (!readingByEffects.has(key)) readingByEffects.set(key, reading);
  }
  if (readingByEffects.size === 1) readingByEffects.set('', []);
  return [...readingByEffects.values()].slice(0, MAX_READING_COUNT);
}

/** Splits the likeliest plan into the steps that the others agree with and competing readings of the rest. */
export function interpretPlans(plans: readonly WeightedPlan[], listEffects: ListEffects): Interpretation {
  const rankedPlans = plans
    .map((weighted) => ({ ...weighted, hasStep: createCoverageTest(weighted.plan, listEffects) }))
    .sort((first, second) => second.weight - first.weight);
  const [best] = rankedPlans;
  if (!best) throw new RangeError('plans must not be empty');
  const getSupport = (rivals: readonly WeightedPlan[]): number =>
    best.weight / rivals.reduce((sum, { weight }) => sum + weight, best.weight);

  const confidences = best.plan.map((step) =>
    getSupport(rankedPlans.filter(({ hasStep }) => !hasStep(step))),
  );
  const longerPlans = rankedPlans.filter(
    ({ plan, hasStep }) => best.plan.every(hasStep) && !plan.every(best.hasStep),
  );
  const isEveryStepSure = confidences.every((confidence) => confidence >= MIN_CONFIDENCE);
  if (isEveryStepSure && getSupport(longerPlans) >= MIN_COMPLETENESS)
    return { sureSteps: best.plan, unsureParts: [] };

  const sureSteps = best.plan.filter(
    (_, index) => isEveryStepSure || (confidences[index] ?? 0) >= MIN_CONFIDENCE_BESIDE_DOUBT,
  );
  const offeredPlans = rankedPlans.filter(({ isOffered }) => isOffered).map(({ plan }) => plan);
  const readings = listReadings(offeredPlans, sureSteps, listEffects);
  return { sureSteps, unsureParts: readings.length > 1 ? [readings] : [] };
}
