import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import Save from 'lucide-react-native/icons/save';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { shareBackup } from '../../store/backupThunks';
import { useDevice } from '../../ui/DeviceContext';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { usePickFile } from '../import/useFileInbox';
import { useSetting } from '../settings/useSetting';
import { useRunThunk } from '../shared/useRunThunk';

export function FilesSection(): ReactNode {
  const { t, formatTimestamp } = useFormatter();
  const { colors } = useTheme();
  const { showDialog } = useDevice();
  const runThunk = useRunThunk();
  const pickFile = usePickFile();
  const [lastBackupAt, setLastBackupAt] = useSetting('lastBackupAt');
  const [isSaving, setIsSaving] = useState(false);

  const saveBackup = useSingleFlight(async () => {
    setIsSaving(true);
    const createdAt = await runThunk(shareBackup(), t('backup.saveFailed'));
    setIsSaving(false);
    if (createdAt === null) return;
    // The share sheet does not report a cancel, so `lastBackupAt` is set only after the user confirms.
    const wasSaved = await showDialog({
      title: t('backup.confirmTitle'),
      message: t('backup.confirmMessage'),
      cancelLabel: t('common.no'),
      buttons: [{ label: t('common.yes'), value: true }],
    });
    if (wasSaved) setLastBackupAt(createdAt);
  });

  return (
    <Section title={t('backup.section')} footer={t('backup.warning')}>
      <ListRow
        icon={FileDown}
        title={t('importing.fromFile')}
        subtitle={t('importing.fromFileHint')}
        accessibilityLabel={t('importing.fromFile')}
        onPress={pickFile}
      />
      <ListRow
        icon={Save}
        title={t('backup.save')}
        subtitle={
          lastBackupAt ? t('backup.last', { time: formatTimestamp(lastBackupAt) }) : t('backup.never')
        }
        disabled={isSaving}
        trailing={isSaving && <ActivityIndicator aria-hidden color={colors.accent} />}
        onPress={saveBackup}
      />
      <ListRow icon={ArchiveRestore} title={t('backup.restore')} onPress={pickFile} />
    </Section>
  );
}
