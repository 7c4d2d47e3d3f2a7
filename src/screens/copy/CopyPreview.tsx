import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import type { CopySummary } from '../../schedule/edits/copyWeeks';
import type { Plan } from '../../schedule/plan';
import { Callout } from '../../ui/Callout';
import { CappedSection } from '../shared/CappedSection';
import { EmployeeDot } from '../shared/EmployeeDot';
import { PlanHours } from '../shared/PlanHours';
import { PlanShortfalls } from '../shared/PlanShortfalls';
import { PlanWarnings } from '../shared/PlanWarnings';
import { useEmployeeName } from '../shared/useEmployeeName';

export function CopyPreview({ plan: { changes, warnings, result } }: { plan: Plan<CopySummary> }): ReactNode {
  const { t, formatDate, formatTimeRange } = useFormatter();
  const getEmployeeName = useEmployeeName();
  if (changes.shifts.length === 0) return <Callout tone="info" message={t('copy.nothingNew')} />;
  return (
    <>
      <CappedSection
        title={t('copy.opened', { count: result.unassigned.length })}
        items={result.unassigned}
        getRowProps={({ work, reason }) => ({
          title: getEmployeeName(work.employeeId),
          value: formatDate(work.date),
          subtitle: `${formatTimeRange(work)} · ${t(`copy.reason.${reason}`)}`,
          leading: <EmployeeDot employeeId={work.employeeId} />,
        })}
      />
      <PlanWarnings warnings={warnings} />
      <PlanShortfalls changes={changes} includesExisting />
      <PlanHours changes={changes} />
    </>
  );
}
