import { MINUTES_PER_HOUR } from '../../../schedule/times';
import type { SpokenTime } from '../../mentions';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { cancelCoverage, defineRule, defineUnion, type Rule } from './defineRule';
import { hasUnit, isCount } from './numberRules';

/** Digits that can be the minutes of a time, but not the end of a range. */
const MINUTES_ONLY = /^(00|[345][05])$/;

export function addMinutes({ value }: Item<SpokenTime>, minutes: number): SpokenTime {
  return { ...value, minute: value.minute + minutes };
}

/** Minutes that follow their hour without a connector or a unit: "9h30", "9 Uhr 30", "nine thirty". */
function readBareMinutes(hour: Item<SpokenTime>, minutes: Item<number>): SpokenTime | null {
  if (hour.value.minute !== 0 || minutes.value >= MINUTES_PER_HOUR || /^\d$/.test(minutes.text)) return null;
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

/** The German "3/4 12" is a time only where one is expected, since "3/4" is also a date. */
function isDateRatherThanFraction({ text, start }: Item, chart: Chart): boolean {
  const cues = ['timeCue', 'weakTimeCue', 'timeLink'] as const;
  return /^\d\/\d$/.test(text) && !cues.some((cue) => chart.hasItemBefore(cue, start));
}

/** The "un quarto" of "dalle 9 e un quarto alle 18". */
function continuesEarlierHour({ start }: Item, chart: Chart): boolean {
  return chart
    .listItemsBefore('plusMinutes', start)
    .some(
      (link) =>
        chart.hasItemAt('trailingMinutes', link.start) &&
        (chart.hasItemBefore('hour', link.start) || chart.hasItemBefore('hourUnit', link.start)),
    );
}

/** "ten to six" is a range, but "at ten to six" and "twenty to six" are times. */
function isTimeRatherThanRange(minutes: Item<number>, chart: Chart): boolean {
  if (startsWithDigit(minutes)) {
    return minutes.value > 24 || (minutes.value > 12 && chart.hasItemBefore('clockCue', minutes.start));
  }
  return minutes.value > 12 || chart.hasItemBefore('timeCue', minutes.start);
}

/** The 20 of "14 y 20 de octubre" and of "14 و20 و22 آب". */
function precedesMonth({ next, value }: Item<number>, chart: Chart): boolean {
  const hasMonth = chart
    .listOffsetsAfter(['of'], next)
    .flatMap((offset) => chart.listItemsAt('month', offset))
    .some((month) => !chart.findItem('weekday', month) && !chart.findItem('number', month));
  const laterNumbers = chart
    .listItemsAt('plusMinutes', next)
    .flatMap((link) => chart.listItemsAt('number', link.next));
  return hasMonth || laterNumbers.some((number) => number.value > value && precedesMonth(number, chart));
}

/** "1h30min" is as likely a length as a time, and so is "7 часов 30 минут" without a preposition of time. */
function mayStartLength({ start, next, value }: Item<SpokenTime>, chart: Chart): boolean {
  const hasCue = chart.hasItemBefore('timeCue', start) || chart.hasItemBefore('timeLink', start);
  return chart.hasItemBefore('hourUnit', next) && (value.hour <= 4 || !hasCue);
}

/** Clock times with their minutes. */
export const MINUTE_RULES: readonly Rule[] = [
  defineRule(
    'minuteCount',
    ['number'],
    ([{ value }]) => (value > 0 && value < MINUTES_PER_HOUR && value % 5 === 0 ? value : null),
    { isWeak: true },
  ),
  defineRule('minuteCount', ['number', 'minuteUnit'], ([{ value }]) =>
    value < MINUTES_PER_HOUR ? value : null,
  ),

  // "un minuto"
  defineRule('minuteCount', ['quantity', 'minuteUnit'], ([count], chart) =>
    count.value === 1 && !chart.findItem('number', count) ? 1 : null,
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
  // "3 thirty pm"
  defineRule(
    'clock',
    ['hour', 'minuteCount'],
    ([hour, minutes]) =>
      startsWithDigit(hour) && !startsWithDigit(minutes) && minutes.value > 12
        ? addMinutes(hour, minutes.value)
        : null,
    { followedBy: 'trailingDayPart' },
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
  // "в 9-15", "до 18-15"
  defineRule(
    'clock',
    ['hour', 'dash', 'number'],
    ([hour, , minutes], chart) =>
      /^\d\d?-[01]5$/.test(chart.text.folded.slice(hour.start, minutes.end))
        ? addMinutes(hour, minutes.value)
        : null,
    { score: 0.3, precededBy: 'dashedClockCue' },
  ),
  // "um 9 Uhr 5"
  defineRule(
    'clock',
    ['hour', 'number'],
    ([hour, minutes], chart) =>
      !hour.isWeak && minutes.text === '5' && !isCount(minutes, chart)
        ? addMinutes(hour, minutes.value)
        : null,
    { precededBy: 'timeCue' },
  ),
  // "9 : 30"
  defineRule('clock', ['hour', 'colon', 'number'], ([hour, , minutes], chart) =>
    hour.isWeak && MINUTES_ONLY.test(minutes.text) && !hasUnit(minutes, chart)
      ? addMinutes(hour, minutes.value)
      : null,
  ),
  // "alle 9,15"
  defineRule('clock', ['hour', 'comma', 'minuteCount'], ([hour, , minutes], chart) =>
    /^\d\d?,\d\d$/.test(chart.text.folded.slice(hour.start, minutes.end)) &&
    (chart.hasItemBefore('timeCue', hour.start) || chart.hasItemBefore('clockPrefix', hour.start)) &&
    !chart.hasItemBefore('dateCue', hour.start)
      ? addMinutes(hour, minutes.value)
      : null,
  ),
  // "9時30分"
  defineRule(
    'clock',
    ['hour', 'number', 'clockMinuteSuffix'],
    ([hour, minutes, suffix]) =>
      hour.isWeak || minutes.value >= MINUTES_PER_HOUR || (suffix.isWeak && hour.end < minutes.start)
        ? null
        : addMinutes(hour, minutes.value),
    { score: ([hour], chart) => (mayStartLength(hour, chart) ? 0 : 0.6) },
  ),
  // "à 15 heures 15 minutes". In "à 13h 30 min de pause" and "at 1 o'clock 30 minutes" the minutes are a length.
  defineRule(
    'clock',
    ['hour', 'and?', 'number', 'minuteUnit'],
    ([hour, link, minutes, unit], chart) => {
      const hasSpacedUnit = hour.text.includes(' ') && (link ?? chart.hasItemBefore('hourUnit', hour.next));
      const isLength = link?.text === ',' || chart.hasItemAt('trailingLengthCue', unit.next);
      return hasSpacedUnit && !isLength && minutes.value < MINUTES_PER_HOUR
        ? addMinutes(hour, minutes.value)
        : null;
    },
    { score: ([hour]) => (hour.value.hour <= 4 ? 0 : 0.05) },
  ),
  // "9時30分00秒"
  defineRule('clock', ['clock', 'number', 'secondUnit'], ([clock]) => (clock.isWeak ? null : clock.value)),
  // "half past nine", "halb neun", "un cuarto para las nueve", "полдевятого", "सवा नौ"
  defineRule('clock', ['leadingMinutes', 'dash?', 'clockPrefix?', 'hour'], ([minutes, , , hour], chart) =>
    isDateRatherThanFraction(minutes, chart) || continuesEarlierHour(minutes, chart)
      ? null
      : addMinutes(hour, minutes.value),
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
    // "9h 1/2" is a time, but "17h 1/2" ends in a date.
    startsWithDigit(minutes) && minutes.text.includes('/') && (hour.isWeak || hour.value.hour > 12)
      ? null
      : addMinutes(hour, minutes.value),
  ),
  // "at ten and a half"
  defineRule(
    'clock',
    ['hour', 'trailingFraction'],
    ([hour, fraction]) =>
      startsWithDigit(fraction) ? null : addMinutes(hour, fraction.value * MINUTES_PER_HOUR),
    { precededBy: 'clockCue', score: -0.1 },
  ),
  // "nueve y diez", "nueve menos diez"
  defineRule(
    'clock',
    ['hour', 'plusMinutes', 'minuteCount'],
    ([hour, , minutes], chart) => (precedesMonth(minutes, chart) ? null : addMinutes(hour, minutes.value)),
    { score: -0.4 },
  ),
  defineRule('clock', ['hour', 'minusMinutes', 'minuteCount'], ([hour, , minutes]) =>
    addMinutes(hour, -minutes.value),
  ),
  // "التاسعة والنصف إلا خمس دقائق"
  ...(
    [
      ['plusMinutes', 1],
      ['minusMinutes', -1],
    ] as const
  ).map(([link, sign]) =>
    defineRule('clock', ['hour', 'trailingMinutes', link, 'minuteCount'], ([hour, half, , minutes]) =>
      half.value === 30 && minutes.value === 5 && !minutes.isWeak
        ? addMinutes(hour, half.value + sign * minutes.value)
        : null,
    ),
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
  // "dokuz buçuğa beş kala"
  ...(
    [
      ['trailingPlus', 1],
      ['trailingMinus', -1],
    ] as const
  ).map(([link, sign]) =>
    defineRule(
      'clock',
      ['hour', 'trailingMinutes', 'suffix', 'minuteCount', link],
      ([hour, half, , minutes]) => addMinutes(hour, half.value + sign * minutes.value),
    ),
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
  // "at ten of nine"
  defineRule(
    'clock',
    ['minuteCount', 'minutesOf', 'hour'],
    ([minutes, , hour]) => (minutes.value < 30 ? addMinutes(hour, -minutes.value) : null),
    { precededBy: 'timeCue' },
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
