import { useCallback } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { useAppSelector } from '../../store/hooks';
import { selectEmployeesById } from '../../store/teamSelectors';

/** Returns a lookup from an employee id to the name, or to "Open shift" for null. */
export function useEmployeeName(): (employeeId: string | null) => string {
  const { t } = useFormatter();
  const employeesById = useAppSelector(selectEmployeesById);
  return useCallback(
    (employeeId) => (employeeId === null ? t('shift.open') : (employeesById.get(employeeId)?.name ?? '')),
    [employeesById, t],
  );
}
