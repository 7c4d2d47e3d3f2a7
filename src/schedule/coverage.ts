import { getWeekday } from './dates';
import { groupBy } from './groupBy';
import { isWork } from './shifts';
import { getWallClockMinutes, hasSameTimes, toMinutes } from './times';
import type { Employee, IsoDate, Need, Preset, Shift, TimeRange } from './types';

export interface NeedCoverage {
  need: Need;
  requiredCount: number;
  scheduledCount: number;
}

export interface DayCoverage {
  date: IsoDate;
  headcount: number;
  /** Zero on a day without needs. */
  requiredHeadcount: number;
  /** Can be above zero with enough people at work, when they are on other presets or lack a role. */
  missingHeadcount: number;
  needs: NeedCoverage[];
}

export interface StaffingSetup {
  presets: readonly Preset[];
  needs: readonly Need[];
  employeesById: ReadonlyMap<string, Employee>;
}

function getCoveredFraction(preset: Preset, work: TimeRange): number {
  const start = Math.max(toMinutes(preset.start), toMinutes(work.start));
  const end = Math.min(...[preset, work].map((range) => toMinutes(range.start) + getWallClockMinutes(range)));
  return (end - start) / getWallClockMinutes(preset);
}

/** The presets with the same times; else all that `work` spans (a double); else the one that it mostly covers. */
export function findCoveredPresets(work: TimeRange, presets: readonly Preset[]): Preset[] {
  const equalPresets = presets.filter((preset) => hasSameTimes(preset, work));
  if (equalPresets.length > 0) return equalPresets;
  const spannedPresets = presets.filter((preset) => getCoveredFraction(preset, work) === 1);
  if (spannedPresets.length > 0) return spannedPresets;
  return presets
    .filter((preset) => getCoveredFraction(preset, work) > 0.5)
    .sort((first, second) => getCoveredFraction(second, work) - getCoveredFraction(first, work))
    .slice(0, 1);
}

export function isUnderstaffed({ requiredCount, scheduledCount }: NeedCoverage): boolean {
  return scheduledCount < requiredCount;
}

/** Adds up the presets. Within one, the people of its roles are among those of its total. */
function countPeople(needs: readonly NeedCoverage[], getCount: (coverage: NeedCoverage) => number): number {
  const sumCounts = (entries: NeedCoverage[]): number =>
    entries.reduce((total, entry) => total + getCount(entry), 0);
  let peopleCount = 0;
  for (const needsOfPreset of groupBy(needs, ({ need }) => need.presetId).values()) {
    peopleCount += Math.max(
      sumCounts(needsOfPreset.filter(({ need }) => need.roleId === null)),
      sumCounts(needsOfPreset.filter(({ need }) => need.roleId !== null)),
    );
  }
  return peopleCount;
}

/** `shifts` are those of the whole team on `date`. */
export function getDayCoverage(date: IsoDate, shifts: readonly Shift[], setup: StaffingSetup): DayCoverage {
  const workingEmployees = new Set<Employee>();
  const employeesByPresetId = new Map(setup.needs.map((need) => [need.presetId, new Set<Employee>()]));
  for (const work of shifts.filter(isWork)) {
    const employee = work.employeeId === null ? undefined : setup.employeesById.get(work.employeeId);
    if (!employee) continue;
    workingEmployees.add(employee);
    for (const preset of findCoveredPresets(work, setup.presets))
      employeesByPresetId.get(preset.id)?.add(employee);
  }

  const needs = setup.needs
    .map((need) => ({
      need,
      requiredCount: need.countByWeekday[getWeekday(date)] ?? 0,
      scheduledCount: [...(employeesByPresetId.get(need.presetId) ?? [])].filter(
        (employee) => need.roleId === null || employee.roleIds.includes(need.roleId),
      ).length,
    }))
    .filter(({ requiredCount }) => requiredCount > 0);
  return {
    date,
    headcount: workingEmployees.size,
    requiredHeadcount: countPeople(needs, ({ requiredCount }) => requiredCount),
    missingHeadcount: countPeople(
      needs.filter(isUnderstaffed),
      ({ requiredCount, scheduledCount }) => requiredCount - scheduledCount,
    ),
    needs,
  };
}
