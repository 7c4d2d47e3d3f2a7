import { describeHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import type { PartialOperation } from '../../requests/proposal';
import { capitalizeName } from '../../schedule/edits/operations/addPeople';
import { useEmployeeName } from '../shared/useEmployeeName';

export const KIND_BY_ACTION = { set_shift: 'work', set_break: 'break', set_off: 'off' } as const;

interface OperationText {
  /** "Ana", or "Ben covers for Ana". */
  people: string;
  /** "Mon 11 Jan"; null while the day is unknown. */
  date: string | null;
  /** "09:00–17:00" or "Off"; null for a swap, which `people` describes. */
  change: string | null;
  /** All three, for a button or a screen reader. */
  summary: string;
}

/** Returns a function that puts an operation into words. `isReady` means that a null id is a person to create. */
export function useOperationText(): (operation: PartialOperation, isReady?: boolean) => OperationText {
  const formatter = useFormatter();
  const { t, formatDate, formatList } = formatter;
  const getEmployeeName = useEmployeeName();

  const describeChange = ({ action, start, end }: PartialOperation): string | null => {
    if (action === 'swap') return null;
    return action === 'delete'
      ? t('line.clearDay')
      : describeHours({ kind: KIND_BY_ACTION[action], start, end }, formatter);
  };

  return (operation, isReady = false) => {
    const getName = (employeeId: string | null, mentionedName: string): string => {
      if (employeeId !== null) return getEmployeeName(employeeId);
      return isReady
        ? t('line.newPerson', { name: capitalizeName(mentionedName) })
        : capitalizeName(mentionedName);
    };
    const name = getName(operation.employeeId, operation.employeeRef);
    const people = operation.mode
      ? t(`line.${operation.mode}`, {
          name,
          other: getName(operation.otherEmployeeId, operation.otherEmployeeRef ?? ''),
        })
      : name;
    const date = operation.date && formatDate(operation.date);
    const change = describeChange(operation);
    const status = operation.status === 'pending' ? t('shift.spoken.pending') : null;
    return {
      people,
      date,
      change,
      summary: formatList([people, date, change, status].filter((part) => part !== null)),
    };
  };
}
