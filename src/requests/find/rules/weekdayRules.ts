import { addDays, getWeekday } from '../../../schedule/dates';
import type { Weekday } from '../../../schedule/types';
import { findDate } from '../../days/calendar';
import { checkDate } from '../../days/expressions';
import type { SpokenDate } from '../../mentions';
import { type Category, type Chart, type Item, startsWithDigit } from '../chart';
import { cancelCoverage, defineRule, type Rule } from './defineRule';
import { isCount } from './numberRules';

/** A number after one of these belongs to it, and not to a weekday that follows. */
const NUMBER_OWNERS: Category[] = [
  'timeLink',
  'timeCue',
  'weakTimeCue',
  'clockPrefix',
  'lengthCue',
  'time',
  'label',
  'weekday',
];

/** In "Saturday 3 people are off" the number is no date. It is one when a coming 3rd is a Saturday. */
export function isComingDate(day: number, weekday: Weekday, { today }: Chart): boolean {
  const first = findDate({ day }, today);
  const second = first && day > 12 && findDate({ day }, addDays(first, 1));
  return [first, second].some((date) => date && getWeekday(date) === weekday);
}

/** "Sábado 14" alone on its line, or before a colon. */
function isHeading(weekday: Item, number: Item, { text: { folded } }: Chart): boolean {
  const lineStart = folded.lastIndexOf('\n', weekday.start) + 1;
  return (
    !/[\p{L}\d]/u.test(folded.slice(lineStart, weekday.start)) &&
    /^\*?(\n|:(?!\d)|$)/.test(folded.slice(number.next))
  );
}

/** The 29 of "samedi 29", and the 12 of "mié 12 9h-17h". */
function cannotBeTime(number: Item<number>, chart: Chart): boolean {
  if (!startsWithDigit(number)) return false;
  return (
    (number.value > 24 && !isCount(number, chart)) ||
    chart.listItemsAt('hours', number.next).some((hours) => /^\d.*-/.test(hours.text))
  );
}

