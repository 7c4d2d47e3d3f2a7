import { checkDate } from '../../days/expressions';
import type { SpokenDate } from '../../mentions';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { DATE_YEAR_RULES } from './dateYearRules';
import { defineRule, defineUnion, type Rule } from './defineRule';
import { YEAR_RULES } from './yearRules';

function addMonth(date: SpokenDate, month: number): SpokenDate | null {
  return date.month === undefined ? checkDate({ day: date.day, month }) : null;
}

/** False after the 月 of 来月 and 三月, and after the 日 of 二日. */
function followsWeekday(offset: number, chart: Chart): boolean {
  const followsMonth = chart.hasItemBefore('monthOffset', offset) || chart.hasItemBefore('month', offset);
  const followsDate = chart
    .listItemsBefore('dateSuffix', offset)
    .some((suffix) => chart.hasItemBefore('number', suffix.start));
  return chart.hasItemBefore('weekday', offset) && !followsMonth && !followsDate;
}

/** 3日 is both "the 3rd" and "three days". It is a count in 明日から3日, unless a weekday or a particle follows. */
function isDayCount(number: Item<number>, suffix: Item, chart: Chart): boolean {
  if (number.value > 10 || !chart.hasItemAt('dayUnit', suffix.start)) return false;
  const hasWeekday = chart
    .listOffsetsAfter(['openBracket'], suffix.next)
    .flatMap((offset) => chart.listItemsAt('weekday', offset))
    .some((weekday) => !weekday.isWeak || chart.hasItemAt('closeBracket', weekday.next));
  if (
    hasWeekday ||
    chart.hasItemAt('rangeEnd', suffix.next) ||
    chart.hasItemAt('trailingDayCue', suffix.next)
  ) {
    return false;
  }
  if (chart.hasItemBefore('lengthCue', number.start) || chart.hasItemAt('trailingLengthCue', suffix.next)) {
    return true;
  }
  const links = [
    ...chart.listItemsBefore('to', number.start),
    ...chart.listItemsBefore('through', number.start),
  ];
  // 明日1日 is "all of tomorrow".
  return [...links, ...(number.value === 1 ? [number] : [])].some(
    ({ start }) =>
      chart.hasItemBefore('dayOffset', start) ||
      followsWeekday(start, chart) ||
      chart.listItemsBefore('date', start).some((date) => date.value.day > number.value),
  );
}

function readDayAndMonth(
  day: Item<number>,
  separator: Item | undefined,
  month: Item<number>,
  chart: Chart,
): SpokenDate | null {
  // "dix-sept" and 十二月 are not the 10th of a month.
  if (chart.listItemsAt('number', day.start).some((number) => number.end > month.start)) return null;
  // "le treize de sept heures à midi"
  if (chart.findItem('number', month) && chart.hasItemAt('clockSuffix', month.next)) return null;
  // "lun 5-12 / mar 5-12" lists weekdays, and the く of 除く2月 is no 9.
  const separatesList = separator?.text === '/' && day.end < separator.start && month.isWeak;
  if (separator?.isWeak || separatesList || (day.isWeak && startsWithDigit(month))) return null;
  return checkDate({ day: day.value, month: month.value });
}

function readMonthAndDay(month: Item<number>, day: Item<number>, chart: Chart): SpokenDate | null {
  // The Portuguese "dez" (ten) and the Spanish "mar" (Tuesday)
  const isOtherWord = chart.hasItemAt('number', month.start) || chart.hasItemAt('weekday', month.start);
  const hasSuffix = chart.hasItemBefore('monthSuffix', month.next) && chart.findItem('date', day);
  // In "3 Şubat'ta 11'de" and "29 Oct 9-11" the month has its day already, and a time follows.
  const hasLeadingDay =
    chart.hasItemBefore('date', month.next) &&
    (chart.hasItemAt('trailingTimeCue', day.next) ||
      (chart.hasItemAt('hours', day.start) && !chart.hasItemBefore('hours', month.start)));
  if ((month.isWeak && isOtherWord && !hasSuffix) || hasLeadingDay || chart.hasItemBefore('year', day.next))
    return null;
  return checkDate({ day: day.value, month: month.value });
}

