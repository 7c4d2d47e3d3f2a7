import { getWeekRange, listDates } from '../../schedule/dates';
import type { IsoDate, OperationAction } from '../../schedule/types';
import type { Step } from '../plan/step';
import type { Action } from '../plan/vocabulary';
import type { OperationLine } from '../proposal';
import { resolveAdjustment } from './adjustLines';
import { createExceptionTest, isNamedTarget, type IsExcepted } from './exceptions';
import type { ExpandedStep } from './expandSteps';
import { resolvePerson } from './people';
import { resolveConfirm, resolveDelete, resolveMoveStep, resolveSwap } from './savedShiftLines';
import type { Scope } from './scope';
import { resolveBreak, resolveOff, resolveShift } from './setLines';
import { createLine, type Subject, type Target } from './target';
import type { WorkingCalendar } from './workingCalendar';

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

/** The coming week, narrowed to the person's working days when the step changes saved work. */
function listDayOptions({ context, calendar, person, step }: Subject): IsoDate[] {
  const dates = listDates(getWeekRange(context.today));
  const workedDates = dates.filter((date) => calendar.listSavedWork(person, date).length > 0);
  return HANDLERS[step.action].needsSavedWork && workedDates.length > 0 ? workedDates : dates;
}

function resolveStep(
  scope: Scope,
  expanded: ExpandedStep,
  calendar: WorkingCalendar,
  isExcepted: IsExcepted,
): OperationLine[] {
  const { id, step, people, days, dayQuestionId } = expanded;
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
        { question: { id: dayQuestionId, kind: 'day', options: listDayOptions(subject) } },
      ),
    );
  }

  const results = subjects.flatMap((subject) =>
    days.flatMap((day, dayIndex) => {
      const isNamed = isNamedTarget(step, day);
      if (isExcepted(expanded, subject.person, day)) return [];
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
  const isExcepted = createExceptionTest(steps);
  const entryById = new Map<string, { stepIndex: number; line: OperationLine }>();
  for (const [stepIndex, step] of stepsByPhase) {
    for (const line of resolveStep(scope, step, calendar, isExcepted))
      entryById.set(line.id, { stepIndex, line });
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
