import { MINUTES_PER_HOUR } from '../../schedule/times';
import type { DayExpression, SpokenTime } from '../mentions';
import { type Candidate, scoreCoverage } from './candidates';
import { type Chart, type Item, startsWithDigit } from './chart';
import { isSentenceStart, isSpacedScript } from './splitText';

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

function listDayCandidates(item: Item<DayExpression>, chart: Chart): Candidate[] {
  const candidate = createCandidate(item, { type: 'day', expression: item.value });
  if (!item.isWeak) return [candidate];
  if (!isWholeWord(item, chart)) return [];
  const hasCue = chart.hasItemBefore('dayCue', item.start);
  if (item.value.kind === 'date') {
    // "the first", but not "first" or "the first aid course"
    const articles = chart.listItemsBefore('article', item.start);
    const hasCuedArticle = articles.some((article) => chart.hasItemBefore('dayCue', article.start));
    if (!hasCue && articles.length === 0) return [];
    return [
      {
        ...candidate,
        needsNeighbor: !hasCue && !hasCuedArticle && chart.text.wordAt[item.next] !== undefined,
      },
    ];
  }
  const isProperNoun =
    chart.text.wordAt[item.start]?.isCapitalized && !isSentenceStart(chart.text, item.start);
  if (hasCue || isProperNoun) return [candidate];
  return item.value.kind === 'month' ? [] : [{ ...candidate, needsNeighbor: true }];
}

function listTimeCandidates(item: Item<SpokenTime>, chart: Chart): Candidate[] {
  const hasCue = chart.hasItemBefore('timeCue', item.start) || chart.hasItemAt('trailingTimeCue', item.next);
  const candidate = createCandidate(item, { type: 'time', time: item.value }, hasCue ? CUE_SCORE : 0);
  if (!item.isWeak || hasCue || chart.hasItemBefore('rangeStart', item.start)) return [candidate];
  if (!startsWithDigit(item)) return item.value.minute === 0 ? [] : [candidate];
  // "Ben in 9, out 5", but not "3 trucks"
  const countsSomething = chart.text.wordAt[item.next] !== undefined && !chart.isItemBoundary(item.next);
  return countsSomething || item.text.length > 2 ? [] : [candidate];
}

function createLengthCandidate(item: Item<number>, chart: Chart): Candidate {
  const hasCue =
    chart.hasItemBefore('lengthCue', item.start) || chart.hasItemAt('trailingLengthCue', item.next);
  const isLikely =
    item.value <= MAX_UNCUED_LENGTH ||
    (item.value <= 12 * MINUTES_PER_HOUR && !/\d ?h(\d|$)/.test(item.text));
  const isOverruled =
    chart.hasItemBefore('timeCue', item.start) && !chart.hasItemBefore('lengthCue', item.start);
  const bonus = hasCue && !isOverruled ? CUE_SCORE + 0.1 : isLikely ? 0.1 : -0.1;
  return createCandidate(item, { type: 'length', minutes: item.value }, bonus);
}

/** The days, times and lengths of a parsed chart that could stand as mentions. */
export function listChartCandidates(chart: Chart): Candidate[] {
  return [
    ...chart.listItems('ignored').map((item) => createCandidate(item, null, 0.7)),
    ...chart.listItems('day').flatMap((item) => listDayCandidates(item, chart)),
    ...chart.listItems('dayWithPart').map((item) => createCandidate(item, { type: 'day', ...item.value })),
    ...chart.listItems('hours').map((item) => createCandidate(item, { type: 'hours', ...item.value })),
    ...chart.listItems('time').flatMap((item) => listTimeCandidates(item, chart)),
    ...chart.listItems('length').map((item) => createLengthCandidate(item, chart)),
    ...chart
      .listItems('duration')
      .map((item) => createCandidate(item, { type: 'dayCount', duration: item.value })),
  ];
}
