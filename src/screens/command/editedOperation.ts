import { ACTION_BY_KIND, type PartialOperation } from '../../requests/proposal';
import { hasSameTimes } from '../../schedule/times';
import type { Operation, Preset } from '../../schedule/types';
import type { EntryValues } from '../entry/EntryFields';

/** Applies `patch`, and drops the references to saved shifts that no longer fit the operation. */
export function patchOperation(
  original: PartialOperation,
  patch: Partial<Operation> & Pick<Operation, 'date'>,
): Operation {
  const patched = { ...original, ...patch };
  const hasSameAction = patched.action === original.action;
  const hasSameDate = hasSameAction && patched.date === original.date;
  const hasSameCell = hasSameDate && patched.employeeId === original.employeeId;
  return {
    ...patched,
    placement: hasSameAction ? patched.placement : undefined,
    movedShiftId: hasSameAction ? patched.movedShiftId : undefined,
    targetShiftId: hasSameCell ? patched.targetShiftId : undefined,
    coverEmployeeId: hasSameCell && patched.status === 'confirmed' ? patched.coverEmployeeId : undefined,
    otherShiftId:
      hasSameDate && patched.otherEmployeeId === original.otherEmployeeId ? patched.otherShiftId : undefined,
  };
}

/** The operation that the Manual Entry form stands for. An untouched note or role stays with its saved shift. */
export function applyEntryValues(
  original: PartialOperation,
  initialValues: EntryValues,
  values: EntryValues,
  presets: readonly Preset[],
): Operation {
  const { kind, employeeId, date, status, breakRange } = values;
  const preset =
    kind === 'work' && breakRange
      ? presets.find((candidate) => hasSameTimes(candidate, values) && candidate.breakRange)
      : undefined;
  const roleId = values.roleId === initialValues.roleId ? original.roleId : values.roleId;
  return patchOperation(original, {
    action: ACTION_BY_KIND[kind],
    employeeId,
    date,
    status,
    start: kind === 'off' ? null : values.start,
    end: kind === 'off' ? null : values.end,
    keepsStatus: false,
    presetId: preset?.id,
    note: values.note === initialValues.note ? original.note : values.note.trim(),
    roleId: kind === 'work' ? roleId : undefined,
  });
}
