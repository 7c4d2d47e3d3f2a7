import { Alert, type AlertButton } from 'react-native';

import type { DialogRequest } from '../ports/interaction';

export function showDialog<Value>({
  title,
  message,
  cancelLabel,
  buttons,
}: DialogRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const alertButtons: AlertButton[] = [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) },
      ...buttons.map(({ label, value, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      })),
    ];
    // The options apply to Android, where Back or a tap outside closes an alert.
    Alert.alert(title, message, alertButtons, { cancelable: true, onDismiss: () => resolve(null) });
  });
}
