import { inheritFrame, isAscending } from '../days/expressions';
import type { DayExpression } from '../mentions';
import { type Candidate, spansOverlap } from './candidates';
import type { Category, Chart, Item } from './chart';
import { isSpacedScript, skipSeparators } from './splitText';

const LIST_CONNECTORS: Category[] = ['and', 'article', 'on', 'dateCue', 'dot'];
const NEIGHBOR_CONNECTORS: Category[] = [
  'and',
  'dayLink',
  'possessive',
  'suffix',
  'dot',
  'colon',
  'openBracket',
  'closeBracket',
];
const HOURS_PREPOSITIONS: Category[] = ['timeCue', 'weakTimeCue', 'of', 'colon', 'openBracket'];
/** In characters, with its apostrophe and the space after it: "18.00'de bitecek". */
const MAX_SUFFIX_LENGTH = 4;
/** In characters: "le soir à partir de 6h". */
const MAX_DAY_PART_DISTANCE = 16;
const MAX_UNSPACED_DAY_PART_DISTANCE = 3;

type DayCandidate = Candidate & { mention: { type: 'day'; expression: DayExpression } };

/** True when nothing but `connectors` stands between the offsets `from` and `to`. */
function areConnected(chart: Chart, from: number, to: number, connectors: readonly Category[]): boolean {
  const offsets = new Set([skipSeparators(chart.text, from)]);
  // The loop also visits the offsets that it adds.
  for (const offset of offsets) {
    if (offset >= to) return true;
    for (const connector of connectors) {
      chart.listItemsAt(connector, offset).forEach((item) => offsets.add(item.next));
    }
  }
  return false;
}

export function removeUnsupported(selected: readonly Candidate[], chart: Chart): Candidate[] {
  return selected.filter((candidate, index) => {
    if (!candidate.needsNeighbor) return true;
    const [previous, next] = [selected[index - 1], selected[index + 1]];
    if (previous?.mention && areConnected(chart, previous.end, candidate.start, NEIGHBOR_CONNECTORS)) {
      return true;
    }
    return next?.mention && areConnected(chart, candidate.end, next.start, NEIGHBOR_CONNECTORS);
  });
}

function isDay(candidate: Candidate): candidate is DayCandidate {
  return candidate.mention?.type === 'day';
}

/** A week or month said once frames the days that go with it: "Monday and Thursday next week", "March 3 or the 5th". */
export function shareFrames(selected: readonly Candidate[], chart: Chart): void {
  const days = selected.filter(isDay);
  const pairs = days.slice(1).map((second, index) => {
    const first = days[index] as DayCandidate;
    return { first, second, isList: areConnected(chart, first.end, second.start, LIST_CONNECTORS) };
  });
  for (const { first, second, isList } of [...pairs].reverse()) {
    const [target, source] = [first.mention.expression, second.mention.expression];
    const isFrameTrailing = !chart.hasItemAt('frame', second.start);
    if (isList && isFrameTrailing && (target.kind === 'repeat' || isAscending(target, source))) {
      first.mention.expression = inheritFrame(target, source);
    }
  }
  let isFrameLeading = false;
  for (const { first, second, isList } of pairs) {
    const [source, target] = [first.mention.expression, second.mention.expression];
    isFrameLeading ||= chart.hasItemAt('frame', first.start);
    const continuesFrame =
      isAscending(source, target) && (isList || isFrameLeading || target.kind === 'date');
    if (continuesFrame || (isList && isFrameLeading && target.kind !== 'date')) {
      second.mention.expression = inheritFrame(target, source);
    }
  }
}

/** An article belongs to its day: "the 14th", "el lunes". */
export function includeArticles(selected: readonly Candidate[], chart: Chart): void {
  selected.forEach((candidate, index) => {
    if (candidate.mention?.type !== 'day' && candidate.mention?.type !== 'dayCount') return;
    const [article] = chart.listItemsBefore('article', candidate.start);
    if (article && !article.isWeak && article.start >= (selected[index - 1]?.end ?? 0)) {
      candidate.start = article.start;
    }
  });
}

function isNearbyDayPart(
  part: Item,
  hours: Candidate,
  selected: readonly Candidate[],
  chart: Chart,
): boolean {
  const { text } = chart;
  const gap = { start: Math.min(part.end, hours.end), end: Math.max(part.start, hours.start) };
  const gapText = text.folded.slice(gap.start, gap.end);
  if (part.isWeak || gapText.length > MAX_DAY_PART_DISTANCE || /[.;!?\n]|,.{5}/.test(gapText)) return false;
  const owner = selected.find((other) => spansOverlap(other, part));
  if (owner && owner.mention?.type !== 'preset') return false;
  if (part.start >= hours.end) return gapText.trim() === '';

  const typesBetween = selected
    .filter((other) => spansOverlap(other, gap))
    .map((other) => other.mention?.type);
  const word = text.wordAt[part.start];
  // A preset further away is what the hours replace, and a lone 夜 is more likely part of another word.
  if (owner) {
    return (
      areConnected(chart, owner.end, hours.start, HOURS_PREPOSITIONS) &&
      !chart.hasItemBefore('dayLink', hours.start) &&
      !chart.hasItemBefore('moveTo', hours.start)
    );
  }
  if (word && !isSpacedScript(word.script)) return gapText.length <= MAX_UNSPACED_DAY_PART_DISTANCE;
  return !typesBetween.includes('hours') && !typesBetween.includes('time');
}

export function attachNearbyDayParts(selected: readonly Candidate[], chart: Chart): void {
  for (const candidate of selected) {
    const { mention } = candidate;
    if (mention?.type !== 'hours' && mention?.type !== 'time') continue;
    const nearbyPart = chart
      .listItems('dayPart')
      .find((part) => isNearbyDayPart(part, candidate, selected, chart));
    if (nearbyPart) mention.nearbyDayPart = nearbyPart.value;
  }
}

export function markEndTimes(selected: readonly Candidate[], chart: Chart): void {
  for (const { mention, start, end } of selected) {
    if (mention?.type !== 'time') continue;
    // The cue may share its last word with the time: "que termina a las ocho".
    const followsCue = chart.listItems('endingAt').some((cue) => cue.start < start && cue.next >= start);
    const precedesCue = chart
      .listItems('trailingEndingAt')
      .some((cue) => cue.start >= end && cue.start - end <= MAX_SUFFIX_LENGTH);
    if (followsCue || precedesCue) mention.isEnd = true;
  }
}
