import { addDays, DAYS_PER_WEEK } from '../../../schedule/dates';
import type { Weekday } from '../../../schedule/types';
import { describesDate } from '../../days/calendar';
import { isBareDate } from '../../days/expressions';
import type { DayDuration, DayExpression } from '../../mentions';
import type { Chart, Item } from '../chart';
import { precedesHours } from './bareNumberRules';
import { defineRule, defineUnion, type Rule } from './defineRule';
import { endsClause } from './endsClause';
import { createPeriod } from './frameRules';

/** Many languages count both ends of one week and of two: "vendredi dans quinze jours". */
const INCLUSIVE_WEEK_LENGTHS = [8, 15];

export function createRelativeDay(dayOffset: number): DayExpression {
  return { kind: 'relative', dayOffset };
}

function readRepeatedDay(dayOffset: number, day: DayExpression, { today }: Chart): DayExpression | null {
  return describesDate(day, addDays(today, dayOffset)) ? createRelativeDay(dayOffset) : null;
}

function addDuration(base: DayExpression, duration: DayDuration): DayExpression {
  if (base.kind === 'relative' && duration.unit === 'day') {
    return createRelativeDay(base.dayOffset + duration.count);
  }
  return { kind: 'offset', base, duration };
}

export function addDayCount(base: DayExpression, count: number): DayExpression {
  return addDuration(base, { count, unit: 'day' });
}

function subtractDuration(base: DayExpression, { count, unit }: DayDuration): DayExpression | null {
  return unit === 'day' ? addDayCount(base, -count) : null;
}

function isWholeWeeks({ count, unit }: DayDuration): boolean {
  return unit === 'day' && count % DAYS_PER_WEEK === 0;
}

/** "Friday in two weeks" */
export function readWeekdayInWeeks(weekday: Weekday, delay: DayDuration): DayExpression | null {
  if (!isWholeWeeks(delay) && !(delay.unit === 'day' && INCLUSIVE_WEEK_LENGTHS.includes(delay.count)))
    return null;
  return {
    kind: 'within',
    days: { kind: 'weekday', weekday },
    frame: createPeriod('week', Math.floor(delay.count / DAYS_PER_WEEK)),
  };
}

/** "A week from Friday" is one day, but "three days from Tuesday" and "for a week from Friday" are runs of days. */
function readDurationFromDay(
  duration: Item<DayDuration>,
  base: DayExpression,
  chart: Chart,
): DayExpression | null {
  if (chart.hasItemBefore('lengthCue', duration.start)) return null;
  const isFromToday = base.kind === 'relative' && base.dayOffset === 0;
  return isFromToday ||
    ((isWholeWeeks(duration.value) || duration.value.unit === 'month') && base.kind !== 'date')
    ? addDuration(base, duration.value)
    : null;
}

function scoreTrailingDayOffset(offset: Item, chart: Chart): number {
  // After a day, "다음 날" is an offset and not the morning of the time that follows.
  if (chart.hasItemAt('dayPart', offset.start)) return 0.7;
  // "Heute in acht Tagen" is a week, and must outscore the count of eight days.
  return chart.findItem('delay', offset) ? 0.3 : 0;
}

/** The day that lies some months or weeks, and then some days, after today. */
function addTwoDurations(first: DayDuration, second: DayDuration): DayExpression | null {
  return (first.unit === 'month' || isWholeWeeks(first)) && second.unit === 'day'
    ? addDuration(addDuration(createRelativeDay(0), first), second)
    : null;
}

/** "the 5th, two months from now" */
function readDateInMonths(day: DayExpression, delay: DayDuration): DayExpression | null {
  return delay.unit === 'month' && isBareDate(day)
    ? { kind: 'within', days: day, frame: createPeriod('month', delay.count) }
    : null;
}

