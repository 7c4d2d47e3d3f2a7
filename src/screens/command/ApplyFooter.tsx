import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import { isChangeSetEmpty } from '../../schedule/changeSet';
import { getWeekRange, isDateInRange } from '../../schedule/dates';
import { compareText } from '../../schedule/shifts';
import { selectFirstDate } from '../../store/calendarSelectors';
import { showCell } from '../../store/calendarThunks';
import { useAppSelector } from '../../store/hooks';
import { applyCommand, type ParsedCommand } from '../../store/requests/commandThunks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useCurrentSheet, useSheetPhase } from '../../ui/sheet/sheetContexts';
import { Text } from '../../ui/Text';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useRunThunk } from '../shared/useRunThunk';

/** Most requests are applied sooner, and drawing the spinner would delay them. */
const SPINNER_DELAY_MS = 150;

interface ApplyFooterProps {
  /** Null while the request is being read. */
  parsed: ParsedCommand | null;
  isRevising: boolean;
  discardButton: ReactNode;
  /** Called when the calendar has changed since the preview, and the plan now has errors. */
  onRefused: () => void;
}

/** Null when the command can be applied. */
function describeBlocker({ proposal, hasErrors, changes }: ParsedCommand, { t }: Formatter): string | null {
  const questionCount = new Set(proposal.lines.flatMap(({ question }) => question?.id ?? [])).size;
  if (questionCount > 0) return t('command.questionCount', { count: questionCount });
  if (hasErrors) return t('command.hasErrors');
  return isChangeSetEmpty(changes) ? t('command.nothingToChange') : null;
}

function countChanges({ reviewsByLineId }: ParsedCommand): number {
  return [...reviewsByLineId.values()].filter((review) => review?.hasEffect).length;
}

export function ApplyFooter({ parsed, isRevising, discardButton, onRefused }: ApplyFooterProps): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const runThunk = useRunThunk();
  const { close } = useCurrentSheet();
  const isClosing = useSheetPhase() === 'closing';
  const firstDate = useAppSelector(selectFirstDate);
  const [isApplying, setIsApplying] = useState(false);
  const blocker = parsed && describeBlocker(parsed, formatter);
  const summary = parsed && (blocker ?? t('command.changeCount', { count: countChanges(parsed) }));

  useEffect(() => {
    if (summary) AccessibilityInfo.announceForAccessibility(summary);
  }, [summary]);

  const applyAll = useSingleFlight(async () => {
    if (!parsed || isClosing) return;
    const spinnerTimer = setTimeout(() => setIsApplying(true), SPINNER_DELAY_MS);
    const plan = await runThunk(applyCommand(parsed.command));
    clearTimeout(spinnerTimer);
    setIsApplying(false);
    if (!plan) return;
    if (plan.errors.length > 0) return onRefused();
    close();
    const changedShifts = plan.changes.shifts
      .flatMap(({ before, after }) => after ?? before ?? [])
      .sort((first, second) => compareText(first.date, second.date));
    const shiftToShow =
      changedShifts.find(({ date }) => isDateInRange(date, getWeekRange(firstDate))) ?? changedShifts[0];
    if (shiftToShow) await runThunk(showCell(shiftToShow), t('common.loadFailed'));
  });

  return (
    <>
      {summary !== null && (
        <Text variant="caption" color="secondaryText" isCentered>
          {summary}
        </Text>
      )}
      <ButtonRow>
        {discardButton}
        <Button
          label={t('command.applyAll')}
          disabled={!parsed || blocker !== null || isRevising}
          isBusy={isApplying}
          onPress={applyAll}
        />
      </ButtonRow>
    </>
  );
}
