import type { ProposalLine, ReadyLine } from '../../requests/proposal';
import type { OperationReview } from '../../schedule/edits/operations/reviewOperations';
import { groupBy } from '../../schedule/groupBy';
import { hasSameTimes } from '../../schedule/times';
import type { ParsedCommand } from '../../store/requests/commandThunks';

/** In a longer list, the lines that block Apply come first, so that nobody has to search for them. */
const MAX_LINES_IN_TEXT_ORDER = 6;

export interface LineItem {
  line: ProposalLine;
  review: OperationReview | undefined;
  /** How many lines this line's question settles. 0 when it has none, or another line shows it. */
  waitingLineCount: number;
  /** The lines whose hours come from the same words, this one first. Empty when another line is their first. */
  sameHoursLines: ReadyLine[];
}

/** The `delete` of a move waits for the new hours too, but they belong to its other line. */
function isSubjectOfQuestion({ operation, question }: ProposalLine): boolean {
  return !(question?.kind === 'hours' && operation?.action === 'delete');
}

function blocksApply({ review, waitingLineCount }: LineItem): boolean {
  return waitingLineCount > 0 || Boolean(review?.errors.length);
}

function haveSharedHours(first: ReadyLine, second: ReadyLine): boolean {
  return (
    first.operation.action === second.operation.action &&
    hasSameTimes(first.operation, second.operation) &&
    first.spans.some((span) => second.spans.some(({ start }) => start === span.start))
  );
}

/** "Monday to Friday 7 to 11" is one group, so that am or pm is chosen once. The key is a group's first line. */
function groupLinesByHours(lines: readonly ProposalLine[]): Map<ProposalLine, ReadyLine[]> {
  const groups = new Map<ReadyLine, ReadyLine[]>();
  for (const line of lines.filter((candidate) => candidate.question === null)) {
    const firstLine = [...groups.keys()].find((other) => haveSharedHours(line, other));
    if (firstLine) groups.get(firstLine)?.push(line);
    else groups.set(line, [line]);
  }
  return groups;
}

export function listLineItems({ proposal, reviewsByLineId }: ParsedCommand): LineItem[] {
  const linesByQuestionId = groupBy(
    proposal.lines.filter(({ question }) => question),
    ({ question }) => question?.id,
  );
  const waitingCountByLine = new Map(
    [...linesByQuestionId.values()].map((lines) => [
      lines.find(isSubjectOfQuestion) ?? lines[0],
      lines.length,
    ]),
  );
  const sameHoursLinesByLine = groupLinesByHours(proposal.lines);
  const items = proposal.lines.map((line) => ({
    line,
    review: reviewsByLineId.get(line.id),
    waitingLineCount: waitingCountByLine.get(line) ?? 0,
    sameHoursLines: sameHoursLinesByLine.get(line) ?? [],
  }));
  if (items.length <= MAX_LINES_IN_TEXT_ORDER) return items;
  return [...items.filter(blocksApply), ...items.filter((item) => !blocksApply(item))];
}
