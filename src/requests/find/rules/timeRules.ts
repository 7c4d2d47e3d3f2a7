import { MINUTES_PER_HOUR } from '../../../schedule/times';
import type { DayPart, SpokenTime } from '../../mentions';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { MAX_HOUR } from '../scanNumerals';
import { cancelCoverage, defineRule, defineUnion, type Rule } from './defineRule';
import { hasUnit, startsInsideWeekday } from './numberRules';
import { PRECISION_RULES } from './precisionRules';

/** Digits that can be the minutes of a time, but not the end of a range. */
const MINUTES_ONLY = /^(00|[345][05])$/;

function readHour({ value, text }: Item<number>): SpokenTime | null {
  if (value > MAX_HOUR || /^\d{3}/.test(text)) return null;
  return text.startsWith('0') ? { hour: value, minute: 0, is24Hour: true } : { hour: value, minute: 0 };
}

function addMinutes({ value }: Item<SpokenTime>, minutes: number): SpokenTime {
  return { ...value, minute: value.minute + minutes };
}

/** Minutes that follow their hour without a connector or a unit: "9h30", "9 Uhr 30", "nine thirty". */
function readBareMinutes(hour: Item<SpokenTime>, minutes: Item<number>): SpokenTime | null {
  if (minutes.value >= MINUTES_PER_HOUR || /^\d$/.test(minutes.text)) return null;
  const isAttached = hour.end === minutes.start;
  if (!isAttached && minutes.value % 5 !== 0) return null;
  if (isAttached && (hour.isWeak || (minutes.text.length === 1 && minutes.value < 10))) return null;
  if (hour.isWeak && startsWithDigit(hour) !== startsWithDigit(minutes)) return null;
  // "14 20" is a range, or a date and a time.
  if (hour.isWeak && /^[12]0$/.test(minutes.text)) return null;
  // "nine five" is a range; 9:05 is "nine oh five".
  if (hour.isWeak && minutes.value === 5 && !/^0| /.test(minutes.text)) return null;
  return addMinutes(hour, minutes.value);
}

/** Minutes that are no multiple of 5 count only where they can be neither an hour nor a date. */
function areExactMinutes(hour: Item<SpokenTime>, minutes: Item<number>, chart: Chart): boolean {
  const { value } = minutes;
  if (value % 5 === 0 || value >= MINUTES_PER_HOUR || (hour.isWeak && startsWithDigit(minutes))) return false;
  if (chart.hasItemAt('trailingDayPart', minutes.next)) return value > 12 && hour.value.hour <= 12;
  return value > 31 && !startsWithDigit(minutes);
}

/** "ten to six" is a range, but "at ten to six" and "twenty to six" are times. */
function isTimeRatherThanRange(minutes: Item<number>, chart: Chart): boolean {
  if (startsWithDigit(minutes)) return minutes.value > 24;
  return minutes.value > 12 || chart.hasItemBefore('timeCue', minutes.start);
}

function addTrailingDayPart(time: Item<SpokenTime>, part: Item<DayPart>, chart: Chart): SpokenTime | null {
  if (part.isWeak && time.end < part.start) return null;
  const namesTwelve =
    chart.hasItemAt('midnight', part.start) ||
    (chart.hasItemAt('noon', part.start) && !chart.hasItemAt('dayPart', part.start));
  return namesTwelve && time.value.hour !== 12 ? null : { ...time.value, dayPart: part.value };
}

function addLeadingDayPart(part: Item<DayPart>, time: SpokenTime, chart: Chart): SpokenTime | null {
  // "morgen" and "mañana" are the morning only after a day.
  const followsDay =
    chart.hasItemBefore('weekday', part.start) || chart.hasItemBefore('dayOffset', part.start);
  if (chart.hasItemAt('dayOffset', part.start) && !followsDay) return null;
  if (time.dayPart) return time.dayPart === 'am' || time.dayPart === 'pm' ? time : null;
  // 晚六点 is 18:00, but 晚一点 is "a little later".
  return part.isWeak && part.text.length === 1 && time.hour < 5 ? null : { ...time, dayPart: part.value };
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
    ([{ value }]) => ({ hour: Math.floor(value), minute: (value % 1) * MINUTES_PER_HOUR }),
    { isWeak: true },
  ),
  defineRule('hour', ['number', 'clockSuffix'], ([number]) => readHour(number)),
  defineRule('hour', ['number', 'clockSuffix24'], ([{ value }, suffix]) =>
    value <= 24 && !suffix.isWeak ? { hour: value, minute: 0, is24Hour: true } : null,
  ),
  defineRule('hour', ['noon'], ([noon], chart) =>
    // The "midi" of "après-midi" is no time.
    chart.listItemsBefore('dayPart', noon.next).some((part) => part.start < noon.start)
      ? null
      : { hour: 12, minute: 0, dayPart: 'midday' },
  ),
  defineRule('hour', ['midnight'], () => ({ hour: 0, minute: 0 })),
];

