import { useEffect, useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

/** A blur and the next focus are separate events. */
const BLUR_DELAY_MS = 150;

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

interface FocusWithin {
  hasFocus: boolean;
  focusHandlers: { onFocus: () => void; onBlur: () => void };
  /** Sets `hasFocus` to false without the delay. */
  clearFocus: () => void;
}

/** `hasFocus` stays true while the focus moves between the controls that share `focusHandlers`. */
export function useFocusWithin(): FocusWithin {
  const [state, setState] = useState<'focused' | 'blurring' | 'blurred'>('blurred');
  useEffect(() => {
    if (state !== 'blurring') return;
    const timer = setTimeout(() => setState('blurred'), BLUR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state]);
  return {
    hasFocus: state !== 'blurred',
    focusHandlers: {
      onFocus: () => setState('focused'),
      onBlur: () => setState((current) => (current === 'focused' ? 'blurring' : current)),
    },
    clearFocus: () => setState('blurred'),
  };
}
