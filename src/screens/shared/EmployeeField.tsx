import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { useAppSelector } from '../../store/hooks';
import { selectActiveEmployees } from '../../store/teamSelectors';
import { SelectField } from '../../ui/SelectField';
import { OptionSheet } from '../../ui/sheet/OptionSheet';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { EmployeeDot } from './EmployeeDot';
import { useEmployeeName } from './useEmployeeName';

interface EmployeePickerSheetProps {
  label: string;
  value?: string | null;
  /** Also offers "Open shift", whose value is null. */
  allowsOpenShift: boolean;
  onChange: (employeeId: string | null) => void;
}

export function EmployeePickerSheet({
  label,
  value,
  allowsOpenShift,
  onChange,
}: EmployeePickerSheetProps): ReactNode {
  const getEmployeeName = useEmployeeName();
  const employees = useAppSelector(selectActiveEmployees);
  const options = [...employees.map((employee) => employee.id), ...(allowsOpenShift ? [null] : [])].map(
    (employeeId) => ({
      value: employeeId,
      label: getEmployeeName(employeeId),
      leading: <EmployeeDot employeeId={employeeId} />,
    }),
  );
  return <OptionSheet title={label} options={options} selectedValue={value} onSelect={onChange} />;
}

interface EmployeeFieldProps extends Pick<EmployeePickerSheetProps, 'allowsOpenShift' | 'onChange'> {
  /** "Employee" unless given. */
  label?: string;
  value: string | null;
  /** Shown for a null `value` instead of "Open shift". */
  newEmployeeName?: string;
}

export function EmployeeField({
  label,
  value,
  newEmployeeName,
  ...pickerProps
}: EmployeeFieldProps): ReactNode {
  const { t } = useFormatter();
  const { openSheet } = useSheets();
  const getEmployeeName = useEmployeeName();
  const fieldLabel = label ?? t('shift.field.employee');
  return (
    <SelectField
      label={fieldLabel}
      valueText={value === null && newEmployeeName ? newEmployeeName : getEmployeeName(value)}
      leading={<EmployeeDot employeeId={value} />}
      onPress={() => openSheet(<EmployeePickerSheet {...pickerProps} label={fieldLabel} value={value} />)}
    />
  );
}
