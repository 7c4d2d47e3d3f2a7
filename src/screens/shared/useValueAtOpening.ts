import { useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { useSheetState } from '../../ui/sheet/preloading';

/** Runs `select` when the sheet opens, without a subscription, so the edit that closes it does not render it again. */
export function useValueAtOpening<Value>(select: (state: RootState) => Value): Value {
  const store = useAppStore();
  const [value] = useSheetState(() => select(store.getState()));
  return value;
}
