import { type ReactNode, useMemo } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { addDays } from '../../schedule/dates';
import {
  addShift,
  type Cell,
  deleteShift,
  editShift,
  type ShiftFormValues,
} from '../../schedule/edits/shiftEdits';
import { countCharacters, MAX_NOTE_LENGTH } from '../../schedule/limits';
import type { Edit } from '../../schedule/plan';
import { endsNextDay, getWallClockMinutes, hasSameTimes } from '../../schedule/times';
import type { Shift, ShiftKind } from '../../schedule/types';
import { previewEdit } from '../../store/editThunks';
import { useAppStore, usePlan } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { useDevice } from '../../ui/DeviceContext';
import { useSheetState } from '../../ui/sheet/preloading';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { useIsSheetActive } from '../../ui/sheet/useIsSheetActive';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { FindingsCallout } from '../shared/FindingsCallout';
import { PlanHours } from '../shared/PlanHours';
import { PlanShortfalls } from '../shared/PlanShortfalls';
import { SaveFooter } from '../shared/SaveFooter';
import { useRunThunk } from '../shared/useRunThunk';
import { useSubmitEdit } from '../shared/useSubmitEdit';
import { guessEntryHours } from './entryDefaults';
import { EntryFields, type EntryValues } from './EntryFields';

interface EntrySheetProps {
  /** The cell, and any other values to start from. */
  initialValues: Cell & Partial<ShiftFormValues>;
  /** The saved shift being edited. */
  shift?: Shift;
}

function createInitialValues(state: RootState, initialValues: EntrySheetProps['initialValues']): EntryValues {
  const {
    employeeId,
    date,
    start,
    end,
    kind = 'work',
    status = 'confirmed',
    note = '',
    roleId = null,
  } = initialValues;
  const hours = start && end ? { start, end, breakRange: null } : guessEntryHours(state, initialValues, kind);
  return { employeeId, date, kind, status, note, roleId, ...hours };
}

function createEntryEdit({ breakRange, ...fields }: EntryValues, shift: Shift | undefined): Edit {
  const isWork = fields.kind === 'work';
  const values = { ...fields, note: fields.note.trim(), roleId: isWork ? fields.roleId : null };
  // Work that becomes an Off in its own cell is treated as a new Off, so that cover is offered for the work.
  const marksWorkOff =
    shift?.kind === 'work' &&
    values.kind === 'off' &&
    shift.date === values.date &&
    shift.employeeId === values.employeeId;
  return shift && !marksWorkOff
    ? editShift(shift, values, isWork ? breakRange : null)
    : addShift(values, isWork ? breakRange : null);
}

/** The Manual Entry sheet. */
export function EntrySheet({ initialValues, shift }: EntrySheetProps): ReactNode {
  const { t, formatTime, formatDate, formatDuration } = useFormatter();
  const store = useAppStore();
  const runThunk = useRunThunk();
  const submitEdit = useSubmitEdit();
  const { showDialog } = useDevice();
  const { closeAllSheets } = useSheets();
  const [values, setValues] = useSheetState(() => createInitialValues(store.getState(), initialValues));
  const edit = useMemo(() => createEntryEdit(values, shift), [values, shift]);
  // Once saved, the edit would overlap its own result while the sheet slides away.
  const { data: plan, isLoading: isPlanStale } = usePlan(useIsSheetActive() ? edit : null);
  const isNoteTooLong = countCharacters(values.note.trim()) > MAX_NOTE_LENGTH;

  const updateValues = (patch: Partial<EntryValues>): void =>
    setValues((current) => ({ ...current, ...patch }));

  const changeKind = (kind: ShiftKind): void => {
    const state = store.getState();
    setValues((current) => {
      const needsOtherHours = !shift && (kind === 'break') !== (current.kind === 'break');
      return { ...current, kind, ...(needsOtherHours && guessEntryHours(state, current, kind)) };
    });
  };

  const confirmNextDayEnd = async (): Promise<boolean> => {
    if (values.kind === 'off' || !endsNextDay(values) || (shift && hasSameTimes(shift, values))) return true;
    const answer = await showDialog({
      title: t('entry.endsNextDay'),
      message: t('entry.endsNextDayMessage', {
        start: formatTime(values.start),
        end: formatTime(values.end),
        date: formatDate(addDays(values.date, 1)),
        duration: formatDuration(getWallClockMinutes(values)),
      }),
      cancelLabel: t('common.no'),
      buttons: [{ label: t('common.yes'), value: true }],
    });
    return answer === true;
  };

  const saveEntry = useSingleFlight(async () => {
    // The plan on screen can be one keystroke behind. Its errors show in the form, so no dialog repeats them.
    const currentPlan = plan && !isPlanStale ? plan : await runThunk(previewEdit(edit));
    if (currentPlan?.errors.length !== 0 || !(await confirmNextDayEnd())) return;
    if (await submitEdit(edit)) closeAllSheets();
  });

  const deleteEntry = useSingleFlight(async () => {
    if (shift && (await submitEdit(deleteShift(shift)))) closeAllSheets();
  });

  const hasErrors = Boolean(plan?.errors.length);
  const footer = (
    <SaveFooter canSave={!isNoteTooLong && !hasErrors} onSave={saveEntry} onDelete={shift && deleteEntry} />
  );

  return (
    <Sheet
      title={t(shift ? 'entry.editTitle' : 'entry.addTitle')}
      height={730}
      footer={footer}
      hasUnsavedText={values.note !== (initialValues.note ?? '')}
    >
      <SheetScrollView>
        <EntryFields
          values={values}
          onChange={updateValues}
          onKindChange={changeKind}
          noteError={isNoteTooLong ? t('entry.noteTooLong') : null}
          findings={
            hasErrors ? (
              <FindingsCallout tone="error" findings={plan?.errors} />
            ) : (
              plan && (
                <>
                  <FindingsCallout tone="warning" findings={[...plan.prompts, ...plan.warnings]} />
                  <PlanShortfalls changes={plan.changes} />
                </>
              )
            )
          }
        />
        {plan && !hasErrors && <PlanHours changes={plan.changes} />}
      </SheetScrollView>
    </Sheet>
  );
}
