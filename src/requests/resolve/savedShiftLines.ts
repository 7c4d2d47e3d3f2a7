import { ACTION_BY_KIND, type OperationLine } from '../proposal';
import { chooseShifts, type ShiftChoice } from './chooseShifts';
import { findMention } from './scope';
import { createWorkLines, resolveShift } from './setLines';
import { resolveStepHours, type HoursChoice } from './stepHours';
import { createLine, type Target } from './target';
import type { SavedWork } from './workingCalendar';

/** The id when one shift was chosen. An operation without an id applies to the whole day. */
function getOnlyShiftId({ shifts }: ShiftChoice<SavedWork>): string | undefined {
  return shifts.length === 1 ? shifts[0]?.id : undefined;
}

export function resolveDelete(target: Target): OperationLine[] {
  const choice = chooseShifts(target, target.calendar.listSavedWork(target.person, target.day.date));
  return [createLine(target, { action: 'delete', targetShiftId: getOnlyShiftId(choice) }, choice)];
}

export function resolveSwap(target: Target): OperationLine[] {
  const { calendar, person, other, day, step } = target;
  if (!other) return [];
  const isExchange = step.action === 'swap';
  const otherWork = calendar.listSavedWork(other, day.date);
  const given = chooseShifts(target, calendar.listSavedWork(person, day.date));
  const received = chooseShifts(target, isExchange ? otherWork : [], { person: other });

  if (given.shifts.length > 0) calendar.setWork(other, day.date, given.shifts);
  if (received.shifts.length > 0) calendar.setWork(person, day.date, received.shifts);
  const fields = { targetShiftId: getOnlyShiftId(given), otherShiftId: getOnlyShiftId(received) };
  return [
    createLine(target, { action: 'swap', ...fields }, { question: given.question ?? received.question }),
  ];
}

export function resolveMoveStep(target: Target): OperationLine[] {
  const { calendar, person, day, step } = target;
  // The source is unknown when the dates did not resolve and the user picked the destination.
  if (!day.sourceDate || day.sourceDate === day.date) return resolveShift(target);
  const dayPart = findMention(target, step.days[0]?.first, 'day')?.dayPart ?? null;
  const source = chooseShifts(target, calendar.listSavedWork(person, day.sourceDate), { dayPart });

  const keepsHours = step.hours.length === 0 && !step.like && source.shifts.length > 0;
  const listChoices = (): HoursChoice[] => {
    if (source.question) return [{ hours: null, question: source.question }];
    if (!keepsHours) return resolveStepHours(target);
    return source.shifts.map(({ start, end }) => ({
      hours: { start, end },
      alternativeHours: null,
      question: null,
    }));
  };
  const choices = listChoices();
  // The delete waits for the same answer, so that a shift is never removed without being set again.
  const question = choices.find((choice) => choice.question)?.question;
  const deletion = { action: 'delete', date: day.sourceDate, targetShiftId: getOnlyShiftId(source) } as const;
  return [
    createLine(target, deletion, { idSuffix: 'source', question }),
    ...createWorkLines(target, choices, (index) => ({ movedShiftId: source.shifts[index]?.id })),
  ];
}

/** Confirms what is pending that day. Work that is already confirmed is restated, and changes nothing. */
export function resolveConfirm(target: Target): OperationLine[] {
  const { calendar, person, day } = target;
  if (calendar.listWork(person, day.date).some((work) => work.line)) return [];
  const pending = calendar.listSaved(person, day.date).filter((shift) => shift.status === 'pending');
  const shifts = pending.length > 0 ? pending : calendar.listSavedWork(person, day.date);
  if (shifts.length === 0) return resolveShift(target);
  return shifts.map(({ id, kind, start, end }) =>
    createLine(
      target,
      { action: ACTION_BY_KIND[kind], start, end, targetShiftId: id, placement: 'add' },
      { idSuffix: id },
    ),
  );
}
