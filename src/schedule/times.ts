import { toEpochDay } from './dates';
import { memoize } from './memoize';
import type { ClockTime, IsoDate, TimeRange } from './types';

const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export type DatedTimeRange = TimeRange & { date: IsoDate };

/** A half-open range of wall-clock minutes since 1970-01-01, comparable across dates. */
export interface Interval {
  start: number;
  end: number;
}

export function isValidTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

/** Minutes since midnight. */
export const toMinutes = memoize(
  (time: ClockTime): number => Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3)),
);

/** Wraps around midnight in both directions: -60 is 23:00 and 1500 is 01:00. */
export function toClockTime(minutes: number): ClockTime {
  const minuteOfDay = ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** The time that the device's clock shows at `instant`. */
export function getClockTime(instant: Date): ClockTime {
  return toClockTime(instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes());
}

export function endsNextDay({ start, end }: TimeRange): boolean {
  return end <= start;
}

export function hasSameTimes(
  first: { start: ClockTime | null; end: ClockTime | null },
  second: { start: ClockTime | null; end: ClockTime | null },
): boolean {
  return first.start === second.start && first.end === second.end;
}

/** The length by the wall clock. Equal ends give 24 hours. */
export function getWallClockMinutes(range: TimeRange): number {
  return toMinutes(range.end) - toMinutes(range.start) + (endsNextDay(range) ? MINUTES_PER_DAY : 0);
}

/** `Date` carries the minutes over into a local date and time, and only then applies the time zone. */
function toInstant(wallClockMinutes: number): Date {
  return new Date(1970, 0, 1, 0, wallClockMinutes);
}

/** The two instants in the device's time zone. */
export function toInstants(range: DatedTimeRange): { start: Date; end: Date } {
  const { start, end } = toInterval(range);
  return { start: toInstant(start), end: toInstant(end) };
}

export function countMinutesBetween(start: Date, end: Date): number {
  return (end.getTime() - start.getTime()) / MILLISECONDS_PER_MINUTE;
}

/** The length in real time, which differs from the wall clock across a clock change. */
export function getElapsedMinutes(range: DatedTimeRange): number {
  const { start, end } = toInstants(range);
  // A start inside a skipped hour resolves to an instant that can lie after the end.
  return Math.max(0, countMinutesBetween(start, end));
}

export function toInterval(range: DatedTimeRange): Interval {
  const start = toEpochDay(range.date) * MINUTES_PER_DAY + toMinutes(range.start);
  return { start, end: start + getWallClockMinutes(range) };
}

export function intervalsOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}
