import type { Draft } from '../../draft';
import { toNameKey } from '../../names';
import type { Operation } from '../../types';
import { insertEmployeeRow, updateEmployeeRow } from '../employeeRows';

/** Dictation and quick typing give "carl". A name that has a capital anywhere stays as it is. */
export function capitalizeName(name: string): string {
  if (name !== name.toLowerCase()) return name;
  return name.replace(/(?:^|[\s-])\p{Ll}/gu, (wordStart) => wordStart.toUpperCase());
}

/** Creates each unknown person once, restores the archived ones, and returns `operations` with every id set. */
export function addPeople(draft: Draft, operations: readonly Operation[]): Operation[] {
  const createdIdByNameKey = new Map<string, string>();

  const ensureEmployee = (employeeId: string | null, name: string): string => {
    if (employeeId !== null) {
      if (draft.getRow('employees', employeeId).archived)
        updateEmployeeRow(draft, employeeId, { archived: false });
      return employeeId;
    }
    const nameKey = toNameKey(name);
    const createdId =
      createdIdByNameKey.get(nameKey) ?? insertEmployeeRow(draft, { name: capitalizeName(name) }).id;
    createdIdByNameKey.set(nameKey, createdId);
    return createdId;
  };

  return operations.map((operation) => ({
    ...operation,
    employeeId: ensureEmployee(operation.employeeId, operation.employeeRef),
    otherEmployeeId:
      operation.otherEmployeeRef === null
        ? null
        : ensureEmployee(operation.otherEmployeeId, operation.otherEmployeeRef),
  }));
}
