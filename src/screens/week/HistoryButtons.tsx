import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { redoEdit, undoEdit } from '../../store/editThunks';
import { useAppSelector } from '../../store/hooks';
import { IconButton } from '../../ui/IconButton';
import { useRunThunk } from '../shared/useRunThunk';

export function HistoryButtons(): ReactNode {
  const { t } = useFormatter();
  const runThunk = useRunThunk();
  const canUndo = useAppSelector((state) => state.history.undoStack.length > 0);
  const canRedo = useAppSelector((state) => state.history.redoStack.length > 0);
  return (
    <>
      <IconButton
        icon={Undo2}
        isDirectional
        label={t('week.undo')}
        disabled={!canUndo}
        onPress={() => runThunk(undoEdit())}
      />
      <IconButton
        icon={Redo2}
        isDirectional
        label={t('week.redo')}
        disabled={!canRedo}
        onPress={() => runThunk(redoEdit())}
      />
    </>
  );
}
