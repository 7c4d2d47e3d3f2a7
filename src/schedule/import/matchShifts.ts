import { isDateInRange } from '../dates';
import type { Draft } from '../draft';
import { groupBy } from '../groupBy';
import { compareShifts } from '../shifts';
import type { DateRange, Shift } from '../types';
import type { IncomingShift } from './incomingSchedule';
import { getCellKey, getShiftKey } from './shiftKeys';

/**
 * Matches one to one against the saved shifts: by id on any date, then equal shifts under another id.
 * With `matchesByCell`, what is left in one person's day then counts as the same shift with new times.
 */
export function matchShifts(
  draft: Draft,
  incomingShifts: readonly IncomingShift[],
  { range, matchesByCell }: { range: DateRange; matchesByCell: boolean },
): Map<IncomingShift, Shift> {
  const savedShifts = new Map<IncomingShift, Shift>();
  for (const incoming of incomingShifts) {
    const saved = incoming.id === undefined ? null : draft.findRow('shifts', incoming.id);
    if (saved) savedShifts.set(incoming, saved);
  }

  const shiftsInRange = draft.listRows('shifts').filter(({ date }) => isDateInRange(date, range));
  for (const getKey of matchesByCell ? [getShiftKey, getCellKey] : [getShiftKey]) {
    const matchedShifts = new Set(savedShifts.values());
    const candidatesByKey = groupBy(
      shiftsInRange.filter((shift) => !matchedShifts.has(shift)).sort(compareShifts),
      getKey,
    );
    for (const incoming of incomingShifts.filter((shift) => !savedShifts.has(shift))) {
      const saved = candidatesByKey.get(getKey(incoming))?.shift();
      if (saved) savedShifts.set(incoming, saved);
    }
  }
  return savedShifts;
}
