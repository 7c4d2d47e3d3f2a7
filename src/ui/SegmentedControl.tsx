import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** For screen readers. Wrap the control in a `Field` to show it. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'accent' : 'secondaryText'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.fill },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  selected: { backgroundColor: colors.surface },
}));
