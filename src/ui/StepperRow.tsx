import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../i18n/FormatterContext';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING } from './theme';

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  /** The number alone unless given. */
  valueText?: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function StepperRow({
  title,
  subtitle,
  value,
  valueText,
  min,
  max,
  onChange,
}: StepperRowProps): ReactNode {
  const { t, formatNumber } = useFormatter();
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label: title })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="bodyStrong" isCentered aria-live="polite" style={styles.value}>
        {valueText ?? formatNumber(value)}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label: title })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={stepper} />;
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.xs,
    marginEnd: -SPACING.sm,
  },
  value: { minWidth: MIN_TOUCH_SIZE },
});
