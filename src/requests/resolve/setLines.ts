import type { Operation } from '../../schedule/types';
import type { OperationLine } from '../proposal';
import { resolveStepHours, type HoursChoice } from './stepHours';
import { createLine, type Target } from './target';

/** Creates `set_shift` lines and records their work, so that later steps can copy or adjust it. */
export function createWorkLines(
  target: Target,
  choices: readonly HoursChoice[],
  getFields: (index: number) => Partial<Operation> = () => ({}),
): OperationLine[] {
  const { calendar, person, day, step } = target;
  const placement = step.isAdditional ? 'add' : 'replace';
  const lines = choices.map((choice, index) =>
    createLine(
      target,
      { action: 'set_shift', placement, ...choice.hours, ...getFields(index) },
      { ...choice, idSuffix: String(index) },
    ),
  );
  const added = lines.flatMap((line) => {
    const { start, end } = line.operation;
    return start && end ? { id: line.id, start, end, line } : [];
  });
  const kept = calendar.listWork(person, day.date).filter((work) => step.isAdditional || work.line);
  if (added.length > 0) calendar.setWork(person, day.date, [...kept, ...added]);
  return lines;
}

export function resolveShift(target: Target): OperationLine[] {
  return createWorkLines(target, resolveStepHours(target));
}

export function resolveBreak(target: Target): OperationLine[] {
  const choices = resolveStepHours(target);
  target.calendar.setBreaks(
    target.person,
    target.day.date,
    choices.flatMap((choice) => choice.hours ?? []),
  );
  return choices.map((choice, index) =>
    createLine(target, { action: 'set_break', ...choice.hours }, { ...choice, idSuffix: String(index) }),
  );
}

export function resolveOff(target: Target): OperationLine[] {
  return [createLine(target, { action: 'set_off' })];
}
