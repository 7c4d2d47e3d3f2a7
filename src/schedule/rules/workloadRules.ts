import { countDaysBetween, getFirstDateOfWeek } from '../dates';
import { groupBy } from '../groupBy';
import { sumPaidMinutes } from '../paidTime';
import type { RuleSettings } from '../settings';
import { isWork } from '../shifts';
import { MINUTES_PER_HOUR, toInstants } from '../times';
import type { TimedShift } from '../types';
import { createFinding, type Finding, type PersonalSchedule } from './finding';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Rest lies between working days: the gap in a split shift is not rest. */
export function findShortRests({ workShifts }: PersonalSchedule, { minRestHours }: RuleSettings): Finding[] {
  return workShifts.flatMap((work, index) => {
    const previous = workShifts[index - 1];
    if (!previous || previous.date === work.date) return [];
    const restMinutes =
      (toInstants(work).start.getTime() - toInstants(previous).end.getTime()) / MILLISECONDS_PER_MINUTE;
    const isShort = restMinutes >= 0 && restMinutes < minRestHours * MINUTES_PER_HOUR;
    return isShort ? [createFinding('shortRest', work, { related: [previous], amount: restMinutes })] : [];
  });
}

function splitIntoConsecutiveRuns(workShifts: readonly TimedShift[]): TimedShift[][] {
  const runs: TimedShift[][] = [];
  workShifts.forEach((work, index) => {
    const previous = workShifts[index - 1];
    if (previous && countDaysBetween(previous.date, work.date) <= 1) runs.at(-1)?.push(work);
    else runs.push([work]);
  });
  return runs;
}

/** One finding for each day past the limit, so that a run shows in every week that it continues into. */
export function findExcessConsecutiveDays(
  { workShifts }: PersonalSchedule,
  { maxConsecutiveDays }: RuleSettings,
): Finding[] {
  if (maxConsecutiveDays === 0) return [];
  return splitIntoConsecutiveRuns(workShifts).flatMap((run) =>
    run
      .filter((work, index) => work.date !== run[index - 1]?.date)
      .slice(maxConsecutiveDays)
      .map((work, index) =>
        createFinding('consecutiveDays', work, { related: run, amount: maxConsecutiveDays + index + 1 }),
      ),
  );
}

/** Reports a week over the limit, or else over the person's contract, on its last working day. */
export function findExcessWeeklyHours(
  { employee, shifts }: PersonalSchedule,
  settings: RuleSettings,
): Finding[] {
  const limitMinutes = settings.maxWeeklyHours * MINUTES_PER_HOUR || Infinity;
  const contractMinutes = employee?.contractMinutes ?? Infinity;
  const weeks = groupBy(shifts, (shift) => getFirstDateOfWeek(shift.date, settings.weekStart));
  return [...weeks.values()].flatMap((weekShifts) => {
    const related = weekShifts.filter(isWork);
    const lastWork = related.at(-1);
    const amount = sumPaidMinutes(weekShifts);
    if (!lastWork || amount <= Math.min(limitMinutes, contractMinutes)) return [];
    return [
      createFinding(amount > limitMinutes ? 'weeklyHours' : 'overContract', lastWork, { related, amount }),
    ];
  });
}
