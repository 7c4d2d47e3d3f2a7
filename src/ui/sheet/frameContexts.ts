import { createContext, type ReactNode, type Ref, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export type FramePhase = 'empty' | 'open' | 'closing';

interface FrameState {
  phase: FramePhase;
  content: ReactNode;
}

/** Constant for the life of a frame. */
interface FrameControl {
  /** Receives the handler of the sheet in the frame, which `dismiss` calls. */
  dismissRef: Ref<() => void>;
  dismiss: () => void;
  setIsDraggable: (isDraggable: boolean) => void;
  /** The transparent part of the frame, above the sheet. */
  gapHeight: SharedValue<number>;
}

export const FrameStateContext = createContext<FrameState>({ phase: 'empty', content: null });
export const FrameControlContext = createContext<FrameControl | null>(null);

export function useFrameControl(): FrameControl {
  const control = use(FrameControlContext);
  if (!control) throw new Error('useFrameControl requires a SheetFrame ancestor');
  return control;
}
