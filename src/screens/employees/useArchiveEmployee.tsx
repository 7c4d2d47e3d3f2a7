import { useFormatter } from '../../i18n/FormatterContext';
import { archiveEmployee, getUpcomingScope, listUpcomingWork } from '../../schedule/edits/employeeEdits';
import type { Edit } from '../../schedule/plan';
import type { Employee } from '../../schedule/types';
import { loadSnapshot } from '../../store/editThunks';
import { useDevice } from '../../ui/DeviceContext';
import { OptionSheet } from '../../ui/sheet/OptionSheet';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { useRunThunk } from '../shared/useRunThunk';

const ACTIONS = ['open', 'keep', 'delete'] as const;

/** Returns a handler that builds the archive edit, asking first what to do with any upcoming shifts. */
export function useArchiveEmployee(
  { id, name }: Employee,
  onEdit: (edit: Edit) => void,
): () => Promise<void> {
  const { t } = useFormatter();
  const runThunk = useRunThunk();
  const { openSheet } = useSheets();
  const { getNow } = useDevice();

  return async () => {
    const now = getNow();
    const snapshot = await runThunk(loadSnapshot(getUpcomingScope(id, now)));
    if (!snapshot) return;
    const count = listUpcomingWork(snapshot.shifts, now).length;
    if (count === 0) return onEdit(archiveEmployee(id, now, 'keep'));
    openSheet(
      <OptionSheet
        title={t('employee.archiveTitle', { name })}
        subtitle={t('employee.upcomingShifts', { count })}
        options={ACTIONS.map((action) => ({ value: action, label: t(`employee.upcomingAction.${action}`) }))}
        onSelect={(action) => onEdit(archiveEmployee(id, now, action))}
      />,
    );
  };
}
