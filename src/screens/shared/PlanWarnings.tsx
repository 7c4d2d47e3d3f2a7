import type { ReactNode } from 'react';

import { describeFinding } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Finding } from '../../schedule/rules/finding';
import { CappedSection } from './CappedSection';
import { EmployeeDot } from './EmployeeDot';
import { useEmployeeName } from './useEmployeeName';

/** The warnings of a plan that touches several people. */
export function PlanWarnings({ warnings }: { warnings: readonly Finding[] }): ReactNode {
  const formatter = useFormatter();
  const getEmployeeName = useEmployeeName();
  return (
    <CappedSection
      title={formatter.t('preview.warnings')}
      items={warnings}
      getRowProps={(finding) => ({
        title: getEmployeeName(finding.employeeId),
        value: formatter.formatDate(finding.date),
        subtitle: describeFinding(finding, formatter),
        leading: <EmployeeDot employeeId={finding.employeeId} />,
      })}
    />
  );
}