/** Single days and weekends. */
export const DAY_RULES: readonly Rule[] = [
  defineRule('day', ['dayOffset'], ([offset]) => createRelativeDay(offset.value)),
  defineRule('day', ['dayPairOffset'], ([{ value, end }], chart) =>
    // "mañana y pasado mañana" names both days in full.
    chart.listItems('dayOffset').some((day) => day.start < end && day.end > end)
      ? null
      : { kind: 'range', from: createRelativeDay(value), to: createRelativeDay(value + 1) },
  ),
  defineRule('day', ['date'], ([date]) => ({ kind: 'date', ...date.value })),

  defineRule('weeklyDay', ['weekday'], ([weekday]) => ({ kind: 'weekday', weekday: weekday.value })),
  defineRule('weeklyDay', ['weekend'], () => ({ kind: 'weekend' })),
  defineUnion('day', ['weeklyDay']),
  defineRule('day', ['this', 'weeklyDay'], ([, day]) => ({ ...day.value, modifier: 'this' })),
  defineRule('day', ['weeklyDay', 'trailingThis'], ([day]) => ({ ...day.value, modifier: 'this' })),
  defineRule('day', ['next', 'weeklyDay'], ([, day]) => ({ ...day.value, modifier: 'next' })),
  defineRule('day', ['weeklyDay', 'trailingNext'], ([day]) => ({ ...day.value, modifier: 'next' }), {
    score: -0.1,
  }),
  // "Wednesday next"
  defineRule('day', ['weeklyDay', 'nextAfterWeekday'], ([day, word], chart) =>
    endsClause(word, chart) || precedesHours(word, chart) ? { ...day.value, modifier: 'next' } : null,
  ),
  defineRule('day', ['afterNext', 'weeklyDay'], ([, day]) =>
    addDayCount({ ...day.value, modifier: 'next' }, DAYS_PER_WEEK),
  ),
  defineRule('day', ['weeklyDay', 'trailingAfterNext'], ([day]) =>
    addDayCount({ ...day.value, modifier: 'next' }, DAYS_PER_WEEK),
  ),
  // "not this Friday but the next", "este viernes no, el otro"
  ...(['notThis', 'this'] as const).map((category) =>
    defineRule(
      'day',
      [category, 'weeklyDay', 'comma?', 'correction?', 'comma?', 'butNext'],
      ([, day, , negation, , { next }], chart) =>
        (category === 'notThis' || negation) && !chart.hasItemAt('countableUnit', next)
          ? addDayCount(day.value, DAYS_PER_WEEK)
          : null,
    ),
  ),
  // "el martes que viene no, el siguiente"
  defineRule(
    'day',
    ['weeklyDay', 'trailingNext', 'correction', 'comma', 'butNext'],
    ([day, , , , { next }], chart) =>
      chart.hasItemAt('countableUnit', next)
        ? null
        : addDayCount({ ...day.value, modifier: 'next' }, DAYS_PER_WEEK),
  ),
  // "not next Monday but the one after"
  defineRule(
    'day',
    ['not', 'on?', 'article?', 'day', 'comma?', 'butNext'],
    ([, , , day, , { next }], chart) =>
      day.value.kind === 'weekday' && day.value.modifier === 'next' && !chart.hasItemAt('countableUnit', next)
        ? addDayCount(day.value, DAYS_PER_WEEK)
        : null,
  ),
  // "下周五"
  defineRule(
    'day',
    ['weekPrefix', 'weeklyDay'],
    ([offset, day]) =>
      day.isWeak ? null : { kind: 'within', days: day.value, frame: createPeriod('week', offset.value) },
    { score: 0.2 },
  ),
  defineRule(
    'day',
    ['weekendOffset'],
    ([offset]) => ({ kind: 'within', days: { kind: 'weekend' }, frame: createPeriod('week', offset.value) }),
    { score: 0.2 },
  ),
  // "all weekend"
  defineRule('day', ['whole', 'article?', 'day'], ([, , day]) =>
    day.value.kind === 'weekend' ? day.value : null,
  ),
  // "tomorrow, Friday", "明日15日": the second part only repeats the first.
  defineRule('day', ['dayOffset', 'comma?', 'possessive?', 'article?', 'day'], ([offset, , , , day], chart) =>
    readRepeatedDay(offset.value, day.value, chart),
  ),
  defineRule('day', ['dayOffset', 'openBracket', 'day', 'closeBracket'], ([offset, , day], chart) =>
    readRepeatedDay(offset.value, day.value, chart),
  ),

  // "in a month and two days", "1ヶ月と2日後"
  defineRule('day', ['delay', 'and', 'duration'], ([first, link, second]) =>
    link.text === ',' || first.value.unit !== 'month' ? null : addTwoDurations(first.value, second.value),
  ),
  defineRule('day', ['duration', 'and?', 'lengthLink?', 'delay'], ([first, link, , second], chart) =>
    link?.text !== ',' && chart.hasItemBefore('fromNow', second.next)
      ? addTwoDurations(first.value, second.value)
      : null,
  ),
  // "morgen in einer Woche", "आज से तीन दिन बाद"
  defineRule(
    'day',
    ['dayOffset', 'possessive?', 'to?', 'precision?', 'delay'],
    ([offset, , , , delay]) => addDuration(createRelativeDay(offset.value), delay.value),
    { score: 0.2 },
  ),
  // "بعد أسبوع من اليوم"
  ...(['of', 'countedFrom'] as const).map((link) =>
    defineRule('day', ['delay', 'trailingPrecision?', link, 'dayOffset'], ([delay, , , offset]) =>
      addDuration(createRelativeDay(offset.value), delay.value),
    ),
  ),
  // "2か月後の14日", "le 5 dans deux mois"
  defineRule('day', ['delay', 'possessive?', 'on?', 'article?', 'day'], ([delay, , , , day]) =>
    readDateInMonths(day.value, delay.value),
  ),
  defineRule('day', ['day', 'comma?', 'of?', 'delay'], ([day, , , delay]) =>
    readDateInMonths(day.value, delay.value),
  ),
  // "two Fridays from now"
  defineRule('day', ['number', 'pluralWeekday', 'fromNow'], ([count, weekday, word]) =>
    word.isWeak
      ? null
      : addDayCount(
          { kind: 'weekday', weekday: weekday.value, modifier: 'next' },
          (count.value - 1) * DAYS_PER_WEEK,
        ),
  ),
  // "3週間後の今日"
  defineRule('day', ['delay', 'possessive?', 'dayOffset'], ([delay, , offset], chart) =>
    chart.hasItemBefore('fromNow', delay.next) && (isWholeWeeks(delay.value) || delay.value.unit === 'month')
      ? addDuration(createRelativeDay(offset.value), delay.value)
      : null,
  ),
  defineRule('day', ['weekday', 'of?', 'delay'], ([weekday, , delay]) =>
    readWeekdayInWeeks(weekday.value, delay.value),
  ),
  // "nächsten Dienstag in einer Woche"
  defineRule('day', ['next', 'weekday', 'delay'], ([, weekday, { value }]) =>
    isWholeWeeks(value)
      ? addDuration({ kind: 'weekday', weekday: weekday.value, modifier: 'next' }, value)
      : null,
  ),
  defineRule('day', ['delay', 'possessive?', 'on?', 'weekday'], ([delay, , , weekday]) =>
    readWeekdayInWeeks(weekday.value, delay.value),
  ),
  // "two days after tomorrow", "a week from Friday", "Tuesday week"
  defineRule('day', ['duration', 'after', 'article?', 'day'], ([duration, , , day]) =>
    addDuration(day.value, duration.value),
  ),
  defineRule('day', ['duration', 'before', 'article?', 'day'], ([duration, , , day]) =>
    subtractDuration(day.value, duration.value),
  ),
  defineRule('day', ['duration', 'from', 'article?', 'day'], ([duration, , , day], chart) =>
    readDurationFromDay(duration, day.value, chart),
  ),
  // "クリスマスの3日後", "cumadan iki gün önce"
  defineRule('offsetBase', ['day', 'trailingFrom'], ([day]) => (day.isWeak ? null : day.value)),
  defineRule('offsetBase', ['day', 'possessive?'], ([day]) =>
    day.value.kind === 'date' && day.value.month !== undefined && !day.isWeak ? day.value : null,
  ),
  defineRule('day', ['offsetBase', 'precision?', 'duration', 'fromNow'], ([base, , duration, word], chart) =>
    word.isWeak || chart.hasItemAt('rangeEnd', word.next) || chart.hasItemAt('suffix', word.end)
      ? null
      : addDuration(base.value, duration.value),
  ),
  defineRule(
    'day',
    ['offsetBase', 'duration', 'trailingAgo'],
    ([base, duration]) => subtractDuration(base.value, duration.value),
    // It must outscore the past day that "3日前" is alone.
    { score: 0.6 },
  ),
  // "بعد ثلاثة أيام من الجمعة"
  defineRule('day', ['delay', 'of', 'day'], ([delay, link, day], chart) =>
    link.isWeak || !chart.hasItemAt('after', delay.start) || chart.hasItemAt('timeLink', day.next)
      ? null
      : addDuration(day.value, delay.value),
  ),
  // "за пять дней до 8 марта"
  defineRule('day', ['aheadBy', 'duration', 'through', 'day'], ([, duration, , day]) =>
    subtractDuration(day.value, duration.value),
  ),
  // "قبل يومين من رأس السنة"
  defineRule('day', ['ago', 'duration', 'of', 'day'], ([, duration, link, day]) =>
    link.isWeak ? null : subtractDuration(day.value, duration.value),
  ),
  // "اليوم التالي لعيد الميلاد"
  defineRule('day', ['dependentDayOffset', 'to', 'day'], ([offset, link, day], { text }) =>
    link.end === day.start && text.wordAt[link.start]?.script === 'arabic'
      ? addDayCount(day.value, offset.value)
      : null,
  ),
  defineRule('day', ['leadingDayOffset', 'article?', 'day'], ([offset, , day]) =>
    addDayCount(day.value, offset.value),
  ),
  defineRule(
    'day',
    ['day', 'trailingDayOffset'],
    ([day, offset]) =>
      offset.isWeak && day.value.kind !== 'weekday' && day.value.kind !== 'relative'
        ? null
        : addDayCount(day.value, offset.value),
    { score: ([, offset], chart) => scoreTrailingDayOffset(offset, chart) },
  ),
  defineRule('day', ['delay'], ([delay]) => addDuration(createRelativeDay(0), delay.value)),
];
