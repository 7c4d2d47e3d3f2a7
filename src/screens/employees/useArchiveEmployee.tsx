import { useFormatter } from '../../i18n/FormatterContext';
import { archiveEmployee, getUpcomingScope } from '../../schedule/edits/employeeEdits';
import type { Edit } from '../../schedule/plan';
import { isWork } from '../../schedule/shifts';
import type { Employee } from '../../schedule/types';
import { loadSnapshot } from '../../store/editThunks';
import { useAppSelector } from '../../store/hooks';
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
  const today = useAppSelector((state) => state.calendar.today);

  return async () => {
    const snapshot = await runThunk(loadSnapshot(getUpcomingScope(id, today)));
    if (!snapshot) return;
    const count = snapshot.shifts.filter(isWork).length;
    if (count === 0) return onEdit(archiveEmployee(id, today, 'keep'));
    openSheet(
      <OptionSheet
        title={t('employee.archiveTitle', { name })}
        subtitle={t('employee.upcomingShifts', { count })}
        options={ACTIONS.map((action) => ({ value: action, label: t(`employee.upcomingAction.${action}`) }))}
        onSelect={(action) => onEdit(archiveEmployee(id, today, action))}
      />,
    );
  };
}
