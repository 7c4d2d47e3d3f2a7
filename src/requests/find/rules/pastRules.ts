import { findDate } from '../../days/calendar';
import type { SpokenDate, SpokenTime } from '../../mentions';
import type { Chart, Item } from '../chart';
import { defineRule, type Rule } from './defineRule';

const QUARTER_HOUR_MINUTES = 15;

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

/** A request cannot change the past, so past days are no mentions. */
export const PAST_RULES: readonly Rule[] = [
  defineRule('pastFrame', ['previous', 'periodUnit'], () => true),
  defineRule('pastFrame', ['periodUnit', 'trailingPrevious'], () => true),
  defineRule('ignored', ['previous', 'weeklyDay'], ([, day], chart) =>
    chart.hasItemAt('frame', day.next) ? null : true,
  ),
  defineRule('ignored', ['weeklyDay', 'trailingPrevious'], () => true),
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
