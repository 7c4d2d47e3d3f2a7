import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import type { DateRange } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { DateField } from '../../ui/DateField';

export interface DateRangeFieldsProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

/** Moving one end past the other moves that one too, so `from` never follows `to`. */
export function DateRangeFields({ value, onChange }: DateRangeFieldsProps): ReactNode {
  const { t } = useFormatter();
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  return (
    <>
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
