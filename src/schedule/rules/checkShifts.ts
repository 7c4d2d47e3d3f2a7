import type { RuleSettings } from '../settings';
import { compareShifts, isWork } from '../shifts';
import type { Employee, Shift } from '../types';
import type { Finding, Rule } from './finding';
import { findUnavailableWork, findWorkOnRequestedDaysOff, findWrongRoles } from './suitabilityRules';
import {
  findBreaksOutsideWork,
  findMissingTimes,
  findOverlaps,
  findOverlongShifts,
  findWorkOnDaysOff,
} from './validityRules';
import { findExcessConsecutiveDays, findExcessWeeklyHours, findShortRests } from './workloadRules';

const OPEN_SHIFT_RULES: readonly Rule[] = [findMissingTimes, findOverlongShifts, findBreaksOutsideWork];

const EMPLOYEE_RULES: readonly Rule[] = [
  ...OPEN_SHIFT_RULES,
  findOverlaps,
  findWorkOnDaysOff,
  findShortRests,
  findExcessConsecutiveDays,
  findExcessWeeklyHours,
  findUnavailableWork,
  findWorkOnRequestedDaysOff,
  findWrongRoles,
];

/** Runs every rule over one person's shifts, or over the open shifts when `employee` is null. */
export function checkShifts(
  employee: Employee | null,
  shifts: readonly Shift[],
  settings: RuleSettings,
): Finding[] {
  const sortedShifts = [...shifts].sort(compareShifts);
  const schedule = { employee, shifts: sortedShifts, workShifts: sortedShifts.filter(isWork) };
  return (employee ? EMPLOYEE_RULES : OPEN_SHIFT_RULES).flatMap((rule) => rule(schedule, settings));
}
