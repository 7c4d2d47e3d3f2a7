import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { Chip } from '../../ui/Chip';
import type { QuickHours } from './useQuickHours';

interface QuickHoursChipProps {
  hours: Pick<QuickHours, 'name' | 'start' | 'end'>;
  isSelected?: boolean;
  onPress: () => void;
}

export function QuickHoursChip({ hours, isSelected, onPress }: QuickHoursChipProps): ReactNode {
  const { formatCompactTimeRange } = useFormatter();
  const times = formatCompactTimeRange(hours);
  return (
    <Chip
      label={hours.name ?? times}
      detail={hours.name === null ? undefined : times}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
