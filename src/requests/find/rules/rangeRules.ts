import {
  createWeekday,
  inheritFrame,
  isAscending,
  isBareDate,
  isPossibleDate,
  isWeekFrame,
  removeFrame,
} from '../../days/expressions';
import type { DayExpression, SpokenDate } from '../../mentions';
import type { Chart, Item } from '../chart';
import { cancelCoverage, defineLink, defineRule, defineUnion, type Rule } from './defineRule';
import { endsClause } from './endsClause';
import { followsTimePreposition } from './numberRules';

const ISO_DATE = /^\d{4}-\d\d-\d\d$/;

export function createRange(from: DayExpression, to: DayExpression): DayExpression | null {
  if (['repeat', 'range', 'list'].includes(from.kind) || to.kind === 'range') return null;
  // In "Next week - Monday" the week is a heading.
  if (isWeekFrame(from) && to.kind === 'weekday') return null;
  // "the 12th to the 15th of March".
  const start = to.kind === 'date' && isAscending(from, to) ? inheritFrame(from, to) : from;
  return { kind: 'range', from: start, to };
}

/** A week or month after the last day frames the first day too: "Thu-Sat next week", but not "周四到下周六". */
function joinDays(from: Item<DayExpression>, to: Item<DayExpression>, chart: Chart): DayExpression | null {
  const sharesFrame = !chart.hasItemAt('frame', to.start) && isAscending(from.value, to.value);
  return createRange(sharesFrame ? inheritFrame(from.value, to.value) : from.value, to.value);
}

/** A range of dates of which one end is a bare number, so that the other must show that it is no time. */
export function createDateRange(from: SpokenDate, to: SpokenDate): DayExpression | null {
  const crossesMonthEnd = from.day > 24 && from.month === undefined;
  if (!isPossibleDate(from) || !isPossibleDate(to) || (from.day >= to.day && !crossesMonthEnd)) return null;
  return createRange({ kind: 'date', ...from }, { kind: 'date', ...to });
}

function readNumberToDate(
  from: Item<number>,
  link: Item,
  to: Item<SpokenDate>,
  chart: Chart,
): DayExpression | null {
  // "the 12th to the 15th" may be a move, and its ends can stand as two mentions.
  const isDate = chart.hasItemAt('date', from.start) || chart.hasItemBefore('date', from.next);
  const mayBeMove = !from.isWeak && isDate && !chart.hasItemAt('dayRangeLink', link.start);
  // "7-4 until the 28th"
  const endsHours =
    !isDate &&
    chart.hasItemAt('through', link.start) &&
    chart.hasItemBefore('timeLink', from.start) &&
    chart.hasItemBefore('hours', from.next);
  return mayBeMove || endsHours ? null : createDateRange({ day: from.value }, to.value);
}

function readDateToNumber(
  from: Item<SpokenDate>,
  link: Item,
  to: Item<number>,
  chart: Chart,
): DayExpression | null {
  if (from.value.month === undefined && !chart.hasItemAt('datePrefix', from.start)) return null;
  if (chart.hasItemAt('duration', to.start) || chart.hasItemAt('length', to.start)) return null;
  // "5 March to 8 April"
  if (
    chart.hasItemBefore('month', from.next) &&
    chart.listItemsAt('date', to.start).some((date) => date.value.month !== undefined)
  )
    return null;
  // "April 2 - 10-6"
  const startsHours = link.text === '-' && from.end < link.start && chart.hasItemAt('timeLink', to.next);
  return startsHours ? null : createDateRange(from.value, { day: to.value });
}

/** Null unless `days` is a range inside one month that is named at its start. */
function addYearToRange(days: DayExpression, year: number): DayExpression | null {
  if (days.kind !== 'range' || days.from.kind !== 'date' || days.from.month === undefined) return null;
  return isBareDate(days.to) ? { ...days, from: { ...days.from, year } } : null;
}

