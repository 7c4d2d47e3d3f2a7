import { type ReactNode, useMemo } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { applyRowChanges, type ChangeSet } from '../../schedule/changeSet';
import { getDayCoverage, isUnderstaffed } from '../../schedule/coverage';
import { getEnclosingRange } from '../../schedule/dates';
import { groupBy } from '../../schedule/groupBy';
import { useAppSelector, useSnapshot } from '../../store/hooks';
import { selectNeeds, selectPresets } from '../../store/teamSelectors';
import { CappedSection } from './CappedSection';
import { useNeedName } from './useNeedName';

interface PlanShortfallsProps {
  changes: ChangeSet;
  /** Also lists the unmet needs from which the plan takes nobody away. */
  includesExisting?: boolean;
}

/** The needs that a plan leaves unmet by taking people away. Nothing for a team without needs. */
export function PlanShortfalls({ changes, includesExisting = false }: PlanShortfallsProps): ReactNode {
  const { t, formatDate } = useFormatter();
  const getNeedName = useNeedName();
  const presets = useAppSelector(selectPresets);
  const needs = useAppSelector(selectNeeds);
  const dates = useMemo(
    () =>
      [
        ...new Set(
          changes.shifts
            .flatMap(({ before, after }) => (includesExisting ? [before, after] : [before]))
            .flatMap((shift) => shift?.date ?? []),
        ),
      ].sort(),
    [changes, includesExisting],
  );
  const scope = useMemo(
    () => (needs.length > 0 && dates.length > 0 ? { range: getEnclosingRange(dates) } : null),
    [needs, dates],
  );
  const { data: snapshot, isLoading } = useSnapshot(scope);

  const shortfalls = useMemo(() => {
    if (!snapshot || isLoading) return [];
    const employeesById = new Map(
      applyRowChanges(snapshot.employees, changes.employees).map((employee) => [employee.id, employee]),
    );
    const shiftsByDate = groupBy(applyRowChanges(snapshot.shifts, changes.shifts), (shift) => shift.date);
    const savedShiftsByDate = groupBy(snapshot.shifts, (shift) => shift.date);
    const setup = { presets, needs, employeesById };
    return dates.flatMap((date) => {
      const savedNeeds = getDayCoverage(date, savedShiftsByDate.get(date) ?? [], setup).needs;
      return getDayCoverage(date, shiftsByDate.get(date) ?? [], setup)
        .needs.filter(
          ({ scheduledCount }, index) =>
            includesExisting || scheduledCount < (savedNeeds[index]?.scheduledCount ?? 0),
        )
        .filter(isUnderstaffed)
        .map((coverage) => ({ ...coverage, date }));
    });
  }, [snapshot, isLoading, changes, dates, presets, needs, includesExisting]);

  return (
    <CappedSection
      title={t('preview.understaffed')}
      items={shortfalls}
      getRowProps={({ need, date, scheduledCount, requiredCount }) => ({
        title: getNeedName(need),
        value: formatDate(date),
        subtitle: t('problems.understaffed', { scheduled: scheduledCount, required: requiredCount }),
      })}
    />
  );
}
