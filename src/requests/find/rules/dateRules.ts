import { addDays, getWeekday } from '../../../schedule/dates';
import type { Weekday } from '../../../schedule/types';
import { findDate } from '../../days/calendar';
import { isPossibleDate } from '../../days/expressions';
import type { Span, SpokenDate } from '../../mentions';
import { spansOverlap } from '../candidates';
import { type Category, type Chart, type Item, startsWithDigit } from '../chart';
import { cancelCoverage, defineRule, defineUnion, type Rule } from './defineRule';
import { isCount } from './numberRules';

const DAY_CATEGORIES: Category[] = [
  'weekday',
  'pluralWeekday',
  'weekend',
  'date',
  'holiday',
  'dayOffset',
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

function checkDate(date: SpokenDate): SpokenDate | null {
  return isPossibleDate(date) ? date : null;
}

function addYear(date: SpokenDate, year: number): SpokenDate | null {
  return date.month !== undefined && date.year === undefined ? { ...date, year } : null;
}

/** In "Saturday 3 people are off" the number is no date. It is one when a coming 3rd is a Saturday. */
export function isComingDate(day: number, weekday: Weekday, { today }: Chart): boolean {
  const first = findDate({ day }, today);
  const second = first && day > 12 && findDate({ day }, addDays(first, 1));
  return [first, second].some((date) => date && getWeekday(date) === weekday);
}

function readWeekdayAndNumber(weekday: Item<Weekday>, number: Item<number>, chart: Chart): SpokenDate | null {
  const date = checkDate({ day: number.value, weekday: weekday.value });
  if (!date || number.isWeak || weekday.end === number.start || chart.hasItemAt('suffix', number.next))
    return null;
  if (weekday.isWeak && chart.hasItemAt('hours', number.start)) return null;
  const isWholeText = weekday.start === 0 && number.next >= chart.text.folded.length;
  const hasDateCue = chart.hasItemBefore('dateCue', weekday.start);
  return isWholeText ||
    (hasDateCue && !isCount(number, chart)) ||
    isComingDate(date.day, weekday.value, chart)
    ? date
    : null;
}

/** 3日 is both "the 3rd" and "three days". It is a count in 明日から3日, unless まで or a particle follows. */
function isDayCount(number: Item<number>, suffix: Item, chart: Chart): boolean {
  if (number.value > 10 || !chart.hasItemAt('dayUnit', suffix.start)) return false;
  if (chart.hasItemAt('rangeEnd', suffix.next) || chart.hasItemAt('trailingDayCue', suffix.next))
    return false;
  if (chart.hasItemBefore('lengthCue', number.start) || chart.hasItemAt('trailingLengthCue', suffix.next))
    return true;
  const links = [
    ...chart.listItemsBefore('to', number.start),
    ...chart.listItemsBefore('through', number.start),
  ];
  const starts = [...links, ...(number.value === 1 ? [number] : [])].map((item) => item.start);
  return starts.some(
    (start) =>
      chart.hasItemBefore('dayOffset', start) ||
      chart.listItemsBefore('weekday', start).some((weekday) => !weekday.isWeak),
  );
}

function isWeekdayInitial({ start, end, next }: Item, chart: Chart): boolean {
  const { folded, wordAt } = chart.text;
  if (/['\d]/.test(folded.charAt(start - 1))) return false;
  const isInRange =
    (/[-/]/.test(folded.charAt(end)) && chart.hasItemAt('weekdayInitial', end + 1)) ||
    (/[-/]/.test(folded.charAt(start - 1)) && chart.hasItemBefore('weekdayInitial', start - 1));
  return isInRange || (wordAt[start]?.isCapitalized === true && chart.hasItemAt('hours', next));
}

/** The Portuguese "dez" (ten) and the Spanish "mar" (Tuesday). */
function isAlsoNumberOrWeekday(month: Item, chart: Chart): boolean {
  return month.isWeak && (chart.hasItemAt('number', month.start) || chart.hasItemAt('weekday', month.start));
}

/** The dot of a German or Turkish ordinal, as opposed to a full stop. */
function isOrdinalDot(dot: Item, { text }: Chart): boolean {
  const nextWord = text.wordAt[dot.next];
  return nextWord
    ? !nextWord.isCapitalized && nextWord.script === 'latin'
    : /[,:\d-]/.test(text.folded.charAt(dot.next));
}

/** Reads the bare numbers of "12, 13 and 14 March" and "March 3, 4 and 5" as dates. */
function addListedDates(chart: Chart): void {
  function addDate(number: Item<number>): void {
    const isTaken = chart.hasItemAt('date', number.start) || chart.hasItemBefore('timeCue', number.start);
    if (isTaken || number.isWeak || !isPossibleDate({ day: number.value })) return;
    chart.addItem('date', { ...number, value: { day: number.value }, score: -0.3 });
  }
  // The loop also visits the dates that it adds.
  for (const date of chart.listItems('date')) {
    if (date.isWeak) continue;
    const before = chart
      .listItemsBefore('and', date.start)
      .flatMap((link) => chart.listItemsBefore('number', link.start));
    const after = chart.listItemsAt('and', date.next).flatMap((link) => {
      const numbers = chart.listItemsAt('number', link.next);
      // "on the 3rd, 12 guests" is no list.
      return link.text === ',' ? numbers.filter((number) => chart.hasItemAt('and', number.next)) : numbers;
    });
    before.filter((number) => number.value < date.value.day).forEach(addDate);
    after.filter((number) => number.value > date.value.day).forEach(addDate);
  }
}

export const DATE_RULES: readonly Rule[] = [
  // "3月", "2027年"
  defineRule('month', ['number', 'monthSuffix'], ([{ value }]) => (value >= 1 && value <= 12 ? value : null)),
  defineRule('month', ['monthPrefix', 'number'], ([, { value }]) =>
    value >= 1 && value <= 12 ? value : null,
  ),
  defineRule('weekday', ['dayPrefix', 'weekday'], ([, weekday]) => weekday.value, { score: 0.1 }),
  // "M-F", "W 12-8"
  defineRule(
    'weekday',
    ['weekdayInitial'],
    ([initial], chart) => (isWeekdayInitial(initial, chart) ? initial.value : null),
    { isWeak: true },
  ),
  defineRule('month', ['monthPrefix', 'month'], ([, month]) => month.value),
  // "'27", "twenty twenty-seven"
  defineRule('year', ['number'], ([{ start, end, value }], { text }) =>
    /^ '\d\d$/.test(text.folded.slice(start - 2, end)) ? 2000 + value : null,
  ),
  defineRule('year', ['centuryPrefix', 'number'], ([, { value }]) =>
    value > 20 && value < 100 ? 2000 + value : null,
  ),
  defineRule('year', ['year', 'yearSuffix'], ([year]) => year.value),

  // "14.", whose dot adds nothing to the score
  defineRule(
    'dottedNumber',
    ['number', 'dot'],
    ([number, dot]) => (startsWithDigit(number) && number.end === dot.start ? number.value : null),
    { score: -1 },
  ),
  defineRule(
    'ordinal',
    ['number', 'dot'],
    ([number, dot], chart) => (startsWithDigit(number) && isOrdinalDot(dot, chart) ? number.value : null),
    { score: -1.2 },
  ),

  // "14th", "14日", "14-го числа", "dia 14"
  defineRule('date', ['ordinal'], ([day]) => checkDate({ day: day.value })),
  defineRule(
    'date',
    ['number', 'dateSuffix'],
    ([day, suffix], chart) => (isDayCount(day, suffix, chart) ? null : checkDate({ day: day.value })),
    { score: 0.2 },
  ),
  defineRule('date', ['ordinal', 'dateSuffix'], ([day]) => checkDate({ day: day.value })),
  defineRule('date', ['datePrefix', 'number'], ([, day]) => checkDate({ day: day.value })),
  defineRule('date', ['datePrefix', 'ordinal'], ([, day]) => checkDate({ day: day.value })),
  defineRule('dayNumber', ['date'], ([{ value }]) => (value.month === undefined ? value.day : null)),
  defineUnion('dayNumber', ['number', 'dottedNumber']),
  // "le 14"
  defineRule(
    'date',
    ['number'],
    ([day]) =>
      day.isWeak || (day.value === 1 && !startsWithDigit(day)) ? null : checkDate({ day: day.value }),
    {
      precededBy: 'dateCue',
      score: -0.1,
    },
  ),
  defineRule('date', ['dottedNumber'], ([day]) => checkDate({ day: day.value }), { precededBy: 'dateCue' }),

  defineRule('date', ['dottedNumber'], ([day]) => checkDate({ day: day.value }), { precededBy: 'article' }),
  defineRule(
    'date',
    ['number'],
    ([day]) => (day.value > 2 || startsWithDigit(day) ? checkDate({ day: day.value }) : null),
    { followedBy: 'trailingDateCue' },
  ),

  // "les 11 et 12"
  defineRule(
    'date',
    ['number'],
    ([day], chart) =>
      chart.listItemsAt('and', day.next).some((link) => chart.hasItemAt('number', link.next))
        ? checkDate({ day: day.value })
        : null,
    { precededBy: 'dateListCue' },
  ),

  // "14 March", "the 14th of March", "14-Mar", "March the 14th", "3月14日"
  defineUnion('dateSeparator', ['of', 'dash', 'slash']),
  defineRule(
    'date',
    ['dayNumber', 'dateSeparator?', 'month'],
    ([day, separator, month]) =>
      separator?.isWeak ? null : checkDate({ day: day.value, month: month.value }),
    { score: 0.1 },
  ),
  defineRule('date', ['month', 'possessive?', 'article?', 'dayNumber'], ([month, , article, day], chart) =>
    article?.isWeak || chart.hasItemBefore('year', day.next) || isAlsoNumberOrWeekday(month, chart)
      ? null
      : checkDate({ day: day.value, month: month.value }),
  ),
  defineRule('date', ['month', 'dateSeparator', 'dayNumber'], ([month, separator, day]) =>
    month.end === separator.start ? checkDate({ day: day.value, month: month.value }) : null,
  ),
  // "14 March 2027", "March 14, 2027", "2027年3月14日", "2027. 3. 14.", "14-Mar-27"
  defineRule('date', ['date', 'comma?', 'dateSeparator?', 'year'], ([date, , , year]) =>
    addYear(date.value, year.value),
  ),
  defineRule('date', ['year', 'possessive?', 'date'], ([year, , date]) => addYear(date.value, year.value)),
  defineRule('date', ['year', 'dot', 'dottedNumber', 'dayNumber'], ([year, , month, day]) =>
    checkDate({ year: year.value, month: month.value, day: day.value }),
  ),
  defineRule('date', ['dottedNumber', 'dottedNumber', 'year?'], ([day, month, year]) =>
    checkDate({ day: day.value, month: month.value, year: year?.value }),
  ),
  defineRule(
    'date',
    ['number', 'dash', 'month', 'dash', 'number'],
    ([day, , month, , year]) =>
      /^\d\d$/.test(year.text)
        ? checkDate({ day: day.value, month: month.value, year: 2000 + year.value })
        : null,
    { score: 0.6 },
  ),

  // "dia 14/03"
  defineRule('date', ['datePrefix', 'date'], ([, date]) =>
    date.value.month === undefined ? null : date.value,
  ),

  // "Friday the 14th", "Freitag, den 14.", "3月14日(金)", "14 Mart Cuma"
  defineRule('date', ['weekday', 'comma?', 'article?', 'date'], ([weekday, , , date]) => ({
    ...date.value,
    weekday: weekday.value,
  })),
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
    ([date, , weekday]) =>
      date.isWeak || date.value.weekday !== undefined ? null : { ...date.value, weekday: weekday.value },
    { score: -0.1 },
  ),
  defineRule(
    'date',
    ['weekday', 'number'],
    ([weekday, number], chart) => readWeekdayAndNumber(weekday, number, chart),
    { score: ([, number]) => 0.3 + cancelCoverage(number) },
  ),
  defineRule('date', ['weekday', 'comma?', 'dottedNumber'], ([weekday, , number], chart) =>
    readWeekdayAndNumber(weekday, number, chart),
  ),
  // "next Friday the 14th"
  defineRule('date', ['next', 'date'], ([, date]) => (date.isWeak ? null : date.value)),
  defineRule('date', ['this', 'date'], ([, date]) => (date.isWeak ? null : date.value)),
  addListedDates,
];
