import type { Language } from '../schedule/languages';
import type { DateRange, IsoDate, Operation, ShiftSummary, TimeRange } from '../schedule/types';
import type { FailureReason } from './failure';
import type { Span } from './mentions';
import type { LabelledMention } from './pattern';
import type { Plan } from './plan/vocabulary';

/** Enough for a team of 200 on every day of a week and a half. */
export const MAX_OPERATION_COUNT = 2000;

export const ACTION_BY_KIND = { work: 'set_shift', break: 'set_break', off: 'set_off' } as const;

export type LoadShifts = (
  employeeIds: string[],
  range: DateRange,
) => Promise<readonly ShiftSummary[]> | readonly ShiftSummary[];

export interface HoursOption extends TimeRange {
  presetId?: string;
}

/** Lines that share a question have the same `id`, and one answer settles them all. */
export type Question = { id: string } &
  /** The model is unsure. Each option is the lines of one reading, likeliest first; none means "no change". */
  (
    | { kind: 'reading'; options: OperationLine[][] }
    | { kind: 'whichPerson'; name: string; employeeIds: string[] }
    | { kind: 'unknownPerson'; name: string; similarEmployeeIds: string[] }
    | { kind: 'archivedPerson'; name: string; employeeId: string }
    | { kind: 'day'; options: IsoDate[] }
    | { kind: 'hours'; options: HoursOption[] }
    | {
        kind: 'whichShift';
        employeeId: string | null;
        options: (TimeRange & { id: string })[];
        allowsAll: boolean;
      }
  );

/** An answer may be any value of its kind, such as one from a picker, and not only an option. */
export type Answer =
  | { kind: 'reading'; optionIndex: number }
  /** Null creates the unknown person on Apply. An archived person's own id restores them on Apply. */
  | { kind: 'person'; employeeId: string | null }
  | { kind: 'day'; date: IsoDate }
  | { kind: 'hours'; hours: HoursOption }
  | { kind: 'shifts'; shiftIds: string[] };

/** While its line has a question, an operation can lack its person, its date or its times. */
export type PartialOperation = Omit<Operation, 'date'> & { date: IsoDate | null };

interface LineBase {
  /** Stable while other lines are answered, edited or removed. */
  id: string;
  /** The words behind the line, in text order. */
  spans: Span[];
}

interface OperationLineBase extends LineBase {
  /** True when a name was matched despite its spelling. The operation has the name as it was said. */
  hasApproximateName: boolean;
  /** Shared by the `delete` and the `set_shift` of one move. */
  moveId: string | null;
}

export interface ReadyLine extends OperationLineBase {
  operation: Operation;
  question: null;
  /** The other readings where am or pm, or the week, was a guess. Pass one to `editLine`. */
  alternatives: Operation[];
}

export interface OpenLine extends OperationLineBase {
  operation: PartialOperation;
  question: Exclude<Question, { kind: 'reading' }>;
}

export interface UnsureLine extends LineBase {
  operation: null;
  question: Extract<Question, { kind: 'reading' }>;
}

export type OperationLine = ReadyLine | OpenLine;
export type ProposalLine = OperationLine | UnsureLine;

/** The steps that the model is sure of, and the competing readings of each part that it is not. */
export interface Interpretation {
  sureSteps: Plan;
  unsureParts: Plan[][];
}

/** What the model read and what the user has decided since. A proposal is derived from it. */
export interface Draft extends Interpretation {
  text: string;
  detectedLang: Language;
  mentions: LabelledMention[];
  /** By question id. */
  answers: Record<string, Answer>;
  /** By line id. Null removes the line. */
  edits: Record<string, Operation | null>;
}

export interface UnusedPerson {
  name: string;
  employeeIds: string[];
  spans: Span[];
}

/** Plain JSON data. No lines means that the text asks for no change. */
export interface Proposal {
  draft: Draft;
  detectedLang: Language;
  lines: ProposalLine[];
  /** Team members who are named in the text but are in no line. */
  unusedPeople: UnusedPerson[];
}

export type ReadResult = { status: 'read'; proposal: Proposal } | { status: 'failed'; reason: FailureReason };

export function answerQuestion(draft: Draft, questionId: string, answer: Answer): Draft {
  return { ...draft, answers: { ...draft.answers, [questionId]: answer } };
}

/** Replaces the line's operation, which also closes its question. */
export function editLine(draft: Draft, lineId: string, operation: Operation): Draft {
  return { ...draft, edits: { ...draft.edits, [lineId]: operation } };
}

/** Removing either line of a move removes both. */
export function removeLine(draft: Draft, lineId: string): Draft {
  return { ...draft, edits: { ...draft.edits, [lineId]: null } };
}

/** The operations of the lines without a question. */
export function listReadyOperations(proposal: Proposal): Operation[] {
  return proposal.lines.flatMap((line) => (line.question === null ? [line.operation] : []));
}
