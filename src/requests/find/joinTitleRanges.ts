import { isInTitleLine } from '../isInTitleLine';
import type { Candidate } from './candidates';
import type { Chart } from './chart';
import { createRange } from './rules/rangeRules';

function areLinked(first: Candidate, second: Candidate, chart: Chart): boolean {
  return [second, ...chart.listItemsBefore('article', second.start)]
    .flatMap(({ start }) => chart.listItemsBefore('dayLink', start))
    .some((link) => link.start >= first.end && link.start <= first.end + 1);
}

/** "Dal 12 al 18 aprile" is otherwise two dates, since it may be a move. A title moves nobody. */
export function joinTitleRanges(selected: readonly Candidate[], chart: Chart): Candidate[] {
  const people = selected.filter(({ mention }) => mention?.type === 'person');
  function joinDates(first: Candidate | undefined, second: Candidate): Candidate | null {
    if (first?.mention?.type !== 'day' || second.mention?.type !== 'day') return null;
    const [from, to] = [first.mention.expression, second.mention.expression];
    if (from.kind !== 'date' || to.kind !== 'date' || !areLinked(first, second, chart)) return null;
    const expression = isInTitleLine(chart.text.folded, first, people) && createRange(from, to);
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