function isFollowedByRangeEnd({ next }: Item, chart: Chart): boolean {
  return chart.listOffsetsAfter(['suffix'], next).some((offset) => chart.hasItemAt('rangeEnd', offset));
}

/** The "Monday" of "every Monday until March" starts no range. */
function endsRepeat({ next }: Item, chart: Chart): boolean {
  return chart.listItemsBefore('day', next).some((day) => day.value.kind === 'repeat');
}

function fitsFrame(days: DayExpression, frame: DayExpression): boolean {
  if (days.kind === 'repeat' || days.kind === 'list') return true;
  if (days.kind === 'range') {
    return fitsFrame(days.from, frame) && isAscending(days.from, days.to) && days.to.kind !== 'within';
  }
  if (isWeekFrame(frame)) return (days.kind === 'weekday' || days.kind === 'weekend') && !days.modifier;
  if (frame.kind === 'period' && frame.unit === 'year') return days.kind === 'date' && !isBareDate(days);
  return frame.kind === 'period' && isBareDate(days);
}

function createWithin(days: DayExpression, frame: DayExpression): DayExpression | null {
  return fitsFrame(days, frame) ? { kind: 'within', days, frame } : null;
}

export const DAY_LINK_RULES: readonly Rule[] = [
  defineLink('dayRangeLink', ['dash', 'through', 'dayTo']),
  defineLink('dayLink', ['dayRangeLink', 'to']),
];

const WITHIN_RULES: readonly Rule[] = [
  // "Friday next week", "the 3rd of next month", "every Monday in March"
  defineRule(
    'day',
    ['day', 'of?', 'article?', 'frame'],
    ([days, , , frame]) => createWithin(days.value, frame.value),
    { score: 0.1 },
  ),
  // "next week on Friday", "来週の金曜"
  defineRule(
    'day',
    ['frame', 'possessive?', 'on?', 'article?', 'day'],
    ([frame, , , , days]) => createWithin(days.value, frame.value),
    { score: 0.1 },
  ),
];

function createWithinNthWeek(day: DayExpression, week: DayExpression): DayExpression | null {
  return week.kind === 'nth' && week.unit === 'week' ? { kind: 'within', days: day, frame: week } : null;
}

