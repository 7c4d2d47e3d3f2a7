import { createContext, type ReactElement, use } from 'react';

export interface SheetStack {
  /** Shows a component that renders a `Sheet`, above any that are open. It holds its own state. */
  openSheet: (sheet: ReactElement) => void;
  closeAllSheets: () => void;
}

export interface CurrentSheet {
  isClosing: boolean;
  isTopmost: boolean;
  close: () => void;
}

export const SHEET_ANIMATION_MS = 220;

export const SheetStackContext = createContext<SheetStack | null>(null);
export const CurrentSheetContext = createContext<CurrentSheet | null>(null);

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
