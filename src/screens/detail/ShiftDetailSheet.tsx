import { type ReactNode, useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { confirmShift, deleteShift } from '../../schedule/edits/shiftEdits';
import { isWork } from '../../schedule/shifts';
import type { Shift } from '../../schedule/types';
import { selectRowFindings } from '../../store/calendarSelectors';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { EntrySheet } from '../entry/EntrySheet';
import { FindingsCallout } from '../shared/FindingsCallout';
import { useEmployeeName } from '../shared/useEmployeeName';
import { useSubmitAndClose } from '../shared/useSubmitAndClose';
import { ShiftActions } from './ShiftActions';
import { ShiftSummaryCard } from './ShiftSummaryCard';

export function ShiftDetailSheet({ shift }: { shift: Shift }): ReactNode {
  const { t, formatDate } = useFormatter();
  const getEmployeeName = useEmployeeName();
  const submitAndClose = useSubmitAndClose();
  const { openSheet } = useSheets();
  const findings = useAppSelector((state) => selectRowFindings(state, shift.employeeId)).filter((finding) =>
    finding.shifts.some(({ id }) => id === shift.id),
  );
  // A coworker only views a received shift, until they choose Edit.
  const [isReadOnly, setIsReadOnly] = useState(shift.originTeamId !== null && !shift.editedLocally);
  const canConfirm = shift.status === 'pending' && !findings.some(({ rule }) => rule === 'breakOutsideWork');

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
