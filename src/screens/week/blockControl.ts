import { type GestureResponderHandlers, Platform, type TextProps } from 'react-native';

/** A block's role, label and touch handlers, as `Pressable` takes them. */
export interface BlockControl {
  role: 'button' | 'img';
  'aria-label': string;
  onPress?: () => void;
  onPressIn?: () => void;
  onPressOut?: () => void;
}

/**
 * iOS caches a text view's accessibility label and activation point until its text changes. After paging or
 * scrolling, VoiceOver would read and activate another cell.
 */
export const CAN_TEXT_BE_CONTROL = Platform.OS !== 'ios';

/** Android offers assistive technology no click on a text view without it. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** The props that make a text view the control, which saves a view for each block. */
export function toTextProps({
  onPress,
  onPressIn,
  onPressOut,
  ...accessibilityProps
}: BlockControl): TextProps & GestureResponderHandlers {
  if (!onPress) return { ...accessibilityProps, accessible: true };
  return {
    ...accessibilityProps,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: onPress,
    onPress,
    onStartShouldSetResponder: () => true,
    onResponderGrant: onPressIn,
    onResponderRelease: onPressOut,
    onResponderTerminate: onPressOut,
  };
}
