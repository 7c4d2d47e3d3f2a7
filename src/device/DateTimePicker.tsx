import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../ports/interaction';

/** The library's component reopens its dialog whenever a prop changes, so this opens it once, imperatively. */
function AndroidPicker({
  mode,
  value,
  is24Hour,
  firstWeekday,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour,
      firstDayOfWeek: firstWeekday,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

/** Only the spinner follows `locale` reliably. iOS ignores `is24Hour`, so the hour cycle joins the tag's `-u-` keys. */
function IosPicker({ mode, label, value, locale, is24Hour, onChange }: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      mode={mode}
      display="spinner"
      value={value}
      locale={`${locale}-hc-${is24Hour ? 'h23' : 'h12'}`}
      accessibilityLabel={label}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.spinner}
    />
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
