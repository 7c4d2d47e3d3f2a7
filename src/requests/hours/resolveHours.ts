import { MAX_SHIFT_MINUTES } from '../../schedule/limits';
import {
  getWallClockMinutes,
  hasSameTimes,
  MINUTES_PER_HOUR,
  toClockTime,
  toMinutes,
} from '../../schedule/times';
import type { TimeRange } from '../../schedule/types';
import type { DayPart, SpokenTime } from '../mentions';
import { narrowByPreferences } from '../narrowByPreferences';
import {
  getLiteralMinutes,
  getMinutesInDayPart,
  HALF_DAY,
  isTwelveHourTime,
  listClockReadings,
  wrapMinutes,
} from './clockReadings';

/** What settles am or pm when the times themselves do not. */
export interface HoursContext {
  presets: readonly TimeRange[];
  /** That person's shifts, on any day. */
  shifts: readonly TimeRange[];
  /** Said with the day, or loose in the same clause. */
  dayPart?: DayPart;
  /** Set, even when empty, only for a break: that person's work on that day. */
  breakWithin?: readonly TimeRange[];
}

export interface HoursReading {
  range: TimeRange;
  /** The other reading, when am or pm was a guess. */
  alternative: TimeRange | null;
}

type Preference = (range: TimeRange) => boolean;

/** "8 to 9 pm" is taken for a long day rather than for a shift shorter than this. */
const MIN_LIKELY_SHIFT_MINUTES = 2 * MINUTES_PER_HOUR;

function createRange(start: number, end: number): TimeRange {
  return { start: toClockTime(start), end: toClockTime(end) };
}

function isWithinLimit(range: TimeRange): boolean {
  return getWallClockMinutes(range) <= MAX_SHIFT_MINUTES;
}

export function containsRange(outer: TimeRange, inner: TimeRange): boolean {
  const offset = wrapMinutes(toMinutes(inner.start) - toMinutes(outer.start));
  return offset + getWallClockMinutes(inner) <= getWallClockMinutes(outer);
}

/** `evidence` rules readings out. `conventions` choose among the rest, which makes the choice a guess. */
function chooseReading(
  ranges: readonly TimeRange[],
  evidence: readonly Preference[],
  conventions: readonly Preference[],
): HoursReading {
  const possibleRanges = narrowByPreferences(ranges, evidence);
  const [range] = narrowByPreferences(possibleRanges, conventions);
  if (!range) throw new RangeError('ranges must not be empty');
  const otherRanges = possibleRanges.filter((other) => other !== range);
  const [alternative = null] = narrowByPreferences(otherRanges, [
    ({ start }) => start !== range.start,
    ...conventions,
  ]);
  return { range, alternative };
}

/** A start of 1 to 5 is in the afternoon, unless the notation or the end shows a 24-hour clock. */
function getConventionalStart(from: SpokenTime, to?: SpokenTime): number {
  const literal = getLiteralMinutes(from);
  const is24Hour = from.is24Hour || (to !== undefined && (to.hour >= 13 || (to.is24Hour && to.hour >= 10)));
  return literal < 6 * MINUTES_PER_HOUR && !is24Hour ? literal + HALF_DAY : literal;
}

/** A part of the day that was said apart from the time is wider: "tonight 4 to 12" starts at 16:00. */
function getStartInLooseDayPart(from: SpokenTime, to: SpokenTime | undefined, dayPart: DayPart): number {
  if (dayPart === 'morning' && from.hour === 12) return getLiteralMinutes(from);
  if (dayPart !== 'evening' && dayPart !== 'night') return getMinutesInDayPart(from, dayPart);
  const endsByMorning = dayPart === 'night' && from.hour < 4 && (to === undefined || to.hour <= 8);
  return getMinutesInDayPart(from, from.hour === 12 || endsByMorning ? 'am' : 'pm');
}

