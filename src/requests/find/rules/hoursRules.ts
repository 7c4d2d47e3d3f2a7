import { isMonthFirst } from '../../days/regions';
import { convertDecimalHour, isTwelveHourTime } from '../../hours/clockReadings';
import type { SpokenTime } from '../../mentions';
import { type Chart, type Item, startsWithDigit, type Values } from '../chart';
import { cancelCoverage, defineRule, type Rule } from './defineRule';
import { isCount } from './numberRules';
import { scorePrecision } from './precisionRules';
import { NOON } from './timeRules';
import { isComingDate } from './weekdayRules';

const RANGE_SCORE = 0.5;
/** "925" and "1026": dictation wrote "to" as a digit. */
const DICTATED_RANGE = /\b(1[0-2]|[1-9])2(1[0-2]|[1-9])\b(?![:./-]\d)/g;

/** The "h" of "de 2h à 6h de l'après-midi" is no 24-hour notation, since the other end has a part of the day. */
function removeWeakNotation({ value, text }: Item<SpokenTime>, otherEnd: Item<SpokenTime>): SpokenTime {
  const { is24Hour, ...time } = value;
  const usesDial = otherEnd.value.dayPart !== undefined && otherEnd.text.search(/\d/) >= 0;
  return is24Hour && usesDial && /^\D*[1-9]\d? ?h/.test(text) ? time : value;
}

function joinTimes(from: Item<SpokenTime>, to: Item<SpokenTime>, chart: Chart): Values['hours'] | null {
  // "twenty two" is one number.
  if (chart.listItemsAt('number', from.start).some((number) => number.end > to.start)) return null;
  // Only the end of an evening shift counts on past 24: "17-25".
  if ((from.isWeak && from.value.hour > 24) || (to.isWeak && to.value.hour > 24 && from.value.hour < 15)) {
    return null;
  }
  // "del 12 al 15" and "du 3 au 7" are dates, but "dalle 9 all'1" is not.
  const startsAsTime =
    chart.hasItemBefore('timeCue', from.start) && !chart.hasItemBefore('dateCue', from.start);
  if (to.isWeak && chart.hasItemBefore('dateCue', to.start) && !startsAsTime) return null;
  return { from: removeWeakNotation(from, to), to: removeWeakNotation(to, from) };
}

/** "el 14 a las 9" and "le jeudi 14 à 9h" are a date and a time. */
function isDateBeforeTime(from: Item<SpokenTime>, link: Item, to: Item, chart: Chart): boolean {
  if (!chart.hasItemAt('timeCue', link.start) || chart.hasItemBefore('timeCue', from.start)) return false;
  if (to.isWeak && !chart.hasItemAt('timeTo', link.start)) return false;
  if (chart.hasItemBefore('dateCue', from.start)) return from.isWeak || chart.hasItemAt('date', from.start);
  const weekdays =
    from.isWeak && !chart.hasItemAt('through', link.start)
      ? chart.listItemsBefore('weekday', from.start)
      : [];
  return weekdays.some((weekday) => isComingDate(from.value.hour, weekday.value, chart));
}

/** "pause de 1h à midi" and "descanso de una hora a las 2" are a length and a time. */
function isLengthBeforeTime(from: Item, link: Item, to: Item<SpokenTime>, chart: Chart): boolean {
  const minutes = chart.findItem('length', from)?.value ?? Infinity;
  const maxMinutes = chart.hasItemBefore('lengthCue', from.start) ? 120 : 90;
  if (
    minutes > maxMinutes ||
    (!chart.hasItemAt('to', link.start) && !chart.hasItemAt('timeTo', link.start))
  ) {
    return false;
  }
  return (
    !chart.hasItemBefore('timeCue', from.start) && (to.value.hour >= 10 || !chart.findItem('length', to))
  );
}

/** The "dieci" of "una pausa di un'ora e dieci alle 13". */
function endsCuedLength(from: Item<SpokenTime>, chart: Chart): boolean {
  return (
    from.isWeak &&
    chart.hasItemBefore('plusMinutes', from.start) &&
    chart
      .listItemsBefore('length', from.next)
      .some(
        ({ start, value }) => start < from.start && value < 120 && chart.hasItemBefore('lengthCue', start),
      )
  );
}

function readLinkedTimes(
  from: Item<SpokenTime>,
  link: Item,
  to: Item<SpokenTime>,
  chart: Chart,
): Values['hours'] | null {
  if (isDateBeforeTime(from, link, to, chart) || isLengthBeforeTime(from, link, to, chart)) return null;
  if (endsCuedLength(from, chart)) return null;
  // "une table de 12 à 20h" is a party and a time.
  if (from.isWeak && chart.hasItemBefore('label', from.start) && chart.hasItemBefore('of', from.start))
    return null;
  // "10'dan itibaren 5 saat" and "13:30から1h" are a start and a length.
  const startsLength = chart.hasItemAt('length', to.start) && (to.isWeak || !chart.findItem('length', from));
  if (startsLength && chart.hasItemAt('trailingFrom', link.start)) return null;
  return from.isWeak && link.isWeak ? null : joinTimes(from, to, chart);
}

