import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { confirmShift, deleteShift } from '../../schedule/edits/shiftEdits';
import { isWork } from '../../schedule/shifts';
import type { Shift } from '../../schedule/types';
import { selectRowFindings } from '../../store/calendarSelectors';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { usePreloadedSheets, useSheetState } from '../../ui/sheet/preloading';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { CoverSheet } from '../cover/CoverSheet';
import { EntrySheet } from '../entry/EntrySheet';
import { FindingsCallout } from '../shared/FindingsCallout';
import { useEmployeeName } from '../shared/useEmployeeName';
import { useSubmitAndClose } from '../shared/useSubmitAndClose';
import { useValueAtOpening } from '../shared/useValueAtOpening';
import { ShiftActions } from './ShiftActions';
import { ShiftSummaryCard } from './ShiftSummaryCard';
import { SwapSheet } from './SwapSheet';

function listNextSheets(shift: Shift): ReactElement[] {
  const sheets: ReactElement[] = [];
  if (isWork(shift) && shift.employeeId !== null) sheets.push(<SwapSheet work={shift} />);
  if (isWork(shift)) sheets.push(<CoverSheet work={shift} />);
  sheets.push(<EntrySheet initialValues={shift} shift={shift} />);
  return sheets;
}

export function ShiftDetailSheet({ shift }: { shift: Shift }): ReactNode {
  const { t, formatDate } = useFormatter();
  const getEmployeeName = useEmployeeName();
  const submitAndClose = useSubmitAndClose();
  const { openSheet } = useSheets();
  const findings = useValueAtOpening((state) =>
    selectRowFindings(state, shift.employeeId).filter((finding) =>
      finding.shifts.some(({ id }) => id === shift.id),
    ),
  );
  // A coworker only views a received shift, until they choose Edit.
  const [isReadOnly, setIsReadOnly] = useSheetState(
    () => shift.originTeamId !== null && !shift.editedLocally,
  );
  const canConfirm = shift.status === 'pending' && !findings.some(({ rule }) => rule === 'breakOutsideWork');
  usePreloadedSheets(useMemo(() => (isReadOnly ? [] : listNextSheets(shift)), [isReadOnly, shift]));

  const openEditor = (): void => {
    setIsReadOnly(false);
    openSheet(<EntrySheet initialValues={shift} shift={shift} />);
  };

  const footer = (
    <ButtonRow>
      {!isReadOnly && (
        <Button
          variant="danger"
          label={t('common.delete')}
          onPress={() => submitAndClose(deleteShift(shift))}
        />
      )}
      <Button variant={isReadOnly ? 'secondary' : 'primary'} label={t('common.edit')} onPress={openEditor} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={getEmployeeName(shift.employeeId)}
      subtitle={formatDate(shift.date, 'long')}
      height={isWork(shift) && !isReadOnly ? 760 : 540}
      fitsContent
      footer={footer}
    >
      <SheetScrollView>
        <ShiftSummaryCard shift={shift} />
        <FindingsCallout tone="warning" findings={findings} />
        {!isReadOnly && canConfirm && (
          <Button
            variant="secondary"
            label={t('detail.confirm')}
            onPress={() => submitAndClose(confirmShift(shift))}
          />
        )}
        {!isReadOnly && <ShiftActions shift={shift} onSubmit={submitAndClose} />}
      </SheetScrollView>
    </Sheet>
  );
}
