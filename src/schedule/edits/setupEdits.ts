import type { Draft } from '../draft';
import { normalizeName } from '../names';
import type { Edit } from '../plan';
import type { Need, Preset, Role } from '../types';
import { updateEmployeeRow } from './employeeRows';
import { updateShiftRow } from './shiftRows';

/** Without an `id` the row is new. */
type Unsaved<Row> = Omit<Row, 'id'> & { id?: string };

export function savePreset({ id, name, start, end, breakRange }: Unsaved<Preset>): Edit {
  return {
    source: 'manual',
    scope: { employeeIds: [], tables: ['presets'] },
    apply: (draft) =>
      draft.putRow('presets', {
        id: id ?? draft.createId(),
        name: normalizeName(name),
        start,
        end,
        breakRange,
      }),
  };
}

/** Its needs go with it. Shifts keep their hours. */
export function deletePreset(presetId: string): Edit<void> {
  return {
    source: 'manual',
    scope: { employeeIds: [], tables: ['presets', 'needs'] },
    apply(draft) {
      for (const need of draft.listRows('needs'))
        if (need.presetId === presetId) draft.deleteRow('needs', need.id);
      draft.deleteRow('presets', presetId);
    },
  };
}

/** `holderIds` are all the people who have the role afterwards. */
export function saveRole({ id, name }: Unsaved<Role>, holderIds: readonly string[]): Edit<void> {
  return {
    source: 'manual',
    scope: { tables: ['roles'] },
    apply(draft) {
      const role = draft.putRow('roles', { id: id ?? draft.createId(), name: normalizeName(name) });
      setRoleHolders(draft, role.id, holderIds);
    },
  };
}

/** Its needs go with it, and people and shifts lose it. */
export function deleteRole(roleId: string): Edit<void> {
  return {
    source: 'manual',
    scope: { roleId, tables: ['roles', 'needs'] },
    apply(draft) {
      setRoleHolders(draft, roleId, []);
      for (const shift of draft.listRows('shifts')) updateShiftRow(draft, shift.id, { roleId: null });
      for (const need of draft.listRows('needs'))
        if (need.roleId === roleId) draft.deleteRow('needs', need.id);
      draft.deleteRow('roles', roleId);
    },
  };
}

function setRoleHolders(draft: Draft, roleId: string, holderIds: readonly string[]): void {
  for (const { id, roleIds } of draft.listRows('employees')) {
    if (roleIds.includes(roleId) !== holderIds.includes(id))
      updateEmployeeRow(draft, id, { roleIds: toggleId(roleIds, roleId) });
  }
}

/** Removes `id` when the list has it, and appends it otherwise. */
export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

/** A preset and role have one need, so this replaces any other for the same pair. */
export function saveNeed({ id, presetId, roleId, countByWeekday }: Unsaved<Need>): Edit<void> {
  return {
    source: 'manual',
    scope: { employeeIds: [], tables: ['needs'] },
    apply(draft) {
      for (const need of draft.listRows('needs')) {
        if (need.presetId === presetId && need.roleId === roleId) draft.deleteRow('needs', need.id);
      }
      draft.putRow('needs', { id: id ?? draft.createId(), presetId, roleId, countByWeekday });
    },
  };
}

/** For rows that no other row refers to. */
export function deleteUnreferencedRow(table: 'needs' | 'templates', id: string): Edit<void> {
  return {
    source: 'manual',
    scope: { employeeIds: [], tables: [table] },
    apply: (draft) => draft.deleteRow(table, id),
  };
}