/** The dot of a German or Turkish ordinal, as opposed to a full stop. */
function isOrdinalDot(dot: Item, { text }: Chart): boolean {
  const nextWord = text.wordAt[dot.next];
  return nextWord
    ? !nextWord.isCapitalized && nextWord.script === 'latin'
    : /[,:&+\d-]/.test(text.folded.charAt(dot.next));
}

/** The Turkish "sabahın beşi" is five in the morning, although "beşi" alone is the 5th. */
function isHourOfDayPart({ start }: Item, chart: Chart): boolean {
  return chart.listItemsBefore('clockCue', start).some((cue) => chart.findItem('dayPart', cue));
}

/** True for a month that has no day beside it, and that is no other word. */
function isLoneMonth({ start, next, isWeak }: Item, chart: Chart): boolean {
  return !isWeak && !chart.hasItemAt('date', start) && !chart.hasItemBefore('date', next);
}

export const DATE_RULES: readonly Rule[] = [
  // "3月", "2027年"
  defineRule('month', ['number', 'monthSuffix'], ([{ value, isWeak }]) =>
    !isWeak && value >= 1 && value <= 12 ? value : null,
  ),
  defineRule('month', ['monthPrefix', 'number'], ([, { value }]) =>
    value >= 1 && value <= 12 ? value : null,
  ),

  defineRule('month', ['monthPrefix', 'month'], ([, month]) => month.value),
  // "آذار/مارس", "آذار (مارس)"
  defineRule('month', ['month', 'slash?', 'openBracket?', 'month', 'closeBracket?'], ([first, , , second]) =>
    first.value === second.value && first.text !== second.text ? first.value : null,
  ),
  ...YEAR_RULES,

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
  defineRule('date', ['ordinal'], ([day], chart) =>
    isHourOfDayPart(day, chart) ? null : checkDate({ day: day.value }),
  ),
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

  defineRule('date', ['dottedNumber'], ([day], chart) =>
    chart.listItemsBefore('article', day.start).some((article) => !article.isWeak)
      ? checkDate({ day: day.value })
      : null,
  ),
  defineRule(
    'date',
    ['number'],
    ([day]) => (day.value > 2 || startsWithDigit(day) ? checkDate({ day: day.value }) : null),
    { followedBy: 'trailingDateCue' },
  ),
  // "अट्ठाईस तक": no hour is that high.
  defineRule(
    'date',
    ['number'],
    ([day]) => (day.value > 24 && !day.isWeak ? checkDate({ day: day.value }) : null),
    {
      followedBy: 'rangeEnd',
      score: -0.2,
    },
  ),

  // "les 11 et 12"
  defineRule('date', ['number'], ([day], chart) =>
    chart.listItemsBefore('dateListCue', day.start).some((cue) => !cue.isWeak) &&
    chart.listItemsAt('and', day.next).some((link) => chart.hasItemAt('number', link.next))
      ? checkDate({ day: day.value })
      : null,
  ),

  // "14 March", "the 14th of March", "14-Mar", "March the 14th", "3月14日"
  defineUnion('dateSeparator', ['of', 'dash', 'slash']),
  defineRule(
    'date',
    ['dayNumber', 'dateSeparator?', 'month'],
    ([day, separator, month], chart) => readDayAndMonth(day, separator, month, chart),
    { score: 0.1 },
  ),
  defineRule('date', ['month', 'possessive?', 'article?', 'dayNumber'], ([month, , article, day], chart) =>
    article?.isWeak ? null : readMonthAndDay(month, day, chart),
  ),
  defineRule('date', ['month', 'dateSeparator', 'dayNumber'], ([month, separator, day]) =>
    month.end === separator.start ? checkDate({ day: day.value, month: month.value }) : null,
  ),
  // "21 del mes de marzo", "mart ayının 21'i"
  defineRule(
    'date',
    ['dayNumber', 'of', 'article?', 'monthUnit', 'of?', 'month'],
    ([day, link, , , , month]) => (link.isWeak ? null : checkDate({ day: day.value, month: month.value })),
  ),
  defineRule('date', ['month', 'monthUnit', 'possessive', 'date'], ([month, , , date]) =>
    addMonth(date.value, month.value),
  ),
  // "14 числа марта месяца"
  defineRule('date', ['dayNumber', 'month', 'monthUnit'], ([day, month, unit]) =>
    unit.isWeak ? null : checkDate({ day: day.value, month: month.value }),
  ),
  // "五月二三日"
  defineRule('date', ['month', 'number', 'number', 'dateSuffix'], ([month, tens, unit]) =>
    tens.end === unit.start && tens.value <= 3 && unit.value <= 9 && !tens.isWeak
      ? checkDate({ day: tens.value * 10 + unit.value, month: month.value })
      : null,
  ),
  // "14th, March"
  defineRule('date', ['ordinal', 'comma', 'month'], ([day, , month], chart) =>
    day.isWeak || month.isWeak || chart.hasItemAt('date', month.start)
      ? null
      : checkDate({ day: day.value, month: month.value }),
  ),
  // "the 14th in March", "in March, on the 14th"
  defineRule('date', ['date', 'of', 'month'], ([date, link, month], chart) =>
    link.isWeak && !date.isWeak && isLoneMonth(month, chart) ? addMonth(date.value, month.value) : null,
  ),
  defineRule(
    'date',
    ['month', 'comma?', 'on?', 'article?', 'date'],
    ([month, , , , date], chart) =>
      date.isWeak || month.isWeak || chart.hasItemBefore('date', month.next)
        ? null
        : addMonth(date.value, month.value),
    { precededBy: 'dayCue', score: -0.1 },
  ),
  // "dia 5 do 3", "пятого ноль третьего", "am fünften dritten"
  defineRule(
    'date',
    ['date', 'monthNumberLink', 'number'],
    ([date, , month], chart) =>
      chart.hasItemAt('dash', month.end) ? null : addMonth(date.value, month.value),
    // In "cinco do dez" the month is the tenth and not December.
    { score: ([, , month], chart) => (chart.findItem('month', month) ? 0.2 : 0) },
  ),
  defineRule('date', ['date', 'number', 'ordinal'], ([date, zero, month]) =>
    zero.value === 0 ? addMonth(date.value, month.value) : null,
  ),
  defineRule(
    'date',
    ['ordinal', 'ordinal'],
    ([day, month]) => (startsWithDigit(day) ? null : checkDate({ day: day.value, month: month.value })),
    {
      precededBy: 'dateCue',
    },
  ),
  // "التاسع من الشهر العاشر", "dokuzuncu ayın 16'sı"
  defineRule('date', ['dayNumber', 'of', 'monthUnit', 'ordinal'], ([day, link, , month]) =>
    link.isWeak ? null : checkDate({ day: day.value, month: month.value }),
  ),
  // "the 11th of the 3rd month"
  defineRule('date', ['dayNumber', 'of', 'article', 'ordinal', 'monthUnit'], ([day, , , month]) =>
    checkDate({ day: day.value, month: month.value }),
  ),
  ...(['position', 'dottedNumber'] as const).map((category) =>
    defineRule('date', [category, 'monthUnit', 'possessive', 'date'], ([month, , , date]) =>
      addMonth(date.value, month.value),
    ),
  ),
  ...DATE_YEAR_RULES,
  // "اليوم الثالث من آذار"
  defineRule(
    'date',
    ['dayPrefix', 'date'],
    ([, date], chart) =>
      (date.value.month !== undefined || date.value.day > 3 || chart.hasItemAt('dateSuffix', date.next)) &&
      chart.hasItemAt('ordinal', date.start)
        ? date.value
        : null,
    { score: 0.1 },
  ),
  // "dia 14/03"
  defineRule('date', ['datePrefix', 'date'], ([, date]) =>
    date.value.month === undefined ? null : date.value,
  ),
];
