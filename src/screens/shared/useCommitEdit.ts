import { useCallback } from 'react';

import { describeFindings } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Edit, Plan } from '../../schedule/plan';
import { commitEdit, type CommitOptions } from '../../store/editThunks';
import { useDevice } from '../../ui/DeviceContext';
import { useRunThunk } from './useRunThunk';

/**
 * Commits an edit whose prompts the user has seen, in a preview or through `useSubmitEdit`.
 * Resolves the committed plan, or null after showing why nothing was written.
 */
export function useCommitEdit(): <Result>(
  edit: Edit<Result>,
  options?: CommitOptions,
) => Promise<Plan<Result> | null> {
  const runThunk = useRunThunk();
  const { showDialog } = useDevice();
  const formatter = useFormatter();
  return useCallback(
    async (edit, options) => {
      const plan = await runThunk(commitEdit(edit, options));
      if (!plan || plan.errors.length === 0) return plan;
      void showDialog({
        title: formatter.t('entry.notPossible'),
        message: describeFindings(plan.errors, formatter).join('\n'),
        cancelLabel: formatter.t('common.close'),
        buttons: [],
      });
      return null;
    },
    [runThunk, showDialog, formatter],
  );
}
