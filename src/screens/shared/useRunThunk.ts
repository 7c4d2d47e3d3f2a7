import { useCallback } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import { useDevice } from '../../ui/DeviceContext';

type RunThunk = <Result>(thunk: AppThunk<Result>, failureText?: string) => Promise<Result | null>;

/** Dispatches a thunk. When it rejects, shows `failureText` ("Not saved…" by default) and resolves null. */
export function useRunThunk(): RunThunk {
  const dispatch = useAppDispatch();
  const { showNotice } = useDevice();
  const { t } = useFormatter();
  return useCallback(
    async (thunk, failureText = t('common.saveFailed')) => {
      try {
        return await dispatch(thunk);
      } catch (error) {
        if (__DEV__) console.warn(error);
        showNotice({ kind: 'error', text: failureText });
        return null;
      }
    },
    [dispatch, showNotice, t],
  );
}
