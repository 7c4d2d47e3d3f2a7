import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from './theme';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  valueText: string;
  leading?: ReactNode;
  isOpen?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  label,
  valueText,
  leading,
  isOpen,
  onPress,
  style,
}: SelectFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  return (
    <Field label={label} style={style}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={onPress}
        style={[fieldStyles.box, styles.row, isOpen && fieldStyles.activeBox]}
      >
        {leading}
        <Text style={styles.value}>{valueText}</Text>
        <Icon glyph={ChevronDown} size={16} color="secondaryText" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});
