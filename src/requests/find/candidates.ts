import type { Mention, Span } from '../mentions';

type WithoutSpan<Type> = Type extends Span ? Omit<Type, keyof Span> : never;

/** A possible mention. Its offsets are into the folded text. */
export interface Candidate extends Span {
  /** Null for words that only keep other readings out: "good morning", "last Friday". */
  mention: WithoutSpan<Mention> | null;
  score: number;
  /** True when it counts only directly beside another mention. */
  needsNeighbor?: boolean;
}

/** Makes one long mention score higher than two that cover the same text. */
const MENTION_COST = 0.3;

export function countCoveredCharacters(text: string): number {
  return text.replace(/ /g, '').length;
}

/** The score of a mention that covers `text`. */
export function scoreCoverage(text: string): number {
  return countCoveredCharacters(text) - MENTION_COST;
}

export function spansOverlap(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

interface Selection<Option> {
  score: number;
  last: Option;
  rest: Selection<Option> | undefined;
}

/** The candidates without overlap that have the highest total score, in order (weighted interval scheduling). */
export function selectCandidates<Option extends Span & { score: number }>(
  candidates: readonly Option[],
): Option[] {
  // The best selection among the candidates that end at or before each offset.
  const bestByOffset: (Selection<Option> | undefined)[] = [];
  let best: Selection<Option> | undefined;
  for (const candidate of [...candidates].sort((first, second) => first.end - second.end)) {
    while (bestByOffset.length < candidate.end) bestByOffset.push(best);
    const rest = bestByOffset[candidate.start];
    const score = candidate.score + (rest?.score ?? 0);
    if (score > (best?.score ?? 0)) best = { score, last: candidate, rest };
  }
  const selected: Option[] = [];
  for (let selection = best; selection; selection = selection.rest) selected.push(selection.last);
  return selected.reverse();
}
