import type { Span } from '../../src/requests/mentions';
import { getLabelType, isLabel, type Plan } from '../../src/requests/plan/vocabulary';
import type { Slot } from './examples';

export type Mark = Slot & Span;

/** Costs, in the unit of one mention of distance. */
const REUSE_COST = 1.5;
const BOUNDARY_COST = 2;

/** How far apart two marks are. A sentence end or a person outside `step` between them counts extra. */
function measureDistance(
  first: Mark,
  second: Mark,
  step: readonly string[],
  marks: readonly Mark[],
  text: string,
): number {
  const [start, end] = [Math.min(first.end, second.end), Math.max(first.start, second.start)];
  const between = marks.filter((mark) => mark.start >= start && mark.end <= end);
  const outsiders = between.filter(({ label }) => getLabelType(label) === 'P' && !step.includes(label));
  const sentenceEndCount = text.slice(start, end).match(/\n|[.;!?] |[。।]/g)?.length ?? 0;
  return between.length + BOUNDARY_COST * (outsiders.length + sentenceEndCount);
}

/**
 * Replaces each label of a plan by one of its marks, or by undefined when it has none. An example gives a person
 * one label however often they are named, while the model points at the mention that belongs to the step.
 */
export function assignMarks(
  plan: Plan,
  marks: readonly Mark[],
  text: string,
): (Mark | string | undefined)[][] {
  const usedMarks = new Set<Mark>();
  const listMarks = (label: string): Mark[] => marks.filter((mark) => mark.label === label);

  return plan.map((step) => {
    const anchor = step
      .map(listMarks)
      .flatMap((candidates) => (candidates.length === 1 ? candidates : []))
      .findLast((mark) => !usedMarks.has(mark));
    const usedEnd = Math.max(0, ...[...usedMarks].map((mark) => mark.end));

    function chooseMark(label: string): Mark | undefined {
      const candidates = listMarks(label);
      if (!anchor) return candidates.find((mark) => mark.start >= usedEnd) ?? candidates.at(-1);
      const getCost = (mark: Mark): number =>
        measureDistance(mark, anchor, step, marks, text) + (usedMarks.has(mark) ? REUSE_COST : 0);
      return candidates.sort((first, second) => getCost(first) - getCost(second))[0];
    }

    const words = step.map((word) => (isLabel(word) ? chooseMark(word) : word));
    for (const word of words) if (typeof word === 'object') usedMarks.add(word);
    return words;
  });
}
