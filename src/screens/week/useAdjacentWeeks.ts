import { useEffect } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { loadMissingWeeks } from '../../store/calendarThunks';
import { useRunThunk } from '../shared/useRunThunk';

/** Loads the weeks around the first one on screen, which the launch does not wait for. */
export function useAdjacentWeeks(): void {
  const { t } = useFormatter();
  const runThunk = useRunThunk();
  useEffect(() => {
    void runThunk(loadMissingWeeks(), t('common.loadFailed'));
  }, [runThunk, t]);
}
