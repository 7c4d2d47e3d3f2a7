import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { RULE_WINDOW_DAYS } from '../../schedule/settings';
import { MINUTES_PER_HOUR } from '../../schedule/times';
import type { IconGlyph } from '../../ui/Icon';
import { OptionRow } from '../../ui/OptionRow';
import { Section } from '../../ui/Section';
import { useSetting } from './useSetting';

interface LimitRowProps {
  settingKey: 'minRestHours' | 'maxConsecutiveDays' | 'maxWeeklyHours';
  icon: IconGlyph;
  min: number;
  max: number;
  formatLimit: (limit: number) => string;
}

function LimitRow({ settingKey, icon, min, max, formatLimit }: LimitRowProps): ReactNode {
  const { t } = useFormatter();
  const [limit, setLimit] = useSetting(settingKey);
  const limits = Array.from({ length: max - min + 1 }, (_item, index) => min + index);
  const options = [
    { value: 0, label: t('settings.limitOff') },
    ...limits.map((value) => ({ value, label: formatLimit(value) })),
  ];
  return (
    <OptionRow
      title={t(`settings.${settingKey}`)}
      icon={icon}
      options={options}
      value={limit}
      onChange={setLimit}
    />
  );
}

export function WarningsSection(): ReactNode {
  const { t, formatDuration, formatNumber } = useFormatter();
  const formatHours = (hours: number): string => formatDuration(hours * MINUTES_PER_HOUR);
  return (
    <Section title={t('settings.warningsSection')} footer={t('settings.warningsHint')}>
      <LimitRow settingKey="minRestHours" icon={Moon} min={6} max={18} formatLimit={formatHours} />
      <LimitRow
        settingKey="maxConsecutiveDays"
        icon={CalendarRange}
        min={2}
        max={RULE_WINDOW_DAYS}
        formatLimit={formatNumber}
      />
      <LimitRow settingKey="maxWeeklyHours" icon={Hourglass} min={30} max={84} formatLimit={formatHours} />
    </Section>
  );
}
