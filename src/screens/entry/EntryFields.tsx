import { memo, type ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import type { ShiftFormValues } from '../../schedule/edits/shiftEdits';
import { getWallClockMinutes, hasSameTimes } from '../../schedule/times';
import type { ShiftKind, TimeRange } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { ChipGroup } from '../../ui/Chip';
import { DateField } from '../../ui/DateField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { TimeRangeField } from '../../ui/TimeRangeField';
import { EmployeeField } from '../shared/EmployeeField';
import { RoleField } from '../shared/RoleField';
import { StatusField } from '../shared/StatusField';
import { useValueAtOpening } from '../shared/useValueAtOpening';
import { QuickHoursChip } from './QuickHoursChip';
import { listQuickHours, type QuickHours } from './useQuickHours';

/** The times are kept while the kind is Off, so that switching back restores them. */
export type EntryValues = ShiftFormValues & TimeRange & { breakRange: TimeRange | null };

interface EntryFieldsProps {
  values: EntryValues;
  onChange: (patch: Partial<EntryValues>) => void;
  onKindChange: (kind: ShiftKind) => void;
  noteError: string | null;
  /** Shown under the times and their chips, so that a finding moves no chip. */
  findings: ReactNode;
  /** For a request's line, where a null `employeeId` is this person to create and not an open shift. */
  newEmployeeName?: string;
}

interface HoursOptionProps extends Pick<EntryFieldsProps, 'onChange'> {
  hours: QuickHours;
  isSelected: boolean;
}

const HoursOption = memo(function HoursOption({ hours, isSelected, onChange }: HoursOptionProps): ReactNode {
  const { start, end, breakRange } = hours;
  return (
    <QuickHoursChip
      hours={hours}
      isSelected={isSelected}
      onPress={() => onChange({ start, end, breakRange })}
    />
  );
});

export function EntryFields({
  values,
  onChange,
  onKindChange,
  noteError,
  findings,
  newEmployeeName,
}: EntryFieldsProps): ReactNode {
  const { t, formatDuration, formatTimeRange } = useFormatter();
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  const quickHours = useValueAtOpening(listQuickHours);
  const allowsOpenShift = newEmployeeName === undefined;
  const kinds: ShiftKind[] =
    allowsOpenShift && values.employeeId === null ? ['work', 'break'] : ['work', 'break', 'off'];

  return (
    <>
      <SegmentedControl
        label={t('shift.field.kind')}
        options={kinds.map((kind) => ({ value: kind, label: t(`shift.kind.${kind}`) }))}
        value={values.kind}
        onChange={onKindChange}
      />
      <EmployeeField
        value={values.employeeId}
        allowsOpenShift={allowsOpenShift && values.kind !== 'off'}
        newEmployeeName={newEmployeeName}
        onChange={(employeeId) => onChange({ employeeId })}
      />
      <DateField
        label={t('shift.field.date')}
        value={values.date}
        weekStart={weekStart}
        onChange={(date) => onChange({ date })}
      />
      {values.kind !== 'off' && (
        <>
          <TimeRangeField value={values} onChange={(range) => onChange({ ...range, breakRange: null })} />
          <Text variant="caption" color="secondaryText">
            {formatDuration(getWallClockMinutes(values))}
            {values.breakRange && ` · ${t('shift.kind.break')} ${formatTimeRange(values.breakRange)}`}
          </Text>
        </>
      )}
      {values.kind === 'work' && quickHours.length > 0 && (
        <ChipGroup>
          {quickHours.map((hours) => (
            <HoursOption
              key={hours.key}
              hours={hours}
              isSelected={hasSameTimes(hours, values)}
              onChange={onChange}
            />
          ))}
        </ChipGroup>
      )}
      {findings}
      {values.kind === 'work' && (
        <RoleField value={values.roleId} onChange={(roleId) => onChange({ roleId })} />
      )}
      <StatusField value={values.status} onChange={(status) => onChange({ status })} />
      <TextField
        label={t('shift.field.note')}
        value={values.note}
        error={noteError}
        returnKeyType="done"
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
