import { type ReactNode, useMemo, useState } from 'react';

import { describeDatedHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import { addDays } from '../../schedule/dates';
import { type Cell, copyShift, moveShift } from '../../schedule/edits/shiftEdits';
import type { Shift } from '../../schedule/types';
import { useAppSelector, usePlan } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { DateField } from '../../ui/DateField';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { useIsSheetActive } from '../../ui/sheet/useIsSheetActive';
import { EmployeeField } from '../shared/EmployeeField';
import { FindingsCallout } from '../shared/FindingsCallout';
import { PlanHours } from '../shared/PlanHours';
import { PlanShortfalls } from '../shared/PlanShortfalls';
import { useSubmitAndClose } from '../shared/useSubmitAndClose';

/** What dragging a block does, for those who cannot or prefer not to drag. */
export function MoveSheet({ shift }: { shift: Shift }): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const submitAndClose = useSubmitAndClose();
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  const [target, setTarget] = useState<Cell>({ employeeId: shift.employeeId, date: addDays(shift.date, 1) });
  const moveEdit = useMemo(() => moveShift(shift, target), [shift, target]);
  const { data: plan } = usePlan(useIsSheetActive() ? moveEdit : null);

  const hasErrors = Boolean(plan?.errors.length);
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('detail.copy')}
        disabled={hasErrors}
        onPress={() => submitAndClose(copyShift(shift, target))}
      />
      <Button label={t('detail.move')} disabled={hasErrors} onPress={() => submitAndClose(moveEdit)} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t('detail.moveOrCopy')}
      subtitle={describeDatedHours(shift, formatter)}
      height={540}
      fitsContent
      footer={footer}
    >
      <SheetScrollView>
        <EmployeeField
          value={target.employeeId}
          allowsOpenShift={shift.kind === 'work'}
          onChange={(employeeId) => setTarget({ ...target, employeeId })}
        />
        <DateField
          label={t('shift.field.date')}
          value={target.date}
          weekStart={weekStart}
          onChange={(date) => setTarget({ ...target, date })}
        />
        <FindingsCallout
          tone={hasErrors ? 'error' : 'warning'}
          findings={hasErrors ? plan?.errors : plan?.warnings}
        />
        {plan && !hasErrors && <PlanShortfalls changes={plan.changes} />}
        {plan && !hasErrors && <PlanHours changes={plan.changes} />}
      </SheetScrollView>
    </Sheet>
  );
}
