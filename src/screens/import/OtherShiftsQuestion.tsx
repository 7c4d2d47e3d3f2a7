import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { Field } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface OtherShiftsQuestionProps {
  shiftCount: number;
  removesOtherShifts: boolean;
  onChange: (removesOtherShifts: boolean) => void;
}

export function OtherShiftsQuestion({
  shiftCount,
  removesOtherShifts,
  onChange,
}: OtherShiftsQuestionProps): ReactNode {
  const { t } = useFormatter();
  if (shiftCount === 0) return null;
  const question = t('importing.otherShifts', { count: shiftCount });
  const options = [
    { value: false, label: t('importing.keep') },
    { value: true, label: t('common.remove') },
  ];
  return (
    <Field label={question}>
      <SegmentedControl label={question} options={options} value={removesOtherShifts} onChange={onChange} />
    </Field>
  );
}
