import type { Draft } from '../draft';
import { groupBy } from '../groupBy';
import { toNameKey } from '../names';
import type { Employee } from '../types';
import type { IncomingEmployee, IncomingSchedule } from './incomingSchedule';
import { getSlotKey } from './shiftKeys';

export interface EmployeeMatches {
  /** By incoming id. A person who is absent from it is new. */
  savedEmployees: Map<string, Employee>;
  /** Names that more than one saved employee could have matched. */
  ambiguousNames: string[];
}

/** Among namesakes: the one with the most equal shifts, then an active one, then one with the same colour. */
function pickNamesake(
  candidates: readonly Employee[],
  incoming: IncomingEmployee,
  schedule: IncomingSchedule,
  draft: Draft,
): Employee | undefined {
  if (candidates.length < 2) return candidates[0];
  const slotKeys = new Set(
    schedule.shifts.filter(({ employeeId }) => employeeId === incoming.id).map(getSlotKey),
  );
  const countEqualShifts = ({ id }: Employee): number =>
    draft.listShifts(id).filter((shift) => slotKeys.has(getSlotKey(shift))).length;
  return [...candidates].sort(
    (first, second) =>
      countEqualShifts(second) - countEqualShifts(first) ||
      Number(first.archived) - Number(second.archived) ||
      Number(second.colorHex === incoming.colorHex) - Number(first.colorHex === incoming.colorHex),
  )[0];
}

/** Matches one to one against the saved employees: by id, then by a stored link, then by name. */
export function matchEmployees(draft: Draft, schedule: IncomingSchedule): EmployeeMatches {
  const savedEmployees = new Map<string, Employee>();
  const unmatchedById = new Map(draft.listRows('employees').map((employee) => [employee.id, employee]));
  const matchRemaining = (findSavedId: (incoming: IncomingEmployee) => string | undefined): void => {
    for (const incoming of schedule.employees.filter(({ id }) => !savedEmployees.has(id))) {
      const savedId = findSavedId(incoming);
      const saved = savedId === undefined ? undefined : unmatchedById.get(savedId);
      if (!saved) continue;
      savedEmployees.set(incoming.id, saved);
      unmatchedById.delete(saved.id);
    }
  };

  if (schedule.origin) {
    matchRemaining(({ id }) => id);
    matchRemaining(({ id }) => draft.findRow('employeeLinks', id)?.employeeId);
  }

  const ambiguousNames = new Set<string>();
  const namesakesByKey = groupBy(unmatchedById.values(), ({ name }) => toNameKey(name));
  matchRemaining((incoming) => {
    const candidates = (namesakesByKey.get(toNameKey(incoming.name)) ?? []).filter(({ id }) =>
      unmatchedById.has(id),
    );
    if (candidates.filter(({ archived }) => !archived).length > 1) ambiguousNames.add(incoming.name);
    return pickNamesake(candidates, incoming, schedule, draft)?.id;
  });
  return { savedEmployees, ambiguousNames: [...ambiguousNames] };
}
