import {
  type GestureEventsHandlersHookType,
  useBottomSheet,
  useGestureEventsHandlersDefault,
} from '@gorhom/bottom-sheet';

import { useFrameControl } from './frameContexts';

/** The library closes after a drag of half its own height. Discounting the gap makes that half the content's height. */
export function useDragHandlers(): ReturnType<GestureEventsHandlersHookType> {
  const { gapHeight } = useFrameControl();
  const { animatedIndex } = useBottomSheet();
  const { handleOnEnd, ...otherHandlers } = useGestureEventsHandlersDefault();
  return {
    ...otherHandlers,
    handleOnEnd: (source, event) => {
      'worklet';
      const hasMoved = animatedIndex.get() < 0;
      handleOnEnd(source, {
        ...event,
        translationY: event.translationY + (hasMoved ? gapHeight.get() / 2 : 0),
      });
    },
  };
}
