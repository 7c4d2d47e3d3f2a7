import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../i18n/FormatterContext';
import { toIsoDate, toLocalNoon } from '../schedule/dates';
import type { IsoDate, WeekStart } from '../schedule/types';
import { useDevice } from './DeviceContext';
import { SelectField } from './SelectField';

interface DateFieldProps {
  label: string;
  value: IsoDate;
  weekStart: WeekStart;
  onChange: (date: IsoDate) => void;
}

export function DateField({ label, value, weekStart, onChange }: DateFieldProps): ReactNode {
  const { DateTimePicker } = useDevice();
  const { formatDate, locale, clock24 } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <SelectField
        label={label}
        valueText={formatDate(value, 'full')}
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          label={label}
          value={toLocalNoon(value)}
          locale={locale}
          is24Hour={clock24}
          firstWeekday={weekStart === 'sun' ? 0 : 1}
          onChange={(date) => onChange(toIsoDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
