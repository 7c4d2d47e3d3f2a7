import { type ReactNode, useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { listWeekdays } from '../../schedule/dates';
import type { Availability, Weekday } from '../../schedule/types';
import { DEFAULT_HOURS } from '../../schedule/usualHours';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { TimeRangeField } from '../../ui/TimeRangeField';

const MODES = ['allDay', 'someHours', 'unavailable'] as const;
const INITIAL_VALUES = { allDay: undefined, someHours: DEFAULT_HOURS, unavailable: 'unavailable' } as const;

interface AvailabilitySheetProps {
  initialValue: Availability;
  onChange: (availability: Availability) => void;
}

export function AvailabilitySheet({ initialValue, onChange }: AvailabilitySheetProps): ReactNode {
  const { t, formatWeekday } = useFormatter();
  const { close } = useCurrentSheet();
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  const [availability, setAvailability] = useState(initialValue);

  const changeWeekday = (weekday: Weekday, value: Availability[Weekday]): void => {
    const nextAvailability = { ...availability, [weekday]: value };
    if (value === undefined) delete nextAvailability[weekday];
    setAvailability(nextAvailability);
    onChange(nextAvailability);
  };

  return (
    <Sheet
      title={t('availability.title')}
      height={730}
      footer={<Button label={t('common.done')} onPress={close} />}
    >
      <SheetScrollView>
        {listWeekdays(weekStart).map((weekday) => {
          const value = availability[weekday];
          return (
            <Field key={weekday} label={formatWeekday(weekday)}>
              <SegmentedControl<(typeof MODES)[number]>
                label={formatWeekday(weekday)}
                options={MODES.map((mode) => ({ value: mode, label: t(`availability.${mode}`) }))}
                value={typeof value === 'object' ? 'someHours' : (value ?? 'allDay')}
                onChange={(mode) => changeWeekday(weekday, INITIAL_VALUES[mode])}
              />
              {typeof value === 'object' && (
                <TimeRangeField value={value} onChange={(range) => changeWeekday(weekday, range)} />
              )}
            </Field>
          );
        })}
      </SheetScrollView>
    </Sheet>
  );
}
