import { useMemo } from 'react';

import { hasSameTimes } from '../../schedule/times';
import type { TimeRange } from '../../schedule/types';
import { listFrequentHours } from '../../schedule/usualHours';
import { selectLoadedShifts } from '../../store/calendarSelectors';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { selectPresets } from '../../store/teamSelectors';

const MAX_RECENT_COUNT = 4;

export interface QuickHours extends TimeRange {
  key: string;
  /** The preset's name; null for recently used hours. */
  name: string | null;
  breakRange: TimeRange | null;
}

/** The presets, then the hours most used in the weeks around the one on screen. */
export function listQuickHours(state: RootState, presets = selectPresets(state)): QuickHours[] {
  const recentHours = listFrequentHours(selectLoadedShifts(state))
    .filter((hours) => !presets.some((preset) => hasSameTimes(preset, hours)))
    .slice(0, MAX_RECENT_COUNT);
  return [
    ...presets.map(({ id, name, start, end, breakRange }) => ({ key: id, name, start, end, breakRange })),
    ...recentHours.map((hours) => ({ ...hours, key: hours.start + hours.end, name: null, breakRange: null })),
  ];
}

/** The order holds while the user edits. */
export function useQuickHours(): QuickHours[] {
  const store = useAppStore();
  const presets = useAppSelector(selectPresets);
  return useMemo(() => listQuickHours(store.getState(), presets), [store, presets]);
}
