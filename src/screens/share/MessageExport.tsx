import { type ReactNode, useMemo } from 'react';

import { writeRotaMessage } from '../../formats/exports/messages';
import { useFormatter } from '../../i18n/FormatterContext';
import { Screen } from '../shared/Screen';
import { ExportOptions } from './ExportOptions';
import { MessageButtons, MessagePreview } from './MessagePreview';
import { RotaPreview } from './RotaPreview';
import { useExportForm } from './useExportForm';

export function MessageExport(): ReactNode {
  const formatter = useFormatter();
  const form = useExportForm();
  const { rota } = form;
  const message = useMemo(() => (rota ? writeRotaMessage(rota, formatter) : ''), [rota, formatter]);
  return (
    <Screen footer={<MessageButtons rota={form.sharableRota} message={message} />}>
      <ExportOptions form={form} />
      <RotaPreview form={form}>
        <MessagePreview message={message} />
      </RotaPreview>
    </Screen>
  );
}
