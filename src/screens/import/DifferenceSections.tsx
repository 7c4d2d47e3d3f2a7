import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeDatedHours, describeFinding, describeHours } from '../../i18n/describe';
import { describeChange } from '../../i18n/describeChange';
import { useFormatter } from '../../i18n/FormatterContext';
import type { ShiftDifference } from '../../schedule/import/diffShifts';
import type { Finding, RuleName } from '../../schedule/rules/finding';
import type { Employee, ShiftSummary } from '../../schedule/types';
import { ColorDot } from '../../ui/ColorDot';
import type { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { CappedSection } from '../shared/CappedSection';
import { getShownShift, type ImportSummary } from './importSummary';

/** The list of conflicts reports these. */
const CONFLICT_RULES: readonly RuleName[] = ['pendingOverlap', 'workOnDayOff'];

type RowProps = ComponentProps<typeof ListRow>;

interface DifferenceSectionsProps {
  summary: ImportSummary;
  warnings: readonly Finding[];
  /** The team as it is after the import. */
  employeesById: ReadonlyMap<string | null, Employee>;
}

function DifferenceDetails({
  difference,
  changeText,
}: {
  difference: ShiftDifference;
  changeText: string;
}): ReactNode {
  const formatter = useFormatter();
  const { t, formatList } = formatter;
  const { before, after } = difference;
  const describeConflict = (shift: ShiftSummary): string =>
    shift.date === after?.date ? describeHours(shift, formatter) : describeDatedHours(shift, formatter);
  return (
    <>
      <Text variant="caption" color={after ? 'secondaryText' : 'danger'} style={!after && styles.removed}>
        {changeText}
      </Text>
      {after && after.note !== (before?.note ?? '') && (
        <Text variant="caption" color="secondaryText">
          {after.note ? t('importing.note', { note: after.note }) : t('importing.noteRemoved')}
        </Text>
      )}
      {difference.type === 'conflicting' && (
        <Text variant="caption" color="warning">
          {t('importing.conflictsWith', {
            shifts: formatList(difference.conflicts.map(describeConflict)),
          })}
        </Text>
      )}
    </>
  );
}

/** The lists of an import. What could cost the user a shift comes before what is merely new. */
export function DifferenceSections({ summary, warnings, employeesById }: DifferenceSectionsProps): ReactNode {
  const formatter = useFormatter();
  const { t, formatDate } = formatter;
  const getName = (employeeId: string | null): string =>
    employeesById.get(employeeId)?.name ?? t('shift.open');
  const getCellProps = ({ employeeId, date }: Pick<ShiftSummary, 'employeeId' | 'date'>): RowProps => ({
    title: getName(employeeId),
    value: formatDate(date),
    leading: <ColorDot colorHex={employeesById.get(employeeId)?.colorHex} />,
  });
  const getRowProps = (difference: ShiftDifference): RowProps => ({
    ...getCellProps(getShownShift(difference)),
    subtitle: (
      <DifferenceDetails
        difference={difference}
        changeText={describeChange(difference, formatter, getName)}
      />
    ),
  });

  return (
    <>
      <CappedSection
        title={t('importing.conflictsHint')}
        items={summary.conflicting}
        getRowProps={getRowProps}
      />
      <CappedSection title={t('importing.type.changed')} items={summary.changed} getRowProps={getRowProps} />
      <CappedSection
        title={t('importing.removedBySender')}
        items={summary.removed}
        getRowProps={getRowProps}
      />
      <CappedSection
        title={t('importing.onlyWithReplace')}
        items={summary.onlyWithReplace}
        getRowProps={getRowProps}
      />
      <CappedSection title={t('importing.type.new')} items={summary.new} getRowProps={getRowProps} />
      <CappedSection
        title={t('preview.warnings')}
        items={warnings.filter(({ rule }) => !CONFLICT_RULES.includes(rule))}
        getRowProps={(finding) => ({
          ...getCellProps(finding),
          subtitle: describeFinding(finding, formatter),
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({ removed: { textDecorationLine: 'line-through' } });
