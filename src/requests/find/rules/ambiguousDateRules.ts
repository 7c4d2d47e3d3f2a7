import { countDaysBetween } from '../../../schedule/dates';
import { findDate, MAX_MONTH_LENGTH, MONTHS_PER_YEAR } from '../../days/calendar';
import { checkDate } from '../../days/expressions';
import type { DayExpression, Span, SpokenDate } from '../../mentions';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { hasDayCue, hasOtherHours, hasPlainDay, mentionsAbsence, precedesHours } from './bareNumberRules';
import { defineRule, type Rule } from './defineRule';
import { isCount } from './numberRules';
import { addMatchingWeekday } from './weekdayRules';

const DOTTED_PAIR = /^\d+\.\d+$/;
/** Two dates with this score outweigh the hours that cover them and their connector. */
const LINKED_DATE_SCORE = 1.5;

function createDate(date: SpokenDate): DayExpression {
  return { kind: 'date', ...date };
}

/** True when the request has an absence or hours outside `span`, but no day for them. */
function needsDay(span: Span, chart: Chart): boolean {
  return !hasPlainDay(chart, span) && (mentionsAbsence(chart) || hasOtherHours(span, chart));
}

function followsDateCue({ start }: Item, chart: Chart): boolean {
  return chart.hasItemBefore('dateCue', start) && !chart.hasItemBefore('timeCue', start);
}

function isDateRatherThanClock(date: Item, chart: Chart): boolean {
  if (!DOTTED_PAIR.test(date.text) || !chart.findItem('clock', date)) return false;
  if (followsDateCue(date, chart) || chart.hasItemAt('trailingDateCue', date.next)) return true;
  return !chart.hasItemBefore('timeCue', date.start) && needsDay(date, chart);
}

function readSpokenNumericDate(
  day: Item<SpokenDate>,
  month: Item<number>,
  chart: Chart,
): DayExpression | null {
  const date = day.value.month === undefined && checkDate({ ...day.value, month: month.value });
  // The French "sept" and the Portuguese "dez" are month names as well as numbers.
  const isSpelt = !/\d/.test(day.text + month.text) && !chart.findItem('month', month);
  return date && isSpelt && !isCount(month, chart) && needsDay({ start: day.start, end: month.end }, chart)
    ? createDate(date)
    : null;
}

function readDateRange(from: Item<SpokenDate>, to: Item<SpokenDate>, chart: Chart): DayExpression | null {
  const span = { start: from.start, end: to.end };
  const first = findDate(from.value, chart.today);
  const last = first && findDate(to.value, first);
  if (!first || !last || countDaysBetween(first, last) > MAX_MONTH_LENGTH) return null;
  return needsDay(span, chart) || (followsDateCue(from, chart) && !hasPlainDay(chart, span))
    ? { kind: 'range', from: createDate(from.value), to: createDate(to.value) }
    : null;
}

/** Adds "15.10-21.10" as a range, and "del 15.10 al 21.10", which may be a move, as two days. */
function addLinkedDates(chart: Chart): void {
  const pairs = [
    ...chart.listItems('dashedDate'),
    ...chart.listItems('date').filter((date) => DOTTED_PAIR.test(date.text)),
  ];
  for (const from of pairs) {
    for (const link of chart.listItemsAt('dayLink', from.next)) {
      const to = pairs.find(({ start }) => start === link.next);
      const range = to && readDateRange(from, to, chart);
      if (!to || !range) continue;
      if (chart.findItem('dayRangeLink', link)) {
        chart.addItem('day', { ...to, start: from.start, value: range, score: 2 * LINKED_DATE_SCORE });
      } else {
        for (const date of [from, to]) {
          chart.addItem('day', { ...date, value: createDate(date.value), score: LINKED_DATE_SCORE });
        }
      }
    }
  }
}

/** Numeric dates that also read as a time or as hours, and are dates where their context needs one. */
export const AMBIGUOUS_DATE_RULES: readonly Rule[] = [
  // "off 18.10"
  defineRule(
    'day',
    ['date'],
    ([date], chart) => (isDateRatherThanClock(date, chart) ? createDate(date.value) : null),
    { score: 1 },
  ),
  // "01-20 9-5"
  defineRule(
    'day',
    ['dashedDate'],
    ([date], chart) => {
      const looksLikeDate =
        /\b0/.test(date.text) ||
        (date.value.day > MONTHS_PER_YEAR && chart.hasItemAt('trailingDateCue', date.next)) ||
        (hasDayCue(date, chart) && !chart.hasItemBefore('absence', date.start));
      return looksLikeDate && needsDay(date, chart) ? createDate(date.value) : null;
    },
    { score: 0.7 },
  ),
  // "يوم 12-8". "Dia 8-12" is a range.
  defineRule('day', ['datePrefix', 'dashedDate'], ([prefix, date], chart) =>
    !chart.findItem('day', { start: prefix.start, end: date.end }) &&
    !chart.hasItemBefore('everyDay', date.start) &&
    needsDay(date, chart)
      ? createDate(date.value)
      : null,
  ),
  // "الخميس 18-11 من 8 إلى 16"
  defineRule(
    'day',
    ['weekday', 'dashedDate'],
    ([weekday, pair], chart) => {
      const date = addMatchingWeekday(pair, weekday.value, chart);
      return date && parseInt(pair.text, 10) > MONTHS_PER_YEAR && precedesHours(pair, chart)
        ? createDate(date)
        : null;
    },
    { score: 0.7 },
  ),
  // "يوم أربعتاشر تلاتة", "le quatorze zéro trois", "четырнадцатого третьего"
  ...(['number', 'ordinal'] as const).map((category) =>
    defineRule(
      'day',
      ['date', 'number?', category],
      ([date, zero, month], chart) =>
        (zero ? zero.value === 0 : date.value.day > MONTHS_PER_YEAR)
          ? readSpokenNumericDate(date, month, chart)
          : null,
      { score: 0.5 },
    ),
  ),
  // "em 13 do 2"
  defineRule('day', ['number', 'monthNumberLink', 'number'], ([day, , month], chart) => {
    const date = hasDayCue(day, chart) && checkDate({ day: day.value, month: month.value });
    return date && !isCount(month, chart) ? createDate(date) : null;
  }),
  // "February, 13"
  defineRule('day', ['month', 'comma', 'number'], ([month, , day], chart) => {
    const date = !month.isWeak && checkDate({ day: day.value, month: month.value });
    const isOtherNumber =
      !startsWithDigit(day) ||
      isCount(day, chart) ||
      chart.hasItemAt('timeLink', day.next) ||
      chart.hasItemBefore('date', month.next);
    return date && !isOtherNumber && chart.hasItemBefore('on', month.start) ? createDate(date) : null;
  }),
  // "14 في مارس"
  defineRule('day', ['number', 'of', 'month'], ([day, link, month], chart) => {
    const date = link.isWeak && !month.isWeak && checkDate({ day: day.value, month: month.value });
    const isTime = chart.hasItemBefore('timeCue', day.start) || chart.hasItemBefore('timeLink', day.start);
    return date && startsWithDigit(day) && !isTime && needsDay({ start: day.start, end: month.end }, chart)
      ? createDate(date)
      : null;
  }),
  addLinkedDates,
];
