import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { Callout } from '../../ui/Callout';
import { EmptyState } from '../../ui/EmptyState';
import { useTheme } from '../../ui/theme';
import type { ExportForm } from './useExportForm';

interface RotaPreviewProps extends PropsWithChildren {
  form: ExportForm;
  /** By default, true for a rota without any shift. */
  isEmpty?: boolean;
}

/** Shows its children, or the failed, loading or empty state in their place. */
export function RotaPreview({
  form,
  isEmpty = form.rota?.shifts.length === 0,
  children,
}: RotaPreviewProps): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  if (form.hasFailed) return <Callout tone="error" message={t('common.loadFailed')} />;
  if (!form.rota) return <ActivityIndicator accessibilityLabel={t('share.preview')} color={colors.accent} />;
  if (isEmpty) return <EmptyState icon={CalendarX} title={t('share.empty')} message={t('share.emptyHint')} />;
  return children;
}
