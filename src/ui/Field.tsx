import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { createStylesHook, RADIUS, SPACING } from './theme';

interface FieldProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its hint or error below. */
export function Field({ label, hint, error, style, children }: FieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createStylesHook(({ colors }) => ({
  field: { gap: SPACING.xs },
  box: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
}));
