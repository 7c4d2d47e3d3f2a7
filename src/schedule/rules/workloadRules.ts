import { countDaysBetween, getFirstDateOfWeek } from '../dates';
import { groupBy } from '../groupBy';
import { sumPaidMinutes } from '../paidTime';
import type { RuleSettings } from '../settings';
import { isWork } from '../shifts';
import { countMinutesBetween, MINUTES_PER_HOUR, toInstants, toInterval } from '../times';
import type { TimedShift } from '../types';
import { createFinding, type Finding, type PersonalSchedule } from './finding';

const MAX_CLOCK_CHANGE_MINUTES = 2 * MINUTES_PER_HOUR;

/** Rest lies between working days: the gap in a split shift is not rest. */
export function findShortRests({ workShifts }: PersonalSchedule, { minRestHours }: RuleSettings): Finding[] {
  const minRestMinutes = minRestHours * MINUTES_PER_HOUR;
  return workShifts.flatMap((work, index) => {
    const previous = workShifts[index - 1];
    if (!previous || previous.date === work.date) return [];
    // Time zone conversion is the rules' largest cost, so a rest that is long in any zone skips it.
    const wallClockMinutes = toInterval(work).start - toInterval(previous).end;
    if (wallClockMinutes >= minRestMinutes + MAX_CLOCK_CHANGE_MINUTES) return [];
    const restMinutes = countMinutesBetween(toInstants(previous).end, toInstants(work).start);
    const isShort = restMinutes >= 0 && restMinutes < minRestMinutes;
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
