import { getEnclosingRange } from '../../dates';
import type { Edit } from '../../plan';
import type { Scope } from '../../snapshot';
import type { Operation } from '../../types';
import { addPeople } from './addPeople';
import { applyDaysOff } from './daysOff';
import { applyDeletions, listDeletions } from './deletions';
import { applyHandOvers } from './handOvers';
import { listFillableOpenShifts } from './openShifts';
import type { OperationOutcome } from './outcome';
import { applyBreaks, applyWork } from './setShifts';

function getScope(operations: readonly Operation[]): Scope {
  if (operations.length === 0) return { employeeIds: [] };
  const namedIds = operations.flatMap(({ action, employeeId, otherEmployeeId }) =>
    action === 'swap' ? [employeeId, otherEmployeeId] : [employeeId],
  );
  const coverIds = operations.map(({ coverEmployeeId }) => coverEmployeeId).filter((id) => id !== undefined);
  return {
    range: getEnclosingRange(operations.map(({ date }) => date)),
    // A new person has no id to list yet, and their colour depends on the whole team.
    employeeIds: namedIds.includes(null) ? undefined : [...new Set([...namedIds, ...coverIds, null])],
    tables: ['presets'],
  };
}

/**
 * One request as one edit. Its result has an outcome for each operation, in the same order.
 * Operations run in phases by action, so the order of the clauses does not matter.
 */
export function applyOperations(
  operations: readonly Operation[],
  commandId: string,
): Edit<OperationOutcome[]> {
  return {
    source: 'ai',
    scope: getScope(operations),
    apply(draft) {
      const outcomes = addPeople(draft, operations).map((operation): OperationOutcome => ({
        operation,
        replaced: [],
        written: [],
        otherShifts: [],
        openShifts: listFillableOpenShifts(draft, operation),
      }));
      const request = { draft, commandId, outcomes };
      // Listed first, because a delete means the person's saved shifts and not one that they receive.
      const deletions = listDeletions(request);
      const handedOverIds = applyHandOvers(request);
      applyDeletions(request, deletions, handedOverIds);
      applyWork(request, deletions, handedOverIds);
      applyDaysOff(request);
      applyBreaks(request);
      return outcomes;
    },
  };
}
