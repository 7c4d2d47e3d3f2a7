import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { namesOnlyWeekdays } from '../../requests/namesOnlyWeekdays';
import { getWeekRange, isDateInRange } from '../../schedule/dates';
import type { IsoDate } from '../../schedule/types';
import { selectFirstDate } from '../../store/calendarSelectors';
import { useAppSelector } from '../../store/hooks';
import type { ParsedCommand } from '../../store/requests/commandThunks';
import { Callout } from '../../ui/Callout';
import { Chip } from '../../ui/Chip';
import { SheetList } from '../../ui/sheet/SheetList';
import { SPACING } from '../../ui/theme';
import { PlanHours } from '../shared/PlanHours';
import { PlanShortfalls } from '../shared/PlanShortfalls';
import { listLineItems } from './lineItems';
import { LineRow } from './LineRow';
import { ReadingRow } from './ReadingRow';
import type { UpdateDraft } from './useCommand';

interface ProposalListProps {
  parsed: ParsedCommand;
  updateDraft: UpdateDraft;
  setReferenceDate: (referenceDate: IsoDate) => void;
  onHeightChange: (height: number) => void;
}

/** "Monday" is the next Monday. Counted from the first date of the week on screen, it is that week's Monday. */
function VisibleWeekToggle({
  parsed: { command, proposal },
  setReferenceDate,
}: Pick<ProposalListProps, 'parsed' | 'setReferenceDate'>): ReactNode {
  const { t, formatDateRange } = useFormatter();
  const visibleWeek = getWeekRange(useAppSelector(selectFirstDate));
  const [submissionDate] = useState(command.referenceDate);
  const isSelected = command.referenceDate !== submissionDate;
  const leavesVisibleWeek = proposal.lines.some(
    ({ operation }) => operation?.date && !isDateInRange(operation.date, visibleWeek),
  );
  // An edited line has a fixed date, and would stay behind.
  const hasEditedLine = Object.values(proposal.draft.edits).some(Boolean);
  const canChangeDates =
    submissionDate !== visibleWeek.from && namesOnlyWeekdays(proposal.draft) && !hasEditedLine;
  if (!canChangeDates || !(isSelected || leavesVisibleWeek)) return null;
  return (
    <View style={styles.note}>
      <Chip
        icon={CalendarDays}
        label={t('command.useVisibleWeek', { range: formatDateRange(visibleWeek) })}
        isSelected={isSelected}
        onPress={() => setReferenceDate(isSelected ? submissionDate : visibleWeek.from)}
      />
    </View>
  );
}

export function ProposalList({
  parsed,
  updateDraft,
  setReferenceDate,
  onHeightChange,
}: ProposalListProps): ReactNode {
  const { t, formatList } = useFormatter();
  const items = useMemo(() => listLineItems(parsed), [parsed]);
  const unusedNames = parsed.proposal.unusedPeople.map(({ name }) => name);
  return (
    <SheetList
      items={items}
      getKey={({ line }) => line.id}
      onContentHeightChange={onHeightChange}
      header={
        <>
          {unusedNames.length > 0 && (
            <View style={styles.note}>
              <Callout
                tone="warning"
                message={t('command.unusedPeople', { names: formatList(unusedNames) })}
              />
            </View>
          )}
          <VisibleWeekToggle parsed={parsed} setReferenceDate={setReferenceDate} />
        </>
      }
      footer={
        <View style={styles.footer}>
          <PlanShortfalls changes={parsed.changes} />
          <PlanHours changes={parsed.changes} />
        </View>
      }
      renderItem={({ line, review, waitingLineCount, sameHoursLines }) =>
        line.operation === null ? (
          <ReadingRow line={line} updateDraft={updateDraft} />
        ) : (
          <LineRow
            line={line}
            review={review}
            waitingLineCount={waitingLineCount}
            sameHoursLines={sameHoursLines}
            draft={parsed.proposal.draft}
            updateDraft={updateDraft}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
