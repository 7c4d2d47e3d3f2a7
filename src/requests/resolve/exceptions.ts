import type { Step } from '../plan/step';
import { appendToGroup } from '../words/appendToGroup';
import type { ExpandedStep } from './expandSteps';
import type { Person } from './people';
import type { StepDay } from './stepDays';

/** True when another step says what holds for this person on this day instead. */
export type IsExcepted = (step: ExpandedStep, person: Person, day: StepDay) => boolean;

export function isNamedTarget(step: Step, day: StepDay): boolean {
  return !step.isEveryone && !day.isInSet;
}

function setsWholeDay({ action, isAdditional }: Step): boolean {
  return (action === 'shift' || action === 'off') && !isAdditional;
}

function getTargetKey(person: Person, day: StepDay): string {
  return `${person.employeeId ?? person.key} ${day.date}`;
}

/** "Friday is still to be confirmed" marks part of a run. A tentative step that differs from the run leaves it. */
function canReplace(exception: Step, rule: Step): boolean {
  const isSameEntry = exception.action === rule.action && exception.hours.join() === rule.hours.join();
  return !exception.isTentative || isSameEntry;
}

/** In "9 to 5 all week, Wednesday off" the day that is named by itself is an exception to the rest. */
export function createExceptionTest(steps: readonly ExpandedStep[]): IsExcepted {
  const stepsByTarget = new Map<string, ExpandedStep[]>();
  for (const expanded of steps.filter(({ step }) => setsWholeDay(step))) {
    for (const day of expanded.days.filter((candidate) => isNamedTarget(expanded.step, candidate)))
      for (const person of expanded.people) appendToGroup(stepsByTarget, getTargetKey(person, day), expanded);
  }

  return (rule, person, day) => {
    if (!setsWholeDay(rule.step)) return false;
    const isAfterthought = (other: ExpandedStep): boolean =>
      steps.indexOf(other) > steps.indexOf(rule) &&
      other.people.length * other.days.length < rule.people.length * rule.days.length &&
      (other.step.action !== rule.step.action || other.step.isTentative);
    return (stepsByTarget.get(getTargetKey(person, day)) ?? []).some(
      (other) =>
        other !== rule &&
        canReplace(other.step, rule.step) &&
        (!isNamedTarget(rule.step, day) || isAfterthought(other)),
    );
  };
}
