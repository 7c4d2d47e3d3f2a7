import type { Draft } from '../draft';
import { groupBy } from '../groupBy';
import { compareShifts } from '../shifts';
import type { Shift } from '../types';
import type { IncomingShift } from './incomingSchedule';
import { getCellKindKey, getShiftKey } from './shiftKeys';

/**
 * Matches one to one against the saved shifts: by id on any date, then equal shifts under another id.
 * With `matchesByCell`, what is left in one person's day then counts as the same shift with new times.
 */
export function matchShifts(
  draft: Draft,
  incomingShifts: readonly IncomingShift[],
  { matchesByCell }: { matchesByCell: boolean },
): Map<IncomingShift, Shift> {
  const savedShifts = new Map<IncomingShift, Shift>();
  for (const incoming of incomingShifts) {
    const saved = incoming.id === undefined ? null : draft.findRow('shifts', incoming.id);
    if (saved) savedShifts.set(incoming, saved);
  }

  const incomingDates = new Set(incomingShifts.map(({ date }) => date));
  const shiftsOnDates = draft.listRows('shifts').filter(({ date }) => incomingDates.has(date));
  for (const getKey of matchesByCell ? [getShiftKey, getCellKindKey] : [getShiftKey]) {
    const matchedShifts = new Set(savedShifts.values());
    const candidatesByKey = groupBy(
      shiftsOnDates.filter((shift) => !matchedShifts.has(shift)).sort(compareShifts),
      getKey,
    );
    for (const incoming of incomingShifts.filter((shift) => !savedShifts.has(shift))) {
      const saved = candidatesByKey.get(getKey(incoming))?.shift();
      if (saved) savedShifts.set(incoming, saved);
    }
  }
  return savedShifts;
}
