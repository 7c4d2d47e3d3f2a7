import { getWeekday } from '../dates';
import { type DatedTimeRange, toInterval } from '../times';
import type { Availability } from '../types';
import { createFinding, type Finding, type PersonalSchedule } from './finding';

/** A night is judged by the weekday on which it starts. */
export function isAvailable(availability: Availability, work: DatedTimeRange): boolean {
  const availableHours = availability[getWeekday(work.date)];
  if (availableHours === undefined) return true;
  if (availableHours === 'unavailable') return false;
  const available = toInterval({ ...availableHours, date: work.date });
  const required = toInterval(work);
  return required.start >= available.start && required.end <= available.end;
}

export function findUnavailableWork({ employee, workShifts }: PersonalSchedule): Finding[] {
  return workShifts
    .filter((work) => employee && !isAvailable(employee.availability, work))
    .map((work) => createFinding('unavailable', work));
}

/** A pending Off is a request that has not been decided. */
export function findWorkOnRequestedDaysOff({ shifts, workShifts }: PersonalSchedule): Finding[] {
  return shifts
    .filter(({ kind, status }) => kind === 'off' && status === 'pending')
    .flatMap((dayOff) => workShifts.filter((work) => work.date === dayOff.date))
    .map((work) => createFinding('requestedOff', work));
}

export function findWrongRoles({ employee, workShifts }: PersonalSchedule): Finding[] {
  return workShifts
    .filter((work) => employee && work.roleId !== null && !employee.roleIds.includes(work.roleId))
    .map((work) => createFinding('wrongRole', work));
}
