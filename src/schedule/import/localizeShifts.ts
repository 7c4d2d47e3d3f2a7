import { addDays } from '../dates';
import type { Draft } from '../draft';
import { groupBy } from '../groupBy';
import { isBreak, isBreakInside, isWork } from '../shifts';
import type { Employee } from '../types';
import type { IncomingSchedule, IncomingShift } from './incomingSchedule';
import { getShiftKey } from './shiftKeys';

/** One person's equal entries become one, which is confirmed if any of them is. */
function removeDuplicates(shifts: readonly IncomingShift[]): IncomingShift[] {
  return [...groupBy(shifts, getShiftKey).values()].flatMap(
    (equalShifts) => equalShifts.find(({ status }) => status !== 'pending') ?? equalShifts.slice(0, 1),
  );
}

/** A break after midnight belongs to the date on which its night starts. */
function moveBreakToWorkDate(shift: IncomingShift, neighbours: readonly IncomingShift[]): IncomingShift {
  if (!isBreak(shift)) return shift;
  const containingWork = neighbours.filter(
    (work) => work.date <= shift.date && isWork(work) && isBreakInside(shift, work),
  );
  const work = containingWork.find(({ date }) => date === shift.date) ?? containingWork[0];
  return work ? { ...shift, date: work.date } : shift;
}

/** The file's shifts as this device stores them: under its own employee ids, without duplicates. */
export function localizeShifts(
  draft: Draft,
  schedule: IncomingSchedule,
  employeesByIncomingId: ReadonlyMap<string, Employee>,
): IncomingShift[] {
  const dateBeforeRange = addDays(schedule.range.from, -1);
  return [...groupBy(schedule.shifts, (shift) => shift.employeeId)].flatMap(([incomingId, shifts]) => {
    const employeeId = incomingId === null ? null : employeesByIncomingId.get(incomingId)?.id;
    if (employeeId === undefined) throw new RangeError(`schedule.employees lacks the id "${incomingId}"`);
    const neighbours = [...shifts, ...draft.listShifts(employeeId, dateBeforeRange)];
    const localShifts = shifts.map((shift) => moveBreakToWorkDate({ ...shift, employeeId }, neighbours));
    return employeeId === null ? localShifts : removeDuplicates(localShifts);
  });
}