const MINUTE_RULES: readonly Rule[] = [
  defineRule(
    'minuteCount',
    ['number'],
    ([{ value }]) => (value > 0 && value < MINUTES_PER_HOUR && value % 5 === 0 ? value : null),
    { isWeak: true },
  ),
  defineRule('minuteCount', ['number', 'minuteUnit'], ([{ value }]) =>
    value < MINUTES_PER_HOUR ? value : null,
  ),

  // "9:30 Uhr", "0900 hrs"
  defineRule('clock', ['compactClock'], ([clock], chart) =>
    chart.hasItemAt('minuteUnit', clock.end) ? null : clock.value,
  ),
  defineRule('clock', ['clock', 'clockSuffix'], ([clock]) => clock.value),
  defineRule('clock', ['clock', 'clockSuffix24'], ([clock]) => ({ ...clock.value, is24Hour: true })),
  // "ढाई बजे"
  defineRule('clock', ['hour', 'clockSuffix'], ([hour]) => (hour.value.minute === 0 ? null : hour.value)),
  defineUnion('clock', ['hour']),

  defineRule('clock', ['hour', 'number'], ([hour, minutes]) => readBareMinutes(hour, minutes), {
    // In "das 9h15 até 17h" the 15 starts no range.
    score: ([hour]) => (hour.isWeak ? 0 : 0.05),
  }),
  // "four twenty-three am", "las nueve y treinta y siete"
  defineRule(
    'clock',
    ['hour', 'plusMinutes?', 'number'],
    ([hour, , minutes], chart) =>
      areExactMinutes(hour, minutes, chart) ? addMinutes(hour, minutes.value) : null,
    { score: 0.6 },
  ),
  // "nine-thirty"
  defineRule(
    'clock',
    ['hour', 'dash', 'number'],
    ([hour, , minutes]) =>
      startsWithDigit(minutes) || minutes.value < 15 ? null : readBareMinutes(hour, minutes),
    { score: 0.6 },
  ),
  // "с 9-00 до 17-30"
  defineRule(
    'clock',
    ['hour', 'dash', 'number'],
    ([hour, dash, minutes]) =>
      hour.isWeak && hour.end === dash.start && MINUTES_ONLY.test(minutes.text)
        ? addMinutes(hour, minutes.value)
        : null,
    { score: -0.1 },
  ),
  // "9 : 30"
  defineRule('clock', ['hour', 'colon', 'number'], ([hour, , minutes], chart) =>
    hour.isWeak && MINUTES_ONLY.test(minutes.text) && !hasUnit(minutes, chart)
      ? addMinutes(hour, minutes.value)
      : null,
  ),
  // "alle 9,15"
  defineRule(
    'clock',
    ['hour', 'comma', 'minuteCount'],
    ([hour, , minutes], chart) =>
      /^\d\d?,\d\d$/.test(chart.text.folded.slice(hour.start, minutes.end)) &&
      !chart.hasItemBefore('dateCue', hour.start)
        ? addMinutes(hour, minutes.value)
        : null,
    { precededBy: 'timeCue' },
  ),
  // "9時30分"
  defineRule(
    'clock',
    ['hour', 'number', 'clockMinuteSuffix'],
    ([hour, minutes, suffix]) =>
      hour.isWeak || minutes.value >= MINUTES_PER_HOUR || (suffix.isWeak && hour.end < minutes.start)
        ? null
        : addMinutes(hour, minutes.value),
    // "1h30min" is as likely a length.
    {
      score: ([hour], chart) =>
        hour.value.hour <= 4 && chart.hasItemBefore('hourUnit', hour.next) ? 0 : 0.6,
    },
  ),
  // "9時30分00秒"
  defineRule('clock', ['clock', 'number', 'secondUnit'], ([clock]) => (clock.isWeak ? null : clock.value)),
  // "half past nine", "halb neun", "un cuarto para las nueve", "полдевятого", "सवा नौ"
  defineRule('clock', ['leadingMinutes', 'dash?', 'clockPrefix?', 'hour'], ([minutes, , , hour]) =>
    addMinutes(hour, minutes.value),
  ),
  defineRule('clock', ['leadingMinutes', 'dash?', 'comingHour'], ([minutes, , hour]) => ({
    hour: hour.value,
    minute: minutes.value,
  })),
  defineRule('clock', ['leadingFraction', 'hour'], ([fraction, hour]) =>
    addMinutes(hour, fraction.value * MINUTES_PER_HOUR),
  ),
  // "nueve y media", "9時半", "dokuza çeyrek kala"
  defineRule('clock', ['hour', 'suffix?', 'trailingMinutes'], ([hour, , minutes]) =>
    addMinutes(hour, minutes.value),
  ),
  // "nueve y diez", "nueve menos diez"
  defineRule(
    'clock',
    ['hour', 'plusMinutes', 'minuteCount'],
    ([hour, , minutes]) => addMinutes(hour, minutes.value),
    { score: -0.4 },
  ),
  defineRule('clock', ['hour', 'minusMinutes', 'minuteCount'], ([hour, , minutes]) =>
    addMinutes(hour, -minutes.value),
  ),
  // "dokuzu on geçe", "9時10分前"
  defineRule('clock', ['hour', 'suffix?', 'minuteCount', 'trailingPlus'], ([hour, , minutes]) =>
    addMinutes(hour, minutes.value),
  ),
  defineRule(
    'clock',
    ['hour', 'suffix?', 'possessive?', 'minuteCount', 'trailingMinus'],
    ([hour, , , minutes]) => addMinutes(hour, -minutes.value),
  ),
  // "без десяти девять", "двадцать минут пятого"
  defineRule('clock', ['leadingMinus', 'minuteCount', 'hour'], ([, minutes, hour]) =>
    addMinutes(hour, -minutes.value),
  ),
  defineRule('clock', ['minuteCount', 'comingHour'], ([minutes, hour]) =>
    minutes.isWeak ? null : { hour: hour.value, minute: minutes.value - MINUTES_PER_HOUR },
  ),
  // "ten past nine", "fünf vor halb neun"
  defineRule('clock', ['minuteCount', 'minutesPast', 'clock'], ([minutes, , clock]) =>
    minutes.value < 30 ? addMinutes(clock, minutes.value) : null,
  ),
  defineRule(
    'clock',
    ['minuteCount', 'minutesTo', 'clock'],
    ([minutes, link, clock]) =>
      minutes.value >= 30 || (link.isWeak && minutes.isWeak && startsWithDigit(minutes))
        ? null
        : addMinutes(clock, -minutes.value),
    { score: ([, link]) => (link.isWeak ? cancelCoverage(link) : 0) },
  ),
  defineRule(
    'clock',
    ['minuteCount', 'minutesTo', 'hour'],
    ([minutes, , hour], chart) =>
      minutes.value < 30 && isTimeRatherThanRange(minutes, chart) ? addMinutes(hour, -minutes.value) : null,
    { score: 0.6, isWeak: false },
  ),
];

export const TIME_RULES: readonly Rule[] = [
  ...HOUR_RULES,
  ...MINUTE_RULES,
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
  ...PRECISION_RULES,
  // "翌日の朝", "다음날 아침"
  defineRule('dayPart', ['dayPart', 'possessive?', 'dayPart'], ([first, , second]) =>
    first.value === 'am' && (second.value === 'morning' || second.value === 'am') ? 'am' : null,
  ),
  // "abends 9", "夜の9時"
  defineRule(
    'time',
    ['dayPart', 'possessive?', 'time'],
    ([part, , time], chart) => addLeadingDayPart(part, time.value, chart),
    { score: ([, link]) => 0.6 + cancelCoverage(link), isWeak: false },
  ),
];
