import { convertDecimalHour } from '../../hours/clockReadings';
import type { DayPart, SpokenTime } from '../../mentions';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { MAX_HOUR } from '../scanNumerals';
import { cancelCoverage, defineRule, defineUnion, type Rule } from './defineRule';
import { DIAL_RULES } from './dialRules';
import { EXACT_MINUTE_RULES } from './exactMinuteRules';
import { addMinutes, MINUTE_RULES } from './minuteRules';
import { hasUnit, isCount, startsInsideWeekday } from './numberRules';
import { PRECISION_RULES } from './precisionRules';

function readHour({ value, text }: Item<number>): SpokenTime | null {
  if (value > MAX_HOUR || /^\d{3}/.test(text)) return null;
  return text.startsWith('0') ? { hour: value, minute: 0, is24Hour: true } : { hour: value, minute: 0 };
}

function addTrailingDayPart(time: Item<SpokenTime>, part: Item<DayPart>, chart: Chart): SpokenTime | null {
  if (part.isWeak && time.end < part.start) return null;
  // The م of 2027م marks a year.
  if (chart.findItem('year', time) && chart.findItem('yearSuffix', part)) return null;
  const namesTwelve =
    chart.hasItemAt('midnight', part.start) ||
    (chart.hasItemAt('noon', part.start) && !chart.hasItemAt('dayPart', part.start));
  return namesTwelve && time.value.hour !== 12 ? null : { ...time.value, dayPart: part.value };
}

/** The number in "ночью 15-го", "gecesi 5 Mart" and "akşam bir saat" is no hour. */
function startsDateOrLength(time: Item, chart: Chart): boolean {
  if (!time.isWeak) return false;
  const isOrdinal = startsWithDigit(time) && chart.hasItemAt('ordinal', time.start);
  return isOrdinal || chart.hasItemAt('month', time.next) || chart.hasItemAt('hourUnit', time.next);
}

function addLeadingDayPart(part: Item<DayPart>, item: Item<SpokenTime>, chart: Chart): SpokenTime | null {
  const time = item.value;
  if (startsDateOrLength(item, chart)) return null;
  // In "bu akşam sekizde" the evening belongs to the day.
  if (chart.hasItemBefore('todayPart', part.next) && chart.hasItemAt('suffix', item.next)) return null;
  // "morgen" and "mañana" are the morning only after a day.
  const followsDay =
    chart.hasItemBefore('weekday', part.start) || chart.hasItemBefore('dayOffset', part.start);
  if (chart.hasItemAt('dayOffset', part.start) && !followsDay) return null;
  if (time.dayPart) return time.dayPart === 'am' || time.dayPart === 'pm' ? time : null;
  // 晚六点 is 18:00, but 晚一点 is "a little later".
  return part.isWeak && part.text.length === 1 && time.hour < 5 ? null : { ...time, dayPart: part.value };
}

export const NOON: SpokenTime = { hour: 12, minute: 0, dayPart: 'midday' };
const MIDNIGHT: SpokenTime = { hour: 0, minute: 0 };

function readTwelveOClock(name: 'noon' | 'midnight', word: Item, hour: Item<SpokenTime>): SpokenTime | null {
  // "Midi minuit" and "12h minuit" are hours.
  const isTwelve = hour.value.hour === 12 && !hour.value.dayPart && !hour.value.is24Hour;
  if (word.isWeak || hour.isWeak || !isTwelve) return null;
  return name === 'noon' ? NOON : MIDNIGHT;
}

const HOUR_RULES: readonly Rule[] = [
  defineRule(
    'hour',
    ['number'],
    ([number], chart) =>
      number.isWeak ||
      number.value >= MAX_HOUR ||
      hasUnit(number, chart) ||
      startsInsideWeekday(number, chart)
        ? null
        : readHour(number),
    { isWeak: true },
  ),
  defineRule(
    'hour',
    ['namedHour'],
    ([word], chart) =>
      // "Alla mezza" is 12:30, but "mezza giornata" is half a day.
      word.isWeak && (!chart.hasItemBefore('timeLink', word.start) || isCount(word, chart))
        ? null
        : convertDecimalHour(word.value),
    { isWeak: true },
  ),
  defineRule('hour', ['number', 'clockSuffix'], ([number]) => readHour(number)),
  defineRule('hour', ['number', 'clockSuffix24'], ([{ value }, suffix]) =>
    value <= 24 && !suffix.isWeak ? { hour: value, minute: 0, is24Hour: true } : null,
  ),
  defineRule('hour', ['noon'], ([noon], chart) =>
    // The "midi" of "après-midi" is no time.
    chart.listItemsBefore('dayPart', noon.next).some((part) => part.start < noon.start) ? null : NOON,
  ),
  defineRule('hour', ['midnight'], () => MIDNIGHT),
];

export const TIME_RULES: readonly Rule[] = [
  ...HOUR_RULES,
  ...MINUTE_RULES,
  ...EXACT_MINUTE_RULES,
  ...DIAL_RULES,
  ...(['noon', 'midnight'] as const).flatMap((name) => [
    defineRule('twelveOClock', [name, 'hour'], ([word, hour]) => readTwelveOClock(name, word, hour)),
    defineRule('twelveOClock', ['hour', name], ([hour, word]) => readTwelveOClock(name, word, hour)),
  ]),
  defineUnion('clock', ['twelveOClock']),
  defineUnion('time', ['clock']),
  // "las 9", "الساعة 9"
  defineRule('time', ['clockPrefix', 'clock'], ([, clock]) => clock.value),
  // "9 pm", "9p", "9 de la noche"
  defineRule(
    'time',
    ['time', 'trailingPrecision?', 'trailingDayPart'],
    ([time, , part], chart) => addTrailingDayPart(time, part, chart),
    { score: ([, , part], chart) => (chart.hasItemAt('dayPart', part.start) ? 0.5 : 0.7) },
  ),
  // "le tre del pomeriggio e un quarto". In "e meia hora" the fraction counts hours.
  defineRule('time', ['time', 'trailingMinutes'], ([time, minutes], chart) =>
    time.value.minute === 0 &&
    chart.hasItemBefore('trailingDayPart', minutes.start) &&
    chart.hasItemAt('plusMinutes', minutes.start) &&
    !chart.hasItemAt('hourUnit', minutes.next)
      ? addMinutes(time, minutes.value)
      : null,
  ),
  ...PRECISION_RULES,
  // "翌日の朝", "다음날 아침"
  defineRule('dayPart', ['dayPart', 'possessive?', 'dayPart'], ([first, , second]) =>
    first.value === 'am' && (second.value === 'morning' || second.value === 'am') ? 'am' : null,
  ),
  // "abends 9", "夜の9時"
  defineRule(
    'time',
    ['dayPart', 'possessive?', 'time'],
    ([part, , time], chart) => addLeadingDayPart(part, time, chart),
    { score: ([, link]) => 0.6 + cancelCoverage(link), isWeak: false },
  ),
];
