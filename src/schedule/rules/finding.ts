import type { RuleSettings } from '../settings';
import type { Employee, IsoDate, Shift, TimedShift } from '../types';

export type RuleName =
  | 'missingTimes'
  | 'tooLong'
  | 'overlap'
  | 'pendingOverlap'
  | 'workOnDayOff'
  | 'offRemovesShifts'
  | 'workReplacesOff'
  | 'breakOutsideWork'
  | 'shortRest'
  | 'consecutiveDays'
  | 'weeklyHours'
  | 'overContract'
  | 'unavailable'
  | 'requestedOff'
  | 'wrongRole';

export interface Finding {
  rule: RuleName;
  employeeId: string | null;
  /** The date of the cell that shows the finding. */
  date: IsoDate;
  /** Every shift that contributes; the one on `date` comes first. */
  shifts: readonly Shift[];
  /** Days for `consecutiveDays`; minutes for the rules about length, rest and hours; otherwise 0. */
  amount: number;
}

/** One person's shifts in date order, or the open shifts when `employee` is null. */
export interface PersonalSchedule {
  employee: Employee | null;
  shifts: readonly Shift[];
  workShifts: readonly TimedShift[];
}

export type Rule = (schedule: PersonalSchedule, settings: RuleSettings) => Finding[];

export function createFinding(
  rule: RuleName,
  shift: Shift,
  { related = [], amount = 0 }: { related?: readonly Shift[]; amount?: number } = {},
): Finding {
  const shifts = [shift, ...related.filter((other) => other.id !== shift.id)];
  return { rule, employeeId: shift.employeeId, date: shift.date, shifts, amount };
}

/** Such a finding is about the week's total, not about one of its shifts. */
export function concernsWholeWeek({ rule }: Finding): boolean {
  return rule === 'weeklyHours' || rule === 'overContract';
}
