import { DAYS_PER_WEEK } from '../../../schedule/dates';
import { MINUTES_PER_HOUR } from '../../../schedule/times';
import type { DayDuration } from '../../mentions';
import type { Chart, Item } from '../chart';
import { cancelCoverage, defineRule, type Rule } from './defineRule';
import { hasUnit, isCount } from './numberRules';

function createDuration(count: number, unit: DayDuration['unit']): DayDuration | null {
  return Number.isInteger(count) && count > 0 ? { count, unit } : null;
}

/** After a longer length, the minutes of "8 horas con 30 minutos" are more often its break. */
const MAX_BREAK_MINUTES = 2 * MINUTES_PER_HOUR;
const USUAL_MINUTES = [15, 20, 30, 40, 45, 60, 90];

/** True for the minutes of "for 1 hour, 15 minutes.", which nothing after them can own. */
function endsRequest({ next }: Item, { text }: Chart): boolean {
  return /^[.!]?$/.test(text.folded.slice(next));
}

/** "a break at 7 for 20", "takes a 30", "running 15 late" */
function areBareMinutes(number: Item<number>, chart: Chart): boolean {
  if (!USUAL_MINUTES.includes(number.value) || chart.hasItemBefore('timeLink', number.start)) return false;
  // A number up to 24 can also be an hour.
  const isPossibleHour = number.value <= 24;
  if (chart.hasItemAt('trailingLengthCue', number.next) && !chart.hasItemAt('timeCue', number.next)) {
    return number.value > 31;
  }
  if (isCount(number, chart) || chart.hasItemAt('timeLink', number.next)) return false;
  return chart
    .listItemsBefore('lengthCue', number.start)
    .some((cue) => !isPossibleHour || chart.hasItemBefore('time', cue.start));
}

/** False for the numbers of "6am-2 weekdays", "Nov 3 Days", "第2週", "at 10 day after tomorrow" and "9 يوم الأحد". */
function countsUnit(count: Item<number>, unit: Item, chart: Chart): boolean {
  // "5월 7일"
  if (chart.hasItemBefore('monthSuffix', count.start) && chart.findItem('dateSuffix', unit)) return false;
  // "le 9 j'ai dit oui"
  if (unit.text.length === 1 && chart.text.folded[unit.end] === "'") return false;
  const endsHours = chart
    .listItemsBefore('timeLink', count.start)
    .filter((link) => !chart.hasItemAt('trailingFrom', link.start))
    .some((link) => chart.listItemsBefore('time', link.start).some((time) => !time.isWeak));
  const followsMonth =
    count.end < unit.start &&
    chart
      .listItemsBefore('month', count.start)
      .some((month) => !month.isWeak && !chart.hasItemBefore('number', month.start));
  const startsDay =
    count.value > 1 &&
    (chart.listItemsAt('leadingDayOffset', unit.start).some(({ value }) => value === 1) ||
      (chart.hasItemAt('dayPrefix', unit.start) && chart.hasItemAt('weekday', unit.next)));
  return !endsHours && !followsMonth && !startsDay && !chart.hasItemBefore('ordinalPrefix', count.start);
}

/** The "15 ore" of "il 15 ore 10-16". */
function isDateBeforeClock(count: Item, unit: Item, chart: Chart): boolean {
  return (
    chart.hasItemAt('clockPrefix', unit.start) &&
    chart.hasItemAt('clock', unit.next) &&
    !chart.listItemsAt('number', unit.next).some((minutes) => hasUnit(minutes, chart)) &&
    (chart.hasItemBefore('dateCue', count.start) || chart.hasItemBefore('weekday', count.start))
  );
}

/** Russian puts the unit first to mean "about": "минут пятнадцать", "дней на пять". */
function isApproximation(unit: Item, count: Item, chart: Chart): boolean {
  return (
    chart.hasItemAt('countedUnit', unit.start) &&
    !chart.hasItemBefore('quantity', unit.start) &&
    !chart.hasItemAt('timeLink', count.next)
  );
}

