import { MINUTES_PER_HOUR } from '../../../schedule/times';
import type { SpokenTime } from '../../mentions';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { isSpacedScript } from '../splitText';
import { defineRule, type Rule } from './defineRule';
import { addMinutes } from './minuteRules';
import { isCount } from './numberRules';

function followsTimeCue({ start }: Item, chart: Chart): boolean {
  return chart
    .listOffsetsBefore(['clockPrefix'], start)
    .some((offset) => chart.hasItemBefore('timeCue', offset));
}

/** A word for 1 to 12 is more often a second hour, unless "o'clock" or "and" joins it: "zehn Uhr zwei". */
function isJoinedNumberWord(hour: Item, minutes: Item, chart: Chart): boolean {
  const isJoined =
    hour.next < minutes.start || (!minutes.isWeak && chart.hasItemBefore('clockSuffix', minutes.start));
  // The Egyptian تلت is a third of an hour as well as 3.
  const isFraction = chart.hasItemAt('trailingMinutes', hour.next);
  const startsOtherPhrase = isCount(minutes, chart) || chart.hasItemAt('timeLink', minutes.next);
  return isJoined && !isFraction && !startsWithDigit(minutes) && !startsOtherPhrase;
}

/** Without a cue, the Turkish "yirmi sıfır sekiz" is the hours from 20 to 08. */
function areZeroAndUnit(hour: Item, zero: Item<number>, unit: Item<number>, chart: Chart): boolean {
  const script = chart.text.wordAt[zero.start]?.script;
  const hasCue = !hour.isWeak || followsTimeCue(hour, chart) || chart.hasItemAt('trailingTimeCue', unit.next);
  return hasCue && script !== undefined && isSpacedScript(script) && zero.value === 0 && unit.value < 10;
}

/** True for the "twenty-two" of "seven twenty-two to three", but not for that of "seven twenty-two until Friday". */
function startsRange({ next }: Item, chart: Chart): boolean {
  return chart
    .listItemsAt('timeLink', next)
    .flatMap((link) => chart.listOffsetsAfter(['clockPrefix'], link.next))
    .some((offset) => chart.hasItemAt('hour', offset));
}

/** Minutes that are no multiple of 5 count only where they can be neither an hour, a date nor a count. */
function areExactMinutes(hour: Item<SpokenTime>, minutes: Item<number>, chart: Chart): boolean {
  const { value } = minutes;
  if (value % 5 === 0 || value >= MINUTES_PER_HOUR || /^\d$/.test(minutes.text)) return false;
  const hasCue = followsTimeCue(hour, chart);
  if (value <= 12 && hasCue && isJoinedNumberWord(hour, minutes, chart)) return true;
  if (minutes.isWeak || (hour.isWeak && startsWithDigit(minutes) && !hasCue)) return false;
  // "08", "oh eight"
  const hasLeadingZero = value < 10 && /^0| /.test(minutes.text);
  if (chart.hasItemAt('trailingDayPart', minutes.next))
    return (value > 12 || hasLeadingZero) && hour.value.hour <= 12;
  if (!startsWithDigit(minutes) && (value > 31 || (value > 12 && startsRange(minutes, chart)))) return true;
  if (!hasCue || (value <= 12 && !hasLeadingZero) || isCount(minutes, chart)) return false;
  // "с 9 18" is a range, but "в 9 18" and "alle 9 e 18" are times.
  return (
    !hour.isWeak || hour.next < minutes.start || value > 24 || chart.hasItemBefore('clockCue', hour.start)
  );
}

/** Clock times whose minutes are no multiple of 5. Such a number needs more support than a round one. */
export const EXACT_MINUTE_RULES: readonly Rule[] = [
  // "four twenty-three am", "las nueve y treinta y siete"
  defineRule(
    'clock',
    ['hour', 'plusMinutes?', 'number'],
    ([hour, , minutes], chart) =>
      areExactMinutes(hour, minutes, chart) ? addMinutes(hour, minutes.value) : null,
    { score: 0.6 },
  ),
  // "dix heures zéro huit"
  defineRule(
    'clock',
    ['hour', 'plusMinutes?', 'number', 'number'],
    ([hour, , zero, unit], chart) =>
      areZeroAndUnit(hour, zero, unit, chart) ? addMinutes(hour, unit.value) : null,
    { score: 0.3 },
  ),
  // "323pm", "1523 hrs"
  defineRule('clock', ['exactCompactClock'], ([clock]) => clock.value, { followedBy: 'trailingDayPart' }),
  defineRule('clock', ['exactCompactClock', 'clockSuffix24'], ([clock]) => clock.value),

  defineRule('exactMinuteCount', ['number'], ([{ value }]) => (value < 30 && value % 5 !== 0 ? value : null)),
  // "at twenty-three past three", "um sieben vor neun"
  ...(
    [
      ['minutesPast', 1],
      ['minutesTo', -1],
    ] as const
  ).map(([category, sign]) =>
    defineRule(
      'clock',
      ['exactMinuteCount', category, 'clock'],
      ([minutes, link, clock]) =>
        link.isWeak && minutes.value <= 12 ? null : addMinutes(clock, sign * minutes.value),
      { precededBy: 'clockCue', score: 0.6, isWeak: false },
    ),
  ),
  // "a las nueve menos siete"
  defineRule('clock', ['hour', 'minusMinutes', 'exactMinuteCount'], ([hour, , minutes], chart) =>
    (!hour.isWeak || followsTimeCue(hour, chart)) &&
    !isCount(minutes, chart) &&
    !chart.hasItemAt('length', minutes.start) &&
    !chart.hasItemAt('weekday', minutes.start)
      ? addMinutes(hour, -minutes.value)
      : null,
  ),
  // "без семи девять"
  defineRule('clock', ['leadingMinus', 'exactMinuteCount', 'hour'], ([, minutes, hour]) =>
    minutes.end < hour.start ? addMinutes(hour, -minutes.value) : null,
  ),
  // "üçü on sekiz geçe", "dokuza yedi kala"
  ...(
    [
      ['trailingPlus', 1],
      ['trailingMinus', -1],
    ] as const
  ).map(([category, sign]) =>
    defineRule('clock', ['hour', 'suffix', 'exactMinuteCount', category], ([hour, , minutes]) =>
      addMinutes(hour, sign * minutes.value),
    ),
  ),
];
