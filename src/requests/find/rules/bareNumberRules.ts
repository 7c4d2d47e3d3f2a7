import { isPossibleDate } from '../../days/expressions';
import type { Span } from '../../mentions';
import { spansOverlap } from '../candidates';
import { type Category, type Chart, type Item, startsWithDigit } from '../chart';
import { defineRule, type Rule } from './defineRule';
import { followsTimePreposition, isCount } from './numberRules';
import { createDateRange } from './rangeRules';

const DAY_CATEGORIES: Category[] = [
  'weekday',
  'pluralWeekday',
  'weekend',
  'date',
  'holiday',
  'movableHoliday',
  'dayOffset',
  'dayPairOffset',
  'lastOfMonth',
  'todayPart',
  'tomorrowPart',
  'frame',
];

/** A request needs a day, so doubtful readings count as days when it has no plain one. */
export function hasPlainDay(chart: Chart, besides?: Span): boolean {
  return DAY_CATEGORIES.some((category) =>
    chart
      .listItems(category)
      .some((item) => (!item.isWeak || category === 'weekday') && !(besides && spansOverlap(item, besides))),
  );
}

function listOtherHours(span: Span, chart: Chart): Item[] {
  return chart.listItems('hours').filter((hours) => !spansOverlap(hours, span));
}

export function hasOtherHours(span: Span, chart: Chart): boolean {
  return listOtherHours(span, chart).length > 0;
}

export function precedesHours({ next }: Item, chart: Chart): boolean {
  return chart
    .listOffsetsAfter(['of', 'timeCue', 'weakTimeCue'], next)
    .some((offset) => chart.hasItemAt('hours', offset));
}

export function mentionsAbsence(chart: Chart): boolean {
  return chart.listItems('absence').length > 0;
}

export function hasDayCue({ start }: Item, chart: Chart): boolean {
  return (
    chart.hasItemBefore('dayCue', start) &&
    !chart.hasItemBefore('timeCue', start) &&
    !chart.hasItemBefore('weakTimeCue', start)
  );
}

/** "de férias de 20 a 22": leave takes whole days, and its clause names no others. */
function followsLeave(from: Item, to: Item, chart: Chart): boolean {
  const { folded } = chart.text;
  const clauseEnd = to.end + folded.slice(to.end).search(/[,.;\n]|$/);
  const clause = { start: folded.slice(0, from.start).search(/[^,.;\n]*$/), end: clauseEnd };
  return (
    chart
      .listItems('leave')
      .some(({ end }) => end <= from.start && /^ (\p{L}+ )?$/u.test(folded.slice(end, from.start))) &&
    !DAY_CATEGORIES.some((category) => chart.listItems(category).some((day) => spansOverlap(day, clause)))
  );
}

function areDates(from: Item<number>, to: Item<number>, chart: Chart): boolean {
  // A range with a month has its own rule.
  if (chart.listItemsAt('date', to.start).some((date) => date.value.month !== undefined)) return false;
  if (chart.listItems('leave').length > 0 && followsLeave(from, to, chart)) return true;
  if (to.value > 24) {
    return mentionsAbsence(chart) || !hasPlainDay(chart) || !chart.hasItemAt('hours', from.start);
  }
  if (hasPlainDay(chart)) return false;
  const otherHours = listOtherHours({ start: from.start, end: to.end }, chart);
  // An absence has no hours.
  if (otherHours.length === 0) return mentionsAbsence(chart);
  // "de 4 a 8 das 6 às 2". The halves of a split shift would be written alike.
  const link = chart.text.folded.slice(from.end, to.start);
  return (
    link.trim() !== '-' && otherHours.every((hours) => hours.start > to.end && !hours.text.includes(link))
  );
}

/** "18, 19 and 22" */
function isInAscendingList({ start, next, value }: Item<number>, chart: Chart): boolean {
  const earlier = chart
    .listItemsBefore('and', start)
    .flatMap((link) => chart.listItemsBefore('number', link.start));
  const later = chart.listItemsAt('and', next).flatMap((link) => chart.listItemsAt('number', link.next));
  return earlier.some((other) => other.value < value) || later.some((other) => other.value > value);
}

