import { listRunLabels, parseStep, type DayRun, type Step } from '../plan/step';
import { getLabelType, type Action, type Label, type Plan } from '../plan/vocabulary';
import { findInheritedFrame } from './inheritedFrames';
import { resolveSubjects, type Person } from './people';
import { findAnswer, findMention, type Scope } from './scope';
import { resolveStepDays, type StepDay } from './stepDays';

/** A step with its people and dates, which do not depend on the calendar. */
export interface ExpandedStep {
  id: string;
  step: Step;
  people: Person[];
  days: StepDay[];
  dayQuestionId: string;
}

function hasLoneTime({ hours }: Step): boolean {
  return hours.flat().map(getLabelType).join() === 'T';
}

function hasSameTargets(first: Step, second: Step): boolean {
  const describeTargets = (step: Step): string => JSON.stringify({ ...step, action: null, hours: null });
  return describeTargets(first) === describeTargets(second);
}

/** A shift with one time is a new start. A new start and a new end together are a whole shift. */
function normalizeSteps(parsedSteps: readonly Step[]): Step[] {
  const steps = parsedSteps.map((step): Step =>
    step.action === 'shift' && hasLoneTime(step) && !step.isAdditional ? { ...step, action: 'start' } : step,
  );
  const findEdge = (step: Step, action: Action): Step | undefined =>
    steps.find((other) => other.action === action && hasLoneTime(other) && hasSameTargets(step, other));
  return steps.flatMap((step) => {
    const [start, end] = [findEdge(step, 'start'), findEdge(step, 'end')];
    if (step === start && end)
      return { ...step, action: 'shift', hours: [[...start.hours, ...end.hours].flat()] };
    return step === end && start ? [] : step;
  });
}

/** In "off next week except Friday, when she works 9 to 5" both Fridays are the one in that week. */
function frameExceptedDays(scope: Scope, step: Step, steps: readonly Step[]): Step {
  const listDays = (runs: readonly DayRun[]): (Label | undefined)[] =>
    listRunLabels(runs).map((label) => findMention(scope, label, 'day')?.firstLabel);
  if (step.days.length === 0 || step.within.length > 0) return step;
  const owner = steps.find(
    ({ days, except }) =>
      days.length === 1 && listDays(step.days).every((day) => listDays(except).includes(day)),
  );
  return owner ? { ...step, within: owner.within.length > 0 ? owner.within : owner.days } : step;
}

/** Under "Rota 15-19 March", a Saturday is left without the frame, since the frame has none. */
function inheritFrame(scope: Scope, step: Step, steps: readonly Step[]): Step {
  const frame = findInheritedFrame(scope.draft, step, steps);
  const framedStep = { ...step, within: [{ first: frame }] };
  return frame && resolveStepDays(scope, framedStep).length > 0 ? framedStep : step;
}

/** In "Ana is off Monday to Wednesday, Ben covers those three days" the count refers back. */
function findReferencedDays(step: Step, saidDays: StepDay[], previousDays: StepDay[]): StepDay[] {
  const [run, secondRun] = step.days;
  const isBareCount = !secondRun && !run?.first && run?.bound?.keyword === 'for';
  const isAbsence = step.action === 'off';
  return isBareCount && !isAbsence && saidDays.length === previousDays.length ? previousDays : saidDays;
}

/** In "off Wednesday and the rest of the week" the rest follows the last day that was said for that person. */
function trimRestOfWeek(scope: Scope, days: StepDay[], earlierDays: StepDay[]): StepDay[] {
  const isRest = ({ labels }: StepDay): boolean =>
    findMention(scope, labels[0], 'day')?.expression.kind === 'rest';
  const lastSaidDay = [...earlierDays, ...days].filter((day) => !isRest(day)).at(-1);
  const trimmedDays = days.filter((day) => !lastSaidDay || !isRest(day) || day.date > lastSaidDay.date);
  return trimmedDays.some(isRest) ? trimmedDays : days;
}

export function expandSteps(scope: Scope, plan: Plan, idPrefix: string): ExpandedStep[] {
  let previousDays: StepDay[] = [];
  let previousPersonKey: string | undefined;
  return normalizeSteps(plan.map(parseStep)).map((saidStep, index, steps) => {
    const step = inheritFrame(scope, frameExceptedDays(scope, saidStep, steps), steps);
    const id = `${idPrefix}.${index}`;
    const people = resolveSubjects(scope, step);
    // In "Ana is sick, Ben covers" both steps are about one day of Ana's.
    const dayQuestionId = `day/${step.isEveryone ? 'all' : people[0]?.key}`;
    const answer = findAnswer(scope, dayQuestionId, 'day');
    const earlierDays = people[0]?.key === previousPersonKey ? previousDays : [];
    const ownDays = trimRestOfWeek(scope, resolveStepDays(scope, step), earlierDays);
    const saidDays = findReferencedDays(step, ownDays, previousDays);
    previousPersonKey = people[0]?.key;
    previousDays = saidDays;
    const days = saidDays.length === 0 && answer ? [{ date: answer.date, labels: [] }] : saidDays;
    return { id, step, people, days, dayQuestionId };
  });
}

export function countOperations(steps: readonly ExpandedStep[]): number {
  const countTargets = ({ step, people, days }: ExpandedStep): number =>
    people.length * Math.max(1, days.length) * Math.max(1, step.hours.length);
  return steps.reduce((total, step) => total + countTargets(step), 0);
}
