import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import { type ReactNode, useMemo, useState } from 'react';

import { writeChangesMessage } from '../../formats/exports/messages';
import { useFormatter } from '../../i18n/FormatterContext';
import { listReceivedShares } from '../../schedule/shareRecords';
import { useQuery } from '../../store/hooks';
import { loadShareRecords } from '../../store/shareThunks';
import { Callout } from '../../ui/Callout';
import { EmptyState } from '../../ui/EmptyState';
import { OptionRow } from '../../ui/OptionRow';
import { Screen } from '../shared/Screen';
import { ExportOptions } from './ExportOptions';
import { MessageButtons, MessagePreview } from './MessagePreview';
import { RotaPreview } from './RotaPreview';
import { useExportForm } from './useExportForm';

function ChangesPreview({ message, wasShared }: { message: string | null; wasShared: boolean }): ReactNode {
  const { t } = useFormatter();
  if (message !== null) return <MessagePreview message={message} />;
  return wasShared ? (
    <EmptyState icon={CircleCheck} title={t('share.unchanged')} message={t('share.unchangedHint')} />
  ) : (
    <EmptyState icon={History} title={t('share.neverShared')} message={t('share.neverSharedHint')} />
  );
}

/** A cancelled share sheet is recorded like a sent one, so the user can compare with an earlier share too. */
export function ChangesExport(): ReactNode {
  const formatter = useFormatter();
  const { t, formatTimestamp } = formatter;
  const form = useExportForm();
  const { rota } = form;
  const { from, to } = form.selection.range;
  const records = useQuery(useMemo(() => loadShareRecords({ from, to }), [from, to]));
  const shares = useMemo(
    () => (rota && records.data ? listReceivedShares(records.data, rota.employeeId) : []),
    [rota, records.data],
  );
  const [baselineId, setBaselineId] = useState<string>();
  const baselineIndex = Math.max(
    0,
    shares.findIndex(({ id }) => id === baselineId),
  );
  const message = useMemo(
    () => rota && writeChangesMessage(rota, shares.slice(baselineIndex), formatter),
    [rota, shares, baselineIndex, formatter],
  );

  return (
    <Screen
      footer={<MessageButtons rota={message === null ? null : form.currentRota} message={message ?? ''} />}
    >
      <ExportOptions form={form}>
        {shares.length > 0 && (
          <OptionRow
            title={t('share.since')}
            options={shares.map(({ id, sharedAt }) => ({ value: id, label: formatTimestamp(sharedAt) }))}
            value={shares[baselineIndex]?.id}
            onChange={setBaselineId}
          />
        )}
      </ExportOptions>
      <RotaPreview form={form} isEmpty={false}>
        {records.hasFailed && <Callout tone="error" message={t('common.loadFailed')} />}
        {records.data && <ChangesPreview message={message} wasShared={shares.length > 0} />}
      </RotaPreview>
    </Screen>
  );
}
