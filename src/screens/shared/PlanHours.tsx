import { type ReactNode, useMemo } from 'react';

import { describeWeekHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import { applyRowChanges, type ChangeSet } from '../../schedule/changeSet';
import { getEnclosingRange, getFirstDateOfWeek, getWeekRange, isDateInRange } from '../../schedule/dates';
import { groupBy } from '../../schedule/groupBy';
import { getLabourCost, sumPaidMinutes } from '../../schedule/paidTime';
import type { DateRange, Employee, WeekStart } from '../../schedule/types';
import { useAppSelector, useSnapshot } from '../../store/hooks';
import { selectEmployees } from '../../store/teamSelectors';
import { CappedSection } from './CappedSection';
import { EmployeeDot } from './EmployeeDot';

interface ChangedWeek {
  range: DateRange;
  employeeIds: string[];
}

/** The first week that changes, and those of its changed people who have a contract or a pay rate. */
function findChangedWeek(
  changes: ChangeSet,
  employees: readonly Employee[],
  weekStart: WeekStart,
): ChangedWeek | null {
  const shifts = changes.shifts
    .flatMap(({ before, after }) => [before, after])
    .filter((shift) => shift !== null);
  if (shifts.length === 0) return null;
  const range = getWeekRange(
    getFirstDateOfWeek(getEnclosingRange(shifts.map(({ date }) => date)).from, weekStart),
  );
  const changedIds = new Set(
    shifts.filter(({ date }) => isDateInRange(date, range)).map(({ employeeId }) => employeeId),
  );
  const employeeIds = employees
    .filter(
      ({ id, contractMinutes, hourlyRate }) =>
        changedIds.has(id) && (contractMinutes !== null || hourlyRate !== null),
    )
    .map(({ id }) => id);
  return employeeIds.length > 0 ? { range, employeeIds } : null;
}

/** Each changed person's week after a plan, against their contract. Nothing for a team without contracts or pay. */
export function PlanHours({ changes }: { changes: ChangeSet }): ReactNode {
  const formatter = useFormatter();
  const { t, formatDateRange, formatMoney } = formatter;
  const employees = useAppSelector(selectEmployees);
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  const week = useMemo(() => findChangedWeek(changes, employees, weekStart), [changes, employees, weekStart]);
  const { data: snapshot, isLoading } = useSnapshot(week);
  if (!week || !snapshot || isLoading) return null;

  const weekShifts = applyRowChanges(snapshot.shifts, changes.shifts).filter(({ date }) =>
    isDateInRange(date, week.range),
  );
  const shiftsByEmployee = groupBy(weekShifts, (shift) => shift.employeeId);
  const listedIds = new Set(week.employeeIds);
  return (
    <CappedSection
      title={t('preview.hours', { range: formatDateRange(week.range) })}
      items={employees.filter(({ id }) => listedIds.has(id))}
      getRowProps={(employee) => {
        const paidMinutes = sumPaidMinutes(shiftsByEmployee.get(employee.id) ?? []);
        const cost = getLabourCost(employee, paidMinutes);
        return {
          title: employee.name,
          value: describeWeekHours(paidMinutes, employee.contractMinutes, formatter),
          subtitle: cost !== null && t('week.labourCost', { amount: formatMoney(cost) }),
          leading: <EmployeeDot employeeId={employee.id} />,
        };
      }}
    />
  );
}