function listEvidence(
  from: SpokenTime,
  to: SpokenTime | undefined,
  hoursContext: HoursContext,
): Preference[] {
  const { presets, shifts, dayPart, breakWithin } = hoursContext;
  const usualRanges = breakWithin ? [] : [...presets, ...shifts];
  const isLiteralStart: Preference = ({ start }) =>
    from.is24Hour === true && toMinutes(start) === getLiteralMinutes(from);
  return [
    // "06:00-23:00" is too long, and must be refused rather than read as 18:00-23:00.
    (range) => to !== undefined && to.hour > 12 && !breakWithin && isLiteralStart(range),
    isWithinLimit,
    (range) => breakWithin?.some((work) => containsRange(work, range)) ?? false,
    ({ start }) => dayPart !== undefined && toMinutes(start) === getStartInLooseDayPart(from, to, dayPart),
    isLiteralStart,
    (range) => usualRanges.some((usual) => hasSameTimes(usual, range)),
  ];
}

function listEndReadings(from: SpokenTime, to: SpokenTime): number[] {
  // "10 in the morning to 6 at night"
  const startsInMorning = from.dayPart === 'morning' || from.dayPart === 'am';
  if (startsInMorning && from.hour < 12 && to.dayPart === 'night' && (to.hour === 5 || to.hour === 6)) {
    return [getMinutesInDayPart(to, 'pm')];
  }
  // In "10 to 6 at night" the night is the whole shift. In "8 to 12 in the morning" so is the morning.
  if (to.dayPart === 'night' && to.hour === 6) return [getMinutesInDayPart(to, 'am')];
  if (to.dayPart === 'morning' && to.hour === 12) return listClockReadings({ ...to, dayPart: undefined });
  return listClockReadings(to);
}

/** The hours from `from` to `to`, whether they were said together or apart. */
export function resolveRange(from: SpokenTime, to: SpokenTime, hoursContext: HoursContext): HoursReading {
  const literalRange = createRange(getLiteralMinutes(from), getLiteralMinutes(to));
  // "08:00-08:00" is a 24-hour shift, which the schedule refuses; it must not become a 12-hour one.
  if (
    from.is24Hour &&
    to.is24Hour &&
    !from.dayPart &&
    !to.dayPart &&
    literalRange.start === literalRange.end
  ) {
    return { range: literalRange, alternative: null };
  }
  const ranges = listClockReadings(from).flatMap((start) =>
    listEndReadings(from, to).map((end) => createRange(start, end)),
  );
  const isBreak = hoursContext.breakWithin !== undefined;
  const minMinutes = isBreak || from.hour < 6 ? 0 : MIN_LIKELY_SHIFT_MINUTES;
  const isShortest: Preference = (range) => getWallClockMinutes(range) <= HALF_DAY;
  // In "l'après-midi de 2h à 6h" the start shows that "h" is no 24-hour notation.
  const hasLiteralEnd = (start: string): boolean =>
    !isTwelveHourTime(from) || (to.is24Hour === true && (!from.is24Hour || start === literalRange.start));
  return chooseReading(ranges, listEvidence(from, to, hoursContext), [
    // "7 to 11 pm"
    (range) => to.dayPart !== undefined && isShortest(range) && getWallClockMinutes(range) >= minMinutes,
    ({ start }) => toMinutes(start) === getConventionalStart(from, to),
    // "15 to 5"
    ({ start, end }) => !isBreak && hasLiteralEnd(start) && end === literalRange.end,
    isShortest,
  ]);
}

export function resolveStartAndLength(
  from: SpokenTime,
  minutes: number,
  hoursContext: HoursContext,
): HoursReading {
  const ranges = listClockReadings(from).map((start) => createRange(start, start + minutes));
  return chooseReading(ranges, listEvidence(from, undefined, hoursContext), [
    ({ start }) => toMinutes(start) === getConventionalStart(from),
  ]);
}

/** `shift` with one end changed to `time`, in the reading that is nearest to that end's present time. */
export function resolveNewEdge(
  edge: 'start' | 'end',
  time: SpokenTime,
  shift: TimeRange,
  dayPart?: DayPart,
): HoursReading {
  const ranges = listClockReadings(time).map((minutes) => ({
    start: shift.start,
    end: shift.end,
    [edge]: toClockTime(minutes),
  }));
  const isInDayPart: Preference = (range) =>
    dayPart !== undefined && toMinutes(range[edge]) === getStartInLooseDayPart(time, undefined, dayPart);
  const isNearest: Preference = (range) =>
    wrapMinutes(toMinutes(range[edge]) - toMinutes(shift[edge]) + HALF_DAY / 2) <= HALF_DAY;
  return chooseReading(ranges, [isWithinLimit], [isNearest, isInDayPart]);
}
