import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import { selectWeekDates } from '../../store/calendarSelectors';
import { useAppStore } from '../../store/hooks';
import { selectActiveEmployees } from '../../store/teamSelectors';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { useCurrentSheet, useSheets } from '../../ui/sheet/sheetContexts';
import { EntrySheet } from '../entry/EntrySheet';
import type { CommandFailureReason } from './useCommand';

function describeFailure(
  reason: CommandFailureReason,
  { t }: Formatter,
): { title?: string; message: string } {
  switch (reason) {
    case 'invalidOutput':
    case 'noChange':
      return { message: t('command.failure.notUnderstood') };
    case 'timeout':
      return { title: t('command.failure.timeout'), message: t('command.failure.notUnderstood') };
    case 'tooLong':
    case 'tooManyChanges':
      return { message: t('command.failure.tooManyChanges') };
    case 'databaseFailed':
      return { message: t('common.loadFailed') };
    default:
      return { message: t(`command.failure.${reason}`) };
  }
}

export function FailureMessage({ reason }: { reason: CommandFailureReason }): ReactNode {
  const formatter = useFormatter();
  const store = useAppStore();
  const { openSheet } = useSheets();
  const { close } = useCurrentSheet();

  const openEntryForm = (): void => {
    const state = store.getState();
    const { today, firstDate } = state.calendar;
    const date = selectWeekDates(state).includes(today) ? today : firstDate;
    close();
    openSheet(
      <EntrySheet initialValues={{ employeeId: selectActiveEmployees(state)[0]?.id ?? null, date }} />,
    );
  };

  return (
    <>
      <Callout tone="error" {...describeFailure(reason, formatter)} />
      <Button variant="plain" icon={Plus} label={formatter.t('command.addByHand')} onPress={openEntryForm} />
    </>
  );
}
