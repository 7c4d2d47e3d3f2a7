import { StackActions } from '@react-navigation/native';
import { useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import {
  type ImportChoices,
  type ImportComparison,
  importSchedule,
} from '../../schedule/import/importSchedule';
import type { IncomingSchedule } from '../../schedule/import/incomingSchedule';
import type { ImportMode } from '../../schedule/import/planRemovals';
import { updateSettings } from '../../store/settingsThunks';
import { useDevice } from '../../ui/DeviceContext';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useAppNavigation } from '../routes';
import { useCommitEdit } from '../shared/useCommitEdit';
import { useRunThunk } from '../shared/useRunThunk';
import { useShowWeek } from '../shared/useShowWeek';
import { describeNewerData } from './ImportNotices';

interface ImportRequest {
  schedule: IncomingSchedule;
  comparison: ImportComparison | undefined;
  choices: ImportChoices;
  ownIncomingId: string | null;
}

/** Commits the import, after a warning if the file is out of date, and returns to the calendar at its week. */
export function useConfirmImport({ schedule, comparison, choices, ownIncomingId }: ImportRequest): {
  confirmImport: (mode: ImportMode) => void;
  runningMode: ImportMode | null;
} {
  const formatter = useFormatter();
  const { t } = formatter;
  const { showDialog } = useDevice();
  const navigation = useAppNavigation();
  const commitEdit = useCommitEdit();
  const runThunk = useRunThunk();
  const showWeek = useShowWeek();
  const [runningMode, setRunningMode] = useState<ImportMode | null>(null);

  const confirmOlderFile = async (): Promise<boolean> => {
    const message = comparison && describeNewerData(schedule, comparison, formatter);
    if (!message) return true;
    const answer = await showDialog({
      title: t('importing.olderTitle'),
      message,
      cancelLabel: t('common.cancel'),
      buttons: [{ label: t('importing.importAnyway'), value: true, isDestructive: true }],
    });
    return answer === true;
  };

  const confirmImport = useSingleFlight(async (mode: ImportMode) => {
    if (!(await confirmOlderFile())) return;
    setRunningMode(mode);
    const plan = await commitEdit(importSchedule(schedule, mode, choices));
    if (!plan) return setRunningMode(null);

    const ownEmployee =
      ownIncomingId === null ? undefined : plan.result.people.employeesByIncomingId.get(ownIncomingId);
    if (ownEmployee) await runThunk(updateSettings({ ownEmployeeId: ownEmployee.id }));
    showWeek(schedule.range.from);
    navigation.dispatch(StackActions.popToTop());
    if (ownEmployee) navigation.navigate('MyShifts');
  });
  return { confirmImport, runningMode };
}
