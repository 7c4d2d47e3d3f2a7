import type { Operation, TimeRange } from '../../schedule/types';
import type { Step } from '../plan/step';
import type { OpenLine, OperationLine, PartialOperation } from '../proposal';
import type { Person } from './people';
import { listSpans, type Scope } from './scope';
import type { StepDay } from './stepDays';
import type { WorkingCalendar } from './workingCalendar';

/** One person of a step. */
export interface Subject extends Scope {
  id: string;
  stepId: string;
  step: Step;
  person: Person;
  /** The second person of a swap or a cover, or the person whose hours are copied. */
  other: Person | null;
  calendar: WorkingCalendar;
}

/** One person of a step on one of its days. */
export interface Target extends Subject {
  day: StepDay;
  /** True when the step names this person and this day, and does not just include them in a set. */
  isNamed: boolean;
}

export interface LineDetails {
  /** Tells apart the lines of one target. */
  idSuffix?: string;
  question?: OpenLine['question'] | null;
  alternativeHours?: TimeRange | null;
}

/** The answer to an earlier kind of question can settle a later one. */
const QUESTION_ORDER = ['whichPerson', 'archivedPerson', 'day', 'whichShift', 'unknownPerson', 'hours'];

function selectQuestion(
  questions: (OpenLine['question'] | null | undefined)[],
): OpenLine['question'] | undefined {
  return questions
    .filter((question) => question !== null && question !== undefined)
    .sort((first, second) => QUESTION_ORDER.indexOf(first.kind) - QUESTION_ORDER.indexOf(second.kind))[0];
}

export function createLine(
  subject: Subject & { day?: StepDay },
  fields: Pick<Operation, 'action'> & Partial<Operation>,
  { idSuffix = '0', question: ownQuestion, alternativeHours }: LineDetails = {},
): OperationLine {
  const { step, person, other, day } = subject;
  const isSwap = fields.action === 'swap';
  const operation: PartialOperation = {
    employeeRef: person.name,
    employeeId: person.employeeId,
    date: day?.date ?? null,
    start: null,
    end: null,
    otherEmployeeRef: isSwap && other ? other.name : null,
    otherEmployeeId: isSwap && other ? other.employeeId : null,
    mode: isSwap ? (step.action === 'swap' ? 'exchange' : 'reassign') : null,
    status: step.isTentative ? 'pending' : 'confirmed',
    ...fields,
  };
  const labels = [person.label, other?.label, step.like?.day, ...(day?.labels ?? []), ...step.hours.flat()];
  const line = {
    id: `${subject.id}/${idSuffix}`,
    spans: listSpans(
      subject,
      labels.filter((label) => label !== undefined),
    ),
    hasApproximateName: person.isApproximate || Boolean(other?.isApproximate),
    moveId: step.action === 'move' ? subject.id : null,
  };
  const question = selectQuestion([person.question, other?.question, ownQuestion]);
  if (question) return { ...line, operation, question };

  if (operation.date === null) throw new RangeError(`line ${line.id} has neither a date nor a question`);
  const readyOperation = { ...operation, date: operation.date };
  const alternatives = [
    ...(alternativeHours ? [{ ...readyOperation, ...alternativeHours }] : []),
    ...(day?.alternativeDate && !operation.targetShiftId
      ? [{ ...readyOperation, date: day.alternativeDate }]
      : []),
  ];
  return { ...line, operation: readyOperation, question: null, alternatives };
}
