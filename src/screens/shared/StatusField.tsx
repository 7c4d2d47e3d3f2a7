import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import type { ShiftStatus } from '../../schedule/types';
import { Field } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';

const STATUSES = ['confirmed', 'pending'] as const;

interface StatusFieldProps {
  value: ShiftStatus;
  onChange: (status: ShiftStatus) => void;
}

export function StatusField({ value, onChange }: StatusFieldProps): ReactNode {
  const { t } = useFormatter();
  const options = STATUSES.map((status) => ({ value: status, label: t(`shift.status.${status}`) }));
  return (
    <Field label={t('shift.field.status')}>
      <SegmentedControl label={t('shift.field.status')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
