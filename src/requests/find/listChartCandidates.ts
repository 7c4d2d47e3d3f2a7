import type { Language } from '../../schedule/languages';
import { MINUTES_PER_HOUR } from '../../schedule/times';
import type { DayExpression, SpokenTime } from '../mentions';
import { type Candidate, scoreCoverage } from './candidates';
import { type Chart, type Item, startsWithDigit } from './chart';
import { isCount, startsInsideWeekday } from './rules/numberRules';
import { isSentenceStart, isSpacedScript } from './splitText';
import { isInVocabulary } from '../words/vocabulary';

/** A weak reading must lose to any other use of its words. */
const WEAK_SCORE_FACTOR = 0.05;
const CUE_SCORE = 0.3;
/** Without a cue, "2h" is a length and "9h" is a time. */
const MAX_UNCUED_LENGTH = 4 * MINUTES_PER_HOUR;

function createCandidate(item: Item, mention: Candidate['mention'], bonus = 0): Candidate {
  const score = scoreCoverage(item.text) + item.score + bonus;
  return {
    start: item.start,
    end: item.end,
    mention,
    score: item.isWeak ? score * WEAK_SCORE_FACTOR : score,
  };
}

/** False when the item is only a part of a Japanese, Korean or Chinese word, particles aside. */
function isWholeWord({ start, end }: Item, chart: Chart): boolean {
  const { wordAt, folded } = chart.text;
  const [first, last] = [wordAt[start], wordAt[end - 1]];
  if (!first || !last || isSpacedScript(first.script)) return true;
  const endsWord = last.end === end || (last.script === 'hangul' && chart.isItemBoundary(last.end));
  return first.start === start && endsWord && !/\d/.test(folded.charAt(start - 1));
}

function isLineStart({ start }: Item, { text }: Chart): boolean {
  const before = text.folded.slice(Math.max(0, start - 4), start);
  return /(\n[^\p{L}\d]*|[[【])$/u.test(before);
}

/** Judges a day whose words usually mean something else: "may", "so", "first", 月. */
function judgeWeakDay(item: Item<DayExpression>, chart: Chart): 'accepted' | 'needsNeighbor' | 'rejected' {
  const { text } = chart;
  if (!isWholeWord(item, chart)) return 'rejected';
  // The Arabic لحد (until) ends in حد (Sunday).
  if (chart.listItems('through').some(({ start, end }) => start < item.start && end === item.end))
    return 'rejected';
  const articles = chart.listItemsBefore('article', item.start);
  if ([item, ...articles].some(({ start }) => chart.hasItemBefore('dayCue', start))) return 'accepted';
  if (item.value.kind === 'month') return 'rejected';
  if (item.value.kind === 'date') {
    // "the first", but not "first" or "the first aid course"
    if (articles.length === 0) return 'rejected';
    return text.wordAt[item.next] ? 'needsNeighbor' : 'accepted';
  }
  const isProperNoun = text.wordAt[item.start]?.isCapitalized && !isSentenceStart(text, item.start);
  const isOnlyDay =
    chart.hasItemAt('absence', item.next) && chart.listItems('day').every((day) => day.isWeak);
  return isProperNoun || isOnlyDay || isLineStart(item, chart) ? 'accepted' : 'needsNeighbor';
}

function listDayCandidates(item: Item<DayExpression>, chart: Chart): Candidate[] {
  const verdict = item.isWeak ? judgeWeakDay(item, chart) : 'accepted';
  const candidate = createCandidate(item, { type: 'day', expression: item.value });
  return verdict === 'rejected' ? [] : [{ ...candidate, needsNeighbor: verdict === 'needsNeighbor' }];
}

/** The "2." or "2)" of a numbered list. */
function isListNumber({ start, end }: Item, { text }: Chart): boolean {
  return (start === 0 || text.folded[start - 1] === '\n') && /[.),]/.test(text.folded.charAt(end));
}

function listTimeCandidates(item: Item<SpokenTime>, chart: Chart): Candidate[] {
  if (item.isWeak && (item.value.hour > 24 || isListNumber(item, chart))) return [];
  const hasCue = chart.hasItemBefore('timeCue', item.start) || chart.hasItemAt('trailingTimeCue', item.next);
  const candidate = createCandidate(item, { type: 'time', time: item.value }, hasCue ? CUE_SCORE : 0);
  if (hasCue) return [candidate];
  // "три дня" is 15:00 only after a preposition of time.
  if (chart.findItem('duration', item)) return [];
  if (!item.isWeak || chart.hasItemBefore('weakTimeCue', item.start)) return [candidate];
  if (!startsWithDigit(item)) return item.value.minute === 0 ? [] : [candidate];
  // "Ben in 9, out 5"
  return (isCount(item, chart) && !chart.hasItemBefore('day', item.start)) || item.text.length > 2
    ? []
    : [candidate];
}

/** "8h" and "une heure" are times as well as lengths. */
function listLengthCandidates(item: Item<number>, chart: Chart): Candidate[] {
  const isShort = item.value <= MAX_UNCUED_LENGTH;
  const hasTimeCue = chart.hasItemBefore('timeCue', item.start);
  const hasCue =
    chart.hasItemBefore('lengthCue', item.start) ||
    (chart.hasItemAt('trailingLengthCue', item.next) && (isShort || !hasTimeCue));
  if (hasTimeCue && !hasCue && chart.findItem('time', item)) return [];
  const isLikely = isShort || (item.value <= 12 * MINUTES_PER_HOUR && !/\d ?h ?(\d|$)/.test(item.text));
  const bonus = hasCue ? CUE_SCORE + 0.1 : isLikely ? 0.1 : -0.1;
  return [createCandidate(item, { type: 'length', minutes: item.value }, bonus)];
}

/** True for the "on ay" (ten months) in the Turkish "onayla" (confirm). */
function isInsideCommonWord(
  { start, end }: Candidate,
  chart: Chart,
  languages: readonly Language[],
): boolean {
  const word = chart.text.wordAt[start];
  if (
    !word ||
    end > word.end ||
    end - start === word.text.length ||
    word.script === 'han' ||
    word.script === 'arabic'
  ) {
    return false;
  }
  return isInVocabulary('commonWords', word.text, languages);
}

/** The days, times and lengths of a parsed chart that could stand as mentions. */
export function listChartCandidates(chart: Chart, languages: readonly Language[]): Candidate[] {
  return [
    ...chart
      .listItems('ignored')
      .filter((item) => !chart.hasItemAt('rangeEnd', item.next) && !startsInsideWeekday(item, chart))
      .map((item) => createCandidate(item, null, 0.7)),
    ...chart.listItems('day').flatMap((item) => listDayCandidates(item, chart)),
    ...chart.listItems('dayWithPart').map((item) => createCandidate(item, { type: 'day', ...item.value })),
    ...chart.listItems('hours').map((item) => createCandidate(item, { type: 'hours', ...item.value })),
    ...chart.listItems('time').flatMap((item) => listTimeCandidates(item, chart)),
    ...chart.listItems('length').flatMap((item) => listLengthCandidates(item, chart)),
    ...chart
      .listItems('duration')
      .map((item) => createCandidate(item, { type: 'dayCount', duration: item.value })),
  ].filter((candidate) => !candidate.mention || !isInsideCommonWord(candidate, chart, languages));
}
