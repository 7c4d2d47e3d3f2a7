import type { RequestContext } from '../mentions';
import {
  answerQuestion,
  MAX_OPERATION_COUNT,
  type Draft,
  type LoadShifts,
  type OperationLine,
  type ProposalLine,
  type ReadResult,
  type UnsureLine,
  type UnusedPerson,
} from '../proposal';
import { countOperations, expandSteps, type ExpandedStep } from './expandSteps';
import { haveSameOutcome } from './haveSameOutcome';
import { loadCalendar } from './loadCalendar';
import { removeCorrectedShifts } from './overlaps';
import { resolveSteps } from './resolveSteps';
import { findAnswer, listSpans, type Scope } from './scope';
import { WorkingCalendar } from './workingCalendar';

interface UnsurePart {
  id: string;
  labels: string[];
  readings: ExpandedStep[][];
  chosenReading: ExpandedStep[] | undefined;
}

function expandUnsureParts(scope: Scope, { unsureParts }: Draft): UnsurePart[] {
  return unsureParts.map((plans, partIndex) => {
    const id = `reading${partIndex}`;
    const readings = plans.map((plan, readingIndex) => expandSteps(scope, plan, `${id}.${readingIndex}`));
    const answer = findAnswer(scope, id, 'reading');
    return { id, labels: plans.flat(2), readings, chosenReading: answer && readings[answer.optionIndex] };
  });
}

function applyEdits({ edits }: Draft, lines: readonly ProposalLine[]): ProposalLine[] {
  const getGroupId = (line: ProposalLine): string => (line.operation && line.moveId) ?? line.id;
  const removedGroupIds = new Set(lines.filter((line) => edits[line.id] === null).map(getGroupId));
  return lines
    .filter((line) => !removedGroupIds.has(getGroupId(line)))
    .map((line) => {
      const operation = edits[line.id];
      const moveId = line.operation && line.moveId;
      return operation
        ? { ...line, operation, moveId, question: null, alternatives: [], hasApproximateName: false }
        : line;
    });
}

function listUnusedPeople({ mentions, sureSteps, unsureParts }: Draft): UnusedPerson[] {
  const usedLabels = new Set([...sureSteps.flat(), ...unsureParts.flat(3)]);
  const people = mentions.filter((mention) => mention.type === 'person');
  return people.flatMap(({ label, name, employeeIds }) => {
    const occurrences = people.filter(({ firstLabel }) => firstLabel === label);
    if (occurrences.length === 0 || occurrences.some((mention) => usedLabels.has(mention.label))) return [];
    return { name, employeeIds, spans: occurrences.map(({ start, end }) => ({ start, end })) };
  });
}

/** Derives the proposal from a draft and the calendar. It does not run the model. */
export async function resolveDraft(
  draft: Draft,
  context: RequestContext,
  loadShifts: LoadShifts,
): Promise<ReadResult> {
  const scope = { draft, context };
  const parts = expandUnsureParts(scope, draft);
  const steps = [
    ...expandSteps(scope, draft.sureSteps, 'step'),
    ...parts.flatMap((part) => part.chosenReading ?? []),
  ];
  const openParts = parts.filter((part) => !part.chosenReading);
  const openReadings = openParts.flatMap((part) => part.readings);
  if (countOperations(steps) + Math.max(0, ...openReadings.map(countOperations)) > MAX_OPERATION_COUNT) {
    return { status: 'failed', reason: 'tooManyChanges' };
  }

  const shifts = await loadCalendar(scope, [...steps, ...openReadings.flat()], loadShifts);
  const resolveWith = (reading: readonly ExpandedStep[]): OperationLine[] =>
    removeCorrectedShifts(resolveSteps(scope, [...steps, ...reading], new WorkingCalendar(shifts)));
  const sureLines = resolveWith([]);
  const unsureLines = openParts.map(({ id, labels, readings }): UnsureLine => {
    const sureContents = new Set(sureLines.map((line) => JSON.stringify(line.operation)));
    const options = readings.map((reading) =>
      resolveWith(reading).filter((line) => !sureContents.has(JSON.stringify(line.operation))),
    );
    return {
      id,
      spans: listSpans(scope, labels),
      operation: null,
      question: { id, kind: 'reading', options },
    };
  });

  const settledLine = unsureLines.find(({ question }) => haveSameOutcome(question.options));
  if (settledLine) {
    const settledDraft = answerQuestion(draft, settledLine.id, { kind: 'reading', optionIndex: 0 });
    return resolveDraft(settledDraft, context, loadShifts);
  }
  const lines = applyEdits(draft, [...sureLines, ...unsureLines]);
  const proposal = { draft, detectedLang: draft.detectedLang, lines, unusedPeople: listUnusedPeople(draft) };
  return { status: 'read', proposal };
}
