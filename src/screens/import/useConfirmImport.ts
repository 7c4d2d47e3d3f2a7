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
import { useAppStore } from '../../store/hooks';
import { updateSettings } from '../../store/settingsThunks';
import { useDevice } from '../../ui/DeviceContext';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useAppNavigation } from '../routes';
import { useCommitEdit } from '../shared/useCommitEdit';
import { useRunThunk } from '../shared/useRunThunk';
import { useShowWeek } from '../shared/useShowWeek';
import { describeNewerData } from './ImportNotices';
import { getLandingWeek } from './landingWeek';

interface ImportRequest {
  schedule: IncomingSchedule;
  choices: ImportChoices;
  ownIncomingId: string | null;
}

/** Commits the import, after a warning if the file is out of date, and returns to the calendar at its week. */
export function useConfirmImport({ schedule, choices, ownIncomingId }: ImportRequest): {
  confirmImport: (mode: ImportMode, comparison: ImportComparison) => void;
  isImporting: boolean;
} {
  const formatter = useFormatter();
  const { t } = formatter;
  const { showDialog } = useDevice();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const commitEdit = useCommitEdit();
  const runThunk = useRunThunk();
  const showWeek = useShowWeek();
  const [isImporting, setIsImporting] = useState(false);

  const confirmOlderFile = async (comparison: ImportComparison): Promise<boolean> => {
    const message = describeNewerData(schedule, comparison, formatter);
    if (!message) return true;
    const answer = await showDialog({
      title: t('importing.olderTitle'),
      message,
      cancelLabel: t('common.cancel'),
      buttons: [{ label: t('importing.importAnyway'), value: true, isDestructive: true }],
    });
    return answer === true;
  };

  const confirmImport = useSingleFlight(async (mode: ImportMode, comparison: ImportComparison) => {
    if (!(await confirmOlderFile(comparison))) return;
    setIsImporting(true);
    const importedFile = store.getState().inbox;
    const plan = await commitEdit(importSchedule(schedule, mode, choices));
    if (!plan) return setIsImporting(false);

    const ownEmployee =
      ownIncomingId === null ? undefined : plan.result.people.employeesByIncomingId.get(ownIncomingId);
    if (ownEmployee) await runThunk(updateSettings({ ownEmployeeId: ownEmployee.id }));
    showWeek(getLandingWeek(schedule, store.getState().settings.weekStart).from);
    const hasLeftPreview = store.getState().inbox !== importedFile;
    if (hasLeftPreview) return;
    navigation.dispatch(StackActions.popToTop());
    if (ownEmployee) navigation.navigate('MyShifts');
  });
  return { confirmImport, isImporting };
}
