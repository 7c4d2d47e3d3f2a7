import { type ReactNode, useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { countDaysBetween } from '../../schedule/dates';
import { addTimeOff } from '../../schedule/edits/employeeEdits';
import type { Employee, ShiftStatus } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/Text';
import { DateRangeFields } from '../shared/DateRangeFields';
import { SaveFooter } from '../shared/SaveFooter';
import { StatusField } from '../shared/StatusField';
import { useSubmitAndClose } from '../shared/useSubmitAndClose';

const MAX_DAY_COUNT = 366;

export function TimeOffSheet({ employee }: { employee: Employee }): ReactNode {
  const { t } = useFormatter();
  const submitAndClose = useSubmitAndClose();
  const today = useAppSelector((state) => state.calendar.today);
  const [range, setRange] = useState({ from: today, to: today });
  const [status, setStatus] = useState<ShiftStatus>('confirmed');
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  const isTooLong = dayCount > MAX_DAY_COUNT;

  return (
    <Sheet
      title={t('timeOff.title')}
      subtitle={employee.name}
      height={560}
      fitsContent
      footer={
        <SaveFooter
          canSave={!isTooLong}
          onSave={() => submitAndClose(addTimeOff(employee.id, range, status))}
        />
      }
    >
      <SheetScrollView>
        <DateRangeFields value={range} onChange={setRange} />
        <Text variant="caption" color={isTooLong ? 'danger' : 'secondaryText'}>
          {isTooLong ? t('timeOff.tooLong') : t('timeOff.dayCount', { count: dayCount })}
        </Text>
        <StatusField value={status} onChange={setStatus} />
      </SheetScrollView>
    </Sheet>
  );
}
