import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';

interface SaveFooterProps {
  canSave: boolean;
  onSave: () => void;
  /** Absent for a row that is not saved yet. */
  onDelete?: () => void;
}

export function SaveFooter({ canSave, onSave, onDelete }: SaveFooterProps): ReactNode {
  const { t } = useFormatter();
  return (
    <ButtonRow>
      {onDelete && <Button variant="danger" label={t('common.delete')} onPress={onDelete} />}
      <Button label={t('common.save')} disabled={!canSave} onPress={onSave} />
    </ButtonRow>
  );
}
