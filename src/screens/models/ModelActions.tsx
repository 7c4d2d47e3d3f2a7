import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import type { ModelRelease } from '../../ports/model';
import { useAppSelector } from '../../store/hooks';
import { getRequiredFreeBytes } from '../../store/model/downloadRelease';
import { cancelDownload, clearLoadCrash, deleteModel, downloadModel } from '../../store/model/installThunks';
import { selectDownloadProgress } from '../../store/model/modelSelectors';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { useDevice } from '../../ui/DeviceContext';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useRunThunk } from '../shared/useRunThunk';
import { useFormatBytes } from './useFormatBytes';

export function DownloadOffer({ release }: { release: ModelRelease }): ReactNode {
  const { t } = useFormatter();
  const formatBytes = useFormatBytes();
  const runThunk = useRunThunk();
  const { state: installState, problem } = useAppSelector((state) => state.model.install);
  const hasFailed = installState === 'failed';
  return (
    <>
      {problem && (
        <Callout
          tone={hasFailed ? 'error' : 'info'}
          message={t(`models.problem.${problem}`, { size: formatBytes(getRequiredFreeBytes(release)) })}
        />
      )}
      <Button
        icon={hasFailed ? RotateCw : Download}
        label={t(hasFailed ? 'common.retry' : 'models.download')}
        onPress={() => void runThunk(downloadModel())}
      />
    </>
  );
}

export function DownloadProgress({ release }: { release: ModelRelease }): ReactNode {
  const { t } = useFormatter();
  const formatBytes = useFormatBytes();
  const runThunk = useRunThunk();
  const progress = useAppSelector(selectDownloadProgress);
  const sizes = {
    received: formatBytes(progress * release.sizeBytes),
    total: formatBytes(release.sizeBytes),
  };
  return (
    <>
      <View style={styles.progress}>
        <Text variant="label">{progress < 1 ? t('models.progress', sizes) : t('models.verifying')}</Text>
        <ProgressBar label={t('models.state.downloading')} progress={progress} />
        <Text variant="caption" color="secondaryText">
          {t('models.keepOpen')}
        </Text>
      </View>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => void runThunk(cancelDownload())}
      />
    </>
  );
}

export function InstalledActions({ hasCrashed }: { hasCrashed: boolean }): ReactNode {
  const { t } = useFormatter();
  const { showDialog } = useDevice();
  const runThunk = useRunThunk();

  const confirmDeletion = useSingleFlight(async () => {
    const isConfirmed = await showDialog({
      title: t('models.deleteTitle'),
      message: t('models.deleteMessage'),
      cancelLabel: t('common.cancel'),
      buttons: [{ label: t('common.delete'), value: true, isDestructive: true }],
    });
    if (isConfirmed) await runThunk(deleteModel());
  });

  return (
    <>
      {hasCrashed && <Callout tone="warning" message={t('models.crashed')} />}
      {hasCrashed && <Button label={t('models.tryAgain')} onPress={() => void runThunk(clearLoadCrash())} />}
      <Button variant="danger" icon={Trash} label={t('common.delete')} onPress={confirmDeletion} />
    </>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm } });
