import { createContext, type ReactElement, use } from 'react';

export interface SheetStack {
  /** Shows a component that renders a `Sheet`, above any that are open. It holds its own state. */
  openSheet: (sheet: ReactElement) => void;
  closeAllSheets: () => void;
  /** Call it for a tap that users repeat quickly, so that no hidden sheet renders during the next one. */
  pausePreloading: () => void;
  /** For `usePreloadedSheets`. */
  requestPreloads: (frameIndex: number, sheets: readonly ReactElement[]) => void;
}

export interface CurrentSheet {
  frameIndex: number;
  close: () => void;
}

/** A preloaded sheet has been rendered ahead of time, and is still hidden. */
export type SheetPhase = 'preloaded' | 'open' | 'closing';

export const SHEET_ANIMATION_MS = 220;

export const SheetStackContext = createContext<SheetStack | null>(null);
export const CurrentSheetContext = createContext<CurrentSheet | null>(null);
/** Separate, so that the rows and inputs that use `CurrentSheetContext` do not render again with each phase. */
export const SheetPhaseContext = createContext<SheetPhase>('open');
/** Unlike the phase, it does not change when a sheet closes, so the sheet's content does not render again then. */
export const IsPreloadedContext = createContext(false);

export function useSheets(): SheetStack {
  const sheetStack = use(SheetStackContext);
  if (!sheetStack) throw new Error('useSheets requires a SheetHost ancestor');
  return sheetStack;
}

export function useCurrentSheet(): CurrentSheet {
  const currentSheet = use(CurrentSheetContext);
  if (!currentSheet) throw new Error('useCurrentSheet requires a component opened with openSheet');
  return currentSheet;
}

export function useSheetPhase(): SheetPhase {
  return use(SheetPhaseContext);
}
