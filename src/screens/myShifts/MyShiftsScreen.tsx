import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { findNextWork } from '../../schedule/ownShifts';
import type { Employee } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { selectOwnEmployee, useUpcomingShifts } from '../../store/ownShifts';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { EmptyState } from '../../ui/EmptyState';
import { usePickFile } from '../import/useFileInbox';
import { useShareCalendar } from '../share/useShareCalendar';
import { Screen } from '../shared/Screen';
import { useCurrentTime } from '../shared/useCurrentTime';
import { LastImportSection } from './LastImportSection';
import { NextShiftCard } from './NextShiftCard';
import { OwnEmployeeSection } from './OwnEmployeeSection';
import { UpcomingWeeks } from './UpcomingWeeks';

function OwnShifts({ employee }: { employee: Employee }): ReactNode {
  const { t } = useFormatter();
  const now = useCurrentTime();
  const pickFile = usePickFile();
  const shareCalendar = useShareCalendar(employee.id);
  const { data: shifts, hasFailed } = useUpcomingShifts(employee.id);
  const nextWork = shifts && findNextWork(shifts, now);

  return (
    <Screen
      footer={
        nextWork && <Button icon={CalendarPlus} label={t('myShifts.addToCalendar')} onPress={shareCalendar} />
      }
    >
      {hasFailed && <Callout tone="error" message={t('common.loadFailed')} />}
      {shifts && (
        <>
          {nextWork ? (
            <NextShiftCard work={nextWork} shifts={shifts} colorHex={employee.colorHex} now={now} />
          ) : (
            <EmptyState icon={CalendarClock} title={t('myShifts.none')} message={t('myShifts.noneHint')}>
              <Button label={t('importing.openRoster')} onPress={pickFile} />
            </EmptyState>
          )}
          <LastImportSection employeeId={employee.id} shifts={shifts} />
          <UpcomingWeeks shifts={shifts} now={now} />
          <OwnEmployeeSection />
        </>
      )}
    </Screen>
  );
}

export function MyShiftsScreen(): ReactNode {
  const employee = useAppSelector(selectOwnEmployee);
  if (employee) return <OwnShifts key={employee.id} employee={employee} />;
  return (
    <Screen>
      <OwnEmployeeSection />
    </Screen>
  );
}
