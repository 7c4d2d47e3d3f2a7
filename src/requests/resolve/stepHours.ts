import { getWallClockMinutes, hasSameTimes, toClockTime, toMinutes } from '../../schedule/times';
import type { TimeRange } from '../../schedule/types';
import { subtractMinutes } from '../hours/clockReadings';
import {
  resolveRange,
  resolveStartAndLength,
  type HoursContext,
  type HoursReading,
} from '../hours/resolveHours';
import type { DayPart } from '../mentions';
import type { Label } from '../plan/vocabulary';
import type { HoursOption, OpenLine } from '../proposal';
import { findAnswer, findMention } from './scope';
import { listCopyDates } from './stepDays';
import type { Target } from './target';

const MAX_OPTION_COUNT = 4;
const USUAL_BREAK_MINUTES = [30, 60, 15];
const MINUTES_PER_HALF_HOUR = 30;

/** Either the hours of one shift or break, or the question that will supply them. */
export type HoursChoice =
  | { hours: HoursOption; alternativeHours: TimeRange | null; question: null }
  | { hours: null; question: OpenLine['question'] };

function acceptHours(hours: HoursOption, alternativeHours: TimeRange | null = null): HoursChoice {
  return { hours, alternativeHours, question: null };
}

export function askForHours(
  target: Target,
  listOptions: () => HoursOption[],
  id = `hours/${target.stepId}`,
): HoursChoice {
  const answer = findAnswer(target, id, 'hours');
  if (answer) return acceptHours(answer.hours);
  return { hours: null, question: { id, kind: 'hours', options: listOptions().slice(0, MAX_OPTION_COUNT) } };
}

function listPresetHours({ context }: Target): HoursOption[] {
  return context.presets.map(({ id, start, end }) => ({ start, end, presetId: id }));
}

/** The presets and the person's own hours, those that they work most often first. */
export function listUsualHours(target: Target): HoursOption[] {
  const worked = target.calendar.listSavedWork(target.person).map(({ start, end }) => ({ start, end }));
  const countShifts = (hours: TimeRange): number =>
    worked.filter((shift) => hasSameTimes(shift, hours)).length;
  return [...listPresetHours(target), ...worked]
    .filter((hours, index, all) => all.findIndex((other) => hasSameTimes(other, hours)) === index)
    .sort((first, second) => countShifts(second) - countShifts(first));
}

function getHoursContext(
  { context, calendar, person, day, step }: Target,
  nearbyDayPart?: DayPart,
): HoursContext {
  return {
    presets: context.presets,
    shifts: calendar.listSavedWork(person),
    dayPart: day.dayPart ?? nearbyDayPart,
    breakWithin: step.action === 'break' ? calendar.listWork(person, day.date) : undefined,
  };
}

/** Breaks of usual lengths at the time that was said, or else in the middle of that day's shift. */
function listBreakOptions(target: Target, label?: Label): HoursOption[] {
  const time = findMention(target, label, 'time');
  const length = findMention(target, label, 'length');
  const [work] = target.calendar.listWork(target.person, target.day.date);
  return (length ? [length.minutes] : USUAL_BREAK_MINUTES).flatMap((minutes) => {
    if (time)
      return resolveStartAndLength(time.time, minutes, getHoursContext(target, time.nearbyDayPart)).range;
    if (!work) return [];
    const middle = toMinutes(work.start) + getWallClockMinutes(work) / 2;
    const start = middle - (middle % MINUTES_PER_HALF_HOUR);
    return { start: toClockTime(start), end: toClockTime(start + minutes) };
  });
}

function askForMissingHours(target: Target, label?: Label): HoursChoice {
  return askForHours(target, () =>
    target.step.action === 'break' ? listBreakOptions(target, label) : listUsualHours(target),
  );
}

function readClockHours(target: Target, [firstLabel, secondLabel]: readonly Label[]): HoursReading | null {
  const first = findMention(target, firstLabel, 'hours', 'time');
  const second = findMention(target, secondLabel, 'time', 'length');
  if (!first) return null;
  const hoursContext = getHoursContext(target, first.nearbyDayPart);
  if (first.type === 'hours') return resolveRange(first.from, first.to, hoursContext);
  if (second?.type === 'time') return resolveRange(first.time, second.time, hoursContext);
  if (!second) return null;
  const start = first.isEnd ? subtractMinutes(first.time, second.minutes) : first.time;
  return resolveStartAndLength(start, second.minutes, hoursContext);
}

function resolveSaidHours(target: Target, labels: readonly Label[]): HoursChoice {
  const preset = findMention(target, labels[0], 'preset');
  if (preset) {
    const options = listPresetHours(target).filter(({ presetId = '' }) =>
      preset.presetIds.includes(presetId),
    );
    const [only, another] = options;
    return only && !another ? acceptHours(only) : askForHours(target, () => options, `hours/${labels[0]}`);
  }
  const reading = readClockHours(target, labels);
  return reading ? acceptHours(reading.range, reading.alternative) : askForMissingHours(target, labels[0]);
}

function listCopiedHours(target: Target): TimeRange[] {
  const { calendar, step, other, person, day } = target;
  const source = other ?? person;
  const isBreak = step.action === 'break';
  const candidates = listCopyDates(target, step, day.date).map((date) =>
    isBreak ? calendar.listBreaks(source, date) : calendar.listWork(source, date),
  );
  // In "Ana works 9 to 5 on Monday, and Ben the same on Tuesday", Ana has no shift on Ben's day.
  if (!isBreak && !step.like?.day && target.isNamed) candidates.push(...calendar.listRequestedWork(source));
  return candidates.find((ranges) => ranges.length > 0) ?? [];
}

/** One entry for each shift or break that the step sets on the target's day. */
export function resolveStepHours(target: Target): HoursChoice[] {
  const { step } = target;
  if (step.hours.length > 0) return step.hours.map((labels) => resolveSaidHours(target, labels));
  const copied = step.like ? listCopiedHours(target) : [];
  return copied.length > 0
    ? copied.map(({ start, end }) => acceptHours({ start, end }))
    : [askForMissingHours(target)];
}
