import { addDays, getWeekday } from '../../../schedule/dates';
import type { Weekday } from '../../../schedule/types';
import { findDate } from '../../days/calendar';
import type { SpokenDate } from '../../mentions';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { checkDate } from './dateRules';
import { cancelCoverage, defineRule, type Rule } from './defineRule';
import { isCount } from './numberRules';

/** In "Saturday 3 people are off" the number is no date. It is one when a coming 3rd is a Saturday. */
export function isComingDate(day: number, weekday: Weekday, { today }: Chart): boolean {
  const first = findDate({ day }, today);
  const second = first && day > 12 && findDate({ day }, addDays(first, 1));
  return [first, second].some((date) => date && getWeekday(date) === weekday);
}

function readWeekdayAndNumber(weekday: Item<Weekday>, number: Item<number>, chart: Chart): SpokenDate | null {
  const date = checkDate({ day: number.value, weekday: weekday.value });
  if (!date || number.isWeak || weekday.end === number.start || chart.hasItemAt('suffix', number.next)) {
    return null;
  }
  if (weekday.isWeak && chart.hasItemAt('hours', number.start)) return null;
  const isWholeText = weekday.start === 0 && number.next >= chart.text.folded.length;
  const hasDateCue = chart.hasItemBefore('dateCue', weekday.start);
  return isWholeText ||
    (hasDateCue && !isCount(number, chart)) ||
    isComingDate(date.day, weekday.value, chart)
    ? date
    : null;
}

/** In "Saturday, 2nd attempt" the ordinal is no date, unless the calendar agrees. */
function addWeekday(date: Item<SpokenDate>, weekday: Weekday, chart: Chart): SpokenDate | null {
  const { day, month } = date.value;
  const isDoubtful = month === undefined && day <= 3 && chart.text.wordAt[date.next] !== undefined;
  return isDoubtful && !isComingDate(day, weekday, chart) ? null : { ...date.value, weekday };
}

function isWeekdayInitial({ start, end, next }: Item, chart: Chart): boolean {
  const { folded, wordAt } = chart.text;
  if (/['\d]/.test(folded.charAt(start - 1))) return false;
  const isInRange =
    (/[-/]/.test(folded.charAt(end)) && chart.hasItemAt('weekdayInitial', end + 1)) ||
    (/[-/]/.test(folded.charAt(start - 1)) && chart.hasItemBefore('weekdayInitial', start - 1));
  // "L, X y V"
  const isInList =
    chart.listItemsAt('and', next).some((link) => chart.hasItemAt('weekdayInitial', link.next)) ||
    chart.listItemsBefore('and', start).some((link) => chart.hasItemBefore('weekdayInitial', link.start));
  const standsOut = wordAt[start]?.isCapitalized === true || folded[start - 1] === '\n';
  return isInRange || (standsOut && (isInList || chart.hasItemAt('hours', next)));
}

/** Weekdays, and the dates that are said with one. */
export const WEEKDAY_RULES: readonly Rule[] = [
  defineRule('weekday', ['dayPrefix', 'weekday'], ([, weekday]) => weekday.value, { score: 0.1 }),
  // "M-F", "W 12-8"
  defineRule(
    'weekday',
    ['weekdayInitial'],
    ([initial], chart) => (isWeekdayInitial(initial, chart) ? initial.value : null),
    { isWeak: true },
  ),

  // "Friday the 14th", "Freitag, den 14.", "3月14日(金)", "14 Mart Cuma"
  defineRule('date', ['weekday', 'comma?', 'article?', 'date'], ([weekday, , , date], chart) =>
    addWeekday(date, weekday.value, chart),
  ),
  // "Friday - 15 January" is one day when the calendar agrees, and otherwise a range.
  defineRule(
    'date',
    ['weekday', 'dash', 'date'],
    ([weekday, , { value }], { today }) => {
      const date = findDate(value, today);
      return date && getWeekday(date) === weekday.value ? { ...value, weekday: weekday.value } : null;
    },
    { score: 0.1 },
  ),
  defineRule('date', ['weekday', 'openBracket', 'date', 'closeBracket'], ([weekday, , date]) => ({
    ...date.value,
    weekday: weekday.value,
  })),
  defineRule(
    'date',
    ['number', 'openBracket', 'weekday', 'closeBracket'],
    ([day, , weekday]) => checkDate({ day: day.value, weekday: weekday.value }),
    { score: -2 },
  ),
  defineRule('date', ['date', 'openBracket', 'weekday', 'closeBracket'], ([date, , weekday]) => ({
    ...date.value,
    weekday: weekday.value,
  })),
  defineRule(
    'date',
    ['date', 'possessive?', 'weekday'],
    ([date, , weekday], chart) =>
      date.isWeak || date.value.weekday !== undefined ? null : addWeekday(date, weekday.value, chart),
    { score: -0.1 },
  ),
  defineRule(
    'date',
    ['weekday', 'number'],
    ([weekday, number], chart) => readWeekdayAndNumber(weekday, number, chart),
    { score: ([, number]) => 0.3 + cancelCoverage(number) },
  ),
  // "domingo, 17"
  defineRule(
    'date',
    ['weekday', 'comma', 'number'],
    ([weekday, , number], chart) =>
      isComingDate(number.value, weekday.value, chart) &&
      !chart.hasItemAt('weekday', number.next) &&
      !isCount(number, chart) &&
      !chart.hasItemAt('hours', number.start)
        ? readWeekdayAndNumber(weekday, number, chart)
        : null,
    { score: ([, comma, number]) => 0.3 + cancelCoverage(comma) + cancelCoverage(number) },
  ),
  // "Friday the 15"
  defineRule(
    'date',
    ['weekday', 'article', 'number'],
    ([weekday, article, number], chart) =>
      article.isWeak ||
      !startsWithDigit(number) ||
      chart.hasItemAt('clockPrefix', article.start) ||
      chart.hasItemAt('date', number.start)
        ? null
        : readWeekdayAndNumber(weekday, number, chart),
    { score: ([, article]) => cancelCoverage(article) },
  ),
  defineRule('date', ['weekday', 'comma?', 'dottedNumber'], ([weekday, , number], chart) =>
    readWeekdayAndNumber(weekday, number, chart),
  ),
  // "next Friday the 14th"
  defineRule('date', ['next', 'date'], ([, date]) => (date.isWeak ? null : date.value)),
  defineRule('date', ['this', 'date'], ([, date]) => (date.isWeak ? null : date.value)),
];
