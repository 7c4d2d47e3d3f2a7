import { toast } from 'burnt';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { Notice } from '../ports/interaction';

const NOTICE_DURATION_SECONDS = 4;

export function showNotice({ kind, text }: Notice): void {
  // Android shows only the title.
  toast({
    title: text,
    preset: kind,
    haptic: kind === 'error' ? 'error' : 'none',
    duration: NOTICE_DURATION_SECONDS,
  });
}

export function playSelectionHaptic(): void {
  // On Android `selectionAsync` needs the VIBRATE permission, which the app does not request.
  const feedback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
  // A device without haptics rejects, and the tap works without them.
  feedback.catch(() => undefined);
}
