import type { ReactNode } from 'react';

import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import { addDays } from '../../schedule/dates';
import { isVisibleChange } from '../../schedule/import/diffShifts';
import type { ImportComparison } from '../../schedule/import/importSchedule';
import type { IncomingSchedule } from '../../schedule/import/incomingSchedule';
import { useAppSelector } from '../../store/hooks';
import { Callout } from '../../ui/Callout';
import type { ImportSummary } from './importSummary';
import { getLandingWeek } from './landingWeek';

interface ImportNoticesProps {
  schedule: IncomingSchedule;
  comparison: ImportComparison;
  summary: ImportSummary;
}

/** Null unless the file is older than what is saved, and would change it. */
export function describeNewerData(
  { origin }: IncomingSchedule,
  { newerData, replace, merge }: ImportComparison,
  { t, formatTimestamp }: Formatter,
): string | null {
  const { lastExportedAt, lastEditedAt } = newerData;
  if (!origin || !(lastExportedAt ?? lastEditedAt)) return null;
  if (![replace, merge].some(({ differences }) => differences.some(isVisibleChange))) return null;
  const fileTime = formatTimestamp(origin.exportedAt);
  return [
    lastExportedAt &&
      t('importing.olderThanImport', { fileTime, newerTime: formatTimestamp(lastExportedAt) }),
    lastEditedAt && t('importing.olderThanEdits', { fileTime, newerTime: formatTimestamp(lastEditedAt) }),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Names the file's days that the calendar shows on another page than the one that opens. */
function OtherPageNotice({ schedule }: Pick<ImportNoticesProps, 'schedule'>): ReactNode {
  const { t, formatDate, formatDateRange } = useFormatter();
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  const week = getLandingWeek(schedule, weekStart);
  const { from, to } = schedule.range;
  if (from === week.from) return null;

  const startsEarlier = from < week.from;
  const otherDays = startsEarlier ? { from, to: addDays(week.from, -1) } : { from: addDays(week.to, 1), to };
  const dates = otherDays.from === otherDays.to ? formatDate(otherDays.to) : formatDateRange(otherDays);
  return (
    <Callout
      tone="info"
      message={t(startsEarlier ? 'importing.onPreviousPage' : 'importing.onNextPage', { dates })}
    />
  );
}

export function ImportNotices({ schedule, comparison, summary }: ImportNoticesProps): ReactNode {
  const formatter = useFormatter();
  const { t, formatList } = formatter;
  const newerDataText = describeNewerData(schedule, comparison, formatter);
  const { ambiguousNames } = comparison.people;
  const isUpToDate = schedule.shifts.length > 0 && !comparison.merge.differences.some(isVisibleChange);
  const replacedCount = summary.onlyWithReplace.length;

  return (
    <>
      {newerDataText !== null && (
        <Callout tone="warning" title={t('importing.olderTitle')} message={newerDataText} />
      )}
      {ambiguousNames.length > 0 && (
        <Callout
          tone="warning"
          message={t('importing.ambiguousNames', { names: formatList(ambiguousNames) })}
        />
      )}
      {isUpToDate && <Callout tone="info" message={t('importing.upToDate')} />}
      {replacedCount > 0 && (
        <Callout tone="info" message={t('importing.modesDiffer', { count: replacedCount })} />
      )}
      {schedule.origin && <OtherPageNotice schedule={schedule} />}
    </>
  );
}
