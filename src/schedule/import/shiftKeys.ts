import type { Shift } from '../types';

type Slot = Pick<Shift, 'date' | 'kind' | 'start' | 'end'>;

/** Equal for shifts with the same date, kind and times, whoever has them. */
export function getSlotKey({ date, kind, start, end }: Slot): string {
  return `${date} ${kind} ${start} ${end}`;
}

/** Equal for equal shifts, whatever their id, status and note. */
export function getShiftKey(shift: Slot & Pick<Shift, 'employeeId'>): string {
  return `${getSlotKey(shift)} ${shift.employeeId ?? ''}`;
}

/** Equal for shifts of one kind in one person's day. */
export function getCellKindKey({
  date,
  kind,
  employeeId,
}: Pick<Shift, 'date' | 'kind' | 'employeeId'>): string {
  return `${date} ${kind} ${employeeId ?? ''}`;
}
