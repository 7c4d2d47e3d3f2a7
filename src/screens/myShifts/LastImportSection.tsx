import type { ReactNode } from 'react';

import { describeChange } from '../../i18n/describeChange';
import { useFormatter } from '../../i18n/FormatterContext';
import { listOwnChanges } from '../../schedule/ownShifts';
import { useLastImport } from '../../store/ownShifts';
import { Callout } from '../../ui/Callout';
import { CappedSection } from '../shared/CappedSection';
import { useEmployeeName } from '../shared/useEmployeeName';

/** What the last import changed for one person. Nothing before the first import. */
export function LastImportSection({ employeeId }: { employeeId: string }): ReactNode {
  const formatter = useFormatter();
  const { t, formatDate, formatTimestamp } = formatter;
  const getEmployeeName = useEmployeeName();
  const lastImport = useLastImport(employeeId);
  if (!lastImport) return null;

  const time = formatTimestamp(lastImport.importedAt);
  const changes = listOwnChanges(lastImport, employeeId);
  if (changes.length === 0) return <Callout tone="info" message={t('myShifts.unchanged', { time })} />;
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
