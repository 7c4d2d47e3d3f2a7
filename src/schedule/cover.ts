import { getFirstDateOfWeek, getWeekRange, isDateInRange } from './dates';
import { groupBy } from './groupBy';
import { sumPaidMinutes } from './paidTime';
import { checkShifts } from './rules/checkShifts';
import type { Finding, RuleName } from './rules/finding';
import { getRuleRange, listRelatedShifts } from './rules/relatedShifts';
import { getSeverity } from './rules/severity';
import type { RuleSettings } from './settings';
import { isConfirmedOff, isWork, listBreaks } from './shifts';
import type { Snapshot } from './snapshot';
import { intervalsOverlap, toInterval } from './times';
import type { Employee, Shift, TimedShift } from './types';

export interface CoverCandidate {
  employee: Employee;
  /** The warnings that taking the shift would cause. */
  warnings: Finding[];
  /** Their other work, or a pending Off, on that date. */
  sameDayShifts: Shift[];
  /** Null when neither the shift nor its current holder has a role. */
  hasMatchingRole: boolean | null;
  /** Paid minutes in that week before taking the shift. */
  weekMinutes: number;
  /** Zero without a contract. */
  minutesUnderContract: number;
}

/** How much each drawback lowers a candidate. A warning that is not listed weighs `DEFAULT_WARNING_PENALTY`. */
const WARNING_PENALTIES: Partial<Record<RuleName, number>> = {
  unavailable: 16,
  wrongRole: 16,
  overContract: 1,
};
const DEFAULT_WARNING_PENALTY = 4;
const SAME_DAY_PENALTY = 6;
const OTHER_ROLE_PENALTY = 2;

function getPenalty({ warnings, sameDayShifts, hasMatchingRole }: CoverCandidate): number {
  const rules = [...new Set(warnings.map(({ rule }) => rule))];
  return (
    rules.reduce((total, rule) => total + (WARNING_PENALTIES[rule] ?? DEFAULT_WARNING_PENALTY), 0) +
    (sameDayShifts.length > 0 ? SAME_DAY_PENALTY : 0) +
    (hasMatchingRole === false ? OTHER_ROLE_PENALTY : 0)
  );
}

/** Everyone who could take `work`, best first. People who are off, or working at that time, are left out. */
export function rankCoverCandidates(
  work: TimedShift,
  snapshot: Pick<Snapshot, 'employees' | 'shifts'>,
  settings: RuleSettings,
): CoverCandidate[] {
  const shiftsByEmployee = groupBy(snapshot.shifts, (shift) => shift.employeeId);
  const week = getWeekRange(getFirstDateOfWeek(work.date, settings.weekStart));
  const ruleRange = getRuleRange({ from: work.date, to: work.date }, settings);
  const holder = snapshot.employees.find((employee) => employee.id === work.employeeId);
  const preferredRoleIds = work.roleId === null ? (holder?.roleIds ?? []) : [work.roleId];
  const coveredShifts = [work, ...listBreaks(work, shiftsByEmployee.get(work.employeeId) ?? [])];

  // The rules would reject these people too, at many times the cost.
  const workInterval = toInterval(work);
  const isConflict = (shift: Shift): boolean =>
    shift.date === work.date &&
    (isWork(shift) ? intervalsOverlap(toInterval(shift), workInterval) : isConfirmedOff(shift));

  const evaluateEmployee = (employee: Employee): CoverCandidate => {
    const shifts = listRelatedShifts(shiftsByEmployee.get(employee.id) ?? [], ruleRange);
    const shiftsAfterCover = [
      ...shifts,
      ...coveredShifts.map((shift) => ({ ...shift, employeeId: employee.id })),
    ];
    const weekMinutes = sumPaidMinutes(shifts.filter((shift) => isDateInRange(shift.date, week)));
    return {
      employee,
      warnings: checkShifts(employee, shiftsAfterCover, settings).filter((finding) =>
        finding.shifts.some((shift) => shift.id === work.id),
      ),
      sameDayShifts: shifts.filter((shift) => shift.date === work.date && shift.kind !== 'break'),
      hasMatchingRole:
        preferredRoleIds.length === 0
          ? null
          : preferredRoleIds.every((roleId) => employee.roleIds.includes(roleId)),
      weekMinutes,
      minutesUnderContract: Math.max(0, (employee.contractMinutes ?? 0) - weekMinutes),
    };
  };

  return snapshot.employees
    .filter((employee) => !employee.archived && employee !== holder)
    .filter((employee) => !shiftsByEmployee.get(employee.id)?.some(isConflict))
    .map(evaluateEmployee)
    .filter(({ warnings }) => warnings.every(({ rule }) => getSeverity(rule, 'manual') === 'warning'))
    .sort(
      (first, second) =>
        getPenalty(first) - getPenalty(second) ||
        second.minutesUnderContract - first.minutesUnderContract ||
        first.weekMinutes - second.weekMinutes,
    );
}
