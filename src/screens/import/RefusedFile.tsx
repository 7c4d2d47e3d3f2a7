import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { useAppNavigation } from '../routes';
import { Screen } from '../shared/Screen';
import { usePickFile } from './useFileInbox';

export function RefusedFile({ title, message }: { title: string; message?: string }): ReactNode {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const pickFile = usePickFile();
  return (
    <Screen
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('common.close')} onPress={navigation.goBack} />
          <Button label={t('importing.chooseAnother')} onPress={pickFile} />
        </ButtonRow>
      }
    >
      <EmptyState icon={FileX} title={title} message={message} />
    </Screen>
  );
}
