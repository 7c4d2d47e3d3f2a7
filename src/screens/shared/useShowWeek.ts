import { useCallback } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import type { IsoDate } from '../../schedule/types';
import { showWeek } from '../../store/calendarThunks';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { useRunThunk } from './useRunThunk';

/** Returns a function that selects and loads the week that contains a date. */
export function useShowWeek(): (date: IsoDate) => void {
  const runThunk = useRunThunk();
  const { t } = useFormatter();
  const { pausePreloading } = useSheets();
  return useCallback(
    (date) => {
      pausePreloading();
      void runThunk(showWeek(date), t('common.loadFailed'));
    },
    [pausePreloading, runThunk, t],
  );
}
