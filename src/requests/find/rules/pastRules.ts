import { findDate } from '../../days/calendar';
import type { SpokenDate, SpokenTime } from '../../mentions';
import type { Chart, Item } from '../chart';
import { sliceOriginal } from '../splitText';
import { defineRule, type Rule } from './defineRule';

const QUARTER_HOUR_MINUTES = 15;
const CLAUSE_HEAD = /^[^,.;!?\n]*/;
const CLAUSE_TAIL = /[^,.;!?\n]*$/;
/** A Chinese word for a completed action, shortly after a day. */
const PAST_ASPECT = /^.{0,6}([过過已]|加班)/;

function isTodayOrEarlier(date: SpokenDate, { today }: Chart): boolean {
  const isoDate = date.month !== undefined && findDate(date, today);
  return Boolean(isoDate && isoDate <= today);
}

/** "Sent: 2 March 2027 08:14". A shift starts at a round time, and a message is rarely sent at one. */
function isTimestamp(date: Item<SpokenDate>, time: Item<SpokenTime>, chart: Chart): boolean {
  const { minute } = time.value;
  if (minute % QUARTER_HOUR_MINUTES === 0 || !time.text.includes(':')) return false;
  const endsLine = chart.text.folded[time.next] === '\n';
  const isExact = date.value.year !== undefined && minute % 5 !== 0 && !chart.hasItemAt('hours', time.start);
  return (endsLine || isExact) && isTodayOrEarlier(date.value, chart);
}

/** The line with only a date that a chat export puts above the timestamp of that day's first message. */
function isChatDate({ value, next }: Item<SpokenDate>, chart: Chart): boolean {
  return (
    value.year !== undefined &&
    chart.text.folded[next] === '\n' &&
    chart.listItemsAt('ignored', next + 1).some((timestamp) => timestamp.text.includes(':')) &&
    isTodayOrEarlier(value, chart)
  );
}

/** The French "passe" of "son mardi passe au jeudi" (moves) folds to the same letters as "passé" (last). */
function isMoveVerb(word: Item, chart: Chart): boolean {
  return (
    sliceOriginal(chart.text, word).toLowerCase() === 'passe' &&
    (chart.hasItemAt('to', word.next) || chart.hasItemAt('of', word.next))
  );
}

/** The 上 of "替他上周五", "改上周五" and "上周五9点到5点" means "to work" and not "last". */
function isWorkVerb(word: Item, day: Item, chart: Chart): boolean {
  const { folded } = chart.text;
  const clauseStart = folded.slice(0, word.start).search(CLAUSE_TAIL);
  const restOfClause = CLAUSE_HEAD.exec(folded.slice(day.end))?.[0] ?? '';
  if (PAST_ASPECT.test(restOfClause)) return false;
  const followsSubject = clauseStart < word.start;
  return (
    chart.hasItemBefore('workVerbCue', word.start) ||
    chart.listItems('coverVerb').some(({ start }) => start >= clauseStart && start < word.start) ||
    (followsSubject &&
      (restOfClause.endsWith('班') ||
        chart.hasItemAt('weekday', day.next) ||
        chart
          .listOffsetsAfter(['possessive', 'comma'], day.next)
          .some((offset) => chart.hasItemAt('hours', offset))))
  );
}

/** A request cannot change the past, so past days are no mentions. */
export const PAST_RULES: readonly Rule[] = [
  defineRule('pastFrame', ['previous', 'periodUnit'], () => true),
  defineRule('pastFrame', ['periodUnit', 'trailingPrevious'], () => true),
  defineRule('ignored', ['previous', 'weeklyDay'], ([, day], chart) =>
    chart.hasItemAt('frame', day.next) ? null : true,
  ),
  defineRule('ignored', ['weeklyDay', 'trailingPrevious'], ([, word], chart) =>
    isMoveVerb(word, chart) ? null : true,
  ),
  // "上周六"
  defineRule('ignored', ['previousOrWork', 'weeklyDay'], ([word, day], chart) =>
    day.isWeak || word.end < day.start || isWorkVerb(word, day, chart) ? null : true,
  ),
  defineRule('ignored', ['pastFrame', 'possessive?', 'weekday'], () => true),
  defineRule('ignored', ['weekday', 'of?', 'article?', 'pastFrame'], () => true),
  defineRule('ignored', ['date', 'of?', 'article?', 'pastFrame'], () => true),
  defineRule('ignored', ['ago', 'duration'], () => true),
  defineRule('ignored', ['duration', 'trailingAgo'], () => true),
  defineRule('ignored', ['date', 'comma?', 'timeCue?', 'time'], ([date, , , time], chart) =>
    isTimestamp(date, time, chart) ? true : null,
  ),
  defineRule('ignored', ['date'], ([date], chart) => (isChatDate(date, chart) ? true : null)),
];
