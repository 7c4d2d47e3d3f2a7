import { type ReactNode, useMemo } from 'react';

import { describeDatedHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import { rankCoverCandidates } from '../../schedule/cover';
import { handOverBefore } from '../../schedule/edits/handOver';
import { moveShift } from '../../schedule/edits/shiftEdits';
import type { Edit } from '../../schedule/plan';
import type { TimedShift } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { selectEmployees } from '../../store/teamSelectors';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { MAX_SHORT_LIST_LENGTH, SheetList } from '../../ui/sheet/SheetList';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useCommitEdit } from '../shared/useCommitEdit';
import { useEmployeeName } from '../shared/useEmployeeName';
import { CandidateRow } from './CandidateRow';
import { useShiftsAround } from './useShiftsAround';

export interface CoverPickerSheetProps {
  work: TimedShift;
  /** Null leaves the work as an open shift. */
  onChoose: (employeeId: string | null) => void;
}

export function CoverPickerSheet({ work, onChoose }: CoverPickerSheetProps): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const getEmployeeName = useEmployeeName();
  const settings = useAppSelector((state) => state.settings);
  const employees = useAppSelector(selectEmployees);
  const { shifts, hasFailed } = useShiftsAround(work.date);
  const candidates = useMemo(
    () => shifts && rankCoverCandidates(work, { employees, shifts }, settings),
    [work, employees, shifts, settings],
  );

  return (
    <Sheet
      title={t('cover.title')}
      subtitle={`${getEmployeeName(work.employeeId)} · ${describeDatedHours(work, formatter)}`}
      height={600}
      fitsContent={employees.length <= MAX_SHORT_LIST_LENGTH}
      footer={
        work.employeeId !== null && (
          <Button variant="secondary" label={t('cover.leaveOpen')} onPress={() => onChoose(null)} />
        )
      }
    >
      {hasFailed && <ListRow title={t('common.loadFailed')} color="danger" />}
      {candidates?.length === 0 && <ListRow title={t('cover.nobody')} color="secondaryText" />}
      <SheetList
        hasTallRows
        items={candidates ?? []}
        getKey={({ employee }) => employee.id}
        renderItem={(candidate, index) => (
          <CandidateRow
            candidate={candidate}
            isBest={index === 0}
            onPress={() => onChoose(candidate.employee.id)}
          />
        )}
      />
    </Sheet>
  );
}

interface CoverSheetProps {
  work: TimedShift;
  /** The Off that makes cover necessary. It is committed together with the hand-over. */
  absenceEdit?: Edit;
}

export function CoverSheet({ work, absenceEdit }: CoverSheetProps): ReactNode {
  const commitEdit = useCommitEdit();
  const { closeAllSheets } = useSheets();
  const assignTo = useSingleFlight(async (employeeId: string | null) => {
    const edit = absenceEdit
      ? handOverBefore(absenceEdit, [work], employeeId)
      : moveShift(work, { employeeId, date: work.date });
    if (await commitEdit(edit)) closeAllSheets();
  });

  return <CoverPickerSheet work={work} onChoose={assignTo} />;
}