export const LENGTH_RULES: readonly Rule[] = [
  // "six hours", "an 8-hour shift"
  defineRule('length', ['quantity', 'dash?', 'extra?', 'hourUnit'], ([count, , , unit], chart) =>
    count.value > 0 && count.value <= 24 && !isDateBeforeClock(count, unit, chart)
      ? Math.round(count.value * MINUTES_PER_HOUR)
      : null,
  ),
  // "an hour and a half", "1時間半"
  defineRule(
    'length',
    ['length', 'trailingFraction'],
    ([hours, fraction]) => hours.value + fraction.value * MINUTES_PER_HOUR,
  ),
  // "1 hour and 15 minutes"
  defineRule('length', ['length', 'and?', 'number', 'minuteUnit'], ([hours, link, minutes, unit], chart) => {
    // In "8 hours, 30 minutes for lunch" the comma starts another length.
    const startsClause =
      link?.text === ',' && !(endsRequest(unit, chart) && chart.hasItemBefore('lengthCue', hours.start));
    return startsClause || minutes.value >= MINUTES_PER_HOUR ? null : hours.value + minutes.value;
  }),
  // "1 hr. 15 min."
  defineRule('length', ['length', 'dot', 'minuteCount'], ([hours, , minutes]) =>
    /^[12] ?\p{L}{1,3}$/u.test(hours.text) && hours.value >= MINUTES_PER_HOUR && !minutes.isWeak
      ? hours.value + minutes.value
      : null,
  ),
  // "一小时一刻钟"
  defineRule('length', ['length', 'lengthLink?', 'length'], ([hours, link, rest], chart) =>
    (link ?? hours).end === rest.start &&
    chart.hasItemBefore('hourUnit', hours.next) &&
    chart.hasItemAt('trailingMinutes', rest.start) &&
    hours.value <= MAX_BREAK_MINUTES &&
    rest.value < MINUTES_PER_HOUR
      ? hours.value + rest.value
      : null,
  ),
  // "una hora con quince minutos", "一小时零十分"
  defineRule('length', ['length', 'lengthLink', 'minuteCount'], ([hours, , minutes]) =>
    minutes.isWeak || hours.value > MAX_BREAK_MINUTES ? null : hours.value + minutes.value,
  ),
  // "durante hora y veinte"
  defineRule(
    'length',
    ['hourUnit', 'plusMinutes', 'minuteCount'],
    ([, , minutes]) => MINUTES_PER_HOUR + minutes.value,
    {
      precededBy: 'lengthCue',
    },
  ),
  // "1h30m"
  defineRule('length', ['length', 'number', 'clockMinuteSuffix'], ([hours, minutes, suffix]) =>
    hours.end === minutes.start &&
    suffix.isWeak &&
    hours.value <= MAX_BREAK_MINUTES &&
    minutes.value < MINUTES_PER_HOUR
      ? hours.value + minutes.value
      : null,
  ),
  // "an hour and 10"
  defineRule('length', ['length', 'and', 'minuteCount'], ([hours, link, minutes], chart) =>
    hours.value === MINUTES_PER_HOUR && link.text.length > 1 && endsRequest(minutes, chart)
      ? hours.value + minutes.value
      : null,
  ),
  // "1h30", "uma hora e quinze", "une heure et quart"
  defineRule('length', ['length', 'plusMinutes?', 'minuteCount'], ([hours, , minutes]) =>
    minutes.isWeak && minutes.value >= 10 && hours.value % MINUTES_PER_HOUR === 0
      ? hours.value + minutes.value
      : null,
  ),
  defineRule('length', ['length', 'trailingMinutes'], ([hours, minutes]) => hours.value + minutes.value),
  defineRule('length', ['number', 'dash?', 'extra?', 'minuteUnit'], ([{ value }]) =>
    value > 1 ? value : null,
  ),
  // "ciento veinte minutos"
  defineRule('length', ['hundred', 'number?', 'minuteUnit'], ([, rest]) => 100 + (rest?.value ?? 0)),
  // "three hundred minutes"
  defineRule('length', ['number', 'hundred', 'number?', 'minuteUnit'], ([hundreds, , rest]) =>
    hundreds.value < 10 ? hundreds.value * 100 + (rest?.value ?? 0) : null,
  ),
  // "30'"
  defineRule('length', ['number'], ([{ start, end, value }], { text }) =>
    /^[^']\d\d'(?![\p{L}\d])/u.test(text.folded.slice(start - 1, end + 2)) ? value : null,
  ),
  defineRule(
    'length',
    ['number'],
    ([number], chart) => (areBareMinutes(number, chart) ? number.value : null),
    {
      isWeak: true,
    },
  ),
  // "for 2:30 hours"
  defineRule(
    'length',
    ['clock', 'hourUnit'],
    ([{ text, value }]) => (/^\d:\d\d$/.test(text) ? value.hour * MINUTES_PER_HOUR + value.minute : null),
    { precededBy: 'lengthCue' },
  ),
  defineRule('length', ['minuteUnit', 'lengthCue?', 'number'], ([unit, , count], chart) =>
    isApproximation(unit, count, chart) ? count.value : null,
  ),
  defineRule('length', ['hourUnit', 'lengthCue?', 'quantity'], ([unit, , count], chart) =>
    isApproximation(unit, count, chart) ? count.value * MINUTES_PER_HOUR : null,
  ),

  defineRule('duration', ['dayCount'], ([days]) => createDuration(days.value, 'day')),
  defineRule(
    'duration',
    ['quantity', 'extra?', 'dayUnit'],
    ([count, , unit], chart) => (countsUnit(count, unit, chart) ? createDuration(count.value, 'day') : null),
    {
      // "7 to 7 nights"
      score: ([, , unit]) => (unit.isWeak ? cancelCoverage(unit) : 0),
    },
  ),
  defineRule('duration', ['quantity', 'workdayUnit'], ([count, unit], chart) =>
    countsUnit(count, unit, chart) ? createDuration(count.value, 'workday') : null,
  ),
  defineRule('duration', ['dayUnit', 'lengthCue?', 'number'], ([unit, , count], chart) =>
    isApproximation(unit, count, chart) ? createDuration(count.value, 'day') : null,
  ),
  // "48 heures d'arrêt"
  defineRule('duration', ['number', 'hourUnit'], ([{ value }]) =>
    value === 48 || value === 72 ? createDuration(value / 24, 'day') : null,
  ),
  defineRule('duration', ['quantity', 'extra?', 'weekUnit'], ([count, , unit], chart) =>
    countsUnit(count, unit, chart) ? createDuration(count.value * DAYS_PER_WEEK, 'day') : null,
  ),
  defineRule('duration', ['quantity', 'monthUnit'], ([count, unit], chart) =>
    // "3 الشهر" is the 3rd of the month.
    unit.isWeak || chart.findItem('dateSuffix', unit) ? null : createDuration(count.value, 'month'),
  ),
  defineRule('duration', ['monthCount'], ([months]) => createDuration(months.value, 'month'), {
    score: -0.7,
  }),
  // "a week and a half", "полторы недели"
  defineRule('duration', ['quantity', 'weekUnit', 'trailingFraction?'], ([count, , fraction]) => {
    const weeks = count.value + (fraction?.value ?? 0);
    return weeks % 1 === 0.5 && weeks > 1 ? createDuration(Math.floor(weeks * DAYS_PER_WEEK), 'day') : null;
  }),
  // "a week and two days"
  defineRule('duration', ['duration', 'and', 'duration'], ([{ value: weeks }, , { value: days }]) =>
    weeks.unit === 'day' &&
    days.unit === 'day' &&
    weeks.count % DAYS_PER_WEEK === 0 &&
    days.count < DAYS_PER_WEEK
      ? createDuration(weeks.count + days.count, 'day')
      : null,
  ),
  // "les trois prochains jours"
  defineRule('duration', ['number', 'next', 'dayUnit'], ([count]) => createDuration(count.value, 'day'), {
    precededBy: 'article',
  }),
  defineRule(
    'duration',
    ['number', 'next', 'weekUnit'],
    ([count]) => createDuration(count.value * DAYS_PER_WEEK, 'day'),
    { precededBy: 'article' },
  ),
  // "the next three days", "الأسبوعين الجايين"
  defineRule('duration', ['next', 'duration'], ([, duration]) => duration.value, { score: -0.2 }),
  defineRule('duration', ['duration', 'trailingNext'], ([duration]) => duration.value, { score: -0.2 }),
  // "الأيام الخمسة المقبلة"
  defineRule('duration', ['dayUnit', 'number', 'trailingNext'], ([unit, count], chart) =>
    chart.findItem('datePrefix', unit) ? null : createDuration(count.value, 'day'),
  ),
  defineRule('duration', ['weekUnit', 'number', 'trailingNext'], ([unit, count], chart) =>
    chart.findItem('weekNumberPrefix', unit) ? null : createDuration(count.value * DAYS_PER_WEEK, 'day'),
  ),
  defineRule('duration', ['monthUnit', 'number', 'trailingNext'], ([unit, count], chart) =>
    chart.findItem('monthPrefix', unit) ? null : createDuration(count.value, 'month'),
  ),
  // "üç hafta boyunca"
  defineRule('duration', ['duration', 'trailingWhole'], ([duration]) => duration.value, { score: -0.2 }),
];
