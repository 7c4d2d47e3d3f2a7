import type { ChangeEvent, ReactNode } from 'react';

import type { DateTimePickerProps } from '../../src/ports/interaction';
import { toIsoDate } from '../../src/schedule/dates';
import { getClockTime } from '../../src/schedule/times';

/** Stands in for the iOS spinner: inline, and reporting each change as an instant in the local time zone. */
export function DateTimePicker({ mode, label, value, onChange }: DateTimePickerProps): ReactNode {
  const parts = { date: toIsoDate(value), time: getClockTime(value) };
  const reportChange = ({ target }: ChangeEvent<HTMLInputElement>): void => {
    const changedParts = { ...parts, [mode]: target.value };
    if (target.validity.valid) onChange(new Date(`${changedParts.date}T${changedParts.time}`));
  };
  const limits = mode === 'date' ? { min: '1900-01-01', max: '2100-12-31' } : {};
  return (
    <input
      className="picker"
      type={mode}
      aria-label={label}
      defaultValue={parts[mode]}
      required
      autoFocus
      {...limits}
      onChange={reportChange}
    />
  );
}
