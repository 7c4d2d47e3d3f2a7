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
import { skipSeparators } from '../splitText';

/** True for the items of "lunes mañana, martes tarde". */
function isSeparateItem(hours: Span, name: Span, chart: Chart): boolean {
  return (
    chart.hasItemBefore('day', name.start) &&
    chart.hasItemBefore('day', hours.start) &&
    hours.start > name.end + 1
  );
}

function isDate({ mention }: Candidate): boolean {
  return mention?.type === 'day' && mention.expression.kind === 'date';
}

/** True for a day that belongs with the words of `name`, or heads the lines below it. */
function isDayOf(day: Span, name: Span, { chart, names }: Readings): boolean {
  const { folded } = chart.text;
  if (day.end < name.start && /^[ *]*[:\n]/.test(folded.slice(day.end))) {
    const line = { start: folded.lastIndexOf('\n', day.start) + 1, end: day.end };
    const hasPerson = names.some((other) => other.mention?.type === 'person' && spansOverlap(other, line));
    if (!hasPerson) return true;
  }
  // In "Ana libra mañana, Luis el viernes" the Friday is another person's.
  const gap = { start: name.end, end: day.start };
  const followsOtherPerson =
    gap.start < gap.end &&
    names.some((other) => other.mention?.type === 'person' && spansOverlap(other, gap)) &&
    names.some((other) => other.mention?.type === 'person' && other.end <= name.start);
  return shareClause(day, name, chart) && !followsOtherPerson;
}

/** "Mañana" is the preset when the day is said elsewhere, and is neither listed with it nor the end of a move. */
function isPresetMeant(name: Candidate, overlappingCandidate: Candidate, readings: Readings): boolean {
  const { chart, names, others } = readings;
  const isLinked = ({ start }: Span): boolean =>
    [start, ...chart.listItemsBefore('article', start).map((article) => article.start)].some(
      (offset) => chart.hasItemBefore('dayLink', offset) || chart.hasItemBefore('and', offset),
    );
  const otherPresets = names.filter((other) => other.mention?.type === 'preset' && other.start >= name.end);
  const otherDays = listOtherDays(overlappingCandidate, readings)
    .filter(
      (day) =>
        day.end < name.start ||
        !(
          isLinked(day) || otherPresets.some((other) => spansOverlap(other, day) && other.start <= day.start)
        ),
    )
    // Beside another date, "the 2nd" is a date too.
    .filter((day) => !isDate(day) || !isDate(overlappingCandidate));
  const isAbsence =
    chart.hasItemBefore('absence', name.start) ||
    chart.hasItemAt('absence', skipSeparators(chart.text, name.end));
  if (isLinked(name) || isAbsence || otherDays.length === 0) return false;

  const startsLine = ({ start }: Span): boolean => /\n[^\p{L}\d]*$/u.test(chart.text.folded.slice(0, start));
  const followsDay = otherDays.some((day) => day.end < name.start);
  // "Mañana: Ana" above "Tarde: Luis"
  if (followsDay && startsLine(name) && otherPresets.some(startsLine)) return true;
  // "el martes Ana de mañana"
  const isPredicate = chart
    .listItemsBefore('of', name.start)
    .some((link) => [...names, ...otherDays].some(({ end }) => end === link.start - 1));
  if (followsDay && isPredicate) return true;

  const hours = [...otherPresets, ...others.filter((other) => other.mention?.type === 'hours')];
  if (hours.some((other) => shareClause(other, name, chart) && !isSeparateItem(other, name, chart)))
    return false;
  return chart.hasItemBefore('of', name.start) || otherDays.some((day) => isDayOf(day, name, readings));
}

/** `name` with a score that decides between it and `overlappingCandidate`, or nothing when that is meant. */
export function settlePreset(
  name: Candidate,
  overlappingCandidate: Candidate,
  readings: Readings,
): Candidate[] {
  const { chart } = readings;
  const { mention, start, end } = overlappingCandidate;
  const winner = outscoreCandidate(name, overlappingCandidate);
  const wordStart = chart.listItemsAt('article', start)[0]?.next ?? start;
  const coversCandidate = name.start <= wordStart && name.end >= end;
  // A preset may be named "2nd shift", which is otherwise ignored or a date.
  if (coversCandidate && (!mention || name.end > end)) return [winner];
  if (mention?.type !== 'day') return [name];
  if (coversCandidate) {
    const hasOwnWords = name.start < start && (mention.expression.kind !== 'relative' || mention.dayPart);
    return hasOwnWords || isPresetMeant(name, overlappingCandidate, readings) ? [winner] : [];
  }
  // A day with its part splits into the day and a preset, whatever joins them: "lunes por la tarde".
  const leavesDay = chart
    .listItems('day')
    .some(
      (day) => (day.start === start && day.end <= name.start) || (day.end === end && day.start >= name.end),
    );
  if (mention.dayPart !== undefined && name.start === start && chart.findItem('day', name)) return [];
  if (mention.dayPart !== undefined && leavesDay) return [winner];
  return [addScore(name, name.end > end ? HOMONYM_SCORE : 0)];
}