/** After a date, the numbers of "кроме 23" and "para 27" are dates too. */
function continuesDates(number: Item<number>, chart: Chart): boolean {
  const hasCue =
    chart.hasItemBefore('except', number.start) ||
    (number.value > 24 && chart.hasItemBefore('dayCue', number.start));
  return (
    hasCue &&
    !isCount(number, chart) &&
    chart.listItems('date').some((date) => !date.isWeak && date.end < number.start)
  );
}

function isDate(number: Item<number>, chart: Chart): boolean {
  if (!startsWithDigit(number) || !isPossibleDate({ day: number.value })) return false;
  if (continuesDates(number, chart)) return true;
  if (hasPlainDay(chart)) return false;
  if (isInAscendingList(number, chart) && (mentionsAbsence(chart) || hasOtherHours(number, chart)))
    return true;
  // "17 с 7 до 14"
  if (
    number.value > 12 &&
    !chart.hasItemAt('hours', number.start) &&
    !chart.hasItemBefore('hours', number.next) &&
    precedesHours(number, chart)
  )
    return true;
  if (isCount(number, chart)) return false;
  if (
    chart
      .listItemsBefore('article', number.start)
      .some((article) => !article.isWeak && !chart.hasItemAt('clockPrefix', article.start))
  )
    return true;
  if (!mentionsAbsence(chart)) return hasDayCue(number, chart) && hasOtherHours(number, chart);
  return chart.hasItemBefore('dayCue', number.start) || chart.hasItemBefore('dayLink', number.start);
}

/** Numbers that look like times, read as dates where the rest of the request needs a day. */
export const BARE_NUMBER_RULES: readonly Rule[] = [
  // "off 12-15"
  defineRule(
    'day',
    ['number', 'dayLink', 'number'],
    ([from, , to], chart) =>
      areDates(from, to, chart) ? createDateRange({ day: from.value }, { day: to.value }) : null,
    { score: 0.6 },
  ),
  // "on the 22", "off until 20"
  defineRule(
    'day',
    ['number'],
    ([day], chart) => (isDate(day, chart) ? { kind: 'date', day: day.value } : null),
    { score: ([day], chart) => (isInAscendingList(day, chart) ? 0.1 : -0.2) },
  ),
];

/** Reads the bare numbers of "12, 13 and 14 March", "March 3, 4 and 5" and "с 20 на 22 марта" as dates. */
export function addListedDates(chart: Chart): void {
  function addDate(number: Item<number>): void {
    if (number.isWeak || chart.hasItemAt('date', number.start) || !isPossibleDate({ day: number.value })) {
      return;
    }
    chart.addItem('date', { ...number, value: { day: number.value }, score: -0.3 });
    // "samedi 18 et dimanche 19"
    for (const { start, value: weekday } of chart.listItemsBefore('weekday', number.start)) {
      chart.addItem('date', { ...number, start, value: { day: number.value, weekday }, score: -0.3 });
    }
  }
  function listNumbersBefore(link: Category, date: Item): Item<number>[] {
    return chart
      .listItemsBefore(link, date.start)
      .flatMap(({ start }) => chart.listItemsBefore('number', start));
  }
  function continuesList(number: Item, previous: Item): boolean {
    if (chart.hasItemAt('and', number.next)) return true;
    const startsHours =
      chart.hasItemAt('timeLink', number.next) && !chart.text.folded.startsWith(' - ', number.end);
    const isThirdItem =
      chart.hasItemBefore('comma', previous.start) && Boolean(chart.findItem('number', previous));
    // "3/12,13"
    const sharesMonth =
      /^\d\d?\/\d\d?,\d\d?$/.test(chart.text.folded.slice(previous.start, number.end)) &&
      chart.listItemsAt('time', number.start).every((time) => time.isWeak);
    return (isThirdItem || sharesMonth) && !startsHours;
  }

  // The loop also visits the dates that it adds.
  for (const date of chart.listItems('date')) {
    if (date.isWeak) continue;
    const earlier = listNumbersBefore('and', date).filter(
      (number) => number.value < date.value.day && !followsTimePreposition(number, chart),
    );
    const later = chart.listItemsAt('and', date.next).flatMap((link) => {
      const numbers = chart
        .listItemsAt('number', link.next)
        .filter((number) => number.value > date.value.day);
      // "on the 3rd, 12 guests" is no list.
      return link.text === ',' ? numbers.filter((number) => continuesList(number, date)) : numbers;
    });
    for (const number of [...earlier, ...later, ...listNumbersBefore('moveTo', date)]) addDate(number);
  }
}
