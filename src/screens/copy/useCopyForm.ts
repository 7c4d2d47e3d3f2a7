import { useMemo } from 'react';

import { addDays, DAYS_PER_WEEK, getWeekRange, isDateInRange } from '../../schedule/dates';
import { type CopySummary, copyWeeks, toRotation } from '../../schedule/edits/copyWeeks';
import type { Edit } from '../../schedule/plan';
import { compareShifts, isWork } from '../../schedule/shifts';
import type { IsoDate, Template } from '../../schedule/types';
import { selectWeekShifts } from '../../store/calendarSelectors';
import { useAppStore, useSnapshot } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { useSheetState } from '../../ui/sheet/preloading';

export interface CopyOptions {
  sourceDate: IsoDate;
  /** Takes the place of the source weeks. */
  templateId: string | null;
  weekCount: number;
  targetDate: IsoDate;
  repeatCount: number;
  includesDaysOff: boolean;
}

interface CopyForm {
  options: CopyOptions;
  updateOptions: (patch: Partial<CopyOptions>) => void;
  templates: readonly Template[];
  /** Null until the source has been read. */
  edit: Edit<CopySummary> | null;
  hasFailed: boolean;
}

/** A week with work is copied to the next one; an empty week is filled from the previous one. */
function createInitialOptions(state: RootState): CopyOptions {
  const sourceDate = addDays(
    state.calendar.firstDate,
    selectWeekShifts(state).some(isWork) ? 0 : -DAYS_PER_WEEK,
  );
  return {
    sourceDate,
    templateId: null,
    weekCount: 1,
    targetDate: addDays(sourceDate, DAYS_PER_WEEK),
    repeatCount: 1,
    includesDaysOff: false,
  };
}

function moveTargetPastSource(options: CopyOptions): CopyOptions {
  const source = getWeekRange(options.sourceDate, options.weekCount);
  return options.templateId === null && isDateInRange(options.targetDate, source)
    ? { ...options, targetDate: addDays(source.to, 1) }
    : options;
}

export function useCopyForm(): CopyForm {
  const store = useAppStore();
  const [options, setOptions] = useSheetState(() => createInitialOptions(store.getState()));
  const { sourceDate, weekCount } = options;
  const {
    data: source,
    isLoading,
    hasFailed,
  } = useSnapshot(
    useMemo(
      () => ({ range: getWeekRange(sourceDate, weekCount), tables: ['templates'] as const }),
      [sourceDate, weekCount],
    ),
  );

  const edit = useMemo(() => {
    if (!source || isLoading) return null;
    const template = source.templates.find(({ id }) => id === options.templateId);
    const rotation = template
      ? toRotation(template, options.targetDate)
      : {
          firstDate: options.sourceDate,
          weekCount: options.weekCount,
          shifts: [...source.shifts].sort(compareShifts),
        };
    const shifts = rotation.shifts.filter(({ kind }) => kind !== 'off' || options.includesDaysOff);
    return copyWeeks({ ...rotation, shifts }, options.targetDate, options.repeatCount);
  }, [source, isLoading, options]);

  return {
    options,
    updateOptions: (patch) => setOptions((current) => moveTargetPastSource({ ...current, ...patch })),
    templates: source?.templates ?? [],
    edit,
    hasFailed,
  };
}
