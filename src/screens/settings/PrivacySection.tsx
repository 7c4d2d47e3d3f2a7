import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { deleteAllData } from '../../store/deleteAllData';
import { useDevice } from '../../ui/DeviceContext';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useRunThunk } from '../shared/useRunThunk';

export function PrivacySection(): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { showDialog } = useDevice();
  const runThunk = useRunThunk();
  const [isDeleting, setIsDeleting] = useState(false);

  const confirmDeletion = useSingleFlight(async () => {
    const isConfirmed = await showDialog({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      cancelLabel: t('common.cancel'),
      buttons: [{ label: t('settings.deleteAllConfirm'), value: true, isDestructive: true }],
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    await runThunk(deleteAllData(), t('settings.deleteAllFailed'));
    setIsDeleting(false);
  });

  return (
    <Section title={t('settings.privacySection')}>
      <ListRow
        icon={ShieldCheck}
        title={t('settings.privacyTitle')}
        subtitle={t('settings.privacyMessage')}
      />
      <ListRow
        icon={Trash}
        color="danger"
        title={t('settings.deleteAll')}
        disabled={isDeleting}
        trailing={isDeleting && <ActivityIndicator aria-hidden color={colors.danger} />}
        onPress={confirmDeletion}
      />
    </Section>
  );
}
