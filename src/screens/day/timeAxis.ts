import type { DimensionValue } from 'react-native';

import { type Interval, MINUTES_PER_HOUR } from '../../schedule/times';

const MAX_STEP_COUNT = 6;

export interface TimeAxis extends Interval {
  ticks: number[];
}

/** Whole hours around `intervals`, with few enough ticks to label on a phone. */
export function createTimeAxis(intervals: readonly Interval[]): TimeAxis {
  const start =
    Math.floor(Math.min(...intervals.map((interval) => interval.start)) / MINUTES_PER_HOUR) *
    MINUTES_PER_HOUR;
  const length = Math.max(...intervals.map((interval) => interval.end)) - start;
  const step = Math.ceil(length / MAX_STEP_COUNT / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
  const stepCount = Math.ceil(length / step);
  return {
    start,
    end: start + stepCount * step,
    ticks: Array.from({ length: stepCount + 1 }, (_, index) => start + index * step),
  };
}

/** The style that places an interval along the axis. */
export function getAxisPosition(
  axis: TimeAxis,
  { start, end }: Interval,
): { start: DimensionValue; width: DimensionValue } {
  const toPercentage = (minutes: number): DimensionValue => `${(100 * minutes) / (axis.end - axis.start)}%`;
  return { start: toPercentage(start - axis.start), width: toPercentage(end - start) };
}

export function getAxisOffset(axis: TimeAxis, minute: number): { start: DimensionValue } {
  return { start: getAxisPosition(axis, { start: minute, end: minute }).start };
}
