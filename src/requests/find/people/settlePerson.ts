import type { Span } from '../../mentions';
import { type Candidate, spansOverlap } from '../candidates';
import type { Chart } from '../chart';
import {
  addScore,
  HOMONYM_SCORE,
  listOtherDays,
  outscoreCandidate,
  type Readings,
  shareClause,
} from '../homonymReadings';

/** True for the "Mo 11-7" below "Keira 7-3": its line lacks a person, where the lines around it have one. */
function isListedPerson(
  name: Candidate,
  otherPeople: readonly Candidate[],
  { chart, others }: Readings,
): boolean {
  const { folded } = chart.text;
  const lineBreakOffsets = Array.from(folded.matchAll(/\n/g), ({ index }) => index);
  const getLineIndex = ({ start }: Span): number =>
    lineBreakOffsets.filter((offset) => offset < start).length;
  const isEntry = (person: Span): boolean =>
    others.some((other) => !spansOverlap(other, person) && getLineIndex(other) === getLineIndex(person));
  const getDistance = (person: Span): number => Math.abs(getLineIndex(person) - getLineIndex(name));
  return (
    isEntry(name) &&
    otherPeople.every((person) => getDistance(person) > 0) &&
    otherPeople.some((person) => getDistance(person) === 1 && isEntry(person))
  );
}

/** True for the "Mo" of "Friday: Ana 9-5, Mo 1-9", which stands where the item before it has its person. */
function startsParallelItem(
  name: Span,
  otherPeople: readonly Candidate[],
  otherDays: readonly Span[],
  chart: Chart,
): boolean {
  const { folded } = chart.text;
  const previousPerson = otherPeople.filter(({ end }) => end <= name.start).at(-1);
  if (!previousPerson || !/[,;/] ?$/.test(folded.slice(0, name.start))) return false;
  const itemEnd = name.end + folded.slice(name.end).search(/[,;\n]|\. |$/);
  return (
    otherDays.some(({ end }) => end <= previousPerson.start) &&
    !otherDays.some((day) => spansOverlap(day, { start: previousPerson.end, end: name.start })) &&
    !otherPeople.some((person) => spansOverlap(person, { start: name.end, end: itemEnd }))
  );
}

/** True for a month that a day of its own follows, or hours that its clause would otherwise lack: "Jan morgen", "Jan 9-17". */
function isMonthBeforeEntry(
  name: Span,
  overlappingCandidate: Span,
  otherDays: readonly Span[],
  { chart, others }: Readings,
): boolean {
  const month = chart.findItem('month', name);
  // "May the 3rd" is a date.
  if (!month || chart.text.folded.startsWith('the ', month.next)) return false;
  if (chart.text.wordAt[month.next]) {
    const startsDay = (['dayOffset', 'weekday', 'dateCue'] as const).some((category) =>
      chart.hasItemAt(category, month.next),
    );
    return startsDay && overlappingCandidate.end > name.end;
  }
  const hasLaterHours = others.some(
    (other) =>
      other.mention?.type === 'hours' &&
      other.start > month.next &&
      !/[,;\n]/.test(chart.text.folded.slice(month.next, other.start)),
  );
  const followsHours = others.some(
    (other) => other.mention?.type === 'hours' && other.end <= name.start && name.start - other.end <= 2,
  );
  const startsHours = chart
    .listItemsAt('hours', month.next)
    .some(({ next }) => !chart.hasItemAt('absence', next));
  return followsHours && startsHours && !hasLaterHours && otherDays.length > 0;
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
  const otherDays = listOtherDays(overlappingCandidate, readings);
  if (
    isMonthBeforeEntry(name, overlappingCandidate, otherDays, readings) ||
    startsParallelItem(name, otherPeople, otherDays, chart)
  )
    return true;
  const hasOtherDay = otherDays.some(
    (day) =>
      !otherPeople.some((person) => spansOverlap(person, day)) &&
      (overlappingCandidate.needsNeighbor || shareClause(day, name, chart)),
  );
  if (chart.hasItemBefore('dayCue', name.start)) {
    return hasOtherDay && overlappingCandidate.end === name.end && otherPeople.length === 0;
  }
  if (otherPeople.length === 0) return true;
  if (overlappingCandidate.end === name.end && isListedPerson(name, otherPeople, readings)) return true;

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

/** `name` with a score that decides between it and `overlappingCandidate`, or nothing when that is meant. */
export function settlePerson(
  name: Candidate,
  overlappingCandidate: Candidate,
  readings: Readings,
): Candidate[] {
  // In "高木 2/9" the 木 is no weekday.
  if (name.start < overlappingCandidate.start || name.end > overlappingCandidate.end) {
    return [addScore(name, HOMONYM_SCORE)];
  }
  const { mention, start, end } = overlappingCandidate;
  if (!mention && name.start === start && name.end === end) return [addScore(name, HOMONYM_SCORE)];
  if (mention?.type !== 'day') return [addScore(name, 0.1)];
  if (name.start > start) return [name];
  return isPersonMeant(name, overlappingCandidate, readings)
    ? [outscoreCandidate(name, overlappingCandidate)]
    : [];
}
