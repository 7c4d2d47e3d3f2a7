import { useCallback } from 'react';

import { describeFindings } from '../../i18n/describe';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import type { DialogRequest } from '../../ports/interaction';
import { handOverBefore } from '../../schedule/edits/handOver';
import type { Edit } from '../../schedule/plan';
import type { Finding } from '../../schedule/rules/finding';
import { isWork } from '../../schedule/shifts';
import type { TimedShift } from '../../schedule/types';
import { useDevice } from '../../ui/DeviceContext';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { CoverSheet } from '../cover/CoverSheet';
import { useCommitEdit } from './useCommitEdit';
import { useEmployeeName } from './useEmployeeName';

type PromptAnswer = 'proceed' | 'findCover' | 'keepAsOpen';

function listRemovedWork(prompts: readonly Finding[]): TimedShift[] {
  return prompts
    .filter(({ rule }) => rule === 'offRemovesShifts')
    .flatMap(({ shifts }) => shifts.filter(isWork));
}

function buildPromptDialog(
  prompts: readonly Finding[],
  name: string,
  formatter: Formatter,
): DialogRequest<PromptAnswer> {
  const { t } = formatter;
  const dialog = {
    message: describeFindings(prompts, formatter).join('\n'),
    cancelLabel: t('common.cancel'),
  };
  if (prompts.every(({ rule }) => rule === 'workReplacesOff')) {
    return {
      ...dialog,
      title: t('entry.replaceOffTitle'),
      buttons: [{ label: t('entry.replace'), value: 'proceed' }],
    };
  }
  const removedCount = listRemovedWork(prompts).length;
  const removeButton = { label: t('common.remove'), value: 'proceed', isDestructive: true } as const;
  const keepAnswer = removedCount === 1 ? 'findCover' : 'keepAsOpen';
  return {
    ...dialog,
    title: t('entry.markOffTitle', { name }),
    buttons:
      removedCount === 0
        ? [removeButton]
        : [removeButton, { label: t(`entry.${keepAnswer}`), value: keepAnswer }],
  };
}

/**
 * Commits an edit made without a preview. It asks first when the edit removes work or a day off, and
 * offers cover for removed work. Resolves true when the edit was written.
 */
export function useSubmitEdit(): (edit: Edit) => Promise<boolean> {
  const commitEdit = useCommitEdit();
  const getEmployeeName = useEmployeeName();
  const formatter = useFormatter();
  const { showDialog } = useDevice();
  const { openSheet } = useSheets();

  return useCallback(
    async (edit) => {
      const plan = await commitEdit(edit, { stopsAtPrompts: true });
      if (!plan) return false;
      const [firstPrompt] = plan.prompts;
      if (!firstPrompt) return true;

      const answer = await showDialog(
        buildPromptDialog(plan.prompts, getEmployeeName(firstPrompt.employeeId), formatter),
      );
      if (answer === null) return false;
      const removedWork = listRemovedWork(plan.prompts);
      if (answer === 'findCover' && removedWork[0]) {
        openSheet(<CoverSheet work={removedWork[0]} absenceEdit={edit} />);
        return false;
      }
      return (
        (await commitEdit(answer === 'keepAsOpen' ? handOverBefore(edit, removedWork, null) : edit)) !== null
      );
    },
    [commitEdit, getEmployeeName, formatter, showDialog, openSheet],
  );
}
