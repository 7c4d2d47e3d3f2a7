import type { ReactNode } from 'react';

import { listPayrollRanges } from '../../../formats/payroll/ranges';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { DateRange } from '../../../schedule/types';
import { useAppSelector } from '../../../store/hooks';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { DateField } from '../../../ui/DateField';

interface RangeFieldsProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeFields({ value, onChange }: RangeFieldsProps): ReactNode {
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
      <DateField
        label={t('timeOff.firstDay')}
        value={value.from}
        weekStart={weekStart}
        onChange={(from) => onChange({ from, to: from > value.to ? from : value.to })}
      />
      <DateField
        label={t('timeOff.lastDay')}
        value={value.to}
        weekStart={weekStart}
        onChange={(to) => onChange({ from: to < value.from ? to : value.from, to })}
      />
    </>
  );
}
