import { MAX_SHIFT_MINUTES } from '../../schedule/limits';
import {
  getWallClockMinutes,
  intervalsOverlap,
  toClockTime,
  toInterval,
  toMinutes,
} from '../../schedule/times';
import type { TimeRange } from '../../schedule/types';
import { resolveNewEdge, type HoursReading } from '../hours/resolveHours';
import type { Step } from '../plan/step';
import type { OperationLine } from '../proposal';
import { chooseShifts } from './chooseShifts';
import { findMention } from './scope';
import { createWorkLines } from './setLines';
import { askForHours, listUsualHours, type HoursChoice } from './stepHours';
import { createLine, type Target } from './target';
import type { Work } from './workingCalendar';

const USUAL_OFFSET_MINUTES = [30, 60, 120];

function offsetHours({ action, direction }: Step, { start, end }: TimeRange, minutes: number): TimeRange {
  const offsetTime = (time: string): string =>
    toClockTime(toMinutes(time) + (direction === 'earlier' ? -minutes : minutes));
  return {
    start: action === 'end' ? start : offsetTime(start),
    end: action === 'start' ? end : offsetTime(end),
  };
}

/** Null when the step says neither a time nor a length. */
function readNewHours(target: Target, work: TimeRange): HoursReading | null {
  const { step, day } = target;
  const mention = findMention(target, step.hours[0]?.[0], 'time', 'hours', 'length');
  if (!mention) return null;
  if (mention.type === 'length')
    return { range: offsetHours(step, work, mention.minutes), alternative: null };
  // "Move her start from 9 to 10" is found as hours.
  const time = mention.type === 'hours' ? mention.to : mention.time;
  const edge = step.action === 'end' ? 'end' : 'start';
  return resolveNewEdge(
    edge,
    time,
    { start: work.start, end: work.end },
    day.dayPart ?? mention.nearbyDayPart,
  );
}

function canAdjust(target: Target, work: Work, allWork: readonly Work[]): boolean {
  const hours = readNewHours(target, work)?.range ?? work;
  const { date } = target.day;
  const overlapsWork = (other: Work): boolean =>
    intervalsOverlap(toInterval({ ...hours, date }), toInterval({ ...other, date }));
  return (
    getWallClockMinutes(hours) <= MAX_SHIFT_MINUTES &&
    !allWork.some((other) => other !== work && overlapsWork(other))
  );
}

function chooseNewHours(target: Target, work: Work): HoursChoice {
  const reading = readNewHours(target, work);
  if (reading) return { hours: reading.range, alternativeHours: reading.alternative, question: null };
  const { step, id } = target;
  const listOptions = (): TimeRange[] =>
    step.direction
      ? USUAL_OFFSET_MINUTES.map((minutes) => offsetHours(step, work, minutes))
      : listUsualHours(target);
  return askForHours(target, listOptions, `hours/${id}`);
}

/** Work that an earlier line sets is adjusted by a line with the same id, which supersedes it. */
function createAdjustedLine(target: Target, work: Work, choice: HoursChoice): OperationLine {
  const hours = choice.hours ?? { start: null, end: null };
  if (!work.line) {
    const fields = { targetShiftId: work.id, keepsStatus: true, placement: 'add' } as const;
    return createLine(target, { action: 'set_shift', ...hours, ...fields }, choice);
  }
  const { id, moveId, spans, operation } = work.line;
  const status = target.step.isTentative ? 'pending' : operation.status;
  const line = createLine(
    target,
    { ...operation, date: target.day.date, presetId: undefined, status, ...hours },
    choice,
  );
  const newSpans = line.spans.filter((span) => !spans.some(({ start }) => start === span.start));
  return {
    ...line,
    id,
    moveId,
    spans: [...spans, ...newSpans].sort((first, second) => first.start - second.start),
  };
}

/** Resolves `start`, `end` and `slide`, which change the times of work that the day already has. */
export function resolveAdjustment(target: Target): OperationLine[] {
  const { calendar, person, day } = target;
  const allWork = calendar.listWork(person, day.date);
  if (allWork.length === 0)
    return createWorkLines(target, [askForHours(target, () => listUsualHours(target))]);

  const adjustable = allWork.filter((work) => canAdjust(target, work, allWork));
  const { shifts, question } = chooseShifts(target, adjustable.length > 0 ? adjustable : allWork, {
    allowsAll: false,
  });
  const [work] = shifts;
  if (!work) return [createLine(target, { action: 'set_shift' }, { question })];

  const choice = chooseNewHours(target, work);
  const line = createAdjustedLine(target, work, choice);
  const adjusted = { ...work, ...choice.hours, line };
  if (choice.hours)
    calendar.setWork(
      person,
      day.date,
      allWork.map((other) => (other === work ? adjusted : other)),
    );
  return [line];
}
