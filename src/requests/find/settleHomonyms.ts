import type { Span } from '../mentions';
import { type Candidate, selectCandidates, spansOverlap } from './candidates';
import type { Chart } from './chart';

const HOMONYM_SCORE = 1;

interface Readings {
  chart: Chart;
  /** Members and presets. */
  names: readonly Candidate[];
  /** The best reading of the text without them. */
  others: readonly Candidate[];
}

function addScore(candidate: Candidate, score: number): Candidate {
  return { ...candidate, score: candidate.score + score };
}

function shareClause(first: Span, second: Span, chart: Chart): boolean {
  const gap = { start: Math.min(first.end, second.end), end: Math.max(first.start, second.start) };
  return (
    !/[.;!?\n]/.test(chart.text.folded.slice(gap.start, gap.end)) &&
    !chart.listItems('and').some((link) => spansOverlap(link, gap))
  );
}

function listOtherDays(overlappingCandidate: Candidate, { others }: Readings): Candidate[] {
  return others.filter(
    (other) => other !== overlappingCandidate && other.mention?.type === 'day' && !other.needsNeighbor,
  );
}

/** A clause needs a person and a day, so the word is taken for the one that the clause lacks. */
function isPersonMeant(name: Candidate, overlappingCandidate: Candidate, readings: Readings): boolean {
  const { chart, names, others } = readings;
  // Of two such words the first is the person: "Sunday works Sunday".
  const otherPeople = names.filter(
    (other) =>
      other.mention?.type === 'person' &&
      !spansOverlap(other, overlappingCandidate) &&
      (other.start < name.start || !others.some((day) => spansOverlap(day, other))),
  );
  const hasOtherDay = listOtherDays(overlappingCandidate, readings).some(
    (day) =>
      !otherPeople.some((person) => spansOverlap(person, day)) &&
      (overlappingCandidate.needsNeighbor || shareClause(day, name, chart)),
  );
  if (chart.hasItemBefore('dayCue', name.start)) {
    return hasOtherDay && overlappingCandidate.end === name.end && otherPeople.length === 0;
  }
  if (otherPeople.length === 0) return true;

  // "Saturday and Sunday", "May 3 to May 7"
  const links = [
    ...chart.listItemsBefore('and', name.start),
    ...chart.listItemsBefore('dayLink', name.start),
  ];
  const continuesDays = links.some((link) => chart.hasItemBefore('day', link.start));
  if (
    continuesDays &&
    (!hasOtherDay || (!chart.hasItemBefore('and', name.start) && overlappingCandidate.end > name.end))
  ) {
    return false;
  }
  return hasOtherDay || (overlappingCandidate.end === name.end && chart.hasItemAt('month', name.start));
}

/** "Mañana" is the preset when the day is said elsewhere, and is neither listed with it nor the end of a move. */
function isPresetMeant(name: Candidate, overlappingCandidate: Candidate, readings: Readings): boolean {
  const { chart, names, others } = readings;
  const isLinked = ({ start }: Span): boolean =>
    [start, ...chart.listItemsBefore('article', start).map((article) => article.start)].some(
      (offset) => chart.hasItemBefore('dayLink', offset) || chart.hasItemBefore('and', offset),
    );
  const hasOtherHours = [...names, ...others].some(
    (other) =>
      (other.mention?.type === 'hours' || (other.mention?.type === 'preset' && other.start >= name.end)) &&
      shareClause(other, name, chart),
  );
  return (
    !isLinked(name) &&
    !hasOtherHours &&
    listOtherDays(overlappingCandidate, readings).some((day) => !isLinked(day))
  );
}

function settleHomonym(name: Candidate, readings: Readings): Candidate[] {
  const overlappingCandidate = readings.others.find((other) => spansOverlap(other, name));
  if (!overlappingCandidate) return [name];
  const isPerson = name.mention?.type === 'person';
  // In "高木 2/9" the 木 is no weekday.
  if (isPerson && (name.start < overlappingCandidate.start || name.end > overlappingCandidate.end))
    return [addScore(name, HOMONYM_SCORE)];
  // A preset may be named "2nd shift", which is otherwise ignored.
  if (
    !overlappingCandidate.mention &&
    name.start <= overlappingCandidate.start &&
    name.end >= overlappingCandidate.end
  ) {
    return [addScore(name, HOMONYM_SCORE)];
  }
  if (overlappingCandidate.mention?.type !== 'day') return [addScore(name, isPerson ? 0.1 : 0)];
  if (name.start === overlappingCandidate.start) {
    const isMeant = isPerson
      ? isPersonMeant(name, overlappingCandidate, readings)
      : isPresetMeant(name, overlappingCandidate, readings);
    return isMeant ? [addScore(name, HOMONYM_SCORE)] : [];
  }
  // A day with its part splits into the day and a preset, whatever joins them: "lunes por la tarde".
  const dayEnds = readings.chart
    .listItemsAt('day', overlappingCandidate.start)
    .map((day) => day.end)
    .filter((end) => end <= name.start);
  const isDayPart = !isPerson && overlappingCandidate.mention.dayPart !== undefined && dayEnds.length > 0;
  return [addScore(name, isDayPart ? name.start - Math.max(...dayEnds) + 0.4 : 0)];
}

/** Settles the names that are also days: May, Domingo, Sam (samedi), the preset "Mañana". */
export function settleHomonyms(
  names: readonly Candidate[],
  chartCandidates: readonly Candidate[],
  chart: Chart,
): Candidate[] {
  const readings = { chart, names, others: selectCandidates(chartCandidates) };
  return names.flatMap((name) => settleHomonym(name, readings));
}
