import { type CSSTransitionProperties, cubicBezier, useReducedMotion } from 'react-native-reanimated';

import { SHEET_ANIMATION_MS } from './sheetContexts';

const EASE_OUT_CUBIC = cubicBezier(0.33, 1, 0.68, 1);

/** A style that animates changes of `property` off the JavaScript thread. */
export function useSheetTransition(property: 'transform' | 'opacity' | 'height'): CSSTransitionProperties {
  return {
    transitionProperty: property,
    transitionDuration: useReducedMotion() ? 0 : SHEET_ANIMATION_MS,
    transitionTimingFunction: EASE_OUT_CUBIC,
  };
}
