import { useCallback } from 'react';

import { useFormatter } from '../i18n/FormatterContext';
import { useDevice } from './DeviceContext';

/** Asks before typed text is dropped. Resolves true when the user agrees. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { showDialog } = useDevice();
  const { t } = useFormatter();
  return useCallback(async () => {
    const answer = await showDialog({
      title: t('common.discardChanges'),
      cancelLabel: t('common.keepEditing'),
      buttons: [{ label: t('common.discard'), value: true, isDestructive: true }],
    });
    return answer === true;
  }, [showDialog, t]);
}
