import { useEffect } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pickFile, receiveFile } from '../../store/inboxThunks';
import { useDevice } from '../../ui/DeviceContext';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useAppNavigation } from '../routes';
import { useRunThunk } from '../shared/useRunThunk';

/** Puts each file that another app opens into the store. */
export function useInboxSubscription(): void {
  const { inbox } = useDevice();
  const dispatch = useAppDispatch();
  useEffect(() => inbox.subscribe((file) => void dispatch(receiveFile(file))), [inbox, dispatch]);
}

/** Opens the Import screen for each file. The home screen calls it, so a file waits until onboarding ends. */
export function useImportNavigation(): void {
  const navigation = useAppNavigation();
  const { closeAllSheets } = useSheets();
  const fileId = useAppSelector((state) => state.inbox?.id);
  useEffect(() => {
    if (fileId === undefined) return;
    closeAllSheets();
    navigation.navigate('Import');
  }, [fileId, navigation, closeAllSheets]);
}

export function usePickFile(): () => void {
  const { t } = useFormatter();
  const runThunk = useRunThunk();
  return useSingleFlight(async () => {
    await runThunk(pickFile(), t('refusal.title.unreadable'));
  });
}
