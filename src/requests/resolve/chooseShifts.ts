import { toMinutes } from '../../schedule/times';
import type { DayPart } from '../mentions';
import type { OpenLine } from '../proposal';
import type { Person } from './people';
import { findAnswer } from './scope';
import type { Target } from './target';
import type { Work } from './workingCalendar';

/** `shifts` is empty while there is a question, and when the person has no work that day. */
export interface ShiftChoice<Shift extends Work> {
  shifts: Shift[];
  question: OpenLine['question'] | null;
}

/** The half-open range of start times that each part of the day names. */
const START_TIMES: Record<DayPart, [from: string, to: string]> = {
  am: ['00:00', '12:00'],
  pm: ['12:00', '24:00'],
  morning: ['03:00', '12:00'],
  midday: ['10:00', '14:00'],
  afternoon: ['12:00', '18:00'],
  evening: ['15:00', '24:00'],
  night: ['16:00', '24:00'],
};

function startsInDayPart({ start }: Work, dayPart: DayPart): boolean {
  const [from, to] = START_TIMES[dayPart];
  return start >= from && start < to;
}

/** Which of `person`'s shifts on one day is meant: the only one, the one in `dayPart`, or the user's answer. */
export function chooseShifts<Shift extends Work>(
  target: Target,
  candidates: readonly Shift[],
  { person = target.person, dayPart = target.day.dayPart, allowsAll = true }: ChoiceOptions = {},
): ShiftChoice<Shift> {
  if (candidates.length <= 1) return { shifts: [...candidates], question: null };
  const id = `shift/${target.id}/${person.key}`;
  const answer = findAnswer(target, id, 'shifts');
  const answered = candidates.filter((shift) => answer?.shiftIds.includes(shift.id));
  if (answered.length > 0) return { shifts: answered, question: null };

  const inDayPart = candidates.filter((shift) => dayPart && startsInDayPart(shift, dayPart));
  if (inDayPart.length === 1) return { shifts: inDayPart, question: null };
  if (allowsAll && !target.isNamed) return { shifts: [...candidates], question: null };

  const options = candidates
    .map((shift) => ({ id: shift.id, start: shift.start, end: shift.end }))
    .sort((first, second) => toMinutes(first.start) - toMinutes(second.start));
  return {
    shifts: [],
    question: { id, kind: 'whichShift', employeeId: person.employeeId, options, allowsAll },
  };
}

interface ChoiceOptions {
  person?: Person;
  dayPart?: DayPart | null;
  allowsAll?: boolean;
}