export const RANGE_RULES: readonly Rule[] = [
  ...WITHIN_RULES,
  // "Tuesday in the first week of March", "3月第1週の火曜"
  defineRule('day', ['weeklyDay', 'of', 'article?', 'day'], ([day, , , week]) =>
    createWithinNthWeek(day.value, week.value),
  ),
  defineRule('day', ['day', 'possessive?', 'weeklyDay'], ([week, , day]) =>
    createWithinNthWeek(day.value, week.value),
  ),
  defineRule(
    'day',
    ['number', 'of', 'article?', 'frame'],
    ([day, link, , frame], chart) =>
      link.isWeak || followsTimePreposition(day, chart) || day.value > 31
        ? null
        : createWithin({ kind: 'date', day: day.value }, frame.value),
    { score: ([, link]) => cancelCoverage(link) },
  ),
  // "18 to 20 of next month"
  defineRule(
    'day',
    ['number', 'dayLink', 'number', 'of', 'article?', 'frame'],
    ([from, , to, link, , frame]) => {
      const range = !link.isWeak && createDateRange({ day: from.value }, { day: to.value });
      return range && !isWeekFrame(frame.value) ? createWithin(range, frame.value) : null;
    },
    { score: 0.3 },
  ),
  // "3 الشهر الجاي"
  defineRule('day', ['number', 'frame'], ([day, frame], chart) =>
    chart.hasItemAt('dateSuffix', frame.start) && chart.hasItemAt('date', day.start)
      ? createWithin({ kind: 'date', day: day.value }, frame.value)
      : null,
  ),
  // "Mon-Thu". "Monday to Thursday" may be a move, so it stays two days unless a closing word follows.
  defineRule('day', ['day', 'dayRangeLink', 'article?', 'day'], ([from, , , to], chart) =>
    endsRepeat(from, chart) ? null : joinDays(from, to, chart),
  ),
  defineRule('day', ['day', 'to', 'article?', 'day'], ([from, , , to], chart) =>
    isFollowedByRangeEnd(to, chart) && !endsRepeat(from, chart) ? joinDays(from, to, chart) : null,
  ),
  defineRule('day', ['day', 'and', 'article?', 'day'], ([from, , , to], chart) => joinDays(from, to, chart), {
    precededBy: 'between',
  }),
  defineRule('day', ['day', 'and', 'day'], ([from, , to], chart) => joinDays(from, to, chart), {
    followedBy: 'trailingBetween',
  }),
  // "this week and next", "esta semana y la próxima"
  defineRule('day', ['frame', 'and', 'article?', 'next'], ([{ value: frame }, , , word], chart) =>
    frame.kind === 'period' && frame.offset === 0 && endsClause(word, chart)
      ? createRange(frame, { ...frame, offset: 1 })
      : null,
  ),
  // The ISO 8601 interval "2027-02-03/2027-02-05"
  defineRule('day', ['day', 'slash', 'day'], ([from, , to]) =>
    ISO_DATE.test(from.text) && ISO_DATE.test(to.text) && from.end + 1 === to.start
      ? createRange(from.value, to.value)
      : null,
  ),
  // "周一到五"
  defineRule(
    'day',
    ['day', 'dayRangeLink', 'weekdayNumeral'],
    ([from, , to]) =>
      removeFrame(from.value).kind === 'weekday' ? createRange(from.value, createWeekday(to.value)) : null,
    { score: -0.8 },
  ),
  // "12 to 15 March", "April 2-10", "с 12 по 15", "12.-15."
  defineRule(
    'day',
    ['dayNumber', 'dayLink', 'article?', 'date'],
    ([from, link, , to], chart) => readNumberToDate(from, link, to, chart),
    { score: 0.25 },
  ),
  // "du vendredi 5 au lundi 8 mars", "Fri 5 - Mon 8"
  defineRule(
    'day',
    ['weekday', 'comma?', 'number', 'dayLink', 'article?', 'date'],
    ([weekday, , from, link, , { value: to }], chart) =>
      to.weekday === undefined ||
      (to.month === undefined &&
        !(chart.hasItemAt('dayRangeLink', link.start) && chart.hasItemAt('date', weekday.start)))
        ? null
        : createDateRange({ day: from.value, weekday: weekday.value }, to),
    { score: 0.25 },
  ),
  defineRule(
    'day',
    ['date', 'dayLink', 'number'],
    ([from, link, to], chart) => readDateToNumber(from, link, to, chart),
    { score: 0.3 },
  ),
  defineRule(
    'day',
    ['dayNumber', 'dayTo', 'dayNumber'],
    ([from, , to]) => createDateRange({ day: from.value }, { day: to.value }),
    { score: ([, link]) => 1 + cancelCoverage(link) },
  ),
  defineRule('day', ['dottedNumber', 'dayRangeLink', 'dottedNumber'], ([from, , to]) =>
    createDateRange({ day: from.value }, { day: to.value }),
  ),
  // "Feb 1st through 3rd, 2027"
  defineRule('day', ['day', 'comma?', 'of?', 'year'], ([days, , , year]) =>
    addYearToRange(days.value, year.value),
  ),
  // "February 8 and 9, 2028"
  defineRule(
    'day',
    ['date', 'and', 'dayNumber', 'comma?', 'year'],
    ([{ value: first }, , second, , year]) => {
      if (first.month === undefined || second.value <= first.day) return null;
      const dates = [first.day, second.value].map((day) => ({ day, month: first.month, year: year.value }));
      return { kind: 'list', items: dates.map((date) => ({ kind: 'date', ...date })) };
    },
  ),

  // A second pass frames the ranges: "Mon-Thu next week".
  ...WITHIN_RULES,
  defineUnion('day', ['frame']),
];
