import type { ReactNode } from 'react';

import { describeChange } from '../../i18n/describeChange';
import { useFormatter } from '../../i18n/FormatterContext';
import { getWeekRange } from '../../schedule/dates';
import { isWholeWeekAdded, listOwnChanges } from '../../schedule/ownShifts';
import type { Shift } from '../../schedule/types';
import { useLastImport } from '../../store/ownShifts';
import { Callout } from '../../ui/Callout';
import { CappedSection } from '../shared/CappedSection';
import { useEmployeeName } from '../shared/useEmployeeName';

interface LastImportSectionProps {
  employeeId: string;
  /** That person's shifts. */
  shifts: readonly Shift[];
}

/** What the last import changed for one person. Nothing before the first import. */
export function LastImportSection({ employeeId, shifts }: LastImportSectionProps): ReactNode {
  const formatter = useFormatter();
  const { t, formatDate, formatDateRange, formatTimestamp } = formatter;
  const getEmployeeName = useEmployeeName();
  const lastImport = useLastImport(employeeId);
  if (!lastImport) return null;

  const time = formatTimestamp(lastImport.importedAt);
  const changes = listOwnChanges(lastImport, employeeId);
  if (changes.length === 0) return <Callout tone="info" message={t('myShifts.unchanged', { time })} />;
  const week = getWeekRange(lastImport.weekStart);
  if (isWholeWeekAdded(changes, shifts, week)) {
    return <Callout tone="info" message={t('myShifts.addedWeek', { time, range: formatDateRange(week) })} />;
  }
  return (
    <CappedSection
      title={t('myShifts.lastImport', { time })}
      items={changes}
      getRowProps={(change) => ({
        title: formatDate(change.shift.date),
        value: t(`myShifts.${change.type}`),
        subtitle: describeChange(change, formatter, getEmployeeName),
      })}
    />
  );
}
