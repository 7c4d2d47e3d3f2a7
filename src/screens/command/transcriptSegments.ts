import type { Proposal } from '../../requests/proposal';

/** Words behind one member's lines, behind several people's lines, or a name that is in no line. */
export type Mark = { kind: 'person'; employeeId: string } | { kind: 'shared' } | { kind: 'unused' };

export interface TranscriptSegment {
  text: string;
  mark: Mark | null;
}

/** By the start offset of each marked span. Spans of a proposal are equal or disjoint. */
function collectMarks({ lines, unusedPeople, draft }: Proposal): Map<number, { end: number; mark: Mark }> {
  const marks = new Map<number, { end: number; mark: Mark }>();
  for (const { spans, operation } of lines) {
    for (const { start, end } of spans) {
      const namesOtherPerson =
        operation?.otherEmployeeRef && draft.text.slice(start, end).includes(operation.otherEmployeeRef);
      const employeeId = namesOtherPerson ? operation.otherEmployeeId : operation?.employeeId;
      const earlierMark = marks.get(start)?.mark;
      const isExclusive =
        !earlierMark || (earlierMark.kind === 'person' && earlierMark.employeeId === employeeId);
      marks.set(start, {
        end,
        mark: employeeId && isExclusive ? { kind: 'person', employeeId } : { kind: 'shared' },
      });
    }
  }
  for (const { start, end } of unusedPeople.flatMap(({ spans }) => spans))
    marks.set(start, { end, mark: { kind: 'unused' } });
  return marks;
}

/** The request's whole text, cut at the edges of the words behind its lines. */
export function splitTranscript(proposal: Proposal): TranscriptSegment[] {
  const { text } = proposal.draft;
  const segments: TranscriptSegment[] = [];
  let offset = 0;
  for (const [start, { end, mark }] of [...collectMarks(proposal)].sort(
    ([first], [second]) => first - second,
  )) {
    segments.push({ text: text.slice(offset, start), mark: null }, { text: text.slice(start, end), mark });
    offset = end;
  }
  return [...segments, { text: text.slice(offset), mark: null }].filter((segment) => segment.text !== '');
}
