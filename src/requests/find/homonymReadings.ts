import type { Span } from '../mentions';
import { type Candidate, spansOverlap } from './candidates';
import type { Chart } from './chart';

export const HOMONYM_SCORE = 1;

export interface Readings {
  chart: Chart;
  /** Members and presets. */
  names: readonly Candidate[];
  /** The best reading of the text without them. */
  others: readonly Candidate[];
}

export function addScore(candidate: Candidate, score: number): Candidate {
  return { ...candidate, score: candidate.score + score };
}

export function outscoreCandidate(name: Candidate, rival: Candidate): Candidate {
  return { ...name, score: Math.max(name.score, rival.score) + HOMONYM_SCORE };
}

export function shareClause(first: Span, second: Span, chart: Chart): boolean {
  const gap = { start: Math.min(first.end, second.end), end: Math.max(first.start, second.start) };
  return (
    !/[.;!?\n]/.test(chart.text.folded.slice(gap.start, gap.end)) &&
    !chart.listItems('and').some((link) => spansOverlap(link, gap))
  );
}

export function listOtherDays(overlappingCandidate: Candidate, { others }: Readings): Candidate[] {
  return others.filter(
    (other) => other !== overlappingCandidate && other.mention?.type === 'day' && !other.needsNeighbor,
  );
}