function readWeekdayAndNumber(weekday: Item<Weekday>, number: Item<number>, chart: Chart): SpokenDate | null {
  const date = checkDate({ day: number.value, weekday: weekday.value });
  if (!date || number.isWeak || weekday.end === number.start || chart.hasItemAt('suffix', number.next)) {
    return null;
  }
  if (weekday.isWeak && chart.hasItemAt('hours', number.start)) return null;
  const hasDateCue = chart.hasItemBefore('dateCue', weekday.start);
  return isHeading(weekday, number, chart) ||
    cannotBeTime(number, chart) ||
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

/** Null unless the calendar has `date` on `weekday`. */
export function addMatchingWeekday(
  { value }: Item<SpokenDate>,
  weekday: Weekday,
  { today }: Chart,
): SpokenDate | null {
  const date = value.weekday === undefined && findDate(value, today);
  return date && getWeekday(date) === weekday ? { ...value, weekday } : null;
}

/** "21.05" is a date rather than a time beside the weekday that it falls on. */
function scoreWeekdayMatch(date: Item<SpokenDate>, weekday: Weekday, chart: Chart): number {
  return chart.findItem('clock', date) && addMatchingWeekday(date, weekday, chart) ? 0.5 : 0;
}

/** The 월 of 십일월 (November) is no Monday. */
function endsMonthName({ start, next }: Item, chart: Chart): boolean {
  return chart.listItemsBefore('month', next).some((month) => month.start < start && !month.isWeak);
}

/** The 월 of 월차 (a day of leave) is no Monday. */
function startsOtherWord({ isWeak, start, end }: Item, chart: Chart): boolean {
  return (
    isWeak &&
    chart.text.wordAt[start]?.end !== end &&
    !chart.hasItemAt('trailingWeekdayCue', end) &&
    !chart.hasItemAt('timeLink', end) &&
    !chart.hasItemAt('rangeEnd', end)
  );
}

/** "lu 7-15 | ma 7-15": another abbreviation of two letters stands before hours too. */
function isInRowOfInitials(initial: string, chart: Chart): boolean {
  return (
    initial.length === 2 &&
    chart
      .listItems('weekdayInitial')
      .some(({ text, next }) => text.length === 2 && text !== initial && chart.hasItemAt('hours', next))
  );
}

function isWeekdayInitial({ start, end, next, text }: Item, chart: Chart): boolean {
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
  const headsHours = chart.hasItemAt('hours', next);
  return (
    isInRange || (standsOut && (isInList || headsHours)) || (headsHours && isInRowOfInitials(text, chart))
  );
}

/** "X libre" in a list whose other lines start like "J 15-23". */
function continuesInitials(initial: Item, chart: Chart): boolean {
  const startsEntry = ({ start }: Item): boolean =>
    /(\n|[,|] )$/.test(chart.text.folded.slice(Math.max(0, start - 2), start));
  return (
    startsEntry(initial) &&
    chart.text.folded[initial.end] === ' ' &&
    (chart.text.folded[initial.start - 1] === '\n' ||
      chart.text.wordAt[initial.start]?.isCapitalized === true) &&
    !chart.hasItemAt('weekday', initial.start) &&
    chart.listItems('weekday').some((other) => other.text.length <= 2 && startsEntry(other))
  );
}

/** Weekdays, and the dates that are said with one. */
export const WEEKDAY_RULES: readonly Rule[] = [
  defineRule(
    'weekday',
    ['dayPrefix', 'weekday'],
    ([prefix, weekday]) => (prefix.isWeak ? null : weekday.value),
    { score: 0.1 },
  ),
  // "M-F", "W 12-8"
  defineRule(
    'weekday',
    ['weekdayInitial'],
    ([initial], chart) => (isWeekdayInitial(initial, chart) ? initial.value : null),
    { isWeak: true },
  ),
  defineRule(
    'weekday',
    ['weekdayInitial'],
    ([initial], chart) => (continuesInitials(initial, chart) ? initial.value : null),
    { isWeak: true },
  ),

  // "Friday the 14th", "Freitag, den 14.", "3月14日(金)", "14 Mart Cuma"
  defineRule(
    'date',
    ['weekday', 'comma?', 'article?', 'date'],
    ([weekday, , , date], chart) =>
      endsMonthName(weekday, chart) ? null : addWeekday(date, weekday.value, chart),
    { score: ([weekday, , , date], chart) => scoreWeekdayMatch(date, weekday.value, chart) },
  ),
  // "Friday - 15 January" is one day when the calendar agrees, and otherwise a range.
  ...(['dash', 'possessive', 'on'] as const).map((link) =>
    defineRule(
      'date',
      ['weekday', link, 'date'],
      ([weekday, , date], chart) => addMatchingWeekday(date, weekday.value, chart),
      { score: 0.1 },
    ),
  ),
  // "15 January, Friday", "15 января, в пятницу"
  ...(['comma', 'dash'] as const).map((link) =>
    defineRule(
      'date',
      ['date', link, 'on?', 'weekday'],
      ([date, , , weekday], chart) =>
        date.value.month === undefined ||
        chart.hasItemAt('date', weekday.start) ||
        startsOtherWord(weekday, chart)
          ? null
          : addMatchingWeekday(date, weekday.value, chart),
      { score: 0.1 },
    ),
  ),
  // "sexta (15)"
  defineRule('date', ['weekday', 'openBracket', 'number', 'closeBracket'], ([weekday, , day], chart) =>
    isComingDate(day.value, weekday.value, chart) ? { day: day.value, weekday: weekday.value } : null,
  ),
  defineRule('date', ['weekday', 'openBracket', 'date', 'closeBracket'], ([weekday, , date]) => ({
    ...date.value,
    weekday: weekday.value,
  })),
  defineRule(
    'date',
    ['number', 'dot?', 'openBracket', 'weekday', 'closeBracket'],
    ([day, , , weekday]) => checkDate({ day: day.value, weekday: weekday.value }),
    { score: -2 },
  ),
  defineRule(
    'date',
    ['date', 'openBracket', 'weekday', 'holidayMark?', 'closeBracket'],
    ([date, , weekday]) => ({
      ...date.value,
      weekday: weekday.value,
    }),
  ),
  // "3/14(日)" in Chinese
  defineRule('date', ['date', 'openBracket', 'weekdayNumeral', 'closeBracket'], ([date, , weekday]) => ({
    ...date.value,
    weekday: weekday.value,
  })),
  defineRule(
    'date',
    ['date', 'possessive?', 'weekday'],
    ([date, , weekday], chart) =>
      date.isWeak || date.value.weekday !== undefined || startsOtherWord(weekday, chart)
        ? null
        : addWeekday(date, weekday.value, chart),
    { score: ([date, , weekday], chart) => scoreWeekdayMatch(date, weekday.value, chart) - 0.1 },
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
  // "22 Pazartesi"
  defineRule('date', ['number', 'weekday'], ([number, weekday], chart) =>
    number.value > 12 &&
    !weekday.isWeak &&
    !chart.hasItemAt('date', weekday.start) &&
    !NUMBER_OWNERS.some((category) => chart.hasItemBefore(category, number.start)) &&
    isComingDate(number.value, weekday.value, chart)
      ? { day: number.value, weekday: weekday.value }
      : null,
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
