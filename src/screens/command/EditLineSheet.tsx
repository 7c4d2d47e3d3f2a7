import { type ReactNode, useMemo, useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import type { PartialOperation } from '../../requests/proposal';
import { capitalizeName } from '../../schedule/edits/operations/addPeople';
import { applyOperations } from '../../schedule/edits/operations/applyOperations';
import type { OperationReview } from '../../schedule/edits/operations/reviewOperations';
import { countCharacters, MAX_NOTE_LENGTH } from '../../schedule/limits';
import type { Operation, ShiftKind } from '../../schedule/types';
import { useAppSelector, useAppStore, usePlan } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { selectPresets } from '../../store/teamSelectors';
import { DateField } from '../../ui/DateField';
import { guessEntryHours } from '../entry/entryDefaults';
import { EntryFields, type EntryValues } from '../entry/EntryFields';
import { EmployeeField } from '../shared/EmployeeField';
import { FindingsCallout } from '../shared/FindingsCallout';
import { StatusField } from '../shared/StatusField';
import { applyEntryValues, patchOperation } from './editedOperation';
import { FormSheet } from './PickerSheets';
import { KIND_BY_ACTION } from './useOperationText';

interface EditLineSheetProps {
  operation: PartialOperation;
  review: OperationReview | undefined;
  onSave: (operation: Operation) => void;
}

function createInitialValues(
  state: RootState,
  kind: ShiftKind,
  operation: PartialOperation,
  review: OperationReview | undefined,
): EntryValues {
  const { employeeId, start, end, presetId } = operation;
  const date = operation.date ?? state.calendar.today;
  const {
    status = operation.status,
    note = '',
    roleId = null,
  } = review?.written.find((shift) => shift.kind === kind) ?? {};
  const breakRange = selectPresets(state).find(({ id }) => id === presetId)?.breakRange ?? null;
  const hours =
    start && end ? { start, end, breakRange } : guessEntryHours(state, { employeeId, date }, kind);
  return { employeeId, date, kind, status, note, roleId, ...hours };
}

/** The Manual Entry form, for a line that sets work, a break or an Off. */
function EntryForm({ kind, operation, review, onSave }: EditLineSheetProps & { kind: ShiftKind }): ReactNode {
  const { t } = useFormatter();
  const store = useAppStore();
  const presets = useAppSelector(selectPresets);
  const [initialValues] = useState(() => createInitialValues(store.getState(), kind, operation, review));
  const [values, setValues] = useState(initialValues);
  const edited = useMemo(
    () => applyEntryValues(operation, initialValues, values, presets),
    [operation, initialValues, values, presets],
  );
  const { data: plan } = usePlan(useMemo(() => applyOperations([edited], 'preview'), [edited]));
  const isNoteTooLong = countCharacters(values.note.trim()) > MAX_NOTE_LENGTH;
  const updateValues = (patch: Partial<EntryValues>): void =>
    setValues((current) => ({ ...current, ...patch }));

  // An error does not disable Done, because another line of the request may resolve it.
  return (
    <FormSheet
      title={t('line.editTitle')}
      height={730}
      isValid={!isNoteTooLong}
      onDone={() => onSave(edited)}
    >
      <EntryFields
        values={values}
        newEmployeeName={t('line.newPerson', { name: capitalizeName(operation.employeeRef) })}
        onChange={updateValues}
        onKindChange={(newKind) => updateValues({ kind: newKind })}
        noteError={isNoteTooLong ? t('entry.noteTooLong') : null}
        findings={<FindingsCallout tone="error" findings={plan?.errors} />}
      />
    </FormSheet>
  );
}

/** A swap or a delete has people and a day, but no hours of its own. */
function SavedShiftForm({ operation, onSave }: EditLineSheetProps): ReactNode {
  const { t } = useFormatter();
  const today = useAppSelector((state) => state.calendar.today);
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  const [values, setValues] = useState<Operation>({ ...operation, date: operation.date ?? today });
  const updateValues = (patch: Partial<Operation>): void =>
    setValues((current) => ({ ...current, ...patch }));
  const describeNewPerson = (name: string | null): string =>
    t('line.newPerson', { name: capitalizeName(name ?? '') });
  const swapsWithSelf = values.employeeId !== null && values.employeeId === values.otherEmployeeId;

  return (
    <FormSheet
      title={t('line.editTitle')}
      height={540}
      isValid={!swapsWithSelf}
      onDone={() => onSave(patchOperation(operation, values))}
    >
      <EmployeeField
        value={values.employeeId}
        allowsOpenShift={false}
        newEmployeeName={describeNewPerson(values.employeeRef)}
        onChange={(employeeId) => updateValues({ employeeId })}
      />
      {values.mode && (
        <EmployeeField
          label={t(`line.otherEmployee.${values.mode}`)}
          value={values.otherEmployeeId}
          allowsOpenShift={false}
          newEmployeeName={describeNewPerson(values.otherEmployeeRef)}
          onChange={(otherEmployeeId) => updateValues({ otherEmployeeId })}
        />
      )}
      <DateField
        label={t('shift.field.date')}
        value={values.date}
        weekStart={weekStart}
        onChange={(date) => updateValues({ date })}
      />
      <StatusField value={values.status} onChange={(status) => updateValues({ status })} />
    </FormSheet>
  );
}

export function EditLineSheet(props: EditLineSheetProps): ReactNode {
  const { action } = props.operation;
  return action === 'swap' || action === 'delete' ? (
    <SavedShiftForm {...props} />
  ) : (
    <EntryForm {...props} kind={KIND_BY_ACTION[action]} />
  );
}
