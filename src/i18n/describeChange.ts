import { describeHours } from './describe';
import type { Formatter } from './formatter';
import type { RowChange, ShiftSummary } from '../schedule/types';

/** "09:00–17:00 → 10:00–18:00", or the one side of an added or removed shift. Person, date and status show where they differ. */
export function describeChange(
  { before, after }: RowChange<ShiftSummary>,
  formatter: Formatter,
  getName: (employeeId: string | null) => string,
): string {
  const { t, formatDate, formatList } = formatter;
  const describeSide = (shift: ShiftSummary, other: ShiftSummary): string =>
    formatList([
      ...(shift.employeeId === other.employeeId ? [] : [getName(shift.employeeId)]),
      ...(shift.date === other.date ? [] : [formatDate(shift.date)]),
      describeHours(shift, formatter),
      ...([shift, other].some(({ status }) => status === 'pending')
        ? [t(`shift.status.${shift.status}`)]
        : []),
    ]);
  if (before && after)
    return t('importing.change', { before: describeSide(before, after), after: describeSide(after, before) });
  const shift = before ?? after;
  return shift ? describeSide(shift, shift) : '';
}
