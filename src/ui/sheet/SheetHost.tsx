import {
  Activity,
  type Dispatch,
  memo,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useReducer,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { createIdleScheduler } from './idleScheduler';
import {
  CurrentSheetContext,
  IsPreloadedContext,
  SHEET_ANIMATION_MS,
  SheetPhaseContext,
  type SheetStack,
  SheetStackContext,
} from './sheetContexts';
import { SheetFrame } from './SheetFrame';
import {
  EMPTY_STACK,
  getTopmostIndex,
  hasPendingPreload,
  reduceStack,
  type SheetInstance,
  type StackAction,
} from './sheetStack';

/** Longer than the interval between two taps of a user who pages or paints. */
const PRELOAD_PAUSE_MS = 1000;

interface SheetHostProps extends PropsWithChildren {
  /** Called after the effects of a sheet that has opened. */
  onSheetOpen: () => void;
}

interface HostCallbacks {
  dispatch: Dispatch<StackAction>;
  onSheetOpen: () => void;
}

const HostedSheet = memo(function HostedSheet({
  sheet: { id, frameIndex, element, phase },
  callbacks: { dispatch, onSheetOpen },
}: {
  sheet: SheetInstance;
  callbacks: HostCallbacks;
}): ReactNode {
  const currentSheet = useMemo(
    () => ({ frameIndex, close: () => dispatch({ type: 'close', id }) }),
    [frameIndex, dispatch, id],
  );

  useEffect(() => {
    if (phase === 'open') onSheetOpen();
  }, [phase, onSheetOpen]);

  useEffect(() => {
    if (phase !== 'closing') return;
    Keyboard.dismiss();
    const timer = setTimeout(() => dispatch({ type: 'remove', id }), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [phase, dispatch, id]);

  return (
    <Activity mode={phase === 'preloaded' ? 'hidden' : 'visible'}>
      <CurrentSheetContext value={currentSheet}>
        <SheetPhaseContext value={phase}>
          <IsPreloadedContext value={phase === 'preloaded'}>{element}</IsPreloadedContext>
        </SheetPhaseContext>
      </CurrentSheetContext>
    </Activity>
  );
});

interface SheetLayerProps {
  sheets: readonly SheetInstance[];
  isTopmost: boolean;
  callbacks: HostCallbacks;
}

const SheetLayer = memo(
  function SheetLayer({ sheets, isTopmost, callbacks }: SheetLayerProps): ReactNode {
    const framePhase = sheets.map(({ phase }) => phase).find((phase) => phase !== 'preloaded') ?? 'empty';
    return (
      <SheetFrame phase={framePhase} isTopmost={isTopmost}>
        {sheets.map((sheet) => (
          <HostedSheet key={sheet.id} sheet={sheet} callbacks={callbacks} />
        ))}
      </SheetFrame>
    );
  },
  ({ sheets: previousSheets, ...previous }, { sheets, ...next }) =>
    shallowEqual(previousSheets, sheets) && shallowEqual(previous, next),
);

/** Draws a stack of sheets over `children`, and hides what lies under the topmost one from screen readers. */
export function SheetHost({ onSheetOpen, children }: SheetHostProps): ReactNode {
  const [stack, dispatch] = useReducer(reduceStack, EMPTY_STACK);
  const [preloadScheduler] = useState(createIdleScheduler);
  const callbacks = useMemo(() => ({ dispatch, onSheetOpen }), [onSheetOpen]);
  const sheetStack = useMemo<SheetStack>(
    () => ({
      openSheet(element) {
        Keyboard.dismiss();
        preloadScheduler.clearPause();
        dispatch({ type: 'open', element });
      },
      closeAllSheets: () => dispatch({ type: 'closeAll' }),
      pausePreloading: () => preloadScheduler.pauseTasks(PRELOAD_PAUSE_MS),
      requestPreloads: (frameIndex, elements) => dispatch({ type: 'requestPreloads', frameIndex, elements }),
    }),
    [preloadScheduler],
  );
  const topmostIndex = getTopmostIndex(stack);

  useEffect(() => {
    if (!hasPendingPreload(stack)) return;
    return preloadScheduler.scheduleTask(() => dispatch({ type: 'preloadNext' }));
  }, [stack, preloadScheduler]);

  return (
    <SheetStackContext value={sheetStack}>
      <View aria-hidden={topmostIndex !== -1} collapsable={false} style={styles.content}>
        {children}
      </View>
      {Array.from({ length: stack.frameCount }, (_, index) => (
        <SheetLayer
          key={index}
          sheets={stack.sheets.filter(({ frameIndex }) => frameIndex === index)}
          isTopmost={index === topmostIndex}
          callbacks={callbacks}
        />
      ))}
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
