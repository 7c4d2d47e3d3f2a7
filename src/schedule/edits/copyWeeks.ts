import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekday, getWeekRange, isDateInRange } from '../dates';
import type { Draft } from '../draft';
import { groupBy } from '../groupBy';
import { normalizeName, toNameKey } from '../names';
import type { Edit } from '../plan';
import { isAvailable } from '../rules/suitabilityRules';
import { compareShifts, isConfirmedOff, isWork, listBreaks } from '../shifts';
import { type DatedTimeRange, hasSameTimes, intervalsOverlap, toInterval } from '../times';
import type { IsoDate, Shift, Template, TimeRange } from '../types';
import { addBreak } from './shiftEdits';
import { insertShiftRow } from './shiftRows';

export type SourceShift = Pick<Shift, 'employeeId' | 'date' | 'kind' | 'start' | 'end' | 'status' | 'roleId'>;
type SourceWork = SourceShift & TimeRange;

/** A run of weeks to repeat. */
export interface Rotation {
  firstDate: IsoDate;
  weekCount: number;
  shifts: readonly SourceShift[];
}

export type UnassignReason = 'off' | 'unavailable' | 'archived' | 'working';

export interface CopySummary {
  workCount: number;
  /** Work that its person cannot take on the new date, and that became an open shift. */
  unassigned: { work: SourceWork; reason: UnassignReason }[];
}

function findUnassignReason(draft: Draft, work: SourceWork): UnassignReason | null {
  if (work.employeeId === null) return null;
  const employee = draft.findRow('employees', work.employeeId);
  if (!employee || employee.archived) return 'archived';
  if (draft.listShifts(employee.id, work.date).some(isConfirmedOff)) return 'off';
  if (!isAvailable(employee.availability, work)) return 'unavailable';
  const interval = toInterval(work);
  const nearbyWork = [-1, 0, 1]
    .flatMap((offset) => draft.listShifts(employee.id, addDays(work.date, offset)))
    .filter(isWork);
  return nearbyWork.some((other) => intervalsOverlap(toInterval(other), interval)) ? 'working' : null;
}

function getOpenShiftKey({ date, start, end, roleId }: DatedTimeRange & Pick<Shift, 'roleId'>): string {
  return [date, start, end, roleId].join();
}

function repeatRotation(
  { firstDate, weekCount, shifts }: Rotation,
  targetDate: IsoDate,
  repeatCount: number,
): SourceShift[] {
  return Array.from({ length: repeatCount }).flatMap((_, repeatIndex) => {
    const dayOffset = countDaysBetween(firstDate, targetDate) + repeatIndex * weekCount * DAYS_PER_WEEK;
    return shifts.map(({ employeeId, date, kind, start, end, status, roleId }) => ({
      employeeId,
      date: addDays(date, dayOffset),
      kind,
      start,
      end,
      status,
      roleId,
    }));
  });
}

/** Repeats a rotation from `targetDate`. It removes nothing, and skips work that is there already, so running it twice adds nothing. */
export function copyWeeks(rotation: Rotation, targetDate: IsoDate, repeatCount: number): Edit<CopySummary> {
  return {
    source: 'manual',
    scope: { range: getWeekRange(targetDate, rotation.weekCount * repeatCount), tables: ['roles'] },
    apply(draft) {
      const summary: CopySummary = { workCount: 0, unassigned: [] };
      const copies = repeatRotation(rotation, targetDate, repeatCount);
      const copiesByCell = groupBy(copies, ({ employeeId, date }) => `${employeeId} ${date}`);
      const unmatchedOpenShifts = groupBy(draft.listShifts(null).filter(isWork), getOpenShiftKey);

      for (const copy of copies.filter(isWork)) {
        // A template may name a role that has been deleted since.
        const work = { ...copy, roleId: draft.findRow('roles', copy.roleId ?? '')?.id ?? null };
        const cellWork =
          work.employeeId === null ? [] : draft.listShifts(work.employeeId, work.date).filter(isWork);
        if (cellWork.some((other) => hasSameTimes(other, work))) continue;
        const reason = findUnassignReason(draft, work);
        const employeeId = reason ? null : work.employeeId;
        if (employeeId === null && unmatchedOpenShifts.get(getOpenShiftKey(work))?.pop()) continue;

        const shift = insertShiftRow(draft, { ...work, employeeId });
        for (const breakShift of listBreaks(copy, copiesByCell.get(`${work.employeeId} ${work.date}`) ?? []))
          addBreak(draft, shift, breakShift);
        summary.workCount += 1;
        if (reason) summary.unassigned.push({ work, reason });
      }

      for (const dayOff of copies.filter(({ kind }) => kind === 'off')) {
        const isActive = draft.findRow('employees', dayOff.employeeId ?? '')?.archived === false;
        if (isActive && draft.listShifts(dayOff.employeeId, dayOff.date).length === 0)
          insertShiftRow(draft, dayOff);
      }
      return summary;
    },
  };
}

/** Lays a template out on the week from `firstDate`. */
export function toRotation({ entries }: Template, firstDate: IsoDate): Rotation {
  const shifts = entries.map(({ weekday, ...entry }): SourceShift => ({
    ...entry,
    date: addDays(firstDate, (weekday - getWeekday(firstDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK),
    status: 'confirmed',
  }));
  return { firstDate, weekCount: 1, shifts };
}

/** Replaces a template of the same name. */
export function saveTemplate(name: string, firstDate: IsoDate): Edit<void> {
  const range = getWeekRange(firstDate);
  return {
    source: 'manual',
    scope: { range, tables: ['templates'] },
    apply(draft) {
      const entries = draft
        .listRows('shifts')
        .filter((shift) => isDateInRange(shift.date, range))
        .sort(compareShifts)
        .map(({ employeeId, date, kind, start, end, roleId }) => ({
          employeeId,
          weekday: getWeekday(date),
          kind,
          start,
          end,
          roleId,
        }));
      const existingTemplate = draft
        .listRows('templates')
        .find((template) => toNameKey(template.name) === toNameKey(name));
      draft.putRow('templates', {
        id: existingTemplate?.id ?? draft.createId(),
        name: normalizeName(name),
        entries,
      });
    },
  };
}
