import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow } from './ListRow';
import { useTheme } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          thumbColor="#FFFFFF"
          trackColor={{ false: colors.outline, true: colors.accent }}
        />
      }
    />
  );
}
