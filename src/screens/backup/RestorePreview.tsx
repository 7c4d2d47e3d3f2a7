import { StackActions } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import { type Backup, getBackupTotals } from '../../formats/backup/backupFile';
import { useFormatter } from '../../i18n/FormatterContext';
import type { DataTotals } from '../../schedule/userRows';
import { loadDataTotals, restoreBackup } from '../../store/backupThunks';
import { useAppSelector, useQuery } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Callout } from '../../ui/Callout';
import { useDevice } from '../../ui/DeviceContext';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { FileHeading } from '../import/FileHeading';
import { useAppNavigation } from '../routes';
import { Screen } from '../shared/Screen';
import { useRunThunk } from '../shared/useRunThunk';
import { useShowWeek } from '../shared/useShowWeek';

const TOTALS_QUERY = loadDataTotals();

function TotalsSection({ title, totals }: { title: string; totals: DataTotals }): ReactNode {
  const { t, formatNumber, formatDateRange } = useFormatter();
  return (
    <Section title={title}>
      <ListRow title={t('backup.employees')} value={formatNumber(totals.employeeCount)} />
      <ListRow title={t('backup.shifts')} value={formatNumber(totals.workCount)} />
      {totals.range && (
        <ListRow title={t('backup.dates')} value={formatDateRange(totals.range, { withYear: true })} />
      )}
    </Section>
  );
}

export function RestorePreview({ backup }: { backup: Backup }): ReactNode {
  const { t, formatTimestamp } = useFormatter();
  const { showDialog, showNotice } = useDevice();
  const navigation = useAppNavigation();
  const runThunk = useRunThunk();
  const showWeek = useShowWeek();
  const today = useAppSelector((state) => state.calendar.today);
  const backupTotals = useMemo(() => getBackupTotals(backup), [backup]);
  const { data: savedTotals, isLoading } = useQuery(TOTALS_QUERY);
  const [progress, setProgress] = useState<number | null>(null);
  const isRestoring = progress !== null;
  const isDatabaseEmpty = savedTotals?.employeeCount === 0;

  const confirmReplacement = (): Promise<boolean | null> =>
    showDialog({
      title: t('backup.replaceTitle'),
      message: t('backup.replaceMessage'),
      cancelLabel: t('common.cancel'),
      buttons: [{ label: t('backup.confirmRestore'), value: true, isDestructive: true }],
    });

  const confirmRestore = useSingleFlight(async () => {
    if (!isDatabaseEmpty && !(await confirmReplacement())) return;
    setProgress(0);
    const hasFailed =
      (await runThunk(restoreBackup(backup, setProgress), t('backup.restoreFailed'))) === null;
    if (hasFailed) return setProgress(null);
    showNotice({ kind: 'done', text: t('backup.restored') });
    showWeek(today);
    navigation.dispatch(StackActions.popToTop());
  });

  const footer = (
    <>
      {isRestoring && <ProgressBar label={t('backup.restoring')} progress={progress} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={isRestoring}
          onPress={navigation.goBack}
        />
        <Button
          label={t('backup.confirmRestore')}
          disabled={isLoading}
          isBusy={isRestoring}
          onPress={confirmRestore}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen footer={footer}>
      <FileHeading
        title={backup.settings.senderLabel || t('backup.title')}
        subtitle={t('importing.madeAt', { time: formatTimestamp(backup.createdAt) })}
      />
      <TotalsSection title={t('backup.inBackup')} totals={backupTotals} />
      {savedTotals && !isDatabaseEmpty && (
        <>
          <TotalsSection title={t('backup.onThisPhone')} totals={savedTotals} />
          <Callout tone="warning" message={t('backup.replaceMessage')} />
        </>
      )}
    </Screen>
  );
}