/** "सवा तीन", "une heure dix du matin" and "9h15 em ponto" are no ranges. */
function isSingleTime(from: Item<SpokenTime>, to: Item<SpokenTime>, chart: Chart): boolean {
  if (chart.hasItemBefore('leadingFraction', to.start)) return true;
  if (chart.findItem('twelveOClock', { start: from.start, end: to.end })) return true;
  if (from.isWeak || from.value.dayPart || !chart.findItem('time', { start: from.start, end: to.end }))
    return false;
  return chart.hasItemBefore('trailingDayPart', to.next) || chart.hasItemBefore('trailingPrecision', to.next);
}

function isNoonOrMidnight(time: Item, chart: Chart): boolean {
  return (
    Boolean(chart.findItem('noon', time) ?? chart.findItem('midnight', time)) &&
    !chart.findItem('dayPart', time)
  );
}

/** "9h 17h", "9 17", "nine five": nothing joins the ends, so they must be in the same notation. */
function areAdjacentEnds(from: Item<SpokenTime>, to: Item<SpokenTime>, chart: Chart): boolean {
  // In "13:15 1h" and "a las 8 seis horas" the second is a length.
  const isLength = to.value.hour <= 12 && chart.findItem('length', to);
  if (isLength && (!chart.findItem('length', from) || (to.value.hour < 2 && from.value.hour < 16))) {
    return false;
  }
  if (
    isSingleTime(from, to, chart) ||
    (to.isWeak && chart.hasItemAt('length', to.start) && !chart.hasItemAt('clockSuffix', to.next))
  )
    return false;
  if (!from.isWeak && !to.isWeak) return true;
  // "üç üç buçuk"
  if (from.isWeak && from.value.hour === to.value.hour && to.value.minute > 0 && !startsWithDigit(from))
    return true;
  // "mezzogiorno otto", but not "midi dix"
  if (isNoonOrMidnight(from, chart) && to.value.hour < 10 && to.value.hour !== 5) return !isCount(to, chart);
  if (startsWithDigit(from) !== startsWithDigit(to) || from.end === to.start || to.text === '00') {
    return false;
  }
  return from.isWeak ? to.isWeak : from.value.minute !== 0 && !chart.text.wordAt[to.next];
}

function scoreAdjacentEnds(from: Item<SpokenTime>, to: Item<SpokenTime>): number {
  if (from.isWeak) return startsWithDigit(from) ? 0.1 : -0.2;
  // In "il fait 10h 18h" the first is no length.
  return to.value.hour > 12 && from.value.hour > 4 ? RANGE_SCORE : 0.1;
}

function isTenAndEndHour(ten: Item<number>, unit: Item<number>, chart: Chart): boolean {
  // "On bir" and "on iki" are hours themselves.
  if (ten.value !== 10 || unit.value < 3 || unit.value > 9 || startsWithDigit(unit)) return false;
  return (
    ten.end < unit.start &&
    !chart.hasItemAt('suffix', unit.next) &&
    !chart.hasItemBefore('clockPrefix', ten.start)
  );
}

function readDashedClock(hour: Item<SpokenTime>, minutes: Item<number>, { text }: Chart): SpokenTime | null {
  const digits = text.folded.slice(hour.start, minutes.end);
  return /^\d\d?-[0-5][05]$/.test(digits) ? { ...hour.value, minute: minutes.value } : null;
}

/** Where the month comes first, "17.5" is no date but half past five. */
function readDecimalHours(from: Item<number>, to: Item<number>, chart: Chart): Values['hours'] | null {
  const digits = `${from.text}-${to.text}`;
  const hasDecimalAfterNoon = [from, to].some(({ value }) => value > 13 && value % 1 === 0.5);
  return isMonthFirst(chart) && hasDecimalAfterNoon && /^[12]?\d(\.5)?-[12]?\d(\.5)?$/.test(digits)
    ? { from: convertDecimalHour(from.value), to: convertDecimalHour(to.value) }
    : null;
}

function addDictatedRanges(chart: Chart): void {
  for (const { 0: digits, 1: from, 2: to, index: start } of chart.text.folded.matchAll(DICTATED_RANGE)) {
    if (chart.hasItemBefore('label', start) || chart.hasItemBefore('timeCue', start)) continue;
    const value = { from: { hour: Number(from), minute: 0 }, to: { hour: Number(to), minute: 0 } };
    chart.addItem('hours', { start, end: start + digits.length, value, score: RANGE_SCORE, isWeak: true });
  }
}

