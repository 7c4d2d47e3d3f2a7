import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';

import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import { getWeekRange } from '../../schedule/dates';
import { groupBy } from '../../schedule/groupBy';
import { compareImportModes, DEFAULT_IMPORT_CHOICES } from '../../schedule/import/importSchedule';
import type { IncomingSchedule } from '../../schedule/import/incomingSchedule';
import { usePlan } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Callout } from '../../ui/Callout';
import { useAppNavigation } from '../routes';
import { PlanHours } from '../shared/PlanHours';
import { PlanShortfalls } from '../shared/PlanShortfalls';
import { Screen } from '../shared/Screen';
import { DifferenceCounts } from './DifferenceCounts';
import { DifferenceSections } from './DifferenceSections';
import { FileHeading } from './FileHeading';
import { ImportNotices } from './ImportNotices';
import { summarizeImport } from './importSummary';
import { OtherShiftsQuestion } from './OtherShiftsQuestion';
import { PeopleSection } from './PeopleSection';
import { ReadingIndicator } from './ReadingIndicator';
import { useConfirmImport } from './useConfirmImport';

interface ImportPreviewProps extends PropsWithChildren {
  /** Memoise it: each new value is planned again. */
  schedule: IncomingSchedule;
  fileName: string | null;
  /** Disables Replace and Merge while a question among the children is open. */
  isBlocked?: boolean;
}

function describeContents(
  { shifts, origin }: IncomingSchedule,
  { t, formatList, formatTimestamp }: Formatter,
): string[] {
  const shiftsByKind = groupBy(shifts, (shift) => shift.kind);
  const breakCount = shiftsByKind.get('break')?.length ?? 0;
  const offCount = shiftsByKind.get('off')?.length ?? 0;
  const counts = formatList([
    t('shift.count', { count: shifts.length - breakCount - offCount }),
    ...(breakCount > 0 ? [t('importing.breakCount', { count: breakCount })] : []),
    ...(offCount > 0 ? [t('importing.offCount', { count: offCount })] : []),
  ]);
  return origin ? [counts, t('importing.madeAt', { time: formatTimestamp(origin.exportedAt) })] : [counts];
}

/** What a roster or spreadsheet would change, with Replace, Merge and Cancel. Children show under the heading. */
export function ImportPreview({
  schedule,
  fileName,
  isBlocked = false,
  children,
}: ImportPreviewProps): ReactNode {
  const formatter = useFormatter();
  const { t, formatDateRange } = formatter;
  const navigation = useAppNavigation();
  const [choices, setChoices] = useState(DEFAULT_IMPORT_CHOICES);
  const [ownIncomingId, setOwnIncomingId] = useState<string | null>(null);
  const { confirmImport, isImporting } = useConfirmImport({ schedule, choices, ownIncomingId });
  const comparisonEdit = useMemo(() => compareImportModes(schedule, choices), [schedule, choices]);
  // Without an edit the commit does not start another comparison, which would delay the calendar.
  const { data: plan, hasFailed, isLoading } = usePlan(isImporting ? null : comparisonEdit);
  const summary = useMemo(() => plan && summarizeImport(plan.result), [plan]);
  if (isImporting) return <ReadingIndicator label={t('importing.inProgress')} />;

  const isDisabled = isBlocked || isLoading || !plan;
  const isOneWeek = getWeekRange(schedule.range.from).to === schedule.range.to;
  const footer = (
    <ButtonRow>
      <Button variant="plain" label={t('common.cancel')} onPress={navigation.goBack} />
      <Button
        variant="secondary"
        label={t(isOneWeek ? 'importing.replaceWeek' : 'importing.replaceDays')}
        disabled={isDisabled}
        onPress={() => plan && confirmImport('replace', plan.result)}
      />
      <Button
        label={t('importing.merge')}
        disabled={isDisabled}
        onPress={() => plan && confirmImport('merge', plan.result)}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <FileHeading
        title={schedule.origin?.senderLabel ?? fileName ?? t('importing.unnamedFile')}
        subtitle={formatDateRange(schedule.range, { withYear: true })}
        details={describeContents(schedule, formatter)}
      />
      {children}
      {hasFailed && <Callout tone="error" message={t('common.loadFailed')} />}
      {!plan && !hasFailed && <ReadingIndicator />}
      {plan && summary && (
        <>
          <DifferenceCounts summary={summary} />
          <ImportNotices schedule={schedule} comparison={plan.result} summary={summary} />
          <OtherShiftsQuestion
            shiftCount={plan.result.replace.otherShifts.length}
            removesOtherShifts={choices.removesOtherShifts}
            onChange={(removesOtherShifts) => setChoices({ ...choices, removesOtherShifts })}
          />
          <PeopleSection
            people={plan.result.people}
            restoresArchived={choices.restoresArchived}
            onRestoresArchivedChange={(restoresArchived) => setChoices({ ...choices, restoresArchived })}
            ownIncomingId={ownIncomingId}
            onOwnIncomingIdChange={schedule.origin ? setOwnIncomingId : undefined}
          />
          <DifferenceSections
            summary={summary}
            warnings={plan.warnings}
            employeesById={plan.result.employeesById}
          />
          <PlanShortfalls changes={plan.changes} />
          <PlanHours changes={plan.changes} />
        </>
      )}
    </Screen>
  );
}
