import { useState } from 'react';

import type { RotaTable } from '../../formats/exports/rotaTable';
import { useFormatter } from '../../i18n/FormatterContext';
import type { FileOutbox } from '../../ports/documents';
import { recordShare } from '../../store/shareThunks';
import type { AppThunk } from '../../store/store';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useRunThunk } from '../shared/useRunThunk';

type SendRota = (rota: RotaTable, outbox: FileOutbox) => Promise<void>;

interface ShareButtonProps {
  onPress: () => void;
  isBusy: boolean;
  disabled: boolean;
}

function sendRota(rota: RotaTable, send: SendRota): AppThunk<true> {
  return async (_dispatch, _getState, { device }) => {
    // Building a file blocks the JavaScript thread, so the busy state is drawn first.
    await new Promise((resolve) => setTimeout(resolve));
    await send(rota, device.outbox);
    return true;
  };
}

/** Props for a button that sends `rota`, reports a failure and, unless `isRecorded` is false, stores a share record. */
export function useShareAction(
  rota: RotaTable | null,
  send: SendRota,
  { isRecorded = true } = {},
): ShareButtonProps {
  const { t } = useFormatter();
  const runThunk = useRunThunk();
  const [isBusy, setIsBusy] = useState(false);
  const onPress = useSingleFlight(async () => {
    if (!rota) return;
    setIsBusy(true);
    const wasSent = await runThunk(sendRota(rota, send), t('share.failed'));
    if (wasSent && isRecorded) await runThunk(recordShare(rota));
    setIsBusy(false);
  });
  return { onPress, isBusy, disabled: rota === null };
}
