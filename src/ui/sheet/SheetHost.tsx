import {
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CurrentSheetContext, SHEET_ANIMATION_MS, type SheetStack, SheetStackContext } from './sheetContexts';

interface SheetEntry {
  key: number;
  element: ReactElement;
  isClosing: boolean;
}

interface SheetLayerProps {
  entry: SheetEntry;
  isTopmost: boolean;
  setEntries: Dispatch<SetStateAction<SheetEntry[]>>;
}

function SheetLayer({
  entry: { key, element, isClosing },
  isTopmost,
  setEntries,
}: SheetLayerProps): ReactNode {
  const currentSheet = useMemo(
    () => ({
      isClosing,
      isTopmost,
      close: () =>
        setEntries((entries) =>
          entries.map((entry) => (entry.key === key ? { ...entry, isClosing: true } : entry)),
        ),
    }),
    [key, isClosing, isTopmost, setEntries],
  );

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    const timer = setTimeout(
      () => setEntries((entries) => entries.filter((entry) => entry.key !== key)),
      SHEET_ANIMATION_MS,
    );
    return () => clearTimeout(timer);
  }, [key, isClosing, setEntries]);

  return (
    // Fabric flattens a view that has only layout, and would reparent its native children when `aria-hidden` changes.
    <View
      aria-hidden={!isTopmost}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <CurrentSheetContext value={currentSheet}>{element}</CurrentSheetContext>
    </View>
  );
}

/** Draws a stack of sheets over `children`, and hides what lies under the topmost one from screen readers. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const sheetStack = useMemo<SheetStack>(
    () => ({
      openSheet(element) {
        Keyboard.dismiss();
        setEntries((current) => {
          const isDoubleTap = current.findLast((entry) => !entry.isClosing)?.element.type === element.type;
          return isDoubleTap
            ? current
            : [...current, { key: (current.at(-1)?.key ?? 0) + 1, element, isClosing: false }];
        });
      },
      closeAllSheets: () => setEntries((current) => current.map((entry) => ({ ...entry, isClosing: true }))),
    }),
    [],
  );
  const topmostEntry = entries.findLast((entry) => !entry.isClosing);

  return (
    <SheetStackContext value={sheetStack}>
      <View aria-hidden={topmostEntry !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetLayer
          key={entry.key}
          entry={entry}
          isTopmost={entry === topmostEntry}
          setEntries={setEntries}
        />
      ))}
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, closing: { pointerEvents: 'none' } });
