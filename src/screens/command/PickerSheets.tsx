import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import type { IsoDate, TimeRange } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/DateField';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { TimeRangeField } from '../../ui/TimeRangeField';

/** Leaves room for iOS's inline picker. */
const PICKER_SHEET_HEIGHT = 480;

interface FormSheetProps extends PropsWithChildren {
  title: string;
  /** A fixed height. Without it the sheet fits its content. */
  height?: number;
  isValid?: boolean;
  onDone: () => void;
}

/** A form above the proposal. Done hands its value to the proposal, and saves nothing. */
export function FormSheet({ title, height, isValid = true, onDone, children }: FormSheetProps): ReactNode {
  const { t } = useFormatter();
  const { close } = useCurrentSheet();
  const submitForm = (): void => {
    close();
    onDone();
  };
  return (
    <Sheet
      title={title}
      height={height ?? PICKER_SHEET_HEIGHT}
      fitsContent={height === undefined}
      footer={<Button label={t('common.done')} disabled={!isValid} onPress={submitForm} />}
    >
      <SheetScrollView>{children}</SheetScrollView>
    </Sheet>
  );
}

export function DayPickerSheet({ onPick }: { onPick: (date: IsoDate) => void }): ReactNode {
  const { t } = useFormatter();
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  const today = useAppSelector((state) => state.calendar.today);
  const [date, setDate] = useState(today);
  return (
    <FormSheet title={t('question.day')} onDone={() => onPick(date)}>
      <DateField label={t('shift.field.date')} value={date} weekStart={weekStart} onChange={setDate} />
    </FormSheet>
  );
}

export function HoursPickerSheet({
  initialHours,
  onPick,
}: {
  initialHours: TimeRange;
  onPick: (hours: TimeRange) => void;
}): ReactNode {
  const { t } = useFormatter();
  const [hours, setHours] = useState(initialHours);
  return (
    <FormSheet title={t('question.hours')} onDone={() => onPick(hours)}>
      <TimeRangeField value={hours} onChange={setHours} />
    </FormSheet>
  );
}
