import type { Language } from '../../schedule/languages';
import { MINUTES_PER_HOUR } from '../../schedule/times';
import type { DayExpression, SpokenTime } from '../mentions';
import { type Candidate, scoreCoverage } from './candidates';
import { type Chart, type Item, startsWithDigit } from './chart';
import { judgeWeakDay } from './judgeWeakDay';
import { isCount, startsInsideWeekday } from './rules/numberRules';
import { isSpacedScript } from './splitText';
import { isInVocabulary } from '../words/vocabulary';

/** A weak reading must lose to any other use of its words. */
const WEAK_SCORE_FACTOR = 0.05;
const CUE_SCORE = 0.3;
/** Without a cue, "2h" is a length and "9h" is a time. */
const MAX_UNCUED_LENGTH = 4 * MINUTES_PER_HOUR;
const MAX_LIKELY_LENGTH = 12 * MINUTES_PER_HOUR;
const UNAMBIGUOUS_DAY_WORDS = ['weekday', 'weekend', 'dayOffset', 'dayCount'] as const;

function createCandidate(item: Item, mention: Candidate['mention'], bonus = 0): Candidate {
  const score = scoreCoverage(item.text) + item.score + bonus;
  return {
    start: item.start,
    end: item.end,
    mention,
    score: item.isWeak ? score * WEAK_SCORE_FACTOR : score,
  };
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

/** "بكرة تسعة", "morgen erst elf,": a number word without a cue is an hour when it counts nothing. */
function isSpeltHour(item: Item<SpokenTime>, chart: Chart): boolean {
  const word = chart.text.wordAt[item.start];
  if (!word || !isSpacedScript(word.script) || item.value.hour < 3 || item.value.hour > 12) return false;
  if (
    chart.findItem('frequentWord', item) ||
    chart.hasItemAt('of', item.next) ||
    chart.hasItemBefore('article', item.start)
  )
    return false;
  return (
    !isCount(item, chart) ||
    chart.hasItemAt('length', item.next) ||
    chart.hasItemBefore('precision', item.start)
  );
}

function listTimeCandidates(item: Item<SpokenTime>, chart: Chart): Candidate[] {
  if (item.isWeak && (item.value.hour > 24 || isListNumber(item, chart))) return [];
  const hasCue = chart.hasItemBefore('timeCue', item.start) || chart.hasItemAt('trailingTimeCue', item.next);
  const candidate = createCandidate(item, { type: 'time', time: item.value }, hasCue ? CUE_SCORE : 0);
  if (hasCue) return [candidate];
  // "три дня" is 15:00 only after a preposition of time.
  if (chart.findItem('duration', item)) return [];
  if (!item.isWeak || chart.hasItemBefore('weakTimeCue', item.start)) return [candidate];
  if (!startsWithDigit(item)) return item.value.minute !== 0 || isSpeltHour(item, chart) ? [candidate] : [];
  // "Ben in 9, out 5"
  return (isCount(item, chart) &&
    !chart.hasItemBefore('day', item.start) &&
    !chart.hasItemAt('length', item.next)) ||
    item.text.length > 2
    ? []
    : [candidate];
}

/** The "après" of "après-demain" and "après-midi" is no cue. */
function hasTrailingLengthCue({ next }: Item, chart: Chart): boolean {
  const words = [...chart.listItemsAt('dayOffset', next), ...chart.listItemsAt('dayPart', next)];
  return chart
    .listItemsAt('trailingLengthCue', next)
    .some((cue) => words.every((word) => word.end <= cue.end));
}

/** "8h" and "une heure" are times as well as lengths. */
function listLengthCandidates(item: Item<number>, chart: Chart): Candidate[] {
  const isShort = item.value <= MAX_UNCUED_LENGTH;
  const hasTimeCue = chart.hasItemBefore('timeCue', item.start);
  const hasCue =
    chart.hasItemBefore('lengthCue', item.start) ||
    (hasTrailingLengthCue(item, chart) && (isShort || !hasTimeCue));
  if (hasTimeCue && !hasCue && chart.findItem('time', item)) return [];
  // "fait 18h 2h"
  if (item.value > MAX_LIKELY_LENGTH && chart.findItem('time', item) && !hasTrailingLengthCue(item, chart))
    return [];
  const isLikely =
    isShort ||
    (item.value <= MAX_LIKELY_LENGTH &&
      !/\d ?h ?(\d|$)/.test(item.text) &&
      !chart.hasItemBefore('weakTimeCue', item.start));
  const bonus = hasCue ? CUE_SCORE + 0.1 : isLikely ? 0.1 : -0.1;
  return [createCandidate(item, { type: 'length', minutes: item.value }, bonus)];
}

/** True for the "on ay" (ten months) in the Turkish "onayla" (confirm). */
function isInsideCommonWord(
  { start, end, mention }: Candidate,
  chart: Chart,
  languages: readonly Language[],
): boolean {
  // "beşte" (at five) is a time, although "beste" is a word.
  if (
    languages[0] === 'tr' &&
    mention?.type === 'time' &&
    mention.time.hour > 1 &&
    !mention.time.dayPart &&
    chart.hasItemAt('trailingTimeCue', end)
  )
    return false;
  // "수요일에서" and "salıyla" are frequent words, and still name their day.
  if (UNAMBIGUOUS_DAY_WORDS.some((category) => chart.findItem(category, { start, end })?.isWeak === false))
    return false;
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

/** The 十分に of 六時十分に does not mean "enough". */
function startsWithMinutes({ start }: Item, chart: Chart): boolean {
  return chart.hasItemBefore('clockSuffix', start) && chart.hasItemAt('length', start);
}

/** The days, times and lengths of a parsed chart that could stand as mentions. */
export function listChartCandidates(chart: Chart, languages: readonly Language[]): Candidate[] {
  return [
    ...chart
      .listItems('ignored')
      .filter(
        (item) =>
          !chart.hasItemAt('rangeEnd', item.next) &&
          !startsInsideWeekday(item, chart) &&
          !startsWithMinutes(item, chart),
      )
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
