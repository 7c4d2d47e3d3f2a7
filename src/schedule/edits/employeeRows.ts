import isEqual from 'fast-deep-equal';

import type { Draft } from '../draft';
import { normalizeName, validateName } from '../names';
import { pickLeastUsedColor } from '../palette';
import type { Employee } from '../types';

export type EmployeePatch = Partial<Omit<Employee, 'id' | 'createdAt' | 'updatedAt'>>;

function toStoredName(name: string): string {
  const error = validateName(name);
  if (error) throw new RangeError(`Employee name is invalid: ${error}`);
  return normalizeName(name);
}

export function insertEmployeeRow(
  draft: Draft,
  fields: EmployeePatch & { name: string; id?: string },
): Employee {
  return draft.putRow('employees', {
    id: fields.id ?? draft.createId(),
    name: toStoredName(fields.name),
    colorHex: fields.colorHex ?? pickLeastUsedColor(draft.listRows('employees')),
    aliases: fields.aliases ?? [],
    archived: fields.archived ?? false,
    roleIds: fields.roleIds ?? [],
    contractMinutes: fields.contractMinutes ?? null,
    hourlyRate: fields.hourlyRate ?? null,
    availability: fields.availability ?? {},
    createdAt: draft.now,
    updatedAt: draft.now,
  });
}

/** A patch that changes no value leaves the row as it is. */
export function updateEmployeeRow(draft: Draft, id: string, patch: EmployeePatch): Employee {
  const current = draft.getRow('employees', id);
  const patched = { ...current, ...patch, name: toStoredName(patch.name ?? current.name) };
  return isEqual(current, patched)
    ? current
    : draft.putRow('employees', { ...patched, updatedAt: draft.now });
}
