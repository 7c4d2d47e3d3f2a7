import { getWeekRange, listDates } from '../../schedule/dates';
import type { IsoDate, OperationAction } from '../../schedule/types';
import { parseStep, type Step } from '../plan/step';
import { getLabelType, type Action, type Plan } from '../plan/vocabulary';
import type { OperationLine } from '../proposal';
import { resolveAdjustment } from './adjustLines';
import { resolvePerson, resolveSubjects, type Person } from './people';
import { resolveConfirm, resolveDelete, resolveMoveStep, resolveSwap } from './savedShiftLines';
import { findAnswer, type Scope } from './scope';
import { resolveBreak, resolveOff, resolveShift } from './setLines';
import { resolveStepDays, type StepDay } from './stepDays';
import { createLine, type Subject, type Target } from './target';
import type { WorkingCalendar } from './workingCalendar';

/** A step with its people and dates, which do not depend on the calendar. */
export interface ExpandedStep {
  id: string;
  step: Step;
  people: Person[];
  days: StepDay[];
}

interface ActionHandler {
  operation: OperationAction;
  resolve: (target: Target) => OperationLine[];
  /** Steps that read what other steps set are resolved in a later phase, whatever the order of clauses. */
  phase: number;
  needsSavedWork: boolean;
}

const COPY_PHASE = 1;

const HANDLERS: Record<Action, ActionHandler> = {
  shift: { operation: 'set_shift', resolve: resolveShift, phase: 0, needsSavedWork: false },
  off: { operation: 'set_off', resolve: resolveOff, phase: 0, needsSavedWork: false },
  delete: { operation: 'delete', resolve: resolveDelete, phase: 0, needsSavedWork: true },
  swap: { operation: 'swap', resolve: resolveSwap, phase: 0, needsSavedWork: true },
  cover: { operation: 'swap', resolve: resolveSwap, phase: 0, needsSavedWork: true },
  move: { operation: 'set_shift', resolve: resolveMoveStep, phase: 0, needsSavedWork: false },
  start: { operation: 'set_shift', resolve: resolveAdjustment, phase: 1, needsSavedWork: true },
  end: { operation: 'set_shift', resolve: resolveAdjustment, phase: 1, needsSavedWork: true },
  slide: { operation: 'set_shift', resolve: resolveAdjustment, phase: 1, needsSavedWork: true },
  confirm: { operation: 'set_shift', resolve: resolveConfirm, phase: 2, needsSavedWork: true },
  break: { operation: 'set_break', resolve: resolveBreak, phase: 2, needsSavedWork: false },
};

function getPhase({ action, like }: Step): number {
  return Math.max(HANDLERS[action].phase, like ? COPY_PHASE : 0);
}

function hasLoneTime({ hours }: Step): boolean {
  return hours.flat().map(getLabelType).join() === 'T';
}

function hasSameTargets(first: Step, second: Step): boolean {
  const describe = (step: Step): string => JSON.stringify({ ...step, action: null, hours: null });
  return describe(first) === describe(second);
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

/** In "Ana is sick, Ben covers" both steps are about one day of Ana's. */
function getDayQuestionId({ people }: Step): string {
  return `day/${people[0] ?? 'all'}`;
}

export function expandSteps(scope: Scope, plan: Plan, idPrefix: string): ExpandedStep[] {
  return normalizeSteps(plan.map(parseStep)).map((step, index) => {
    const id = `${idPrefix}.${index}`;
    const answer = findAnswer(scope, getDayQuestionId(step), 'day');
    const saidDays = resolveStepDays(scope, step);
    const days = saidDays.length === 0 && answer ? [{ date: answer.date, labels: [] }] : saidDays;
    return { id, step, people: resolveSubjects(scope, step), days };
  });
}

/** The coming week, narrowed to the person's working days when the step changes saved work. */
function listDayOptions({ context, calendar, person, step }: Subject): IsoDate[] {
  const dates = listDates(getWeekRange(context.today));
  const workedDates = dates.filter((date) => calendar.listSavedWork(person, date).length > 0);
  return HANDLERS[step.action].needsSavedWork && workedDates.length > 0 ? workedDates : dates;
}

function resolveStep(
  scope: Scope,
  { id, step, people, days }: ExpandedStep,
  calendar: WorkingCalendar,
): OperationLine[] {
  const handler = HANDLERS[step.action];
  const otherLabel = handler.operation === 'swap' ? step.people[1] : step.like?.person;
  const other = otherLabel ? resolvePerson(scope, otherLabel) : null;
  const subjects = people.map((person): Subject => ({
    ...scope,
    id: `${id}/${person.key}`,
    stepId: id,
    step,
    person,
    other,
    calendar,
  }));
  if (days.length === 0) {
    return subjects.map((subject) =>
      createLine(
        { ...subject, id: `${subject.id}/0` },
        { action: handler.operation },
        { question: { id: getDayQuestionId(step), kind: 'day', options: listDayOptions(subject) } },
      ),
    );
  }

  const results = subjects.flatMap((subject) =>
    days.map((day, dayIndex) => {
      const isNamed = !step.isEveryone && !day.isInSet;
      return {
        isNamed,
        lines: handler.resolve({ ...subject, id: `${subject.id}/${dayIndex}`, day, isNamed }),
      };
    }),
  );
  // "Everyone starts an hour later" is about those who work that day, so the others are not asked about.
  const readsCalendar = handler.needsSavedWork || step.like !== null;
  const applicable = results.filter(
    ({ isNamed, lines }) => isNamed || !readsCalendar || lines[0]?.question?.id !== `hours/${id}`,
  );
  return (applicable.length > 0 ? applicable : results).flatMap(({ lines }) => lines);
}

/** The lines of all steps, in the order of the steps, without repeats. */
export function resolveSteps(
  scope: Scope,
  steps: readonly ExpandedStep[],
  calendar: WorkingCalendar,
): OperationLine[] {
  const stepsByPhase = [...steps.entries()].sort(
    ([, first], [, second]) => getPhase(first.step) - getPhase(second.step),
  );
  const entryById = new Map<string, { stepIndex: number; line: OperationLine }>();
  for (const [stepIndex, step] of stepsByPhase) {
    for (const line of resolveStep(scope, step, calendar)) entryById.set(line.id, { stepIndex, line });
  }

  const lineByContent = new Map<string, OperationLine>();
  for (const { line } of [...entryById.values()].sort(
    (first, second) => first.stepIndex - second.stepIndex,
  )) {
    const content = JSON.stringify([line.operation, line.question?.id, line.moveId]);
    if (!lineByContent.has(content)) lineByContent.set(content, line);
  }
  return [...lineByContent.values()];
}
