import BottomSheet, { type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../theme';
import { FrameControlContext, type FramePhase, FrameStateContext, useFrameControl } from './frameContexts';
import { SHEET_ANIMATION_MS } from './sheetContexts';
import { useDragHandlers } from './useDragHandlers';
import { useSheetTransition } from './useSheetTransition';

/** The rest is a margin under the status bar. */
const SNAP_POINTS = ['98%'];
const RELEASE_ANIMATION = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
const WITHOUT_ANIMATION = { duration: 0 };

/** A sheet enters at the position of its slide's first step, so that the first frame already answers the tap. */
const SLIDE_OFFSETS = { empty: '80%', open: '0%', closing: '100%' } as const;

interface SheetFrameProps extends PropsWithChildren {
  phase: FramePhase;
  isTopmost: boolean;
}

/**
 * Holds one sheet after another. Mounting and opening a `BottomSheet` costs more than most sheets' content, so this
 * one stays mounted, expanded and transparent. It supplies dragging and keyboard avoidance; the content slides inside it.
 */
export function SheetFrame({ phase, isTopmost, children }: SheetFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomSheetRef = useRef<BottomSheet>(null);
  const dismissRef = useRef<() => void>(null);
  const gapHeight = useSharedValue(0);
  const [isDraggable, setIsDraggable] = useState(true);
  // A transition does not run on mount, so the library slides such a frame's first sheet in.
  const [isMountedOnDemand] = useState(phase !== 'empty');
  const dismiss = useCallback(() => dismissRef.current?.(), []);
  const control = useMemo(() => ({ dismissRef, dismiss, setIsDraggable, gapHeight }), [dismiss, gapHeight]);

  // Dragging a sheet away closes the `BottomSheet`, so it expands again once that sheet is gone.
  useEffect(() => {
    if (phase !== 'closing') return;
    const bottomSheet = bottomSheetRef.current;
    return () => bottomSheet?.expand(WITHOUT_ANIMATION);
  }, [phase]);

  useEffect(() => {
    if (!isTopmost) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost, dismiss]);

  // The content travels by context, since new children would render the `BottomSheet` again.
  const bottomSheet = useMemo(
    () => (
      <BottomSheet
        ref={bottomSheetRef}
        snapPoints={SNAP_POINTS}
        topInset={insets.top}
        animateOnMount={isMountedOnDemand}
        animationConfigs={RELEASE_ANIMATION}
        enableDynamicSizing={false}
        enableOverDrag={false}
        // Otherwise the library animates a padding, which lays out the content again in every frame.
        overDragResistanceFactor={0}
        enablePanDownToClose={isDraggable}
        gestureEventsHandlersHook={useDragHandlers}
        keyboardBlurBehavior="restore"
        onClose={dismiss}
        // The library's own parts carry English labels.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        handleComponent={null}
        backgroundComponent={null}
        backdropComponent={Backdrop}
      >
        <SlidingContent />
      </BottomSheet>
    ),
    [insets.top, isMountedOnDemand, isDraggable, dismiss],
  );

  return (
    // Fabric flattens a view that has only layout, and would reparent its native children when `aria-hidden` changes.
    <View aria-hidden={!isTopmost} collapsable={false} style={[StyleSheet.absoluteFill, styles[phase]]}>
      <FrameControlContext value={control}>
        <FrameStateContext value={{ phase, content: children }}>{bottomSheet}</FrameStateContext>
      </FrameControlContext>
    </View>
  );
}

function SlidingContent(): ReactNode {
  const { phase, content } = use(FrameStateContext);
  const { gapHeight, dismiss } = useFrameControl();
  const transition = useSheetTransition('transform');
  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={dismiss}
        onLayout={({ nativeEvent }) => gapHeight.set(nativeEvent.layout.height)}
        style={styles.fill}
      />
      <Animated.View
        style={[styles.slide, transition, { transform: [{ translateY: SLIDE_OFFSETS[phase] }] }]}
      >
        {content}
      </Animated.View>
    </>
  );
}

/** Fades with the slide, and with a drag. */
function Backdrop({ animatedIndex }: BottomSheetBackdropProps): ReactNode {
  const { phase } = use(FrameStateContext);
  const { dismiss } = useFrameControl();
  const transition = useSheetTransition('opacity');
  const dragStyle = useAnimatedStyle(
    () => ({ opacity: Math.min(1, animatedIndex.get() + 1) }),
    [animatedIndex],
  );
  return (
    <Animated.View style={[StyleSheet.absoluteFill, transition, { opacity: phase === 'open' ? 1 : 0 }]}>
      <Animated.View style={[styles.backdrop, dragStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={dismiss} style={styles.fill} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // It keeps its height, which the library has measured.
  empty: { width: 0, overflow: 'hidden', pointerEvents: 'none' },
  open: {},
  closing: { pointerEvents: 'none' },
  fill: { flex: 1 },
  slide: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
});