export const HOURS_RULES: readonly Rule[] = [
  defineRule(
    'hours',
    ['time', 'trailingPrecision?', 'timeLink', 'precision?', 'time'],
    ([from, , link, , to], chart) => readLinkedTimes(from, link, to, chart),
    {
      score: ([, fromPrecision, , toPrecision, to]) =>
        (to.text === '00' ? 0 : RANGE_SCORE) + cancelCoverage(fromPrecision) + cancelCoverage(toPrecision),
    },
  ),
  // "с 8-15 до 17-15": the connector shows that each pair is one time.
  defineRule(
    'hours',
    ['hour', 'dash', 'number', 'through', 'hour', 'dash', 'number'],
    ([fromHour, , fromMinutes, , toHour, , toMinutes], chart) => {
      const from = readDashedClock(fromHour, fromMinutes, chart);
      const to = readDashedClock(toHour, toMinutes, chart);
      // "с 10-20 до 10-15" shortens a shift.
      return from && to && (from.hour !== to.hour || to.minute > 24) ? { from, to } : null;
    },
    { score: RANGE_SCORE },
  ),
  // "roughly 9 to 5"
  defineRule(
    'hours',
    ['precision', 'hours'],
    ([, hours], chart) => (chart.hasItemBefore('timeCue', hours.start) ? null : hours.value),
    { score: ([word]) => scorePrecision(word) },
  ),
  // "十点到明早六点"
  defineRule(
    'hours',
    ['time', 'timeLink', 'tomorrowPart', 'time'],
    ([from, , part, to]) => ({ from: from.value, to: { ...to.value, dayPart: part.value } }),
    { score: RANGE_SCORE },
  ),
  // "de 22h au lendemain 6h"
  defineRule(
    'hours',
    ['time', 'timeLink', 'nextDay', 'possessive?', 'timeCue?', 'time'],
    ([from, , , , , to]) => ({ from: from.value, to: { dayPart: 'am', ...to.value } as const }),
    { score: RANGE_SCORE },
  ),
  // "zehn bis morgens um sechs"
  defineRule('hours', ['time', 'timeLink', 'dayPart', 'timeCue', 'time'], ([from, , part, cue, to], chart) =>
    chart.hasItemAt('dayOffset', part.start) || chart.hasItemAt('timeLink', cue.start)
      ? null
      : { from: from.value, to: { dayPart: part.value, ...to.value } },
  ),
  // "von 8 bis mittags", but not "von 8 bis mittags um 2"
  defineRule('hours', ['time', 'untilNoon'], ([from, { next }], chart) =>
    chart.listOffsetsAfter(['timeCue'], next).some((offset) => chart.hasItemAt('clock', offset))
      ? null
      : { from: from.value, to: NOON },
  ),
  // "de 9 heures le matin à 5 heures l'après-midi"
  defineRule(
    'hours',
    ['time', 'dayPart', 'timeLink', 'time', 'article?', 'dayPart'],
    ([from, fromPart, , to, , toPart], chart) =>
      [from, to].every((time) => isTwelveHourTime(time.value) && !chart.hasItemBefore('dateCue', time.start))
        ? { from: { dayPart: fromPart.value, ...from.value }, to: { dayPart: toPart.value, ...to.value } }
        : null,
  ),
  // "between 9 and 5"
  defineRule(
    'hours',
    ['time', 'and', 'article?', 'time'],
    ([from, , , to], chart) => joinTimes(from, to, chart),
    { score: RANGE_SCORE, precededBy: 'between' },
  ),
  defineRule('hours', ['time', 'and', 'time'], ([from, , to], chart) => joinTimes(from, to, chart), {
    score: RANGE_SCORE,
    followedBy: 'trailingBetween',
  }),
  // "9h/17h", "0900/1700"
  defineRule(
    'hours',
    ['time', 'slash', 'time'],
    ([from, , to], chart) =>
      from.isWeak && to.isWeak && !chart.findItem('compactClock', from) ? null : joinTimes(from, to, chart),
    { score: -0.5 },
  ),
  // "9.5-17.5"
  defineRule(
    'hours',
    ['quantity', 'dash', 'quantity'],
    ([from, , to], chart) => readDecimalHours(from, to, chart),
    { score: 2 },
  ),
  // "5 to half past"
  defineRule('hours', ['time', 'timeLink', 'leadingMinutes'], ([{ value: from }, , minutes], chart) =>
    chart.hasItemAt('clock', minutes.start) ||
    chart.hasItemAt('length', minutes.start) ||
    startsWithDigit(minutes)
      ? null
      : { from, to: { hour: from.hour + (minutes.value > from.minute ? 0 : 1), minute: minutes.value } },
  ),
  // The Turkish "on altı arası" is 10 to 6, and not 16.
  defineRule(
    'hours',
    ['tens', 'number'],
    ([ten, unit], chart) =>
      isTenAndEndHour(ten, unit, chart)
        ? { from: { hour: ten.value, minute: 0 }, to: { hour: unit.value, minute: 0 } }
        : null,
    { score: 1.2, isWeak: true },
  ),
  // "9 2 5"
  defineRule('hours', ['time', 'misheardTo', 'time'], ([from, , to], chart) => joinTimes(from, to, chart)),
  // "9 15" is a range, but "nine fifteen" is a time.
  defineRule(
    'hours',
    ['time', 'time'],
    ([from, to], chart) => (areAdjacentEnds(from, to, chart) ? joinTimes(from, to, chart) : null),
    { score: ([from, to]) => scoreAdjacentEnds(from, to), isWeak: false },
  ),
  addDictatedRanges,
];
