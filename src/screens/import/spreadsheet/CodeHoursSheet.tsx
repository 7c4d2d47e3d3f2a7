import { type ReactNode, useState } from 'react';

import { useFormatter } from '../../../i18n/FormatterContext';
import { MAX_SHIFT_MINUTES } from '../../../schedule/limits';
import { getWallClockMinutes } from '../../../schedule/times';
import type { TimeRange } from '../../../schedule/types';
import { DEFAULT_HOURS } from '../../../schedule/usualHours';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { Sheet, SheetScrollView } from '../../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { TimeRangeField } from '../../../ui/TimeRangeField';

interface CodeHoursSheetProps {
  title: string;
  onSubmit: (hours: TimeRange) => void;
}

export function CodeHoursSheet({ title, onSubmit }: CodeHoursSheetProps): ReactNode {
  const { t, formatDuration } = useFormatter();
  const { close } = useCurrentSheet();
  const [hours, setHours] = useState<TimeRange>(DEFAULT_HOURS);
  const minutes = getWallClockMinutes(hours);
  const isTooLong = minutes > MAX_SHIFT_MINUTES;
  const submitHours = (): void => {
    onSubmit(hours);
    close();
  };
  return (
    <Sheet
      title={title}
      height={460}
      fitsContent
      footer={<Button label={t('common.done')} disabled={isTooLong} onPress={submitHours} />}
    >
      <SheetScrollView>
        <TimeRangeField value={hours} onChange={setHours} />
        {isTooLong && (
          <Callout tone="error" message={t('finding.tooLong', { duration: formatDuration(minutes) })} />
        )}
      </SheetScrollView>
    </Sheet>
  );
}
