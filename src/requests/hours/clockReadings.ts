import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../schedule/times';
import type { DayPart, SpokenTime } from '../mentions';

export const HALF_DAY = MINUTES_PER_DAY / 2;

/** Each part of the day admits the twelve hours from this one on. */
const FIRST_HOUR_BY_DAY_PART: Record<DayPart, number> = {
  am: 0,
  pm: 12,
  morning: 0,
  midday: 8,
  afternoon: 10,
  evening: 15,
  night: 18,
};

const NOON_DAY_PARTS: (DayPart | undefined)[] = ['pm', 'midday', 'afternoon'];

export function wrapMinutes(minutes: number): number {
  return ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** 1.5 is 1:30. */
export function convertDecimalHour(hours: number): SpokenTime {
  return { hour: Math.floor(hours), minute: (hours % 1) * MINUTES_PER_HOUR };
}

/** Minutes since midnight, with the hour taken as said. */
export function getLiteralMinutes({ hour, minute }: SpokenTime): number {
  // "Halb eins" is 12:30, not 00:30.
  const literalHour = hour === 1 && minute < 0 ? 13 : hour;
  return wrapMinutes(literalHour * MINUTES_PER_HOUR + minute);
}

/** True for an hour that a 12-hour clock shows twice a day. */
export function isTwelveHourTime({ hour }: SpokenTime): boolean {
  return hour >= 1 && hour <= 12;
}

export function getMinutesInDayPart({ hour, minute }: SpokenTime, dayPart: DayPart): number {
  const firstHour = FIRST_HOUR_BY_DAY_PART[dayPart];
  return wrapMinutes((firstHour + ((hour - firstHour + 24) % 12)) * MINUTES_PER_HOUR + minute);
}

/** The minutes since midnight that `time` can mean: one, or the literal one and the one 12 hours from it. */
export function listClockReadings(time: SpokenTime): number[] {
  const literal = getLiteralMinutes(time);
  // 午後0時 and 昼の0時 are noon.
  if (time.hour === 0 && NOON_DAY_PARTS.includes(time.dayPart)) return [literal + HALF_DAY];
  if (!isTwelveHourTime(time)) return [literal];
  return time.dayPart
    ? [getMinutesInDayPart(time, time.dayPart)]
    : [literal, wrapMinutes(literal + HALF_DAY)];
}

/** The time `minutes` before `end`. It leaves am or pm open when `end` does. */
export function subtractMinutes(end: SpokenTime, minutes: number): SpokenTime {
  const [reading = 0, otherReading] = listClockReadings(end);
  const start = wrapMinutes(reading - minutes);
  const time = { hour: Math.floor(start / MINUTES_PER_HOUR) % 12 || 12, minute: start % MINUTES_PER_HOUR };
  const isOpen = otherReading !== undefined && !end.is24Hour;
  return isOpen ? time : { ...time, dayPart: start < HALF_DAY ? 'am' : 'pm' };
}
