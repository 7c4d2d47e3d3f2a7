import { type Candidate, selectCandidates, spansOverlap } from './candidates';
import type { Chart } from './chart';

const HOMONYM_SCORE = 1;

function isNameMeant(
  name: Candidate,
  rival: Candidate,
  names: readonly Candidate[],
  others: readonly Candidate[],
  chart: Chart,
): boolean {
  const hasOtherDay = others.some(
    (other) => other !== rival && other.mention?.type === 'day' && !other.needsNeighbor,
  );
  if (name.mention?.type === 'preset') {
    // "mañana de mañana": the preset is the one after a preposition.
    return (
      hasOtherDay &&
      (chart.hasItemBefore('of', name.start) ||
        chart.hasItemBefore('day', name.start) ||
        (!others.some((other) => other.mention?.type === 'hours') &&
          !chart.hasItemAt('dayOffset', name.start)))
    );
  }
  const hasOtherPerson = names.some(
    (other) => other.mention?.type === 'person' && !spansOverlap(other, rival),
  );
  const hasDayCue = chart.hasItemBefore('dayCue', name.start);
  if (hasDayCue) return !hasOtherPerson && hasOtherDay;
  return hasOtherDay || !hasOtherPerson;
}

/**
 * Settles names that are also days or other words: May, Domingo, Sam (samedi), the preset "Mañana". A request
 * needs both a person and a day, so the word is taken for the one that is not said elsewhere.
 */
export function scoreHomonyms(
  names: readonly Candidate[],
  chartCandidates: readonly Candidate[],
  chart: Chart,
): Candidate[] {
  const others = selectCandidates(chartCandidates);
  return names.map((name) => {
    const rival = others.find((other) => spansOverlap(other, name));
    if (!rival) return name;
    // In "高木 2/9" the 木 is no weekday.
    if (name.mention?.type === 'person' && (name.start < rival.start || name.end > rival.end))
      return { ...name, score: name.score + HOMONYM_SCORE };
    if (rival.mention?.type !== 'day')
      return name.mention?.type === 'person' ? { ...name, score: name.score + 0.1 } : name;
    // A day with its part splits into the day and a preset, whatever joins them: "lunes por la tarde".
    if (name.mention?.type === 'preset' && rival.mention.dayPart) {
      const day = chart
        .listItemsAt('day', rival.start)
        .filter((item) => item.end <= name.start)
        .at(-1);
      return day
        ? { ...name, score: name.score + name.start - day.end + 0.4 }
        : { ...name, score: name.score - HOMONYM_SCORE };
    }
    const isMeant = name.start === rival.start && isNameMeant(name, rival, names, others, chart);
    return { ...name, score: name.score + (isMeant ? HOMONYM_SCORE : -HOMONYM_SCORE) };
  });
}
