import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { useAppSelector } from '../../store/hooks';
import { selectActiveEmployees } from '../../store/teamSelectors';
import { SelectField } from '../../ui/SelectField';
import { OptionSheet } from '../../ui/sheet/OptionSheet';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { EmployeeDot } from './EmployeeDot';
import { useEmployeeName } from './useEmployeeName';

interface EmployeeFieldProps {
  value: string | null;
  /** Also offers "Open shift", whose value is null. */
  allowsOpenShift: boolean;
  onChange: (employeeId: string | null) => void;
}

export function EmployeeField({ value, allowsOpenShift, onChange }: EmployeeFieldProps): ReactNode {
  const { t } = useFormatter();
  const { openSheet } = useSheets();
  const getEmployeeName = useEmployeeName();
  const employees = useAppSelector(selectActiveEmployees);
  const label = t('shift.field.employee');

  const openPicker = (): void => {
    const options = [...employees.map((employee) => employee.id), ...(allowsOpenShift ? [null] : [])].map(
      (employeeId) => ({
        value: employeeId,
        label: getEmployeeName(employeeId),
        leading: <EmployeeDot employeeId={employeeId} />,
      }),
    );
    openSheet(<OptionSheet title={label} options={options} selectedValue={value} onSelect={onChange} />);
  };

  return (
    <SelectField
      label={label}
      valueText={getEmployeeName(value)}
      leading={<EmployeeDot employeeId={value} />}
      onPress={openPicker}
    />
  );
}
