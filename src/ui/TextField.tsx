import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useFormatter } from '../i18n/FormatterContext';
import { Field, useFieldStyles } from './Field';
import { CurrentSheetContext } from './sheet/sheetContexts';
import { createStylesHook, TYPOGRAPHY, useTheme } from './theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** The input alone, with `label` for screen readers only. */
export function TextBox({ label, error, style, ...inputProps }: Omit<TextFieldProps, 'hint'>): ReactNode {
  const { colors } = useTheme();
  const { direction } = useFormatter();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  // A sheet rises with the keyboard only for its own input component.
  const Input = use(CurrentSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[
        fieldStyles.box,
        styles.input,
        inputProps.multiline && styles.multiline,
        Boolean(error) && fieldStyles.invalidBox,
        { textAlign: direction === 'rtl' ? 'right' : 'left' },
        style,
      ]}
    />
  );
}

export function TextField({ hint, ...boxProps }: TextFieldProps): ReactNode {
  return (
    <Field label={boxProps.label} hint={hint} error={boxProps.error}>
      <TextBox {...boxProps} />
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: { ...TYPOGRAPHY.body, color: colors.text },
  multiline: { textAlignVertical: 'top' },
}));
