import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { useFormatter } from '../../i18n/FormatterContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useFormatter();
  return (
    <EmptyState icon={TriangleAlert} title={t('failure.crashTitle')} message={t('failure.crashMessage')}>
      <Button label={t('failure.backToCalendar')} onPress={resetErrorBoundary} />
    </EmptyState>
  );
}

interface DatabaseFailureScreenProps {
  isFromNewerVersion: boolean;
  onRetry: () => void;
}

export function DatabaseFailureScreen({
  isFromNewerVersion,
  onRetry,
}: DatabaseFailureScreenProps): ReactNode {
  const { t } = useFormatter();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('failure.databaseTitle')}
      message={t(isFromNewerVersion ? 'failure.newerDatabaseMessage' : 'failure.databaseMessage')}
    >
      {!isFromNewerVersion && <Button label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}
