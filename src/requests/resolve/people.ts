import type { PersonMention, StrangerMention } from '../mentions';
import type { Step } from '../plan/step';
import type { Label } from '../plan/vocabulary';
import type { OpenLine } from '../proposal';
import { findAnswer, findMention, type Scope } from './scope';

export interface Person {
  /** The first label, or the employee id of someone who is included by "everyone". An answer does not change it. */
  key: string;
  /** The mention that the step refers to. */
  label?: Label;
  name: string;
  employeeId: string | null;
  isApproximate: boolean;
  question: OpenLine['question'] | null;
}

function askAboutPerson(
  scope: Scope,
  id: string,
  mention: PersonMention | StrangerMention,
): Person['question'] {
  const { name } = mention;
  if (mention.type === 'stranger') {
    return { id, kind: 'unknownPerson', name, similarEmployeeIds: mention.similarEmployeeIds };
  }
  const { employeeIds } = mention;
  if (employeeIds.length > 1) return { id, kind: 'whichPerson', name, employeeIds };
  const member = scope.context.team.find((candidate) => candidate.id === employeeIds[0]);
  return member?.archived ? { id, kind: 'archivedPerson', name, employeeId: member.id } : null;
}

export function resolvePerson(scope: Scope, label: Label): Person {
  const mention = findMention(scope, label, 'person', 'stranger');
  if (!mention) throw new RangeError(`label ${label} is not a person`);
  const questionId = `person/${mention.firstLabel}`;
  const answer = findAnswer(scope, questionId, 'person');
  const isMatched = mention.type === 'person' && mention.employeeIds.length === 1;
  const matchedId = isMatched ? (mention.employeeIds[0] ?? null) : null;
  return {
    key: mention.firstLabel,
    label,
    name: mention.name,
    employeeId: answer ? answer.employeeId : matchedId,
    isApproximate: !answer && isMatched && mention.isApproximate,
    question: answer ? null : askAboutPerson(scope, questionId, mention),
  };
}

/** The people who get a line. For a swap or a cover that is its first person. */
export function resolveSubjects(scope: Scope, step: Step): Person[] {
  const named = [...new Set(step.people)].map((label) => resolvePerson(scope, label));
  if (step.action === 'swap' || step.action === 'cover') return named.slice(0, 1);
  if (!step.isEveryone) return named;

  // In "everyone but Sam", each Sam's line waits until the user says which one is left out.
  const findQuestion = (employeeId: string): Person['question'] =>
    named.find(
      ({ question }) => question?.kind === 'whichPerson' && question.employeeIds.includes(employeeId),
    )?.question ?? null;
  return scope.context.team
    .filter(({ id, archived }) => !archived && !named.some(({ employeeId }) => employeeId === id))
    .map(({ id, name }) => ({
      key: id,
      name,
      employeeId: id,
      isApproximate: false,
      question: findQuestion(id),
    }));
}
