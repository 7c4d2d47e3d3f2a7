import isEqual from 'fast-deep-equal';

import type { Draft } from '../draft';
import { isTimed } from '../shifts';
import { endsNextDay } from '../times';
import type { Shift } from '../types';

export type ShiftPatch = Partial<Omit<Shift, 'id' | 'crossesMidnight' | 'createdAt' | 'updatedAt'>>;
export type NewShift = ShiftPatch & Pick<Shift, 'employeeId' | 'date' | 'kind'> & { id?: string };

function deriveTiming(shift: Shift): Shift {
  if (shift.kind === 'off') return { ...shift, start: null, end: null, crossesMidnight: false };
  return { ...shift, crossesMidnight: isTimed(shift) && endsNextDay(shift) };
}

/** Inserts one row and touches no other. `placeShift` also applies the break and Off rules. */
export function insertShiftRow(draft: Draft, fields: NewShift): Shift {
  return draft.putRow(
    'shifts',
    deriveTiming({
      id: fields.id ?? draft.createId(),
      employeeId: fields.employeeId,
      date: fields.date,
      start: fields.start ?? null,
      end: fields.end ?? null,
      crossesMidnight: false,
      kind: fields.kind,
      status: fields.status ?? 'confirmed',
      source: fields.source ?? 'manual',
      note: fields.note ?? '',
      roleId: fields.roleId ?? null,
      commandId: fields.commandId ?? null,
      originTeamId: fields.originTeamId ?? null,
      editedLocally: false,
      createdAt: draft.now,
      updatedAt: draft.now,
    }),
  );
}

/** Updates one row and touches no other. A patch that changes no value leaves the row as it is. */
export function updateShiftRow(draft: Draft, id: string, patch: ShiftPatch): Shift {
  const current = draft.getRow('shifts', id);
  const patched = deriveTiming({ ...current, ...patch });
  if (isEqual(current, patched)) return current;
  const editedLocally = patch.editedLocally ?? patched.originTeamId !== null;
  return draft.putRow('shifts', { ...patched, editedLocally, updatedAt: draft.now });
}
