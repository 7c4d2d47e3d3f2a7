import { type Candidate, spansOverlap } from './candidates';
import type { Chart } from './chart';
import { createRange } from './rules/rangeRules';

function isInTitleLine({ start }: Candidate, selected: readonly Candidate[], { text }: Chart): boolean {
  const line = { start: text.folded.lastIndexOf('\n', start) + 1, end: text.folded.indexOf('\n', start) };
  return (
    line.end >= 0 && !selected.some((other) => other.mention?.type === 'person' && spansOverlap(other, line))
  );
}

function areLinked(first: Candidate, second: Candidate, chart: Chart): boolean {
  return [second, ...chart.listItemsBefore('article', second.start)]
    .flatMap(({ start }) => chart.listItemsBefore('dayLink', start))
    .some((link) => link.start >= first.end && link.start <= first.end + 1);
}

/** "Dal 12 al 18 aprile" is otherwise two dates, since it may be a move. A title moves nobody. */
export function joinTitleRanges(selected: readonly Candidate[], chart: Chart): Candidate[] {
  function joinDates(first: Candidate | undefined, second: Candidate): Candidate | null {
    if (first?.mention?.type !== 'day' || second.mention?.type !== 'day') return null;
    const [from, to] = [first.mention.expression, second.mention.expression];
    if (from.kind !== 'date' || to.kind !== 'date' || !areLinked(first, second, chart)) return null;
    const expression = isInTitleLine(first, selected, chart) && createRange(from, to);
    return expression ? { ...first, end: second.end, mention: { type: 'day', expression } } : null;
  }

  const joined: Candidate[] = [];
  for (const candidate of selected) {
    const range = joinDates(joined.at(-1), candidate);
    if (range) joined.pop();
    joined.push(range ?? candidate);
  }
  return joined;
}
