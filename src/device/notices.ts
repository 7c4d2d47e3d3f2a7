import { alert, toast } from 'burnt';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Notice } from '../ports/interaction';

const NOTICE_DURATION_SECONDS = 4;
/** iOS's toast has one line of about 180 points, which holds this many full-width characters. */
const MAX_TOAST_LENGTH = 14;

export function showNotice({ kind, text }: Notice): void {
  // On iOS burnt's `alert` wraps its title and needs no answer. On Android both functions show the system toast.
  const presentNotice = text.length > MAX_TOAST_LENGTH ? alert : toast;
  presentNotice({ title: text, preset: kind, duration: NOTICE_DURATION_SECONDS });
  // TalkBack reads a system toast, but VoiceOver does not read burnt's views.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}

export function playSelectionHaptic(): void {
  // On Android `selectionAsync` needs the VIBRATE permission, which the app does not request.
  const feedback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
  // A device without haptics rejects, and the tap works without them.
  feedback.catch(() => undefined);
}
