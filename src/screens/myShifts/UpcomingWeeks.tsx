import { type ReactNode, useState } from 'react';

import { describeHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import { getWeekRange } from '../../schedule/dates';
import { listUpcomingWeeks } from '../../schedule/ownShifts';
import type { Shift } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { describeShiftDetails } from './describeOwnShift';

const WEEKS_PER_PAGE = 6;

export function UpcomingWeeks({ shifts, now }: { shifts: readonly Shift[]; now: Date }): ReactNode {
  const formatter = useFormatter();
  const { t, formatDate, formatDateRange, formatDuration } = formatter;
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  const [weekCount, setWeekCount] = useState(WEEKS_PER_PAGE);
  const weeks = listUpcomingWeeks(shifts, now, weekStart);

  return (
    <>
      {weeks.slice(0, weekCount).map((week) => (
        <Section
          key={week.firstDate}
          title={t('myShifts.weekTotal', {
            range: formatDateRange(getWeekRange(week.firstDate)),
            duration: formatDuration(week.paidMinutes),
          })}
        >
          {week.shifts.map((shift) => (
            <ListRow
              key={shift.id}
              title={formatDate(shift.date)}
              value={describeHours(shift, formatter)}
              subtitle={describeShiftDetails(shift, shifts, formatter) || undefined}
            />
          ))}
        </Section>
      ))}
      {weeks.length > weekCount && (
        <Button
          variant="plain"
          label={t('myShifts.laterWeeks')}
          onPress={() => setWeekCount(weekCount + WEEKS_PER_PAGE)}
        />
      )}
    </>
  );
}
