import type { ReactNode } from 'react';

import { joinParts } from '../../../formats/exports/describeRota';
import { getPay, type PersonTotal } from '../../../formats/payroll/payroll';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useAppSelector } from '../../../store/hooks';
import { selectEmployeesById } from '../../../store/teamSelectors';
import { Callout } from '../../../ui/Callout';
import { CappedSection } from '../../shared/CappedSection';
import { EmployeeDot } from '../../shared/EmployeeDot';

interface PayrollPreviewProps {
  totals: readonly PersonTotal[];
  includesPay: boolean;
}

export function PayrollPreview({ totals, includesPay }: PayrollPreviewProps): ReactNode {
  const { t, formatDuration, formatMoney } = useFormatter();
  const employeesById = useAppSelector(selectEmployeesById);
  const pendingCount = totals.flatMap(({ pendingShifts }) => pendingShifts).length;
  const missingRateCount = includesPay
    ? totals.filter((total) => getPay(total, employeesById) === null).length
    : 0;

  const describeTotal = (total: PersonTotal): string => {
    const pay = includesPay ? getPay(total, employeesById) : null;
    return joinParts([formatDuration(total.paidMinutes), pay === null ? null : formatMoney(pay)]);
  };

  return (
    <>
      {pendingCount > 0 && <Callout tone="warning" message={t('payroll.pending', { count: pendingCount })} />}
      {missingRateCount > 0 && (
        <Callout tone="warning" message={t('payroll.missingRates', { count: missingRateCount })} />
      )}
      <CappedSection
        title={t('share.preview')}
        items={totals}
        getRowProps={(total) => ({
          title: total.person.name,
          subtitle: t('shift.count', { count: total.shifts.length }),
          value: describeTotal(total),
          leading: <EmployeeDot employeeId={total.person.id} />,
        })}
      />
      <Callout tone="info" message={t('payroll.totalsHint')} />
    </>
  );
}
