import type { ReactNode } from 'react';

import { listPayrollRanges } from '../../../formats/payroll/ranges';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useAppSelector } from '../../../store/hooks';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { DateRangeFields, type DateRangeFieldsProps } from '../../shared/DateRangeFields';

export function PayrollRangeFields({ value, onChange }: DateRangeFieldsProps): ReactNode {
  const { t } = useFormatter();
  const today = useAppSelector((state) => state.calendar.today);
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  return (
    <>
      <ChipGroup>
        {listPayrollRanges(today, weekStart).map(({ name, range }) => (
          <Chip
            key={name}
            label={t(`payroll.range.${name}`)}
            isSelected={range.from === value.from && range.to === value.to}
            onPress={() => onChange(range)}
          />
        ))}
      </ChipGroup>
      <DateRangeFields value={value} onChange={onChange} />
    </>
  );
}
